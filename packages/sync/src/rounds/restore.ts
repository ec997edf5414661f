import type { PullPage } from '@fleetlog/shared';
import { recordEdit } from '../actions/open-record';
import type { Api } from '../api/client';
import { isRecordItem, lineageOf, type Intent, type OutboxItem, type Refusal } from '../outbox/item';
import type { Replica } from '../replica';
import { SHELVES } from '../storage/keys';
import { DeviceLedger } from '../view/device-ledger';
import { isSameEdit, lostWork, versionToResendAt } from './lost-work';
import { bookmarkAfter } from './pull';

const RESTORED: Refusal = { code: 'server-restored', detail: 'The server was restored from a backup that lacks this.' };

async function pullEverything(api: Api): Promise<{ ledger: DeviceLedger; lastPage: PullPage }> {
  const ledger = new DeviceLedger();
  let page: PullPage | undefined;
  do {
    page = await api.pull({ since: page?.cursor });
    for (const change of page.changes) ledger.putPulled(change);
  } while (page.hasMore);
  return { ledger, lastPage: page };
}

function listLostWork(replica: Replica, restored: DeviceLedger): void {
  const { outbox, ledger, ports } = replica;
  const unsent = (intent: Intent): OutboxItem => ({ ...replica.itemFor(intent), refusal: RESTORED });

  // A pending edit that started from a lost version must not meet another history's copy with the same number.
  const recordItems = outbox.items().filter(isRecordItem);
  const carriedByOutbox = new Set<string>();
  for (const root of recordItems.filter(({ after }) => !after || !outbox.get(after))) {
    const { entityId, version } = root.edit;
    const [ours, theirs] = [ledger.records.get(entityId), restored.records.get(entityId)];
    if (version === 0 || (isSameEdit(ours, theirs) && version <= (theirs?.version ?? 0))) continue;
    const { all, latest } = lineageOf(root, recordItems);
    const startedFromOurs = ours?.version === version;
    const resendAt = startedFromOurs ? versionToResendAt(ours, theirs) : 0;
    outbox.exchange(
      all,
      latest.map(({ edit }) => unsent(recordEdit(entityId, edit.payload, resendAt))),
    );
    if (startedFromOurs) carriedByOutbox.add(entityId);
  }

  // A crash part-way through a restore has listed some of it already.
  const contentKey = ({ edit: { id, ...content } }: OutboxItem): string => JSON.stringify(content);
  const listed = new Set(outbox.items().map(contentKey));
  const lost = lostWork(ledger, restored, ports.user.id)
    .filter(({ entityId, op }) => op === 'delete' || !carriedByOutbox.has(entityId))
    .map(unsent);
  outbox.exchange(
    [],
    lost.filter((item) => !listed.has(contentKey(item))),
  );
}

function requireNoEditor({ openRecords }: Replica): void {
  if (openRecords.length > 0)
    throw new Error('The server was restored from a backup. Close the record to go on syncing.');
}

/** Starts again from a server that went back to a backup. The old rows stay on screen until the new ones are all here. */
export async function followRestoredServer(replica: Replica, api: Api): Promise<void> {
  requireNoEditor(replica);
  replica.answered.clear();
  const { ledger, lastPage } = await pullEverything(api);
  requireNoEditor(replica);

  const { cache, outbox, overlay, ports, events } = replica;
  const former = overlay.ledger;
  replica.rebase(() => {
    listLostWork(replica, ledger);
    overlay.ledger = ledger;
  });
  try {
    // The old cache is the only copy of the lost work until the outbox holds it.
    await outbox.flush();
  } catch (error) {
    replica.rebase(() => (overlay.ledger = former));
    throw error;
  }
  replica.receive([], bookmarkAfter(lastPage, ports.clock.now()), () =>
    SHELVES.forEach((shelf) => replica.rewrite(shelf)),
  );
  events.onReceived(ledger.all('installation'));
  await cache.commit();
}
