import { Refusal } from '../http/problems';

/** One commit in a team's history: the position of its last row, and its random stamp. */
export interface Commit {
  position: number;
  stamp: string;
}

export interface Cursor {
  /** The team's latest commit when the page was read. */
  head: Commit;
  /** The last position sent in each lane. */
  units: number;
  records: number;
  /** Present while a first pull is under way. */
  progress?: { sent: number; total: number };
}

const MARK = String.raw`(\d{1,15})\.([\w-]{12})`;
const PAIR = String.raw`\.(\d{1,15})\.(\d{1,15})`;
const MARK_OR_CURSOR = new RegExp(`^${MARK}(?:${PAIR}(?:${PAIR})?)?$`);

export function writeMark({ position, stamp }: Commit): string {
  return `${position}.${stamp}`;
}

export function writeCursor({ head, units, records, progress }: Cursor): string {
  return [writeMark(head), units, records, ...(progress ? [progress.sent, progress.total] : [])].join('.');
}

/** The commit that a mark names. A cursor begins with one. */
export function readMark(text: string): Commit {
  const [, position, stamp] = MARK_OR_CURSOR.exec(text) ?? [];
  if (!stamp) throw new Refusal('bad-cursor');
  return { position: Number(position), stamp };
}

export function readCursor(text: string): Cursor {
  const head = readMark(text);
  const [units, records, sent, total] = text.split('.').slice(2).map(Number);
  if (units === undefined || records === undefined || Math.max(units, records) > head.position) {
    throw new Refusal('bad-cursor');
  }
  return { head, units, records, progress: sent === undefined || total === undefined ? undefined : { sent, total } };
}
