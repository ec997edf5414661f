import { LIMITS } from '@fleetlog/shared';
import { isRecordItem, type OutboxItem } from './item';

/** In UTF-16 units: small enough to get through on a weak signal. */
const LARGEST_BATCH = 1_000_000;
/** With no signal a push is tried after every save, and building a large one each time would slow the screen. */
const TRIAL_BATCH = 10_000;

/** The rows and codes that some earlier items touch. */
class Reach {
  private readonly changed = new Set<string>();
  private readonly parents = new Set<string>();

  add(item: OutboxItem): void {
    for (const key of item.changes) this.changed.add(key);
    for (const key of item.parents) this.parents.add(key);
  }

  isNeededBy({ edit, changes, parents }: OutboxItem): boolean {
    const isChanged = (key: string): boolean => this.changed.has(key);
    // A deletion that overtook work on the same unit or record would have that work refused.
    return (
      changes.some(isChanged) || parents.some(isChanged) || (edit.op === 'delete' && this.parents.has(edit.entityId))
    );
  }
}

/** The items that can go in one push, in order. One that cannot go holds back only those that depend on it. */
export function* readyItems(items: readonly OutboxItem[], mayGo: (item: OutboxItem) => boolean): Generator<OutboxItem> {
  const heldBack = new Reach();
  const editedRecords = new Set<string>();
  for (const item of items) {
    // A second edit of a record stands or falls with the first, so it waits for that one's result.
    if (!mayGo(item) || heldBack.isNeededBy(item) || editedRecords.has(item.edit.entityId)) {
      heldBack.add(item);
      continue;
    }
    if (isRecordItem(item)) editedRecords.add(item.edit.entityId);
    yield item;
  }
}

export function firstBatchOf(ready: Iterable<OutboxItem>, isTrial: boolean): OutboxItem[] {
  const batch: OutboxItem[] = [];
  let room = isTrial ? TRIAL_BATCH : LARGEST_BATCH;
  for (const item of ready) {
    room -= JSON.stringify(item.edit).length;
    if (batch.length === LIMITS.pushItems || (room < 0 && batch.length > 0)) break;
    batch.push(item);
  }
  return batch;
}

/** When a whole push fails, these use an attempt, and the rest wait behind them. */
export function independentItems(batch: OutboxItem[]): OutboxItem[] {
  const earlier = new Reach();
  return batch.filter((item) => {
    const isIndependent = !earlier.isNeededBy(item);
    earlier.add(item);
    return isIndependent;
  });
}
