import { sessionAnswerSchema, signInSchema, signUpSchema } from '@fleetlog/shared';
import type { Database } from '../database/tables';
import { sessionOf } from '../http/access';
import { noContent, type Api } from '../http/api';
import { Refusal } from '../http/problems';
import { GuessThrottle } from '../http/throttle';
import type { Passwords } from './passwords';
import { endSession, startSession } from './sessions';
import { createAccount, findAccount, unlockAccount } from './users';

const SIGN_UP = { summary: 'Create an account', body: signUpSchema, response: { 201: sessionAnswerSchema } };
const SIGN_IN = { summary: 'Sign in', body: signInSchema, response: { 200: sessionAnswerSchema } };
const SIGN_OUT = { summary: 'End this session', response: { 204: noContent } };

export function addAccountRoutes(api: Api, database: Database, passwords: Passwords): void {
  const signIns = new GuessThrottle();

  api.post('/auth/signup', { config: { access: 'anyone' }, schema: SIGN_UP }, async ({ body }, reply) => {
    const account = await createAccount(database, passwords, body);
    if (!account) throw new Refusal('email-taken');
    return reply.status(201).send(await startSession(database, account));
  });

  api.post('/auth/login', { config: { access: 'anyone' }, schema: SIGN_IN }, async ({ body, ip }) => {
    const named = await findAccount(database, body.email);
    // Guesses count against the password, so that setting a new one ends a lock-out.
    const subject = `${body.email} ${named?.password_hash}`;
    const account = await signIns.attempt(subject, ip, () => unlockAccount(named, body.password, passwords));
    if (!account) throw new Refusal('wrong-credentials');
    return startSession(database, account);
  });

  api.post('/auth/logout', { config: { access: 'signed-in' }, schema: SIGN_OUT }, async (request, reply) => {
    await endSession(database, sessionOf(request));
    return reply.status(204).send();
  });
}
