import { expect } from '@playwright/test';
import { photo } from './media';

export const UNIT = 'Loader 7';
export const TITLE = 'Reversing camera';
export const AT_THE_PIT = {
  permissions: ['geolocation'],
  geolocation: { latitude: -23.35912, longitude: 119.73561, accuracy: 6 },
};

/** From the Equipment list to a new record in the editor. */
export async function startRecord(device, fields = { Title: TITLE, 'Site name': 'North pit' }) {
  await device.row(UNIT).click();
  await device.tap('New installation');
  await device.fill(fields);
}

export async function addDetail(device, label, value) {
  await device.tap('Add detail');
  await device.field('Label').last().fill(label);
  await device.field('Value').last().fill(value);
}

export function tiles(device) {
  return device.page.getByRole('button', { name: /^(Photo|Video) \d/ });
}

export async function addFirstStep(device, ...files) {
  await device.tap('Add step');
  await device.pick('Choose from gallery', ...files);
  await expect(tiles(device)).toHaveCount(files.length);
}

/** The team's only record, once the server's copy has these fields. */
export async function recordOnServer(member, fields) {
  await expect.poll(() => member.rows('installation'), { timeout: 60_000 }).toMatchObject([fields]);
  return (await member.rows('installation'))[0];
}

/** From the Equipment list to the detail screen of a record that the server calls submitted. */
export async function submitRecord(device, files = [photo('bracket.jpg')]) {
  await startRecord(device);
  await addFirstStep(device, ...files);
  await device.tap('Submit');
  await device.row(`${TITLE}, Submitted`).click();
}

/** From the Equipment list. */
export async function openRecord(device, title = TITLE, unit = UNIT) {
  await device.row(unit).click();
  await device.row(title).click();
}

/** The pixel widths of the pictures that have loaded inside this part of a page. */
export function pictureWidths(locator) {
  return locator.locator('img').evaluateAll((images) => images.map(({ naturalWidth }) => naturalWidth));
}

/** Makes every write to the browser's storage fail, as on a full disk, or work again. */
export function setDiskFull(device, isFull) {
  return device.page.evaluate((full) => {
    window.realPut ??= IDBObjectStore.prototype.put;
    const refuse = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
    IDBObjectStore.prototype.put = full ? refuse : window.realPut;
  }, isFull);
}

/** Calls a method of one of the app's IndexedDB stores from outside the app. */
export function inStorage(device, database, method, ...parameters) {
  return device.page.evaluate(
    async ([name, call, values]) => {
      const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const opened = await done(indexedDB.open(name));
      return done(
        opened
          .transaction('values', 'readwrite')
          .objectStore('values')
          [call](...values),
      );
    },
    [database, method, parameters],
  );
}
