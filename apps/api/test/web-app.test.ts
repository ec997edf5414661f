import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { Caller, problem } from './support/caller';
import { freshEnvironment, serve, tempFolder } from './support/servers';

const webDir = join(await tempFolder(), 'web');
await mkdir(join(webDir, '_expo'), { recursive: true });
const files = { 'index.html': 'app', 'sw.js': '', '_expo/1a.js': 'code', '_expo/1a.js.gz': gzipSync('code') };
for (const [name, content] of Object.entries(files)) await writeFile(join(webDir, name), content);
await writeFile(join(webDir, '../beside.txt'), 'private');
const browser = new Caller(await serve(await freshEnvironment(), webDir));

test('the page and its service worker are checked on each visit', async () => {
  for (const path of ['/', '/sw.js']) {
    const { status, headers } = await browser.get(path);
    expect([status, headers['cache-control']]).toEqual([200, 'no-cache']);
  }
});

test('a file named by its hash is kept for good, and comes compressed', async () => {
  const { headers, bytes } = await browser.get('/_expo/1a.js');
  expect(headers).toMatchObject({ 'cache-control': expect.stringContaining('immutable'), 'content-encoding': 'gzip' });
  expect(String(bytes)).toBe('code');
});

test('the page may reach no other host, and works over plain HTTP', async () => {
  const { headers } = await browser.get('/');
  expect(headers['content-security-policy']).toMatch(/default-src 'none'.*script-src 'self' 'wasm-unsafe-eval';/);
  expect(headers['content-security-policy']).not.toMatch(/https?:|\*|upgrade-insecure/);
  expect(headers).not.toHaveProperty('strict-transport-security');
});

test('nothing beside the build is served, and the API still is', async () => {
  expect(await browser.get('/missing.js')).toMatchObject(problem(404, 'not-found'));
  for (const path of ['/..%2fbeside.txt', '/%00', '/_expo/']) {
    expect([400, 404]).toContain((await browser.get(path)).status);
  }
  expect(await browser.get('/health')).toMatchObject({ status: 200, body: { ok: true } });
});
