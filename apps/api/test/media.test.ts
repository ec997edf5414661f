import { randomBytes, randomUUID } from 'node:crypto';
import { truncate } from 'node:fs/promises';
import { join } from 'node:path';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { crew, problem } from './support/caller';
import { freshEnvironment, serve, serveApart } from './support/servers';

const MIB = 2 ** 20;
const server = await serve();
const { admin, member } = await crew(server);

async function opened(sizeBytes) {
  const id = randomUUID();
  expect(await member.open(id, sizeBytes)).toMatchObject({ status: 201, body: { id } });
  return { id, file: randomBytes(sizeBytes) };
}

test('a file goes up in ranges, and the team can fetch it only once it is whole', async () => {
  const { id, file } = await opened(1000);
  expect(await member.sendRange(id, file, 0, 400)).toMatchObject({ status: 204, headers: { 'upload-offset': '400' } });
  expect((await member.open(id, 1000)).status).toBe(201);
  const progress = await member.call('HEAD', `/media/${id}`);
  expect(progress).toMatchObject({ status: 200, headers: { 'upload-offset': '400', 'upload-length': '1000' } });
  expect(await admin.get(`/media/${id}`)).toMatchObject(problem(404, 'not-found'));

  await member.sendRange(id, file, 400);
  const headers = { 'content-type': 'image/jpeg', 'x-content-type-options': 'nosniff', 'accept-ranges': 'bytes' };
  expect(await admin.get(`/media/${id}`)).toMatchObject({ status: 200, headers, bytes: file });
});

test('a download honours Range', async () => {
  const { id, file } = await opened(1000);
  await member.sendRange(id, file);
  const fetchRange = (range) => admin.get(`/media/${id}`, { range: `bytes=${range}` });
  const headers = { 'content-range': 'bytes 10-19/1000' };
  expect(await fetchRange('10-19')).toMatchObject({ status: 206, headers, bytes: file.subarray(10, 20) });
  expect((await fetchRange('-5')).bytes).toEqual(file.subarray(-5));
  expect(await fetchRange('1000-')).toMatchObject({ status: 416, headers: { 'content-range': 'bytes */1000' } });
});

test('a range that does not start at the offset is refused with the offset', async () => {
  const { id, file } = await opened(9 * MIB);
  await member.sendRange(id, file, 0, 400);
  for (const start of [0, 399, 401]) {
    const answer = await member.sendRange(id, file, start);
    expect(answer).toMatchObject(problem(409, 'wrong-offset'));
    expect(answer.headers['upload-offset']).toBe('400');
  }
});

test.each([
  [{ sizeBytes: 200 * MIB + 1 }, 413, 'too-large'],
  [{ sizeBytes: 0 }, 400, 'invalid'],
  [{ id: '../outside' }, 400, 'invalid'],
  [{ mimeType: 'image/svg+xml' }, 415, 'unsupported-type'],
  [{ mimeType: 'text/html' }, 415, 'unsupported-type'],
  [{ kind: 'video' }, 415, 'unsupported-type'],
])('an upload with %o is not opened', async (details, status, code) => {
  expect(await member.open(randomUUID(), 10, details)).toMatchObject(problem(status, code));
});

test('only whoever opened an upload writes to it, and its size and type are fixed', async () => {
  const { id, file } = await opened(10);
  expect(await admin.open(id, 10)).toMatchObject(problem(403, 'forbidden'));
  expect(await admin.sendRange(id, file)).toMatchObject(problem(403, 'forbidden'));
  expect(await member.open(id, 11)).toMatchObject(problem(400, 'invalid'));
  expect(await member.open(id, 10, { mimeType: 'image/png' })).toMatchObject(problem(400, 'invalid'));
});

test('a stalled sender neither holds up its retry nor changes the finished file', async () => {
  const { id, file } = await opened(1000);
  const stalled = member.beginRange(id, file);
  await stalled.write(Buffer.alloc(500));
  expect(await member.offsetOf(id)).toBe(0);
  expect((await member.sendRange(id, file)).status).toBe(204);

  stalled.body.end(Buffer.alloc(500));
  expect(await stalled.status).toBe(409);
  expect((await member.sendRange(id, Buffer.alloc(1000))).status).toBe(409);
  expect(await admin.holds(id, file)).toBe(true);
});

test.each([999, 1001])('a body of %i bytes for a range of 1000 stores nothing', async (length) => {
  const { id, file } = await opened(1000);
  for (const framing of [{ 'content-length': length }, { 'transfer-encoding': 'chunked' }]) {
    const { body, status } = member.beginRange(id, file, 0, framing);
    body.end(Buffer.alloc(length));
    expect([await status, await member.offsetOf(id)]).toEqual([400, 0]);
  }
});

test('an upload cut at any byte resumes from HEAD and ends the same', async () => {
  const size = 9 * MIB;
  const anyByte = fc.oneof(fc.nat(size - 1), fc.constantFrom(0, 1, 4 * MIB - 1, 4 * MIB, 4 * MIB + 1, size - 1));
  const resumes = fc.asyncProperty(fc.array(anyByte, { minLength: 1, maxLength: 3 }), async (cuts) => {
    const { id, file } = await opened(size);
    for (const cut of cuts.sort((first, second) => first - second)) {
      const offset = await member.offsetOf(id);
      expect(offset).toBeLessThanOrEqual(cut);
      const { body, write } = member.beginRange(id, file, offset);
      await write(file.subarray(offset, cut));
      body.destroy();
    }
    // The last bytes before a cut may still be on their way to disk, and then the offset moves once more.
    for (let offset; (offset = await member.offsetOf(id)) < size;) {
      expect([204, 409]).toContain((await member.sendRange(id, file, offset)).status);
    }
    expect(await admin.holds(id, file)).toBe(true);
  });
  await fc.assert(resumes, { seed: 4, numRuns: 15 });
});

test('an upload whose first bytes have gone from the disk fails, and never passes for whole', async () => {
  const { id, file } = await opened(1000);
  await member.sendRange(id, file, 0, 400);
  await truncate(join(server.settings.mediaDir, member.user.teamId, id), 100);
  expect(await member.sendRange(id, file, 400)).toMatchObject(problem(500, 'server-error'));
  expect((await admin.get(`/media/${id}`)).status).toBe(404);
});

test('the bytes that arrived before a cut are kept', async () => {
  const { id, file } = await opened(1000);
  const { body, write } = member.beginRange(id, file);
  await write(file.subarray(0, 617));
  body.socket.end();
  await expect.poll(() => member.offsetOf(id), { timeout: 30_000 }).toBe(617);
});

test.each([200, 32])("a 200 MB video in ranges of %i MB adds under 64 MB to the server's memory", async (megabytes) => {
  const apart = await serveApart(await freshEnvironment());
  const installer = (await crew(apart)).member;
  const [id, video] = [randomUUID(), randomBytes(200 * MIB)];
  await installer.open(id, video.length, { kind: 'video', mimeType: 'video/mp4' });

  const growth = await apart.memoryAddedBy(async () => {
    for (let start = 0; start < video.length; start += megabytes * MIB) {
      await installer.sendRange(id, video, start, Math.min(start + megabytes * MIB, video.length));
    }
    expect(await installer.holds(id, video)).toBe(true);
  });
  expect(growth).toBeGreaterThan(0);
  expect(growth).toBeLessThan(64e6);
});
