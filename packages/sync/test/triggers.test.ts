import { describe, expect } from 'vitest';
import { answering, nameOf, offline, online, only, PULL, PUSH, timingOut } from './support/network';
import { addComment, addRecord, addUnit, changeUnit, link } from './support/work';
import { test } from './support/yard-test';

const BACKOFF = [5_000, 30_000, 120_000, 600_000];

describe('a sync starts', () => {
  test('when the app starts, when the connection returns, and every 60 s', async ({ ben }) => {
    expect(ben.calls.map(nameOf)).toEqual([PULL]);
    await ben.connect();
    await ben.wait(59_999);
    expect(ben.calls.map(nameOf)).toEqual([PULL, PULL]);
    await ben.wait(1);
    await ben.wait(60_000);
    expect(ben.calls.map(nameOf)).toEqual([PULL, PULL, PULL, PULL]);
    expect(ben.status).toMatchObject({ connection: 'online', isSyncing: false, lastSyncedAt: ben.clock.now() });
  });

  test('straight after a write', async ({ yard, ben }) => {
    await addUnit(ben, 'Loader 7');
    await yard.settle();
    expect((await yard.rows()).equipment).toMatchObject([{ name: 'Loader 7' }]);
    expect(ben.status.pending).toBe(0);
  });

  test('for a draft being typed only when it is left, as one item', async ({ yard, ben, loader }) => {
    const record = ben.engine.records.start(loader);
    for (const title of ['R', 'Ra', 'Radio']) await record.save({ ...record.content, title });
    await ben.wait(60_000);
    expect(ben.callsTo(PUSH)).toEqual([]);
    expect(ben.fleet.recordsOf(loader)).toMatchObject([{ title: 'Radio' }]);

    await record.close();
    await yard.settle();
    expect((await yard.rows()).installation).toMatchObject([{ title: 'Radio', version: 1 }]);
  });

  test('never after the engine is closed', async ({ ben }) => {
    await ben.connect(only(PUSH, answering(500)));
    await addUnit(ben, 'Loader 7');
    await ben.wait(0);
    await ben.engine.close();
    ben.calls = [];
    await ben.connect();
    await ben.wait(600_000);
    expect(ben.calls).toEqual([]);
  });
});

describe.each([
  ['an error answer', answering(500)],
  ['a time-out', timingOut],
])('after %s', (_, fault) => {
  test('an item goes again at 5 s, 30 s, 2 min and 10 min, then waits for Retry', async ({ ben }) => {
    await ben.connect(only(PUSH, fault));
    await addUnit(ben, 'Loader 7');
    for (const [index, delay] of BACKOFF.entries()) {
      await ben.wait(delay - 1);
      expect(ben.callsTo(PUSH)).toHaveLength(index + 1);
      expect(ben.status.failed).toBe(0);
      await ben.wait(1);
    }
    await ben.restart(online);
    await ben.wait(3_600_000);
    expect(ben.callsTo(PUSH)).toHaveLength(5);
    expect(ben.status).toMatchObject({ pending: 1, failed: 1, failure: expect.stringContaining('The server') });

    await ben.engine.retry();
    expect(ben.status).toMatchObject({ pending: 0, failed: 0, failure: null });
  });
});

describe.each([
  ['no signal', offline],
  ['a Wi-Fi sign-in page', answering(200, '<html>Accept the terms</html>')],
])('with %s', (_, fault) => {
  test('items use no attempts, and go within 5 s of the server being back', async ({ ben }) => {
    await ben.connect(fault);
    await addUnit(ben, 'Loader 7');
    for (let hour = 0; hour < 8; hour++) await ben.wait(3_600_000);
    expect(ben.status).toMatchObject({ connection: 'unreachable', pending: 1, failed: 0 });

    ben.signal = online;
    await ben.wait(5_000);
    expect(ben.status).toMatchObject({ connection: 'online', pending: 0 });
  });
});

test("an item waits, using no attempts, behind its row's, its parent's or its code's", async ({
  yard,
  ben,
  loader,
}) => {
  await ben.connect(only(PUSH, answering(500)));
  await link(ben, loader, null);
  await changeUnit(ben, loader, { name: 'Loader 8' });
  await addComment(ben, await addRecord(ben, loader), 'Check the fuse');
  await addUnit(ben, 'Takes the freed code', 'TAG-1');
  for (const delay of BACKOFF) await ben.wait(delay);

  await ben.connect();
  await addUnit(ben, 'Depends on nothing');
  await yard.settle();
  expect(ben.status).toMatchObject({ pending: 5, failed: 1 });
  expect((await yard.rows()).equipment.map(({ name }) => name)).toEqual(['Loader 7', 'Depends on nothing']);

  await ben.engine.retry();
  expect(ben.status.pending).toBe(0);
  expect(ben.unsent).toEqual([]);
  expect(ben.fleet.holderOf('TAG-1')).toMatchObject({ name: 'Takes the freed code', refusedQrValues: [] });
});
