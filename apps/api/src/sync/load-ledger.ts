import { Ledger, type Edit, type Entity } from '@fleetlog/shared';
import type { Entries } from './entries';
import type { Receipt } from './receipts';

/** What the rules will look up. `retired` are units that a push deletes or combines into another. */
type Wanted = Record<Entity | 'codes' | 'retired', string[]>;

function noteNeeds(wanted: Wanted, edit: Edit): void {
  wanted[edit.entity].push(edit.entityId);
  if (edit.entity === 'comment') {
    wanted.installation.push(edit.payload.installationId);
  } else if (edit.entity === 'installation') {
    if (edit.op === 'upsert') wanted.equipment.push(edit.payload.equipmentId);
  } else if (edit.op === 'upsert') {
    if (edit.payload.qrValue) wanted.codes.push(edit.payload.qrValue);
  } else {
    wanted.retired.push(edit.entityId);
    if (edit.payload?.mergeInto) wanted.equipment.push(edit.payload.mergeInto);
  }
}

/** Every stored row that judging `edits` or repeating `receipts` can touch, in a few queries. */
export async function loadLedger(entries: Entries, edits: Edit[], receipts: Iterable<Receipt>): Promise<Ledger> {
  const wanted: Wanted = { team: [], member: [], equipment: [], installation: [], comment: [], codes: [], retired: [] };
  for (const edit of edits) noteNeeds(wanted, edit);
  for (const { copies = [] } of receipts) for (const { entity, id } of copies) wanted[entity].push(id);

  const ledger = new Ledger();
  const found = [
    await entries.holdersOf(wanted.codes),
    await entries.withIds('installation', wanted.installation),
    await entries.liveRecordsOf(wanted.retired),
    await entries.withIds('comment', wanted.comment),
  ];
  for (const change of found.flat()) ledger.put(change);

  let unitIds = wanted.equipment;
  while (unitIds.length > 0) {
    const units = await entries.withIds('equipment', unitIds);
    for (const unit of units) ledger.put(unit);
    unitIds = units.flatMap(({ data }) => data.mergedInto ?? []).filter((id) => !ledger.units.has(id));
  }
  return ledger;
}
