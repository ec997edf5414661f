import type { KeyValueStore } from '../../src';

export const ANDROID_CAPACITY = 6 * 1024 * 1024;
const LARGEST_READABLE = 2 * 1024 * 1024;

/** AsyncStorage at its worst: Android's size limits, and iOS's way of writing several keys one by one. */
export class MemoryStore implements KeyValueStore {
  capacity = Infinity;
  usedBytes = 0;
  /** Called before each key is written or removed. If it throws, the call stops there. */
  beforeWrite: (key: string) => void = () => {};
  readonly values = new Map<string, string>();

  async keys() {
    return [...this.values.keys()].sort();
  }

  async getMany(keys: string[]) {
    if (keys.some((key) => this.sizeOf(key) > LARGEST_READABLE)) throw new Error('Row too big for CursorWindow');
    return keys.map((key) => this.values.get(key));
  }

  async setMany(entries: [string, string][]) {
    // No order is promised, so take the least convenient.
    for (const [key, value] of entries.toReversed()) {
      this.beforeWrite(key);
      const growth = key.length + Buffer.byteLength(value) - this.sizeOf(key);
      if (growth > 0 && this.usedBytes + growth > this.capacity) throw new Error('database or disk is full');
      this.values.set(key, value);
      this.usedBytes += growth;
    }
  }

  async removeMany(keys: string[]) {
    for (const key of keys.toReversed()) {
      this.beforeWrite(key);
      this.usedBytes -= this.sizeOf(key);
      this.values.delete(key);
    }
  }

  keysWith(part: string): string[] {
    return [...this.values.keys()].filter((key) => key.includes(part));
  }

  private sizeOf(key: string): number {
    const value = this.values.get(key);
    return value === undefined ? 0 : key.length + Buffer.byteLength(value);
  }
}
