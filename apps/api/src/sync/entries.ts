import type { Change, Entity } from '@fleetlog/shared';
import { inBatches } from '../database/batches';
import type { Database, Tables } from '../database/tables';

/** A pull drains the first lane before the second, so units arrive ahead of their records. */
export const LANES = { units: 0, records: 1 } as const;

export type ChangeOf<Kind extends Entity> = Extract<Change, { entity: Kind }>;

/** JSON spells out control characters and lone surrogates, which a database would refuse or merge. */
function codeKey(code: string): string {
  return JSON.stringify(code);
}

function parentOf({ entity, data }: Change): string | null {
  if (entity === 'comment') return data.installationId;
  return entity === 'installation' && !data.deletedAt ? data.equipmentId : null;
}

function entryOf(teamId: string, position: number, change: Change): Tables['entries'] {
  const { entity, data } = change;
  const json = JSON.stringify(change);
  return {
    team_id: teamId,
    entity,
    id: data.id,
    lane: entity === 'installation' || entity === 'comment' ? LANES.records : LANES.units,
    position,
    code: entity === 'equipment' && !data.deletedAt && data.qrValue !== null ? codeKey(data.qrValue) : null,
    parent_id: parentOf(change),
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
  const latest = new Map(changes.map((change) => [change.entity + change.data.id, change]));
  const entries = Array.from(latest.values(), (change, index) => entryOf(teamId, after + index + 1, change));

  // The unique index is checked row by row, so units that swap codes must let go of them first.
  const unitIds = entries.filter(({ entity }) => entity === 'equipment').map(({ id }) => id);
  await inBatches(unitIds, (ids) =>
    transaction
      .updateTable('entries')
      .set({ code: null })
      .where('team_id', '=', teamId)
      .where('entity', '=', 'equipment')
      .where('id', 'in', ids)
      .execute(),
  );
  await inBatches(entries, (batch) =>
    transaction
      .insertInto('entries')
      .values(batch)
      .onConflict((conflict) =>
        conflict.columns(['team_id', 'entity', 'id']).doUpdateSet((row) => ({
          position: row.ref('excluded.position'),
          code: row.ref('excluded.code'),
          parent_id: row.ref('excluded.parent_id'),
          bytes: row.ref('excluded.bytes'),
          change: row.ref('excluded.change'),
        })),
      )
      .execute(),
  );
  return after + entries.length;
}

/** Looks up one team's rows, many at a time. */
export class Entries {
  constructor(
    private readonly database: Database,
    private readonly teamId: string,
  ) {}

  withIds<Kind extends Entity>(entity: Kind, ids: Iterable<string>): Promise<ChangeOf<Kind>[]> {
    return this.find(entity, 'id', ids);
  }

  holdersOf(codes: Iterable<string>): Promise<ChangeOf<'equipment'>[]> {
    return this.find('equipment', 'code', Array.from(codes, codeKey));
  }

  liveRecordsOf(unitIds: Iterable<string>): Promise<ChangeOf<'installation'>[]> {
    return this.find('installation', 'parent_id', unitIds);
  }

  commentsOn(recordId: string): Promise<ChangeOf<'comment'>[]> {
    return this.find('comment', 'parent_id', [recordId]);
  }

  private async find<Kind extends Entity>(
    entity: Kind,
    column: 'id' | 'code' | 'parent_id',
    values: Iterable<string>,
  ): Promise<ChangeOf<Kind>[]> {
    const rows = await inBatches(new Set(values), (batch) =>
      this.database
        .selectFrom('entries')
        .select('change')
        .where('team_id', '=', this.teamId)
        .where('entity', '=', entity)
        .where(column, 'in', batch)
        .execute(),
    );
    return rows.map(({ change }) => JSON.parse(change) as ChangeOf<Kind>);
  }
}
