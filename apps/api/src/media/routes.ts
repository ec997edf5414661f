import { idSchema, openUploadSchema } from '@fleetlog/shared';
import { z } from 'zod';
import { makeFolder } from '../disk';
import { membershipOf } from '../http/access';
import { inScope, noContent, type Api } from '../http/api';
import { readContentRange } from './content-range';
import { lockAcrossServers, lockInProcess } from './file-lock';
import { findFile, openUpload, requireOwner, type MediaStore } from './files';
import { receiveRange } from './receive';
import { sendFile } from './send';

const params = z.object({ id: idSchema });
const fileBytes = { description: 'The bytes.', content: { '*/*': { schema: z.unknown() } } };

const OPEN = { summary: 'Open an upload', body: openUploadSchema, response: { 201: z.object({ id: z.guid() }) } };
const PROGRESS = {
  summary: 'Ask how much of a file has arrived',
  description: 'The headers say that `Upload-Offset` bytes of `Upload-Length` are on disk.',
  params,
  response: { 200: noContent },
};
const DOWNLOAD = {
  summary: 'Download a whole file, or a `Range` of it',
  params,
  response: { 200: fileBytes, 206: fileBytes },
};
const UPLOAD = {
  summary: 'Send the next bytes of a file',
  description: 'The answer, a 409 too, says in `Upload-Offset` how many bytes are on disk.',
  params,
  headers: z.looseObject({ 'content-range': z.string('Send Content-Range: bytes a-b/total.') }),
  response: { 204: noContent },
};

export async function addMediaRoutes(api: Api, store: MediaStore & { databaseUrl?: string }): Promise<void> {
  const { database, mediaDir, databaseUrl } = store;
  const lock = databaseUrl ? lockAcrossServers(database) : lockInProcess(database);
  await makeFolder(mediaDir).catch((error: Error) => {
    throw new Error(`Cannot use MEDIA_DIR (${mediaDir}): ${error.message}`, { cause: error });
  });

  api.post('/media', { schema: OPEN }, async (request, reply) => {
    await openUpload(database, membershipOf(request), request.body);
    return reply.status(201).send({ id: request.body.id });
  });

  api.head('/media/:id', { schema: PROGRESS }, async (request, reply) => {
    const file = await findFile(database, membershipOf(request).teamId, request.params.id);
    return reply.headers({ 'upload-offset': file.received_bytes, 'upload-length': file.size_bytes }).send();
  });

  api.get('/media/:id', { schema: DOWNLOAD }, (request, reply) =>
    sendFile(store, membershipOf(request).teamId, request.params.id, reply),
  );

  inScope(api, (streaming) => {
    streaming.removeAllContentTypeParsers();
    streaming.addContentTypeParser('application/octet-stream', (_request, _body, done) => done(null));

    streaming.put('/media/:id', { schema: UPLOAD }, async (request, reply) => {
      const { teamId, userId } = membershipOf(request);
      const file = await findFile(database, teamId, request.params.id);
      requireOwner(file, userId);
      const range = readContentRange(request.raw.headers, file.size_bytes);
      await receiveRange({ mediaDir, lock }, file, range, request.raw);
      return reply
        .status(204)
        .header('upload-offset', range.start + range.length)
        .send();
    });
  });
}
