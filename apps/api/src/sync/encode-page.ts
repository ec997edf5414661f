import { negotiate } from '@fastify/accept-negotiator';
import { gzipInParallel } from '../http/gzip';
import type { StoredPage } from './pull';

export interface EncodedPage {
  headers: Record<string, string>;
  body: Buffer;
}

/** A smaller page is left to the compression plugin. */
const LARGE_PAGE_BYTES = 256 * 1024;

/** Rows are copied into the answer as they are stored, and never parsed. */
function pageJson({ changes, ...rest }: StoredPage): Buffer {
  const parts = [`${JSON.stringify(rest).slice(0, -1)},"changes":[`];
  for (const change of changes) parts.push(parts.length > 1 ? ',' : '', change);
  parts.push(']}');
  const json = Buffer.allocUnsafe(parts.reduce((bytes, part) => bytes + Buffer.byteLength(part), 0));
  let filled = 0;
  for (const part of parts) filled += json.write(part, filled);
  return json;
}

export async function encodePage(page: StoredPage, acceptEncoding = ''): Promise<EncodedPage> {
  const json = pageJson(page);
  // With the cursor in a header, a client can ask for the next page before it has read this one.
  const headers = {
    'content-type': 'application/json; charset=utf-8',
    ...(page.hasMore && { 'next-cursor': page.cursor }),
  };
  if (json.length < LARGE_PAGE_BYTES || !negotiate(acceptEncoding, ['gzip'])) return { headers, body: json };
  return { headers: { ...headers, 'content-encoding': 'gzip' }, body: await gzipInParallel(json) };
}
