import { expect } from 'vitest';
import { ANDROID_CAPACITY } from './support/memory-store';
import { offline, online } from './support/network';
import type { Phone } from './support/phone';
import { editsOf, sampleFleet } from './support/sample-fleet';
import { addRecord, addUnit, changeRecord, changeUnit, scan } from './support/work';
import { expectAgreement, type Yard } from './support/yard';
import { test } from './support/yard-test';

/** 15 KB as UTF-8. */
const description = '装'.repeat(5000);

/** The first 300 records nearly fill Android's store. */
async function seed(yard: Yard, records: number) {
  const fleet = sampleFleet({ units: 100, records }, 7);
  for (const { content } of fleet.records) content.description = description;
  await yard.push(editsOf(fleet));
  return fleet;
}

async function android(yard: Yard, capacity = ANDROID_CAPACITY): Promise<Phone> {
  const phone = await yard.phone('ben', offline);
  phone.store.capacity = capacity;
  return phone;
}

async function addRecords(phone: Phone, unitId: string, count: number): Promise<string[]> {
  const ids = [];
  while (ids.length < count) ids.push(await addRecord(phone, unitId, { description }));
  return ids;
}

test('a fleet too large for the store shows whole, and keeps its units and newest records', async ({ yard }) => {
  const { units, records } = await seed(yard, 600);
  const phone = await android(yard);
  await phone.connect();
  for (let start = 0; start < 3; start++) {
    expect(phone.status).toMatchObject({ connection: 'online', historyComplete: true, isShortOfRoom: true });
    expectAgreement(phone, await yard.rows());
    await phone.restart(offline);
    expect(phone.status).toMatchObject({ unitsComplete: true, historyComplete: false });
    expect(units.map(({ qrValue }) => scan(phone, qrValue))).toEqual(units.map(({ id }) => id));
    expect(records.slice(-200).filter(({ id }) => !phone.fleet.record(id))).toEqual([]);
    await phone.restart(online);
  }
});

test('a full cache never blocks or loses a save, even while the history is loading', async ({ yard }) => {
  const { units, records } = await seed(yard, 600);
  const phone = await android(yard);
  await phone.connect();
  await phone.connect(offline);
  const ids = await addRecords(phone, units[0].id, 100);
  await phone.launch();
  phone.store.capacity = phone.store.usedBytes;
  let wasLoadingAtEviction = false;
  phone.store.beforeWrite = (key) => {
    wasLoadingAtEviction ||= key.includes('/cache/') && !phone.fleet.record(records[599].id);
  };
  ids.push(...(await addRecords(phone, units[0].id, 150)));
  expect(wasLoadingAtEviction).toBe(true);

  await phone.restart();
  expect(ids.filter((id) => phone.fleet.record(id)?.description !== description)).toEqual([]);
  await phone.connect();
  expect((await yard.rows()).installation).toHaveLength(850);
  expectAgreement(phone, await yard.rows());
});

test('nor does a pull that keeps filling it', async ({ yard }) => {
  await seed(yard, 1000);
  const phone = await android(yard, 1_300_000);
  const unitId = await addUnit(phone, 'Truck');
  phone.signal = online;
  phone.wake();
  await addRecords(phone, unitId, 60);
  await yard.settle();
  expect(phone.fleet.recordCount(unitId)).toBe(60);
  expectAgreement(phone, await yard.rows());
});

test('once there is room again, one pull from the start closes the gap for good', async ({ yard }) => {
  const { units } = await seed(yard, 250);
  const phone = await android(yard);
  await phone.connect();
  phone.store.capacity = phone.store.usedBytes;
  await addRecords(phone, units[0].id, 1);
  expect(phone.status.isShortOfRoom).toBe(true);

  phone.store.capacity = ANDROID_CAPACITY;
  await phone.restart(online);
  await phone.restart(offline);
  expect(phone.status).toMatchObject({ historyComplete: true, isShortOfRoom: false });
  expectAgreement(phone, await yard.rows());
});

test('units are kept when no history fits at all', async ({ yard }) => {
  await seed(yard, 100);
  const phone = await android(yard, 200_000);
  await phone.connect();
  await phone.restart(offline);
  expect([phone.fleet.unitCount, phone.status.unitsComplete, phone.status.historyComplete]).toEqual([100, true, false]);
});

test('a store filled by unsent work frees itself by syncing, with a conflict in it', async ({
  yard,
  ada,
  ben,
  loader,
}) => {
  const id = await addRecord(ben, loader);
  await ada.connect();
  await ben.connect(offline);
  await changeRecord(ada, id, { description: 'From ada' });
  await changeRecord(ben, id, { description });
  ben.store.capacity = 200_000;
  await expect(addRecords(ben, loader, 20)).rejects.toThrow('Could not save on this device');

  await ben.connect();
  expect(ben.status).toMatchObject({ connection: 'online', pending: 0 });
  expect((await yard.rows()).comment).toHaveLength(3);
  expectAgreement(ben, await yard.rows());
});

test("another user's cache makes way first, and their unsent work never does", async ({ yard }) => {
  const { units } = await seed(yard, 250);
  const phone = await android(yard);
  await phone.connect();
  await phone.connect(offline);
  const id = await addRecord(phone, units[0].id);

  const bens = phone.session;
  phone.session = await yard.signIn('cem');
  await phone.restart(online);
  expect(phone.status).toMatchObject({ historyComplete: true, isShortOfRoom: false });

  phone.session = bens;
  await phone.restart(offline);
  expect(phone.status).toMatchObject({ pending: 1, unitsComplete: false });
  await phone.connect();
  expect(phone.fleet.record(id)).toBeDefined();
  expectAgreement(phone, await yard.rows());
});

test('a segment that cannot be read is pulled again', async ({ yard, ben }) => {
  await seed(yard, 100);
  await ben.connect();
  ben.store.values.set(ben.store.keysWith('/cache/history/')[0], '[{"entity":"insta');
  await ben.restart();
  await ben.restart(offline);
  expectAgreement(ben, await yard.rows());
});

test('years of small changes do not pile up in the store', async ({ yard, ben, loader }) => {
  let mostBytes = 0;
  for (let change = 0; change < 1200; change++) {
    await changeUnit(ben, loader, { model: `M${change}` });
    await yard.settle();
    mostBytes = Math.max(mostBytes, ben.store.usedBytes);
  }
  expect(mostBytes).toBeLessThan(400_000);
  expect(ben.store.values.size).toBeLessThan(15);
  await ben.restart(offline);
  expect(ben.fleet.unit(loader)?.model).toBe('M1199');
});
