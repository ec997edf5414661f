import { isIPv6 } from 'node:net';
import { join, resolve } from 'node:path';
import { describeIssues } from '@fleetlog/shared';
import { z } from 'zod';

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  mediaDir: string;
  publicUrl?: string;
  databaseUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  /** Addresses or subnets of reverse proxies whose X-Forwarded-* headers are believed. */
  trustedProxies?: string[];
  /** The browser build of the app. */
  webDir?: string;
}

const NOT_A_PORT = 'Use a number from 0 to 65535.';

const environmentSchema = z.object({
  PORT: z.string().regex(/^\d+$/, NOT_A_PORT).transform(Number).pipe(z.number().max(65535, NOT_A_PORT)).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  MEDIA_DIR: z.string().optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'Use an address such as https://fleet.example.com.', abort: true })
    .regex(/^\w+:\/\/[^/?#]+\/*$/, 'Leave out the path: the server needs a host name of its own.')
    .transform((url) => new URL(url).origin)
    .optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//i, 'Use an address such as postgres://user:password@host/database.')
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Use an address such as smtps://user:password@host.' }).optional(),
  MAIL_FROM: z.string().includes('@', 'Use an e-mail address.').optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/[\s,]+/))
    .refine(
      (proxies) => z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])).safeParse(proxies).success,
      'List IP addresses or subnets, such as 127.0.0.1, 10.0.0.0/8.',
    )
    .optional(),
});

/** A variable that is set but blank counts as not set. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) throw new Error(describeIssues(error.issues));
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    mediaDir: resolve(data.MEDIA_DIR ?? defaultMediaDir(data.DATA_DIR)),
    publicUrl: data.PUBLIC_URL,
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    trustedProxies: data.TRUST_PROXY,
  };
}

export function defaultMediaDir(dataDir: string): string {
  return join(dataDir, 'media');
}

/** Where a browser on the server's own machine finds it. */
export function localUrl({ host, port }: Pick<Settings, 'host' | 'port'>): string {
  const reachable = host === '0.0.0.0' || host === '::' ? '127.0.0.1' : host;
  return `http://${isIPv6(reachable) ? `[${reachable}]` : reachable}:${port}`;
}
