import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { fileNameOf } from '@/utils/file-name';
import type { FileKind, OutgoingFile } from './share.types';

/**
 * A printer or mail app reads its file long after our call returns. So each has a folder to itself, where
 * no later file of that name replaces it, in the cache, which the system clears.
 */
export async function writeOutgoingFile(
  title: string,
  kind: FileKind,
  write: (file: File) => void | Promise<void>,
): Promise<OutgoingFile> {
  const folder = new Directory(Paths.cache, 'outgoing', randomUUID());
  folder.create({ intermediates: true });
  const name = `${fileNameOf(title)}.${kind}`;
  const file = new File(folder, name);
  await write(file);
  return { uri: file.uri, name, kind };
}
