import { expect, test } from './support/fixtures';
import { setDiskFull } from './support/records';

test('the list is in name order, and searches and filters as people type', async ({ admin, openDevice }) => {
  await admin.addUnits([
    { name: 'Loader 10', qrValue: 'TAG-10' },
    { name: 'Loader 9', fleetNumber: 'WL-09' },
    { name: 'YÜKLEYİCİ 装载机', type: 'excavator', qrValue: 'TAG-3' },
  ]);
  const phone = await openDevice(admin);
  const rows = phone.page.getByRole('button', { name: 'Nothing submitted yet' });
  await expect(rows).toContainText(['Loader 9', 'Loader 10', 'YÜKLEYİCİ']);

  for (const [text, name] of [
    [' wl 09 ', /Loader 9/],
    ['yukleyici', /YÜKLEYİCİ/],
    ['10 LOADER', /Loader 10/],
    ['装载', /YÜKLEYİCİ/],
  ]) {
    await phone.fill({ 'Search equipment': text });
    await expect(rows).toHaveText([name]);
  }
  await phone.fill({ 'Search equipment': '' });
  await phone.page.getByRole('checkbox', { name: 'Loader' }).click();
  await expect(rows).toHaveText([/Loader 9/, /Loader 10/]);
  await phone.page.getByRole('checkbox', { name: 'No code' }).click();
  await expect(rows).toHaveText([/Loader 9/]);
});

test('bad input is named at its field, what was typed stays, and leaving asks first', async ({ admin, openDevice }) => {
  const phone = await openDevice(admin);
  await phone.tap('Add equipment');
  await phone.fill({ Name: '  ', Make: 'Volvo', 'QR code': 'A'.repeat(201) });
  await phone.tap('Save');
  await expect(phone.text('Enter a name.')).toBeVisible();
  await expect(phone.text('This code is too long')).toBeVisible();
  await phone.tap('Cancel', 'Keep editing');
  await expect(phone.field('QR code')).toHaveValue('A'.repeat(201));

  await phone.fill({ Name: ' <b>Loader</b> "7" ', 'QR code': '' });
  await phone.page.getByRole('radio', { name: 'Loader' }).click();
  await phone.tap('Save');
  await expect(phone.heading('<b>Loader</b> "7"')).toBeVisible();
  await expect
    .poll(() => admin.rows('equipment'))
    .toMatchObject([{ name: '<b>Loader</b> "7"', type: 'loader', make: 'Volvo', model: null, qrValue: null }]);
});

test('a write that fails is shown, and can be tried again', async ({ admin, openDevice }) => {
  const phone = await openDevice(admin);
  await phone.tap('Add equipment');
  await phone.fill({ Name: 'Loader 7' });
  await setDiskFull(phone, true);
  await phone.tap('Save');
  await expect(phone.text('Could not save on this device')).toBeVisible();

  await setDiskFull(phone, false);
  await phone.button('Save').dblclick();
  await expect.poll(() => admin.rows('equipment')).toMatchObject([{ name: 'Loader 7' }]);
});

test('a unit renamed while its creation is still in flight ends as one unit with the new name', async ({
  admin,
  openDevice,
}) => {
  const phone = await openDevice(admin);
  const creation = new Promise((resolve) => void phone.context.route('**/sync/push', resolve, { times: 1 }));
  await phone.tap('Add equipment');
  await phone.fill({ Name: 'Lodaer 7' });
  await phone.tap('Save', 'Edit unit');
  await (await creation).fetch();
  await phone.fill({ Name: 'Loader 7' });
  await phone.tap('Save', 'Back');
  await (await creation).abort();

  await phone.synced();
  expect(await admin.rows('equipment')).toMatchObject([{ name: 'Loader 7' }]);
  await expect(phone.page.getByRole('button', { name: /^Lo/ })).toHaveText([/Loader 7/]);
});

test('only an admin is offered deletion', async ({ admin, openDevice }) => {
  await admin.addUnit({ name: 'Loader 7' });
  const phone = await openDevice(await admin.invite());
  await phone.row('Loader 7').click();
  await expect(phone.button('Edit unit')).toBeVisible();
  await expect(phone.button('Delete unit')).toHaveCount(0);
});

test('a unit opens even if its code is text that no QR code can hold', async ({ admin, openDevice }) => {
  await admin.addUnit({ name: 'Loader 7', qrValue: 'TAG-\ud83d' });
  const phone = await openDevice(admin);
  await phone.row('Loader 7').click();
  await expect(phone.button('Replace code')).toBeVisible();
});

test("a long list's rows lie edge to edge, so it draws only those near the screen", async ({ admin, openDevice }) => {
  await admin.addUnits(Array.from({ length: 500 }, (_, index) => ({ name: `Truck ${index}` })));
  const phone = await openDevice(admin);
  const cells = await phone.page
    .getByRole('button', { name: /^Truck/ })
    .evaluateAll((rows) => rows.map((row) => row.parentElement.getBoundingClientRect().toJSON()));
  expect(cells[1].top).toBe(cells[0].bottom);
  expect(cells.length).toBeLessThan(40);
});
