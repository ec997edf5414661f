import type { PullPage, PullQuery } from '@fleetlog/shared';
import type { Membership } from '../accounts/sessions';
import { teamKey } from '../database/keys';
import type { Database } from '../database/tables';
import { readCursor, readMark, writeCursor, type Cursor } from './cursor';
import { LANES } from './entries';
import { requireInHistory } from './history';

interface Room {
  rows: number;
  bytes: number;
}

/** A page ends with the row that reaches either bound. */
const PAGE: Room = { rows: 1000, bytes: 1024 * 1024 };

/** A page whose changes are still the JSON that they are stored as. */
type StoredPage = Omit<PullPage, 'changes'> & { changes: string[] };

interface Stretch {
  changes: string[];
  /** Where to go on from, if the page filled before the lane ended. */
  stoppedAt?: number;
  roomLeft: Room;
}

async function readLane(snapshot: Database, teamId: string, lane: number, after: number, room: Room): Promise<Stretch> {
  const ahead = snapshot
    .selectFrom('entries')
    .where('team_key', '=', teamKey(teamId))
    .where('lane', '=', lane)
    .where('position', '>', after)
    .orderBy('position');

  // Sizes come from the index alone, so rows that will not fit are never loaded.
  const sizes = await ahead
    .select(['position', 'bytes'])
    .limit(room.rows + 1)
    .execute();
  let { rows, bytes } = room;
  let last = after;
  for (const entry of sizes) {
    if (rows === 0 || bytes <= 0) break;
    rows -= 1;
    bytes -= entry.bytes;
    last = entry.position;
  }

  const entries = last === after ? [] : await ahead.select('change').where('position', '<=', last).execute();
  return {
    changes: entries.map(({ change }) => change),
    stoppedAt: entries.length < sizes.length ? last : undefined,
    roomLeft: { rows, bytes },
  };
}

async function beginFirstPull(snapshot: Database, teamId: string): Promise<Omit<Cursor, 'head'>> {
  const { total } = await snapshot
    .selectFrom('entries')
    .select((row) => row.fn.countAll<number>().as('total'))
    .where('team_key', '=', teamKey(teamId))
    .executeTakeFirstOrThrow();
  return { units: 0, records: 0, progress: { sent: 0, total } };
}

async function readPage(snapshot: Database, teamId: string, since: Cursor | undefined): Promise<StoredPage> {
  const head = await snapshot
    .selectFrom('teams')
    .select(['position', 'stamp'])
    .where('id', '=', teamId)
    .executeTakeFirstOrThrow();
  const from = since ?? (await beginFirstPull(snapshot, teamId));
  const units = await readLane(snapshot, teamId, LANES.units, from.units, PAGE);
  const records = await readLane(snapshot, teamId, LANES.records, from.records, units.roomLeft);

  const changes = [...units.changes, ...records.changes];
  const unitsComplete = units.stoppedAt === undefined;
  const hasMore = !unitsComplete || records.stoppedAt !== undefined;
  const progress =
    hasMore && from.progress ? { ...from.progress, sent: from.progress.sent + changes.length } : undefined;
  const cursor = writeCursor({
    head,
    units: units.stoppedAt ?? head.position,
    records: records.stoppedAt ?? head.position,
    progress,
  });
  return { changes, cursor, hasMore, firstSync: progress && { unitsComplete, ...progress } };
}

/** Rows are copied into the answer as they are stored, and never parsed. */
export function pageJson({ changes, ...rest }: StoredPage): Buffer {
  const parts = [`${JSON.stringify(rest).slice(0, -1)},"changes":[`];
  for (const change of changes) parts.push(parts.length > 1 ? ',' : '', change);
  parts.push(']}');
  const json = Buffer.allocUnsafe(parts.reduce((bytes, part) => bytes + Buffer.byteLength(part), 0));
  let filled = 0;
  for (const part of parts) filled += json.write(part, filled);
  return json;
}

/** At most this many rows are still to be pulled. */
export function rowsBehind({ head }: Membership, { since }: PullQuery): number {
  if (!since) return head.position;
  const { units, records } = readCursor(since);
  return head.position - Math.min(units, records);
}

export async function pull(database: Database, membership: Membership, query: PullQuery): Promise<StoredPage> {
  const { teamId, head } = membership;
  const since = query.since ? readCursor(query.since) : undefined;
  if (since) await requireInHistory(database, teamId, head, since.head);
  if (query.seen) await requireInHistory(database, teamId, head, readMark(query.seen));

  if (since && rowsBehind(membership, query) === 0) {
    return { changes: [], cursor: writeCursor(since), hasMore: false };
  }
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((snapshot) => readPage(snapshot, teamId, since));
}
