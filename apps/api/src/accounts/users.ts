import { randomUUID } from 'node:crypto';
import type { SignUp, User } from '@fleetlog/shared';
import type { Database, Tables } from '../database/tables';
import type { Passwords } from './passwords';

export type Account = Tables['users'];

export function userOf(account: Account): User {
  return {
    id: account.id,
    teamId: account.team_id,
    displayName: account.display_name,
    email: account.email,
    isAdmin: account.is_admin === 1,
    createdAt: account.created_at,
  };
}

export function findAccount(database: Database, email: string): Promise<Account | undefined> {
  return database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Gives nothing if the address already has an account. */
export async function createAccount(
  database: Database,
  passwords: Passwords,
  { email, password, displayName }: SignUp,
): Promise<Account | undefined> {
  return database
    .insertInto('users')
    .values({
      id: randomUUID(),
      email,
      display_name: displayName,
      password_hash: await passwords.hash(password),
      is_admin: 0,
      created_at: new Date().toISOString(),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export async function unlockAccount(
  account: Account | undefined,
  password: string,
  passwords: Passwords,
): Promise<Account | undefined> {
  if (account) return (await passwords.verify(account.password_hash, password)) ? account : undefined;
  // An unknown address takes as long as a wrong password.
  await passwords.hash(password);
  return undefined;
}
