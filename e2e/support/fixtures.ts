import { fileURLToPath } from 'node:url';
import { test as base, expect } from '@playwright/test';
import { startProcess } from '../../bench/harness/process';
import { Device } from './device';
import { Member } from './team';

const COMMAND = fileURLToPath(new URL('../../dist/fleetlog.js', import.meta.url));

export { expect };

export const test = base.extend({
  /** The built product, on its real database. Tests share it, each in a team of its own. */
  server: [
    async ({ browser: _ }, provide) => {
      const server = await startProcess([COMMAND, 'serve']);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  admin: async ({ server }, provide) => provide(await Member.foundTeam(server.address)),

  /** Opens a fresh device, signed in and synced if a member is given. */
  openDevice: async ({ browser, server }, provide, testInfo) => {
    const devices = [];
    await provide(async (member = undefined, options = {}) => {
      const device = await Device.open(browser, member?.address ?? server.address, options);
      devices.push(device);
      if (member) await device.signIn(member);
      return device;
    });
    for (const [index, { page, context }] of devices.entries()) {
      if (testInfo.status !== 'passed' && !page.isClosed())
        await page.screenshot({ path: testInfo.outputPath(`device-${index}.png`) });
      await context.close();
    }
    expect(devices.flatMap(({ faults }) => faults)).toEqual([]);
  },
});
