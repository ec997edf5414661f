import { screen, waitFor } from '@testing-library/react-native';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import { printing } from './support/printing';
import { foundTeam, launchAs, press } from './support/phone';

const mockToDataURL = jest.fn();
jest.mock('react-native-svg/lib/commonjs/fabric/NativeSvgViewModule', () => ({
  default: { toDataURL: mockToDataURL },
}));

const isAndroid = Platform.OS === 'android';
const CODE = 'EQ-3f2a9c1e-7b4d-4e8a-9c05-d1e6f7a8b9c0';
const PNG_BYTES = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];

async function chooseSize(name) {
  await press(/^Label size/);
  await press(name, 'radio');
}

async function openLabel(unit = {}) {
  const admin = await foundTeam();
  await admin.addUnit({ name: 'Loader 7', qrValue: CODE, ...unit });
  await launchAs(admin);
  await press(/has a code/);
  await press('Print label');
  await chooseSize(/L7165/);
}

const nativeViews = (within, type) => within.findAll((node) => typeof node.type === 'string' && type.test(node.type));

test('"Print" makes a PDF of the stock\'s size in whole points, and prints that file', async () => {
  await openLabel();
  await press('Print');
  await waitFor(() => expect(printing.dialogs).toHaveLength(1));
  await chooseSize(/Brother/);
  await press('Print');
  await waitFor(() => expect(printing.dialogs).toHaveLength(2));

  const edgeToEdge = { margins: { top: 0, right: 0, bottom: 0, left: 0 }, textZoom: 100 };
  expect(printing.pdfs).toMatchObject([
    { width: 595, height: 842, ...edgeToEdge },
    { width: 283, height: 176, ...edgeToEdge },
  ]);
  expect(printing.dialogs.map(({ orientation, html, file }) => [orientation, html, file.name])).toEqual([
    ['portrait', undefined, 'Label-Loader-7.pdf'],
    ['landscape', undefined, 'Label-Loader-7.pdf'],
  ]);
  // Android's spooler may still be reading the first file when the second is made.
  expect(printing.dialogs.map(({ file }) => file.textSync())).toEqual(printing.pdfs.map(({ html }) => html));

  const [{ html }] = printing.pdfs;
  expect(html.includes('@page { margin: 0mm }')).toBe(isAndroid);
  // iOS would rescale a length in millimetres, and neither phone waits for a font or an image.
  expect(html).not.toMatch(/[1-9]\d*mm|@font-face|<im(g|age)/);
});

test('closing the print dialog is no error, and a failed job is shown', async () => {
  await openLabel();
  printing.outcome = 'cancelled';
  await press('Print');
  await waitFor(() => expect(printing.dialogs).toHaveLength(1));
  await screen.findByRole('button', { name: 'Print', disabled: false });
  expect(screen.queryByText(/did not complete/)).toBeNull();

  printing.outcome = 'failed';
  await press('Print');
  expect(await screen.findByText('Printing job encountered an error')).toBeOnTheScreen();
});

test('"Share PDF" offers a PDF whose name is the unit\'s, made safe', async () => {
  await openLabel({ name: '../Tipper #4: 50%?' });
  await press('Share PDF');
  await waitFor(() => expect(printing.shared).toMatchObject([{ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }]));
  const [{ file }] = printing.shared;
  expect(file.uri).toMatch(/\/outgoing\/[\w-]+\/Label-Tipper-4-50\.pdf$/);
  expect(file.textSync()).toContain('EQ-3f2a9c1e');
  expect(printing.dialogs).toEqual([]);
});

test('"Save image" asks for a full-size PNG in the platform\'s own units, and says so if none comes', async () => {
  await openLabel();
  mockToDataURL.mockImplementation((tag, size, answer) => answer());
  await press('Save image');
  await screen.findByText(/The image could not be made/);
  expect(mockToDataURL).toHaveBeenCalledTimes(1);
  expect(printing.shared).toEqual([]);

  mockToDataURL.mockImplementation((tag, size, answer) => answer(Buffer.from(PNG_BYTES).toString('base64')));
  await press('Save image');
  await waitFor(() => expect(printing.shared).toMatchObject([{ mimeType: 'image/png', UTI: 'public.png' }]));
  const [{ file }] = printing.shared;
  expect([file.name, [...file.bytesSync()]]).toEqual(['Label-Loader-7.png', PNG_BYTES]);

  const [, { width, height }] = mockToDataURL.mock.lastCall;
  const pixels = width * (isAndroid ? 1 : PixelRatio.get());
  expect([width % 1, height % 1]).toEqual([0, 0]);
  expect(pixels).toBeGreaterThanOrEqual(1200);
  expect(pixels).toBeLessThan(2400);
  // iOS fills the image only as far as the view itself reaches.
  const widths = nativeViews(screen.UNSAFE_root, /^RNSVGSvgView/).map(
    ({ props }) => StyleSheet.flatten(props.style).width,
  );
  expect(widths).toContain(pixels / PixelRatio.get());
});

test('the preview hands the phone each text as typed, in a font that it has', async () => {
  await openLabel({ name: 'A & B <7>', fleetNumber: '装载机 7' });
  const preview = screen.getByLabelText('Label preview');
  const texts = nativeViews(preview, /^RNSVGTSpan/).map(({ props }) => props.content);
  expect(texts).toEqual(expect.arrayContaining(['A & B <7>', '装载机 7', 'EQ-3f2a9c1e']));
  const families = nativeViews(preview, /^RNSVG/).flatMap(({ props }) => props.font?.fontFamily ?? []);
  expect([...new Set(families)]).toEqual(isAndroid ? ['sans-serif', 'monospace'] : ['Arial', 'Menlo']);
});

test('Android is asked to set Arabic as a whole line, so that its letters join', async () => {
  await openLabel({ name: 'حفارة' });
  const spans = nativeViews(screen.getByLabelText('Label preview'), /^RNSVGTSpan/);
  const wholeLines = spans.filter(({ props }) => props.inlineSize > 0).map(({ props }) => props.content);
  expect(wholeLines).toEqual(isAndroid ? ['حفارة'] : []);
});
