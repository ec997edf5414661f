import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from './support/fixtures';

const folder = process.env.QR_PHOTOS;
const TOO_LONG = 'too long';
const LOOKS_PER_PICTURE = 12;

/** What the app made of the picture before the camera: a unit's name, a refusal, "Unknown code" or nothing. */
async function outcomeOf(phone, vibrationsBefore) {
  const giveUpAt = LOOKS_PER_PICTURE + (await phone.page.evaluate(() => window.camera.looks));
  await phone.page.waitForFunction(
    ([looks, vibrations]) => window.camera.looks > looks || window.camera.vibrations > vibrations,
    [giveUpAt, vibrationsBefore],
  );
  if ((await phone.page.evaluate(() => window.camera.vibrations)) === vibrationsBefore) return undefined;

  const opened = phone.page.getByRole('heading', { name: /^(Unit \d+|Unknown code)$/ });
  await expect(opened.or(phone.text('This code is too long'))).toBeVisible();
  if (!(await opened.isVisible())) return TOO_LONG;
  const name = await opened.textContent();
  await phone.tap('Back');
  return name;
}

test('at least 45 of 52 real pictures open the right unit through the camera, and none a wrong one', async ({
  admin,
  openDevice,
}) => {
  test.skip(!folder, 'QR_PHOTOS names no folder of pictures with an answers.json.');
  test.setTimeout(600_000);
  const answers = Object.entries(JSON.parse(readFileSync(join(folder, 'answers.json'), 'utf8')));
  const texts = [...new Set(answers.map(([, text]) => text).filter((text) => text.length <= 200))];
  await admin.addUnits(texts.map((qrValue, index) => ({ name: `Unit ${index}`, qrValue })));
  const phone = await openDevice(admin);
  await phone.goOffline();
  await phone.openTab('Scan QR');

  const unread = [];
  for (const [file, text] of answers) {
    await phone.lookAway();
    const vibrations = await phone.page.evaluate(() => window.camera.vibrations);
    await phone.show(readFileSync(join(folder, file)));
    const outcome = await outcomeOf(phone, vibrations);
    // Where a picture's text is not its listed answer, "Unknown code" is right, though it does not count.
    if (outcome && outcome !== 'Unknown code')
      expect(outcome, file).toBe(texts.includes(text) ? `Unit ${texts.indexOf(text)}` : TOO_LONG);
    else unread.push(outcome ? `${file} (${outcome})` : file);
  }
  console.log(`Read ${answers.length - unread.length} of ${answers.length} pictures. Unread: ${unread.join(', ')}`);
  expect(answers.length - unread.length).toBeGreaterThanOrEqual(45);
});
