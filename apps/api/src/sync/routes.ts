import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import compress from '@fastify/compress';
import { pullPageSchema, pullQuerySchema, pushAnswerSchema, pushRequestSchema } from '@fleetlog/shared';
import AsyncLock from 'async-lock';
import type { FastifyReply } from 'fastify';
import type { Database } from '../database/tables';
import { membershipOf } from '../http/access';
import type { Api } from '../http/api';
import { pageJson, pull, rowsBehind } from './pull';
import { push } from './push';

const PUSH_BYTES = 16 * 1024 * 1024;
const LONG_PULL_ROWS = 1000;
const LONG_PULLS_AT_ONCE = 2;
/** Compressing is most of what a page costs. Level 6 would make it 7% smaller, and take 70% longer. */
const GZIP = { level: 3 };

const PULL = { summary: "Pull the team's changes", querystring: pullQuerySchema, response: { 200: pullPageSchema } };
const PUSH = {
  summary: 'Push outbox items',
  description: 'Each item is an `Edit`. The status is 409 if any of them meets a conflict.',
  body: pushRequestSchema,
  response: { 200: pushAnswerSchema, 409: pushAnswerSchema },
};

export async function addSyncRoutes(scope: Api, database: Database): Promise<void> {
  await scope.register(compress, { encodings: ['gzip'], requestEncodings: ['gzip'], zlibOptions: GZIP });

  const longPulls = new AsyncLock({ maxPending: Infinity });
  let turn = 0;

  scope.get('/sync', { schema: PULL }, async (request, reply: FastifyReply) => {
    const membership = membershipOf(request);
    async function readPage(): Promise<Buffer> {
      const page = await pull(database, membership, request.query);
      // With the cursor in a header, a client can ask for the next page before it has read this one.
      void reply.type('application/json; charset=utf-8').headers(page.hasMore ? { 'next-cursor': page.cursor } : {});
      return pageJson(page);
    }
    if (rowsBehind(membership, request.query) <= LONG_PULL_ROWS) return reply.send(await readPage());

    // Phones that are far behind take turns, for compressing too, so that a crowd of them holds up nobody else.
    const queue = `${membership.teamId} ${turn++ % LONG_PULLS_AT_ONCE}`;
    const body = await longPulls.acquire(queue, async () => {
      const json = await readPage();
      if (!negotiate(request.headers['accept-encoding'] ?? '', ['gzip'])) return json;
      void reply.header('content-encoding', 'gzip');
      return promisify(gzip)(json, { ...GZIP, chunkSize: 512 * 1024 });
    });
    return reply.send(body);
  });

  scope.post('/sync/push', { schema: PUSH, bodyLimit: PUSH_BYTES }, async (request, reply) => {
    const answer = await push(database, membershipOf(request), request.body);
    return reply.status(answer.results.some(({ status }) => status === 'conflict') ? 409 : 200).send(answer);
  });
}
