import { expect, test } from './support/fixtures';
import { clip, photo } from './support/media';
import {
  addFirstStep,
  AT_THE_PIT,
  openRecord,
  pictureWidths,
  recordOnServer,
  startRecord,
  submitRecord,
  tiles,
  TITLE,
  UNIT,
} from './support/records';
import { freshEmail, PASSWORD } from './support/team';

let unitId;
test.beforeEach(async ({ admin }) => void (unitId = await admin.addUnit({ name: UNIT })));

test('3. Offline record', async ({ admin, openDevice }) => {
  const phone = await openDevice(await admin.invite(), AT_THE_PIT);
  await phone.goOffline();
  await startRecord(phone, { Title: TITLE });
  await phone.tap('Use GPS');
  await expect(phone.text('-23.35912, 119.73561 (±6 m)')).toBeVisible();
  await phone.tap('Add step', 'Take photo');
  await expect(phone.heading('Step 1: 0 items')).toBeVisible();
  await phone.tap('Take photo', 'Take photo', 'Done', 'Submit');

  await phone.row(`${TITLE}, Waiting for uploads`).click();
  await expect(phone.page.getByRole('progressbar', { name: 'Waiting' })).toHaveCount(2);
  expect(await phone.page.evaluate(() => window.camera.isOn())).toBe(false);
  expect(await admin.rows('installation')).toEqual([]);

  await phone.reconnect();
  await expect(phone.text(/^Submitted$/)).toBeVisible({ timeout: 60_000 });
  await phone.tap('Back', 'Back');
  await phone.openTab('Team');
  await expect(phone.text('Pending uploads: 0')).toBeVisible();
  const taken = { kind: 'photo', width: 800, height: 600 };
  const position = { latitude: -23.35912, longitude: 119.73561, accuracyM: 6 };
  await recordOnServer(admin, { status: 'submitted', ...position, steps: [{ media: [taken, taken] }] });
});

test('4. Missing location', async ({ admin, openDevice }) => {
  const phone = await openDevice(admin, { permissions: [] });
  await startRecord(phone, { Title: TITLE });
  await phone.tap('Use GPS');
  await expect(phone.text('Location access is off.')).toBeVisible();
  await addFirstStep(phone, photo('bracket.jpg'));
  await phone.tap('Submit');

  await expect(phone.field('Site name')).toBeFocused();
  await expect(phone.field('Site name')).toHaveAttribute('aria-invalid', 'true');
  await expect(phone.text('A site name is required')).toBeInViewport();
  await phone.fill({ 'Site name': 'North pit' });
  await phone.tap('Submit');
  await recordOnServer(admin, { status: 'submitted', siteName: 'North pit', latitude: null });
});

test('5. Empty step', async ({ admin, openDevice }) => {
  const phone = await openDevice(admin);
  await startRecord(phone);
  await phone.tap('Add step');
  await phone.fill({ Caption: 'Drill the bracket' });
  await phone.tap('Submit');

  await expect(phone.text('Add at least one step with a photo or video.')).toBeInViewport();
  await phone.tap('Save draft');
  await recordOnServer(admin, { submitRequested: false, steps: [{ caption: 'Drill the bracket' }] });
});

test('6. Second member sees the record', async ({ admin, openDevice }) => {
  const first = await openDevice(admin);
  await submitRecord(first, [photo('bracket.jpg'), await clip(first.page, 'test run.webm', 42)]);

  const second = await openDevice();
  await second.tap('Create account', 'Join a team');
  const account = { 'Your name': 'Ben Torres', 'E-mail': freshEmail(), Password: PASSWORD };
  await second.fill({ ...account, 'Invite code': admin.team.inviteCode });
  await second.tap('Sign up');
  await openRecord(second, `${TITLE}, Submitted`);
  await expect.poll(() => pictureWidths(tiles(second))).toEqual([360, 320]);
  await expect(second.button('Video 1.2')).toContainText('0:42');

  await second.tap('Photo 1.1');
  await expect(second.page.locator('img[alt="Photo 1.1"]')).toHaveJSProperty('naturalWidth', 640);
  await second.tap('Next');
  const player = second.page.locator('video[controls]');
  await player.evaluate((video) => video.play());
  await expect.poll(() => player.evaluate((video) => video.currentTime)).toBeGreaterThan(0);
});

test('7. Critical comment', async ({ admin, openDevice }) => {
  await admin.addRecord(unitId, { title: TITLE });
  const manager = await openDevice(admin);
  const installer = await openDevice(await admin.invite());
  await openRecord(manager);
  await manager.fill({ Comment: 'Neat cable run.' });
  await manager.tap('Add comment');
  await expect(manager.field('Comment')).toBeEmpty();
  await manager.fill({ Comment: 'The fuse is missing.' });
  await manager.page.getByRole('checkbox', { name: 'Critical' }).click();
  await manager.tap('Add comment');
  await expect.poll(() => admin.rows('comment')).toHaveLength(2);
  await installer.reconnect();
  await openRecord(installer);

  for (const { page } of [manager, installer]) {
    const thread = page.getByRole('article');
    await expect(thread).toHaveText([/Critical.*The fuse is missing/, /^Ada Mensah.*Neat cable run/]);
    const grounds = await thread.evaluateAll((all) => all.map((one) => getComputedStyle(one).backgroundColor));
    expect(grounds[0]).not.toBe(grounds[1]);
  }
});

test('10. Author locked out after submit', async ({ admin, openDevice }) => {
  const author = await openDevice(await admin.invite());
  await submitRecord(author);
  await expect(author.button('Add comment')).toBeVisible();
  for (const name of ['Edit', 'Revert to draft', 'Move to another unit', 'Delete record']) {
    await expect(author.button(name)).toHaveCount(0);
  }

  const manager = await openDevice(admin);
  await openRecord(manager);
  await manager.tap('Edit');
  await manager.fill({ Title: '' });
  await manager.tap('Save');
  await expect(manager.text('A title is required.')).toBeVisible();
  await manager.fill({ Title: 'Rear camera' });
  await manager.tap('Save');
  await recordOnServer(admin, { title: 'Rear camera', status: 'submitted', version: 2 });

  await manager.tap('Revert to draft', 'Revert');
  await recordOnServer(admin, { status: 'draft' });
  await author.reconnect();
  await expect(author.button('Edit')).toBeVisible();
});

test('11. Conflicting edits', async ({ admin, openDevice }) => {
  const member = await admin.invite();
  await member.addRecord(unitId, { title: TITLE });
  const [first, second] = [await openDevice(admin), await openDevice(member)];
  for (const [device, Description] of [
    [first, 'Torqued to 45 Nm.'],
    [second, 'Torqued to 60 Nm.'],
  ]) {
    await device.goOffline();
    await openRecord(device);
    await device.tap('Edit');
    await device.fill({ Description });
    if (device === second) await addFirstStep(device, photo('wrench.jpg'));
    await device.tap('Save draft');
    await expect(device.button('Edit')).toBeVisible();
  }
  await first.reconnect();
  await recordOnServer(admin, { description: 'Torqued to 45 Nm.' });
  await second.reconnect();
  await expect.poll(() => admin.rows('comment')).toHaveLength(1);
  await first.reconnect();

  for (const device of [first, second]) {
    await expect(device.text('Torqued to 45 Nm.')).toBeVisible();
    await expect(device.page.getByRole('article')).toHaveText([/Unsynced edit\s+Description: Torqued to 60 Nm\./]);
  }
  await second.tap('Back');
  await expect(second.row(`Unsynced media: ${TITLE}`)).toHaveAccessibleName(/1 media item/);
});

test('a record for a unit deleted meanwhile can be saved to another, with its photos', async ({
  admin,
  openDevice,
}) => {
  const equipmentId = await admin.addUnit({ name: 'Loader 8' });
  const phone = await openDevice(await admin.invite());
  await phone.goOffline();
  await startRecord(phone);
  await addFirstStep(phone, photo('before.jpg'), photo('after.jpg'));
  await phone.tap('Submit');
  await expect(phone.row(TITLE)).toBeVisible();
  await phone.tap('Back');
  await admin.push({ entity: 'equipment', op: 'delete', entityId: unitId });

  await phone.reconnect();
  await phone.openTab('Team');
  await expect(phone.text('2 media items')).toBeVisible();
  await phone.tap('Save to another unit');
  await openRecord(phone, TITLE, 'Loader 8');
  await expect.poll(() => pictureWidths(tiles(phone))).toEqual([360, 360]);
  await recordOnServer(admin, { equipmentId, title: TITLE, steps: [{ media: [{}, {}] }], awaitedFiles: [] });
});

test('an author moves and deletes their own draft, and cannot touch that of another', async ({ admin, openDevice }) => {
  const member = await admin.invite();
  const otherUnit = await admin.addUnit({ name: 'Loader 8' });
  await member.addRecord(unitId, { title: TITLE });
  const phone = await openDevice(member);
  await openRecord(phone);
  await phone.tap('Move to another unit');
  await phone.row('Loader 8').click();
  await phone.tap('Move record');
  await recordOnServer(admin, { equipmentId: otherUnit });

  await admin.addRecord(unitId, { title: 'Beacon' });
  await phone.tap('Delete record', 'Delete');
  await recordOnServer(admin, { title: 'Beacon' });
  await phone.row('Beacon').click();
  await expect(phone.heading('Beacon')).toBeVisible();
  await expect(phone.button('Edit').or(phone.button('Delete record'))).toHaveCount(0);
});

test('the author takes back a record that is waiting for uploads, and edits it', async ({ admin, openDevice }) => {
  const phone = await openDevice(await admin.invite());
  await phone.context.route(/\/media/, (route) => route.abort());
  await startRecord(phone);
  await addFirstStep(phone, photo('bracket.jpg'));
  await phone.tap('Submit');
  await recordOnServer(admin, { status: 'draft', submitRequested: true });

  await phone.goOffline();
  await phone.row(`${TITLE}, Waiting for uploads`).click();
  await phone.tap('Edit', 'Take back');
  await phone.fill({ Description: 'One more thing.' });
  await phone.context.unrouteAll();
  await phone.reconnect();
  await recordOnServer(admin, { awaitedFiles: [] });
  await phone.tap('Submit');
  await recordOnServer(admin, { status: 'submitted', description: 'One more thing.' });
});
