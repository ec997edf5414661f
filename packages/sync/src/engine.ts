import { createStore, type StoreApi } from 'zustand/vanilla';
import { RecordActions } from './actions/record-actions';
import { UnitActions } from './actions/unit-actions';
import { UnsentActions, unsentWorkOf, type UnsentWork } from './actions/unsent-work';
import { Captures, type NewCapture } from './media/captures';
import { SmallPictures } from './media/small-pictures';
import { Uploader, type Upload } from './media/uploader';
import { Attempts } from './outbox/attempts';
import { Outbox } from './outbox/outbox';
import type { Cancel, EnginePorts } from './ports';
import { Replica } from './replica';
import { SyncLoop } from './rounds/sync-loop';
import { statusOf, type SyncStatus } from './status';
import { Cache } from './storage/cache';
import { Disk } from './storage/disk';
import { StorageKeys } from './storage/keys';
import { Fleet } from './view/fleet';

export interface EngineState {
  fleet: Fleet;
  status: SyncStatus;
  /** By file id, for the files of this device that a record still awaits. */
  uploads: ReadonlyMap<string, Upload>;
  unsent: UnsentWork[];
}

/** One signed-in user's data on one device. Screens read `store`, and write through the actions. */
export class Engine {
  readonly store: StoreApi<EngineState>;
  readonly units: UnitActions;
  readonly records: RecordActions;
  readonly unsent: UnsentActions;

  private readonly replica: Replica;
  private readonly attempts: Attempts;
  private readonly captures: Captures;
  private readonly uploader: Uploader;
  private readonly pictures: SmallPictures;
  private readonly loop: SyncLoop;
  private stopListening?: Cancel;

  /** Resolves as soon as a scan can be answered. The history loads behind it, and then the first sync starts. */
  static async open(ports: EnginePorts): Promise<Engine> {
    const disk = await Disk.open(ports.storage, new StorageKeys(ports.user));
    const cache = await Cache.open(disk);
    const engine = new Engine(ports, disk, cache, await Outbox.open(disk, cache.confirmedAtStart));
    await Promise.all([engine.attempts.load(), engine.captures.load()]);
    await engine.replica.load('units');
    engine.stopListening = ports.onWake(engine.syncSoon);
    engine.syncSoon();
    return engine;
  }

  private constructor(
    private readonly ports: EnginePorts,
    disk: Disk,
    cache: Cache,
    outbox: Outbox,
  ) {
    this.pictures = new SmallPictures(ports, (id) => this.replica.overlay.confirmed('installation', id));
    this.replica = new Replica(ports, cache, outbox, {
      onChanged: () => this.store.setState({ ...this.rows(), ...this.progress() }),
      onWork: this.syncSoon,
      onReceived: (changes) => this.pictures.note(changes),
    });
    this.attempts = new Attempts(disk, ports.clock, this.syncSoon);
    this.captures = new Captures(disk, ports.files, this.replica);
    this.uploader = new Uploader(ports, this.captures, this.attempts, {
      onProgress: this.publishProgress,
      onUploaded: this.syncSoon,
      onCutOff: () => this.loop.retrySoon(),
    });
    this.loop = new SyncLoop(ports, this.replica, this.attempts, {
      onLinkChanged: this.publishProgress,
      beforePull: () => this.uploader.noteUploadedSoFar(),
      afterPull: () => this.moveFiles(),
      hasWaitingWork: () => this.state.status.pending > 0 || !this.state.status.historyComplete,
    });
    this.units = new UnitActions(this.replica);
    this.records = new RecordActions(this.replica);
    this.unsent = new UnsentActions(this.replica);
    this.store = createStore(() => ({ ...this.rows(), ...this.progress() }));
  }

  get state(): EngineState {
    return this.store.getState();
  }

  /** Resolves after a push and a pull that both began after this call. How they went is in `state.status`. */
  sync(): Promise<void> {
    return this.loop.run();
  }

  /** Rows, then files, then the rows that those files completed. */
  async syncWithFiles(): Promise<void> {
    await this.sync();
    await this.uploader.run();
    await this.sync();
    await this.pictures.run();
  }

  /** "Retry sync": what failed, or is waiting out its backoff, goes now. */
  async retry(): Promise<void> {
    await this.attempts.forgetAll();
    await this.sync();
  }

  /** Call once the files are in the file store, and before a record names them. */
  addCaptures(files: NewCapture[]): Promise<void> {
    return this.captures.add(files);
  }

  /** Resolves to whether the picture is in the file store, fetching it first if need be. */
  ensureSmallPicture(id: string): Promise<boolean> {
    return this.pictures.ensure(id);
  }

  async close(): Promise<void> {
    this.stopListening?.();
    this.pictures.stop();
    const stopped = Promise.all([this.loop.stop(), this.uploader.stop(), this.replica.saves.finished()]);
    this.ports.api.close();
    await stopped;
    this.attempts.endPauses();
  }

  private readonly syncSoon = (): void => void this.sync();

  private readonly publishProgress = (): void => this.store.setState(this.progress());

  private async moveFiles(): Promise<void> {
    this.uploader.resendLost();
    void this.uploader.run();
    void this.pictures.run();
    await this.captures.sweep();
  }

  private rows(): Pick<EngineState, 'fleet' | 'unsent'> {
    const { overlay, outbox, ledger } = this.replica;
    return { fleet: new Fleet(overlay, this.ports.user.id), unsent: unsentWorkOf(outbox.items(), ledger) };
  }

  private progress(): Pick<EngineState, 'status' | 'uploads'> {
    const uploads = this.uploader.uploads();
    return { uploads, status: statusOf(this.replica, this.attempts, uploads.values(), this.loop.link) };
  }
}
