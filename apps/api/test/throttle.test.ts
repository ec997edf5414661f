import { expect, test } from 'vitest';
import { Caller, crew, PASSWORD, problem, signUp } from './support/caller';
import { skipMinutes } from './support/clock';
import { fleetlog, freshEnvironment, serve } from './support/servers';

const environment = await freshEnvironment({ TRUST_PROXY: '127.0.0.1' });
const behindProxy = await serve(environment);

const from = (host) => ({ 'x-forwarded-for': `192.0.2.${host}` });

function signInFrom(host, email, password = 'a guess', server = behindProxy) {
  return new Caller(server).post('/auth/login', { email, password }, from(host));
}

async function statusesOf(count, attempt) {
  const statuses = [];
  for (let index = 0; index < count; index++) statuses.push((await attempt(index)).status);
  return statuses;
}

test('a guesser is stopped after 8 wrong passwords, for 15 minutes, and nobody else is', async () => {
  const [{ user }, colleague] = [await signUp(behindProxy), await signUp(behindProxy)];
  expect(await statusesOf(9, () => signInFrom(1, user.email))).toEqual([...Array(8).fill(401), 429]);
  const rightGuess = await signInFrom(1, user.email, PASSWORD);
  expect(rightGuess).toMatchObject(problem(429, 'throttled'));
  expect(Number(rightGuess.headers['retry-after'])).toBeGreaterThan(0);

  expect((await signInFrom(1, colleague.user.email, PASSWORD)).status).toBe(200);
  expect((await signInFrom(2, user.email, PASSWORD)).status).toBe(200);
  skipMinutes(16);
  expect((await signInFrom(1, user.email, PASSWORD)).status).toBe(200);
});

test('guesses sent side by side get no more answers than guesses sent in turn', async () => {
  const { user } = await signUp(behindProxy);
  const answers = await Promise.all(Array.from({ length: 30 }, () => signInFrom(3, user.email)));
  expect(answers.filter(({ status }) => status === 401)).toHaveLength(8);
});

test('guesses from many addresses lock an account until its password is reset', async () => {
  const { user } = await signUp(behindProxy);
  expect((await statusesOf(20, (index) => signInFrom(100 + index, user.email))).indexOf(429)).toBe(18);
  const token = new URL((await fleetlog(['reset-link', user.email], environment)).stdout).searchParams.get('token');
  await new Caller(behindProxy).post('/auth/reset/confirm', { token, password: 'a new password' });
  expect((await signInFrom(4, user.email, 'a new password')).status).toBe(200);
});

test('guesses at many accounts are throttled, and a forged address is no way round', async () => {
  const direct = await serve();
  const statuses = await statusesOf(20, (index) => signInFrom(index, `user${index}@example.com`, 'a guess', direct));
  expect(statuses.indexOf(429)).toBe(18);
});

test('successful sign-ins are never throttled', async () => {
  const { user } = await signUp(behindProxy);
  expect(await statusesOf(25, () => signInFrom(5, user.email, PASSWORD))).toEqual(Array(25).fill(200));
});

test('guessing invite codes stops after 8 tries for an account and 200 for an address', async () => {
  const { team } = await crew(behindProxy);
  const join = (caller, inviteCode, host = 6) => caller.post('/teams/join', { inviteCode }, from(host));
  for (let account = 0; account < 25; account++) {
    const guesser = await signUp(behindProxy);
    await statusesOf(8, () => join(guesser, '000000'));
    expect(await join(guesser, team.inviteCode)).toMatchObject(problem(429, 'throttled'));
  }
  const newcomer = await signUp(behindProxy);
  expect((await join(newcomer, team.inviteCode)).status).toBe(429);
  expect((await join(newcomer, team.inviteCode, 7)).status).toBe(200);
});
