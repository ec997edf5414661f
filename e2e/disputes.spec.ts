import { expect, test } from './support/fixtures';

async function createByScan(phone, code, name, title) {
  await phone.scan(code);
  await phone.tap('Create unit with this code');
  await phone.fill({ Name: name });
  await phone.tap('Save', 'New installation');
  await phone.fill({ Title: title });
  await phone.tap('Save draft');
  await expect(phone.row(title)).toBeVisible();
}

test('two phones give one label to two new units: the first keeps it, a scan leads to every record, and an admin combines them', async ({
  admin,
  openDevice,
}) => {
  const [first, second] = [await openDevice(admin), await openDevice(await admin.invite())];
  await first.goOffline();
  await second.goOffline();
  await createByScan(first, 'TAG-1', 'Loader 7', 'Radio');
  await createByScan(second, 'TAG-1', 'Yellow loader', 'Beacon');
  await first.reconnect();
  await expect.poll(() => admin.rows('installation')).toHaveLength(1);
  await second.reconnect();

  await expect(second.heading('Same machine?')).toBeVisible();
  await expect(second.row('Loader 7')).toContainText('1 record');
  await expect(second.button('Combine units')).toHaveCount(0);
  expect(await admin.codes()).toEqual({ 'Loader 7': 'TAG-1', 'Yellow loader': null });

  await first.reconnect();
  await first.row('Yellow loader').click();
  await expect(first.row('Beacon')).toBeVisible();
  await first.goOffline();
  await first.tap('Combine units');
  await expect(first.text('Yellow loader will be deleted, and its 1 record will move to Loader 7')).toBeVisible();
  await first.tap('Combine units');
  await expect(first.row('Draft')).toContainText(['Beacon', 'Radio']);

  await first.reconnect();
  await expect.poll(() => admin.codes()).toEqual({ 'Loader 7': 'TAG-1' });
  await second.reconnect();
  await expect(second.heading('Loader 7')).toBeVisible();
  await expect(second.row('Draft')).toContainText(['Beacon', 'Radio']);
  await expect(second.heading('Same machine?')).toHaveCount(0);
});

test('"Different machines" says whose label the unit wears, and leads to a new code and label', async ({
  admin,
  openDevice,
}) => {
  await admin.addUnits([
    { name: 'Loader 7', qrValue: 'TAG-1' },
    { name: 'Loader 8', qrValue: 'TAG-1' },
  ]);
  const phone = await openDevice(await admin.invite());
  await phone.goOffline();
  await phone.scan('TAG-1');
  await phone.tap('Different machines');
  await expect(phone.text('Loader 8 now wears a label that opens Loader 7')).toBeVisible();
  await phone.tap('Generate code');
  await expect(phone.button('Save image')).toBeVisible();

  await phone.reconnect();
  await expect.poll(() => admin.codes()).toEqual({ 'Loader 7': 'TAG-1', 'Loader 8': expect.stringMatching(/^EQ-/) });
  expect((await admin.rows('equipment')).flatMap(({ refusedQrValues }) => refusedQrValues)).toEqual([]);
});

for (const [choice, code] of [
  ['Replace code', 'TAG-LATE'],
  ['Dismiss', 'TAG-FIRST'],
]) {
  test(`two phones give one unit two codes: the later is kept in sight until "${choice}"`, async ({
    admin,
    openDevice,
  }) => {
    const entityId = await admin.addUnit({ name: 'Loader 7' });
    const phone = await openDevice(admin);
    await phone.goOffline();
    await admin.push({ entity: 'equipment', entityId, payload: { qrValue: 'TAG-FIRST' } });
    await phone.scan('TAG-LATE');
    await phone.tap('Link to existing unit');
    await phone.row('Loader 7').click();
    await expect(phone.heading('Loader 7')).toBeVisible();
    await phone.reconnect();
    await expect(phone.text('Someone also linked TAG-LATE')).toBeVisible();
    await expect(phone.text('Its code now opens this unit')).toHaveCount(0);

    await phone.button(choice).first().click();
    if (choice === 'Replace code') await phone.page.getByRole('dialog').getByRole('button', { name: choice }).click();
    await expect.poll(() => admin.rows('equipment')).toMatchObject([{ qrValue: code, refusedQrValues: [] }]);
  });
}
