import { constants } from 'node:fs';
import { open } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Readable } from 'node:stream';
import { withFileArrived } from '@fleetlog/shared';
import type { Database } from '../database/tables';
import { makeFolder, syncFolder } from '../disk';
import { Refusal } from '../http/problems';
import { Entries } from '../sync/entries';
import { History } from '../sync/history';
import { storeInBlocks } from './blocks';
import type { ByteRange } from './content-range';
import type { FileLock } from './file-lock';
import { filePath, findFile, type StoredFile } from './files';

interface Receiver {
  mediaDir: string;
  lock: FileLock;
}

function requireOffset({ received_bytes }: StoredFile, offset: number): void {
  if (offset !== received_bytes) throw new Refusal('wrong-offset', undefined, { 'upload-offset': received_bytes });
}

async function writeDurably(path: string, offset: number, block: Buffer): Promise<void> {
  const isNew = offset === 0;
  if (isNew) await makeFolder(dirname(path));
  const handle = await open(path, constants.O_WRONLY | (isNew ? constants.O_CREAT | constants.O_TRUNC : 0));
  try {
    // Writing past the end would leave a hole of zeros in a file that looks whole.
    if (!isNew && (await handle.stat()).size < offset) throw new Error(`${path} is shorter than the database says.`);
    for (let written = 0; written < block.length;) {
      written += (await handle.write(block, written, block.length - written, offset + written)).bytesWritten;
    }
    await handle.datasync();
  } finally {
    await handle.close();
  }
  if (isNew) await syncFolder(dirname(path));
}

/** The team's lock settles a race with a push: either the push finds the file whole, or this finds its record. */
async function announceFile(transaction: Database, file: StoredFile): Promise<void> {
  const history = await History.lock(transaction, file.team_id);
  const records = await new Entries(transaction, file.team_id).recordsAwaiting(file.id);
  await history.append(records.map(({ entity, data }) => ({ entity, data: withFileArrived(data, file.id) })));
}

async function countBytes(transaction: Database, file: StoredFile, received_bytes: number): Promise<void> {
  await transaction
    .updateTable('files')
    .set({ received_bytes })
    .where('team_id', '=', file.team_id)
    .where('id', '=', file.id)
    .execute();
  if (received_bytes === file.size_bytes) await announceFile(transaction, file);
}

/** Of two senders at one offset only one writes. Bytes are counted once on disk, and never written again. */
function storeBlock({ lock, mediaDir }: Receiver, file: StoredFile, offset: number, block: Buffer): Promise<void> {
  return lock(file, async (transact) => {
    await transact(async (transaction) => requireOffset(await findFile(transaction, file.team_id, file.id), offset));
    await writeDurably(filePath(mediaDir, file), offset, block);
    await transact((transaction) => countBytes(transaction, file, offset + block.length));
  });
}

/** No lock is held while waiting for the network, so a stalled sender holds up nobody, its own retry included. */
export async function receiveRange(
  receiver: Receiver,
  file: StoredFile,
  range: ByteRange,
  body: Readable,
): Promise<void> {
  requireOffset(file, range.start);
  let offset = range.start;
  await storeInBlocks(body, range.length, async (block) => {
    await storeBlock(receiver, file, offset, block);
    offset += block.length;
  });
}
