import {
  changedUnitFields,
  contentOf,
  lastEditBy,
  type CodeClaim,
  type EditStamps,
  type Entity,
  type Equipment,
  type Installation,
  type RecordContent,
  type RowOf,
} from '@fleetlog/shared';
import { recordEdit } from '../actions/open-record';
import { commentEdit, recordDeletion } from '../actions/record-actions';
import { claimFor, unitDeletion, unitEdit } from '../actions/unit-actions';
import { isRecordItem, type Intent, type OutboxItem, type RecordItem } from '../outbox/item';
import type { Overlay } from '../view/overlay';

export type LostEdit = { intent: Intent } & Pick<OutboxItem, 'knownUpTo' | 'isTeammatesUnit'>;

/**
 * A restored server counts through the same versions again, so only its stamp tells whether a copy may be
 * overwritten. Against one made since the restore, version 0 conflicts, and both texts are kept.
 */
export function versionToResendAt(knownUpTo: string, theirs: Installation | undefined): number {
  return theirs && theirs.updatedAt <= knownUpTo ? theirs.version : 0;
}

function hasContent(record: Installation, content: RecordContent): boolean {
  return JSON.stringify(contentOf(record)) === JSON.stringify(content);
}

/** What this user did and a restored server lacks. Both overlays have the outbox laid over them. */
export class LostWork {
  private readonly recordItems: RecordItem[];

  constructor(
    private readonly before: Overlay,
    private readonly after: Overlay,
    outbox: readonly OutboxItem[],
    private readonly userId: string,
  ) {
    this.recordItems = outbox.filter(isRecordItem);
  }

  /** The edits that would put it back, in an order that applies. */
  edits(): LostEdit[] {
    const records = this.rowsBefore('installation').filter((record) => this.isLostRecord(record));
    const contents = [...records, ...this.recordItems.map(({ edit }) => edit.payload)];
    const recordedOn = new Set(contents.map(({ equipmentId }) => equipmentId));
    return [
      ...this.rowsBefore('equipment').flatMap((unit) => this.unitEdits(unit, recordedOn.has(unit.id))),
      ...records.map((ours) => {
        const version = versionToResendAt(ours.updatedAt, this.after.confirmed('installation', ours.id));
        return { intent: recordEdit(ours.id, contentOf(ours), version), knownUpTo: ours.updatedAt };
      }),
      ...[...this.comments(), ...this.deletions()].map((intent) => ({ intent })),
    ];
  }

  private rowsBefore<Kind extends Entity>(entity: Kind): RowOf<Kind>[] {
    const rows = this.before.ledger.all(entity).map(({ data }) => this.before.confirmed(entity, data.id));
    return rows.filter((row) => row !== undefined);
  }

  private lacksOwnEdit(ours: EditStamps, theirs: EditStamps | undefined): boolean {
    const editedAt = lastEditBy(ours, this.userId);
    return editedAt !== undefined && editedAt !== lastEditBy(theirs, this.userId);
  }

  private isLostRecord(ours: Installation): boolean {
    const theirs = this.after.confirmed('installation', ours.id);
    if (ours.deletedAt || !this.lacksOwnEdit(ours, theirs)) return false;
    if (theirs && hasContent(theirs, contentOf(ours))) return false;
    return !this.recordItems.some((item) => item.edit.entityId === ours.id && this.carries(item, ours));
  }

  /** An edit holds the whole record, so it stands for the copy that it made and for any that it was built on. */
  private carries({ edit, refusal, after, knownUpTo }: RecordItem, copy: Installation): boolean {
    if (knownUpTo !== undefined && refusal) return knownUpTo >= copy.updatedAt;
    const isBuiltOnIt = edit.version >= copy.version && !this.recordItems.some((other) => other.edit.id === after);
    return !refusal && (isBuiltOnIt || hasContent(copy, edit.payload));
  }

  private unitEdits(confirmed: Equipment, isRecordedOn: boolean): LostEdit[] {
    const { id } = confirmed;
    const [ours = confirmed, theirs] = [this.before.ledger.units.get(id), this.after.ledger.units.get(id)];
    const isOwn = this.lacksOwnEdit(confirmed, this.after.confirmed('equipment', id));
    if (confirmed.deletedAt || !(isOwn || (isRecordedOn && !theirs))) return [];

    // What was blank here may have been filled in by someone since the restore.
    const mayBlank = this.predatesRestore(id);
    const fields = Object.entries(changedUnitFields(theirs, ours)).filter(([, value]) => value !== null || mayBlank);
    const payload = { ...Object.fromEntries(fields), ...(!ours.deletedAt && this.claim(ours, theirs)) };
    return Object.keys(payload).length > 0 ? [{ intent: unitEdit(id, payload), isTeammatesUnit: !isOwn }] : [];
  }

  /** A link made since the restore is one that this user never saw, so the claim must not end it. */
  private claim({ id, qrValue: value }: Equipment, theirs: Equipment | undefined): CodeClaim {
    if (value === theirs?.qrValue) return {};
    const holder = value === null ? undefined : this.after.ledger.unitsByCode.get(value);
    const takenFrom = holder && this.predatesRestore(holder.id) ? holder.id : undefined;
    return claimFor(this.predatesRestore(id) ? theirs : undefined, { value, takenFrom });
  }

  private predatesRestore(unitId: string): boolean {
    const [ours, theirs] = [this.before.confirmed('equipment', unitId), this.after.confirmed('equipment', unitId)];
    return ours !== undefined && theirs !== undefined && theirs.updatedAt <= ours.updatedAt;
  }

  private comments(): Intent[] {
    return this.rowsBefore('comment')
      .filter(({ id, authorId }) => authorId === this.userId && !this.after.ledger.comments.has(id))
      .filter(({ installationId }) => !this.before.confirmed('installation', installationId)?.deletedAt)
      .map((comment) => commentEdit(comment.id, comment));
  }

  private deletions(): Intent[] {
    const undone = <Kind extends 'equipment' | 'installation'>(entity: Kind): RowOf<Kind>[] =>
      this.rowsBefore(entity).filter(
        ({ id, updatedBy, updatedAt, deletedAt }) =>
          updatedBy === this.userId && deletedAt === updatedAt && this.after.confirmed(entity, id)?.deletedAt === null,
      );
    return [
      ...undone('installation').map(({ id }) => recordDeletion(id)),
      ...undone('equipment').map(({ id, mergedInto }) =>
        unitDeletion(id, mergedInto && (this.before.ledger.survivorOf(id)?.id ?? mergedInto)),
      ),
    ];
  }
}
