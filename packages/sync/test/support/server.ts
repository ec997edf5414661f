import { existsSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { anyPassword, buildApp, openMemoryDatabase } from '@fleetlog/api';
import { sql, type Kysely } from 'kysely';
import { afterAll, vi } from 'vitest';
import { START } from './clock';
import type { Answer, Call } from './network';

// The server syncs each upload to disk, which costs nothing on a file system in memory.
const mediaDir = mkdtempSync(join(existsSync('/dev/shm') ? '/dev/shm' : tmpdir(), 'fleetlog-sync-test-'));
const database = await openMemoryDatabase();
const app = buildApp({ database, mediaDir, passwords: anyPassword });
await app.ready();
const tables = (await database.introspection.getTables()).map(({ name }) => name);
const anyTable = database as unknown as Kysely<Record<string, Record<string, unknown>>>;

afterAll(async () => {
  await app.close();
  await database.destroy();
  rmSync(mediaDir, { recursive: true, force: true });
});

export interface Backup {
  rows: Record<string, unknown>[][];
  files: [path: string, bytes: Buffer][];
}

/** The real server, called in this process. Its clock moves a second with each call. */
export const server = {
  async answer({ method, url, headers, body }: Call): Promise<Answer> {
    vi.setSystemTime(Date.now() + 1000);
    const reply = await app.inject({ method: method as 'GET', url, headers, payload: body });
    return { status: reply.statusCode, headers: reply.headers as Answer['headers'], body: reply.rawPayload };
  },

  async backUp(): Promise<Backup> {
    mkdirSync(mediaDir, { recursive: true });
    const paths = readdirSync(mediaDir, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map(({ parentPath, name }) => join(parentPath, name));
    return {
      rows: await Promise.all(tables.map((table) => anyTable.selectFrom(table).selectAll().execute())),
      files: paths.map((path) => [path, readFileSync(path)]),
    };
  },

  async restore({ rows, files }: Backup): Promise<void> {
    await anyTable.transaction().execute(async (transaction) => {
      await sql`pragma defer_foreign_keys = on`.execute(transaction);
      for (const [index, table] of tables.entries()) {
        await transaction.deleteFrom(table).execute();
        if (rows[index]?.length) await transaction.insertInto(table).values(rows[index]).execute();
      }
    });
    rmSync(mediaDir, { recursive: true, force: true });
    for (const [path, bytes] of files) {
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(path, bytes);
    }
  },

  async wipe(): Promise<void> {
    vi.setSystemTime(START);
    await this.restore({ rows: [], files: [] });
  },
};
