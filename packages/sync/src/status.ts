import type { Upload } from './media/uploader';
import type { Attempts } from './outbox/attempts';
import type { Replica } from './replica';
import type { Link } from './rounds/sync-loop';

export interface SyncStatus extends Link {
  lastSyncedAt: string | null;
  /** Edits, photos and videos on their way to the server, failed ones included. */
  pending: number;
  /** Given up until "Retry sync". */
  failed: number;
  /** Why the first of them failed. */
  failure: string | null;
  /** Until then, an unknown code may belong to a unit that has not arrived. */
  unitsComplete: boolean;
  historyComplete: boolean;
  isShortOfRoom: boolean;
}

export function statusOf(
  { outbox, cache, loaded }: Replica,
  attempts: Attempts,
  uploads: Iterable<Upload>,
  link: Link,
): SyncStatus {
  const edits = outbox.items().filter(({ refusal }) => !refusal);
  // A small picture travels with its photo, so it counts only when it is the one that failed.
  const files = [...uploads].filter(
    ({ state, isSmallPicture }) => state === 'failed' || (state !== 'uploaded' && !isSmallPicture),
  );
  const failures = [
    ...edits.map(({ edit }) => attempts.failureOf(edit.id)),
    ...files.map(({ failure }) => failure),
  ].filter((failure) => failure !== undefined);
  return {
    ...link,
    lastSyncedAt: cache.bookmark.lastSyncedAt,
    pending: edits.length + files.length,
    failed: failures.length,
    failure: failures[0] ?? null,
    unitsComplete: cache.bookmark.unitsComplete,
    historyComplete: cache.bookmark.historyComplete && loaded.has('history'),
    isShortOfRoom: cache.isShortOfRoom,
  };
}
