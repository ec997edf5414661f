import fc from 'fast-check';
import { expect, test } from 'vitest';
import { judgeClaim, LIMITS, type CodeClaim, type Equipment } from '../src';

function unit(id: string, qrValue: string | null, refusedQrValues: string[] = []): Equipment {
  return { id, qrValue, refusedQrValues } as Equipment;
}

/** The truck holds the code T. */
function judge(claimant: Equipment, claim: CodeClaim) {
  return judgeClaim(claimant, claim, (value) => (value === 'T' ? unit('truck', 'T') : undefined));
}

test.each<[string, string | null, CodeClaim, string | null, string?]>([
  ['a free code is granted', null, { qrValue: 'A' }, 'A'],
  ['the code it has is granted, whatever was seen', 'A', { qrValue: 'A', qrWas: 'B' }, 'A'],
  ['a code that was seen is replaced', 'A', { qrValue: 'B', qrWas: 'A' }, 'B'],
  ['a code that was seen is unlinked', 'A', { qrValue: null, qrWas: 'A' }, null],
  ['a unit that was unlinked meanwhile takes the new code', null, { qrValue: 'B', qrWas: 'A' }, 'B'],
  ['a code that was not seen stays', 'A', { qrValue: 'B' }, 'A', 'qr-changed'],
  ['nor is it unlinked', 'A', { qrValue: null, qrWas: 'B' }, 'A', 'qr-changed'],
  ['a changed code is reported ahead of a taken one', 'A', { qrValue: 'T', qrWas: null }, 'A', 'qr-changed'],
  ["another unit's code is refused", null, { qrValue: 'T' }, null, 'qr-taken'],
  ['also if a third unit was agreed on', null, { qrValue: 'T', qrTakenFrom: 'dozer' }, null, 'qr-taken'],
  ['it moves if its holder was agreed on', null, { qrValue: 'T', qrTakenFrom: 'truck' }, 'T'],
])('%s', (_, has, claim, qrValue, code) => {
  const outcome = code ? { kind: 'refused', code } : { kind: 'granted' };
  expect(judge(unit('loader', has), claim)).toMatchObject({ ...outcome, unit: { qrValue } });
});

test('a link ends only if it was seen, and a claimed value is either held or listed as refused', () => {
  const code = fc.constantFrom(null, 'A', 'B', 'T');
  const claims = fc.record(
    { qrValue: code, qrWas: code, qrTakenFrom: fc.constantFrom(null, 'truck', 'dozer') },
    { requiredKeys: [] },
  );
  const property = fc.property(fc.array(claims, { minLength: 1 }), (history) => {
    let before = unit('loader', null);
    let truck = unit('truck', 'T');
    for (const claim of history) {
      const verdict = judgeClaim(Object.freeze(before), claim, (value) =>
        [before, truck].find((each) => each.qrValue === value),
      );
      const after = verdict.unit;
      if (after.qrValue !== before.qrValue) expect([null, claim.qrWas]).toContain(before.qrValue);
      if (verdict.kind === 'granted' && verdict.formerHolder) {
        expect(claim.qrTakenFrom).toBe('truck');
        truck = verdict.formerHolder;
      }
      expect([after.qrValue, truck.qrValue]).not.toEqual(['T', 'T']);
      const places = [after.qrValue, ...after.refusedQrValues].filter((value) => value && value === claim.qrValue);
      expect(places).toHaveLength(claim.qrValue ? 1 : 0);
      before = after;
    }
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a refused value is listed until it is dismissed, and only the latest are kept', () => {
  expect(judge(unit('loader', 'A', ['B', 'T']), { qrDismiss: 'T' }).unit.refusedQrValues).toEqual(['B']);
  const many = Array.from({ length: LIMITS.refusedCodes }, (_, index) => `R${index}`);
  expect(judge(unit('loader', null, many), { qrValue: 'T' }).unit.refusedQrValues).toEqual([...many.slice(1), 'T']);
});
