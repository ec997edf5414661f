import { mediaOf, type Installation } from '@fleetlog/shared';
import { expect } from 'vitest';
import { bytesOf, SMALL_PICTURE_BYTES } from '../support/work';
import { live, type ServerRows, type Yard } from '../support/yard';
import type { Saved } from './installer';

/** What finds it in any text. */
export function traceOf(saved: Saved): string {
  return saved.kind === 'media' ? saved.media.id : saved.word;
}

/** The rows that someone deleted on purpose, and their comments. */
export function deletedText({ equipment, installation, comment }: ServerRows): string {
  const rows = [...equipment, ...installation].filter(({ deletedAt }) => deletedAt);
  return JSON.stringify([rows, comment.filter(({ installationId }) => rows.some(({ id }) => id === installationId))]);
}

function expectOnce(saved: Saved & { word: string }, { equipment, comment }: ServerRows): void {
  const copies = comment.filter(({ body }) => body === saved.word).map(({ authorId }) => authorId);
  expect([[], [saved.userId]], `the authors of comment ${saved.word}`).toContainEqual(copies);
  if (saved.kind === 'unit') expect(equipment.filter(({ name }) => name === saved.word)).toHaveLength(1);
}

async function expectFilesOf(record: Installation, yard: Yard): Promise<void> {
  expect(record).toMatchObject({ awaitedFiles: [], status: record.submitRequested ? 'submitted' : 'draft' });
  for (const { id, sizeBytes, thumbnailId } of mediaOf(record)) {
    expect((await yard.file(id))?.equals(bytesOf(id, sizeBytes))).toBe(true);
    expect((await yard.file(thumbnailId!))?.equals(bytesOf(thumbnailId!, SMALL_PICTURE_BYTES))).toBe(true);
  }
}

export async function expectAllOnServer(saved: Saved[], yard: Yard): Promise<void> {
  const rows = await yard.rows();
  const text = JSON.stringify(rows);
  const missing = saved.filter((each) => !text.includes(traceOf(each)));
  expect(missing.map((each) => `${each.kind} ${traceOf(each)}`)).toEqual([]);
  for (const record of live(rows.installation)) await expectFilesOf(record, yard);
}

/** Every edit adds a new word, so two equal "Unsynced edit" comments on one record are one edit kept twice. */
export function expectNothingTwice(saved: Saved[], rows: ServerRows): void {
  for (const each of saved) if (each.kind !== 'media') expectOnce(each, rows);
  const kept = rows.comment
    .filter(({ body }) => body.startsWith('Unsynced edit\n'))
    .map(({ installationId, body }) => installationId + body);
  expect(kept).toEqual([...new Set(kept)]);
}
