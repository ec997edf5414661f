import type { PullPage } from '@fleetlog/shared';
import type { Api } from '../api/client';
import { isRecordItem, lineageOf, startingFrom, type OutboxItem, type Refusal } from '../outbox/item';
import type { Replica } from '../replica';
import { SHELVES } from '../storage/keys';
import { Overlay } from '../view/overlay';
import { LostWork, versionToResendAt } from './lost-work';
import { bookmarkAfter } from './pull';

const RESTORED: Refusal = { code: 'server-restored', detail: 'The server was restored from a backup that lacks this.' };

async function pullEverything(api: Api, { ledger }: Overlay): Promise<PullPage> {
  let page: PullPage | undefined;
  do {
    page = await api.pull({ since: page?.cursor });
    for (const change of page.changes) ledger.putPulled(change);
  } while (page.hasMore);
  return page;
}

function workKey({ edit: { id, ...content } }: OutboxItem): string {
  return JSON.stringify(content);
}

/** Lost work is older than all that the outbox holds, and goes ahead of it. */
function listLostWork(replica: Replica, restored: Overlay): void {
  const { outbox, overlay, ports } = replica;
  const lost = new LostWork(overlay, restored, outbox.items(), ports.user.id).edits();
  const firstPosition = (outbox.items()[0]?.position ?? 0) - lost.length;
  // A crash part-way through a restore has listed some of it already.
  const listed = new Map(outbox.items().map((item) => [workKey(item), item]));
  const items = lost.flatMap(({ intent, ...marks }, index) => {
    const fresh = { ...replica.itemFor(intent), ...marks, refusal: RESTORED };
    const item = listed.get(workKey(fresh)) ?? fresh;
    return item.refusal ? { ...item, position: firstPosition + index } : [];
  });
  outbox.exchange([], items);
}

/** An edit that started from a lost version must not meet another history's copy with the same number. */
function rebaseRecordEdits({ outbox, overlay, ports }: Replica, restored: Overlay): void {
  const recordItems = outbox.items().filter(isRecordItem);
  for (const root of recordItems.filter(({ after }) => !after || !outbox.get(after))) {
    const { entityId, version } = root.edit;
    const theirs = restored.confirmed('installation', entityId);
    const knownUpTo = root.knownUpTo ?? overlay.confirmed('installation', entityId)?.updatedAt ?? '';
    // A server that is past its version either took this very item, or answers it with a conflict.
    const resendAt = version < (theirs?.version ?? 0) ? version : versionToResendAt(knownUpTo, theirs);
    if (resendAt === version) {
      if (version > 0) outbox.exchange([], [{ ...root, knownUpTo }]);
      continue;
    }
    const { all, latest } = lineageOf(root, recordItems);
    const heirs = latest.map((last) => startingFrom({ ...last, edit: { ...last.edit, id: ports.newId() } }, resendAt));
    outbox.exchange(
      all,
      heirs.map((heir) => ({ ...heir, knownUpTo, refusal: RESTORED })),
    );
  }
}

function requireNoEditor({ openRecords }: Replica): void {
  if (openRecords.length > 0) {
    throw new Error('The server was restored from a backup. Close the record to go on syncing.');
  }
}

/** Starts again from a server that went back to a backup. The old rows stay on screen until the new ones are all here. */
export async function followRestoredServer(replica: Replica, api: Api): Promise<void> {
  const { outbox, overlay, ports, events } = replica;
  const restored = new Overlay(ports.user);
  requireNoEditor(replica);
  const lastPage = await pullEverything(api, restored);
  requireNoEditor(replica);

  replica.answered.clear();
  restored.layAll(outbox.items());
  listLostWork(replica, restored);
  rebaseRecordEdits(replica, restored);
  restored.lift();

  replica.receive([], bookmarkAfter(lastPage, ports.clock.now()), () => {
    overlay.ledger = restored.ledger;
    for (const shelf of SHELVES) replica.rewrite(shelf);
  });
  events.onReceived(restored.ledger.all('installation'));
  await replica.store();
}
