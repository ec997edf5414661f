import { randomBytes } from 'node:crypto';
import type { Change, Occasion } from '@fleetlog/shared';
import type { Membership } from '../accounts/sessions';
import type { Database, Tables } from '../database/tables';
import { Refusal } from '../http/problems';
import type { Commit } from './cursor';
import { storeEntries } from './entries';

/** The right to add to one team's history, held until the transaction ends. */
export class History {
  private constructor(
    readonly transaction: Database,
    public team: Tables['teams'],
  ) {}

  /**
   * A team's writers take turns, on one server or several, so positions follow commit order.
   * An update that changes nothing is the lock that both databases understand.
   */
  static async lock(transaction: Database, teamId: string): Promise<History> {
    const team = await transaction
      .updateTable('teams')
      .set((row) => ({ position: row.ref('position') }))
      .where('id', '=', teamId)
      .returningAll()
      .executeTakeFirstOrThrow();
    return new History(transaction, team);
  }

  async append(changes: Change[]): Promise<void> {
    if (changes.length === 0) return;
    const { transaction, team } = this;
    const head: Commit = {
      position: await storeEntries(transaction, team.id, team.position, changes),
      stamp: randomBytes(9).toString('base64url'),
    };
    await transaction
      .insertInto('commits')
      .values({ team_id: team.id, ...head })
      .execute();
    await transaction.updateTable('teams').set(head).where('id', '=', team.id).execute();
    this.team = { ...team, ...head };
  }
}

/** One transaction by a member. Their rights are read under the lock, since they may just have changed. */
export function writeAsMember<Result>(
  database: Database,
  { userId, teamId }: Membership,
  write: (history: History, occasion: Occasion) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const history = await History.lock(transaction, teamId);
    const { is_admin } = await transaction
      .selectFrom('users')
      .select('is_admin')
      .where('id', '=', userId)
      .where('team_id', '=', teamId)
      .executeTakeFirstOrThrow(() => new Refusal('session-refused'));
    return write(history, { userId, teamId, isAdmin: is_admin === 1, now: new Date().toISOString() });
  });
}

/** Refuses a commit that a restore from backup took away. */
export async function requireInHistory(database: Database, teamId: string, head: Commit, seen: Commit): Promise<void> {
  if (seen.position === head.position && seen.stamp === head.stamp) return;
  await database
    .selectFrom('commits')
    .select('position')
    .where('team_id', '=', teamId)
    .where('position', '=', seen.position)
    .where('stamp', '=', seen.stamp)
    .executeTakeFirstOrThrow(() => new Refusal('history-gone'));
}
