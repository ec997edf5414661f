import { expect, test as base } from './support/fixtures';

const GENERATED = expect.stringMatching(/^EQ-[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

const test = base.extend({
  /** A plain member, offline. */
  phone: async ({ admin, openDevice }, provide) => {
    const [loader] = await admin.addUnits([{ name: 'Loader 7', qrValue: 'TAG-7' }, { name: 'Truck 12' }]);
    await admin.addRecord(loader, { title: 'Radio' });
    const phone = await openDevice(await admin.invite());
    await phone.goOffline();
    await provide(phone);
  },
  expectOnceSynced: ({ admin, phone }, provide) =>
    provide(async (codes) => {
      await phone.reconnect();
      await phone.page.reload();
      await phone.synced();
      expect(await admin.codes()).toEqual(codes);
    }),
});

test('a unit without a code generates one on its own screen', async ({ phone, expectOnceSynced }) => {
  await phone.row('Truck 12').click();
  await phone.tap('Generate code');
  await expect(phone.button('Print label')).toBeVisible();
  await expectOnceSynced({ 'Loader 7': 'TAG-7', 'Truck 12': GENERATED });
});

test('a unit without a code scans one on its own screen', async ({ phone, expectOnceSynced }) => {
  await phone.row('Truck 12').click();
  await phone.showCodes('TAG-12');
  await phone.tap('Scan code');
  await expect(phone.text('TAG-12')).toBeVisible();
  await expectOnceSynced({ 'Loader 7': 'TAG-7', 'Truck 12': 'TAG-12' });
});

test('the form scans a code and keeps what was typed', async ({ phone, expectOnceSynced }) => {
  await phone.tap('Add equipment');
  await phone.fill({ Name: 'Shunter 3' });
  await phone.showCodes('TAG-3');
  await phone.tap('Scan code');
  await expect(phone.field('QR code')).toHaveValue('TAG-3');
  await phone.tap('Save');
  await expect(phone.heading('Shunter 3')).toBeVisible();
  await expectOnceSynced({ 'Loader 7': 'TAG-7', 'Truck 12': null, 'Shunter 3': 'TAG-3' });
});

test('replacing asks first, and the old label stops working', async ({ phone, expectOnceSynced }) => {
  await phone.scan('TAG-NEW');
  await phone.tap('Link to existing unit');
  await phone.row('Loader 7').click();
  await expect(phone.text('The old label on Loader 7 will stop working')).toBeVisible();
  await phone.tap('Cancel');
  await phone.row('Loader 7').click();
  await phone.tap('Replace code');
  await expect(phone.row('Radio')).toBeVisible();

  await phone.tap('Scan next');
  await phone.showCodes('TAG-7');
  await expect(phone.heading('Unknown code')).toBeVisible();
  await expectOnceSynced({ 'Loader 7': 'TAG-NEW', 'Truck 12': null });
});

test("a worn label is replaced by a generated one from the unit's screen", async ({ phone, expectOnceSynced }) => {
  await phone.row('Loader 7').click();
  await phone.tap('Replace code', 'Generate code', 'Replace code');
  await expect(phone.text(/^EQ-/)).toBeVisible();
  await expectOnceSynced({ 'Loader 7': GENERATED, 'Truck 12': null });
});

test('moving asks first and names both units, and the records stay behind', async ({ phone, expectOnceSynced }) => {
  await phone.row('Truck 12').click();
  await phone.showCodes('TAG-7');
  await phone.tap('Scan code');
  await expect(phone.text('This code opens Loader 7. It will open Truck 12 instead')).toBeVisible();
  await phone.tap('Move code', 'Back');

  await phone.openTab('Scan QR');
  await expect(phone.heading('Truck 12')).toBeVisible();
  await expect(phone.text('No installations yet')).toBeVisible();
  await expectOnceSynced({ 'Loader 7': null, 'Truck 12': 'TAG-7' });
});

test('declining a move in the form saves nothing and keeps what was typed', async ({ phone, expectOnceSynced }) => {
  await phone.tap('Add equipment');
  await phone.fill({ Name: 'Shunter 3', 'QR code': ' TAG-7\n' });
  await phone.tap('Save');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();
  await expect(phone.field('Name')).toHaveValue('Shunter 3');
  await expectOnceSynced({ 'Loader 7': 'TAG-7', 'Truck 12': null });
});

for (const place of ['screen', 'form']) {
  test(`unlinking from the unit's ${place} asks first`, async ({ phone, expectOnceSynced }) => {
    await phone.row('Loader 7').click();
    await phone.tap(place === 'form' ? 'Edit unit' : 'Unlink code');
    if (place === 'form') {
      await phone.fill({ 'QR code': ' ' });
      await phone.tap('Save');
    }
    await expect(phone.text('The label on Loader 7 will stop working')).toBeVisible();
    await phone.tap('Unlink code');
    await expect(phone.text('This unit has no code yet')).toBeVisible();
    await expect(phone.row('Radio')).toBeVisible();
    await expectOnceSynced({ 'Loader 7': null, 'Truck 12': null });
  });
}

test("renaming never changes a code, not even back from a teammate's new one", async ({
  admin,
  phone,
  expectOnceSynced,
}) => {
  const { id } = (await admin.rows('equipment')).find(({ name }) => name === 'Loader 7');
  await phone.row('Loader 7').click();
  await phone.tap('Edit unit');
  await phone.fill({ Name: 'Loader 70' });
  await admin.push({
    entity: 'equipment',
    entityId: id,
    payload: { qrValue: 'TAG-70', qrWas: 'TAG-7', make: 'Volvo' },
  });
  await Promise.all([phone.page.waitForResponse(/\/sync/), phone.reconnect()]);
  await phone.tap('Save');

  await expect(phone.heading('Loader 70')).toBeVisible();
  await expect(phone.text('Loader · Volvo')).toBeVisible();
  await expectOnceSynced({ 'Loader 70': 'TAG-70', 'Truck 12': null });
});

test('the picker searches, shows which units have a code, and filters to those without', async ({ phone }) => {
  await phone.scan('TAG-NEW');
  await phone.tap('Link to existing unit');
  await expect(phone.row('Loader 7')).toHaveAccessibleName(/has a code/);
  await expect(phone.row('Truck 12')).toContainText('No code');
  await phone.page.getByRole('checkbox', { name: 'No code' }).click();
  await expect(phone.row('Loader 7')).toHaveCount(0);
  await phone.fill({ 'Search equipment': 'loader' });
  await expect(phone.text('No unit matches')).toBeVisible();
});
