import { cpSync, existsSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { anyPassword, buildApp, openMemoryDatabase } from '@fleetlog/api';
import { sql, type Kysely } from 'kysely';
import { afterAll, vi } from 'vitest';
import { START } from './clock';
import type { Answer, Call } from './network';

// The server syncs each upload to disk, which costs nothing on a file system in memory.
const folder = mkdtempSync(join(existsSync('/dev/shm') ? '/dev/shm' : tmpdir(), 'fleetlog-sync-test-'));
const mediaDir = join(folder, 'media');
const database = await openMemoryDatabase();
const app = buildApp({ database, mediaDir, passwords: anyPassword });
await app.ready();
const tables = (await database.introspection.getTables()).map(({ name }) => name);
const anyTable = database as unknown as Kysely<Record<string, Record<string, unknown>>>;

afterAll(async () => {
  await app.close();
  await database.destroy();
  rmSync(folder, { recursive: true, force: true });
});

export interface Backup {
  rows: Record<string, unknown>[][];
  media?: string;
}

/** The real server, called in this process. Its clock moves a second with each call. */
export const server = {
  async answer({ method, url, headers, body }: Call): Promise<Answer> {
    vi.setSystemTime(Date.now() + 1000);
    const reply = await app.inject({ method: method as 'GET', url, headers, payload: body });
    return { status: reply.statusCode, headers: reply.headers as Answer['headers'], body: reply.rawPayload };
  },

  async backUp(): Promise<Backup> {
    const media = mkdtempSync(join(folder, 'backup-'));
    cpSync(mediaDir, media, { recursive: true });
    return { rows: await Promise.all(tables.map((table) => anyTable.selectFrom(table).selectAll().execute())), media };
  },

  async restore({ rows, media }: Backup): Promise<void> {
    await anyTable.transaction().execute(async (transaction) => {
      await sql`pragma defer_foreign_keys = on`.execute(transaction);
      for (const [index, table] of tables.entries()) {
        await transaction.deleteFrom(table).execute();
        if (rows[index]?.length) await transaction.insertInto(table).values(rows[index]).execute();
      }
    });
    rmSync(mediaDir, { recursive: true, force: true });
    if (media) cpSync(media, mediaDir, { recursive: true });
  },

  async wipe(): Promise<void> {
    vi.setSystemTime(START);
    await this.restore({ rows: [] });
    rmSync(folder, { recursive: true });
    mkdirSync(mediaDir, { recursive: true });
  },
};
