import type { Readable } from 'node:stream';
import { wrongLength } from './content-range';

const BLOCK_BYTES = 4 * 1024 * 1024;

/** Ends with what had arrived if the connection is cut, and leaves it open for an answer when the reader stops early. */
async function* piecesOf(body: Readable): AsyncGenerator<Buffer> {
  try {
    yield* body.iterator({ destroyOnReturn: false });
  } catch {
    const unread = body.read() as Buffer | null;
    if (unread) yield unread;
  } finally {
    body.resume();
  }
}

/**
 * Regroups a body of `length` bytes into blocks, each worth one sync to disk. Two buffers take turns,
 * so one block can be stored while the next fills. What arrived before a cut is a block too.
 */
export async function* blocksOf(body: Readable, length: number): AsyncGenerator<Buffer> {
  let filling = Buffer.allocUnsafe(Math.min(length, BLOCK_BYTES));
  let spare = Buffer.allocUnsafe(Math.min(length - filling.length, BLOCK_BYTES));
  let filled = 0;
  let received = 0;

  for await (const piece of piecesOf(body)) {
    received += piece.length;
    if (received > length) throw wrongLength();
    for (let taken = 0; taken < piece.length;) {
      if (filled === filling.length) {
        yield filling;
        [filling, spare, filled] = [spare, filling, 0];
      }
      const copied = piece.copy(filling, filled, taken);
      filled += copied;
      taken += copied;
    }
  }

  const wasCut = !body.readableEnded;
  if (filled > 0 && (received === length || wasCut)) yield filling.subarray(0, filled);
  if (received < length) throw wrongLength();
}
