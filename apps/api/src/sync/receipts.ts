import {
  CONFLICTS,
  type ConflictCode,
  type Entity,
  type Ledger,
  type PushResult,
  type Verdict,
} from '@fleetlog/shared';
import { sql } from 'kysely';
import { anyOf, teamKey } from '../database/keys';
import type { Database } from '../database/tables';

/** What became of an item that was applied or, if it has a code, met a conflict. */
export interface Receipt {
  version?: number;
  code?: ConflictCode;
  copies?: { entity: Entity; id: string }[];
}

export function receiptFor(verdict: Exclude<Verdict, { status: 'rejected' }>): Receipt {
  if (verdict.status === 'applied') return { version: verdict.version };
  const copies = verdict.copies?.map(({ entity, data }) => ({ entity, id: data.id }));
  return { version: verdict.version, code: verdict.code, copies };
}

/** A conflict's copies are always today's: older ones would undo what the phone has pulled since. */
export function resultOf(id: string, { version, code, copies = [] }: Receipt, ledger: Ledger): PushResult {
  if (!code) return { id, status: 'applied', version };
  const changes = copies.flatMap((copy) => ledger.get(copy.entity, copy.id) ?? []);
  return { id, status: 'conflict', version, code, detail: CONFLICTS[code], changes };
}

export async function findReceipts(database: Database, teamId: string, ids: string[]): Promise<Map<string, Receipt>> {
  const rows = await database
    .selectFrom('receipts')
    .select(['item_id', 'outcome'])
    .where('team_key', '=', teamKey(teamId))
    .where('item_id', 'in', anyOf(ids))
    .execute();
  return new Map(rows.map(({ item_id, outcome }) => [item_id, JSON.parse(outcome) as Receipt]));
}

export async function storeReceipts(database: Database, teamId: string, receipts: Map<string, Receipt>): Promise<void> {
  const outcomes = Array.from(receipts, ([id, receipt]) => `${JSON.stringify(id)}:${JSON.stringify(receipt)}`);
  await sql`
    insert into receipts (team_key, item_id, outcome)
    select ${teamKey(teamId)}, key, value from json_each(${`{${outcomes.join()}}`})
  `.execute(database);
}
