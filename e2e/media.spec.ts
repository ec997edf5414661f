import { truncateSync, writeFileSync } from 'node:fs';
import { expect, test } from './support/fixtures';
import { clip, fileOnServer, heldUpright, padded, photo, RED } from './support/media';
import { canvasOf } from './support/pdf';
import { addFirstStep, inStorage, recordOnServer, startRecord, tiles, TITLE, UNIT } from './support/records';

const MIB = 2 ** 20;

test.beforeEach(({ admin }) => admin.addUnit({ name: UNIT }));

test('a photo is turned upright and shrunk to 2048 pixels, and a small one is not enlarged', async ({
  admin,
  openDevice,
}) => {
  const phone = await openDevice(admin);
  const large = photo('large.jpg', RED, { width: 4000, height: 3000 });
  await startRecord(phone);
  await addFirstStep(phone, large, heldUpright(large), photo('small.jpg'));
  await phone.tap('Submit');

  const sizes = [
    { width: 2048, height: 1536 },
    { width: 1536, height: 2048 },
    { width: 640, height: 480 },
  ];
  const { steps } = await recordOnServer(admin, { status: 'submitted', steps: [{ media: sizes }] });
  const stored = await Promise.all(steps[0].media.map(({ id }) => fileOnServer(admin, id).then(canvasOf)));
  expect(stored.map(({ width, height }) => ({ width, height }))).toEqual(sizes);
});

test('files that are too long, too large, empty or unreadable are named, and the rest are kept', async ({
  admin,
  openDevice,
}, testInfo) => {
  const phone = await openDevice(admin);
  const files = [
    photo('first.jpg'),
    await clip(phone.page, 'long.webm', 121),
    await clip(phone.page, 'huge.webm', 10),
    { name: 'empty.jpg', buffer: '' },
    { name: 'torn.jpg', buffer: 'not a picture' },
    { name: 'torn.mp4', buffer: 'not a video' },
    { name: 'notes.txt', buffer: 'Torque: 45 Nm' },
    await clip(phone.page, 'two minutes.webm', 120),
  ];
  for (const { name, buffer } of files) writeFileSync(testInfo.outputPath(name), buffer);
  truncateSync(testInfo.outputPath('huge.webm'), 200 * MIB + 1);
  await startRecord(phone);
  await phone.goOffline();
  await phone.tap('Add step');
  await phone.pick('Choose from gallery', ...files.map(({ name }) => testInfo.outputPath(name)));

  await expect(tiles(phone)).toHaveCount(2);
  await expect(phone.page.getByRole('alert')).toContainText(`
    Not added: long.webm. It runs for 2:01, and a video can be at most 120 seconds.
    Not added: huge.webm. It is 201 MB, and a video can be at most 200 MB.
    Not added: empty.jpg. The file is empty or missing.
    Not added: torn.jpg, torn.mp4, notes.txt. It cannot be read as a photo or video.`);
  // The app has its own copy by now, whatever becomes of the user's.
  truncateSync(testInfo.outputPath('two minutes.webm'));
  await phone.tap('Submit');
  await phone.reconnect();
  const media = [{ kind: 'photo' }, { kind: 'video', durationS: 120, width: 320, height: 240 }];
  await recordOnServer(admin, { status: 'submitted', steps: [{ media }] });
});

test('a record takes 60 items, and names the one too many', async ({ admin, openDevice }) => {
  const phone = await openDevice(admin);
  await phone.goOffline();
  await startRecord(phone);
  await phone.tap('Add step');
  const photos = Array.from({ length: 61 }, (_, n) => photo(`${n + 1}.jpg`, RED, { width: 40, height: 30 }));
  await phone.pick('Choose from gallery', ...photos);

  await expect(phone.text('Not added: 61.jpg. A record holds at most 60')).toBeVisible({ timeout: 60_000 });
  await expect(phone.button('Take photo')).toHaveCount(0);
  await phone.tap('Submit');
  await expect(phone.row(TITLE)).toHaveAccessibleName(/60 media items/);
});

test('an upload cut by a reload resumes where the server is, and ends byte for byte the same', async ({
  admin,
  openDevice,
}, testInfo) => {
  const phone = await openDevice(admin);
  const video = padded(await clip(phone.page, 'test run.webm', 30), 3 * MIB);
  writeFileSync(testInfo.outputPath(video.name), video.buffer);
  const starts = [];
  await phone.context.route(/\/media\//, (route) => {
    const [, start, total] = /(\d+)-\d+\/(\d+)/.exec(route.request().headers()['content-range']) ?? [];
    const isSecondChunk = Number(total) === video.buffer.length && starts.push(Number(start)) === 2;
    if (!isSecondChunk) return route.continue();
  });
  await startRecord(phone);
  await addFirstStep(phone, testInfo.outputPath(video.name));
  await phone.tap('Submit');
  await phone.row(`${TITLE}, Waiting for uploads`).click();
  await expect.poll(() => starts).toHaveLength(2);
  const percent = String(Math.floor((100 * starts[1]) / video.buffer.length));
  await expect(phone.page.getByRole('progressbar', { name: 'Uploading' })).toHaveAttribute('aria-valuenow', percent);

  await phone.page.reload();
  const { steps } = await recordOnServer(admin, { status: 'submitted' });
  expect(starts[2]).toBe(starts[1]);
  expect(video.buffer.equals(await fileOnServer(admin, steps[0].media[0].id))).toBe(true);
});

test('a file that has gone from the device is named as failed, and the rest can be submitted', async ({
  admin,
  openDevice,
}) => {
  const phone = await openDevice(admin);
  await phone.context.route(/\/media/, (route) => route.abort());
  await startRecord(phone);
  await addFirstStep(phone, photo('before.jpg'), photo('after.jpg'));
  await phone.tap('Submit');
  const [kept, lost] = (await recordOnServer(admin, { submitRequested: true })).steps[0].media;
  await inStorage(phone, `fleetlog-media/${admin.team.id}/${admin.user.id}`, 'delete', lost.id);
  await phone.context.unrouteAll();
  await phone.reconnect();

  await phone.row(`${TITLE}, Waiting for uploads`).click();
  await expect(phone.text(/Photo 1\.2 was not uploaded\. .*missing on this device/)).toBeVisible();
  await phone.tap('Edit', 'Remove Photo 1.2', 'Remove', 'Save');
  await recordOnServer(admin, { status: 'submitted', steps: [{ media: [kept] }] });
});

test("a browser's recording stops by itself at 120 s, and leaving keeps one that is running", async ({
  admin,
  openDevice,
}) => {
  const phone = await openDevice(admin);
  await phone.goOffline();
  await phone.page.clock.install();
  await startRecord(phone);
  await phone.tap('Add step', 'Record video', 'Start recording');
  const isUnderWay = phone.text(/Recording 0:(0[2-9]|[1-5]\d) of 2:00/);
  await expect(isUnderWay).toBeVisible();
  await phone.page.clock.fastForward(60_000);
  await expect(phone.text(/Recording 1:\d\d of 2:00/)).toBeVisible();
  await phone.page.clock.fastForward(60_000);
  await expect(phone.page.getByRole('img', { name: 'Video 1.1' })).toBeVisible();

  await phone.tap('Start recording');
  await expect(isUnderWay).toBeVisible();
  await phone.tap('Back');
  await expect(tiles(phone)).toHaveCount(2);
  expect(await phone.page.evaluate(() => window.camera.isOn())).toBe(false);
});

test('with the camera refused, the gallery is offered instead', async ({ admin, openDevice }) => {
  const phone = await openDevice(admin);
  await phone.page.evaluate(() => (window.camera.refusal = 'NotAllowedError'));
  await startRecord(phone);
  await phone.tap('Add step', 'Take photo');
  await expect(phone.text('Camera access is off')).toBeVisible();
  await phone.pick('Choose from gallery', photo('bracket.jpg'));
  await phone.tap('Done', 'Submit');
  await recordOnServer(admin, { status: 'submitted' });
});
