import { join } from 'node:path';
import { FILE_TOO_LARGE, LIMITS, MEDIA_TYPES, type OpenUpload } from '@fleetlog/shared';
import type { Membership } from '../accounts/sessions';
import { anyOf } from '../database/keys';
import type { Database, Tables } from '../database/tables';
import { Refusal } from '../http/problems';

export type StoredFile = Tables['files'];

export interface MediaStore {
  database: Database;
  mediaDir: string;
}

export function filePath(mediaDir: string, file: StoredFile): string {
  return join(mediaDir, file.team_id, file.id);
}

export function findFile(database: Database, teamId: string, id: string): Promise<StoredFile> {
  return database
    .selectFrom('files')
    .selectAll()
    .where('team_id', '=', teamId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not-found', 'The server has no such file.'));
}

export async function wholeFilesAmong(database: Database, teamId: string, ids: string[]): Promise<Set<string>> {
  const files = await database
    .selectFrom('files')
    .select('id')
    .where('team_id', '=', teamId)
    .where('id', 'in', anyOf(ids))
    .whereRef('received_bytes', '=', 'size_bytes')
    .execute();
  return new Set(files.map(({ id }) => id));
}

export function requireOwner(file: StoredFile, userId: string): void {
  if (file.owner_id !== userId) throw new Refusal('forbidden', 'Only the member who opened an upload can send it.');
}

export async function openUpload(
  database: Database,
  { teamId, userId }: Membership,
  upload: OpenUpload,
): Promise<void> {
  const { id, kind, mimeType, sizeBytes } = upload;
  if (sizeBytes > LIMITS.mediaBytes) throw new Refusal('too-large', FILE_TOO_LARGE);
  if (!MEDIA_TYPES[kind].includes(mimeType)) {
    throw new Refusal('unsupported-type', `A ${kind} must be one of ${MEDIA_TYPES[kind].join(', ')}.`);
  }
  await database
    .insertInto('files')
    .values({ team_id: teamId, id, owner_id: userId, mime_type: mimeType, size_bytes: sizeBytes, received_bytes: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  const file = await findFile(database, teamId, id);
  requireOwner(file, userId);
  if (file.size_bytes !== sizeBytes || file.mime_type !== mimeType) {
    throw new Refusal('invalid', 'This id belongs to a file of another size or type. Use a new id.');
  }
}
