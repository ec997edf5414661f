import { isGeneratedCode } from '@fleetlog/shared';
import { create, type QRCode } from 'qrcode';

/** In modules, on each side. */
export const QUIET_ZONE = 4;

/** A code as it is drawn. */
export interface QrSymbol {
  /** Modules on a side, without the quiet zone. */
  size: number;
  /** SVG path data for the dark modules, one unit to a module. */
  outline: string;
}

/** Half of a surrogate pair has no UTF-8 form, so its symbol holds some other value. */
export function isEncodable(value: string): boolean {
  return !/\p{Cs}/u.test(value);
}

const FOR_MUD = { errorCorrectionLevel: 'H' } as const;

/**
 * Trying all eight masks takes five times as long as the rest of the encoding. A generated value is random
 * already, and no mask reads better under mud, so it gets the one that the standard scores best on average.
 * As one run of bytes, every generated value also has the same size.
 */
function encode(value: string): QRCode {
  if (!isGeneratedCode(value) && isEncodable(value)) return create(value, FOR_MUD);
  return create([{ mode: 'byte', data: new TextEncoder().encode(value) }], { ...FOR_MUD, maskPattern: 2 });
}

export function symbolOf(value: string): QrSymbol {
  const { size, data } = encode(value).modules;
  // One path, so that no renderer leaves hairlines between modules. Each run is placed from the one before it.
  const runs: string[] = [];
  let lastX = 0;
  let lastY = 0;
  for (let y = 0; y < size; y++) {
    for (let x = 0; x < size; x++) {
      const start = x;
      while (x < size && data[y * size + x]) x++;
      if (x === start) continue;
      runs.push(`m${start - lastX} ${y - lastY}h${x - start}v1h${start - x}z`);
      lastX = start;
      lastY = y;
    }
  }
  return { size, outline: runs.join('') };
}
