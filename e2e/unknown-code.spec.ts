import { expect, test } from './support/fixtures';
import { PASSWORD } from './support/team';

/** Holds back the matching calls until the returned function is called. */
async function holdCalls(phone, pattern) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await phone.context.route(pattern, (route) => released.then(() => route.continue()));
  return release;
}

test('the screen appears at once, and opens the unit if a teammate has just linked the code', async ({
  admin,
  openDevice,
}) => {
  const phone = await openDevice(admin);
  const release = await holdCalls(phone, /\/sync/);
  await admin.addUnit({ name: 'Loader 7', qrValue: 'TAG-1' });
  await phone.scan('TAG-1');
  await expect(phone.heading('Unknown code')).toBeVisible();
  await expect(phone.text('Checking whether a teammate')).toBeVisible();

  release();
  await expect(phone.heading('Loader 7')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.heading('Scan QR')).toBeVisible();
});

test('a link that arrives while the form is open is shown there, in place of a second unit', async ({
  admin,
  openDevice,
}) => {
  const phone = await openDevice(admin);
  const release = await holdCalls(phone, /\/sync/);
  await admin.addUnit({ name: 'Loader 7', qrValue: 'TAG-1' });
  await phone.scan('TAG-1');
  await phone.tap('Create unit with this code');
  await phone.fill({ Name: 'Yellow loader' });

  release();
  await expect(phone.text('This code opens Loader 7')).toBeInViewport();
  await phone.tap('Open that unit instead');
  await expect(phone.heading('Loader 7')).toBeVisible();
  expect(await admin.codes()).toEqual({ 'Loader 7': 'TAG-1' });
});

test('offline it says when it last synced, and a web address in a code stays text', async ({
  admin,
  server,
  openDevice,
}) => {
  const value = `${server.address}/from-a-code?<b>7</b>`;
  const phone = await openDevice(admin);
  const requested = [];
  phone.context.on('request', (request) => requested.push(request.url()));
  await phone.goOffline();
  await phone.scan(value);
  await expect(phone.text(value)).toBeVisible();
  await expect(phone.text(/You are offline\. Last synced \d+ \w+ \d{4}, \d\d:\d\d/)).toBeVisible();
  await expect(phone.page.getByRole('link')).toHaveCount(0);
  expect(requested.join()).not.toContain('from-a-code');

  await phone.tap('Scan again');
  await expect(phone.heading('Scan QR')).toBeVisible();
});

test('until a first sync has brought every unit, it shows its progress and offers no new unit', async ({
  admin,
  openDevice,
}) => {
  await admin.addUnits(Array.from({ length: 6000 }, (_, index) => ({ name: `Truck ${index}`, qrValue: `T${index}` })));
  const phone = await openDevice();
  const release = await holdCalls(phone, /\/sync\?since/);
  await phone.fill({ 'E-mail': admin.user.email, Password: PASSWORD });
  await phone.tap('Sign in');
  await expect(phone.page.getByRole('progressbar', { name: /^First sync: [\d,]+ of 6,00\d items/ })).toBeVisible();

  await phone.scan('T0');
  await expect(phone.text('Its history is still loading')).toBeVisible();
  await phone.tap('Back');
  await phone.showCodes('NEW-1');
  await expect(phone.text('The first sync has not brought every unit yet')).toBeVisible();
  await expect(phone.button('Create unit with this code')).toHaveCount(0);

  release();
  await expect(phone.button('Create unit with this code')).toBeVisible();
});

test('likely units come first, each with its reason, and none is linked until the user says so', async ({
  admin,
  openDevice,
}) => {
  const [, , , refused] = await admin.addUnits([
    { name: 'By code', qrValue: 'kx_884120' },
    { name: 'By fleet number', fleetNumber: 'KX 884120' },
    { name: 'By serial number', serialNumber: '884120' },
    { name: 'By refusal', qrValue: 'OTHER' },
    { name: 'Serial too short', serialNumber: '84120' },
  ]);
  await admin.push({ entity: 'equipment', entityId: refused, payload: { qrValue: 'KX-884120' } });
  const phone = await openDevice(admin);
  await phone.goOffline();
  await phone.scan('KX-884120');

  await expect(phone.page.getByRole('button', { name: /^(By|Serial)/ })).toContainText([
    /By refusal.*Someone tried to link this code/,
    /By code.*differs only in case or punctuation/,
    /By fleet number.*is its fleet number/,
    /By serial number.*holds its serial number/,
  ]);
  await phone.row('By serial number').click();
  await expect(phone.text('This unit has no code yet')).toBeVisible();
  await phone.tap('Back');

  await phone.button('Link to this unit').last().click();
  await expect(phone.button('Scan next')).toBeVisible();
  await phone.reconnect();
  await expect.poll(() => admin.codes()).toMatchObject({ 'By serial number': 'KX-884120', 'By fleet number': null });
});

test("the form says when a number is another unit's, and links that unit instead", async ({ admin, openDevice }) => {
  await admin.addUnit({ name: 'Loader 7', fleetNumber: 'WL-07', serialNumber: 'KX8841207' });
  const phone = await openDevice(admin);
  await phone.goOffline();
  await phone.scan('TAG-1');
  await phone.tap('Create unit with this code');
  await phone.fill({ Name: 'Yellow loader', 'Serial number': 'kx 884-1207' });
  await expect(phone.text('Loader 7 already has this serial number')).toBeVisible();
  await phone.fill({ 'Fleet number': 'wl07 ' });
  await expect(phone.text('Loader 7 already has this fleet number')).toBeVisible();

  await phone.tap('Link that unit instead');
  await expect(phone.heading('Loader 7')).toBeVisible();
  await phone.reconnect();
  await expect.poll(() => admin.codes()).toEqual({ 'Loader 7': 'TAG-1' });
});

test('tagging a yard offline: two taps link a listed unit, and two taps and a name create one', async ({
  admin,
  openDevice,
}) => {
  await admin.addUnit({ name: 'Loader 7' });
  const phone = await openDevice(await admin.invite());
  await phone.goOffline();
  await phone.scan('TAG-1');
  await phone.tap('Link to existing unit');
  await phone.row('Loader 7').click();
  await expect(phone.heading('Loader 7')).toBeVisible();

  await phone.tap('Scan next');
  await phone.showCodes('MODEL HD-785\r\nS/N 12\u001d');
  await phone.tap('Create unit with this code');
  await expect(phone.field('Name')).toBeFocused();
  await phone.page.keyboard.type('Truck 12');
  await phone.tap('Save');
  await expect(phone.heading('Truck 12')).toBeVisible();

  await phone.tap('Back');
  await expect(phone.heading('Scan QR')).toBeVisible();
  await phone.reconnect();
  await expect.poll(() => admin.codes()).toEqual({ 'Loader 7': 'TAG-1', 'Truck 12': 'MODEL HD-785\r\nS/N 12\u001d' });
});
