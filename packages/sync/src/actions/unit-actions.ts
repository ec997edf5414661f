import {
  changedUnitFields,
  generatedCode,
  type CodeClaim,
  type Equipment,
  type EquipmentPayload,
  type UnitFields,
} from '@fleetlog/shared';
import type { Intent } from '../outbox/item';
import type { Replica } from '../replica';

export interface CodeChoice {
  /** Null unlinks. */
  value: string | null;
  /** The id of the unit that the user agreed to move the code from. */
  takenFrom?: string;
}

export function claimFor(seen: Equipment | undefined, code: CodeChoice | undefined): CodeClaim {
  const qrWas = seen?.qrValue ?? null;
  return code && code.value !== qrWas ? { qrValue: code.value, qrWas, qrTakenFrom: code.takenFrom ?? null } : {};
}

export function unitEdit(entityId: string, payload: EquipmentPayload): Intent {
  return { entity: 'equipment', op: 'upsert', entityId, payload };
}

export function unitDeletion(entityId: string, mergeInto: string | null): Intent {
  return { entity: 'equipment', op: 'delete', entityId, payload: mergeInto ? { mergeInto } : null };
}

/** `seen` is always the unit as the user saw it: only what differs from it is sent, and only a link they saw can end. */
export class UnitActions {
  constructor(private readonly replica: Replica) {}

  newCode(): string {
    return generatedCode(this.replica.ports.newId());
  }

  async create(fields: UnitFields, code?: CodeChoice): Promise<string> {
    const id = this.replica.ports.newId();
    await this.replica.save(unitEdit(id, { ...changedUnitFields(undefined, fields), ...claimFor(undefined, code) }));
    return id;
  }

  async update(seen: Equipment, fields: UnitFields, code?: CodeChoice): Promise<void> {
    const payload = { ...changedUnitFields(seen, fields), ...claimFor(seen, code) };
    if (Object.keys(payload).length > 0) await this.replica.save(unitEdit(seen.id, payload));
  }

  setCode(seen: Equipment, code: CodeChoice): Promise<void> {
    return this.update(seen, seen, code);
  }

  /** Gives a fresh code to each of these units that has none. */
  generateCodes(unitIds: string[]): Promise<void> {
    const isBare = (unit: Equipment | undefined): boolean => unit?.qrValue === null && !unit.deletedAt;
    return this.replica.saveAll(() =>
      [...new Set(unitIds)]
        .filter((id) => isBare(this.replica.ledger.units.get(id)))
        .map((id) => unitEdit(id, claimFor(undefined, { value: this.newCode() }))),
    );
  }

  dismissRefusedCode(unitId: string, value: string): Promise<void> {
    return this.replica.save(unitEdit(unitId, { qrDismiss: value }));
  }

  combine(duplicateId: string, holderId: string): Promise<void> {
    return this.replica.save(unitDeletion(duplicateId, holderId));
  }

  remove(unitId: string): Promise<void> {
    return this.replica.save(unitDeletion(unitId, null));
  }
}
