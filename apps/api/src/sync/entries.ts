import type { Change, Entity } from '@fleetlog/shared';
import type { SelectQueryBuilder } from 'kysely';
import { anyOf, teamKey } from '../database/keys';
import type { Database, Tables } from '../database/tables';

/** A pull drains the first lane before the second, so units arrive ahead of their records. */
export const LANES = { units: 0, records: 1 } as const;
const KINDS: Record<Entity, number> = { team: 0, member: 1, equipment: 2, installation: 3, comment: 4 };

const ROWS_PER_STATEMENT = 100;

type ChangeOf<Kind extends Entity> = Extract<Change, { entity: Kind }>;
type EntryQuery = SelectQueryBuilder<Tables, 'entries', { change: string }>;

/** JSON spells out control characters and lone surrogates, which a database would refuse or merge. */
function codeKey(code: string): string {
  return JSON.stringify(code);
}

/** Enough of an id to narrow a search, and short enough for a full record's files to fit in an index row. */
function fileHint(fileId: string): string {
  return fileId.slice(-8);
}

function entryOf(team_key: number, position: number, change: Change): Tables['entries'] {
  const { entity, data } = change;
  const json = JSON.stringify(change);
  const liveCode = entity === 'equipment' && !data.deletedAt ? data.qrValue : null;
  const liveRecord = entity === 'installation' && !data.deletedAt ? data : undefined;
  return {
    team_key,
    kind: KINDS[entity],
    id: data.id,
    lane: entity === 'installation' || entity === 'comment' ? LANES.records : LANES.units,
    position,
    code: liveCode === null ? null : codeKey(liveCode),
    parent_id: entity === 'comment' ? data.installationId : (liveRecord?.equipmentId ?? null),
    awaited: liveRecord?.awaitedFiles.map(fileHint).join() || null,
    bytes: Buffer.byteLength(json),
    change: json,
  };
}

/** Stores the last state of each changed row at the positions after `after`, and gives the last of them. */
export async function storeEntries(
  transaction: Database,
  teamId: string,
  after: number,
  changes: Change[],
): Promise<number> {
  const team = teamKey(teamId);
  const latest = new Map(changes.map((change) => [change.entity + change.data.id, change]));
  const entries = Array.from(latest.values(), (change, index) => entryOf(team, after + index + 1, change));

  // The unique index is checked row by row, so units that swap codes must let go of them first.
  const unitIds = entries.filter(({ kind }) => kind === KINDS.equipment).map(({ id }) => id);
  if (unitIds.length > 1) {
    await transaction
      .updateTable('entries')
      .set({ code: null })
      .where('team_key', '=', team)
      .where('kind', '=', KINDS.equipment)
      .where('id', 'in', anyOf(unitIds))
      .execute();
  }
  for (let start = 0; start < entries.length; start += ROWS_PER_STATEMENT) {
    await transaction
      .insertInto('entries')
      .values(entries.slice(start, start + ROWS_PER_STATEMENT))
      .onConflict((conflict) =>
        conflict.columns(['team_key', 'kind', 'id']).doUpdateSet((row) => ({
          position: row.ref('excluded.position'),
          code: row.ref('excluded.code'),
          parent_id: row.ref('excluded.parent_id'),
          awaited: row.ref('excluded.awaited'),
          bytes: row.ref('excluded.bytes'),
          change: row.ref('excluded.change'),
        })),
      )
      .execute();
  }
  return after + entries.length;
}

async function load<Kind extends Entity>(entity: Kind, query: EntryQuery): Promise<ChangeOf<Kind>[]> {
  const changes = (await query.execute()).map(({ change }) => JSON.parse(change) as Change);
  return changes.filter((change): change is ChangeOf<Kind> => change.entity === entity);
}

async function loadAny<Kind extends Entity>(
  entity: Kind,
  query: EntryQuery,
  column: 'id' | 'code' | 'parent_id',
  values: string[],
): Promise<ChangeOf<Kind>[]> {
  return values.length === 0 ? [] : load(entity, query.where(column, 'in', anyOf(values)));
}

/** Looks up one team's rows, many at a time. */
export class Entries {
  private readonly all: EntryQuery;
  private readonly recordLane: EntryQuery;

  constructor(database: Database, teamId: string) {
    this.all = database.selectFrom('entries').select('change').where('team_key', '=', teamKey(teamId));
    this.recordLane = this.all.where('lane', '=', LANES.records).orderBy('position');
  }

  withIds<Kind extends Entity>(entity: Kind, ids: string[]): Promise<ChangeOf<Kind>[]> {
    return loadAny(entity, this.all.where('kind', '=', KINDS[entity]), 'id', ids);
  }

  holdersOf(codes: string[]): Promise<ChangeOf<'equipment'>[]> {
    return loadAny('equipment', this.all.where('code', 'is not', null), 'code', codes.map(codeKey));
  }

  liveRecordsOf(unitIds: string[]): Promise<ChangeOf<'installation'>[]> {
    return loadAny('installation', this.recordLane, 'parent_id', unitIds);
  }

  commentsOn(recordId: string): Promise<ChangeOf<'comment'>[]> {
    return load('comment', this.recordLane.where('parent_id', '=', recordId));
  }

  async recordsAwaiting(fileId: string): Promise<ChangeOf<'installation'>[]> {
    const likely = this.recordLane.where('awaited', 'is not', null).where('awaited', 'like', `%${fileHint(fileId)}%`);
    return (await load('installation', likely)).filter(({ data }) => data.awaitedFiles.includes(fileId));
  }
}
