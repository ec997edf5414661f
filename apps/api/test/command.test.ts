import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { join, resolve } from 'node:path';
import { readSettings } from '@fleetlog/api';
import { expect, test } from 'vitest';
import { Caller, crew, signUp } from './support/caller';
import { ids } from './support/items';
import { fleetlog, freshEnvironment, serve, serveApart, tempFolder } from './support/servers';

function expectOneLine({ code, stdout, stderr }, pattern) {
  expect({ code, stdout }).toEqual({ code: 1, stdout: '' });
  expect(stderr).toMatch(/^fleetlog: .*\n$/);
  expect(stderr).toMatch(pattern);
}

test('by default the server is private to its machine, and a blank setting is no setting', () => {
  expect(readSettings({ PORT: ' ', DATABASE_URL: '' })).toEqual({
    port: 4000,
    host: '127.0.0.1',
    dataDir: resolve('data'),
    mediaDir: resolve('data/media'),
  });
});

test('--help lists the commands and the settings', async () => {
  const { code, stdout } = await fleetlog(['--help'], {});
  expect(code).toBe(0);
  expect(stdout).toMatch(/serve.*reset-link <email>.*backup <folder>.*DATABASE_URL/s);
});

test.each([
  ['PORT', '70000'],
  ['PUBLIC_URL', 'fleet.example.com'],
  ['DATABASE_URL', 'mysql://sam:secret@localhost/fleet'],
  ['DATABASE_URL', `postgres://sam:secret@/fleet?host=${await tempFolder()}`],
  ['SMTP_URL', 'mail.example.com'],
  ['TRUST_PROXY', 'true'],
  ['DATA_DIR', import.meta.filename],
  ['MEDIA_DIR', import.meta.filename],
])('a bad %s gets one line that names it', async (name, value) => {
  const ended = await fleetlog(['serve'], { PORT: '0', DATA_DIR: await tempFolder(), [name]: value });
  expectOneLine(ended, name);
  expect(ended.stderr).not.toContain('secret');
});

test('a port in use gets one line', async () => {
  const { port } = new URL((await serve()).url);
  expectOneLine(await fleetlog(['serve'], await freshEnvironment({ PORT: port })), `Port ${port} is already in use`);
});

test('a command on a DATA_DIR with no database says so', async () => {
  const DATA_DIR = await tempFolder();
  expectOneLine(await fleetlog(['reset-link', 'sam@example.com'], { DATA_DIR }), 'holds no database');
  expectOneLine(await fleetlog(['backup', join(DATA_DIR, 'copy')], { DATA_DIR }), 'holds no database');
});

test('reset-link prints a link that the running server honours', async () => {
  const environment = await freshEnvironment();
  const server = await serve(environment);
  await signUp(server, { email: 'sam@example.com' });
  const { stdout } = await fleetlog(['reset-link', ' Sam@Example.com'], { ...environment, PUBLIC_URL: server.url });
  expect(String((await new Caller(server).get(stdout)).bytes)).toContain('Choose a new password');
  expectOneLine(await fleetlog(['reset-link', 'kim@example.com'], environment), 'No account');
});

test('SIGTERM turns new callers away, finishes the calls in flight, and waits for no idle connection', async () => {
  const environment = await freshEnvironment();
  const server = await serveApart(environment);
  const { member } = await crew(server);
  const [[id], file] = [ids(1), randomBytes(1000)];
  await member.open(id, file.length);
  const upload = member.beginRange(id, file, 0, { 'content-length': 1000, expect: '100-continue' });
  await once(upload.body, 'continue');
  const knock = () => once(connect(new URL(server.url).port, '127.0.0.1').resume().on('error', String), 'connect');
  await knock();

  const ended = server.stop('SIGTERM');
  await expect.poll(() => knock().catch(({ code }) => code), { timeout: 20_000 }).toBe('ECONNREFUSED');
  upload.body.end(file);
  expect(await upload.status).toBe(204);
  expect(await ended).toEqual({ code: 0, stdout: expect.stringMatching(/^.*http:.*\n$/), stderr: '' });
  expect(await new Caller(await serve(environment), member.token).holds(id, file)).toBe(true);
});
