import type { SessionAnswer } from '@fleetlog/shared';
import type { Database } from '../database/tables';
import { Refusal } from '../http/problems';
import type { Commit } from '../sync/cursor';
import { hashToken, newToken } from './tokens';
import { userOf, type Account } from './users';

export interface Membership {
  userId: string;
  teamId: string;
  /** The team's latest commit when the call arrived. With it, a sync with nothing new is one query. */
  head: Commit;
}

export interface Session {
  tokenHash: string;
  userId: string;
  membership?: Membership;
}

export function startSession(database: Database, { id, password_hash }: Account): Promise<SessionAnswer> {
  return database.transaction().execute(async (transaction) => {
    // Locks the account, so that a sign-in with the old password cannot outlive a reset that it raced with.
    const account = await transaction
      .updateTable('users')
      .set({ password_hash })
      .where('id', '=', id)
      .where('password_hash', '=', password_hash)
      .returningAll()
      .executeTakeFirstOrThrow(() => new Refusal('wrong-credentials'));
    const token = newToken();
    await transaction
      .insertInto('sessions')
      .values({ token_hash: hashToken(token), user_id: id, created_at: new Date().toISOString() })
      .execute();
    return { token, user: userOf(account) };
  });
}

export async function findSession(database: Database, token: string): Promise<Session | undefined> {
  const tokenHash = hashToken(token);
  const found = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .leftJoin('teams', 'teams.id', 'users.team_id')
    .select(['user_id', 'team_id', 'position', 'stamp'])
    .where('token_hash', '=', tokenHash)
    .executeTakeFirst();
  if (!found) return undefined;
  const { user_id: userId, team_id: teamId, position, stamp } = found;
  if (teamId === null || position === null || stamp === null) return { tokenHash, userId };
  return { tokenHash, userId, membership: { userId, teamId, head: { position, stamp } } };
}

export async function endSession(database: Database, { tokenHash }: Session): Promise<void> {
  await database.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
}

export async function endSessionsOf(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('sessions').where('user_id', '=', userId).execute();
}
