import type { FirstSync, PullPage } from '@fleetlog/shared';
import type { Api } from '../api/client';
import type { Replica } from '../replica';
import type { Bookmark } from '../storage/cache';

export function bookmarkAfter({ cursor, hasMore, firstSync }: PullPage, now: string): Partial<Bookmark> {
  const reached = { since: cursor, seen: cursor };
  if (!hasMore) return { ...reached, unitsComplete: true, historyComplete: true, lastSyncedAt: now };
  return { ...reached, historyComplete: false, ...(firstSync?.unitsComplete && { unitsComplete: true }) };
}

/** A row that was pulled after its item was answered reflects it. So does the whole of a finished pull. */
function takePage(replica: Replica, page: PullPage): void {
  const { outbox, answered, ports } = replica;
  const rowIds = new Set(page.hasMore && answered.size > 0 ? page.changes.map(({ data }) => data.id) : []);
  const reflected = [...answered].filter((id) => !page.hasMore || rowIds.has(outbox.get(id)?.edit.entityId ?? ''));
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
  for (;;) {
    const page: PullPage = await coming;
    // The next page travels while this one is stored. Its failure is met at the next `await coming`.
    coming = page.hasMore && !mustPause() ? api.pull({ since: page.cursor }) : undefined;
    coming?.catch(() => undefined);
    takePage(replica, page);
    onPage(page.firstSync);
    await replica.store();
    if (!coming) return !page.hasMore;
  }
}
