import cases from '../packages/shared/test/fixtures/qr-cases.json' with { type: 'json' };
import { pictureOfCode } from './support/device';
import { expect, test as base } from './support/fixtures';

const CODE = 'EQ-3f9a1c07-52be-4d18-9a66-0c7e41d2b8f3';

const test = base.extend({
  /** Offline, on the scanner. */
  phone: async ({ admin, openDevice }, provide) => {
    const [loader] = await admin.addUnits([
      { name: 'Loader 7', qrValue: CODE, fleetNumber: 'WL-07', serialNumber: 'KX 8841207' },
      { name: 'Truck 12', qrValue: 'MODEL HD-785' },
      { name: 'Truck 13', qrValue: 'MODEL HD-785\nS/N 13' },
    ]);
    await admin.addRecord(loader, { title: 'Radio', performedAt: '2025-03-01T08:00:00Z' });
    await admin.addRecord(loader, { title: 'Payload scale', performedAt: '2026-03-01T08:00:00Z' });
    const phone = await openDevice(admin);
    await phone.goOffline();
    await phone.openTab('Scan QR');
    await provide(phone);
  },
});

async function restartCamera(phone, settings) {
  await phone.openTab('Team');
  await phone.page.evaluate((changes) => void Object.assign(window.camera, changes), settings);
  await phone.openTab('Scan QR');
}

const cameraIsOn = (phone) => expect.poll(() => phone.page.evaluate(() => window.camera.isOn()));
const photo = (buffer) => ({ name: 'label.png', mimeType: 'image/png', buffer });

test('a known code takes no tap: one vibration, then the unit and its records, newest first', async ({ phone }) => {
  await phone.showCodes(CODE);
  await expect(phone.heading('Loader 7')).toBeVisible();
  await expect(phone.text('WL-07')).toBeVisible();
  await expect(phone.text('KX 8841207')).toBeVisible();
  await expect(phone.row('Draft')).toContainText(['Payload scale', 'Radio']);
  await expect(phone.button('New installation')).toBeInViewport();
  expect(await phone.page.evaluate(() => window.camera.vibrations)).toBe(1);
});

test('the camera runs only while the scanner is in front', async ({ phone }) => {
  await cameraIsOn(phone).toBe(true);
  await phone.openTab('Equipment');
  await cameraIsOn(phone).toBe(false);
  await phone.scan(CODE);
  await expect(phone.heading('Loader 7')).toBeVisible();
  await cameraIsOn(phone).toBe(false);
});

test('a label still in view does not reopen; looking away and back does, and so does asking', async ({ phone }) => {
  await phone.showCodes(CODE);
  await phone.tap('Back');
  await phone.looks(15);
  await expect(phone.heading('Scan QR')).toBeVisible();

  await phone.lookAway();
  await phone.showCodes(CODE);
  await phone.tap('Back', 'Read the same label again');
  await expect(phone.heading('Loader 7')).toBeVisible();
});

test('of several codes in view, the user chooses', async ({ phone }) => {
  await phone.showCodes(CODE, 'STRAY-1');
  await expect(phone.row('Loader 7')).toBeVisible();
  await phone.row('STRAY-1').click();
  await expect(phone.heading('Unknown code')).toBeVisible();
});

test('after several codes, moving in on one of them opens it', async ({ phone }) => {
  await phone.showCodes(CODE, 'STRAY-1');
  await phone.tap('Scan again');
  await phone.showCodes(CODE);
  await expect(phone.heading('Loader 7')).toBeVisible();
});

test('a light-on-dark plate scans', async ({ phone }) => {
  await phone.show(await pictureOfCode(CODE, { color: { dark: '#d8d8d8', light: '#101010' } }));
  await expect(phone.heading('Loader 7')).toBeVisible();
});

test("the code on a unit's own screen scans", async ({ phone }) => {
  await phone.openTab('Equipment');
  await phone.row('Loader 7').click();
  await phone.show(await phone.page.getByRole('img', { name: 'Code image' }).screenshot());
  await phone.tap('Back');
  await phone.openTab('Scan QR');
  await expect(phone.heading('Loader 7')).toBeVisible();
});

test('torch and zoom are offered where the camera has them', async ({ phone }) => {
  await expect(phone.text('Point at a label')).toBeVisible();
  await expect(phone.button('Torch').or(phone.button('Zoom'))).toHaveCount(0);

  await restartCamera(phone, { lens: { torch: true, zoom: { min: 1, max: 3 } } });
  await phone.tap('Torch', 'Zoom');
  const constraints = expect.poll(() => phone.page.evaluate(() => window.camera.constraints));
  await constraints.toEqual([{ torch: true }, { zoom: 2 }]);
  await phone.tap('Torch', 'Zoom');
  await constraints.toEqual([{ torch: false }, { zoom: 3 }]);
});

test('a photo with no code, a file that is no picture, and a photo of a label each get their own answer', async ({
  phone,
}) => {
  await phone.pick('Scan from a photo', photo(await phone.heading('Scan QR').screenshot()));
  await expect(phone.text('No QR code was found in that photo')).toBeVisible();
  await phone.pick('Scan from a photo', photo(Buffer.from('not a picture')));
  await expect(phone.text('That photo could not be read')).toBeVisible();
  await phone.pick('Scan from a photo', photo(await pictureOfCode(CODE, { color: { light: '#0000' } })));
  await expect(phone.heading('Loader 7')).toBeVisible();
});

test('a code that is too long is refused, scanned or typed, and scanning goes on', async ({ phone }) => {
  const tooLong = 'A'.repeat(201);
  await phone.showCodes(tooLong);
  await expect(phone.text('This code is too long')).toHaveCount(1);
  await phone.fill({ 'Type a code': tooLong });
  await phone.tap('Find');
  await expect(phone.text('This code is too long')).toHaveCount(2);
  await expect(phone.field('Type a code')).toHaveValue(tooLong);

  await phone.showCodes(CODE);
  await expect(phone.heading('Loader 7')).toBeVisible();
});

test("a hand-held scanner's burst is one code, line breaks and all, and the field is ready for the next", async ({
  phone,
}) => {
  // The scanner's pace is the test's to set, however busy the machine is.
  await phone.page.clock.install();
  await phone.page.clock.pauseAt(Date.now() + 10_000);
  await phone.field('Type a code').pressSequentially('MODEL HD-785\n');
  await phone.page.clock.runFor(100);
  await phone.page.keyboard.type('S/N 13\n');
  await phone.page.clock.resume();
  await expect(phone.heading('Truck 13')).toBeVisible();

  await phone.tap('Back');
  await expect(phone.field('Type a code')).toBeFocused();
  await phone.page.keyboard.type('MODEL HD-785\n');
  await expect(phone.heading('Truck 12')).toBeVisible();
});

test('a tab inside a burst is part of the code, while a person can still tab onwards', async ({ phone }) => {
  await phone.fill({ 'Type a code': 'MODEL HD-785' });
  await phone.field('Type a code').evaluate((field) => {
    const keys = ['5', 'Tab'].map((key) => new KeyboardEvent('keydown', { key, bubbles: true }));
    for (const key of keys) field.dispatchEvent(key);
  });
  await expect(phone.field('Type a code')).toHaveValue('MODEL HD-785\t');
  await phone.looks(2);
  await phone.page.keyboard.press('Tab');
  await expect(phone.button('Find')).toBeFocused();
});

test('part of a torn label, a fleet number or a serial number offers its unit, however it is typed', async ({
  phone,
}) => {
  for (const fragment of ['52BE', 'eq-3F9A', 'EQ 9a66', '07 52be', 'wl07', 'kx-8841']) {
    await phone.fill({ 'Type a code': 'zzzz' });
    await expect(phone.row('Loader 7')).toHaveCount(0);
    await phone.fill({ 'Type a code': fragment });
    await expect(phone.heading('1 matching unit')).toBeVisible();
    await expect(phone.row('Loader 7')).toBeVisible();
  }
  await phone.row('Loader 7').click();
  await expect(phone.heading('Loader 7')).toBeVisible();
});

test('with the camera denied, a code can be typed, and allowing it and coming back starts it', async ({ phone }) => {
  await restartCamera(phone, { refusal: 'NotAllowedError' });
  await expect(phone.text('Camera access is off')).toBeVisible();
  await phone.fill({ 'Type a code': ` ${CODE.toUpperCase()} ` });
  await phone.tap('Find', 'Back', 'Settings');
  await expect(phone.text('allow the camera')).toBeVisible();

  await phone.showCodes('MODEL HD-785');
  await phone.page.evaluate(() => (window.camera.refusal = null));
  await phone.context.grantPermissions(['camera']);
  await expect(phone.heading('Truck 12')).toBeVisible();
});

test('a missing camera and a busy one each say so, and "Try again" starts it', async ({ phone }) => {
  await restartCamera(phone, { refusal: 'NotFoundError' });
  await expect(phone.text('No camera found')).toBeVisible();
  await expect(phone.button('Scan from a photo')).toBeVisible();
  await restartCamera(phone, { refusal: 'NotReadableError' });
  await expect(phone.text('The camera did not start')).toBeVisible();

  await phone.page.evaluate(() => (window.camera.refusal = null));
  await phone.showCodes(CODE);
  await phone.tap('Try again');
  await expect(phone.heading('Loader 7')).toBeVisible();
});

test('each example of scanned text opens the unit with its stored value, or is refused', async ({
  admin,
  openDevice,
}) => {
  const values = [...new Set(cases.map(({ stored }) => stored).filter(Boolean))];
  await admin.addUnits(values.map((qrValue, index) => ({ name: `Unit ${index}`, qrValue })));
  const phone = await openDevice(admin);
  await phone.goOffline();
  await phone.openTab('Scan QR');

  for (const { why, scanned, stored } of cases) {
    await phone.showCodes(scanned);
    if (stored === null) {
      await expect(phone.text(scanned.trim() ? 'This code is too long' : 'This code is empty'), why).toBeVisible();
    } else {
      await expect(phone.heading(`Unit ${values.indexOf(stored)}`), why).toBeVisible();
      await phone.tap('Back');
    }
  }
});
