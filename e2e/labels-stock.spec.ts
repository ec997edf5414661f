import { Dice } from '../packages/sync/test/support/dice';
import { expect, test } from './support/fixtures';
import {
  chooseSize,
  inspectSheets,
  openLabel,
  paperNamed,
  PAPERS,
  previewOf,
  print,
  saveImage,
  squareOf,
} from './support/labels';
import { canvasOf, codesIn, pixelsOf } from './support/pdf';

function expectClean({ labels, strayInk }) {
  expect(strayInk).toBe(0);
  for (const { value, margin, inkInQuietZone } of labels.filter((label) => label.value)) {
    expect(margin, `margin of ${value}`).toBeGreaterThanOrEqual(3);
    expect(inkInQuietZone, `quiet zone of ${value}`).toBe(0);
  }
}

async function expectSharpImage(device, value, { width, height }) {
  const canvas = await canvasOf((await saveImage(device)).png);
  expect(canvas.width).toBeGreaterThanOrEqual(1200);
  expect(canvas.width / canvas.height / (width / height)).toBeCloseTo(1, 1);
  const whole = pixelsOf(canvas);
  expect(whole.data.every((level, index) => index % 4 < 3 || level === 255)).toBe(true);

  const [code] = await codesIn(whole);
  expect(code).toMatchObject({ text: value, ecLevel: 'H' });
  const { x, y, side } = squareOf(code);
  const { data } = pixelsOf(canvas, { x: x - 5, y: y - 5, width: side + 10, height: side + 10 });
  expect(
    data.some((level) => level > 0 && level < 255),
    'grey pixels in the code',
  ).toBe(false);
}

/** Where on its label the preview has the code. It is drawn in tenths of a millimetre. */
async function codeInPreview(device) {
  const code = previewOf(device).locator('path');
  return code.evaluate((path) => {
    const { a, e, f } = path.transform.baseVal.consolidate().matrix;
    return { x: e / 10, y: f / 10, side: (a * path.getBBox().width) / 10 };
  });
}

for (const paper of PAPERS) {
  test(`${paper.name}: the image is sharp, and each printed label reads at 203 and 300 dpi within 0.5 mm of its place`, async ({
    admin,
    openDevice,
  }) => {
    const dice = new Dice(paper.places.length);
    const units = Array.from({ length: paper.places.length + 1 }, (_, index) => {
      return { name: `Loader ${10 + index}`, fleetNumber: `WL-${1010 + index}`, qrValue: `EQ-${dice.uuid()}` };
    });
    await admin.addUnits(units);
    const device = await openDevice(admin);
    await device.goOffline();
    await openLabel(device, 'Loader 10');
    await chooseSize(device, paper.name);
    await expectSharpImage(device, units[0].qrValue, paper.places[0]);
    const onLabel = await codeInPreview(device);

    await device.tap('Back', 'Back', 'Print labels', 'Select all');
    const pdf = await print(device);
    const pageSize = paper.page.map((length) => expect.closeTo(length, 0));
    expect(pdf.pages.map(({ width, height }) => [width, height])).toEqual([pageSize, pageSize]);
    expect(pdf.images).toEqual([]);
    for (const text of units.flatMap(Object.values))
      expect(pdf.text.replace(/\s/g, '')).toContain(text.replace(' ', ''));

    for (const dpi of [203, 300]) {
      const sheets = await inspectSheets(pdf, paper, dpi);
      expect(sheets.values).toEqual(sheets.values.map((_, place) => units[place]?.qrValue));
      expectClean(sheets);
      const drifts = sheets.labels.flatMap(({ code = {} }) => Object.keys(code).map((key) => code[key] - onLabel[key]));
      expect(Math.max(...drifts.map(Math.abs))).toBeLessThan(0.5);
    }
  });
}

const AWKWARD_NAMES = [
  'Caterpillar 793F haul truck with the long tray, north pit, night shift spare no. 2',
  'W',
  '装载机',
  'Шагающий экскаватор ЭШ ',
  'حفارة الموقع الشمالي ',
  'מחפר האתר הצפוני ',
  'उत्तरी खदान की खुदाई मशीन ',
  'மண் அள்ளும் இயந்திரம் ',
  'รถขุดที่เหมืองฝั่งเหนือ',
  'Ẩm Ướt Máy Xúc Đất ',
  '북쪽 굴착기 ',
  'Εκσκαφέας ορυχείου ',
].map((words) => Array.from(words.repeat(80)).slice(0, 80).join('').trim());

for (const paper of ['Avery L7163', 'Avery 5164'].map(paperNamed)) {
  test(`${paper.name}: 80-character names in many scripts stay 3 mm inside the label and off the code`, async ({
    admin,
    openDevice,
  }) => {
    const units = [...AWKWARD_NAMES, 'Ẩm ǺÅ gj', 'ที่ปู่'].map((name, index) => ({
      name,
      fleetNumber: [null, 'W'.repeat(120), name][index % 3],
      qrValue: `${index}:${'plate/'.repeat(index % 2 ? 3 : 32)}`,
    }));
    await admin.addUnits(units);
    const device = await openDevice(admin);
    await device.goOffline();
    await device.tap('Print labels', 'Select all');
    await chooseSize(device, paper.name);

    const pdf = await print(device);
    const sheets = await inspectSheets(pdf, paper, 300);
    expect(sheets.values.filter(Boolean).sort()).toEqual(units.map(({ qrValue }) => qrValue).sort());
    expectClean(sheets);
    for (const name of AWKWARD_NAMES.slice(0, 4))
      expect(pdf.text.replace(/\s/g, '')).toContain(name.replaceAll(' ', ''));

    for (const shift of [-1.5, 1.5]) {
      const places = paper.places.map((place) => ({ ...place, x: place.x + shift, y: place.y + shift }));
      expect(await inspectSheets(pdf, { places }), 'on shifted paper').toMatchObject({
        values: sheets.values,
        strayInk: 0,
      });
    }
  });
}
