import { basename, dirname } from 'node:path';
import send from '@fastify/send';
import type { FastifyReply } from 'fastify';
import { Refusal } from '../http/problems';
import { filePath, findFile, type MediaStore } from './files';

/** Streams a whole file, or the range that was asked for. */
export async function sendFile(
  store: MediaStore,
  teamId: string,
  id: string,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const file = await findFile(store.database, teamId, id);
  if (file.received_bytes < file.size_bytes) throw new Refusal('not-found', 'This file is still being uploaded.');

  const path = filePath(store.mediaDir, file);
  const { statusCode, headers, stream } = await send(reply.request.raw, basename(path), {
    root: dirname(path),
    contentType: false,
    cacheControl: false,
  });
  if (statusCode === 416) throw new Refusal('bad-range', undefined, { 'content-range': `bytes */${file.size_bytes}` });
  if (statusCode === 412) throw new Refusal('invalid', 'The file does not meet If-Match or If-Unmodified-Since.');
  if (statusCode >= 400) throw new Error(`Cannot read ${path}.`);
  return reply
    .status(statusCode)
    .headers(headers)
    .type(file.mime_type)
    .header('cache-control', 'private, no-cache')
    .header('content-security-policy', "default-src 'none'; media-src 'self'; style-src 'unsafe-inline'")
    .send(stream);
}
