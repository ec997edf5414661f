import { stageOf } from '@fleetlog/shared';
import { expect } from 'vitest';
import { DAY } from './support/clock';
import { after, answering, CHUNK, holdingAnswers, nameOf, offline, online, only, PULL, PUSH } from './support/network';
import type { Phone } from './support/phone';
import { addRecord, bytesOf, capture, changeRecord, stepWith } from './support/work';
import { test } from './support/yard-test';

const MEGABYTE = 1024 * 1024;

function idsSent(phone: Phone): string[] {
  return phone.callsTo(CHUNK).map(({ url }) => url.slice(-36));
}

test('rows go first, then small pictures, photos and videos, and then it is submitted', async ({ ben, loader }) => {
  await ben.connect(offline);
  const [video, photo] = [await capture(ben, 'video'), await capture(ben)];
  const id = await addRecord(ben, loader, { submitRequested: true, steps: [stepWith(video, photo)] });
  expect([stageOf(ben.fleet.record(id)!), ben.status.pending]).toEqual(['waiting', 3]);

  await ben.wait(0);
  ben.calls = [];
  await ben.connect();
  expect(nameOf(ben.calls[0])).toBe(PUSH);
  expect(idsSent(ben)).toEqual([video.thumbnailId, photo.thumbnailId, photo.id, video.id]);
  expect(ben.callsTo(PULL)).toHaveLength(2);
  expect(ben.fleet.record(id)).toMatchObject({ status: 'submitted', version: 1 });
  expect(ben.status.pending).toBe(0);
});

test('each file shows its progress', async ({ yard, ben, loader }) => {
  const video = await capture(ben, 'video', 2.5 * MEGABYTE);
  const shown = new Set<string>();
  ben.engine.store.subscribe(({ uploads }) => {
    const upload = uploads.get(video.id);
    if (upload) shown.add(`${upload.state} ${upload.sentBytes / MEGABYTE}`);
  });
  await addRecord(ben, loader, { steps: [stepWith(video)] });
  await yard.settle();
  expect([...shown]).toEqual(['pending 0', ...[0, 1, 2, 2.5].map((sent) => `uploading ${sent}`), 'uploaded 2.5']);
});

test('a video gives way to a photo taken meanwhile', async ({ yard, ben, loader }) => {
  const { signal, release } = holdingAnswers();
  ben.signal = only(CHUNK, after(1, signal));
  const [video, photo] = [await capture(ben, 'video', 2 * MEGABYTE), await capture(ben)];
  const id = await addRecord(ben, loader, { steps: [stepWith(video)] });
  await yard.settle();
  await changeRecord(ben, id, { steps: [stepWith(video, photo)] });
  release();
  await yard.settle();
  expect(idsSent(ben)).toEqual([video.thumbnailId, video.id, photo.thumbnailId, photo.id, video.id]);
});

test('an upload that loses the signal goes on within 5 s of its return', async ({ ben, loader }) => {
  await ben.connect(only(CHUNK, offline));
  await addRecord(ben, loader, { steps: [stepWith(await capture(ben))] });
  for (let tries = 0; tries < 8; tries++) await ben.wait(5_000);
  ben.signal = online;
  await ben.wait(5_000);
  expect(ben.status).toMatchObject({ pending: 0, failed: 0 });
});

test('an upload that keeps failing is given up until Retry', async ({ ben, loader }) => {
  await ben.connect(only(CHUNK, after(1, answering(500))));
  const photo = await capture(ben);
  await addRecord(ben, loader, { steps: [stepWith(photo)] });
  for (let hour = 0; hour < 8; hour++) await ben.wait(3_600_000);
  expect(idsSent(ben).filter((id) => id === photo.id)).toHaveLength(5);
  expect(ben.engine.state.uploads.get(photo.id)?.state).toBe('failed');

  ben.signal = online;
  await ben.engine.retry();
  await ben.wait(0);
  expect(ben.status).toMatchObject({ pending: 0, failed: 0 });
});

test('a file missing on the device is marked failed, and the others go', async ({ yard, ben, loader }) => {
  const [lost, kept] = [await capture(ben), await capture(ben)];
  ben.files.delete(lost.id);
  const id = await addRecord(ben, loader, { submitRequested: true, steps: [stepWith(lost, kept)] });
  await yard.settle();
  expect(ben.status).toMatchObject({ pending: 1, failed: 1, failure: 'The photo file is missing on this device.' });
  expect(await yard.file(kept.id)).toEqual(bytesOf(kept.id, kept.sizeBytes));

  await changeRecord(ben, id, { steps: [stepWith(kept)] });
  await yard.settle();
  expect([ben.fleet.record(id)?.status, ben.status.failed]).toEqual(['submitted', 0]);
});

test('an original stays until the server has it and it is 14 days old', async ({ ben, loader }) => {
  const [sent, unsent] = [await capture(ben), await capture(ben)];
  await addRecord(ben, loader, { steps: [stepWith(sent)] });
  await ben.connect(only(CHUNK, offline));
  await addRecord(ben, loader, { steps: [stepWith(unsent)] });
  await ben.wait(13 * DAY);
  expect(ben.files.has(sent.id)).toBe(true);
  await ben.wait(2 * DAY);
  expect([...ben.files.keys()]).toEqual([sent.thumbnailId, unsent.id, unsent.thumbnailId]);
});

test('the files of a deleted record are no longer pending, and are not sent', async ({ ben, loader }) => {
  await ben.connect(only(CHUNK, offline));
  await ben.engine.records.remove(await addRecord(ben, loader, { steps: [stepWith(await capture(ben))] }));
  await ben.wait(0);
  ben.calls = [];
  await ben.connect();
  expect([ben.calls.map(nameOf), ben.status.pending]).toEqual([[PULL], 0]);
});
