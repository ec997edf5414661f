import type { Database } from '../database/tables';
import type { Passwords } from './passwords';
import { endSessionsOf } from './sessions';
import { hashToken, newToken } from './tokens';
import { findAccount } from './users';

export const RESET_LINK_MINUTES = 60;
export const RESET_PAGE = '/reset';

/** Gives nothing if the address has no account. */
export async function createResetLink(database: Database, siteUrl: string, email: string): Promise<string | undefined> {
  const account = await findAccount(database, email);
  if (!account) return undefined;
  const token = newToken();
  const expiry = new Date(Date.now() + RESET_LINK_MINUTES * 60_000);
  await database
    .insertInto('reset_tokens')
    .values({ token_hash: hashToken(token), user_id: account.id, expires_at: expiry.toISOString() })
    .execute();
  return `${siteUrl}${RESET_PAGE}?token=${token}`;
}

/** The id of the user whose password the token may still change. */
export async function findResetUser(database: Database, token: string): Promise<string | undefined> {
  const found = await database
    .selectFrom('reset_tokens')
    .select('user_id')
    .where('token_hash', '=', hashToken(token))
    .where('expires_at', '>', new Date().toISOString())
    .executeTakeFirst();
  return found?.user_id;
}

/** Says whether the token was good. Using one ends the user's sessions and their other links. */
export async function resetPassword(
  database: Database,
  passwords: Passwords,
  { token, password }: { token: string; password: string },
): Promise<boolean> {
  const userId = await findResetUser(database, token);
  if (!userId) return false;
  const password_hash = await passwords.hash(password);

  return database.transaction().execute(async (transaction) => {
    const spent = await transaction.deleteFrom('reset_tokens').where('user_id', '=', userId).returningAll().execute();
    if (!spent.some(({ token_hash }) => token_hash === hashToken(token))) return false;
    await transaction.updateTable('users').set({ password_hash }).where('id', '=', userId).execute();
    await endSessionsOf(transaction, userId);
    return true;
  });
}
