import { randomInt, randomUUID } from 'node:crypto';
import { INVITE_ALPHABET, INVITE_LENGTH, type Team } from '@fleetlog/shared';
import { teamKey } from '../database/keys';
import type { Database } from '../database/tables';
import { History } from '../sync/history';

export function teamOf({ team }: History): Team {
  return { id: team.id, name: team.name, inviteCode: team.invite_code, createdAt: team.created_at };
}

export async function findInvitingTeam(database: Database, inviteCode: string): Promise<string | undefined> {
  const team = await database.selectFrom('teams').select('id').where('invite_code', '=', inviteCode).executeTakeFirst();
  return team?.id;
}

async function unusedInviteCode(database: Database): Promise<string> {
  const code = Array.from({ length: INVITE_LENGTH }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join('');
  return (await findInvitingTeam(database, code)) ? unusedInviteCode(database) : code;
}

export async function insertTeam(transaction: Database, name: string): Promise<History> {
  const id = randomUUID();
  const invite_code = await unusedInviteCode(transaction);
  await transaction
    .insertInto('teams')
    .values({ id, key: teamKey(id), name, invite_code, created_at: new Date().toISOString(), position: 0, stamp: '' })
    .execute();
  const history = await History.lock(transaction, id);
  await history.append([{ entity: 'team', data: teamOf(history) }]);
  return history;
}

export async function changeInviteCode(history: History): Promise<Team> {
  const { transaction } = history;
  const team = { ...teamOf(history), inviteCode: await unusedInviteCode(transaction) };
  await transaction.updateTable('teams').set({ invite_code: team.inviteCode }).where('id', '=', team.id).execute();
  await history.append([{ entity: 'team', data: team }]);
  return team;
}
