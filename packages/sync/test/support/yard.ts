import type { Comment, Edit, Equipment, Installation, PullPage, Team } from '@fleetlog/shared';
import { expect } from 'vitest';
import { Api } from '../../src';
import { Dice } from './dice';
import { adapterFor, online } from './network';
import { Phone, type Session } from './phone';
import { Scheduler } from './scheduler';
import { server } from './server';

export interface ServerRows {
  team: Team[];
  equipment: Equipment[];
  installation: Installation[];
  comment: Comment[];
}

function apiOf(token?: string): Api {
  return new Api('', token, { adapter: adapterFor(server.answer) });
}

function credentialsOf(name: string) {
  return { email: `${name}@example.com`, password: 'muddy boots' };
}

export function byId<Row extends { id: string }>(rows: Row[]): Record<string, Row> {
  return Object.fromEntries(rows.map((row) => [row.id, row]));
}

export function live<Row extends { deletedAt: string | null }>(rows: Row[]): Row[] {
  return rows.filter(({ deletedAt }) => !deletedAt);
}

/** One team on an otherwise empty server. Its admin is ada. */
export class Yard {
  private constructor(
    /** The admin's, on no phone. */
    readonly api: Api,
    private readonly names: Set<string>,
    readonly dice: Dice,
    readonly scheduler: Scheduler,
  ) {}

  static async open(): Promise<Yard> {
    await server.wipe();
    const { token } = await apiOf().signUp({ ...credentialsOf('ada'), displayName: 'ada' });
    await apiOf(token).createTeam('North Yard');
    return new Yard(apiOf(token), new Set(['ada']), new Dice(1), new Scheduler());
  }

  /** The same team, where the seed decides every id and the order of all that happens. */
  seeded(seed: number): Yard {
    const dice = new Dice(seed);
    return new Yard(this.api, this.names, dice, new Scheduler(dice));
  }

  /** Signs up and joins the team, as far as that is needed. */
  async signIn(name: string): Promise<Session> {
    const { token, user } = this.names.has(name)
      ? await apiOf().signIn(credentialsOf(name))
      : await apiOf().signUp({ ...credentialsOf(name), displayName: name });
    this.names.add(name);
    const teamId = user.teamId ?? (await apiOf(token).joinTeam((await this.rows()).team[0].inviteCode)).team.id;
    return { token, user: { ...user, teamId } };
  }

  async phone(user: string | Session, signal = online): Promise<Phone> {
    const phone = new Phone(typeof user === 'string' ? await this.signIn(user) : user, this.scheduler, this.dice.uuid);
    await phone.restart(signal);
    return phone;
  }

  settle(): Promise<void> {
    return this.scheduler.settle();
  }

  async push(edits: Edit[]): Promise<void> {
    for (let start = 0; start < edits.length; start += 500) {
      const { results } = await this.api.push(edits.slice(start, start + 500), undefined);
      expect(results.filter(({ status }) => status !== 'applied')).toEqual([]);
    }
  }

  /** All that the server holds, deleted rows included. */
  async rows(): Promise<ServerRows> {
    const rows = { team: [], member: [], equipment: [], installation: [], comment: [] };
    let page: PullPage | undefined;
    do {
      page = await this.api.pull({ since: page?.cursor });
      for (const { entity, data } of page.changes) rows[entity].push(data as never);
    } while (page.hasMore);
    return rows;
  }

  async file(id: string): Promise<Buffer | undefined> {
    const { status, body } = await server.answer({ method: 'GET', ...this.api.fileSource(id) });
    return status === 200 ? body : undefined;
  }
}

/** The phone shows the server's live rows exactly, each where it belongs. */
export function expectAgreement({ fleet }: Phone, rows: ServerRows): void {
  const records = fleet.units().flatMap(({ id }) => fleet.recordsOf(id));
  expect(byId(fleet.units())).toEqual(byId(live(rows.equipment)));
  expect(byId(records)).toEqual(byId(live(rows.installation)));
  expect(byId(rows.installation.flatMap(({ id }) => fleet.commentsOf(id)))).toEqual(byId(rows.comment));
}
