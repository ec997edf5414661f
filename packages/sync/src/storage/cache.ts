import type { Change, Entity } from '@fleetlog/shared';
import type { Disk } from './disk';
import { SHELVES, type Shelf } from './keys';
import { SegmentLog, type Segment } from './segment-log';

export const SHELF_ENTITIES: Record<Shelf, readonly Entity[]> = {
  units: ['team', 'member', 'equipment'],
  history: ['installation', 'comment'],
};

/** How far this device has followed the server. */
export interface Bookmark {
  since?: string;
  seen?: string;
  lastSyncedAt: string | null;
  unitsComplete: boolean;
  historyComplete: boolean;
}

type Manifest = Record<Shelf, Segment[]> & {
  bookmark: Bookmark;
  /** Outbox items that these rows already reflect. Laid over them again, they would undo later changes. */
  confirmed: string[];
};

const EMPTY: Manifest = {
  units: [],
  history: [],
  bookmark: { lastSyncedAt: null, unitsComplete: false, historyComplete: false },
  confirmed: [],
};

/** The server's rows on disk. Segments are written first; one manifest write then commits them with the cursor. */
export class Cache {
  bookmark: Bookmark;
  /** Some rows are in memory only, and will have to be pulled again after a restart. */
  isShortOfRoom = false;
  readonly confirmedAtStart: string[];
  private readonly logs: Record<Shelf, SegmentLog>;

  private constructor(
    private readonly disk: Disk,
    manifest: Manifest,
  ) {
    this.bookmark = manifest.bookmark;
    this.confirmedAtStart = manifest.confirmed;
    this.logs = {
      units: new SegmentLog(disk, 'units', [...manifest.units]),
      history: new SegmentLog(disk, 'history', [...manifest.history]),
    };
    disk.evict = (shelves) => this.evict(shelves);
  }

  static async open(disk: Disk): Promise<Cache> {
    return new Cache(disk, (await disk.read<Manifest>(disk.keys.manifest)) ?? EMPTY);
  }

  async load(shelf: Shelf): Promise<Change[]> {
    const rows = await this.logs[shelf].load();
    if (this.hasGap) {
      // With the cursor forgotten, the pull from the start fills the gap.
      this.bookmark = this.storableBookmark();
      for (const log of Object.values(this.logs)) log.beginRefill();
    }
    return rows;
  }

  append(changes: Change[]): void {
    for (const shelf of SHELVES) {
      this.logs[shelf].append(changes.filter(({ entity }) => SHELF_ENTITIES[shelf].includes(entity)));
    }
  }

  replaceAll(shelf: Shelf, rows: Change[]): void {
    this.logs[shelf].replaceAll(rows);
  }

  isWasteful(shelf: Shelf, liveRows: number): boolean {
    return this.logs[shelf].isWasteful(liveRows);
  }

  /** Resolves to whether it worked. If not, the last manifest stays true, and syncing goes on in memory. */
  async commit(confirmed: string[]): Promise<boolean> {
    const { units, history } = this.logs;
    try {
      for (const log of [units, history]) {
        if (this.bookmark.historyComplete) log.endRefill();
        await log.removeStrays();
      }
      await units.flush();
      // Units that fit are kept even when no history does.
      await history.flush().catch(() => undefined);
      const bookmark = this.storableBookmark();
      const manifest: Manifest = { units: units.current, history: history.current, bookmark, confirmed };
      await this.disk.write([[this.disk.keys.manifest, JSON.stringify(manifest)]], ['history']);
      for (const log of [units, history]) await log.removeSuperseded();
      this.isShortOfRoom = this.hasGap;
      return true;
    } catch {
      this.isShortOfRoom = true;
      return false;
    }
  }

  private get hasGap(): boolean {
    return SHELVES.some((shelf) => this.logs[shelf].hasGap);
  }

  private storableBookmark(): Bookmark {
    if (!this.hasGap) return this.bookmark;
    const unitsComplete = this.bookmark.unitsComplete && !this.logs.units.hasGap;
    return { ...this.bookmark, since: undefined, unitsComplete, historyComplete: false };
  }

  private async evict(shelves: readonly Shelf[]): Promise<number> {
    for (const shelf of shelves) {
      const freed = await this.logs[shelf].evictOne();
      if (freed === 0) continue;
      this.isShortOfRoom = true;
      return freed;
    }
    return 0;
  }
}
