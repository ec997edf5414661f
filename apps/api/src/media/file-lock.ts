import AsyncLock from 'async-lock';
import type { Database } from '../database/tables';
import type { StoredFile } from './files';

type Transact = (work: (transaction: Database) => Promise<void>) => Promise<void>;

/** Runs `write` as the only writer of a file. It must reach the database through `transact`. */
export type FileLock = (file: StoredFile, write: (transact: Transact) => Promise<void>) => Promise<void>;

/** Servers that share PostgreSQL take turns on the file's row. */
export function lockAcrossServers(database: Database): FileLock {
  return (file, write) =>
    database.transaction().execute(async (transaction) => {
      await transaction
        .selectFrom('files')
        .select('id')
        .where('team_id', '=', file.team_id)
        .where('id', '=', file.id)
        .forUpdate()
        .execute();
      await write((work) => work(transaction));
    });
}

/** SQLite can lock no less than everything, which would make every call wait for each upload's disk. */
export function lockInProcess(database: Database): FileLock {
  const lock = new AsyncLock({ maxPending: Infinity });
  return (file, write) =>
    lock.acquire(file.team_id + file.id, () => write((work) => database.transaction().execute(work)));
}
