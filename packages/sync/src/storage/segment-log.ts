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

function packSegment(rows: Change[], start: number): { text: string; end: number } {
  const texts: string[] = [];
  for (let size = 0; start + texts.length < rows.length;) {
    const text = JSON.stringify(rows[start + texts.length]);
    size += text.length;
    if (size > LARGEST_SEGMENT && texts.length > 0) break;
    texts.push(text);
  }
  return { text: `[${texts.join(',')}]`, end: start + texts.length };
}

/** A shelf's pulled rows in the order they arrived, so a later copy of a row outranks an earlier one. */
export class SegmentLog {
  private hasLostRows = false;
  private unwritten: Change[] = [];
  private smallTail?: { segment: Segment; rows: Change[] };
  /** Their rows are being written again, but the manifest on disk may still name them. */
  private readonly superseded = new Set<Segment>();
  /** Their rows are being pulled again, and are shown until then. */
  private spare = new Set<Segment>();
  private readonly prefix: string;
  private readonly strayKeys: string[];
  private nextNumber: number;

  constructor(
    private readonly disk: Disk,
    private readonly shelf: Shelf,
    /** Oldest first. */
    private segments: Segment[],
  ) {
    this.prefix = `${disk.keys.segments}${shelf}/`;
    const found = disk.foundUnder(this.prefix).map((key) => Number(key.slice(this.prefix.length)));
    const listed = new Set(segments.map(({ number }) => number));
    this.strayKeys = found.filter((number) => !listed.has(number)).map((number) => this.prefix + number);
    this.nextNumber = Math.max(0, ...found, ...listed) + 1;
  }

  /** Some rows that were pulled are not on disk. */
  get hasGap(): boolean {
    return this.hasLostRows || this.unwritten.length > 0;
  }

  /** What the next manifest names. */
  get current(): Segment[] {
    return this.segments.filter((segment) => !this.superseded.has(segment));
  }

  /** One segment at a time, which lets the screen draw in between. */
  async load(): Promise<Change[]> {
    const loaded: Change[][] = [];
    for (const segment of [...this.segments]) {
      const rows = await this.disk.read<Change[]>(this.prefix + segment.number).catch(() => undefined);
      this.smallTail = rows && segment.size < SMALL_SEGMENT ? { segment, rows } : undefined;
      if (rows) loaded.push(rows);
      else {
        this.noteLoss(segment);
        this.superseded.add(segment);
      }
    }
    return ([] as Change[]).concat(...loaded);
  }

  append(rows: Change[]): void {
    if (rows.length === 0) return;
    if (this.smallTail && !this.spare.has(this.smallTail.segment)) {
      this.superseded.add(this.smallTail.segment);
      this.unwritten = this.smallTail.rows.concat(this.unwritten);
    }
    this.unwritten = this.unwritten.concat(rows);
    this.smallTail = undefined;
  }

  replaceAll(rows: Change[]): void {
    for (const segment of this.segments) this.superseded.add(segment);
    this.unwritten = rows;
    this.smallTail = undefined;
    this.hasLostRows = false;
  }

  /** A pull from the start is to bring every row again. */
  beginRefill(): void {
    this.spare = new Set(this.segments);
    this.hasLostRows = false;
  }

  endRefill(): void {
    for (const segment of this.spare) this.superseded.add(segment);
    this.spare.clear();
  }

  isWasteful(liveRows: number): boolean {
    const kept = this.current.filter((segment) => !this.spare.has(segment));
    return kept.reduce((sum, { rows }) => sum + rows, 0) > 2 * liveRows + TOLERATED_WASTE_ROWS;
  }

  /** After a failure, the rows that are left go with the next call. */
  async flush(): Promise<void> {
    const rows = this.unwritten;
    let start = 0;
    try {
      while (start < rows.length) {
        const { text, end } = packSegment(rows, start);
        const segment = { number: this.nextNumber++, rows: end - start, size: text.length };
        await this.disk.write([[this.prefix + segment.number, text]], ['history']);
        this.segments.push(segment);
        this.smallTail = segment.size < SMALL_SEGMENT ? { segment, rows: rows.slice(start, end) } : undefined;
        start = end;
      }
    } finally {
      this.unwritten = rows.slice(start);
    }
  }

  /** Segments that an interrupted commit left behind. */
  async removeStrays(): Promise<void> {
    await this.disk.remove(this.strayKeys.splice(0));
  }

  async removeSuperseded(): Promise<void> {
    const keys = Array.from(this.superseded, ({ number }) => this.prefix + number);
    this.segments = this.current;
    this.superseded.clear();
    await this.disk.remove(keys);
  }

  /** The oldest goes first, so what stays is the newest copy of each row it holds. */
  async evictOne(): Promise<number> {
    const segment = this.segments.shift();
    if (!segment) return 0;
    this.noteLoss(segment);
    await this.disk.remove([this.prefix + segment.number]);
    return segment.size;
  }

  /** Spare units count, because a scan goes on trusting them while the history is pulled again. */
  private noteLoss(segment: Segment): void {
    this.hasLostRows ||= !this.superseded.has(segment) && (this.shelf === 'units' || !this.spare.has(segment));
  }
}
