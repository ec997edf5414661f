import type { IncomingHttpHeaders } from 'node:http';
import { Refusal } from '../http/problems';

export interface ByteRange {
  start: number;
  length: number;
}

export function wrongLength(): Refusal {
  return new Refusal('invalid', 'The body is not as long as Content-Range says.');
}

export function readContentRange(headers: IncomingHttpHeaders, sizeBytes: number): ByteRange {
  const match = /^bytes +(\d{1,15})-(\d{1,15})\/(\d{1,15})$/i.exec(headers['content-range'] ?? '');
  const [start, end, total] = match?.slice(1).map(Number) ?? [];
  if (start === undefined || end === undefined || start > end || end >= sizeBytes || total !== sizeBytes) {
    throw new Refusal('invalid', `Send Content-Range: bytes a-b/${sizeBytes}, with a ≤ b < ${sizeBytes}.`);
  }
  const length = end - start + 1;
  if (Number(headers['content-length'] ?? length) !== length) throw wrongLength();
  return { start, length };
}
