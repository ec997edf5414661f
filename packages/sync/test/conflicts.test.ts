import { mediaOf } from '@fleetlog/shared';
import { describe, expect } from 'vitest';
import { holdingAnswers, losingAnswers, offline, online } from './support/network';
import { addRecord, bytesOf, capture, changeRecord, stepWith } from './support/work';
import { expectAgreement } from './support/yard';
import { test } from './support/yard-test';

const LONG_TEXT = Array.from(Array.from({ length: 900 }, (_, word) => `装${word}🔧 \n`).join(''))
  .slice(0, 5000)
  .join('');

test('the server copy wins, and only the text that differs becomes a comment', async ({ yard, ada, ben, loader }) => {
  const kept = { id: ben.newId(), label: 'Fuse', value: '15 A' };
  const id = await addRecord(ben, loader, { techDetails: [kept] });
  await ada.connect();
  await ben.connect(offline);
  await changeRecord(ben, id, { title: 'From ben', techDetails: [kept, { ...kept, label: 'Harness', value: 'HX-2' }] });
  await changeRecord(ada, id, { title: 'From ada' });
  await ben.connect(losingAnswers());
  await ben.connect();

  expect(await yard.rows()).toMatchObject({
    installation: [{ title: 'From ada', version: 2 }],
    comment: [{ body: 'Unsynced edit\nTitle: From ben\nDetail: Harness / HX-2', authorId: ben.session.user.id }],
  });
  expectAgreement(ben, await yard.rows());
});

test('an edit refused because the record was submitted is kept the same way', async ({ yard, ada, ben, loader }) => {
  const id = await addRecord(ben, loader, { steps: [stepWith(await capture(ben))] });
  await ada.connect();
  await ben.connect(offline);
  await changeRecord(ben, id, { description: 'Too late' });
  await changeRecord(ada, id, { submitRequested: true });
  await ben.connect();
  expect(await yard.rows()).toMatchObject({
    installation: [{ status: 'submitted', description: '' }],
    comment: [{ body: expect.stringMatching(/^Unsynced edit\n.*Description: Too late$/s) }],
  });
});

test('an editor opened on an edit that then conflicts loses nothing', async ({ yard, ada, ben, loader }) => {
  const id = await addRecord(ben, loader);
  await ada.connect();
  await changeRecord(ada, id, { description: 'From ada' });
  await yard.settle();
  const { signal, release } = holdingAnswers();
  ben.signal = signal;
  await changeRecord(ben, id, { description: 'First' });
  await yard.settle();
  const record = ben.engine.records.open(id);
  release();
  await yard.settle();
  await record.save({ ...record.content, description: `${record.content.description}, then more` });
  await record.close();
  await yard.settle();
  expect(await yard.rows()).toMatchObject({
    installation: [{ description: 'From ada' }],
    comment: [{ body: 'Unsynced edit\nDescription: First, then more' }],
  });
});

describe.each([
  ['words', LONG_TEXT],
  ['no break', '🔧'.repeat(5000)],
])('with 5,000 characters (%s) and new photos', (_, description) => {
  test('a conflict keeps each once, wherever the app dies, and dies again', async ({ yard, ada, ben, loader }) => {
    for (let writes = 0, hasDied = true; hasDied; writes++) {
      const shared = stepWith(await capture(ben));
      const title = `Death at write ${writes}`;
      const id = await addRecord(ben, loader, { title, steps: [shared] });
      await ada.connect();
      await ben.connect(offline);
      const photos = [await capture(ben), await capture(ben)];
      await changeRecord(ben, id, { steps: [shared, stepWith(...photos)] });
      await changeRecord(ben, id, { description });
      await changeRecord(ada, id, { description: 'From ada' });
      await yard.settle();

      ben.killAfterWrites(writes);
      await ben.connect();
      hasDied = !ben.isRunning;
      expect(hasDied || writes > 12).toBe(true);
      await ben.launch();
      ben.killAfterWrites(writes % 5);
      await yard.settle();
      await ben.restart(online);

      const rows = await yard.rows();
      const bodies = rows.comment.filter(({ installationId }) => installationId === id).map(({ body }) => body);
      const parts = bodies.map((body, index) => body.replace(`Unsynced edit (${index + 1}/3)\n`, ''));
      expect(parts.join('')).toBe(`Description: ${description}`);
      expect(ben.fleet.commentsOf(id).map(({ body }) => body)).toEqual(bodies);
      const drafts = rows.installation.filter((record) => record.title === `Unsynced media: ${title}`);
      expect(drafts).toMatchObject([{ equipmentId: loader, status: 'draft', awaitedFiles: [] }]);
      expect(mediaOf(drafts[0])).toEqual(photos);
      for (const photo of photos) expect(await yard.file(photo.id)).toEqual(bytesOf(photo.id, photo.sizeBytes));
      expect([ben.status.pending, ben.unsent]).toEqual([0, []]);
    }
  });
});
