import { Api, Engine, type FileStore, type KeyValueStore, type TeamUser } from '../../src';
import { TestClock } from './clock';
import { MemoryStore } from './memory-store';
import { adapterFor, nameOf, online, type Call, type Send, type Signal } from './network';
import type { Scheduler } from './scheduler';
import { server } from './server';

export interface Session {
  token: string;
  user: TeamUser;
}

/** Runs one operation of the app. If the app is dead by then, it has no effect and never returns. */
type Perform = <Result>(operation: () => Result | Promise<Result>) => Promise<Result>;

/** A device that runs the real engine. Its storage, files and clock outlive the app. */
export class Phone {
  engine!: Engine;
  signal: Signal = online;
  calls: Call[] = [];
  wasRefused = false;
  /** The connection returns, or the app comes to the front. */
  wake = () => {};
  readonly store = new MemoryStore();
  readonly clock = new TestClock();
  private readonly filesByUser = new Map<string, Map<string, Buffer>>();
  private life?: symbol;

  constructor(
    public session: Session,
    private readonly scheduler: Scheduler,
    readonly newId: () => string,
  ) {}

  get fleet() {
    return this.engine.state.fleet;
  }

  get status() {
    return this.engine.state.status;
  }

  get unsent() {
    return this.engine.state.unsent;
  }

  get isRunning(): boolean {
    return this.life !== undefined;
  }

  get files(): Map<string, Buffer> {
    const files = this.filesByUser.get(this.session.user.id) ?? new Map();
    this.filesByUser.set(this.session.user.id, files);
    return files;
  }

  callsTo(name: string): Call[] {
    return this.calls.filter((call) => nameOf(call) === name);
  }

  /** Ends the app with no warning. */
  kill(): void {
    this.life = undefined;
    this.wake = this.store.beforeWrite = () => {};
    this.clock.dropTimers();
  }

  killAfterWrites(keys: number): void {
    this.store.beforeWrite = () => {
      if (keys-- > 0) return;
      this.kill();
      throw new Error('The app died.');
    };
  }

  /** Resolves as soon as the engine is open. */
  async launch(): Promise<void> {
    this.kill();
    const life = (this.life = Symbol());
    const perform: Perform = (operation) =>
      this.scheduler
        .run(() => (this.life === life ? operation() : Promise.reject(new Error('The app is dead.'))))
        .finally(() => this.life === life || new Promise(() => {}));
    const send: Send = (call) => {
      this.calls.push(call);
      // The way back takes a turn of its own, so that other things can happen while an answer travels.
      return this.signal(call, (sent) => perform(() => server.answer(sent))).finally(() => perform(() => {}));
    };
    this.wasRefused = false;
    this.engine = await Engine.open({
      user: this.session.user,
      api: new Api('', this.session.token, { adapter: adapterFor(send) }),
      storage: this.storagePort(perform),
      files: this.filePort(perform, send),
      clock: this.clock,
      newId: this.newId,
      onWake: (listener) => {
        this.wake = listener;
        return () => (this.wake = () => {});
      },
      onSessionRefused: () => (this.wasRefused = true),
    });
  }

  async restart(signal = this.signal): Promise<void> {
    this.signal = signal;
    await Promise.all([this.launch(), this.scheduler.settle()]);
  }

  async connect(signal = online): Promise<void> {
    await this.scheduler.settle();
    this.signal = signal;
    this.wake();
    await this.scheduler.settle();
  }

  async wait(milliseconds: number): Promise<void> {
    await this.scheduler.settle();
    this.clock.advance(milliseconds);
    await this.scheduler.settle();
  }

  private storagePort(perform: Perform): KeyValueStore {
    return {
      keys: () => perform(() => this.store.keys()),
      getMany: (keys) => perform(() => this.store.getMany(keys)),
      setMany: (entries) => perform(() => this.store.setMany(entries)),
      removeMany: (keys) => perform(() => this.store.removeMany(keys)),
    };
  }

  private filePort(perform: Perform, send: Send): FileStore {
    const { files } = this;
    return {
      ids: () => perform(() => [...files.keys()]),
      sizeOf: (id) => perform(() => files.get(id)?.length),
      read: (id, start, length) => perform(() => new Uint8Array(files.get(id)!.subarray(start, start + length)).buffer),
      remove: (id) => perform(() => void files.delete(id)),
      async download(id, source) {
        const { status, body } = await send({ method: 'GET', ...source });
        if (status !== 200) throw new Error(`Status ${status}`);
        files.set(id, body);
      },
    };
  }
}
