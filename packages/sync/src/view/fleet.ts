import {
  mayChangeRecord,
  readCode,
  type CodeRefusal,
  type Comment,
  type Equipment,
  type Installation,
  type Member,
  type Team,
} from '@fleetlog/shared';
import type { DeviceLedger } from './device-ledger';
import type { Overlay } from './overlay';
import {
  filterUnits,
  likelyUnits,
  matchFragment,
  numberTwins,
  type FragmentMatch,
  type LikelyUnit,
  type NumberTwin,
  type UnitFilter,
  type UnitNumbers,
} from './unit-search';

export type ScanOutcome =
  | { kind: 'known'; value: string; unit: Equipment }
  | { kind: 'unknown'; value: string; likely: LikelyUnit[] }
  | { kind: 'refused'; reason: CodeRefusal };

/** A code that the server refused to `claimant`. With a `holder`, the two may be one machine. */
export interface CodeDispute {
  value: string;
  claimant: Equipment;
  holder: Equipment | undefined;
}

function live<Row extends { deletedAt: string | null }>(row: Row | undefined): Row | undefined {
  return row?.deletedAt ? undefined : row;
}

function newestFirst(a: Installation, b: Installation): number {
  if (a.performedAt !== b.performedAt) return a.performedAt < b.performedAt ? 1 : -1;
  return a.createdAt + a.id < b.createdAt + b.id ? 1 : -1;
}

/**
 * What screens read: the team's live rows with this user's pending edits on top. Nothing here waits
 * or calls the network. The engine hands out a new `Fleet` whenever a row changes.
 */
export class Fleet {
  constructor(
    private readonly overlay: Overlay,
    readonly userId: string,
  ) {}

  private get ledger(): DeviceLedger {
    return this.overlay.ledger;
  }

  get isAdmin(): boolean {
    return this.overlay.isAdmin;
  }

  get team(): Team | undefined {
    return [...this.ledger.teams.values()][0];
  }

  members(): Member[] {
    return [...this.ledger.members.values()].filter(live).sort((a, b) => a.displayName.localeCompare(b.displayName));
  }

  nameOf(userId: string): string {
    return this.ledger.members.get(userId)?.displayName ?? 'A team member';
  }

  resolve(scanned: string): ScanOutcome {
    const reading = readCode(scanned);
    if (reading.kind === 'refused') return reading;
    const { value } = reading;
    const unit = this.holderOf(value);
    return unit
      ? { kind: 'known', value, unit }
      : { kind: 'unknown', value, likely: likelyUnits(this.ledger.listings, value) };
  }

  holderOf(value: string): Equipment | undefined {
    return this.ledger.unitsByCode.get(value);
  }

  /** A unit that was combined into another is answered by that other. */
  unit(id: string): Equipment | undefined {
    return live(this.ledger.survivorOf(id));
  }

  /** In name order. */
  units(filter: UnitFilter = {}): Equipment[] {
    return filterUnits(this.ledger.listings, filter);
  }

  get unitCount(): number {
    return this.ledger.listings.length;
  }

  matchFragment(text: string): FragmentMatch[] {
    return matchFragment(this.ledger.listings, text);
  }

  /** Other units with the same fleet or serial number. */
  numberTwins(numbers: UnitNumbers, exceptId?: string): NumberTwin[] {
    return numberTwins(this.ledger.listings, numbers, exceptId);
  }

  /** Both the codes refused to this unit and other units' refused claims on its code. */
  disputesOf(unit: Equipment): CodeDispute[] {
    const own = unit.refusedQrValues.map((value) => ({ value, claimant: unit, holder: this.holderOf(value) }));
    const value = unit.qrValue;
    if (value === null) return own;
    const rivals = this.ledger.unitsByRefusedCode.rowsUnder(value);
    return [...own, ...rivals.map((claimant) => ({ value, claimant, holder: unit }))];
  }

  record(id: string): Installation | undefined {
    return live(this.ledger.records.get(id));
  }

  recordsOf(unitId: string): Installation[] {
    return this.ledger.recordsByUnit.rowsUnder(unitId).sort(newestFirst);
  }

  recordCount(unitId: string): number {
    return this.ledger.recordsByUnit.countUnder(unitId);
  }

  lastInstalledAt(unitId: string): string | undefined {
    let latest: string | undefined;
    for (const { status, performedAt } of this.ledger.recordsByUnit.rowsUnder(unitId)) {
      if (status === 'submitted' && performedAt > (latest ?? '')) latest = performedAt;
    }
    return latest;
  }

  mayChange(record: Installation): boolean {
    return mayChangeRecord(record, this);
  }

  /** Critical ones first; then as the server ordered them, with this device's unsent ones last. */
  commentsOf(recordId: string): Comment[] {
    const order = ({ critical, id, createdAt }: Comment): string =>
      `${critical ? 0 : 1}${this.isPending(id) ? 'unsent' : createdAt}`;
    return this.ledger.commentsByRecord
      .rowsUnder(recordId)
      .sort((a, b) => Number(order(a) > order(b)) - Number(order(a) < order(b)));
  }

  commentCount(recordId: string): number {
    return this.ledger.commentsByRecord.countUnder(recordId);
  }

  /** The row shows an edit that the server has not confirmed. */
  isPending(rowId: string): boolean {
    return this.overlay.covers(rowId);
  }
}
