import type { KeyValueStore } from '../ports';
import { Turns } from '../turns';
import type { Shelf, StorageKeys } from './keys';

const STORE_FORMAT = 1;

/** If freeing this much beyond a write's own size does not help, room was not the trouble. */
const EVICTION_SLACK = 1_000_000;

/** Gives up one cached segment from the first of these shelves that has any, and returns its size; 0 if none is left. */
export type Evictor = (shelves: readonly Shelf[]) => Promise<number>;

/** One user's part of the device's store. When it is full, cached rows make way, since the server has them too. */
export class Disk {
  evict: Evictor = () => Promise.resolve(0);
  private readonly writes = new Turns();

  private constructor(
    private readonly store: KeyValueStore,
    readonly keys: StorageKeys,
    private readonly keysAtStart: readonly string[],
  ) {}

  static async open(store: KeyValueStore, keys: StorageKeys): Promise<Disk> {
    const disk = new Disk(store, keys, await store.keys());
    const format = await disk.read<number>(keys.format);
    // A full device still opens. Data that has no mark is of the first format.
    if (format === undefined) await disk.save([[keys.format, STORE_FORMAT]]).catch(() => undefined);
    else if (format > STORE_FORMAT) throw new Error('A newer version of the app stored this data. Update the app.');
    return disk;
  }

  foundUnder(prefix: string): string[] {
    return this.keysAtStart.filter((key) => key.startsWith(prefix));
  }

  async read<Value>(key: string): Promise<Value | undefined> {
    return (await this.readMany<Value>([key]))[0];
  }

  /** Leaves out the keys that hold nothing. */
  async readMany<Value>(keys: string[]): Promise<Value[]> {
    const texts = keys.length > 0 ? await this.store.getMany(keys) : [];
    return texts.filter((text) => text !== undefined).map((text) => JSON.parse(text) as Value);
  }

  /** Stores what only this device has. Any cached row may be evicted for it. */
  save(entries: [key: string, value: unknown][]): Promise<void> {
    return this.write(
      entries.map(([key, value]) => [key, JSON.stringify(value)]),
      ['history', 'units'],
    );
  }

  async write(entries: [key: string, text: string][], evictable: readonly Shelf[]): Promise<void> {
    // One at a time, or a pull could take the room that was just freed for a save.
    if (entries.length > 0) await this.writes.take(() => this.writeMakingRoom(entries, evictable));
  }

  async remove(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.store.removeMany(keys);
  }

  private async writeMakingRoom(entries: [key: string, text: string][], evictable: readonly Shelf[]): Promise<void> {
    // UTF-8 takes up to three bytes for each UTF-16 unit.
    let worthFreeing = entries.reduce((size, [, text]) => size + 3 * text.length, EVICTION_SLACK);
    for (;;) {
      try {
        return await this.store.setMany(entries);
      } catch (cause) {
        if (await this.evictOtherUsers()) continue;
        const freed = worthFreeing > 0 ? await this.evict(evictable) : 0;
        if (freed === 0) throw new Error('Could not save on this device. Free some storage and try again.', { cause });
        worthFreeing -= freed;
      }
    }
  }

  private async evictOtherUsers(): Promise<boolean> {
    const cached = (await this.store.keys()).filter((key) => this.keys.isAnotherUsersCache(key));
    await this.remove(cached);
    return cached.length > 0;
  }
}
