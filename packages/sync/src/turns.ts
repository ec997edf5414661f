/** Runs tasks one at a time, in the order given. */
export class Turns {
  private last: Promise<unknown> = Promise.resolve();

  take<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.last.then(task);
    this.last = result.catch(() => undefined);
    return result;
  }

  async finished(): Promise<void> {
    await this.last;
  }
}

/** A job that never overlaps itself. All requests made during one run share the next. */
export class Rerunnable {
  private readonly turns = new Turns();
  private next?: Promise<void>;

  constructor(private readonly job: () => Promise<void>) {}

  run(): Promise<void> {
    this.next ??= this.turns.take(() => {
      this.next = undefined;
      return this.job();
    });
    return this.next;
  }

  finished(): Promise<void> {
    return this.turns.finished();
  }
}
