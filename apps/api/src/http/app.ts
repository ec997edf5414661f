import type { AddressInfo } from 'node:net';
import Fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { z } from 'zod';
import { argon2Passwords, type Passwords } from '../accounts/passwords';
import { addResetRoutes } from '../accounts/reset-routes';
import { addAccountRoutes } from '../accounts/routes';
import type { Database } from '../database/tables';
import { addMediaRoutes } from '../media/routes';
import { localUrl, type Settings } from '../settings';
import { addShareLinkRoutes } from '../share-links/routes';
import { addSyncRoutes } from '../sync/routes';
import { addTeamRoutes } from '../teams/routes';
import { guardRoutes } from './access';
import { inScope, type Api } from './api';
import { acceptJson } from './json-body';
import { answerWithProblem, Refusal } from './problems';
import { serveWebApp } from './web-app';

interface AppOptions extends Omit<Settings, 'host' | 'port' | 'dataDir'> {
  database: Database;
  passwords?: Passwords;
}

const BODY_BYTES = 16 * 1024;
const SILENCE_MS = 120_000;

export function listeningUrl(app: Api): string {
  const { address: host, port } = app.server.address() as AddressInfo;
  return localUrl({ host, port });
}

function addHealthRoute(api: Api, database: Database): void {
  const schema = { summary: 'Check the server and its database', response: { 200: z.object({ ok: z.literal(true) }) } };
  api.get('/health', { config: { access: 'anyone' }, schema }, async () => {
    await sql`select 1`.execute(database);
    return { ok: true as const };
  });
}

/** The whole server, not yet listening. `extend` adds plugins and hooks ahead of the routes. */
export function buildApp(options: AppOptions, extend?: (app: Api) => void): Api {
  const { database, publicUrl, webDir, passwords = argon2Passwords } = options;
  const app: Api = Fastify({
    logger: { level: 'warn', stream: process.stderr },
    bodyLimit: BODY_BYTES,
    connectionTimeout: SILENCE_MS,
    trustProxy: options.trustedProxies ?? false,
    return503OnClosing: false,
    frameworkErrors: answerWithProblem,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  // Response schemas give the types and the OpenAPI description. Checking each answer again would only cost time.
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  app.setErrorHandler(answerWithProblem);
  app.setNotFoundHandler(() => {
    throw new Refusal('not-found');
  });
  acceptJson(app);
  extend?.(app);

  inScope(app, (api) => {
    guardRoutes(api, database);
    addHealthRoute(api, database);
    addAccountRoutes(api, database, passwords);
    addResetRoutes(api, { ...options, passwords, siteUrl: () => publicUrl ?? listeningUrl(app) });
    addTeamRoutes(api, database);
    inScope(api, (scope) => addSyncRoutes(scope, database));
    inScope(api, (scope) => addMediaRoutes(scope, options));
    addShareLinkRoutes(api, options);
  });
  if (webDir) inScope(app, (scope) => serveWebApp(scope, webDir));
  return app;
}
