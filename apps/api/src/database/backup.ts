import { constants } from 'node:fs';
import { copyFile, open, readdir, rename } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import Sqlite from 'better-sqlite3';
import { makeFolder, syncFolder } from '../disk';
import { filePath } from '../media/files';
import { defaultMediaDir, type Settings } from '../settings';
import { databaseFile, existingDatabaseFile } from './open';
import type { Tables } from './tables';

function reading<Result>(file: string, read: (connection: Sqlite.Database) => Result): Result {
  const connection = new Sqlite(file, { readonly: true });
  try {
    return read(connection);
  } finally {
    connection.close();
  }
}

async function syncFile(file: string): Promise<void> {
  const handle = await open(file, 'r+');
  await handle.sync().finally(() => handle.close());
}

/** Counted bytes never change, so a file copied after the snapshot holds all that the snapshot counts. */
async function copyMedia(snapshot: string, from: string, to: string): Promise<void> {
  const files = reading(snapshot, (connection) =>
    connection.prepare<[], Tables['files']>('select * from files where received_bytes > 0').all(),
  );
  const folders = new Set(files.map((file) => dirname(filePath(to, file))));
  for (const folder of folders) await makeFolder(folder);
  for (const file of files) {
    await copyFile(filePath(from, file), filePath(to, file), constants.COPYFILE_FICLONE);
    await syncFile(filePath(to, file));
  }
  for (const folder of folders) await syncFolder(folder);
}

/** Copies an embedded server, running or not, into a folder that opens as a DATA_DIR. */
export async function backUp(settings: Settings, destination: string): Promise<void> {
  if (settings.databaseUrl) throw new Error('DATABASE_URL is set. Back up with pg_dump, then copy MEDIA_DIR.');
  const source = existingDatabaseFile(settings.dataDir);
  const folder = resolve(destination);
  await makeFolder(folder);
  if ((await readdir(folder)).length > 0) throw new Error(`${folder} is not empty. Name a new or empty folder.`);

  // The database takes its name last, so a backup that was cut short cannot pass for a whole one.
  const snapshot = `${databaseFile(folder)}.unfinished`;
  reading(source, (connection) => connection.prepare('vacuum into ?').run(snapshot));
  await copyMedia(snapshot, settings.mediaDir, defaultMediaDir(folder));
  await syncFile(snapshot);
  await rename(snapshot, databaseFile(folder));
  await syncFolder(folder);
}
