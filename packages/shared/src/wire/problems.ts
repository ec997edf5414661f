import { z } from 'zod';

/** Every error that the server answers with: its stable code, HTTP status and sentence. */
export const PROBLEMS = {
  invalid: [400, 'The request is not valid.'],
  'bad-cursor': [400, 'This is not a cursor that the server gave out. Pull without one to start again.'],
  'bad-reset-link': [400, 'This reset link has expired or was already used. Ask for a new one.'],
  'wrong-credentials': [401, 'Wrong e-mail or password.'],
  'session-refused': [401, 'Your session has ended. Sign in again.'],
  forbidden: [403, 'Only an admin can do this.'],
  'no-team': [403, 'Create or join a team first.'],
  'not-found': [404, 'There is nothing at this address.'],
  'unknown-invite-code': [404, 'No team has this invite code. Check it with your admin.'],
  'email-taken': [409, 'An account with this e-mail already exists. Sign in instead.'],
  'already-in-team': [409, 'You already belong to a team.'],
  'last-admin': [409, 'A team needs an admin. Make someone else an admin first.'],
  'wrong-offset': [409, 'The upload is at another byte. Resume from Upload-Offset.'],
  'history-gone': [410, 'The server was restored from a backup. Pull again from the start.'],
  'too-large': [413, 'The request is too large.'],
  'unsupported-type': [415, 'The server does not take this type of content.'],
  'bad-range': [416, 'The file has no such range of bytes.'],
  throttled: [429, 'Too many attempts. Wait a few minutes and try again.'],
  'server-error': [500, 'The server failed. Try again.'],
} as const satisfies Record<string, readonly [number, string]>;
export type ProblemCode = keyof typeof PROBLEMS;

export const problemSchema = z.object({ status: z.int(), code: z.string(), detail: z.string() });
export type Problem = z.output<typeof problemSchema>;

/** The first few faults of a value, each with the field it is in. */
export function describeIssues(issues: readonly { path: PropertyKey[]; message: string }[]): string {
  return issues
    .slice(0, 3)
    .map(({ path, message }) => (path.length > 0 ? `${path.map(String).join('.')}: ${message}` : message))
    .join(' ');
}
