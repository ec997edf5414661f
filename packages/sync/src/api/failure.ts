import { problemSchema, type ProblemCode } from '@fleetlog/shared';
import { isAxiosError } from 'axios';

export type FailureCode = ProblemCode | 'unreachable' | 'timeout';

export class ApiFailure extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
  ) {
    super(message);
  }
}

export function failedWith(error: unknown, ...codes: FailureCode[]): boolean {
  return error instanceof ApiFailure && codes.includes(error.code);
}

/** Error answers and time-outs use up an item's attempts. No signal is not the item's fault. */
export function usesAnAttempt(error: unknown): boolean {
  return !failedWith(error, 'unreachable', 'session-refused', 'history-gone', 'bad-cursor');
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** A Wi-Fi sign-in page answers every address with 200. */
export function notOurServer(): ApiFailure {
  return new ApiFailure('unreachable', 'Something other than the server answered. Check the address and the network.');
}

export function toFailure(error: unknown): ApiFailure {
  if (isAxiosError(error) && error.response?.status) {
    const { data: problem } = problemSchema.safeParse(error.response.data);
    return problem
      ? new ApiFailure(problem.code as ProblemCode, problem.detail)
      : new ApiFailure('server-error', `The server answered with error ${error.response.status}.`);
  }
  if (isAxiosError(error) && error.code === 'ETIMEDOUT') {
    return new ApiFailure('timeout', 'The server took too long to answer.');
  }
  return new ApiFailure('unreachable', 'The server cannot be reached. Check your connection.');
}
