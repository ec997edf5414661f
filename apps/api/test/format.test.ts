import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { openDatabase, readSettings } from '@fleetlog/api';
import { pullPageSchema } from '@fleetlog/shared';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { signIn } from './support/caller';
import { deleteUnit, newUnit } from './support/items';
import { freshEnvironment, serve, tempFolder } from './support/servers';

test('a database of format 1 opens with its accounts, rows, codes and waiting uploads', async () => {
  const DATA_DIR = await tempFolder();
  const dump = await readFile(new URL('fixtures/format-1.sql', import.meta.url), 'utf8');
  new Sqlite(join(DATA_DIR, 'fleetlog.sqlite')).exec(dump).close();

  const admin = await signIn({ server: await serve({ PORT: '0', DATA_DIR }), user: { email: 'ada@example.com' } });
  const { changes, cursor } = pullPageSchema.parse((await admin.get('/sync')).body);
  const rows = Object.fromEntries(changes.map(({ entity, data }) => [entity, data]));
  expect(rows).toMatchObject({
    team: { name: 'North Yard' },
    member: { isAdmin: true },
    equipment: { name: 'Loader 7', qrValue: 'TAG-0092' },
    installation: { title: 'Radio', status: 'draft' },
    comment: { body: 'Check the fuse.' },
  });

  expect(await admin.push(newUnit(undefined, { qrValue: 'TAG-0092' }))).toMatchObject([{ code: 'qr-taken' }]);
  await admin.upload(rows.installation.awaitedFiles[0]);
  await admin.save(deleteUnit(rows.equipment.id));
  expect((await admin.pull(cursor)).changes.at(-1).data).toMatchObject({
    status: 'submitted',
    deletedAt: expect.any(String),
  });
});

test('a database of a newer format is refused', async () => {
  const environment = await freshEnvironment();
  const database = await openDatabase(readSettings(environment));
  await database.insertInto('format_versions').values({ name: '0099', timestamp: new Date().toISOString() }).execute();
  await database.destroy();
  await expect(serve(environment)).rejects.toThrow(/its format is 99, .* Install a newer fleetlog/);
});
