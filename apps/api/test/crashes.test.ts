import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { crew } from './support/caller';
import { ids, newUnit } from './support/items';
import { freshEnvironment, serveApart } from './support/servers';
import { expectNothingLost, Installer, Reader } from './support/workload';

test('50 kills under pushes and uploads lose nothing that was acknowledged', { timeout: 600_000 }, async () => {
  const environment = await freshEnvironment();
  const server = await serveApart(environment);
  const { admin, member } = await crew(server);
  const [unit] = ids(1);
  await admin.save(newUnit(unit));
  const installers = [admin, admin, member, member].map((caller) => new Installer(caller, unit));
  const reader = new Reader(admin);

  const moments = fc.sample(fc.tuple(fc.integer({ min: 5, max: 30 }), fc.nat(10)), { seed: 9, numRuns: 50 });
  for (const [steps, milliseconds] of moments) {
    let stepsLeft = steps;
    let killed;
    async function workUntilKilled(phone) {
      try {
        for (;;) {
          await phone.step();
          if (--stepsLeft === 0) killed = sleep(milliseconds).then(() => server.stop('SIGKILL'));
        }
      } catch (error) {
        if (!killed || !(error instanceof TypeError)) throw error;
      }
    }
    await Promise.all([...installers, reader].map(workUntilKilled));
    expect((await killed).stderr).toBe('');
    Object.assign(server, await serveApart(environment));
  }

  expect(installers.flatMap(({ jobs }) => jobs).length).toBeGreaterThan(50);
  await expectNothingLost(admin, installers, reader);
});
