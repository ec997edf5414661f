import compress from '@fastify/compress';
import { pullPageSchema, pullQuerySchema, pushAnswerSchema, pushRequestSchema } from '@fleetlog/shared';
import AsyncLock from 'async-lock';
import type { FastifyReply } from 'fastify';
import type { Database } from '../database/tables';
import { membershipOf } from '../http/access';
import type { Api } from '../http/api';
import { GZIP_LEVEL } from '../http/gzip';
import { readCursor, readMark } from './cursor';
import { encodePage, type EncodedPage } from './encode-page';
import { pull, rowsBehind } from './pull';
import { push } from './push';

const PUSH_BYTES = 16 * 1024 * 1024;
const LONG_PULL_ROWS = 1000;

const PULL = { summary: "Pull the team's changes", querystring: pullQuerySchema, response: { 200: pullPageSchema } };
const PUSH = {
  summary: 'Push outbox items',
  description: 'Each item is an `Edit`. The status is 409 if any of them meets a conflict.',
  body: pushRequestSchema,
  response: { 200: pushAnswerSchema, 409: pushAnswerSchema },
};

export async function addSyncRoutes(scope: Api, database: Database): Promise<void> {
  await scope.register(compress, {
    encodings: ['gzip'],
    requestEncodings: ['gzip'],
    zlibOptions: { level: GZIP_LEVEL },
  });
  const longPulls = new AsyncLock({ maxPending: Infinity });

  scope.get('/sync', { schema: PULL }, async (request, reply: FastifyReply) => {
    const membership = membershipOf(request);
    const since = request.query.since ? readCursor(request.query.since) : undefined;
    const seen = request.query.seen ? readMark(request.query.seen) : undefined;
    const makePage = async (): Promise<EncodedPage> =>
      encodePage(await pull(database, membership, since, seen), request.headers['accept-encoding']);

    // Phones that are far behind take turns, so a crowd of them neither fills memory nor holds up the rest.
    const isLong = rowsBehind(membership, since) > LONG_PULL_ROWS;
    const { headers, body } = await (isLong ? longPulls.acquire(membership.teamId, makePage) : makePage());
    return reply.headers(headers).send(body);
  });

  scope.post('/sync/push', { schema: PUSH, bodyLimit: PUSH_BYTES }, async (request, reply) => {
    const answer = await push(database, membershipOf(request), request.body);
    return reply.status(answer.results.some(({ status }) => status === 'conflict') ? 409 : 200).send(answer);
  });
}
