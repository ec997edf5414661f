import type {
  Edit,
  OpenUpload,
  PullPage,
  PullQuery,
  PushAnswer,
  ResetAnswer,
  SessionAnswer,
  ShareLink,
  SignIn,
  SignUp,
  TeamAnswer,
} from '@fleetlog/shared';
import axios, { type AxiosInstance, type AxiosRequestConfig, type CreateAxiosDefaults } from 'axios';
import type { FileSource } from '../ports';
import { notOurServer, toFailure } from './failure';

const TIMEOUT_MS = 20_000;
/** Enough for a megabyte on one bar of signal. */
const TRANSFER_TIMEOUT_MS = 90_000;

const transfer: AxiosRequestConfig = {
  timeout: TRANSFER_TIMEOUT_MS,
  // A 409 to a push or a chunk is an answer with content, not a failure.
  validateStatus: (status) => (status >= 200 && status < 300) || status === 409,
};

/** Every call to one server. It is bound to its address, so a token cannot go to another. Failures are `ApiFailure`s. */
export class Api {
  private readonly http: AxiosInstance;
  private readonly authorization: Record<string, string>;
  private readonly calls = new AbortController();

  constructor(
    private readonly address: string,
    token?: string,
    transport?: CreateAxiosDefaults,
  ) {
    this.authorization = token ? { Authorization: `Bearer ${token}` } : {};
    this.http = axios.create({
      baseURL: address,
      timeout: TIMEOUT_MS,
      maxRedirects: 0,
      transitional: { clarifyTimeoutError: true },
      ...transport,
    });
    this.http.interceptors.request.use((request) => {
      request.headers.set(this.authorization);
      return { ...request, signal: this.calls.signal };
    });
    this.http.interceptors.response.use(undefined, (error) => Promise.reject(toFailure(error)));
  }

  /** Ends the calls in flight, and refuses later ones. */
  close(): void {
    this.calls.abort();
  }

  signUp(account: SignUp): Promise<SessionAnswer> {
    return this.ask('token', { url: '/auth/signup', data: account });
  }

  signIn(credentials: SignIn): Promise<SessionAnswer> {
    return this.ask('token', { url: '/auth/login', data: credentials });
  }

  async signOut(): Promise<void> {
    await this.http.post('/auth/logout', {});
  }

  requestReset(email: string): Promise<ResetAnswer> {
    return this.ask('delivery', { url: '/auth/reset', data: { email } });
  }

  createTeam(name: string): Promise<TeamAnswer> {
    return this.ask('team', { url: '/teams', data: { name } });
  }

  joinTeam(inviteCode: string): Promise<TeamAnswer> {
    return this.ask('team', { url: '/teams/join', data: { inviteCode } });
  }

  async renewInviteCode(teamId: string): Promise<void> {
    await this.http.post(`/teams/${teamId}/invite-code`, {});
  }

  async setAdmin(teamId: string, userId: string, isAdmin: boolean): Promise<void> {
    await this.http.patch(`/teams/${teamId}/members/${userId}`, { isAdmin });
  }

  async removeMember(teamId: string, userId: string): Promise<void> {
    await this.http.delete(`/teams/${teamId}/members/${userId}`);
  }

  createShareLink(installationId: string): Promise<ShareLink> {
    return this.ask('url', { url: '/share-links', data: { installationId } });
  }

  pull(params: PullQuery): Promise<PullPage> {
    return this.ask('cursor', { ...transfer, method: 'get', url: '/sync', params });
  }

  push(items: Edit[], seen: string | undefined): Promise<PushAnswer> {
    return this.ask('results', { ...transfer, url: '/sync/push', data: { items, seen } });
  }

  /** Returns how many bytes of the file the server already holds. */
  async openUpload(upload: OpenUpload): Promise<number> {
    await this.http.post('/media', upload);
    return this.askOffset({ method: 'head', url: `/media/${upload.id}` });
  }

  /** Returns how many bytes the server holds afterwards, whether or not it took these. */
  sendBytes({ id, sizeBytes }: OpenUpload, offset: number, bytes: ArrayBuffer): Promise<number> {
    const headers = {
      'Content-Type': 'application/octet-stream',
      'Content-Range': `bytes ${offset}-${offset + bytes.byteLength - 1}/${sizeBytes}`,
    };
    return this.askOffset({ ...transfer, method: 'put', url: `/media/${id}`, data: bytes, headers });
  }

  fileSource(id: string): FileSource {
    return { url: `${this.address}/media/${id}`, headers: this.authorization };
  }

  private async ask<Answer>(expectedField: keyof Answer, request: AxiosRequestConfig): Promise<Answer> {
    const { data } = await this.http.request<Answer | null>({ method: 'post', ...request });
    if (data?.[expectedField] === undefined) throw notOurServer();
    return data;
  }

  private async askOffset(request: AxiosRequestConfig): Promise<number> {
    const { headers } = await this.http.request(request);
    const offset = Number(headers['upload-offset']);
    if (!Number.isInteger(offset)) throw notOurServer();
    return offset;
  }
}
