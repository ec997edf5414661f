import { TOO_MANY_MEDIA, type Media, type RecordContent } from '@fleetlog/shared';
import { messageOf, type OpenRecord } from '@fleetlog/sync';
import debounce from 'lodash.debounce';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Shot } from '@/services/media.types';
import { asTyped, faultsOf, isFullOfMedia, storable, type Faults } from './draft-content';

const PAUSE_MS = 250;
const LONGEST_UNSAVED_MS = 1000;

type ListName = 'techDetails' | 'steps';
type RowOf<List extends ListName> = RecordContent[List][number];

export interface DraftState {
  /** Exactly what is on screen, valid or not. */
  typed: RecordContent;
  faults: Faults;
  /** The field to go to. It is a new object each time that a save or a submit is refused. */
  firstFault?: { path: string };
  isStored: boolean;
  /** Why the last write failed. */
  failure?: string;
  /** The step of each shot that is still being prepared. */
  preparing: string[];
  /** The shots of the last choice that were not added. */
  refused: { stepId: string; name: string; reason: string }[];
}

export interface DraftPorts {
  record: Pick<OpenRecord, 'content' | 'save' | 'close'>;
  isNew: boolean;
  keepShot: (shot: Shot) => Promise<Media>;
  onAttached: () => void;
  now: () => string;
}

/** A record in the editor. It saves itself as it changes. */
export class RecordDraft {
  readonly store: StoreApi<DraftState>;
  private readonly writeSoon = debounce(() => void this.flush(), PAUSE_MS, { maxWait: LONGEST_UNSAVED_MS });
  private mustBeComplete: boolean;
  private storedJson: string | undefined;
  private writes = Promise.resolve();
  private attachments = Promise.resolve();

  constructor(private readonly ports: DraftPorts) {
    const { content } = ports.record;
    const typed = asTyped(content);
    this.mustBeComplete = content.submitRequested;
    this.storedJson = JSON.stringify(storable(typed, content, ports.now()));
    this.store = createStore<DraftState>(() => ({ typed, faults: {}, isStored: true, preparing: [], refused: [] }));
  }

  get state(): DraftState {
    return this.store.getState();
  }

  /** An edit of a submitted record leaves it submitted. */
  get wasSubmitted(): boolean {
    return this.ports.record.content.submitRequested;
  }

  change(fields: Partial<RecordContent>): void {
    const typed = { ...this.state.typed, ...fields };
    this.store.setState({ typed, faults: faultsOf(typed, this.mustBeComplete, this.ports.now()), isStored: false });
    this.writeSoon();
  }

  addRow<List extends ListName>(list: List, row: RowOf<List>): void {
    this.change({ [list]: [...this.state.typed[list], row] });
  }

  changeRow<List extends ListName>(list: List, id: string, fields: Partial<RowOf<List>>): void {
    this.change({ [list]: this.state.typed[list].map((row) => (row.id === id ? { ...row, ...fields } : row)) });
  }

  removeRow(list: ListName, id: string): void {
    this.change({ [list]: this.state.typed[list].filter((row) => row.id !== id) });
  }

  /**
   * One at a time, since each fills much of a phone's memory. One that is refused does not stop the rest.
   * The shots count from before they arrive, since a gallery may take a minute to hand over a video.
   */
  async attach(stepId: string, arriving: Promise<Shot[]>): Promise<void> {
    const counted = arriving.then((shots) => {
      this.store.setState({ preparing: [...this.state.preparing, ...shots.map(() => stepId)] });
      return shots;
    });
    this.store.setState({ refused: [] });
    this.attachments = this.attachments.then(async () => {
      for (const shot of await counted.catch(() => [])) await this.attachOne(stepId, shot);
      this.ports.onAttached();
    });
    await counted;
  }

  detach(stepId: string, mediaId: string): void {
    this.changeRow('steps', stepId, { media: this.mediaIn(stepId)?.filter(({ id }) => id !== mediaId) });
  }

  /** Writes now. How it went is in `state.failure`. */
  flush(): Promise<void> {
    this.writeSoon.cancel();
    return (this.writes = this.writes.then(() => this.write()));
  }

  /** Also waits for the shots on their way in. False if one was refused meanwhile, which the user has yet to see. */
  async settle(): Promise<boolean> {
    const { refused } = this.state;
    await this.attachments;
    await this.flush();
    return this.state.refused === refused;
  }

  /** Resolves to whether all that is typed is now on disk. If not, the state says why. */
  async save(): Promise<boolean> {
    if (this.ports.isNew) this.storedJson = undefined;
    return (await this.settle()) && this.isWhollyStored();
  }

  /** Resolves to whether it was complete. If the write fails, it stays a draft. */
  async submit(): Promise<boolean> {
    if (!(await this.settle()) || !this.check(true)) return false;
    this.change({ submitRequested: true });
    await this.flush();
    const { failure } = this.state;
    if (failure === undefined) return true;
    this.change({ submitRequested: false });
    throw new Error(failure);
  }

  /** False if leaving now would lose something. */
  isWhollyStored(): boolean {
    return this.check(this.state.typed.submitRequested) && this.state.failure === undefined;
  }

  async close(): Promise<void> {
    await Promise.all([this.flush(), this.settle()]);
    await this.ports.record.close();
  }

  private check(mustBeComplete: boolean): boolean {
    this.mustBeComplete = mustBeComplete;
    const faults = faultsOf(this.state.typed, mustBeComplete, this.ports.now());
    const [path] = Object.keys(faults);
    this.store.setState({ faults, firstFault: path === undefined ? undefined : { path } });
    return path === undefined;
  }

  /** Undefined if the step has been removed. */
  private mediaIn(stepId: string): Media[] | undefined {
    return this.state.typed.steps.find(({ id }) => id === stepId)?.media;
  }

  private async attachOne(stepId: string, shot: Shot): Promise<void> {
    try {
      if (isFullOfMedia(this.state.typed)) throw new Error(TOO_MANY_MEDIA);
      const media = await this.ports.keepShot(shot);
      const others = this.mediaIn(stepId);
      if (others) this.changeRow('steps', stepId, { media: [...others, media] });
      else this.addRow('steps', { id: stepId, caption: '', media: [media] });
      void this.flush();
    } catch (error) {
      this.store.setState({ refused: [...this.state.refused, { stepId, name: shot.name, reason: messageOf(error) }] });
    }
    this.store.setState({ preparing: this.state.preparing.slice(1) });
  }

  private async write(): Promise<void> {
    const { record, now } = this.ports;
    const { typed } = this.state;
    try {
      const content = storable(typed, record.content, now());
      const json = JSON.stringify(content);
      if (json !== this.storedJson) await record.save(content);
      this.storedJson = json;
      this.store.setState({ failure: undefined, isStored: this.state.typed === typed });
    } catch (error) {
      this.store.setState({ failure: messageOf(error), isStored: false });
    }
  }
}
