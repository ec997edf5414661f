import type { PushResult, RejectionCode } from '@fleetlog/shared';
import type { Api } from '../api/client';
import { messageOf, notOurServer, usesAnAttempt } from '../api/failure';
import type { Attempts } from '../outbox/attempts';
import { firstBatchOf, independentItems, readyItems } from '../outbox/batch';
import { isRecordItem, lineageOf, startingFrom, type OutboxItem, type RecordItem } from '../outbox/item';
import type { Replica } from '../replica';
import { keepLosingEdit } from './unsynced-edit';

function setAside(item: OutboxItem, { code, detail = '' }: PushResult): OutboxItem {
  return { ...item, refusal: { code: code as RejectionCode, detail } };
}

function settleLostRecordEdit(replica: Replica, item: RecordItem, result: PushResult): void {
  const { outbox, ledger, ports, openRecords, held } = replica;
  // An editor is building on it. Sent again once that closes, it gets the same answer.
  if (openRecords.includes(item.edit.entityId)) return void held.set(item.edit.id, item.edit.entityId);

  const { all, latest } = lineageOf(item, outbox.items());
  const winner = result.changes?.find((change) => change.entity === 'installation')?.data;
  const successors = latest.flatMap((last): OutboxItem[] => {
    if (winner && !winner.deletedAt) {
      return keepLosingEdit(last.edit.payload, winner, ledger, ports.newId).map((intent) => replica.itemFor(intent));
    }
    const heir = startingFrom(last, item.edit.version);
    if (winner) return [setAside(heir, { ...result, code: 'deleted', detail: 'The record was deleted.' })];
    // A later edit may have mended what was wrong with this one, so it gets its own answer.
    return [last === item ? setAside(heir, result) : heir];
  });
  outbox.exchange(all, successors);
}

/** A unit whose code was refused is saved all the same, so only a record edit is lost to a conflict. */
function wasTaken(item: OutboxItem, { status }: PushResult): boolean {
  return status === 'applied' || (status === 'conflict' && !isRecordItem(item));
}

async function pushBatch(replica: Replica, api: Api, batch: OutboxItem[]): Promise<void> {
  const { results, mark } = await api.push(
    batch.map(({ edit }) => edit),
    replica.cache.bookmark.seen,
  );
  const lost: [OutboxItem, PushResult][] = [];
  batch.forEach((item, index) => {
    const result = results[index];
    if (result?.id !== item.edit.id) throw notOurServer();
    if (wasTaken(item, result)) replica.answered.add(result.id);
    else lost.push([item, result]);
  });

  const settle = (): void => {
    for (const [item, result] of lost) {
      if (isRecordItem(item)) settleLostRecordEdit(replica, item, result);
      else replica.outbox.exchange([item], [setAside(item, result)]);
    }
  };
  // Copies of units are left to the pull, which also confirms the edits that they already reflect.
  replica.receive(
    lost.flatMap(([, { changes }]) => changes ?? []),
    { seen: mark },
    lost.length > 0 ? settle : undefined,
  );
}

/** An item that was sent before it was stored would be made again, under a new id, after a crash. */
export function itemsToPush(replica: Replica, attempts: Attempts): Generator<OutboxItem> {
  const unstored = replica.outbox.unstoredItems();
  return readyItems(
    replica.waitingItems(),
    (item) => attempts.isDue(item.edit.id) && !unstored.has(item) && !replica.held.has(item.edit.id),
  );
}

/** Pushes all that may go. Returns the error that held some items up, if one did. */
export async function pushOutbox(
  replica: Replica,
  api: Api,
  attempts: Attempts,
  wasUnreachable: boolean,
): Promise<unknown> {
  const idsOf = (items: OutboxItem[]): string[] => items.map(({ edit }) => edit.id);
  for (let isTrial = wasUnreachable; ; isTrial = false) {
    // A full device must go on syncing, since that is what frees its room.
    const storageError = await replica.outbox.flush().catch((error: unknown) => error);
    const batch = firstBatchOf(itemsToPush(replica, attempts), isTrial);
    if (batch.length === 0) return storageError;
    try {
      await pushBatch(replica, api, batch);
    } catch (error) {
      if (!usesAnAttempt(error)) throw error;
      await attempts.use(idsOf(independentItems(batch)), messageOf(error));
      return error;
    }
    await attempts.forget(idsOf(batch));
  }
}
