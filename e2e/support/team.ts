import { randomUUID } from 'node:crypto';

export const PASSWORD = 'muddy loader 7';

export function freshEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

async function call(address, method, path, { token, body }) {
  const response = await fetch(address + path, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body && { 'Content-Type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok && response.status !== 409) throw new Error(`${method} ${path}: ${text}`);
  return text && JSON.parse(text);
}

/** A team member who works through the API alone: to set a scene, and to see what the server holds. */
export class Member {
  address;
  token;
  user;
  team;

  static async signUp(address, displayName, path, body) {
    const account = { email: freshEmail(), password: PASSWORD, displayName };
    const { token } = await call(address, 'POST', '/auth/signup', { body: account });
    return Object.assign(new Member(), { address, token }, await call(address, 'POST', path, { token, body }));
  }

  static foundTeam(address, name = 'North Yard') {
    return Member.signUp(address, 'Ada Mensah', '/teams', { name });
  }

  invite(displayName = 'Ben Torres') {
    return Member.signUp(this.address, displayName, '/teams/join', { inviteCode: this.team.inviteCode });
  }

  call(method, path, body = undefined) {
    return call(this.address, method, path, { token: this.token, body });
  }

  async push(...items) {
    const whole = items.map((item) => ({ id: randomUUID(), op: 'upsert', ...item }));
    const { results } = await this.call('POST', '/sync/push', { items: whole });
    const rejected = results.find(({ status }) => status === 'rejected');
    if (rejected) throw new Error(rejected.detail);
    return results;
  }

  async addUnits(units) {
    const items = units.map((unit) => ({
      entity: 'equipment',
      entityId: randomUUID(),
      payload: { type: 'loader', ...unit },
    }));
    for (let start = 0; start < items.length; start += 500) await this.push(...items.slice(start, start + 500));
    return items.map(({ entityId }) => entityId);
  }

  async addUnit(unit) {
    return (await this.addUnits([unit]))[0];
  }

  async addRecord(equipmentId, content) {
    const entityId = randomUUID();
    const payload = { equipmentId, performedAt: new Date().toISOString(), techDetails: [], steps: [], ...content };
    await this.push({ entity: 'installation', entityId, payload, version: 0 });
    return entityId;
  }

  /** The live rows of one kind. */
  async rows(entity) {
    const rows = new Map();
    for (let page; page?.hasMore !== false;) {
      page = await this.call('GET', page ? `/sync?since=${encodeURIComponent(page.cursor)}` : '/sync');
      for (const change of page.changes) if (change.entity === entity) rows.set(change.data.id, change.data);
    }
    return [...rows.values()].filter(({ deletedAt }) => !deletedAt);
  }

  /** Each live unit's code, by the unit's name. */
  async codes() {
    return Object.fromEntries((await this.rows('equipment')).map(({ name, qrValue }) => [name, qrValue]));
  }
}
