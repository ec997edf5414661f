import { judgeEdit, type Change, type Entity, type RowOf, type Verdict } from '@fleetlog/shared';
import { isRecordItem, type OutboxItem } from '../outbox/item';
import type { TeamUser } from '../ports';
import { DeviceLedger } from './device-ledger';

const NO_FILES: ReadonlySet<string> = new Set();

interface CoveredRow {
  entity: Entity;
  confirmed: Change | undefined;
}

/** Pending edits laid over the server's rows, in one ledger, in a way that can be lifted off again. */
export class Overlay {
  ledger = new DeviceLedger();
  private readonly covered = new Map<string, CoveredRow>();
  private readonly shownRecordEdits = new Map<string, string>();

  constructor(private readonly user: TeamUser) {}

  get isAdmin(): boolean {
    return (this.ledger.members.get(this.user.id) ?? this.user).isAdmin;
  }

  covers(rowId: string): boolean {
    return this.covered.has(rowId);
  }

  /** The row as the server last sent it. */
  confirmed<Kind extends Entity>(entity: Kind, id: string): RowOf<Kind> | undefined {
    const change = this.covers(id) ? this.covered.get(id)?.confirmed : this.ledger.get(entity, id);
    return change?.data as RowOf<Kind> | undefined;
  }

  /** The id of the pending edit whose content a record now shows. */
  shownEditOf(recordId: string): string | undefined {
    return this.shownRecordEdits.get(recordId);
  }

  /** The server's own rules, except that only the server finds a version stale or calls a record submitted. */
  judge(item: OutboxItem): Verdict {
    const occasion = { userId: this.user.id, teamId: this.user.teamId, isAdmin: this.isAdmin, now: item.savedAt };
    if (!isRecordItem(item)) return judgeEdit(this.ledger, item.edit, occasion, NO_FILES);

    const { entityId, version } = item.edit;
    const current = this.ledger.records.get(entityId);
    const verdict = judgeEdit(this.ledger, { ...item.edit, version: current?.version ?? 0 }, occasion, NO_FILES);
    const unconfirmed = current?.status === 'submitted' ? {} : { status: 'draft' };
    for (const { data } of verdict.writes) Object.assign(data, unconfirmed, { version: version + 1 });
    return verdict;
  }

  layAll(items: readonly OutboxItem[]): void {
    // A pull can overtake a lost answer. Claims laid over their own outcome would end links that they made.
    const takenUpTo = new Map<string, number>();
    for (const { edit, position } of items) {
      if (this.ledger.units.get(edit.entityId)?.lastEditId === edit.id) takenUpTo.set(edit.entityId, position);
    }
    for (const item of items) {
      if (!item.refusal && item.position > (takenUpTo.get(item.edit.entityId) ?? -Infinity)) this.lay(item);
    }
  }

  lift(): void {
    for (const [id, { entity, confirmed }] of this.covered) {
      if (confirmed) this.ledger.put(confirmed);
      else this.ledger.drop(entity, id);
    }
    this.covered.clear();
    this.shownRecordEdits.clear();
  }

  private lay(item: OutboxItem): void {
    const { status, writes } = this.judge(item);
    for (const write of writes) {
      const { entity, data } = write;
      if (!this.covers(data.id)) this.covered.set(data.id, { entity, confirmed: this.ledger.get(entity, data.id) });
      this.ledger.put(write);
    }
    if (status === 'applied' && isRecordItem(item)) this.shownRecordEdits.set(item.edit.entityId, item.edit.id);
  }
}
