import { promisify } from 'node:util';
import { constants, crc32, deflateRaw } from 'node:zlib';

/** Level 6 makes a page 7% smaller, and takes 70% longer. */
export const GZIP_LEVEL = 3;

const HEADER = Buffer.from('1f8b08000000000000ff', 'hex');
/** A full page takes three of the four threads that Node has, which leaves one for uploads. */
const SLICE_BYTES = 352 * 1024;
const WINDOW_BYTES = 32 * 1024;

/**
 * One gzip stream, made on several threads, as pigz does it: compressing is most of what a page costs.
 * Each slice may refer back into the one before, and ends on a byte boundary so that the next can follow.
 */
export async function gzipInParallel(data: Buffer): Promise<Buffer> {
  const slices = Array.from({ length: Math.floor(data.length / SLICE_BYTES) + 1 }, (_, index) => {
    const [start, end] = [index * SLICE_BYTES, (index + 1) * SLICE_BYTES];
    return promisify(deflateRaw)(data.subarray(start, end), {
      level: GZIP_LEVEL,
      chunkSize: SLICE_BYTES / 2,
      dictionary: data.subarray(Math.max(0, start - WINDOW_BYTES), start),
      finishFlush: end > data.length ? constants.Z_FINISH : constants.Z_SYNC_FLUSH,
    });
  });
  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(crc32(data), 0);
  trailer.writeUInt32LE(data.length, 4);
  return Buffer.concat([HEADER, ...(await Promise.all(slices)), trailer]);
}
