import { openDatabase } from '@fleetlog/api';
import { expect, test } from 'vitest';
import { Caller, crew, PASSWORD, problem, signIn, signUp } from './support/caller';
import { ids, newUnit, saveRecord } from './support/items';
import { fleetlog, freshEnvironment, serve } from './support/servers';

const environment = await freshEnvironment();
const server = await serve(environment);
const stranger = new Caller(server);

test('a new account is signed in and has no team', async () => {
  const account = { email: 'new@example.com', password: PASSWORD, displayName: ' Sam ', isAdmin: true };
  const { status, body } = await stranger.post('/auth/signup', account);
  expect(status).toBe(201);
  expect(body.user).toEqual({
    id: expect.any(String),
    teamId: null,
    displayName: 'Sam',
    email: 'new@example.com',
    isAdmin: false,
    createdAt: expect.stringMatching(/Z$/),
  });
  expect(await new Caller(server, body.token).get('/sync')).toMatchObject(problem(403, 'no-team'));
});

test('an e-mail address matches in any letter case and with stray spaces', async () => {
  const { user } = await signUp(server, { email: 'Kim@Example.com ' });
  const again = { email: '  KIM@EXAMPLE.COM\n', password: PASSWORD, displayName: 'Kim' };
  expect(await stranger.post('/auth/login', again)).toMatchObject({ status: 200, body: { user } });
  expect(await stranger.post('/auth/signup', again)).toMatchObject(problem(409, 'email-taken'));
});

test('of several sign-ups at once with one address, one succeeds', async () => {
  const account = { email: 'race@example.com', password: PASSWORD, displayName: 'Sam' };
  const answers = await Promise.all([1, 2, 3].map(() => stranger.post('/auth/signup', account)));
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const { user } = await signUp(server);
  const wrong = await stranger.post('/auth/login', { email: user.email, password: 'not this one' });
  const unknown = await stranger.post('/auth/login', { email: 'nobody@example.com', password: PASSWORD });
  expect(wrong).toMatchObject(problem(401, 'wrong-credentials'));
  expect(unknown.body).toEqual(wrong.body);
});

test.each([
  ['email', 'sam at example'],
  ['password', 'short'],
  ['displayName', ' \0 '],
])('a bad %s is refused by name', async (field, value) => {
  const account = { email: 'bad@example.com', password: PASSWORD, displayName: 'Sam', [field]: value };
  expect(await stranger.post('/auth/signup', account)).toMatchObject(problem(400, 'invalid', RegExp(`^${field}: `)));
});

test('signing out ends that session and no other', async () => {
  const { admin } = await crew(server);
  const otherPhone = await signIn(admin);
  expect((await admin.post('/auth/logout')).status).toBe(204);
  expect(await admin.get('/sync')).toMatchObject(problem(401, 'session-refused'));
  expect((await otherPhone.get('/sync')).status).toBe(200);
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'an empty body may be labelled %s',
  async (type) => {
    expect((await (await signUp(server)).post('/auth/logout', '', { 'content-type': type })).status).toBe(204);
  },
);

test('the database holds no password and no token in the clear', async () => {
  const { admin } = await crew(server);
  const [unit, installationId] = ids(2);
  await admin.save(newUnit(unit), saveRecord(installationId, unit));
  const shareUrl = (await admin.post('/share-links', { installationId })).body.url;
  const resetUrl = (await fleetlog(['reset-link', admin.user.email], environment)).stdout;

  const database = await openDatabase(server.settings);
  const tables = await database.introspection.getTables();
  const rows = await Promise.all(tables.map(({ name }) => database.selectFrom(name).selectAll().execute()));
  await database.destroy();

  const stored = JSON.stringify(rows);
  expect(stored).toContain('$argon2id$');
  expect(stored).not.toContain(PASSWORD);
  for (const secret of [admin.token, shareUrl, resetUrl]) expect(stored).not.toContain(/\w{64}/.exec(secret)[0]);
});
