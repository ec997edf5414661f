import { readFile } from 'node:fs/promises';
import { codesIn, pixelsOf, printedPdf } from './pdf';

const A4 = [210, 297];
const LETTER = [215.9, 279.4];

/** The makers' figures in millimetres, kept apart from the app's own table so that each checks the other. */
export const PAPERS = [
  ['Avery L7165', A4, [99.06, 67.73], [2, 4], [4.67, 13.04], [101.6, 67.73]],
  ['Avery L7163', A4, [99.06, 38.1], [2, 7], [4.67, 15.15], [101.6, 38.1]],
  ['Avery 5164', LETTER, [101.6, 84.67], [2, 3], [3.96, 12.7], [106.36, 84.67]],
  ['Avery 5163', LETTER, [101.6, 50.8], [2, 5], [3.96, 12.7], [106.36, 50.8]],
  ['Brother roll', [100, 62], [100, 62]],
  ['Zebra roll', [101.6, 50.8], [101.6, 50.8]],
  ['Placard, A4', A4, [180, 267], [1, 1], [15, 15]],
  ['Placard, Letter', LETTER, [185.9, 249.4], [1, 1], [15, 15]],
].map(([name, page, [width, height], [columns, rows] = [1, 1], [x, y] = [0, 0], [dx, dy] = [0, 0]]) => ({
  name,
  page,
  places: Array.from({ length: columns * rows }, (_, place) => {
    return { x: x + (place % columns) * dx, y: y + Math.floor(place / columns) * dy, width, height };
  }),
}));

export const paperNamed = (name) => PAPERS.find((paper) => paper.name === name);

export async function chooseSize(device, name) {
  await device.row('Label size').click();
  await device.page.getByRole('radio', { name }).click();
}

/** From the Equipment tab. */
export async function openLabel(device, unitName) {
  await device.row(unitName).click();
  await device.tap('Print label');
}

export const previewOf = (device) => device.page.getByRole('img', { name: 'Label preview' });

export const print = (device) => printedPdf(device.page, () => device.tap('Print'));

export async function saveImage(device) {
  const [download] = await Promise.all([device.page.waitForEvent('download'), device.tap('Save image')]);
  return { name: download.suggestedFilename(), png: await readFile(await download.path()) };
}

/** The box around all dark pixels, and how many there are. */
function inkIn({ data, width, height }) {
  const ink = { left: width, top: height, right: 0, bottom: 0, count: 0 };
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const at = 4 * (y * width + x);
      // Pixels beyond the page's edge are clear.
      if (data[at] > 128 || data[at + 3] === 0) continue;
      ink.count++;
      ink.left = Math.min(ink.left, x);
      ink.top = Math.min(ink.top, y);
      ink.right = Math.max(ink.right, x + 1);
      ink.bottom = y + 1;
    }
  }
  return ink;
}

/** Where the decoder found a code, in pixels. */
export function squareOf({ position: { topLeft, topRight }, version }) {
  const side = topRight.x - topLeft.x;
  return { ...topLeft, side, module: side / (17 + 4 * Number(version)) };
}

/** One place on a rasterised page. Lengths are millimetres from the label's own edges. */
async function inspect(canvas, place, dots) {
  const box = Object.fromEntries(Object.entries(place).map(([name, length]) => [name, Math.round(length * dots)]));
  const pixels = pixelsOf(canvas, box);
  const ink = inkIn(pixels);
  const [code] = ink.count > 0 ? await codesIn(pixels) : [];
  if (!code) return { value: ink.count > 0 ? 'unreadable' : undefined, ink: ink.count };

  const { x, y, side, module } = squareOf(code);
  const inkWithin = (reach) => {
    const width = side + 2 * reach;
    return inkIn(pixelsOf(canvas, { x: box.x + x - reach, y: box.y + y - reach, width, height: width })).count;
  };
  // The decoder's corners are good to a pixel or two.
  const blur = 2 + 0.05 * module;
  return {
    value: code.text,
    ink: ink.count,
    code: { x: x / dots, y: y / dots, side: side / dots },
    margin: Math.min(ink.left, ink.top, box.width - ink.right, box.height - ink.bottom) / dots,
    inkInQuietZone: inkWithin(4 * module - blur) - inkWithin(blur),
  };
}

/** Every place of every page in order, and the count of dark pixels that are on no label. */
export async function inspectSheets(pdf, { places }, dpi = 203) {
  const labels = [];
  let strayInk = 0;
  for (const page of pdf.pages) {
    const canvas = await page.raster(dpi);
    strayInk += inkIn(pixelsOf(canvas)).count;
    for (const place of places) labels.push(await inspect(canvas, place, dpi / 25.4));
  }
  for (const { ink } of labels) strayInk -= ink;
  return { labels, strayInk, values: labels.map(({ value }) => value) };
}
