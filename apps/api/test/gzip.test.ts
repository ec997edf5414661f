import { gunzipSync } from 'node:zlib';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { gzipInParallel } from '../src/http/gzip';

test('data of any length, at the edge of a slice too, unzips to itself', async () => {
  const atAnEdge = fc.tuple(fc.nat(3), fc.nat(2)).map(([slices, past]) => Math.max(0, slices * 352 * 1024 + past - 1));
  const pattern = fc.uint8Array({ minLength: 1, maxLength: 40_000, size: 'max' });
  const roundTrips = fc.asyncProperty(fc.oneof(fc.nat(1_500_000), atAnEdge), pattern, async (length, repeated) => {
    const data = Buffer.alloc(length, repeated);
    expect(gunzipSync(await gzipInParallel(data)).equals(data)).toBe(true);
  });
  await fc.assert(roundTrips, { seed: 2, numRuns: 80 });
});
