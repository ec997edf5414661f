import formBody from '@fastify/formbody';
import { html, LIMITS, PROBLEMS, resetConfirmSchema, type Markup } from '@fleetlog/shared';
import { z } from 'zod';
import type { Database } from '../database/tables';
import type { Api } from '../http/api';
import { plainPage, securePages, sendPage } from '../http/pages';
import type { Passwords } from './passwords';
import { findResetUser, RESET_PAGE, resetPassword } from './reset';

const field = z.string().catch('');
const SHOW = { hide: true, querystring: z.object({ token: field }) };
const SUBMIT = { hide: true, body: z.object({ token: field, password: field }) };

const DEAD_LINK = plainPage('This link no longer works', html`<p>${PROBLEMS['bad-reset-link'][1]}</p>`);
const CHANGED = plainPage(
  'Password changed',
  html`<p>Sign in with your new password, on your phone or <a href="/">in this browser</a>.</p>`,
);

function passwordForm(token: string, error?: string): Markup {
  return plainPage(
    'Choose a new password',
    html`<form method="post" action="${RESET_PAGE}">
    <input type="hidden" name="token" value="${token}">
    <label for="password">New password</label>
    <input id="password" name="password" type="password" autocomplete="new-password" required
      minlength="${LIMITS.passwordMin}" aria-describedby="rule">
    <p id="rule" ${error && html`role="alert"`}>${error ?? `At least ${LIMITS.passwordMin} characters.`}</p>
    <button>Save password</button>
  </form>`,
  );
}

export async function addResetPage(scope: Api, database: Database, passwords: Passwords): Promise<void> {
  await securePages(scope, {});
  await scope.register(formBody);

  scope.get(RESET_PAGE, { config: { access: 'anyone' }, schema: SHOW }, async ({ query }, reply) => {
    const isLive = await findResetUser(database, query.token);
    return isLive ? sendPage(reply, 200, passwordForm(query.token)) : sendPage(reply, 400, DEAD_LINK);
  });

  scope.post(RESET_PAGE, { config: { access: 'anyone' }, schema: SUBMIT }, async ({ body }, reply) => {
    const { data: password, error } = resetConfirmSchema.shape.password.safeParse(body.password);
    if (error) return sendPage(reply, 400, passwordForm(body.token, error.issues[0]?.message));
    const changed = await resetPassword(database, passwords, { token: body.token, password });
    return changed ? sendPage(reply, 200, CHANGED) : sendPage(reply, 400, DEAD_LINK);
  });
}
