import { fileIdsOf, shareLinkRequestSchema, shareLinkSchema } from '@fleetlog/shared';
import { z } from 'zod';
import { membershipOf } from '../http/access';
import { inScope, type Api } from '../http/api';
import { securePages, sendPage } from '../http/pages';
import { Refusal } from '../http/problems';
import type { MediaStore } from '../media/files';
import { sendFile } from '../media/send';
import { createShareToken, findSharedRecord } from './links';
import { ENDED_PAGE, sharedPage } from './page';

const CREATE = {
  summary: 'Make a read-only link to a record',
  body: shareLinkRequestSchema,
  response: { 201: shareLinkSchema },
};
const PAGE = { hide: true, params: z.object({ token: z.string() }) };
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

  inScope(api, async (pages) => {
    await securePages(pages, { imgSrc: ["'self'"], mediaSrc: ["'self'"] });
    pages.get('/share/:token', { config: { access: 'anyone' }, schema: PAGE }, async ({ params }, reply) => {
      const record = await findSharedRecord(database, params.token);
      if (!record) return sendPage(reply, 404, ENDED_PAGE);
      return sendPage(reply, 200, await sharedPage(database, record, `/share/${params.token}/media`));
    });
  });

  api.get('/share/:token/media/:id', { config: { access: 'anyone' }, schema: FILE }, async ({ params }, reply) => {
    const record = await findSharedRecord(database, params.token);
    if (!record || !fileIdsOf(record).includes(params.id)) throw new Refusal('not-found');
    return sendFile(options, record.teamId, params.id, reply);
  });
}
