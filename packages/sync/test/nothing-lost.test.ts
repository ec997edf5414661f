import { stageOf } from '@fleetlog/shared';
import { describe, expect } from 'vitest';
import { DAY } from './support/clock';
import { answering, CHUNK, offline, online, only } from './support/network';
import { addComment, addRecord, addUnit, bytesOf, capture, changeUnit, stepWith } from './support/work';
import { live } from './support/yard';
import { test } from './support/yard-test';

describe('a save', () => {
  test('is on disk before it resolves, also in an editor that is never closed', async ({ yard, ben, loader }) => {
    const record = ben.engine.records.start(loader);
    await record.save({ ...record.content, description: 'Half a sent' });
    await ben.restart(offline);
    expect(ben.fleet.recordsOf(loader)).toMatchObject([{ description: 'Half a sent' }]);
    await ben.connect();
    expect((await yard.rows()).installation).toMatchObject([{ description: 'Half a sent' }]);
  });

  test('that cannot be written says so, and no part of it shows or comes back', async ({ ben }) => {
    const ids = [await addUnit(ben, 'A'), await addUnit(ben, 'B'), await addUnit(ben, 'C')];
    await ben.connect(offline);
    ben.store.beforeWrite = (key) => {
      const isFull = ben.store.keysWith('/outbox/').length === 2;
      if (isFull && !ben.store.values.has(key)) throw new Error('I/O error');
    };
    await expect(ben.engine.units.generateCodes(ids)).rejects.toThrow('Could not save on this device');
    expect(ben.fleet.units({ withoutCode: true })).toHaveLength(3);
    await ben.restart(online);
    expect(ben.fleet.units({ withoutCode: true })).toHaveLength(3);
  });

  test('that breaks a rule says which, and stores nothing', async ({ ben, loader }) => {
    await expect(addUnit(ben, '  ')).rejects.toThrow('Enter a name.');
    await expect(addUnit(ben, 'Truck', 'A'.repeat(201))).rejects.toThrow('at most 200 characters');
    await expect(addUnit(ben, 'Truck', 'TAG-1')).rejects.toThrow('Another unit already has this code.');
    await expect(ben.engine.units.remove(loader)).rejects.toThrow('Only an admin');
    await expect(addRecord(ben, loader, { submitRequested: true })).rejects.toThrow('Add at least one step');
    expect(ben.store.keysWith('/outbox/')).toEqual([]);
  });

  test('of generated codes, asked for twice at once, gives each unit one', async ({ yard, ben }) => {
    const id = await addUnit(ben, 'Truck');
    await Promise.all([ben.engine.units.generateCodes([id, id]), ben.engine.units.generateCodes([id])]);
    const { qrValue } = ben.fleet.unit(id)!;
    await yard.settle();
    expect(qrValue).toMatch(/^EQ-[\da-f-]{36}$/);
    expect((await yard.rows()).equipment).toMatchObject([{ qrValue, refusedQrValues: [] }]);
  });
});

describe('a session', () => {
  test("of a removed member ends; their work stays, out of the next user's sight", async ({ yard, ben, loader }) => {
    await ben.connect(offline);
    const { id: authorId, teamId } = ben.session.user;
    await addRecord(ben, loader, { submitRequested: true, steps: [stepWith(await capture(ben))] });
    await yard.api.removeMember(teamId, authorId);
    await ben.connect();
    expect(ben.wasRefused).toBe(true);
    expect(ben.status).toMatchObject({ pending: 2, failed: 0 });

    await ben.engine.close();
    ben.session = await yard.signIn('cem');
    await ben.restart();
    expect([ben.status.pending, ben.unsent, ben.fleet.recordsOf(loader)]).toEqual([0, [], []]);
    expect((await yard.rows()).installation).toEqual([]);

    ben.session = await yard.signIn('ben');
    await ben.restart();
    expect((await yard.rows()).installation).toMatchObject([{ authorId, status: 'submitted' }]);
  });

  test("does not end on a proxy's 401 or 403", async ({ ben }) => {
    for (const status of [401, 403]) await ben.connect(answering(status, '{"message":"Denied"}'));
    expect([ben.wasRefused, ben.status.connection]).toEqual([false, 'failing']);
  });
});

describe('work that the server refuses', () => {
  test('for a deleted unit stays listed, and can be saved to another', async ({ yard, ada, ben, loader }) => {
    await ben.connect(offline);
    const photo = await capture(ben);
    await addComment(ben, await addRecord(ben, loader, { description: 'Late', steps: [stepWith(photo)] }), 'Note');
    await ada.engine.units.remove(loader);
    await ben.connect();
    await ben.wait(100 * DAY);
    await ben.restart();
    expect(ben.status.pending).toBe(0);
    expect(ben.unsent).toMatchObject([
      { heading: 'Radio', text: 'Late', mediaCount: 1, reason: 'The unit was deleted.', maySaveToUnit: true },
      { text: 'Note' },
    ]);

    const equipmentId = await addUnit(ben, 'Loader 8');
    const id = await ben.engine.unsent.saveToUnit(ben.unsent[0].id, equipmentId);
    await yard.settle();
    expect(ben.unsent).toEqual([]);
    expect(await yard.rows()).toMatchObject({
      installation: [{ id, equipmentId, description: 'Late' }],
      comment: [{ installationId: id, body: 'Note' }],
    });
    expect(await yard.file(photo.id)).toEqual(bytesOf(photo.id, photo.sizeBytes));
  });

  test('for a deleted record stays listed until it is discarded', async ({ yard, ada, ben, loader }) => {
    const id = await addRecord(ben, loader);
    await ada.connect();
    const record = ben.engine.records.open(id);
    await ada.engine.records.remove(id);
    await ben.connect();
    await record.save({ ...record.content, description: 'Still typing' });
    await record.close();
    await yard.settle();
    expect(live((await yard.rows()).installation)).toEqual([]);
    expect(ben.unsent).toMatchObject([{ text: 'Still typing', reason: 'The record was deleted.' }]);

    await ben.engine.unsent.discard(ben.unsent[0].id);
    await ben.restart();
    expect(ben.unsent).toEqual([]);
  });

  test('blocks nothing else, and is judged afresh when it is sent again', async ({ yard, ben, loader }) => {
    const setAdmin = (isAdmin: boolean) => yard.api.setAdmin(ben.session.user.teamId, ben.session.user.id, isAdmin);
    await setAdmin(true);
    await ben.connect();
    await ben.connect(offline);
    await changeUnit(ben, loader, { name: 'Scrapped' });
    await ben.engine.units.remove(loader);
    await addUnit(ben, 'Truck');
    await setAdmin(false);
    await ben.connect();
    expect(ben.fleet.units()).toMatchObject([{ name: 'Scrapped' }, { name: 'Truck' }]);
    expect(ben.unsent).toMatchObject([{ heading: 'Deletion of Scrapped', maySaveToUnit: false }]);

    await setAdmin(true);
    await ben.engine.unsent.sendAgain([ben.unsent[0].id]);
    await yard.settle();
    expect([ben.fleet.unit(loader), ben.unsent]).toEqual([undefined, []]);
  });
});

test("a phone's clock orders nothing", async ({ yard, ada, ben, loader }) => {
  const id = await addRecord(ada, loader);
  ada.clock.wrongBy = 3650 * DAY;
  ben.clock.wrongBy = -3650 * DAY;
  for (const [phone, text] of [
    [ada, 'First'],
    [ben, 'Second'],
  ] as const) {
    await phone.connect();
    await changeUnit(phone, loader, { name: text });
    await addComment(phone, id, text);
  }
  await ben.connect(offline);
  await addComment(ben, id, 'Unsent');
  await addComment(ben, id, 'Critical', true);
  expect((await yard.rows()).equipment).toMatchObject([{ name: 'Second' }]);
  expect(ben.fleet.commentsOf(id).map(({ body }) => body)).toEqual(['Critical', 'First', 'Second', 'Unsent']);
});

test("the team sees drafts, but a unit's last installation is a submitted one", async ({ ada, ben, loader }) => {
  await ben.connect(only(CHUNK, offline));
  const performedAt = '2026-01-05T10:00:00.000Z';
  await addRecord(ben, loader);
  await addRecord(ben, loader, { performedAt, submitRequested: true, steps: [stepWith(await capture(ben))] });
  await ada.connect();
  expect(ada.fleet.recordsOf(loader).map(stageOf)).toEqual(['draft', 'waiting']);
  expect(ada.fleet.lastInstalledAt(loader)).toBeUndefined();

  await ben.connect();
  await ada.connect();
  expect(ada.fleet.lastInstalledAt(loader)).toBe(performedAt);
});

test("a teammate's phone keeps every small picture, and no full file", async ({ ada, ben, loader }) => {
  const media = [await capture(ben), await capture(ben, 'video')];
  await addRecord(ben, loader, { steps: [stepWith(...media)] });
  await ada.connect(only('GET /media', offline));
  expect(await ada.engine.ensureSmallPicture(media[0].thumbnailId!)).toBe(false);

  await ada.connect();
  await ada.restart(offline);
  expect(new Set(ada.files.keys())).toEqual(new Set(media.map(({ thumbnailId }) => thumbnailId)));
  expect(await ada.engine.ensureSmallPicture(media[0].thumbnailId!)).toBe(true);
});
