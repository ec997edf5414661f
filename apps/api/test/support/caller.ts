import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { expect } from 'vitest';

export const PASSWORD = 'muddy loader 950';

/** Someone who calls the server over HTTP. With no token, a stranger. */
export class Caller {
  constructor(
    public server,
    public token?,
    public user?,
  ) {}

  get authorization() {
    return this.token ? { authorization: `Bearer ${this.token}` } : {};
  }

  async call(method, path, content?, headers = {}) {
    const isRaw = content === undefined || typeof content === 'string' || content instanceof Uint8Array;
    const response = await fetch(new URL(path, this.server.url), {
      method,
      body: isRaw ? content : JSON.stringify(content),
      headers: {
        ...(content !== undefined && { 'content-type': 'application/json' }),
        ...this.authorization,
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    const body = isJson ? JSON.parse(String(bytes)) : undefined;
    return { status: response.status, headers: Object.fromEntries(response.headers), body, bytes };
  }

  get(path, headers?) {
    return this.call('GET', path, undefined, headers);
  }

  post(path, content?, headers?) {
    return this.call('POST', path, content, headers);
  }

  async push(...items) {
    return (await this.post('/sync/push', { items })).body.results;
  }

  /** Pushes items that must all be applied. */
  async save(...items) {
    expect(await this.push(...items)).toMatchObject(items.map(() => ({ status: 'applied' })));
  }

  /** Follows the cursor to the end. */
  async pull(since = '') {
    const pages = [];
    do {
      const { status, body } = await this.get(`/sync?since=${pages.at(-1)?.cursor ?? since}`);
      expect(status).toBe(200);
      pages.push(body);
    } while (pages.at(-1).hasMore);
    return { pages, changes: pages.flatMap(({ changes }) => changes), cursor: pages.at(-1).cursor };
  }

  async row(id) {
    return (await this.pull()).changes.find(({ data }) => data.id === id)?.data;
  }

  open(id, sizeBytes, details = {}) {
    return this.post('/media', { id, kind: 'photo', mimeType: 'image/jpeg', sizeBytes, ...details });
  }

  sendRange(id, file, start = 0, end = file.length) {
    return this.call('PUT', `/media/${id}`, file.subarray(start, end), rangeHeaders(file, start, end));
  }

  /** Announces the rest of a file, and leaves the sending, ending or cutting of the body to the test. */
  beginRange(id, file, start = 0, headers: object = { 'content-length': file.length - start }) {
    const body = request(new URL(`/media/${id}`, this.server.url), {
      method: 'PUT',
      headers: { ...this.authorization, ...rangeHeaders(file, start, file.length), ...headers },
    });
    const status = new Promise((resolve) => {
      body.on('response', (response) => resolve(response.resume().statusCode)).on('error', () => resolve('cut'));
    });
    return { body, status, write: (bytes) => new Promise((resolve) => body.write(bytes, resolve)) };
  }

  async upload(id, file = Buffer.from('a photo')) {
    await this.open(id, file.length);
    expect((await this.sendRange(id, file)).status).toBe(204);
  }

  async offsetOf(id) {
    return Number((await this.call('HEAD', `/media/${id}`)).headers['upload-offset']);
  }

  async holds(id, file) {
    return (await this.get(`/media/${id}`)).bytes.equals(file);
  }
}

function rangeHeaders(file, start, end) {
  return { 'content-type': 'application/octet-stream', 'content-range': `bytes ${start}-${end - 1}/${file.length}` };
}

export function problem(status, code, detail = /\w/) {
  return {
    status,
    headers: { 'content-type': expect.stringContaining('application/problem+json') },
    body: { status, code, detail: expect.stringMatching(detail) },
  };
}

export async function signUp(server, { email = `${randomUUID()}@example.com`, displayName = 'Sam' } = {}) {
  const { body } = await new Caller(server).post('/auth/signup', { email, password: PASSWORD, displayName });
  return new Caller(server, body.token, body.user);
}

export async function signIn({ server, user }) {
  const { body } = await new Caller(server).post('/auth/login', { email: user.email, password: PASSWORD });
  return new Caller(server, body.token, body.user);
}

export async function joinTeam(server, { inviteCode }, account?) {
  const member = await signUp(server, account);
  member.user = (await member.post('/teams/join', { inviteCode })).body.user;
  return member;
}

/** A new team with its admin and a plain member. */
export async function crew(server) {
  const admin = await signUp(server, { displayName: 'Ada' });
  const { team, user } = (await admin.post('/teams', { name: 'North Yard' })).body;
  admin.user = user;
  return { team, admin, member: await joinTeam(server, team) };
}

export function memberPath({ user }) {
  return `/teams/${user.teamId}/members/${user.id}`;
}
