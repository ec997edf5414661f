import type { Cancel, Clock } from '../ports';
import type { Disk } from '../storage/disk';

const RETRY_DELAYS_MS = [5_000, 30_000, 120_000, 600_000];
const LAST_ATTEMPT = RETRY_DELAYS_MS.length + 1;

interface Tally {
  attempts: number;
  lastError: string;
}

/** Backoff for outbox items and uploads. It runs on timers, so a wrong or changed clock cannot stall it. */
export class Attempts {
  private readonly pauses = new Map<string, Cancel>();
  private tallies = new Map<string, Tally>();

  constructor(
    private readonly disk: Disk,
    private readonly clock: Clock,
    private readonly onDue: () => void,
  ) {}

  async load(): Promise<void> {
    this.tallies = new Map(await this.disk.read<[string, Tally][]>(this.disk.keys.attempts));
  }

  isDue(id: string): boolean {
    return !this.pauses.has(id) && this.failureOf(id) === undefined;
  }

  /** Why it was given up, if it was. */
  failureOf(id: string): string | undefined {
    const tally = this.tallies.get(id);
    return tally && tally.attempts >= LAST_ATTEMPT ? tally.lastError : undefined;
  }

  async use(ids: string[], lastError: string): Promise<void> {
    for (const id of ids) this.tallies.set(id, { attempts: (this.tallies.get(id)?.attempts ?? 0) + 1, lastError });
    RETRY_DELAYS_MS.forEach((delay, index) => {
      this.pause(
        ids.filter((id) => this.tallies.get(id)?.attempts === index + 1),
        delay,
      );
    });
    await this.store();
  }

  async giveUp(id: string, lastError: string): Promise<void> {
    this.tallies.set(id, { attempts: LAST_ATTEMPT, lastError });
    await this.store();
  }

  async forget(ids: string[]): Promise<void> {
    if (ids.filter((id) => this.tallies.delete(id)).length > 0) await this.store();
  }

  async forgetAll(): Promise<void> {
    this.endPauses();
    await this.forget([...this.tallies.keys()]);
  }

  endPauses(): void {
    for (const cancel of this.pauses.values()) cancel();
    this.pauses.clear();
  }

  /** One timer for all, so that what failed together goes again together. */
  private pause(ids: string[], delay: number): void {
    if (ids.length === 0) return;
    const cancel = this.clock.after(delay, () => {
      for (const id of ids) this.pauses.delete(id);
      this.onDue();
    });
    for (const id of ids) this.pauses.set(id, cancel);
  }

  /** A tally that cannot be stored costs only a few more attempts after a restart. */
  private async store(): Promise<void> {
    await this.disk.write([[this.disk.keys.attempts, JSON.stringify([...this.tallies])]], []).catch(() => undefined);
  }
}
