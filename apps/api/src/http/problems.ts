import { describeIssues, PROBLEMS, type Problem, type ProblemCode } from '@fleetlog/shared';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** Thrown anywhere under a route: it undoes the transaction and becomes the answer. */
export class Refusal extends Error {
  constructor(
    readonly code: ProblemCode,
    detail: string = PROBLEMS[code][1],
    readonly headers: Record<string, string | number> = {},
  ) {
    super(detail);
  }
}

function refusalFor(error: Partial<FastifyError>, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const issues = error.validation.map(({ instancePath, message = '' }) => ({
      path: instancePath.split('/').filter(Boolean),
      message,
    }));
    return new Refusal('invalid', describeIssues(issues));
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    return new Refusal('too-large', `This call takes a body of at most ${request.routeOptions.bodyLimit} bytes.`);
  }
  if (statusCode === 415) return new Refusal('unsupported-type');
  if (statusCode < 500) return new Refusal('invalid', error.message);
  request.log.error({ err: error, route: request.routeOptions.url }, 'A call failed.');
  return new Refusal('server-error');
}

export function answerWithProblem(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message: detail, headers } = refusalFor(error, request);
  const [status] = PROBLEMS[code];
  if (status === 401) void reply.header('www-authenticate', 'Bearer');
  // Fastify would hang up, and a client that is still sending would see a broken pipe in place of this answer.
  // The rest of a compressed body is not worth unzipping for that.
  if (status === 413 && !request.headers['content-encoding']) void reply.removeHeader('connection');
  void reply
    .status(status)
    .headers(headers)
    .type('application/problem+json')
    .send({ status, code, detail } satisfies Problem);
}
