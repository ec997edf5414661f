import type { FirstSync } from '@fleetlog/shared';
import { failedWith, messageOf } from '../api/failure';
import type { Attempts } from '../outbox/attempts';
import type { Cancel, EnginePorts } from '../ports';
import type { Replica } from '../replica';
import { Rerunnable } from '../turns';
import { pullChanges } from './pull';
import { itemsToPush, pushOutbox } from './push';
import { followRestoredServer } from './restore';

const SYNC_INTERVAL_MS = 60_000;
/** A server can come back without the phone's connection changing, and waiting work should then go at once. */
const UNREACHABLE_RETRY_MS = 5_000;

export interface Link {
  /** How the last round ended. */
  connection: 'untried' | 'online' | 'unreachable' | 'failing';
  isSyncing: boolean;
  lastError: string | null;
  firstSync: FirstSync | null;
}

export interface LoopEvents {
  onLinkChanged: () => void;
  beforePull: () => void;
  afterPull: () => Promise<void>;
  hasWaitingWork: () => boolean;
}

/** Push, then pull, one round at a time, and again every minute. */
export class SyncLoop {
  link: Link = { connection: 'untried', isSyncing: false, lastError: null, firstSync: null };
  private readonly rounds = new Rerunnable(() => this.round());
  private cancelTimer?: Cancel;
  private isStopped = false;

  constructor(
    private readonly ports: EnginePorts,
    private readonly replica: Replica,
    private readonly attempts: Attempts,
    private readonly events: LoopEvents,
  ) {}

  run(): Promise<void> {
    return this.rounds.run();
  }

  retrySoon(): void {
    this.unschedule();
    this.schedule(UNREACHABLE_RETRY_MS);
  }

  stop(): Promise<void> {
    this.isStopped = true;
    this.unschedule();
    return this.rounds.finished();
  }

  private async round(): Promise<void> {
    if (!this.replica.loaded.has('history')) await this.replica.load('history');
    if (this.isStopped) return;
    this.unschedule();
    this.update({ isSyncing: true });
    const error = await this.exchangeRows().catch((thrown: unknown) => thrown);
    if (this.isStopped) return;

    const isUnreachable = failedWith(error, 'unreachable');
    const connection = error ? (isUnreachable ? 'unreachable' : 'failing') : 'online';
    this.update({ isSyncing: false, connection, lastError: error ? messageOf(error) : null });
    if (failedWith(error, 'session-refused')) {
      void this.stop();
      this.ports.onSessionRefused();
    }
    this.schedule(isUnreachable && this.events.hasWaitingWork() ? UNREACHABLE_RETRY_MS : SYNC_INTERVAL_MS);
  }

  private schedule(delay: number): void {
    if (!this.isStopped) this.cancelTimer ??= this.ports.clock.after(delay, () => void this.run());
  }

  private unschedule(): void {
    this.cancelTimer?.();
    this.cancelTimer = undefined;
  }

  private async exchangeRows(): Promise<unknown> {
    try {
      return await this.pushAndPull();
    } catch (error) {
      if (!failedWith(error, 'history-gone', 'bad-cursor')) throw error;
      await followRestoredServer(this.replica, this.ports.api);
      return this.pushAndPull();
    }
  }

  /** A long pull gives way, between two pages, to work saved meanwhile. */
  private async pushAndPull(): Promise<unknown> {
    const { replica, attempts, ports, events } = this;
    const hasWork = (): boolean => !itemsToPush(replica, attempts).next().done;
    const onPage = (progress?: FirstSync): void => this.update({ firstSync: progress ?? null });
    for (;;) {
      const pushError = await pushOutbox(replica, ports.api, attempts, this.link.connection === 'unreachable');
      events.beforePull();
      if (!(await pullChanges(replica, ports.api, { onPage, mustPause: hasWork }))) continue;
      await events.afterPull();
      if (!pushError || !hasWork()) return pushError;
    }
  }

  private update(change: Partial<Link>): void {
    this.link = { ...this.link, ...change };
    this.events.onLinkChanged();
  }
}
