import { beforeEach, expect, test } from 'vitest';
import { Caller, crew, joinTeam, memberPath, problem } from './support/caller';
import { skipMinutes } from './support/clock';
import { comment, deleteRecord, deleteUnit, editUnit, ids, newUnit, saveRecord, submission } from './support/items';
import { freshEnvironment, serve } from './support/servers';

const server = await serve();
const partner = new Caller(server);
const [unit, record, photo, otherRecord, otherPhoto] = ids(5);
const WEEK_MINUTES = 7 * 24 * 60;

let team, admin, member, link;
beforeEach(async () => {
  ({ team, admin, member } = await crew(server));
  await Promise.all([member.upload(photo), member.upload(otherPhoto)]);
  await member.save(
    newUnit(unit),
    saveRecord(record, unit, submission(photo)),
    comment(record),
    saveRecord(otherRecord, unit, { ...submission(otherPhoto), title: 'Unshared' }),
    comment(otherRecord, { body: 'Unshared' }),
  );
  link = (await member.post('/share-links', { installationId: record })).body;
});

const pageText = async () => String((await partner.get(link.url)).bytes);
const statuses = () =>
  Promise.all([link.url, `${link.url}/media/${photo}`].map(async (url) => (await partner.get(url)).status));

test('a link shows one record and its media to anyone, and nothing else of the team', async () => {
  const page = await pageText();
  for (const text of ['Loader 7', 'Radio', 'North pit', 'Sam', 'Check the fuse.']) expect(page).toContain(text);
  for (const text of ['Unshared', '@example.com', team.inviteCode, '<script']) expect(page).not.toContain(text);
  expect(String((await partner.get(/<img[^>]* src="(.*?)"/.exec(page)[1])).bytes)).toBe('a photo');
  expect(await partner.get(`${link.url}/media/${otherPhoto}`)).toMatchObject(problem(404, 'not-found'));
  expect((await partner.get(`${link.url}0`)).status).toBe(404);
});

test('the page can run no script, and is kept from caches, search engines and referrers', async () => {
  const { headers } = await partner.get(link.url);
  expect(headers['content-security-policy']).toMatch(/^default-src 'none'(?!.*script-src)/);
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'x-robots-tag': 'noindex',
    'referrer-policy': 'no-referrer',
  });
});

test('markup, quotes and right-to-left text in every field come out as text', async () => {
  const typed = {};
  const fields = (...names) =>
    Object.fromEntries(names.map((name) => [name, (typed[name] = `${name} <script>"'& مرحبا`)]));
  const content = { ...submission(photo), ...fields('title', 'description', 'siteName') };
  Object.assign(content.steps[0], fields('caption'));
  await admin.save(
    editUnit(unit, fields('name', 'fleetNumber', 'make', 'model', 'serialNumber')),
    saveRecord(record, unit, { ...content, techDetails: [{ id: unit, ...fields('label', 'value') }] }, 1),
  );
  await (await joinTeam(server, team, fields('displayName'))).save(comment(record, fields('body')));

  const page = await pageText();
  expect(page).not.toContain('<script');
  for (const name of Object.keys(typed)) expect(page).toContain(`${name} &lt;script&gt;&quot;&#39;&amp; مرحبا`);
});

test("a removed member's name stays on the page", async () => {
  await admin.call('DELETE', memberPath(member));
  expect(await pageText()).toContain('Sam');
});

test('a link ends after 7 days', async () => {
  expect((Date.parse(link.expiresAt) - Date.now()) / 86_400_000).toBeCloseTo(7, 1);
  skipMinutes(WEEK_MINUTES - 10);
  expect(await statuses()).toEqual([200, 200]);
  skipMinutes(10);
  expect(await statuses()).toEqual([404, 404]);
  expect(await pageText()).toContain('This link no longer works');
});

test.each([
  ['record', () => deleteRecord(record)],
  ['unit', () => deleteUnit(unit)],
])('a link ends when its %s is deleted', async (_what, deletion) => {
  await admin.save(deletion());
  expect(await statuses()).toEqual([404, 404]);
  expect(await member.post('/share-links', { installationId: record })).toMatchObject(problem(404, 'not-found'));
});

test('a link starts with PUBLIC_URL when that is set', async () => {
  const owner = (await crew(await serve(await freshEnvironment({ PUBLIC_URL: 'https://Fleet.example.com/' })))).admin;
  await owner.save(newUnit(unit), saveRecord(record, unit));
  const { url } = (await owner.post('/share-links', { installationId: record })).body;
  expect(url).toMatch(/^https:\/\/fleet\.example\.com\/share\/\w{64}$/);
});
