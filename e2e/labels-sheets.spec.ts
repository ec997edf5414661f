import { expect, test } from './support/fixtures';
import { chooseSize, inspectSheets, paperNamed, print } from './support/labels';
import { printedDocument } from './support/pdf';

const GENERATED = expect.stringMatching(/^EQ-[0-9a-f-]{36}$/);
const SHEET = paperNamed('Avery L7165');
const ROLL = paperNamed('Brother roll');

const tick = (device, name) => device.page.getByRole('checkbox', { name }).click();
const empty = (count) => Array(count).fill(undefined);

async function onBlankLabels(device) {
  await device.goOffline();
  await device.tap('Print labels', 'Blank labels');
  return device;
}

test('sheets start part-way down, and only chosen units that lack a code get one, once', async ({
  admin,
  openDevice,
}) => {
  await admin.addUnits([
    { name: 'Dozer 1', qrValue: 'PLATE-1' },
    { name: 'Dozer 2' },
    { name: 'Dozer 3' },
    { name: 'Truck 4' },
  ]);
  const device = await openDevice(await admin.invite());
  await device.goOffline();
  await device.tap('Print labels');
  await expect(device.button('Print')).toBeDisabled();
  await chooseSize(device, SHEET.name);
  await tick(device, 'Truck 4');
  await device.fill({ 'Search equipment': 'dozer' });
  await expect(device.heading('3 units')).toBeVisible();
  await device.tap('Select all');
  await tick(device, 'Dozer 3');
  await device.row('Start at').click();
  await device.page.getByRole('radio', { name: 'Label 7' }).click();
  await expect(device.text('3 labels on 2 sheets · 2 new codes')).toBeVisible();

  const { values } = await inspectSheets(await print(device), SHEET);
  expect(values).toEqual([...empty(6), 'PLATE-1', GENERATED, GENERATED, ...empty(7)]);

  await chooseSize(device, ROLL.name);
  expect((await inspectSheets(await print(device), ROLL)).values).toEqual(values.filter(Boolean));
  await device.reconnect();
  await expect
    .poll(() => admin.codes())
    .toEqual({ 'Dozer 1': 'PLATE-1', 'Dozer 2': values[7], 'Dozer 3': null, 'Truck 4': values[8] });
});

test('sheets with a code too long for the size are refused by name, and generate nothing', async ({
  admin,
  openDevice,
}) => {
  await admin.addUnits([{ name: 'Dozer 1' }, { name: 'Shovel 2', qrValue: '装'.repeat(150) }]);
  const device = await openDevice(admin);
  await device.goOffline();
  await device.tap('Print labels', 'Select all');
  await chooseSize(device, 'Avery L7163');
  await device.tap('Print');
  await expect(device.page.getByRole('alert')).toContainText(/Shovel 2 .* fits on Avery L7165/);
  await expect(device.text('1 new code')).toBeVisible();

  await chooseSize(device, SHEET.name);
  await expect(device.page.getByRole('alert')).toHaveCount(0);
  expect((await inspectSheets(await print(device), SHEET)).values).toEqual([GENERATED, '装'.repeat(150), ...empty(6)]);
});

test('a team with no units prints a sheet of blank labels, and no code is ever printed twice', async ({
  admin,
  openDevice,
}) => {
  const device = await onBlankLabels(await openDevice(admin));
  await chooseSize(device, SHEET.name);
  const printSheet = async () => (await inspectSheets(await print(device), SHEET)).values;
  expect([...new Set([...(await printSheet()), ...(await printSheet())])]).toEqual(Array(16).fill(GENERATED));

  for (const typed of ['0', '2.5', '10001']) {
    await device.fill({ 'Number of labels': typed });
    await expect(device.text('Enter a whole number from 1 to 10,000.')).toBeVisible();
    await expect(device.button('Print')).toBeDisabled();
  }
});

test('a blank label scans as unknown, links, and then opens its unit', async ({ admin, openDevice }) => {
  await admin.addUnit({ name: 'Loader 7' });
  const device = await onBlankLabels(await openDevice(admin));
  await chooseSize(device, ROLL.name);
  const label = (await (await print(device)).pages[0].raster(203)).toBuffer('image/png');

  await device.tap('Back', 'Back');
  await device.show(label);
  await device.openTab('Scan QR');
  await expect(device.heading('Unknown code')).toBeVisible();
  await device.tap('Link to existing unit');
  await device.row('Loader 7').click();
  await device.tap('Scan next');
  await device.lookAway();
  await expect(device.heading('Loader 7')).toHaveCount(0);
  await device.show(label);
  await expect(device.heading('Loader 7')).toBeVisible();
});

test('a long job shows progress, and prints nothing once it is cancelled or its screen is left', async ({
  admin,
  openDevice,
}) => {
  const device = await onBlankLabels(await openDevice(admin));
  // A clock that races ahead stands for a slow phone: each label takes a slice of its own.
  await device.page.evaluate(() => {
    let now = Date.now();
    Date.now = () => (now += 50);
  });

  for (const wayOut of [['Cancel'], ['Back', 'Blank labels']]) {
    await device.fill({ 'Number of labels': '10000' });
    await device.tap('Print');
    const progress = device.page.getByRole('progressbar', { name: 'Preparing 10,000 labels' });
    await expect(progress).toHaveAttribute('aria-valuenow', /^[1-9]/);
    await device.tap(...wayOut);
    await expect(device.button('Print')).toBeEnabled();
  }

  // With the clock stopped, a job that was still running would finish in its next slice.
  await device.page.evaluate(() => {
    const now = Date.now();
    Date.now = () => now;
  });
  await device.fill({ 'Number of labels': '3' });
  await expect(device.text('3 labels on 1 sheet')).toBeVisible();
  await expect(device.page.locator('iframe')).toHaveCount(0);
  const { source } = await printedDocument(device.page, () => device.tap('Print'));
  expect(source.match(/>EQ-/g)).toHaveLength(3);
});
