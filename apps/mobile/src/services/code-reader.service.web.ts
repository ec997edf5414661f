import { Asset } from 'expo-asset';
import { prepareZXingModule, readBarcodes, type ReaderOptions } from 'zxing-wasm/reader';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';
import type { ReadCodesInPhoto } from './device.types';

// Fetched from our own server, and at start, while there is a connection.
void prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoder).uri }, fireImmediately: true });

/** Without `Plain`, control characters come back spelled out. */
const QR_AS_WRITTEN: ReaderOptions = { formats: ['QRCode'], textMode: 'Plain', tryHarder: true, tryInvert: true };
const LONGEST_EDGE = 3000;

/** What one treatment of a worn or blurred picture misses, another often reads. */
export const TREATMENTS = [
  { scale: 1, binarizer: 'LocalAverage' },
  { scale: 0.6, binarizer: 'LocalAverage' },
  { scale: 1, binarizer: 'GlobalHistogram' },
] as const;
type Treatment = (typeof TREATMENTS)[number];

const canvas = document.createElement('canvas');

export async function readCodesIn(
  picture: CanvasImageSource,
  width: number,
  height: number,
  { scale, binarizer }: Treatment,
): Promise<string[]> {
  const fit = scale * Math.min(1, LONGEST_EDGE / Math.max(width, height));
  canvas.width = Math.ceil(width * fit);
  canvas.height = Math.ceil(height * fit);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('This browser cannot read pictures.');
  // Clear pixels would read as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(picture, 0, 0, canvas.width, canvas.height);
  const found = await readBarcodes(context.getImageData(0, 0, canvas.width, canvas.height), {
    ...QR_AS_WRITTEN,
    binarizer,
  });
  return found.map(({ text }) => text);
}

export const readCodesInPhoto: ReadCodesInPhoto = async (uri) => {
  const photo = Object.assign(new Image(), { src: uri });
  await photo.decode();
  for (const treatment of TREATMENTS) {
    const texts = await readCodesIn(photo, photo.naturalWidth, photo.naturalHeight, treatment);
    if (texts.length > 0) return texts;
  }
  return [];
};
