import {
  createTeamSchema,
  idSchema,
  joinTeamSchema,
  memberRightsSchema,
  memberSchema,
  teamAnswerSchema,
  teamSchema,
} from '@fleetlog/shared';
import { z } from 'zod';
import type { Session } from '../accounts/sessions';
import type { Database } from '../database/tables';
import { membershipOf, sessionOf } from '../http/access';
import { noContent, type Api } from '../http/api';
import { Refusal } from '../http/problems';
import { GuessThrottle } from '../http/throttle';
import { writeAsMember, type History } from '../sync/history';
import { foundTeam, joinTeam, removeMember, setAdmin } from './members';
import { changeInviteCode, findInvitingTeam } from './teams';

const teamParams = z.object({ id: idSchema });
const memberParams = teamParams.extend({ userId: idSchema });

const CREATE = { summary: 'Create a team, as its admin', body: createTeamSchema, response: { 201: teamAnswerSchema } };
const JOIN = { summary: 'Join a team', body: joinTeamSchema, response: { 200: teamAnswerSchema } };
const NEW_CODE = {
  summary: 'Change the invite code (admins)',
  params: teamParams,
  response: { 200: z.object({ team: teamSchema }) },
};
const SET_RIGHTS = {
  summary: 'Give or take admin rights (admins)',
  params: memberParams,
  body: memberRightsSchema,
  response: { 200: z.object({ member: memberSchema }) },
};
const REMOVE = { summary: 'Remove a member (admins)', params: memberParams, response: { 204: noContent } };

export function addTeamRoutes(api: Api, database: Database): void {
  const joins = new GuessThrottle();

  function writeAsAdmin<Result>(
    request: { session?: Session; params: { id: string } },
    write: (history: History) => Promise<Result>,
  ): Promise<Result> {
    const membership = membershipOf(request);
    if (request.params.id !== membership.teamId) throw new Refusal('not-found');
    return writeAsMember(database, membership, (history, { isAdmin }) => {
      if (!isAdmin) throw new Refusal('forbidden');
      return write(history);
    });
  }

  api.post('/teams', { config: { access: 'signed-in' }, schema: CREATE }, async (request, reply) =>
    reply.status(201).send(await foundTeam(database, sessionOf(request).userId, request.body.name)),
  );

  api.post('/teams/join', { config: { access: 'signed-in' }, schema: JOIN }, async (request) => {
    const { userId } = sessionOf(request);
    const { inviteCode } = request.body;
    const teamId = await joins.attempt(userId, request.ip, () => findInvitingTeam(database, inviteCode));
    if (!teamId) throw new Refusal('unknown-invite-code');
    return joinTeam(database, userId, teamId, inviteCode);
  });

  api.post('/teams/:id/invite-code', { schema: NEW_CODE }, async (request) => ({
    team: await writeAsAdmin(request, changeInviteCode),
  }));

  api.patch('/teams/:id/members/:userId', { schema: SET_RIGHTS }, async (request) => ({
    member: await writeAsAdmin(request, (history) => setAdmin(history, request.params.userId, request.body.isAdmin)),
  }));

  api.delete('/teams/:id/members/:userId', { schema: REMOVE }, async (request, reply) => {
    await writeAsAdmin(request, (history) => removeMember(history, request.params.userId));
    return reply.status(204).send();
  });
}
