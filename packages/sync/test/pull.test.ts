import { expect } from 'vitest';
import { after, holdingAnswers, nameOf, offline, only, PULL, PUSH, answering } from './support/network';
import { editsOf, sampleFleet } from './support/sample-fleet';
import { addUnit, changeUnit, link, scan } from './support/work';
import { expectAgreement } from './support/yard';
import { test } from './support/yard-test';

const FLEET = sampleFleet({ units: 1200, records: 1500 }, 7);

test('a first sync shows its progress, and has every unit before any record', async ({ yard }) => {
  await yard.push(editsOf(FLEET));
  const phone = await yard.phone('ada', offline);
  expect(phone.status).toMatchObject({ unitsComplete: false, historyComplete: false, lastSyncedAt: null });
  const progress = new Set<number>();
  phone.engine.store.subscribe(({ fleet, status }) => {
    const records = fleet.units().reduce((sum, { id }) => sum + fleet.recordCount(id), 0);
    expect.soft(status.unitsComplete).toBe(fleet.unitCount === 1200);
    expect.soft(status.unitsComplete || records === 0).toBe(true);
    expect.soft(status.historyComplete).toBe(records === 1500);
    if (status.firstSync) progress.add(status.firstSync.sent / status.firstSync.total);
  });

  await phone.connect();
  expect(progress.size).toBeGreaterThan(2);
  expect([...progress]).toEqual([...progress].toSorted());
  expect(phone.status).toMatchObject({ historyComplete: true, firstSync: null });
  expectAgreement(phone, await yard.rows());
});

test('a first sync that is cut off goes on from there, and misses nothing that changed', async ({ yard, ada }) => {
  await yard.push(editsOf(FLEET));
  await ada.connect();
  const phone = await yard.phone('ben', after(2, offline));
  expect(phone.status).toMatchObject({ unitsComplete: true, historyComplete: false });
  await link(ada, FLEET.units[0].id, FLEET.units[1].qrValue);
  await ada.engine.units.remove(FLEET.records[0].content.equipmentId);

  await phone.restart(offline);
  phone.calls = [];
  await phone.connect();
  expect(phone.calls[0].url).toContain('since=');
  expectAgreement(phone, await yard.rows());
});

test('a crash at any write of a first sync leaves no row behind the cursor', async ({ yard }) => {
  await yard.push(editsOf(FLEET));
  const rows = await yard.rows();
  for (let writes = 0; ; writes++) {
    const phone = await yard.phone('ada', offline);
    phone.killAfterWrites(writes);
    await phone.connect();
    if (phone.isRunning) return expect(writes).toBeGreaterThan(8);
    await phone.restart();
    await phone.restart(offline);
    expectAgreement(phone, rows);
  }
});

test('work saved during a long pull is pushed before the pull ends', async ({ yard, ben }) => {
  await yard.push(editsOf(FLEET));
  const { signal, release } = holdingAnswers();
  ben.calls = [];
  await ben.connect(signal);
  await addUnit(ben, 'Made meanwhile');
  release();
  await yard.settle();
  expect(ben.calls.slice(0, 4).map(nameOf)).toEqual([PULL, PULL, PUSH, PULL]);
  expectAgreement(ben, await yard.rows());
});

test('a phone that is part-way through catching up says that its history is incomplete', async ({ yard, ben }) => {
  await yard.push(editsOf(FLEET));
  await ben.connect(after(2, offline));
  expect(ben.status.historyComplete).toBe(false);
});

test('pending edits show on top of pulled rows', async ({ ada, ben, loader }) => {
  await changeUnit(ada, loader, { make: 'Volvo' });
  await ada.connect();
  ben.signal = only(PUSH, answering(500));
  await changeUnit(ben, loader, { name: 'Loader 8' });
  await ben.engine.sync();
  expect(ben.fleet.unit(loader)).toMatchObject({ name: 'Loader 8', make: 'Volvo' });
  expect(ben.fleet.isPending(loader)).toBe(true);
});

test('an answered edit is not laid over a page that has moved past it', async ({ yard, ada, ben, loader }) => {
  const truck = await addUnit(ben, 'Truck');
  await ben.connect(only(PULL, offline));
  await link(ben, truck, 'TAG-1');
  await ada.connect();
  await link(ada, loader, 'TAG-1');
  await yard.settle();
  await yard.push(editsOf(FLEET));

  await ben.connect(after(2, offline));
  expect(scan(ben, 'TAG-1')).toBe(loader);
});

test('nor after a crash at any write between its answer and its removal', async ({ yard, ada, ben, loader }) => {
  const truck = await addUnit(ben, 'Truck');
  for (let writes = 0; ; writes++) {
    await ben.connect(only(PULL, offline));
    await link(ben, truck, 'TAG-1');
    await ada.connect();
    await link(ada, loader, 'TAG-1');
    await changeUnit(ada, loader, { model: `M${writes}` });
    await yard.settle();
    ben.killAfterWrites(writes);
    await ben.connect();
    if (ben.isRunning) return expect(writes).toBeGreaterThan(2);

    await ben.restart(offline);
    const wasPullStored = ben.fleet.unit(loader)?.model === `M${writes}`;
    expect(scan(ben, 'TAG-1')).toBe(wasPullStored ? loader : truck);
    await ben.connect();
    expect(ben.store.keysWith('/outbox/')).toEqual([]);
  }
});

test('a cursor that the server cannot read leads to a pull from the start', async ({ yard, ada, ben, loader }) => {
  await changeUnit(ada, loader, { name: 'Loader 8' });
  let garbled = 1;
  await ben.connect((call, send) => send(garbled-- > 0 ? { ...call, url: '/sync?since=another-format' } : call));
  expect(ben.status.connection).toBe('online');
  expectAgreement(ben, await yard.rows());
});
