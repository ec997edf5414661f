import axios, { AxiosError, type AxiosAdapter } from 'axios';

export interface Call {
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: string | Buffer;
}

export interface Answer {
  status: number;
  headers: Record<string, string>;
  body: Buffer;
}

export type Send = (call: Call) => Promise<Answer>;

/** What lies between a phone and the server. */
export type Signal = (call: Call, send: Send) => Promise<Answer>;

export const online: Signal = (call, send) => send(call);
export const offline: Signal = () => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK'));
export const timingOut: Signal = () => Promise.reject(new AxiosError('timeout exceeded', 'ETIMEDOUT'));

export function answering(status: number, text = ''): Signal {
  return async () => ({ status, headers: {}, body: Buffer.from(text) });
}

/** The server applies the call, and the phone meets `instead`. */
export function losingAnswers(instead = offline): Signal {
  return (call, send) => send(call).then(() => instead(call, send));
}

export function nameOf({ method, url }: Call): string {
  return `${method} ${url.replace(/\?.*|\/[\da-f-]{36}/, '')}`;
}

export const PUSH = 'POST /sync/push';
export const PULL = 'GET /sync';
export const CHUNK = 'PUT /media';

export function only(name: string, signal: Signal): Signal {
  return (call, send) => (nameOf(call) === name ? signal : online)(call, send);
}

/** The first few calls get through. */
export function after(calls: number, signal: Signal): Signal {
  return (call, send) => (calls-- > 0 ? online : signal)(call, send);
}

/** The server applies each call, and the answers wait for `release`. */
export function holdingAnswers(): { signal: Signal; release: () => void } {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  return { signal: (call, send) => send(call).finally(() => released), release };
}

export function adapterFor(send: Send): AxiosAdapter {
  return async (config) => {
    const { status, headers, body } = await send({
      method: String(config.method).toUpperCase(),
      url: axios.getUri({ url: config.url, params: config.params }),
      headers: config.headers.toJSON(true) as Call['headers'],
      body: config.data instanceof ArrayBuffer ? Buffer.from(config.data) : config.data,
    });
    const response = { status, statusText: '', headers, data: body.toString(), config };
    if (config.validateStatus?.(status)) return response;
    throw new AxiosError(`Status ${status}`, 'ERR_BAD_RESPONSE', config, undefined, response);
  };
}
