import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { LookCollector } from '@/utils/look-collector';
import { ScanLatch } from '@/utils/scan-latch';

const LOOK_MS = 100;

/** How often a label is let through, when it is in view between these spells of absence. */
function scansAcross(absences) {
  const latch = new ScanLatch();
  const looks = absences.flatMap((ms) => [['label'], ...Array(ms / LOOK_MS).fill([])]).concat([['label']]);
  return looks.filter((texts, index) => {
    const isNew = latch.isNew(texts, index * LOOK_MS);
    if (isNew) latch.hold(texts);
    return isNew;
  }).length;
}

test('a label that flickers is one scan, and each second of looking away makes another', () => {
  const absence = fc.constantFrom(0, 100, 300, 600, 1000, 1100, 5000);
  fc.assert(
    fc.property(fc.array(absence), (absences) => {
      expect(scansAcross(absences)).toBe(1 + absences.filter((ms) => ms >= 1000).length);
    }),
    { seed: 7 },
  );
});

test('time with the camera off is not looking away', () => {
  const latch = new ScanLatch();
  latch.hold(['label']);
  latch.isNew([], 0);
  latch.resume();
  expect(latch.isNew(['label'], 60_000)).toBe(false);
  expect(latch.isNew(['another'], 60_100)).toBe(true);
});

test('a read that arrives after the camera has stopped does not start it looking again', () => {
  vi.useFakeTimers();
  const looks = [];
  const collector = new LookCollector((texts) => looks.push(texts));
  collector.start();
  collector.stop();
  collector.add(['label']);
  vi.advanceTimersByTime(5000);
  expect(looks).toEqual([['label']]);
});
