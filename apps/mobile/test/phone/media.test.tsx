import { act, fireEvent, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { cacheFile, media, pictureFile } from './support/media';
import { camera } from './support/camera';
import { press, setAppState } from './support/phone';
import { recordOnServer, startRecord } from './support/records';

const { now } = performance;
const isIos = Platform.OS === 'ios';
const FOOTAGE = Uint8Array.from({ length: 2_500_000 }, (_, index) => index % 251);

/** Gives the native view a recorder. `film(seconds)` lets that much time pass. */
function loadRecorder() {
  const recorder = { calls: [], finish: undefined };
  let skipped = 0;
  performance.now = () => now.call(performance) + skipped;
  camera.methods = {
    record(options) {
      recorder.calls.push(options);
      if (!isIos && ![...camera.views][0].mute && camera.microphonePermission !== 'granted') {
        return Promise.reject(new Error('Missing permissions: android.permission.RECORD_AUDIO'));
      }
      return new Promise(
        (resolve) => (recorder.finish = () => resolve({ uri: cacheFile(isIos ? 'mov' : 'mp4', FOOTAGE) })),
      );
    },
    stopRecording: () => recorder.finish(),
  };
  const film = (seconds) =>
    act(async () => {
      skipped += seconds * 1000;
      if (seconds >= recorder.calls.at(-1).maxDuration) recorder.finish();
    });
  return { calls: recorder.calls, film };
}

afterEach(() => void (performance.now = now));

async function submitted(admin) {
  await press('Submit');
  return (await recordOnServer(admin, { status: 'submitted' })).steps[0].media;
}

function download({ address, token }, id) {
  return fetch(`${address}/media/${id}`, { headers: { Authorization: `Bearer ${token}` } });
}

function evictCache() {
  for (const entry of new Directory(Paths.cache).list()) entry.delete();
}

test('12. Video limit', async () => {
  const { calls, film } = loadRecorder();
  const admin = await startRecord();
  await press('Record video');
  await press('Start recording');
  await screen.findByRole('button', { name: 'Stop recording' });
  expect([...camera.views]).toMatchObject([{ mode: 'video', videoQuality: '720p', videoBitrate: 5e6, mute: false }]);
  expect(calls).toMatchObject([{ maxDuration: 120, codec: 'avc1' }]);

  await film(120);
  await screen.findByRole('img', { name: 'Video 1.1' });
  await screen.findByRole('button', { name: 'Start recording' });
  evictCache();
  await press('Done');
  const [clip] = await submitted(admin);
  expect(clip).toMatchObject({ kind: 'video', durationS: 120, width: 1280, thumbnailId: expect.any(String) });
  const stored = await download(admin, clip.id);
  expect(stored.headers.get('content-type')).toBe(isIos ? 'video/quicktime' : 'video/mp4');
  expect(Buffer.from(await stored.arrayBuffer()).equals(FOOTAGE)).toBe(true);

  await press(/^Reversing camera,/);
  await press('Video 1.1');
  const { uri } = (await screen.findByTestId('video-player')).props.player.source;
  expect([uri.startsWith(Paths.document.uri), new File(uri).extension]).toEqual([true, isIos ? '.mov' : '.mp4']);
});

test('a double tap starts one recording, and leaving the screen or the app keeps the clip so far', async () => {
  const { calls, film } = loadRecorder();
  const admin = await startRecord();
  await press('Record video');
  const start = await screen.findByRole('button', { name: 'Start recording', disabled: false });
  await act(async () => [start, start].forEach((button) => fireEvent.press(button)));
  expect(calls).toHaveLength(1);
  await film(30);
  await setAppState('background');
  await screen.findByRole('img', { name: 'Video 1.1' });
  await setAppState('active');

  await press('Start recording');
  await press('Back');
  const clips = await submitted(admin);
  expect(clips).toHaveLength(2);
  expect(clips[0].durationS).toBeGreaterThanOrEqual(30);
  expect(camera.views.size).toBe(0);
});

test('with the microphone refused a video is silent, and the gallery is offered', async () => {
  loadRecorder();
  await startRecord();
  Object.assign(camera, { microphonePermission: 'undetermined', answer: 'denied' });
  await press('Record video');
  await screen.findByText(/Microphone access is off/);
  expect(screen.getByRole('button', { name: 'Choose from gallery' })).toBeOnTheScreen();
  await press('Start recording');
  await press('Stop recording');
  await screen.findByRole('img', { name: 'Video 1.1' });
});

test('a recording that yields no frame is kept all the same', async () => {
  loadRecorder();
  media.hasFrames = false;
  const admin = await startRecord();
  for (const name of ['Record video', 'Start recording', 'Done']) await press(name);
  expect(await submitted(admin)).toMatchObject([{ kind: 'video', sizeBytes: FOOTAGE.length }]);
});

test('with the camera refused, the gallery is offered instead', async () => {
  await startRecord();
  camera.permission = 'denied';
  media.picks = [{ type: 'image', uri: pictureFile({ width: 800, height: 600 }) }];
  await press('Take photo');
  await screen.findByText('Camera access is off');
  await press('Choose from gallery');
  await screen.findByRole('img', { name: 'Photo 1.1' });
  expect(camera.views.size).toBe(0);
});

test('a photo is stored at 2048 pixels and quality 0.8, leaves no copy behind, and asks for no microphone', async () => {
  camera.methods = { takePicture: async () => ({ uri: pictureFile({ width: 3024, height: 4032 }) }) };
  camera.microphonePermission = 'undetermined';
  const admin = await startRecord();
  evictCache();
  await press('Take photo');
  await screen.findByText('Step 1: 0 items');
  await press('Take photo');
  await screen.findByRole('img', { name: 'Photo 1.1' });
  expect([camera.prompts, media.held.size, new Directory(Paths.cache).list()]).toEqual([0, 0, []]);

  await press('Done');
  const [{ id, thumbnailId }] = await submitted(admin);
  expect(await (await download(admin, id)).json()).toEqual({
    width: 1536,
    height: 2048,
    format: 'jpeg',
    compress: 0.8,
  });
  expect(await (await download(admin, thumbnailId)).json()).toMatchObject({ width: 270, height: 360 });
});

test('picks are checked against the files themselves, and those refused are named', async () => {
  const admin = await startRecord();
  const video = (fileName, duration, bytes = FOOTAGE) => ({
    type: 'video',
    fileName,
    duration,
    uri: cacheFile('mp4', bytes),
  });
  media.picks = [
    { type: 'image', mimeType: 'image/heic', width: 0, uri: pictureFile({ width: 900, height: 600 }, 'heic') },
    video('long.mp4', 185_000),
    video('huge.mp4', 60_000, new Uint8Array(200 * 2 ** 20 + 1)),
    { ...video('old.avi', 5000), mimeType: 'video/avi' },
    { type: 'image', fileName: 'torn.jpg', uri: cacheFile('jpg', 'not a picture') },
    { type: null, uri: 'content://media/7' },
    video('short.mp4', 8500),
  ];
  await press('Choose from gallery');
  await screen.findByRole('button', { name: 'Video 1.2' });
  const named = /long\.mp4.*3:05.*huge\.mp4.*201 MB.*old\.avi.*format.*torn\.jpg.*cannot be read.*Item 6.*missing/;
  expect(screen.getByText(named)).toBeOnTheScreen();
  expect(media.held.size).toBe(0);
  expect(media.pickerOptions.videoExportPreset).toBe(
    jest.requireActual('expo-image-picker').VideoExportPreset.H264_1280x720,
  );
  evictCache();

  const kept = await submitted(admin);
  expect(kept).toMatchObject([
    { width: 900, height: 600 },
    { durationS: 8.5, sizeBytes: FOOTAGE.length },
  ]);
  expect((await download(admin, kept[0].id)).headers.get('content-type')).toBe('image/jpeg');
});
