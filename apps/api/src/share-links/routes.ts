import { fileIdsOf, shareLinkRequestSchema, shareLinkSchema } from '@fleetlog/shared';
import { z } from 'zod';
import { membershipOf } from '../http/access';
import type { Api } from '../http/api';
import { Refusal } from '../http/problems';
import type { MediaStore } from '../media/files';
import { sendFile } from '../media/send';
import { createShareToken, findSharedRecord } from './links';

const CREATE = {
  summary: 'Make a read-only link to a record',
  body: shareLinkRequestSchema,
  response: { 201: shareLinkSchema },
};
const FILE = { hide: true, params: z.object({ token: z.string(), id: z.string() }) };

export function addShareLinkRoutes(api: Api, options: MediaStore & { publicUrl?: string }): void {
  const { database, publicUrl } = options;

  api.post('/share-links', { schema: CREATE }, async (request, reply) => {
    const { teamId } = membershipOf(request);
    const { token, expiresAt } = await createShareToken(database, teamId, request.body.installationId);
    // The Host header will do here: the link goes back only to the member who sent it.
    const siteUrl = publicUrl ?? `${request.protocol}://${request.host}`;
    return reply.status(201).send({ url: `${siteUrl}/share/${token}`, expiresAt });
  });

  api.get('/share/:token/media/:id', { config: { access: 'anyone' }, schema: FILE }, async ({ params }, reply) => {
    const record = await findSharedRecord(database, params.token);
    if (!record || !fileIdsOf(record).includes(params.id)) throw new Refusal('not-found');
    return sendFile(options, record.teamId, params.id, reply);
  });
}
