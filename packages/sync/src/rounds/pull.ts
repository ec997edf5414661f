import type { Change, FirstSync, PullPage } from '@fleetlog/shared';
import type { Api } from '../api/client';
import type { Replica } from '../replica';
import { SHELF_ENTITIES, type Bookmark } from '../storage/cache';

export function bookmarkAfter({ cursor, hasMore, firstSync }: PullPage, now: string): Partial<Bookmark> {
  const reached = { since: cursor, seen: cursor };
  if (!hasMore) return { ...reached, unitsComplete: true, historyComplete: true, lastSyncedAt: now };
  return { ...reached, historyComplete: false, ...(firstSync?.unitsComplete && { unitsComplete: true }) };
}

/** The server sends all changed units before any record. */
function endsAmongUnits({ changes, hasMore }: PullPage): boolean {
  const last = changes.at(-1);
  return hasMore && last !== undefined && SHELF_ENTITIES.units.includes(last.entity);
}

/** An answered item is confirmed by its row, if that was pulled after the answer, or by the end of the pull. */
function takePage(replica: Replica, page: PullPage): void {
  const { outbox, answered, ports } = replica;
  const rowIds = new Set(page.hasMore && answered.size > 0 ? page.changes.map(({ data }) => data.id) : []);
  const reflected = outbox
    .items()
    .map(({ edit }) => edit)
    .filter(
      ({ id, entity, entityId }) =>
        answered.has(id) && (!page.hasMore || entity === 'equipment' || rowIds.has(entityId)),
    )
    .map(({ id }) => id);
  const confirm = (): void => {
    outbox.confirm(reflected);
    for (const id of reflected) answered.delete(id);
  };
  replica.receive(page.changes, bookmarkAfter(page, ports.clock.now()), reflected.length > 0 ? confirm : undefined);
}

interface PullEvents {
  onPage: (progress?: FirstSync) => void;
  mustPause: () => boolean;
}

/** Resolves to whether it reached the last page. */
export async function pullChanges(replica: Replica, api: Api, { onPage, mustPause }: PullEvents): Promise<boolean> {
  const { since, seen } = replica.cache.bookmark;
  let coming: Promise<PullPage> | undefined = api.pull({ since, seen: seen === since ? undefined : seen });
  let held: Change[] = [];
  for (;;) {
    const page: PullPage = await coming;
    // Claims on codes chain from unit to unit, so they are laid over all of the units' new rows or over none.
    const mustHold = endsAmongUnits(page) && replica.outbox.items().some(({ edit }) => edit.entity === 'equipment');
    // The next page travels while this one is stored. Its failure is met at the next `await coming`.
    coming = mustHold || (page.hasMore && !mustPause()) ? api.pull({ since: page.cursor }) : undefined;
    coming?.catch(() => undefined);
    held = held.concat(page.changes);
    if (!mustHold) takePage(replica, { ...page, changes: held.splice(0) });
    onPage(page.firstSync);
    if (!mustHold) await replica.store();
    if (!coming) return !page.hasMore;
  }
}
