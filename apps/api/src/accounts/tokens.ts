import { createHash, randomBytes } from 'node:crypto';

/** A token is 256 random bits, so a fast hash is enough to make a copy of the database useless. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export function newToken(): string {
  return randomBytes(32).toString('hex');
}
