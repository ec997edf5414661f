import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { chooseSize, inspectSheets, openLabel, paperNamed, previewOf, print, saveImage } from './support/labels';
import { canvasOf, codesIn, pixelsOf } from './support/pdf';

const CODE = 'EQ-3f2a9c1e-7b4d-4e8a-9c05-d1e6f7a8b9c0';
const ZEBRA = paperNamed('Zebra roll');

const valuesIn = async (png) => (await codesIn(pixelsOf(await canvasOf(png)))).map(({ text }) => text);

async function printedValues(device) {
  await chooseSize(device, ZEBRA.name);
  return (await inspectSheets(await print(device), ZEBRA)).values;
}

test('"Print label" on the form saves first, and the saved image opens the unit, all offline', async ({
  admin,
  openDevice,
}) => {
  const device = await openDevice(admin);
  await device.goOffline();
  await device.tap('Add equipment', 'Generate code', 'Print label');
  await expect(device.text('Enter a name.')).toBeVisible();
  await expect(previewOf(device)).toHaveCount(0);

  await device.fill({ Name: 'Loader 7/B' });
  const code = await device.field('QR code').inputValue();
  await device.tap('Print label');
  await expect(device.text('Print at actual size (100%), on one side.')).toBeVisible();
  await expect(device.button('Share PDF')).toHaveCount(0);
  expect(await valuesIn(await previewOf(device).screenshot())).toEqual([code]);
  const { name, png } = await saveImage(device);
  expect([name, (await print(device)).name]).toEqual(['Label-Loader-7-B.png', 'Label-Loader-7-B']);
  await expect(device.page).toHaveTitle('Fleet Installation Log');

  await device.tap('Back', 'Back');
  await device.show(png);
  await device.openTab('Scan QR');
  await expect(device.heading('Loader 7/B')).toBeVisible();
  await device.reconnect();
  await expect.poll(() => admin.codes()).toEqual({ 'Loader 7/B': code });
});

test('a name shows as typed in preview, image and PDF, and renaming never changes the code', async ({
  admin,
  openDevice,
}) => {
  await admin.addUnit({ name: 'Loader 7', qrValue: CODE });
  const device = await openDevice(admin);
  await device.goOffline();
  await openLabel(device, 'Loader 7');
  await chooseSize(device, ZEBRA.name);

  // Boxes for missing glyphs would make the first two images alike; markup taken as such, the last two.
  const names = ['装载机 7', '挖掘机 7', 'A & B <7>', 'A &amp; B <7>'];
  const images = new Set();
  for (const name of names) {
    await device.tap('Back', 'Edit unit');
    await device.fill({ Name: name });
    await device.tap('Print label');
    await expect(previewOf(device)).toContainText(new RegExp(name.replaceAll(' ', ' ?')));
    const pdf = await print(device);
    expect(pdf.text.replace(/\s/g, '')).toContain(name.replaceAll(' ', ''));
    expect((await inspectSheets(pdf, ZEBRA)).values).toEqual([CODE]);
    const { png } = await saveImage(device);
    expect(await valuesIn(png)).toEqual([CODE]);
    images.add(png.toString('base64'));
  }
  expect(images.size).toBe(names.length);
});

test('the label size is remembered, across screens and a reload', async ({ admin, openDevice }) => {
  await admin.addUnit({ name: 'Loader 7', qrValue: CODE });
  const device = await openDevice(admin, { locale: 'en-AU' });
  await openLabel(device, 'Loader 7');
  await expect(device.row('Label size')).toContainText('Avery L7165');
  await chooseSize(device, 'Brother roll');
  await device.tap('Back', 'Back', 'Print labels');
  await expect(device.row('Label size')).toContainText('Brother roll');

  await device.page.reload();
  await device.tap('Print labels', 'Blank labels');
  await expect(device.row('Label size')).toContainText('Brother roll');
});

test('a size too small for the code is refused, and the one that is named prints it', async ({ admin, openDevice }) => {
  const value = '🚜😀'.repeat(100);
  await admin.addUnit({ name: 'Loader 7', qrValue: value });
  const device = await openDevice(admin);
  await device.goOffline();
  await openLabel(device, 'Loader 7');
  await chooseSize(device, 'Avery L7163');
  await expect(device.page.getByRole('alert')).toContainText('under 0.4 mm. It fits on Avery L7165.');
  await expect(device.button('Print')).toBeDisabled();
  await expect(device.button('Save image')).toBeDisabled();

  await device.tap('Use Avery L7165');
  const { values } = await inspectSheets(await print(device), paperNamed('Avery L7165'));
  expect(values.filter(Boolean)).toEqual([value]);
});

test('after "Different machines", the unit that lost the code gets a label of its own', async ({
  admin,
  openDevice,
}) => {
  await admin.addUnits(['Loader 7', 'Truck 12'].map((name) => ({ name, qrValue: CODE })));
  const device = await openDevice(admin);
  await device.goOffline();
  await device.row('Truck 12').click();
  await device.tap('Different machines', 'Generate code');
  await expect(previewOf(device)).toContainText('Truck 12');
  const [printed] = await printedValues(device);

  await device.reconnect();
  await expect.poll(() => admin.codes()).toEqual({ 'Loader 7': CODE, 'Truck 12': printed });
});

test('a code that a teammate takes away can no longer be printed', async ({ admin, openDevice }) => {
  const entityId = await admin.addUnit({ name: 'Loader 7', qrValue: CODE });
  const device = await openDevice(admin);
  await openLabel(device, 'Loader 7');
  await expect(previewOf(device)).toBeVisible();
  await admin.push({ entity: 'equipment', entityId, payload: { qrValue: null, qrWas: CODE } });
  await device.reconnect();
  await expect(device.button('Print')).toHaveCount(0);

  await device.tap('Generate code');
  const [printed] = await printedValues(device);
  await expect.poll(() => admin.codes()).toEqual({ 'Loader 7': printed });
});

test('the label screens pass an accessibility check on a small phone', async ({ admin, openDevice }) => {
  await admin.addUnit({ name: 'Loader 7', qrValue: CODE });
  const device = await openDevice(admin, { viewport: { width: 320, height: 568 } });
  const expectAccessible = async () => {
    const { violations } = await new AxeBuilder({ page: device.page }).withTags(['wcag2a', 'wcag2aa']).analyze();
    expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
  };
  await openLabel(device, 'Loader 7');
  await device.row('Label size').click();
  await expectAccessible();
  await device.tap('Back', 'Back', 'Print labels', 'Select all');
  await device.row('Start at').click();
  await expectAccessible();
  await device.tap('Blank labels');
  await expectAccessible();
});
