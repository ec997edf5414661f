import { html, LIMITS, type Installation, type Markup } from '@fleetlog/shared';
import { recordDocument } from '@fleetlog/shared/document';
import type { Database } from '../database/tables';
import { plainPage } from '../http/pages';
import { Entries } from '../sync/entries';

export const ENDED_PAGE = plainPage(
  'This link no longer works',
  html`<p>A link lasts ${LIMITS.shareLinkDays} days, or until its record is deleted. Ask the sender for a new one.</p>`,
);

/** The same document as the record's PDF, with its files under `mediaUrl`. */
export async function sharedPage(database: Database, record: Installation, mediaUrl: string): Promise<Markup> {
  const entries = new Entries(database, record.teamId);
  const [unit] = await entries.withIds('equipment', [record.equipmentId]);
  if (!unit) throw new Error(`Record ${record.id} has no unit.`);
  const comments = (await entries.commentsOn(record.id)).map(({ data }) => data);
  const authorIds = [record, ...comments].map(({ authorId }) => authorId);
  const authors = await entries.withIds('member', authorIds);
  const names = new Map(authors.map(({ data }) => [data.id, data.displayName]));

  const urlOf = (fileId?: string | null): string | undefined =>
    fileId && !record.awaitedFiles.includes(fileId) ? `${mediaUrl}/${fileId}` : undefined;
  return recordDocument({
    unit: unit.data,
    record,
    comments,
    nameOf: (userId) => names.get(userId) ?? '',
    smallPicture: ({ thumbnailId }) => urlOf(thumbnailId),
    fullFile: ({ id }) => urlOf(id),
  });
}
