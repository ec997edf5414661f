import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { Caller, PASSWORD, problem, signUp } from './support/caller';
import { skipMinutes } from './support/clock';
import { freshEnvironment, serve } from './support/servers';

const mails = [];
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  async onData(stream, { envelope }, done) {
    const source = (await text(stream)).replaceAll('=\r\n', '').replaceAll('=3D', '=');
    const link = new URL(/http\S+/.exec(source)[0]);
    const mail = { from: envelope.mailFrom.address, to: envelope.rcptTo.map(({ address }) => address), link };
    mails.push(mail);
    smtp.emit('mail', { ...mail, token: link.searchParams.get('token') });
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
afterAll(() => smtp.close());

const SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
const server = await serve(await freshEnvironment({ SMTP_URL }));
const stranger = new Caller(server);

async function askForLink({ user }) {
  const arriving = once(smtp, 'mail');
  await stranger.post('/auth/reset', { email: ` ${user.email.toUpperCase()}` });
  return (await arriving)[0];
}

const confirm = (token, password = 'a new password') => stranger.post('/auth/reset/confirm', { token, password });
const signInStatus = async ({ user }, password) =>
  (await stranger.post('/auth/login', { email: user.email, password })).status;

test('a mailed link sets the password once, and ends every session and every other link', async () => {
  const sam = await signUp(server);
  const earlier = await askForLink(sam);
  const { to, token } = await askForLink(sam);
  expect(to).toEqual([sam.user.email]);

  expect(await confirm(token, 'short')).toMatchObject(problem(400, 'invalid'));
  const both = await Promise.all([confirm(token), confirm(token)]);
  expect(both.map(({ status }) => status).sort()).toEqual([204, 400]);
  expect(await confirm(earlier.token)).toMatchObject(problem(400, 'bad-reset-link'));
  expect(await sam.post('/auth/logout')).toMatchObject(problem(401, 'session-refused'));
  expect([await signInStatus(sam, PASSWORD), await signInStatus(sam, 'a new password')]).toEqual([401, 200]);
});

test('a link ends after an hour', async () => {
  const { link, token } = await askForLink(await signUp(server));
  skipMinutes(61);
  expect(String((await stranger.get(link)).bytes)).toContain('This link no longer works');
  expect(await confirm(token)).toMatchObject(problem(400, 'bad-reset-link'));
});

test('the link opens a form that works with no script', async () => {
  const sam = await signUp(server);
  const { link, token } = await askForLink(sam);
  const page = await stranger.get(link);
  expect(page.headers).toMatchObject({ 'referrer-policy': 'no-referrer', 'cache-control': 'no-store' });
  expect(String(page.bytes)).not.toContain('<script');

  const action = new URL(/action="(.*?)"/.exec(String(page.bytes))[1], link);
  const submit = (password) => fetch(action, { method: 'POST', body: new URLSearchParams({ token, password }) });
  expect(await (await submit('short')).text()).toContain('Use at least 8 characters.');
  expect(await (await submit('şifre & more + 1')).text()).toContain('Password changed');
  expect(await signInStatus(sam, 'şifre & more + 1')).toBe(200);
  expect((await submit('yet another one')).status).toBe(400);
});

test('a forged Host header does not reach the link', async () => {
  const { user } = await signUp(server);
  const headers = { host: 'forged.example', 'x-forwarded-host': 'forged.example', 'content-type': 'application/json' };
  request(`${server.url}/auth/reset`, { method: 'POST', headers }).end(JSON.stringify({ email: user.email }));
  const [{ link }] = await once(smtp, 'mail');
  expect(link.origin).toBe(server.url);
});

test('every address gets the same answer, only accounts get mail, and five mails at most', async () => {
  const settings = { SMTP_URL, PUBLIC_URL: 'https://fleet.example.com/', MAIL_FROM: 'Yard <yard@example.com>' };
  const site = await serve(await freshEnvironment(settings));
  const { user } = await signUp(site);
  mails.length = 0;
  for (const email of ['nobody@example.com', ...Array(7).fill(user.email)]) {
    const { status, body } = await new Caller(site).post('/auth/reset', { email });
    expect([status, body]).toEqual([202, { delivery: 'email' }]);
  }
  await site.close();
  expect(mails.map(({ from, to, link }) => [from, ...to, link.origin + link.pathname])).toEqual(
    Array(5).fill(['yard@example.com', user.email, 'https://fleet.example.com/reset']),
  );
});

test('with no SMTP_URL the answer points to the operator', async () => {
  const { status, body } = await new Caller(await serve()).post('/auth/reset', { email: 'sam@example.com' });
  expect([status, body]).toEqual([202, { delivery: 'operator' }]);
});
