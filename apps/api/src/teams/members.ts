import type { Member, TeamAnswer } from '@fleetlog/shared';
import { endSessionsOf } from '../accounts/sessions';
import { userOf, type Account } from '../accounts/users';
import type { Database } from '../database/tables';
import { Refusal } from '../http/problems';
import { History } from '../sync/history';
import { changeInviteCode, insertTeam, teamOf } from './teams';

async function publishMember(history: History, account: Account, deletedAt: string | null = null): Promise<Member> {
  const member = { ...userOf(account), teamId: history.team.id, deletedAt };
  await history.append([{ entity: 'member', data: member }]);
  return member;
}

/** Admitting a member again changes nothing, so a join whose answer was lost can be repeated. */
async function admit(history: History, userId: string, is_admin: 0 | 1): Promise<TeamAnswer> {
  const { transaction, team } = history;
  await transaction
    .updateTable('users')
    .set({ team_id: team.id, is_admin })
    .where('id', '=', userId)
    .where('team_id', 'is', null)
    .execute();
  const account = await transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .where('team_id', '=', team.id)
    .executeTakeFirstOrThrow(() => new Refusal('already-in-team'));
  await publishMember(history, account);
  return { team: teamOf(history), user: userOf(account) };
}

export function foundTeam(database: Database, userId: string, name: string): Promise<TeamAnswer> {
  return database.transaction().execute(async (transaction) => admit(await insertTeam(transaction, name), userId, 1));
}

export function joinTeam(database: Database, userId: string, teamId: string, inviteCode: string): Promise<TeamAnswer> {
  return database.transaction().execute(async (transaction) => {
    const history = await History.lock(transaction, teamId);
    if (history.team.invite_code !== inviteCode) throw new Refusal('unknown-invite-code');
    return admit(history, userId, 0);
  });
}

async function changeMember(
  { transaction, team }: History,
  userId: string,
  change: Partial<Pick<Account, 'team_id' | 'is_admin'>>,
): Promise<Account> {
  const account = await transaction
    .updateTable('users')
    .set(change)
    .where('id', '=', userId)
    .where('team_id', '=', team.id)
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal('not-found', 'The team has no such member.'));
  await transaction
    .selectFrom('users')
    .select('id')
    .where('team_id', '=', team.id)
    .where('is_admin', '=', 1)
    .executeTakeFirstOrThrow(() => new Refusal('last-admin'));
  return account;
}

export async function setAdmin(history: History, userId: string, isAdmin: boolean): Promise<Member> {
  return publishMember(history, await changeMember(history, userId, { is_admin: isAdmin ? 1 : 0 }));
}

/** The invite code changes too, or the member could walk straight back in. */
export async function removeMember(history: History, userId: string): Promise<void> {
  const account = await changeMember(history, userId, { team_id: null, is_admin: 0 });
  await endSessionsOf(history.transaction, userId);
  await publishMember(history, account, new Date().toISOString());
  await changeInviteCode(history);
}
