import { expect, test } from './support/fixtures';
import { photo } from './support/media';
import {
  addDetail,
  addFirstStep,
  inStorage,
  openRecord,
  recordOnServer,
  setDiskFull,
  startRecord,
  tiles,
  TITLE,
  UNIT,
} from './support/records';

test.beforeEach(({ admin }) => admin.addUnit({ name: UNIT }));

test('what is typed outlives the app with no press of Save, even beside an over-long field', async ({
  admin,
  openDevice,
}) => {
  const phone = await openDevice(admin);
  await startRecord(phone, { Title: TITLE, 'Site name': 'x'.repeat(201) });
  await expect(phone.text('Use at most 200 characters.')).toBeVisible();
  await addFirstStep(phone, photo('bracket.jpg'));
  await phone.tap('Add detail');
  await addDetail(phone, '', 'HX-220');
  await expect.poll(async () => (await inStorage(phone, 'fleetlog', 'getAll')).join()).toContain('HX-220');
  expect(await admin.rows('installation')).toEqual([]);

  await phone.page.reload();
  await openRecord(phone);
  await phone.tap('Edit', 'Submit');
  await expect(phone.text('Enter a label.')).toBeVisible();
  await expect(phone.field('Value')).toHaveValue('HX-220');
  await expect(phone.field('Site name')).toHaveValue('x'.repeat(200));
  await expect(tiles(phone)).toHaveCount(1);
});

test('leaving stores the last keystroke, and stores nothing if nothing changed', async ({ admin, openDevice }) => {
  const [unit] = await admin.rows('equipment');
  await admin.addRecord(unit.id, { title: TITLE });
  const phone = await openDevice(admin);
  await startRecord(phone, {});
  await phone.tap('Add detail', 'Add step', 'Back');
  await phone.row(TITLE).click();
  await phone.tap('Edit');
  await expect(phone.field('Title')).toHaveValue(TITLE);
  await phone.tap('Back', 'Edit');
  await phone.fill({ Description: 'Last words' });
  await phone.tap('Back');
  await recordOnServer(admin, { description: 'Last words', version: 2 });
});

test('a failed write is shown, the text stays, and the next save stores it', async ({ admin, openDevice }) => {
  const phone = await openDevice(admin);
  await setDiskFull(phone, true);
  await startRecord(phone);
  await expect(phone.page.getByRole('alert')).toContainText(/sav|stor/i);
  await phone.tap('Add step');
  await phone.pick('Choose from gallery', photo('bracket.jpg'));
  await expect(phone.text('Not added: bracket.jpg. It could not be stored.')).toBeVisible();
  await phone.tap('Save draft', 'Back', 'Keep editing');
  await expect(phone.field('Title')).toHaveValue(TITLE);

  await setDiskFull(phone, false);
  await phone.tap('Save draft');
  await recordOnServer(admin, { title: TITLE, siteName: 'North pit' });
});

test("the date is read in the device's time zone, and one in the future stops a submit", async ({
  admin,
  openDevice,
}) => {
  const phone = await openDevice(admin, { timezoneId: 'Australia/Perth' });
  await startRecord(phone);
  await addFirstStep(phone, photo('bracket.jpg'));
  await phone.page.getByLabel('Date and time').fill('2099-01-01T08:00');
  await phone.tap('Submit');
  await expect(phone.text('The date and time cannot be in the future.')).toBeVisible();
  await phone.page.getByLabel('Date and time').fill('2024-03-01T06:30');
  await phone.tap('Submit');
  await recordOnServer(admin, { status: 'submitted', performedAt: '2024-02-29T22:30:00.000Z' });
});

test('removing a photo, a detail or a step asks first, and takes only that one', async ({ admin, openDevice }) => {
  const phone = await openDevice(admin);
  await startRecord(phone);
  await addDetail(phone, 'Fuse', '5 A');
  await addDetail(phone, 'Harness', 'HX-220');
  await addFirstStep(phone, photo('blurred.jpg'), photo('sharp.jpg', undefined, { width: 700 }));
  await phone.tap('Remove step 1', 'Cancel', 'Remove Photo 1.1', 'Remove', 'Remove detail 1', 'Remove', 'Save draft');
  await recordOnServer(admin, { techDetails: [{ label: 'Harness' }], steps: [{ media: [{ width: 700 }] }] });
});
