import { LIMITS } from '../limits';
import type { Equipment, EquipmentPayload } from '../model/equipment';

export type CodeClaim = Pick<EquipmentPayload, 'qrValue' | 'qrWas' | 'qrTakenFrom' | 'qrDismiss'>;

export type ClaimVerdict =
  | { kind: 'granted'; unit: Equipment; formerHolder?: Equipment }
  | { kind: 'refused'; code: 'qr-changed' | 'qr-taken'; unit: Equipment; holder?: Equipment };

function withoutRefused(unit: Equipment, value: string | null | undefined): Equipment {
  return { ...unit, refusedQrValues: unit.refusedQrValues.filter((refused) => refused !== value) };
}

function withRefused(unit: Equipment, value: string | null): Equipment {
  if (value === null || unit.refusedQrValues.includes(value)) return unit;
  return { ...unit, refusedQrValues: [...unit.refusedQrValues, value].slice(-LIMITS.refusedCodes) };
}

/**
 * The one path that changes a code: create, link, move, replace and unlink, on phone and server.
 * A link ends only if the user saw it and agreed, which `qrWas` and `qrTakenFrom` attest.
 */
export function judgeClaim(
  claimant: Equipment,
  { qrValue, qrWas, qrTakenFrom, qrDismiss }: CodeClaim,
  holderOf: (value: string) => Equipment | undefined,
): ClaimVerdict {
  const unit = withoutRefused(claimant, qrDismiss);
  if (qrValue === undefined || qrValue === unit.qrValue) return { kind: 'granted', unit };

  const holder = qrValue === null ? undefined : holderOf(qrValue);
  if (unit.qrValue !== null && unit.qrValue !== qrWas) {
    return { kind: 'refused', code: 'qr-changed', unit: withRefused(unit, qrValue), holder };
  }
  if (holder && holder.id !== qrTakenFrom) {
    return { kind: 'refused', code: 'qr-taken', unit: withRefused(unit, qrValue), holder };
  }
  return {
    kind: 'granted',
    unit: { ...withoutRefused(unit, qrValue), qrValue },
    formerHolder: holder && { ...holder, qrValue: null },
  };
}
