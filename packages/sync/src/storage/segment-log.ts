import type { Change } from '@fleetlog/shared';
import type { Disk } from './disk';
import type { Shelf } from './keys';

/** In UTF-16 units. Android cannot read back a value over 2 MB. */
const LARGEST_SEGMENT = 400_000;
/** A last segment under this size is written again with the next rows, so that small pulls do not pile up. */
const SMALL_SEGMENT = 32_000;
const TOLERATED_WASTE_ROWS = 500;

export interface Segment {
  number: number;
  rows: number;
  size: number;
}

/** A shelf's pulled rows in the order they arrived, so a later copy of a row outranks an earlier one. */
export class SegmentLog {
  /** Some rows that were pulled are no longer on disk. */
  hasGap = false;
  private unwritten: Change[] = [];
  private smallTail: Change[] = [];
  /** Replaced, but the manifest on disk may still name them. */
  private superseded: Segment[] = [];
  private nextNumber: number;

  constructor(
    private readonly disk: Disk,
    private readonly shelf: Shelf,
    public segments: Segment[],
  ) {
    const numbersOnDisk = disk.foundUnder(this.keyOf('')).map((key) => Number(key.slice(this.keyOf('').length)));
    const listed = new Set(segments.map(({ number }) => number));
    this.superseded = numbersOnDisk
      .filter((number) => !listed.has(number))
      .map((number) => ({ number, rows: 0, size: 1 }));
    this.nextNumber = Math.max(0, ...numbersOnDisk, ...listed) + 1;
  }

  /** One segment at a time, which lets the screen draw in between. */
  async load(): Promise<Change[]> {
    const loaded: Change[][] = [];
    for (const { number, size } of [...this.segments]) {
      const rows = await this.disk.read<Change[]>(this.keyOf(number)).catch(() => undefined);
      if (rows) loaded.push(rows);
      else this.hasGap = true;
      this.smallTail = rows && size < SMALL_SEGMENT ? rows : [];
      if (!rows) this.segments = this.segments.filter((segment) => segment.number !== number);
    }
    return loaded.flat();
  }

  append(rows: Change[]): void {
    if (rows.length === 0) return;
    if (this.smallTail.length > 0) this.superseded.push(...this.segments.splice(-1));
    this.unwritten = this.smallTail.concat(this.unwritten, rows);
    this.smallTail = [];
  }

  replaceAll(rows: Change[]): void {
    this.superseded.push(...this.segments.splice(0));
    this.unwritten = rows;
    this.smallTail = [];
    this.hasGap = false;
  }

  isWasteful(liveRows: number): boolean {
    return this.segments.reduce((sum, { rows }) => sum + rows, 0) > 2 * liveRows + TOLERATED_WASTE_ROWS;
  }

  /** After a failure, the rows that are left go with the next call. */
  async flush(): Promise<void> {
    while (this.unwritten.length > 0) {
      const { text, rows } = this.packSegment();
      const number = this.nextNumber++;
      await this.disk.write([[this.keyOf(number), text]], ['history']);
      this.segments.push({ number, rows, size: text.length });
      this.smallTail = text.length < SMALL_SEGMENT ? this.unwritten.slice(0, rows) : [];
      this.unwritten = this.unwritten.slice(rows);
    }
  }

  async removeSuperseded(): Promise<void> {
    await this.disk.remove(this.superseded.splice(0).map(({ number }) => this.keyOf(number)));
  }

  /** The oldest goes first, so what stays is the newest copy of each row it holds. */
  async evictOne(): Promise<number> {
    const isSpare = this.superseded.length > 0;
    const segment = (isSpare ? this.superseded : this.segments).shift();
    if (!segment) return 0;
    this.hasGap ||= !isSpare;
    await this.disk.remove([this.keyOf(segment.number)]);
    return segment.size;
  }

  private packSegment(): { text: string; rows: number } {
    const texts: string[] = [];
    let size = 0;
    for (const row of this.unwritten) {
      const text = JSON.stringify(row);
      size += text.length;
      if (size > LARGEST_SEGMENT && texts.length > 0) break;
      texts.push(text);
    }
    return { text: `[${texts.join(',')}]`, rows: texts.length };
  }

  private keyOf(number: number | ''): string {
    return `${this.disk.keys.segments}${this.shelf}/${number}`;
  }
}
