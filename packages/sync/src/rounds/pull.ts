import type { FirstSync, PullPage } from '@fleetlog/shared';
import type { Api } from '../api/client';
import type { Replica } from '../replica';
import type { Bookmark } from '../storage/cache';

export function bookmarkAfter({ cursor, hasMore, firstSync }: PullPage, now: string): Partial<Bookmark> {
  const reached = { since: cursor, seen: cursor };
  if (!hasMore) return { ...reached, unitsComplete: true, historyComplete: true, lastSyncedAt: now };
  return firstSync?.unitsComplete ? { ...reached, unitsComplete: true } : reached;
}

function dropAnswered({ outbox, answered }: Replica): void {
  outbox.exchange(
    [...answered].flatMap((id) => outbox.get(id) ?? []),
    [],
  );
  answered.clear();
}

export async function pullChanges(replica: Replica, api: Api, onPage: (progress?: FirstSync) => void): Promise<void> {
  const { cache, outbox, answered, ports } = replica;
  const { since, seen } = cache.bookmark;

  let page = await api.pull({ since, seen: seen === since ? undefined : seen });
  while (page.hasMore) {
    replica.receive(page.changes, bookmarkAfter(page, ports.clock.now()));
    onPage(page.firstSync);
    // The next page travels while this one is stored.
    const stored = cache.commit();
    try {
      page = await api.pull({ since: page.cursor });
    } finally {
      await stored;
    }
  }

  const settle = answered.size > 0 ? () => dropAnswered(replica) : undefined;
  replica.receive(page.changes, bookmarkAfter(page, ports.clock.now()), settle);
  onPage();
  await cache.commit();
  await outbox.flush();
}
