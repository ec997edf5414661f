import { join } from 'node:path';
import { expect, test } from 'vitest';
import { Caller, crew, problem } from './support/caller';
import { ids, newUnit } from './support/items';
import { copyOf, fleetlog, freshEnvironment, onPostgres, serve, tempFolder } from './support/servers';
import { Installer, Reader } from './support/workload';

test.skipIf(onPostgres)('a backup of a busy server is consistent and opens as a DATA_DIR', async () => {
  const environment = await freshEnvironment({ MEDIA_DIR: await tempFolder() });
  const { admin } = await crew(await serve(environment));
  const [unit, half] = ids(2);
  const halfSent = Buffer.from('half of it');
  await admin.save(newUnit(unit));
  await admin.open(half, 10);
  await admin.sendRange(half, halfSent, 0, 5);
  const installer = new Installer(admin, unit);
  while (installer.jobs.length < 3) await installer.step();

  const DATA_DIR = join(await tempFolder(), "Monday's", 'backup');
  let outcome;
  void fleetlog(['backup', DATA_DIR], environment).then((ended) => (outcome = ended));
  while (!outcome) await installer.step();
  expect(outcome).toMatchObject({ code: 0, stderr: '' });

  const restored = new Caller(await serve({ PORT: '0', DATA_DIR }), admin.token);
  const reader = new Reader(restored);
  await reader.step();
  expect(reader.rows[installer.jobs[1].record].status).toBe('submitted');
  for (const { record, photo, file } of installer.jobs) {
    expect(await restored.holds(photo, file)).toBe(reader.rows[record]?.status === 'submitted');
  }
  await restored.sendRange(half, halfSent, 5);
  expect(await restored.holds(half, halfSent)).toBe(true);

  const again = await fleetlog(['backup', DATA_DIR], environment);
  expect(again).toMatchObject({ code: 1, stderr: expect.stringContaining('is not empty') });
});

test('after a restore, a cursor or mark from the lost history gets 410, even once the server is past it', async () => {
  const environment = await freshEnvironment();
  const server = await serve(environment);
  const { admin } = await crew(server);
  for (let batch = 0; batch < 3; batch++) await admin.save(...ids(500).map((id) => newUnit(id)));
  const kept = (await admin.pull()).cursor;
  await server.close();
  const backup = await copyOf(environment);

  Object.assign(server, await serve(environment));
  const { mark } = (await admin.post('/sync/push', { items: [newUnit()] })).body;
  const [atEnd, midway] = [(await admin.pull()).cursor, (await admin.get('/sync')).body.cursor];

  Object.assign(server, await serve(backup));
  const gone = problem(410, 'history-gone');
  for (let written = 0; written < 3; written++) {
    for (const query of [`since=${atEnd}`, `since=${midway}`, `since=${kept}&seen=${mark}`]) {
      expect(await admin.get(`/sync?${query}`)).toMatchObject(gone);
    }
    expect(await admin.post('/sync/push', { items: [newUnit()], seen: mark })).toMatchObject(gone);
    expect((await admin.pull(kept)).changes).toHaveLength(written);
    await admin.save(newUnit());
  }
});
