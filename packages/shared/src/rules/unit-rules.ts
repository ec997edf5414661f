import type { Change } from '../model/change';
import type { Equipment, EquipmentPayload } from '../model/equipment';
import { judgeClaim } from '../qr/claim';
import { nextStamps, touched } from './edit-stamps';
import type { Ledger } from './ledger';
import { applied, conflict, rejected, type Occasion, type Verdict } from './verdict';

function unitChanges(...units: (Equipment | undefined)[]): Change[] {
  return units.flatMap((data): Change[] => (data ? [{ entity: 'equipment', data }] : []));
}

function newUnit(id: string, { name, type }: EquipmentPayload, occasion: Occasion): Equipment | undefined {
  if (name === undefined || type === undefined) return undefined;
  return {
    id,
    teamId: occasion.teamId,
    name,
    type,
    fleetNumber: null,
    make: null,
    model: null,
    serialNumber: null,
    qrValue: null,
    refusedQrValues: [],
    mergedInto: null,
    createdBy: occasion.userId,
    createdAt: occasion.now,
    deletedAt: null,
    ...nextStamps(undefined, occasion),
  };
}

export function judgeUnitEdit(
  ledger: Ledger,
  { id: lastEditId, entityId: id, payload }: { id: string; entityId: string; payload: EquipmentPayload },
  occasion: Occasion,
): Verdict {
  const current = ledger.units.get(id) ?? newUnit(id, payload, occasion);
  if (!current) return rejected('unitIncomplete');
  if (current.deletedAt) return rejected('unitDeleted');

  const { qrValue, qrWas, qrTakenFrom, qrDismiss, ...fields } = payload;
  const edited = touched({ ...current, ...fields, lastEditId }, occasion);
  const claim = judgeClaim(edited, payload, (value) => ledger.unitsByCode.get(value));
  if (claim.kind === 'refused') {
    return conflict(claim.code, unitChanges(claim.unit, claim.holder), unitChanges(claim.unit));
  }
  // The former holder lets go first, so the code never has two.
  return applied(unitChanges(claim.formerHolder && touched(claim.formerHolder, occasion), claim.unit));
}

export function judgeUnitDeletion(ledger: Ledger, id: string, occasion: Occasion): Verdict {
  const unit = ledger.units.get(id);
  if (!occasion.isAdmin) return rejected('unitNeedsAdmin');
  if (!unit) return rejected('unitMissing');
  if (unit.deletedAt) return applied([]);

  const deletedAt = occasion.now;
  return applied([
    ...unitChanges(touched({ ...unit, deletedAt }, occasion)),
    ...ledger.recordsByUnit
      .rowsUnder(id)
      .map((record): Change => ({ entity: 'installation', data: { ...record, deletedAt } })),
  ]);
}

/** The records keep their versions, so an edit made before the move still applies. */
export function judgeMerge(ledger: Ledger, id: string, targetId: string, occasion: Occasion): Verdict {
  const duplicate = ledger.units.get(id);
  const target = ledger.survivorOf(targetId);
  if (!occasion.isAdmin) return rejected('unitNeedsAdmin');
  if (!duplicate || !target) return rejected('unitMissing');
  if (target.deletedAt) return rejected('unitDeleted');
  if (target.id === id) return rejected('mergeIntoItself');
  if (duplicate.deletedAt) return ledger.survivorOf(id) === target ? applied([]) : rejected('unitDeleted');

  return applied([
    ...ledger.recordsByUnit
      .rowsUnder(id)
      .map((record): Change => ({ entity: 'installation', data: { ...record, equipmentId: target.id } })),
    ...unitChanges(touched({ ...duplicate, deletedAt: occasion.now, mergedInto: target.id }, occasion)),
  ]);
}
