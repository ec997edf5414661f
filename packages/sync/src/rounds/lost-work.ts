import { changedUnitFields, contentOf, type Equipment, type Installation, type Ledger } from '@fleetlog/shared';
import { recordEdit } from '../actions/open-record';
import { commentEdit, recordDeletion } from '../actions/record-actions';
import { claimFor, unitDeletion, unitEdit } from '../actions/unit-actions';
import type { Intent } from '../outbox/item';

/** Versions alone cannot tell: a restored server counts through the same numbers again. */
export function isSameEdit(a: Installation | undefined, b: Installation | undefined): boolean {
  return a?.version === b?.version && a?.updatedAt === b?.updatedAt && a?.updatedBy === b?.updatedBy;
}

/** Only a copy from before ours may be overwritten. Against any other, version 0 conflicts, and both texts are kept. */
export function versionToResendAt(ours: Installation | undefined, theirs: Installation | undefined): number {
  return ours && theirs && theirs.updatedAt < ours.updatedAt ? theirs.version : 0;
}

function resendUnit(ours: Equipment, before: Ledger, after: Ledger): Intent[] {
  const theirs = after.units.get(ours.id);
  const holder = ours.qrValue === null ? undefined : after.unitsByCode.get(ours.qrValue);
  // A link made since the restore is one that this user never saw, so the claim must not end it.
  const predates = (unit: Equipment): boolean => unit.updatedAt <= (before.units.get(unit.id)?.updatedAt ?? '');
  const claim = claimFor(theirs, {
    value: ours.qrValue,
    takenFrom: holder && predates(holder) ? holder.id : undefined,
  });
  if (theirs && !predates(theirs)) delete claim.qrWas;
  const payload = { ...changedUnitFields(theirs, ours), ...claim };
  return Object.keys(payload).length > 0 ? [unitEdit(ours.id, payload)] : [];
}

/**
 * The edits that would put back what this user did and a restored server lacks, in an order that applies.
 * A teammate's unit or record is among them when this user's work hangs from it.
 */
export function lostWork(before: Ledger, after: Ledger, userId: string): Intent[] {
  const isLive = (recordId: string): boolean => !before.records.get(recordId)?.deletedAt;
  const comments = [...before.comments.values()].filter(
    ({ id, authorId, installationId }) => authorId === userId && !after.comments.has(id) && isLive(installationId),
  );

  const commented = new Set(comments.map(({ installationId }) => installationId));
  const records = [...before.records.values()].filter((ours) => {
    const theirs = after.records.get(ours.id);
    if (ours.deletedAt || isSameEdit(ours, theirs)) return false;
    const isBehind = !theirs || theirs.updatedAt < ours.updatedAt;
    return ours.updatedBy === userId || (isBehind && ours.authorId === userId) || (!theirs && commented.has(ours.id));
  });

  const recordedOn = new Set(records.map(({ equipmentId }) => equipmentId));
  const units = [...before.units.values()].filter(({ id, deletedAt, updatedBy, createdBy }) => {
    const isNeeded = !after.units.has(id) && (createdBy === userId || recordedOn.has(id));
    return !deletedAt && (updatedBy === userId || isNeeded);
  });

  const wasUndeleted = (ours: Equipment | Installation, theirs: Equipment | Installation | undefined): boolean =>
    ours.updatedBy === userId && ours.deletedAt === ours.updatedAt && theirs?.deletedAt === null;

  return [
    ...units.flatMap((unit) => resendUnit(unit, before, after)),
    ...records.map((ours) => recordEdit(ours.id, contentOf(ours), versionToResendAt(ours, after.records.get(ours.id)))),
    ...comments.map((comment) => commentEdit(comment.id, comment)),
    ...[...before.records.values()]
      .filter((ours) => wasUndeleted(ours, after.records.get(ours.id)))
      .map(({ id }) => recordDeletion(id)),
    ...[...before.units.values()]
      .filter((ours) => wasUndeleted(ours, after.units.get(ours.id)))
      .map(({ id, mergedInto }) => unitDeletion(id, mergedInto && (before.survivorOf(id)?.id ?? mergedInto))),
  ];
}
