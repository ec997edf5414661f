import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** A Fastify scope whose routes take their types from zod schemas. */
export type Api = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>;

export const noContent = z.undefined();

/** Hooks and body parsers added in `define` reach only the routes added there. */
export function inScope(api: Api, define: (scope: Api) => void | Promise<void>): void {
  void api.register(async (scope) => define(scope.withTypeProvider<ZodTypeProvider>()));
}
