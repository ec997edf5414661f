import { scanFromURLAsync, type BarcodeScanningResult } from 'expo-camera';
import type { ReadCodesInPhoto } from './device.types';

/** Android's `data` is a shortened display value, and its `raw` is the word "null" for a code with no text. iOS has only `data`. */
export function textsOf(results: BarcodeScanningResult[]): string[] {
  return results.flatMap(({ raw, data }) => (raw === 'null' ? [] : (raw ?? data ?? [])));
}

export const readCodesInPhoto: ReadCodesInPhoto = async (uri) => textsOf(await scanFromURLAsync(uri, ['qr']));
