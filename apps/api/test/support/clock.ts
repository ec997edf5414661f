import { onTestFinished, vi } from 'vitest';

/** Moves the date that a server in this process sees, until the test ends. */
export function skipMinutes(minutes) {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + minutes * 60_000 });
  onTestFinished(() => void vi.useRealTimers());
}
