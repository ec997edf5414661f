import { randomBytes } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { Caller, crew } from './support/caller';
import { ids, newUnit, saveRecord, submission } from './support/items';
import { freshEnvironment, onPostgres, serveApart } from './support/servers';
import { expectNothingLost, Installer, Reader } from './support/workload';

describe.runIf(onPostgres)('two server processes on one PostgreSQL database and one MEDIA_DIR', () => {
  const [unit] = ids(1);
  let environment, here, there;
  beforeAll(async () => {
    environment = await freshEnvironment();
    const [first, second] = await Promise.all([serveApart(environment), serveApart(environment)]);
    here = (await crew(first)).member;
    there = new Caller(second, here.token);
    await here.save(newUnit(unit));
  });

  test('give a code that both are asked for at once to one unit', async () => {
    for (const qrValue of ids(30)) {
      const results = await Promise.all([here, there].map((caller) => caller.push(newUnit(undefined, { qrValue }))));
      expect(results.map(([{ code = 'applied' }]) => code).sort()).toEqual(['applied', 'qr-taken']);
    }
    expect((await there.pull()).changes.filter(({ data }) => data.qrValue)).toHaveLength(30);
  });

  test('finish on one an upload that was under way when another died', async () => {
    const [[id], file] = [ids(1), randomBytes(10 * 2 ** 20)];
    const doomed = await serveApart(environment);
    await here.open(id, file.length);
    await new Caller(doomed, here.token).beginRange(id, file).write(file.subarray(0, 6 * 2 ** 20));
    await expect.poll(() => there.offsetOf(id), { timeout: 30_000 }).toBeGreaterThan(0);
    await doomed.stop('SIGKILL');

    expect((await there.sendRange(id, file, await there.offsetOf(id))).status).toBe(204);
    expect(await here.holds(id, file)).toBe(true);
  });

  test('take one of two bodies sent for the same range, whole', async () => {
    for (const id of ids(20)) {
      const files = [randomBytes(200_000), randomBytes(200_000)];
      await here.open(id, 200_000);
      const answers = await Promise.all([here.sendRange(id, files[0]), there.sendRange(id, files[1])]);
      expect(answers.map(({ status }) => status).sort()).toEqual([204, 409]);
      expect(await here.holds(id, files[answers.findIndex(({ status }) => status === 204)])).toBe(true);
    }
  });

  test('submit a record that reaches one as its last byte reaches the other', async () => {
    for (const [turn, photo] of ids(40).entries()) {
      await here.open(photo, 1);
      const records = ids(1 + 3 * turn).map((id) => saveRecord(id, unit, submission(photo)));
      await Promise.all([here.save(...records), there.sendRange(photo, Buffer.of(1))]);
    }
    expect((await here.pull()).changes.filter(({ data }) => data.status === 'draft')).toEqual([]);
  });

  test('let a reader miss nothing that both write', async () => {
    const installers = [here, here, there, there].map((caller) => new Installer(caller, unit));
    const reader = new Reader(there);
    async function work(phone) {
      for (let step = 0; step < 60; step++) await phone.step();
    }
    await Promise.all([...installers, reader].map(work));
    await expectNothingLost(here, installers, reader);
  });
});
