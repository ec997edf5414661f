import { startStandIn } from '@fleetlog/api';
import { afterAll, afterEach, expect, test } from 'vitest';
import { Caller, crew, problem } from './support/caller';
import { newUnit } from './support/items';

const standIn = await startStandIn();
const { faults } = standIn;
const { member } = await crew(standIn);
afterEach(() => faults.clear());
afterAll(() => standIn.close());

test('any well-formed e-mail and password sign in', async () => {
  const signIn = (email, password) => new Caller(standIn).post('/auth/login', { email, password });
  const { user } = (await signIn('kim@example.com', 'one')).body;
  expect(await signIn('kim@example.com', 'another')).toMatchObject({ status: 200, body: { user } });
  expect(await signIn('kim', 'one')).toMatchObject(problem(400, 'invalid'));
});

test('a failed call is not applied, and a switch catches only the calls that it names', async () => {
  const item = newUnit();
  faults.fail({ path: '/sync/push', times: 1 });
  expect((await member.get('/sync')).status).toBe(200);
  expect(await member.post('/sync/push', { items: [item] })).toMatchObject(problem(500, 'server-error'));
  expect(await member.row(item.entityId)).toBeUndefined();
  await member.save(item);
});

test('a call whose answer is dropped is applied', async () => {
  const item = newUnit();
  faults.dropAnswer({ method: 'POST' });
  await expect(member.push(item)).rejects.toThrow('fetch failed');
  expect(await member.row(item.entityId)).toMatchObject(item.payload);
});

test('a delayed call outlasts a time-out', async () => {
  faults.delay(60_000);
  await expect(fetch(`${standIn.url}/health`, { signal: AbortSignal.timeout(200) })).rejects.toThrow(/timeout/);
});
