import { setImmediate as callbacksHaveRun } from 'node:timers/promises';
import { Rerunnable } from '../../src/turns';
import type { Dice } from './dice';

/** Every storage and network operation of every phone waits here, and they happen one at a time. */
export class Scheduler {
  private readonly waiting: (() => Promise<void>)[] = [];
  private readonly drains = new Rerunnable(() => this.advance(Infinity));

  /** With dice, operations happen in a seeded order, and only when asked for. */
  constructor(private readonly dice?: Dice) {}

  run<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.waiting.push(() => Promise.resolve().then(operation).then(resolve, reject));
      if (!this.dice) void this.settle();
    });
  }

  async advance(steps: number, isDone = () => false): Promise<void> {
    await callbacksHaveRun();
    for (let step = 0; step < steps && this.waiting.length > 0 && !isDone(); step++) {
      if (step > 10_000) throw new Error('The phones never come to rest.');
      await this.waiting.splice(this.dice?.between(0, this.waiting.length - 1) ?? 0, 1)[0]();
      await callbacksHaveRun();
    }
  }

  /** Resolves when no phone has anything left to do but wait for a timer. */
  settle(): Promise<void> {
    return this.drains.run();
  }

  /** Lets things happen until `work` has ended, and no longer. */
  async finish<Result>(work: Promise<Result>): Promise<Result> {
    let hasEnded = false;
    void Promise.allSettled([work]).then(() => (hasEnded = true));
    await this.advance(Infinity, () => hasEnded);
    if (!hasEnded) throw new Error('The work waits for something that will never happen.');
    return work;
  }
}
