import { once } from 'node:events';
import { request } from 'node:http';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { Caller, crew, problem } from './support/caller';
import { ids, newUnit, saveRecord } from './support/items';
import { serve } from './support/servers';

const server = await serve();
const { member } = await crew(server);
const push = (body, headers?) => member.post('/sync/push', body, headers);

test('a push takes 500 items of full length, and not 501', async () => {
  const [unit] = ids(1);
  const records = ids(500).map((id) => saveRecord(id, unit, { description: '🚜'.repeat(5000) }));
  expect(await push({ items: [newUnit(unit), ...records] })).toMatchObject(problem(400, 'invalid', /at most 500/));
  expect(await member.row(unit)).toBeUndefined();
  await member.save(newUnit(unit));
  await member.save(...records);
});

test('a sender of too large a body gets to read the refusal', async () => {
  for (let attempt = 0; attempt < 5; attempt++) {
    const body = { items: [], padding: 'x'.repeat(20 * 2 ** 20) };
    expect(await push(body)).toMatchObject(problem(413, 'too-large', /16777216 bytes/));
    expect(await member.post('/auth/login', body)).toMatchObject(problem(413, 'too-large', /16384 bytes/));
  }
});

test.each([
  [413, member, 10 ** 12],
  [401, new Caller(server), 1000],
])('a %i comes before the body is sent', async (status, { authorization }, length) => {
  const headers = { ...authorization, 'content-type': 'application/json', 'content-length': length };
  const unsent = request(`${server.url}/sync/push`, { method: 'POST', headers });
  unsent.flushHeaders();
  const [response] = await once(unsent, 'response');
  response.destroy();
  expect(response.statusCode).toBe(status);
});

test('a compressed push counts at its full size', async () => {
  const gzip = { 'content-encoding': 'gzip' };
  const padded = (bytes) => gzipSync(JSON.stringify({ items: [newUnit()], padding: 'x'.repeat(bytes) }));
  expect((await push(padded(1000), gzip)).body.results).toMatchObject([{ status: 'applied' }]);
  expect(await push(padded(17 * 2 ** 20), gzip)).toMatchObject(problem(413, 'too-large'));
  expect(await push(padded(1000).subarray(0, 50), gzip)).toMatchObject(problem(400, 'invalid'));
});

test('JSON nests 32 deep and holds 200,000 objects, and brackets in text do not count', async () => {
  const nested = (depth) => `{"items":${'['.repeat(depth - 1)}${']'.repeat(depth - 1)}}`;
  expect((await push(nested(32))).status).toBe(200);
  expect(await push(nested(33))).toMatchObject(problem(400, 'invalid', /32 levels/));
  expect(await push(nested(5_000_000))).toMatchObject(problem(400, 'invalid', /32 levels/));
  expect(await push({ items: [Array(200_000).fill({})] })).toMatchObject(problem(413, 'too-large', /200000/));
  await member.save(newUnit(undefined, { name: '\\', make: `"${'['.repeat(50)}`, model: `\\"${'{'.repeat(50)}` }));
});

test('what is not JSON in UTF-8, or not a route, gets a problem answer', async () => {
  expect(await push('{"items": [')).toMatchObject(problem(400, 'invalid', /JSON/));
  expect(await push(Buffer.from('{"items": ["é"]}', 'latin1'))).toMatchObject(problem(400, 'invalid', /UTF-8/));
  expect(await push('items', { 'content-type': 'text/plain' })).toMatchObject(problem(415, 'unsupported-type'));
  expect(await member.get('/nowhere')).toMatchObject(problem(404, 'not-found'));
  expect(await member.get('/media/%E0%A4%A')).toMatchObject(problem(400, 'invalid'));
  expect((await push('\ufeff{"items": []}')).status).toBe(200);
});
