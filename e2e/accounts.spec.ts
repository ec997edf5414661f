import { execFileSync } from 'node:child_process';
import { expect, test } from './support/fixtures';
import { freshEmail, PASSWORD } from './support/team';

async function addUnitOffline(phone, name) {
  await phone.goOffline();
  await phone.tap('Add equipment');
  await phone.fill({ Name: name });
  await phone.tap('Save', 'Back');
}

test('a wrong password is named at its field, and an address matches however it is typed', async ({
  admin,
  openDevice,
}) => {
  const phone = await openDevice();
  await phone.fill({ 'E-mail': ` ${admin.user.email.toUpperCase()} `, Password: 'not the password' });
  await phone.tap('Sign in');
  await expect(phone.text('Wrong e-mail or password.')).toBeVisible();
  await phone.fill({ Password: PASSWORD });
  await phone.page.keyboard.press('Enter');
  await expect(phone.text('No equipment yet')).toBeVisible();
});

test('an unknown invite code is named at its field, and correcting it is all that is needed', async ({
  admin,
  openDevice,
}) => {
  const phone = await openDevice();
  await phone.tap('Create account', 'Join a team');
  await phone.fill({
    'Your name': 'Ben Torres',
    'E-mail': admin.user.email,
    Password: PASSWORD,
    'Invite code': 'OOOOOO',
  });
  await phone.tap('Sign up');
  await expect(phone.text('An account with this e-mail already exists')).toBeVisible();
  await phone.fill({ 'E-mail': freshEmail() });
  await phone.tap('Sign up');
  await expect(phone.text('No team has this invite code')).toBeVisible();

  await phone.fill({ 'Invite code': ` ${admin.team.inviteCode.toLowerCase()} ` });
  await phone.tap('Sign up');
  await phone.openTab('Team');
  await expect(phone.page.getByRole('group')).toContainText([/Ada Mensah.*Admin/, /Ben Torres.*You$/]);
  await expect(phone.button('New invite code').or(phone.button('Remove'))).toHaveCount(0);
});

test('with no mail server, the operator gets a reset link from a command, and it sets a new password', async ({
  admin,
  server,
  openDevice,
}) => {
  const phone = await openDevice();
  await phone.fill({ 'E-mail': admin.user.email });
  await phone.tap('Forgot password', 'Send reset link');
  await expect(phone.text('Ask its operator')).toBeVisible();

  const env = { DATA_DIR: server.dataDir, PUBLIC_URL: server.address };
  const link = execFileSync(process.execPath, ['dist/fleetlog.js', 'reset-link', admin.user.email], { env });
  await phone.page.goto(String(link).trim());
  await phone.page.getByLabel('New password').fill('a new password');
  await Promise.all([phone.page.waitForEvent('load'), phone.page.keyboard.press('Enter')]);

  await phone.page.goto('/');
  await phone.fill({ 'E-mail': admin.user.email, Password: 'a new password' });
  await phone.tap('Sign in');
  await phone.synced();
});

test('an admin makes a new invite code, makes an admin and removes a member, but not offline', async ({
  admin,
  openDevice,
}) => {
  await admin.invite();
  const phone = await openDevice(admin);
  const ben = phone.page.getByRole('group', { name: 'Ben Torres' });
  await phone.openTab('Team');
  await phone.goOffline();
  await phone.tap('Make admin', 'Make admin');
  await expect(ben).toContainText('The server cannot be reached');

  await phone.reconnect();
  await expect(phone.text(admin.team.inviteCode)).toBeVisible();
  await phone.tap('New invite code', 'New invite code');
  await expect(phone.text(admin.team.inviteCode)).toHaveCount(0);
  await phone.tap('Make admin', 'Make admin');
  await expect(ben).toContainText('Admin');
  await phone.tap('Remove', 'Remove');
  await expect(phone.page.getByRole('group')).toHaveText([/Ada Mensah/]);
});

test("a removed member is signed out; their unsent work stays, is nobody else's, and goes when they rejoin", async ({
  admin,
  openDevice,
}) => {
  const ben = await admin.invite();
  const phone = await openDevice(ben);
  await addUnitOffline(phone, "Ben's loader");
  await admin.call('DELETE', `/teams/${admin.team.id}/members/${ben.user.id}`);
  await phone.reconnect();
  await expect(phone.text('Work that was not sent is still on this device')).toBeVisible();

  await phone.signIn(admin);
  await expect(phone.text('No equipment yet')).toBeVisible();
  await phone.openTab('Team');
  await expect(phone.text('Pending uploads: 0')).toBeVisible();
  await phone.tap('Sign out');
  expect(await admin.rows('equipment')).toEqual([]);

  await phone.fill({ 'E-mail': ben.user.email, Password: PASSWORD });
  await phone.tap('Sign in', 'Join a team');
  await phone.fill({ 'Invite code': (await admin.rows('team'))[0].inviteCode });
  await phone.tap('Continue');
  await expect.poll(() => admin.rows('equipment')).toMatchObject([{ name: "Ben's loader", createdBy: ben.user.id }]);
});

test('signing out with pending work says how much, and keeps it', async ({ admin, openDevice }) => {
  const phone = await openDevice(admin);
  await addUnitOffline(phone, 'Loader 7');
  await phone.openTab('Team');
  await phone.tap('Sign out');
  await expect(phone.text('Not sent yet: 1 item')).toBeVisible();
  await phone.tap('Sign out');
  await expect(phone.button('Sign in')).toBeVisible();

  await phone.reconnect();
  await phone.page.reload();
  await phone.signIn(admin);
  expect(await admin.codes()).toEqual({ 'Loader 7': null });
});

test('after five error answers an item is failed, and "Retry sync" sends it', async ({ admin, openDevice }) => {
  const phone = await openDevice(admin);
  let pushes = 0;
  await phone.page.clock.install();
  await phone.context.route('**/sync/push', (route) => route.fulfill({ status: 503 }).then(() => pushes++));
  await phone.tap('Add equipment');
  await phone.fill({ Name: 'Loader 7' });
  await phone.tap('Save', 'Back');
  await phone.openTab('Team');
  await expect(async () => {
    await phone.page.clock.fastForward('10:00');
    await expect(phone.text('1 item failed')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  expect(pushes).toBe(5);

  await phone.context.unrouteAll();
  await phone.tap('Retry sync');
  await expect(phone.text('Pending uploads: 0')).toBeVisible();
  expect(await admin.codes()).toEqual({ 'Loader 7': null });
});

test('one browser tab at a time holds the store', async ({ admin, openDevice }) => {
  const phone = await openDevice(admin);
  const secondTab = await phone.context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('Open in another tab')).toBeVisible();
  await phone.page.close();
  await expect(secondTab.getByText('No equipment yet')).toBeVisible();
});

test('a call to any other host is noticed, and would fail the test that made it', async ({ server, openDevice }) => {
  const phone = await openDevice();
  const sameServerByAnotherName = server.address.replace('127.0.0.1', 'localhost');
  await phone.page.evaluate((url) => fetch(url).catch(() => undefined), `${sameServerByAnotherName}/health`);
  await expect.poll(() => phone.faults.join()).toContain(sameServerByAnotherName);
  await phone.page.close();
  phone.faults = [];
});
