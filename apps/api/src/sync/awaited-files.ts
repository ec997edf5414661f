import { withFileArrived, type Change } from '@fleetlog/shared';
import { inBatches } from '../database/batches';
import { Entries } from './entries';
import type { History } from './history';

/** Notes which records to revisit when a file completes. */
export async function noteAwaitedFiles({ transaction, team }: History, writes: Change[]): Promise<void> {
  const notes = writes.flatMap(({ entity, data }) =>
    entity === 'installation'
      ? data.awaitedFiles.map((file_id) => ({ team_id: team.id, file_id, record_id: data.id }))
      : [],
  );
  await inBatches(notes, (batch) =>
    transaction
      .insertInto('awaited_files')
      .values(batch)
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
}

/** The team's lock settles a race with a push: either the push finds the file whole, or this finds its note. */
export async function announceFile(history: History, fileId: string): Promise<void> {
  const { transaction, team } = history;
  const notes = await transaction
    .deleteFrom('awaited_files')
    .where('team_id', '=', team.id)
    .where('file_id', '=', fileId)
    .returning('record_id')
    .execute();
  const recordIds = notes.map(({ record_id }) => record_id);
  const records = await new Entries(transaction, team.id).withIds('installation', recordIds);
  await history.append(
    records
      .filter(({ data }) => !data.deletedAt && data.awaitedFiles.includes(fileId))
      .map(({ entity, data }) => ({ entity, data: withFileArrived(data, fileId) })),
  );
}
