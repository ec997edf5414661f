import type { Readable } from 'node:stream';
import { wrongLength } from './content-range';

const BLOCK_BYTES = 4 * 1024 * 1024;
const IDLE_BUFFERS = 4;

/** The collector is slow to free large buffers, so they are used again. */
const idle: Buffer[] = [];

function takeBuffer(wanted: number): Buffer {
  return wanted < BLOCK_BYTES ? Buffer.allocUnsafe(wanted) : (idle.pop() ?? Buffer.allocUnsafe(BLOCK_BYTES));
}

function giveBack(buffer: Buffer): void {
  if (buffer.length === BLOCK_BYTES && idle.length < IDLE_BUFFERS) idle.push(buffer);
}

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

/** Regroups a body of `length` bytes into two buffers by turns. What arrived before a cut is a block too. */
async function* blocksOf(body: Readable, length: number, [filling, spare]: [Buffer, Buffer]): AsyncGenerator<Buffer> {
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

/** Hands a body to `store` in order, in blocks that are each worth a sync to disk. One fills while another is stored. */
export async function storeInBlocks(
  body: Readable,
  length: number,
  store: (block: Buffer) => Promise<void>,
): Promise<void> {
  const buffers: [Buffer, Buffer] = [takeBuffer(length), takeBuffer(Math.max(0, length - BLOCK_BYTES))];
  let storing = Promise.resolve();
  try {
    for await (const block of blocksOf(body, length, buffers)) {
      await storing;
      storing = store(block);
      // A failure is met at the next await; until then it must not count as unhandled.
      storing.catch(() => {});
    }
  } finally {
    await storing.finally(() => buffers.forEach(giveBack));
  }
}
