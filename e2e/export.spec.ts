import { expect, test } from './support/fixtures';
import { BLUE, clip, countPixels, GREEN, photo, RED } from './support/media';
import { pixelsOf, printedPdf } from './support/pdf';
import {
  addDetail,
  addFirstStep,
  inStorage,
  openRecord,
  pictureWidths,
  recordOnServer,
  startRecord,
  submitRecord,
  TITLE,
  UNIT,
} from './support/records';

const exportPdf = (device) => printedPdf(device.page, () => device.tap('Export PDF'));

test('8. PDF export offline', async ({ admin, openDevice }) => {
  await admin.addUnit({ name: UNIT, fleetNumber: 'WL-07', serialNumber: '8841207' });
  const installer = await openDevice(await admin.invite());
  await installer.goOffline();
  await startRecord(installer);
  await addDetail(installer, 'Harness part no.', 'HX-220');
  await addDetail(installer, 'Torque', '45 Nm');
  await addFirstStep(installer, photo('a.jpg', RED), photo('b.jpg', GREEN), await clip(installer.page, 'c.webm', 75));
  await installer.tap('Submit');
  await installer.row(TITLE).click();
  await installer.fill({ Comment: 'Check the seal.' });
  await installer.tap('Add comment');
  await expect(installer.page.getByRole('article')).toBeVisible();
  const own = await exportPdf(installer);

  await installer.reconnect();
  await recordOnServer(admin, { status: 'submitted' });
  const manager = await openDevice(admin);
  await expect.poll(() => inStorage(manager, `fleetlog-media/${admin.team.id}/${admin.user.id}`, 'count')).toBe(3);
  await manager.goOffline();
  await openRecord(manager);

  for (const { name, text, images, pages } of [own, await exportPdf(manager)]) {
    expect(name).toBe('Loader-7-Reversing-camera');
    expect(text).toMatch(/Harness part no\.\s+HX-220\s+Torque\s+45 Nm/);
    for (const part of [
      UNIT,
      'WL-07',
      '8841207',
      TITLE,
      'North pit',
      'Ben Torres',
      'Video 1.3 · 1:15',
      'Check the seal.',
    ]) {
      expect(text).toContain(part);
    }
    expect(images.map(({ width }) => width)).toEqual([360, 360, 320]);
    const pixels = pixelsOf(await pages[0].raster(50));
    for (const colour of [RED, GREEN, BLUE]) expect(countPixels(pixels, colour)).toBeGreaterThan(5000);
  }
});

test('a picture that has not reached the device is reported, and the PDF is still made', async ({
  admin,
  openDevice,
}) => {
  await admin.addUnit({ name: UNIT });
  await submitRecord(await openDevice(admin));
  const phone = await openDevice();
  await phone.context.route(/\/media/, (route) => route.fulfill({ contentType: 'text/html', body: 'Wi-Fi sign-in' }));
  await phone.signIn(admin);
  await openRecord(phone);
  expect(await exportPdf(phone)).toMatchObject({ images: [], text: expect.stringContaining('No picture yet') });
  await expect(phone.text('The PDF lacks 1 picture')).toBeVisible();

  await phone.tap('Photo 1.1');
  await expect(phone.text('Photo 1.1 cannot be fetched in full.')).toBeVisible();
  await phone.context.unrouteAll();
  await phone.reconnect();
  await expect(phone.page.locator('img[alt="Photo 1.1"]')).toHaveJSProperty('naturalWidth', 640);
});

test('in a browser, E-mail makes the PDF and offers a message to attach it to', async ({ admin, openDevice }) => {
  await admin.addRecord(await admin.addUnit({ name: UNIT }), { title: 'Nuts & bolts?bcc=x' });
  const desk = await openDevice(admin);
  await openRecord(desk, 'bcc=x');
  const { text } = await printedPdf(desk.page, () => desk.tap('E-mail'));
  expect(text).toContain('Nuts & bolts?bcc=x');

  await desk.page.evaluate(() => void (window.open = (address) => void (window.opened = address)));
  await desk.tap('Write message');
  expect(await desk.page.evaluate(() => window.opened)).toBe(
    'mailto:?subject=Loader%207%20-%20Nuts%20%26%20bolts%3Fbcc%3Dx',
  );
});

test('a share link needs a connection, and shows what was saved without one', async ({ admin, openDevice }) => {
  await admin.addUnit({ name: UNIT });
  const phone = await openDevice(admin, { permissions: ['clipboard-read', 'clipboard-write'] });
  await phone.context.route(/\/(sync|share-links)/, (route) => route.abort());
  await startRecord(phone);
  await phone.tap('Save draft');
  await phone.row(TITLE).click();
  await phone.tap('Share link');
  await expect(phone.text('You have to be online to make a link.')).toBeVisible();

  await phone.context.unrouteAll();
  await phone.tap('Share link', 'Copy link');
  await expect(phone.button('Copy link')).toBeEnabled();
  const shared = await fetch(await phone.page.evaluate(() => navigator.clipboard.readText()));
  expect(await shared.text()).toContain(TITLE);
});

test('markup, quotes and right-to-left text stay text in the app, the PDF and the shared page', async ({
  admin,
  openDevice,
}) => {
  const markup = (field) => `${field}"'><script>x()</script>&amp;end`;
  const awkward = (field) => `${markup(field)} שלום`;
  const each = (...fields) => Object.fromEntries(fields.map((field) => [field, awkward(field)]));
  await admin.addUnit(each('name', 'fleetNumber', 'make', 'model', 'serialNumber'));
  const phone = await openDevice(await admin.invite(awkward('author')));
  await phone.row(awkward('name')).click();
  await phone.tap('New installation', 'Add detail');
  await addFirstStep(phone, photo('a.jpg'));
  await phone.fill(each('Title', 'Description', 'Site name', 'Label', 'Value', 'Caption'));
  await phone.tap('Submit');
  await phone.row('Submitted').click();
  await phone.fill({ Comment: `مرحبا ${awkward('Comment')}` });
  await phone.tap('Add comment');
  await expect.poll(() => admin.rows('comment')).toHaveLength(1);

  const inApp = [
    'fleetNumber',
    'author',
    'Title',
    'Description',
    'Site name',
    'Label',
    'Value',
    'Caption',
    'Comment',
    'name',
  ];
  for (const field of inApp) await expect(phone.text(awkward(field)).first()).toBeVisible();
  await expect(phone.text('مرحبا')).toHaveCSS('direction', 'rtl');

  const printed = (await exportPdf(phone)).text.replace(/\s/g, '');
  await phone.tap('Share link');
  const partner = await openDevice();
  await partner.page.goto(await phone.text(/\/share\//).innerText());
  for (const field of [...inApp, 'make', 'model', 'serialNumber']) {
    expect(printed).toContain(markup(field).replace(' ', ''));
    await expect(partner.text(awkward(field)).first()).toBeVisible();
  }
  expect(printed.match(/שלום/g)).toHaveLength(14);
  await expect(partner.text('مرحبا')).toHaveCSS('direction', 'rtl');
  await expect(partner.page.locator('script')).toHaveCount(0);
  expect(await pictureWidths(partner.page)).toEqual([360]);
  expect(await partner.page.content()).not.toContain('@example.com');
});
