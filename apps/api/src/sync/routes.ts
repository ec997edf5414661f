import compress from '@fastify/compress';
import { pullPageSchema, pullQuerySchema, pushAnswerSchema, pushRequestSchema } from '@fleetlog/shared';
import type { FastifyReply } from 'fastify';
import type { Database } from '../database/tables';
import { membershipOf } from '../http/access';
import type { Api } from '../http/api';
import { pageJson, pull } from './pull';
import { push } from './push';

const PUSH_BYTES = 16 * 1024 * 1024;
/** Compressing is most of what a page costs. Level 6 would make it 7% smaller, and take 70% longer. */
const GZIP = { level: 3, chunkSize: 32 * 1024 };

const PULL = { summary: "Pull the team's changes", querystring: pullQuerySchema, response: { 200: pullPageSchema } };
const PUSH = {
  summary: 'Push outbox items',
  description: 'Each item is an `Edit`. The status is 409 if any of them meets a conflict.',
  body: pushRequestSchema,
  response: { 200: pushAnswerSchema, 409: pushAnswerSchema },
};

export async function addSyncRoutes(scope: Api, database: Database): Promise<void> {
  await scope.register(compress, { encodings: ['gzip'], requestEncodings: ['gzip'], zlibOptions: GZIP });

  scope.get('/sync', { schema: PULL }, async (request, reply: FastifyReply) => {
    const page = await pull(database, membershipOf(request), request.query);
    // With the cursor in a header, a client can ask for the next page before it has read this one.
    if (page.hasMore) void reply.header('next-cursor', page.cursor);
    return reply.type('application/json; charset=utf-8').send(pageJson(page));
  });

  scope.post('/sync/push', { schema: PUSH, bodyLimit: PUSH_BYTES }, async (request, reply) => {
    const answer = await push(database, membershipOf(request), request.body);
    return reply.status(answer.results.some(({ status }) => status === 'conflict') ? 409 : 200).send(answer);
  });
}
