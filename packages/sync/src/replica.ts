import { describeIssues, editSchema, type Change, type Edit, type Verdict } from '@fleetlog/shared';
import { reachOf, type Intent, type OutboxItem } from './outbox/item';
import type { Outbox } from './outbox/outbox';
import type { EnginePorts } from './ports';
import { SHELF_ENTITIES, type Bookmark, type Cache } from './storage/cache';
import { SHELVES, type Shelf } from './storage/keys';
import { Turns } from './turns';
import type { DeviceLedger } from './view/device-ledger';
import { Overlay } from './view/overlay';

export interface ReplicaEvents {
  onChanged: () => void;
  /** There is something new to push. */
  onWork: () => void;
  onReceived: (changes: Change[]) => void;
}

/** This device's copy of the team's data. It keeps the cache, the outbox and what screens see in step. */
export class Replica {
  readonly overlay: Overlay;
  /** The records open in an editor. */
  readonly openRecords: string[] = [];
  /** Items that stay here until an editor closes, each with the id of its record. */
  readonly held = new Map<string, string>();
  /** Items that the server has taken. They stay in the outbox until a pull has stored their rows. */
  readonly answered = new Set<string>();
  readonly loaded = new Set<Shelf>();
  readonly saves = new Turns();

  constructor(
    readonly ports: Pick<EnginePorts, 'user' | 'clock' | 'newId'>,
    readonly cache: Cache,
    readonly outbox: Outbox,
    readonly events: ReplicaEvents,
  ) {
    this.overlay = new Overlay(ports.user);
  }

  get ledger(): DeviceLedger {
    return this.overlay.ledger;
  }

  /** Not yet taken by the server, and not set aside. */
  waitingItems(): OutboxItem[] {
    return this.outbox.items().filter(({ edit, refusal }) => !refusal && !this.answered.has(edit.id));
  }

  itemFor(intent: Intent | Edit): OutboxItem {
    const parsed = editSchema.safeParse({ id: this.ports.newId(), ...intent });
    if (!parsed.success) throw new Error(describeIssues(parsed.error.issues.map((issue) => ({ ...issue, path: [] }))));
    const edit = parsed.data;
    return {
      edit,
      position: this.outbox.nextPosition(),
      savedAt: this.ports.clock.now(),
      ...reachOf(edit, this.ledger),
    };
  }

  save(intent: Intent): Promise<void> {
    return this.saveAll(() => [intent]);
  }

  /**
   * Resolves once the edits are on disk. If the rules refuse one, none is stored, and the error says why.
   * `intend` is called when all earlier saves show.
   */
  saveAll(intend: () => Intent[]): Promise<void> {
    return this.saveItems(() => intend().map((intent) => this.itemFor(intent))).then(this.events.onWork);
  }

  saveItems(build: () => OutboxItem[], isTolerated: (verdict: Verdict) => boolean = () => false): Promise<void> {
    return this.saves.take(async () => {
      const items = build();
      for (const item of items) {
        const verdict = this.overlay.judge(item);
        if (verdict.status !== 'applied' && !isTolerated(verdict)) throw new Error(verdict.detail);
      }
      await this.outbox.add(items);
      const newest = this.outbox.items().slice(-items.length);
      if (items.some((item, index) => item !== newest[index])) return this.rebase();
      this.overlay.layAll(items);
      this.events.onChanged();
    });
  }

  /** Runs `change` on the server's rows alone, then lays the outbox over them again. */
  rebase(change?: () => void): void {
    this.overlay.lift();
    try {
      change?.();
    } finally {
      this.overlay.layAll(this.outbox.items());
      this.events.onChanged();
    }
  }

  async load(shelf: Shelf): Promise<void> {
    const rows = await this.cache.load(shelf);
    this.loaded.add(shelf);
    this.rebase(() => this.absorb(rows));
  }

  /** Takes in rows from the server, with whatever they settle in the outbox, in one step that no screen sees half done. */
  receive(changes: Change[], bookmark: Partial<Bookmark>, settle?: () => void): void {
    this.cache.append(changes);
    this.cache.bookmark = { ...this.cache.bookmark, ...bookmark };
    if (changes.length === 0 && !settle) return;
    this.rebase(() => {
      this.absorb(changes);
      settle?.();
      for (const shelf of SHELVES) {
        const liveRows = SHELF_ENTITIES[shelf].reduce((sum, entity) => sum + this.ledger.count(entity), 0);
        if (this.cache.isWasteful(shelf, liveRows)) this.rewrite(shelf);
      }
    });
  }

  /** Stores what was received. The outbox goes first: after a restore, the old cache is the only other copy of its work. */
  async store(): Promise<void> {
    const confirmed = this.outbox.confirmedIds();
    const isStored = await this.outbox.flush().then(
      () => this.cache.commit(confirmed),
      () => false,
    );
    // The server has these, so on a full device they are the room that can be had.
    await this.outbox.removeConfirmed();
    if (confirmed.length > 0 && (!isStored || this.cache.isShortOfRoom)) await this.store();
  }

  /** Only within `rebase`, while the ledger holds no pending edit. */
  rewrite(shelf: Shelf): void {
    this.cache.replaceAll(
      shelf,
      SHELF_ENTITIES[shelf].flatMap((entity) => this.ledger.all(entity)),
    );
  }

  private absorb(changes: Change[]): void {
    for (const change of changes) this.ledger.putPulled(change);
    this.events.onReceived(changes);
  }
}
