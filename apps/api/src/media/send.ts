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
  if (statusCode === 404 || statusCode >= 500) throw new Error(`Cannot read ${path}.`);
  if (statusCode >= 400) return reply.status(statusCode).headers(headers).send(stream);
  return reply
    .status(statusCode)
    .headers(headers)
    .type(file.mime_type)
    .header('content-security-policy', "default-src 'none'; media-src 'self'; style-src 'unsafe-inline'")
    .send(stream);
}
