import type { Disk } from '../storage/disk';
import { Turns } from '../turns';
import type { OutboxItem } from './item';

interface Exchange {
  removed: string[];
  added: OutboxItem[];
}

function byPosition(a: OutboxItem, b: OutboxItem): number {
  return a.position - b.position;
}

/** The user's work that no pull has confirmed yet, one storage key an item. */
export class Outbox {
  private readonly byId = new Map<string, OutboxItem>();
  private inOrder?: OutboxItem[];
  /** No longer shown, but still on disk. */
  private readonly confirmed = new Set<string>();
  private readonly unstored: Exchange[] = [];
  private readonly writes = new Turns();
  private lastPosition = 0;

  private constructor(private readonly disk: Disk) {}

  static async open(disk: Disk, confirmedIds: string[]): Promise<Outbox> {
    const outbox = new Outbox(disk);
    const stored = await disk.readMany<OutboxItem>(disk.foundUnder(disk.keys.outbox));
    outbox.applyInMemory({ removed: [], added: stored });
    outbox.confirm(confirmedIds.filter((id) => outbox.byId.has(id)));
    const interrupted = await disk.read<Exchange>(disk.keys.journal);
    if (interrupted) {
      outbox.applyInMemory(interrupted);
      outbox.unstored.push(interrupted);
    }
    return outbox;
  }

  items(): readonly OutboxItem[] {
    return (this.inOrder ??= [...this.byId.values()].sort(byPosition));
  }

  get(id: string): OutboxItem | undefined {
    return this.byId.get(id);
  }

  /** The items that exist in memory only, until a `flush` succeeds. */
  unstoredItems(): Set<OutboxItem> {
    return new Set(this.unstored.flatMap(({ added }) => added));
  }

  nextPosition(): number {
    return ++this.lastPosition;
  }

  /** The items exist once they are on disk, and not before. */
  add(items: OutboxItem[]): Promise<void> {
    return this.writes.take(async () => {
      try {
        await this.store(items);
      } catch (error) {
        // The user is told that nothing was saved, so no part of it may come back after a restart.
        await this.unstore(items.map(({ edit }) => edit.id).filter((id) => !this.byId.has(id))).catch(() => undefined);
        throw error;
      }
      this.applyInMemory({ removed: [], added: items });
    });
  }

  /** Takes effect in memory at once. `flush` then stores it, all or nothing. */
  exchange(removed: OutboxItem[], added: OutboxItem[]): void {
    const kept = new Set(added.map(({ edit }) => edit.id));
    const exchange = { removed: removed.map(({ edit }) => edit.id).filter((id) => !kept.has(id)), added };
    this.applyInMemory(exchange);
    this.unstored.push(exchange);
  }

  flush(): Promise<void> {
    return this.writes.take(async () => {
      for (const exchange of [...this.unstored]) {
        const needsJournal = exchange.added.length > 0 && exchange.removed.length > 0;
        if (needsJournal) await this.disk.save([[this.disk.keys.journal, exchange]]);
        await this.store(exchange.added);
        await this.unstore(exchange.removed);
        if (needsJournal) await this.disk.remove([this.disk.keys.journal]);
        this.unstored.shift();
      }
    });
  }

  /** Pulled rows now reflect these items. They stay on disk until `removeConfirmed`, which follows storing those rows. */
  confirm(ids: string[]): void {
    this.applyInMemory({ removed: ids, added: [] });
    for (const id of ids) this.confirmed.add(id);
  }

  confirmedIds(): string[] {
    return [...this.confirmed];
  }

  async removeConfirmed(): Promise<void> {
    await this.unstore(this.confirmedIds());
    this.confirmed.clear();
  }

  private applyInMemory({ removed, added }: Exchange): void {
    this.inOrder = undefined;
    for (const id of removed) this.byId.delete(id);
    for (const item of added) {
      this.byId.set(item.edit.id, item);
      this.lastPosition = Math.max(this.lastPosition, item.position);
    }
  }

  private store(items: OutboxItem[]): Promise<void> {
    return this.disk.save(items.map((item) => [this.disk.keys.outbox + item.edit.id, item]));
  }

  private unstore(ids: string[]): Promise<void> {
    return this.disk.remove(ids.map((id) => this.disk.keys.outbox + id));
  }
}
