import { expect } from 'vitest';
import { DAY } from './support/clock';
import { CHUNK, holdingAnswers, losingAnswers, offline, only, PULL, PUSH, timingOut } from './support/network';
import {
  addComment,
  addRecord,
  addUnit,
  capture,
  changeRecord,
  changeUnit,
  link,
  scan,
  stepWith,
} from './support/work';
import { expectAgreement } from './support/yard';
import { test } from './support/yard-test';

test('a push whose answer was lost is sent again unchanged, and applies once', async ({ yard, ada, ben, loader }) => {
  await ben.connect(offline);
  await changeUnit(ben, loader, { name: 'From ben' });
  await addComment(ben, await addRecord(ben, loader), 'Once');
  ben.calls = [];
  await ben.connect(losingAnswers());
  await changeUnit(ada, loader, { name: 'From ada, later' });
  await ben.connect();

  const [first, second] = ben.callsTo(PUSH);
  expect(second.body).toBe(first.body);
  expect(await yard.rows()).toMatchObject({
    equipment: [{ name: 'From ada, later' }],
    installation: [{ version: 1 }],
    comment: [{ body: 'Once' }],
  });
  expectAgreement(ben, await yard.rows());
});

test('a unit renamed while its creation is in flight ends as one unit with the new name', async ({ yard, ben }) => {
  const { signal, release } = holdingAnswers();
  ben.signal = signal;
  const id = await addUnit(ben, 'Laoder', 'TAG-9');
  await yard.settle();
  await changeUnit(ben, id, { name: 'Loader' });
  const shown = new Set<string>();
  ben.engine.store.subscribe(({ fleet }) => shown.add(String(fleet.units().map(({ name }) => name))));

  release();
  await yard.settle();
  expect((await yard.rows()).equipment).toMatchObject([{ id, name: 'Loader', qrValue: 'TAG-9' }]);
  expect([...shown]).toEqual(['Loader']);
});

test("two people's edits to different fields of a unit both survive", async ({ yard, ada, ben, loader }) => {
  await ben.connect(offline);
  await changeUnit(ben, loader, { make: 'Volvo' });
  await changeUnit(ada, loader, { name: 'Loader 8' });
  await ben.connect();
  expect((await yard.rows()).equipment).toMatchObject([{ name: 'Loader 8', make: 'Volvo', qrValue: 'TAG-1' }]);
});

test("an edit queued behind one in flight starts from that one's version", async ({ yard, ben, loader }) => {
  const { signal, release } = holdingAnswers();
  ben.signal = signal;
  const id = await addRecord(ben, loader);
  await yard.settle();
  await changeRecord(ben, id, { title: 'Second' });
  await changeRecord(ben, id, { description: 'Third' });
  release();
  await yard.settle();
  expect(await yard.rows()).toMatchObject({
    installation: [{ title: 'Second', description: 'Third', version: 3 }],
    comment: [],
  });
});

test('it never starts from a later copy that its author did not see', async ({ yard, ada, ben, loader }) => {
  await ben.connect(only(PUSH, losingAnswers(timingOut)));
  const id = await addRecord(ben, loader);
  await ada.connect();
  await changeRecord(ada, id, { description: 'From ada' });
  await ben.connect();
  await changeRecord(ben, id, { description: 'From ben' });
  await ben.wait(5_000);
  expect(await yard.rows()).toMatchObject({
    installation: [{ description: 'From ada' }],
    comment: [{ body: 'Unsynced edit\nDescription: From ben' }],
  });
});

test('an edit that mends a refused one is judged by itself', async ({ yard, ben, loader }) => {
  await ben.connect(offline);
  ben.clock.wrongBy = 400 * DAY;
  const id = await addRecord(ben, loader, { submitRequested: true, steps: [stepWith(await capture(ben))] });
  ben.clock.wrongBy = 0;
  await changeRecord(ben, id, { performedAt: ben.clock.now() });
  await ben.connect();
  expect(ben.unsent).toEqual([]);
  expect((await yard.rows()).installation).toMatchObject([{ status: 'submitted', version: 1 }]);
});

test('an open record that is moved to a new unit is sent after that unit', async ({ yard, ben, loader }) => {
  await ben.connect(offline);
  const record = ben.engine.records.start(loader);
  await record.save(record.content);
  const equipmentId = await addUnit(ben, 'The right machine');
  await record.save({ ...record.content, equipmentId });
  await record.close();
  await ben.connect();
  expect((await yard.rows()).installation).toMatchObject([{ equipmentId }]);
});

test('a refused code does not make earlier, granted ones look refused', async ({ ada, ben, loader }) => {
  await ben.connect(offline);
  for (const code of ['TAG-2', 'TAG-3', 'TAG-4']) await link(ben, loader, code);
  const truck = await addUnit(ada, 'Truck', 'TAG-4');
  await ben.connect(only(PULL, offline));
  expect(ben.fleet.unit(loader)?.refusedQrValues).not.toContain('TAG-2');

  await ben.connect();
  expect(ben.fleet.unit(loader)).toMatchObject({ qrValue: 'TAG-3', refusedQrValues: ['TAG-4'] });
  expect(scan(ben, 'TAG-4')).toBe(truck);
});

test('a long outbox goes in order, in pushes of at most 500 items and a megabyte', async ({ yard, ben, loader }) => {
  await ben.connect(offline);
  for (let index = 0; index < 520; index++) await changeUnit(ben, loader, { model: `M${index}` });
  for (let index = 0; index < 250; index++) await addRecord(ben, loader, { description: 'x'.repeat(5000) });
  await yard.settle();
  expect(Math.max(...ben.calls.map(({ body = '' }) => body.length))).toBeLessThan(11_000);
  ben.calls = [];
  await ben.connect();

  const bodies = ben.callsTo(PUSH).map(({ body }) => String(body));
  expect(bodies).toHaveLength(4);
  expect(JSON.parse(bodies[1]).items).toHaveLength(500);
  expect(Math.max(...bodies.map(({ length }) => length))).toBeLessThan(1024 * 1024);
  expect(ben.fleet.unit(loader)?.model).toBe('M519');
  expectAgreement(ben, await yard.rows());
});

test('a submission that was taken back is not completed by its uploads while the editor is open', async ({
  yard,
  ben,
  loader,
}) => {
  await ben.connect(only(CHUNK, offline));
  const id = await addRecord(ben, loader, { submitRequested: true, steps: [stepWith(await capture(ben))] });
  await ben.connect(offline);
  await ben.engine.records.revertToDraft(id);
  const record = ben.engine.records.open(id);
  await record.save({ ...record.content, title: 'Mended' });
  await ben.connect();
  await record.close();
  await yard.settle();
  expect(await yard.rows()).toMatchObject({ installation: [{ title: 'Mended', status: 'draft' }], comment: [] });
});
