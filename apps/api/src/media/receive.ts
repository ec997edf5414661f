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
import { blocksOf } from './blocks';
import type { ByteRange } from './content-range';
import { filePath, findFile, type MediaStore, type StoredFile } from './files';

function wrongOffset(file: StoredFile): Refusal {
  return new Refusal('wrong-offset', undefined, { 'upload-offset': file.received_bytes });
}

async function writeDurably(path: string, offset: number, block: Buffer): Promise<void> {
  const isNew = offset === 0;
  if (isNew) await makeFolder(dirname(path));
  const handle = await open(path, constants.O_WRONLY | (isNew ? constants.O_CREAT | constants.O_TRUNC : 0));
  try {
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

/**
 * Moving the count locks the file's row, so of two senders at one offset, on any servers, only one writes.
 * The count commits after the bytes are on disk, and counted bytes are never written again.
 */
function storeBlock(
  { database, mediaDir }: MediaStore,
  file: StoredFile,
  offset: number,
  block: Buffer,
): Promise<void> {
  const received_bytes = offset + block.length;
  return database.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('files')
      .set({ received_bytes })
      .where('team_id', '=', file.team_id)
      .where('id', '=', file.id)
      .where('received_bytes', '=', offset)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) throw wrongOffset(await findFile(transaction, file.team_id, file.id));

    await writeDurably(filePath(mediaDir, file), offset, block);
    if (received_bytes === file.size_bytes) await announceFile(transaction, file);
  });
}

/** No lock is held while waiting for the network, so a stalled sender holds up nobody, its own retry included. */
export async function receiveRange(
  store: MediaStore,
  file: StoredFile,
  range: ByteRange,
  body: Readable,
): Promise<void> {
  if (range.start !== file.received_bytes) throw wrongOffset(file);
  let offset = range.start;
  let storing = Promise.resolve();
  try {
    for await (const block of blocksOf(body, range.length)) {
      await storing;
      storing = storeBlock(store, file, offset, block);
      // A failure is met at the next await; until then it must not count as unhandled.
      storing.catch(() => {});
      offset += block.length;
    }
  } finally {
    await storing;
  }
}
