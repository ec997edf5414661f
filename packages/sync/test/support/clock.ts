import type { Clock } from '../../src';

export const START = Date.parse('2026-03-02T08:00:00Z');
export const DAY = 24 * 60 * 60 * 1000;

/** Time passes only when a test says so. Setting the date wrong moves no timer, as on a phone. */
export class TestClock implements Clock {
  wrongBy = 0;
  private elapsed = 0;
  private readonly timers = new Set<{ at: number; task: () => void }>();

  now() {
    return new Date(START + this.elapsed + this.wrongBy).toISOString();
  }

  after(milliseconds: number, task: () => void) {
    const timer = { at: this.elapsed + milliseconds, task };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  advance(milliseconds: number): void {
    this.elapsed += milliseconds;
    for (const timer of [...this.timers]) if (timer.at <= this.elapsed && this.timers.delete(timer)) timer.task();
  }

  dropTimers(): void {
    this.timers.clear();
  }
}
