import { resetAnswerSchema, resetConfirmSchema, resetRequestSchema } from '@fleetlog/shared';
import { inScope, noContent, type Api } from '../http/api';
import { Refusal } from '../http/problems';
import type { Passwords } from './passwords';
import { resetPassword } from './reset';
import { resetMailer, type ResetMailOptions } from './reset-mail';
import { addResetPage } from './reset-page';

const ASK = { summary: 'Ask for a reset link', body: resetRequestSchema, response: { 202: resetAnswerSchema } };
const CONFIRM = { summary: 'Set a new password', body: resetConfirmSchema, response: { 204: noContent } };

export function addResetRoutes(api: Api, options: ResetMailOptions & { passwords: Passwords; smtpUrl?: string }): void {
  const { database, passwords, smtpUrl } = options;
  const mailLink = smtpUrl ? resetMailer(api, smtpUrl, options) : undefined;

  api.post('/auth/reset', { config: { access: 'anyone' }, schema: ASK }, async ({ body }, reply) => {
    mailLink?.(body.email);
    return reply.status(202).send({ delivery: mailLink ? 'email' : 'operator' });
  });

  api.post('/auth/reset/confirm', { config: { access: 'anyone' }, schema: CONFIRM }, async ({ body }, reply) => {
    if (!(await resetPassword(database, passwords, body))) throw new Refusal('bad-reset-link');
    return reply.status(204).send();
  });

  inScope(api, (scope) => addResetPage(scope, database, passwords));
}
