import type { FastifyRequest } from 'fastify';
import { findSession, type Membership, type Session } from '../accounts/sessions';
import type { Database } from '../database/tables';
import type { Api } from './api';
import { Refusal } from './problems';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call a route. One that does not say is for members of a team. */
    access?: 'anyone' | 'signed-in';
  }
  interface FastifyRequest {
    session?: Session;
  }
}

export function sessionOf({ session }: Pick<FastifyRequest, 'session'>): Session {
  if (!session) throw new Refusal('session-refused');
  return session;
}

export function membershipOf(request: Pick<FastifyRequest, 'session'>): Membership {
  const { membership } = sessionOf(request);
  if (!membership) throw new Refusal('no-team');
  return membership;
}

/** Callers are turned away before their body is read. */
export function guardRoutes(api: Api, database: Database): void {
  api.decorateRequest('session');
  api.addHook('onRequest', async (request, reply) => {
    void reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    const { access } = request.routeOptions.config;
    if (access === 'anyone') return;

    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (token) request.session = await findSession(database, token);
    if (access === 'signed-in') sessionOf(request);
    else membershipOf(request);
  });
}
