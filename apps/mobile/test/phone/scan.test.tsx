import { act, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Linking, Platform, Vibration } from 'react-native';
import { camera } from './support/camera';
import { foundTeam, launchAs, press, setAppState } from './support/phone';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';
const PLATE = 'MEBKM:TITLE:WL-950;URL:https://parts.example.com/8841207;;';
/** What Android's decoder makes of `PLATE` for display. */
const DISPLAY_VALUE = 'https://parts.example.com/8841207';

function resultFor(text, androidType) {
  const place = { cornerPoints: [], bounds: { origin: { x: 40, y: 90 }, size: { width: 120, height: 120 } } };
  if (!isAndroid) return { ...place, type: 'qr', data: text };
  return { ...place, type: androidType, data: text === PLATE ? DISPLAY_VALUE : text, raw: text, extra: {} };
}

async function cameraView() {
  await waitFor(() => expect(camera.views.size).toBe(1));
  await screen.findByText('Point at a label');
  return [...camera.views][0];
}

function read(view, ...texts) {
  return act(async () => texts.forEach((text) => view.onBarcodeScanned({ nativeEvent: resultFor(text, 'qr') })));
}

function pause(milliseconds) {
  return act(() => new Promise((resolve) => setTimeout(resolve, milliseconds)));
}

async function openScanner() {
  const admin = await foundTeam();
  await admin.addUnits([
    { name: 'Loader 7', qrValue: PLATE },
    { name: 'Truck 12', qrValue: DISPLAY_VALUE },
    { name: 'Shunter 3' },
  ]);
  await launchAs(admin);
  await press('Scan QR', 'tab');
  return admin;
}

const heading = (name) => screen.findByRole('heading', { name });

beforeEach(() => jest.spyOn(Vibration, 'vibrate').mockClear());

test("a scan opens the unit that has the code's whole text, and stops the camera", async () => {
  await openScanner();
  const view = await cameraView();
  expect(view.barcodeScannerSettings).toEqual({ barcodeTypes: ['qr'] });
  expect(view.autoFocus).not.toBe('on');

  await read(view, PLATE);
  await heading('Loader 7');
  expect(camera.views.size).toBe(0);
});

test('two reads 100 ms apart open one screen, with one vibration', async () => {
  await openScanner();
  const view = await cameraView();
  await read(view, PLATE);
  await pause(100);
  await read(view, DISPLAY_VALUE);
  await pause(100);

  await heading('Loader 7');
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  await press('Back');
  await heading('Scan QR');
});

test('a label still in view on coming back does not reopen, until the camera has looked away', async () => {
  await openScanner();
  await read(await cameraView(), PLATE);
  await press('Back');
  await waitFor(() => expect(camera.views.size).toBe(1));
  const [view] = camera.views;
  await read(view, PLATE);
  await screen.findByRole('button', { name: 'Read the same label again' });

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Read the same label again' })).toBeNull());
  await read(view, PLATE);
  await heading('Loader 7');
});

test('an unknown code is linked, and the server stores its whole text', async () => {
  const admin = await openScanner();
  await read(await cameraView(), 'MODEL SH-3\r\nS/N 77\r\n');
  await heading('Unknown code');
  await press('Link to existing unit');
  await press(/Shunter 3/);
  await heading('Shunter 3');
  await waitFor(async () => expect(await admin.codes()).toMatchObject({ 'Shunter 3': 'MODEL SH-3\r\nS/N 77' }));
});

test('codes reported from one frame are offered, and none opens by itself', async () => {
  await openScanner();
  await read(await cameraView(), PLATE, DISPLAY_VALUE);
  await heading('Several codes. Which one?');
  await press(/Truck 12/);
  await heading('Truck 12');
});

test('torch and zoom reach the camera', async () => {
  await openScanner();
  expect(await cameraView()).toMatchObject({ enableTorch: false, zoom: 0 });
  await press('Torch');
  await press('Zoom');
  const { enableTorch, zoom } = await cameraView();
  expect(enableTorch).toBe(true);
  expect(isAndroid ? zoom * 8 : 120 ** zoom).toBeCloseTo(2);
});

test('after deny, grant in Settings and return, the scanner works', async () => {
  Object.assign(camera, { permission: 'undetermined', answer: 'denied' });
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openScanner();
  await screen.findByText('Camera access is off');
  expect(screen.getByLabelText('Type a code')).toBeOnTheScreen();
  expect(camera.views.size).toBe(0);

  await press('Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await setAppState('background');
  camera.permission = 'granted';
  await setAppState('active');

  await read(await cameraView(), PLATE);
  await heading('Loader 7');
  expect(camera.prompts).toBe(1);
});

test('a camera that fails to start says so, and can be tried again', async () => {
  await openScanner();
  const view = await cameraView();
  await act(async () => view.onMountError({ nativeEvent: { message: 'Camera component could not be rendered' } }));
  await screen.findByText('The camera did not start');
  await press('Try again');
  await read(await cameraView(), PLATE);
  await heading('Loader 7');
});

test('the camera stops while the app is in the background', async () => {
  await openScanner();
  await cameraView();
  await setAppState('background');
  expect(camera.views.size).toBe(0);
});

test('a photo is read whatever type its result is given', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///cache/plate.heic' }] });
  await openScanner();
  await press('Scan from a photo');
  await screen.findByText(/No QR code was found in that photo/);

  camera.codesInPhoto = [resultFor(PLATE, 256)];
  await press('Scan from a photo');
  await heading('Loader 7');
});
