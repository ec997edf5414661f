import { readCode } from '@fleetlog/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { arrange } from '@/labels/arrangement';
import { pictureOf } from '@/labels/label';
import { refusalOf } from '@/labels/refusal';
import { stockOf } from '@/labels/stock';
import { symbolOf } from '@/labels/symbol';
import { canvasOf, codesIn, pixelsOf } from '../../../../e2e/support/pdf';
import { Dice } from '../../../../packages/sync/test/support/dice';

const SMALLEST = stockOf('L7163', 'en');
/** 203 dpi. */
const DOTS_PER_MM = 8;
/** Wet mud, dry mud and a scuff. */
const DIRT = ['#3b2a1a', '#8a7355', '#e8e0d0'];

function raster(content, { label }) {
  const { svg, pixels } = pictureOf(content, symbolOf(content.value), label);
  const width = Math.round(label.width * DOTS_PER_MM);
  const height = Math.round((width * pixels.height) / pixels.width);
  return canvasOf(Buffer.from(svg.replace(/width="\d+" height="\d+"/, `width="${width}" height="${height}"`)));
}

async function readBack(value) {
  const stock = refusalOf({ value }, symbolOf(value), SMALLEST)?.instead ?? SMALLEST;
  const codes = await codesIn(pixelsOf(await raster({ value }, stock)));
  return codes.map(({ text, ecLevel }) => ({ text, ecLevel }));
}

test.each([
  ['one character', '7'],
  ['leading zeros', '000123'],
  ['200 digits', '0123456789'.repeat(20)],
  ['200 letters', 'aB'.repeat(100)],
  ['separators', '[)>\x1e06\x1d1P8841\x1dS0042\x1e\x04'],
  ['line ends', 'Model 950\r\nSerial 7\nYear\t2019\u2028B'],
  ['a lone accent', 'é'],
  ['text that looks like another encoding', 'Ã©ｱｲｳ\\~'],
  ['200 ideographs', '装载机七'.repeat(50)],
  ['200 emoji', '🚜😀'.repeat(100)],
])('a value of %s reads back exactly, at level H, from the smallest stock that takes it', async (_, value) => {
  expect(await readBack(value)).toEqual([{ text: value, ecLevel: 'H' }]);
});

test('any stored value reads back exactly', async () => {
  const values = fc
    .oneof(...['binary', 'binary-ascii', 'grapheme'].map((unit) => fc.string({ unit, maxLength: 200, size: 'medium' })))
    .map((text) => readCode(text).value)
    .filter(Boolean);
  const property = async (value) => {
    expect(await readBack(value)).toEqual([{ text: value, ecLevel: 'H' }]);
  };
  await fc.assert(fc.asyncProperty(values, property), { seed: 203, numRuns: 100 });
});

test('a value that has no UTF-8 form is refused, not printed as some other value', () => {
  const content = { name: 'Loader 7', value: 'A\ud83d' };
  expect(refusalOf(content, symbolOf(content.value), SMALLEST).message).toMatch(/Loader 7 has a broken character/);
});

/** Centres, in modules, of discs that lie on the code and touch none of its three corner squares. */
function blobsOn(size, radius, dice) {
  const corners = [
    [0, 0],
    [size - 7, 0],
    [0, size - 7],
  ];
  const reach = (centre, start) => Math.max(start - centre, 0, centre - start - 7);
  const blobs = [];
  while (blobs.length < 3) {
    const [x, y] = [0, 1].map(() => radius + (dice.between(0, 1000) / 1000) * (size - 2 * radius));
    if (corners.every(([left, top]) => Math.hypot(reach(x, left), reach(y, top)) > radius + 1)) blobs.push([x, y]);
  }
  return blobs;
}

async function survivesMud(dice) {
  const value = `EQ-${dice.uuid()}`;
  const { size } = symbolOf(value);
  const { code, module } = arrange(SMALLEST.label, size);
  const canvas = await raster({ value, name: 'Loader 7', fleetNumber: 'WL-1007' }, SMALLEST);
  const context = canvas.getContext('2d');
  context.scale(DOTS_PER_MM * module, DOTS_PER_MM * module);
  context.translate(code.x / module + 4, code.y / module + 4);
  const radius = size * Math.sqrt(0.04 / Math.PI);
  for (const [x, y] of blobsOn(size, radius, dice)) {
    context.fillStyle = dice.pick(DIRT);
    context.beginPath();
    context.arc(x, y, radius, 0, 2 * Math.PI);
    context.fill();
  }
  const texts = (await codesIn(pixelsOf(canvas))).map(({ text }) => text);
  expect(texts.filter((text) => text !== value)).toEqual([]);
  return texts.length > 0;
}

test.each((process.env.WEAR_SEEDS ?? '1 2').split(' '))(
  'under three blobs of 4 per cent each, at least 95 of 100 labels read, and none misreads (seed %s)',
  async (seed) => {
    const dice = new Dice(Number(seed));
    let read = 0;
    for (let label = 0; label < 100; label++) read += Number(await survivesMud(dice));
    if (process.env.WEAR_SEEDS) console.log(`Seed ${seed}: ${read} of 100`);
    expect(read).toBeGreaterThanOrEqual(95);
  },
);
