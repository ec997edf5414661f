import { expect } from 'vitest';
import { losingAnswers, offline, online, only, PULL, PUSH, timingOut } from './support/network';
import { server } from './support/server';
import {
  addComment,
  addRecord,
  addUnit,
  bytesOf,
  capture,
  changeRecord,
  changeUnit,
  link,
  scan,
  sendAllAgain,
  stepWith,
} from './support/work';
import { expectAgreement, live, type Yard } from './support/yard';
import { test } from './support/yard-test';

/** Takes a backup, and gives the way back to it. */
async function backUp(yard: Yard): Promise<() => Promise<void>> {
  await yard.settle();
  const backup = await server.backUp();
  return () => yard.settle().then(() => server.restore(backup));
}

test('lost work is listed once, wherever the app dies, and sending it brings it back', async ({
  yard,
  ben,
  loader,
}) => {
  for (let writes = 0, hasDied = true; hasDied; writes++) {
    const older = await addRecord(ben, loader, { title: 'Older' });
    const restore = await backUp(yard);
    const photo = await capture(ben);
    const truck = await addUnit(ben, 'Truck', `TRUCK-${writes}`);
    const id = await addRecord(ben, truck, { submitRequested: true, steps: [stepWith(photo)] });
    await addComment(ben, id, 'Check the fuse');
    await changeRecord(ben, older, { description: 'Lost' });
    await ben.connect(offline);
    await changeRecord(ben, older, { siteName: 'Pending' });
    await restore();

    ben.killAfterWrites(writes);
    await ben.connect();
    hasDied = !ben.isRunning;
    await ben.restart();
    expectAgreement(ben, await yard.rows());
    const listed = ben.unsent.toSorted((a, b) => a.text.localeCompare(b.text));
    expect(listed.map(({ text }) => text)).toEqual(['', 'Check the fuse', 'Lost', `Truck · TRUCK-${writes}`]);
    expect(listed[0]).toMatchObject({ mediaCount: 1, reason: expect.stringContaining('restored from a backup') });

    await sendAllAgain(ben);
    await yard.settle();
    expectAgreement(ben, await yard.rows());
    expect(ben.fleet.recordsOf(scan(ben, `TRUCK-${writes}`)!)).toMatchObject([{ id, status: 'submitted' }]);
    expect(ben.fleet.commentsOf(id)).toMatchObject([{ body: 'Check the fuse' }]);
    expect(ben.fleet.record(older)).toMatchObject({ description: 'Lost', siteName: 'Pending' });
    expect(await yard.file(photo.id)).toEqual(bytesOf(photo.id, photo.sizeBytes));
  }
});

test("neither a teammate's lost work nor what the backup holds is listed", async ({ yard, ada, ben }) => {
  const truck = await addUnit(ben, 'Truck');
  const id = await addRecord(ben, truck);
  const restore = await backUp(yard);
  await addUnit(ada, "Ada's");
  await ben.connect();
  await restore();
  await ada.connect();
  await changeUnit(ada, truck, { name: 'Renamed since' });
  await changeRecord(ada, id, { title: 'Edited since' });
  await ben.connect();
  expect(ben.unsent).toEqual([]);
  expectAgreement(ben, await yard.rows());
});

test('a lost link is listed although a teammate changed the unit after it', async ({ yard, ada, ben, loader }) => {
  const restore = await backUp(yard);
  await link(ben, loader, 'TAG-2');
  await yard.settle();
  await changeUnit(ada, loader, { make: 'Volvo' });
  await ben.connect();
  await restore();
  await ben.connect();
  await sendAllAgain(ben);
  await yard.settle();
  expect((await yard.rows()).equipment).toMatchObject([{ qrValue: 'TAG-2' }]);
});

test('sending again overwrites nothing that was written past the restore', async ({ yard, ada, ben, loader }) => {
  const id = await addRecord(ben, loader);
  const restore = await backUp(yard);
  await link(ben, loader, 'TAG-2');
  await changeRecord(ben, id, { description: 'Lost' });
  await ben.connect(offline);
  await changeRecord(ben, id, { description: 'Lost, and pending' });
  await restore();
  await ada.connect();
  await changeRecord(ada, id, { description: 'Another version 2' });
  await changeUnit(ada, loader, { make: 'Volvo' });
  const truck = await addUnit(ada, 'Truck', 'TAG-2');

  await ben.connect();
  await sendAllAgain(ben);
  await yard.settle();
  expect(ben.fleet.record(id)?.description).toBe('Another version 2');
  expect(ben.fleet.commentsOf(id)).toMatchObject([{ body: 'Unsynced edit\nDescription: Lost, and pending' }]);
  expect(ben.fleet.unit(loader)).toMatchObject({ make: 'Volvo', refusedQrValues: ['TAG-2'] });
  expect(scan(ben, 'TAG-2')).toBe(truck);
});

test('pending work on a lost unit and record comes back with them, in one go', async ({ yard, ben }) => {
  const restore = await backUp(yard);
  const truck = await addUnit(ben, 'Truck', 'TAG-2');
  const id = await addRecord(ben, truck);
  await ben.connect(offline);
  await changeUnit(ben, truck, { name: 'Truck 2' });
  await addComment(ben, id, 'Pending');
  await addRecord(ben, truck);
  await restore();
  await ben.connect();
  await sendAllAgain(ben);
  await yard.settle();
  expect(ben.unsent).toEqual([]);
  expect(await yard.rows()).toMatchObject({
    equipment: [{ name: 'Truck 2', qrValue: 'TAG-2' }],
    installation: [{}, {}],
    comment: [{ body: 'Pending' }],
  });
});

test('items whose answer was lost go again by themselves, and are not listed too', async ({ yard, ben }) => {
  const restore = await backUp(yard);
  await ben.connect(offline);
  await addComment(ben, await addRecord(ben, await addUnit(ben, 'Truck', 'TAG-2')), 'Once');
  await ben.connect(only(PUSH, losingAnswers(timingOut)));
  await restore();
  ben.signal = online;
  await ben.wait(5_000);
  expect([ben.unsent, ben.status.pending]).toEqual([[], 0]);
  expect(await yard.rows()).toMatchObject({ equipment: [{}], installation: [{ version: 1 }], comment: [{}] });
});

test('an answered edit that the backup holds does not conflict with the next', async ({ yard, ben, loader }) => {
  const id = await addRecord(ben, loader);
  await ben.connect(only(PULL, offline));
  await changeRecord(ben, id, { title: 'In the backup' });
  const restore = await backUp(yard);
  await changeRecord(ben, id, { description: 'Not in it' });
  await restore();
  await ben.connect();
  expect(ben.unsent).toEqual([]);
  expect(await yard.rows()).toMatchObject({ installation: [{ description: 'Not in it', version: 3 }], comment: [] });
});

test('a second restore, further back, adds to the list and spoils nothing on it', async ({ yard, ben }) => {
  const restoreOlder = await backUp(yard);
  const truck = await addUnit(ben, 'Truck');
  const id = await addRecord(ben, truck);
  const restoreNewer = await backUp(yard);
  await changeUnit(ben, truck, { name: 'Truck 2' });
  await changeRecord(ben, id, { title: 'Newest' });
  for (const restore of [restoreNewer, restoreOlder]) await restore().then(() => ben.connect());

  await sendAllAgain(ben);
  await yard.settle();
  expect(await yard.rows()).toMatchObject({ equipment: [{ name: 'Truck 2' }], installation: [{ title: 'Newest' }] });
});

test("a teammate's unit is put back for a record, unless its owner was quicker", async ({ yard, ada, ben }) => {
  const restore = await backUp(yard);
  const [first, second] = [await addUnit(ada, 'First'), await addUnit(ada, 'Second')];
  await ben.connect();
  for (const unitId of [first, second]) await addRecord(ben, unitId);
  await yard.settle();
  await changeUnit(ada, first, { name: 'First, renamed' });
  await restore();
  await ben.connect();
  await ada.connect();
  await ada.engine.unsent.sendAgain([ada.unsent[0].id]);
  await ben.connect();
  await sendAllAgain(ben);
  await yard.settle();
  expect(await yard.rows()).toMatchObject({
    equipment: [{ name: 'First, renamed' }, { name: 'Second' }],
    installation: [{}, {}],
  });
});

test('a lost deletion and a lost combining can be sent again', async ({ yard, ada, loader }) => {
  const twin = await addUnit(ada, 'Twin');
  const [moved, deleted] = [await addRecord(ada, twin), await addRecord(ada, loader, { title: 'Mistake' })];
  const restore = await backUp(yard);
  await ada.engine.units.combine(twin, loader);
  await ada.engine.records.remove(deleted);
  await restore();
  await ada.connect();
  expect(ada.unsent).toMatchObject([{ heading: 'Deletion of Mistake' }, { heading: 'Combining of Twin' }]);
  await sendAllAgain(ada);
  await yard.settle();
  expect(live((await yard.rows()).installation)).toMatchObject([{ id: moved, equipmentId: loader }]);
});

test('a restore waits for an open editor, and says so', async ({ yard, ben, loader }) => {
  const restore = await backUp(yard);
  const id = await addRecord(ben, loader);
  await restore();
  const record = ben.engine.records.open(id);
  await ben.connect();
  expect(ben.status.lastError).toContain('Close the record');
  await record.save({ ...record.content, description: 'Typed meanwhile' });
  await record.close();
  await yard.settle();
  expect(ben.unsent).toMatchObject([{ text: 'Typed meanwhile' }]);
});
