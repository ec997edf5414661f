import { mkdir, open } from 'node:fs/promises';
import { dirname } from 'node:path';

/** A new file survives a power cut only once its folder is synced too. Windows has no such call. */
export async function syncFolder(folder: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Makes a folder and its missing parents, durably, for their owner alone. */
export async function makeFolder(folder: string): Promise<void> {
  const topmost = await mkdir(folder, { recursive: true, mode: 0o700 });
  if (topmost === undefined) return;
  for (let made = folder; made.startsWith(topmost); made = dirname(made)) await syncFolder(dirname(made));
}
