import { LIMITS, type Installation } from '@fleetlog/shared';
import { hashToken, newToken } from '../accounts/tokens';
import type { Database } from '../database/tables';
import { Refusal } from '../http/problems';
import { Entries } from '../sync/entries';

const DAY_MS = 24 * 60 * 60 * 1000;

async function findLiveRecord(database: Database, teamId: string, id: string): Promise<Installation | undefined> {
  const [record] = await new Entries(database, teamId).withIds('installation', [id]);
  return record?.data.deletedAt === null ? record.data : undefined;
}

export async function createShareToken(
  database: Database,
  teamId: string,
  recordId: string,
): Promise<{ token: string; expiresAt: string }> {
  if (!(await findLiveRecord(database, teamId, recordId))) {
    throw new Refusal('not-found', 'The server does not have this record. If it is new, sync first.');
  }
  const token = newToken();
  const expiresAt = new Date(Date.now() + LIMITS.shareLinkDays * DAY_MS).toISOString();
  await database
    .insertInto('share_links')
    .values({ token_hash: hashToken(token), team_id: teamId, record_id: recordId, expires_at: expiresAt })
    .execute();
  return { token, expiresAt };
}

/** The record as it is now, while the link lasts and the record lives. */
export async function findSharedRecord(database: Database, token: string): Promise<Installation | undefined> {
  const link = await database
    .selectFrom('share_links')
    .select(['team_id', 'record_id'])
    .where('token_hash', '=', hashToken(token))
    .where('expires_at', '>', new Date().toISOString())
    .executeTakeFirst();
  return link && findLiveRecord(database, link.team_id, link.record_id);
}
