import { expect, test } from './support/fixtures';
import { freshEmail, Member, PASSWORD } from './support/team';

test('1. First sign-up', async ({ openDevice }) => {
  const phone = await openDevice();
  await phone.tap('Create account');
  await phone.fill({
    'Your name': 'Ada Mensah',
    'E-mail': freshEmail(),
    Password: PASSWORD,
    'Team name': 'North Yard',
  });
  await phone.tap('Sign up');

  await expect(phone.text('No equipment yet')).toBeVisible();
  await expect(phone.button('Add equipment')).toBeVisible();
  await expect(phone.button('Scan QR')).toBeVisible();
  await phone.openTab('Team');
  await expect(phone.heading('North Yard')).toBeVisible();
  await expect(phone.page.getByRole('group', { name: 'Ada Mensah' })).toContainText('Admin');
});

test('2. Unknown QR code', async ({ admin, openDevice }) => {
  await admin.addUnit({ name: 'Loader 7' });
  const phone = await openDevice(admin);
  await phone.scan('YARD-0042');
  await expect(phone.heading('Unknown code')).toBeVisible();
  await phone.tap('Link to existing unit');
  await phone.row('Loader 7').click();
  await expect(phone.heading('Loader 7')).toBeVisible();

  await phone.tap('Scan next');
  await phone.lookAway();
  await phone.showCodes('YARD-0042');
  await expect(phone.heading('Loader 7')).toBeVisible();
  await expect.poll(() => admin.codes()).toEqual({ 'Loader 7': 'YARD-0042' });
});

test("a unit and a record made offline open from a teammate's scan, with no signal there either", async ({
  admin,
  openDevice,
}) => {
  const installer = await openDevice(await admin.invite());
  await installer.goOffline();
  await installer.scan('PLATE 8841207');
  await installer.tap('Create unit with this code');
  await installer.fill({ Name: 'Haul truck 12' });
  await installer.tap('Save', 'New installation');
  await installer.fill({ Title: 'Reversing camera', Description: 'Mounted above the tail light.' });
  await installer.tap('Save draft');
  await expect(installer.row('Reversing camera')).toBeVisible();
  expect(await admin.rows('equipment')).toEqual([]);

  await installer.reconnect();
  await expect.poll(() => admin.rows('installation')).toHaveLength(1);
  const manager = await openDevice(admin);
  await manager.goOffline();
  await manager.scan('PLATE 8841207');
  await manager.row('Reversing camera').click();
  await expect(manager.text('Mounted above the tail light.')).toBeVisible();
});

test('work saved while every API call fails survives a reload, and is then sent', async ({ admin, openDevice }) => {
  const phone = await openDevice(admin);
  await phone.context.route(/\/sync/, (route) => route.abort());
  await phone.tap('Add equipment', 'Generate code');
  await phone.fill({ Name: 'Loader 7' });
  await phone.tap('Save', 'New installation');
  await phone.fill({ Title: 'Payload scale' });
  await phone.tap('Save draft');
  await expect(phone.row('Payload scale')).toBeVisible();

  await phone.page.reload();
  await expect(phone.text('Offline · 2')).toBeVisible();
  await phone.row('Loader 7').click();
  await expect(phone.row('Payload scale')).toBeVisible();

  await phone.context.unrouteAll();
  await expect.poll(() => admin.rows('installation')).toMatchObject([{ title: 'Payload scale' }]);
  expect(await admin.codes()).toEqual({ 'Loader 7': expect.stringMatching(/^EQ-[0-9a-f-]{36}$/) });
});

test("a deleted unit's code can be linked again, and opens the new unit", async ({ admin, openDevice }) => {
  const [scrapped] = await admin.addUnits([{ name: 'Old loader', qrValue: 'TAG-1' }, { name: 'New loader' }]);
  await admin.addRecord(scrapped, { title: 'Radio' });
  const phone = await openDevice(admin);
  await phone.goOffline();
  await phone.row('Old loader').click();
  await phone.tap('Delete unit');
  await expect(phone.text('Old loader and its 1 record will be deleted')).toBeVisible();
  await phone.tap('Delete');

  await phone.scan('TAG-1');
  await phone.tap('Link to existing unit');
  await phone.row('New loader').click();
  await phone.tap('Scan next');
  await phone.lookAway();
  await phone.showCodes('TAG-1');
  await expect(phone.heading('New loader')).toBeVisible();
  await expect(phone.text('No installations yet')).toBeVisible();

  await phone.reconnect();
  await expect.poll(() => admin.codes()).toEqual({ 'New loader': 'TAG-1' });
  expect(await admin.rows('installation')).toEqual([]);
});

test('two teams hold the same value, and neither sees anything of the other', async ({ admin, server, openDevice }) => {
  await admin.addUnit({ name: 'North loader', qrValue: 'TAG-1', fleetNumber: 'TAG-1' });
  const stranger = await Member.foundTeam(server.address, 'South Yard');
  const phone = await openDevice(stranger);
  await phone.scan('TAG-1');
  await expect(phone.text('no unit in your team has this code')).toBeVisible();
  await expect(phone.text('North')).toHaveCount(0);
  await phone.tap('Create unit with this code');
  await phone.fill({ Name: 'South loader' });
  await phone.tap('Save');

  await expect.poll(() => stranger.codes()).toEqual({ 'South loader': 'TAG-1' });
  expect(await admin.codes()).toEqual({ 'North loader': 'TAG-1' });
});
