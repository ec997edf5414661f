import { z } from 'zod';
import { LIMITS } from '../limits';
import { blankAsNull, prose, required, trimmed } from '../text';
import { idSchema, stampFields, timeSchema } from './fields';

export const mediaKindSchema = z.enum(['photo', 'video']);
export type MediaKind = z.output<typeof mediaKindSchema>;

/** A camera that stops itself at the limit overshoots by a few frames. */
export function isWithinVideoLimit(seconds: number): boolean {
  return Math.round(seconds) <= LIMITS.videoSeconds;
}

export const FILE_TOO_LARGE = 'A file can be at most 200 MB.';

const mediaSchema = z.object({
  id: idSchema,
  kind: mediaKindSchema,
  width: z.int().nonnegative(),
  height: z.int().nonnegative(),
  durationS: z
    .number()
    .nonnegative()
    .refine(isWithinVideoLimit, `A video can be at most ${LIMITS.videoSeconds} seconds long.`)
    .nullable()
    .default(null),
  sizeBytes: z.int().nonnegative().max(LIMITS.mediaBytes, FILE_TOO_LARGE),
  capturedAt: timeSchema,
  thumbnailId: idSchema.nullish(),
});
export type Media = z.output<typeof mediaSchema>;

const techDetailSchema = z.object({
  id: idSchema,
  label: required(LIMITS.detailLabel, 'Enter a label.'),
  value: trimmed(LIMITS.detailValue),
});
export type TechDetail = z.output<typeof techDetailSchema>;

export const TOO_MANY_MEDIA = `A record holds at most ${LIMITS.mediaPerRecord} photos and videos.`;

/** Counts before it looks inside, so that an enormous list is refused at once. */
function listOf<Item extends z.ZodType>(item: Item, limit: number, tooMany: string): z.ZodType<z.output<Item>[]> {
  return z.preprocess(
    (input, context) => {
      if (Array.isArray(input) && input.length > limit)
        context.issues.push({ code: 'custom', message: tooMany, input });
      return input;
    },
    z.array(item).meta({ maxItems: limit }),
  );
}

const stepSchema = z.object({
  id: idSchema,
  caption: trimmed(LIMITS.stepCaption),
  media: listOf(mediaSchema, LIMITS.mediaPerRecord, TOO_MANY_MEDIA),
});
export type Step = z.output<typeof stepSchema>;

/** All of a record that a person writes. A draft may leave most of it empty. */
export const recordContentSchema = z.object({
  equipmentId: idSchema,
  title: trimmed(LIMITS.title),
  performedAt: timeSchema,
  description: prose(LIMITS.description)
    .nullish()
    .transform((text) => text ?? ''),
  latitude: z.number().min(-90).max(90).nullable().default(null),
  longitude: z.number().min(-180).max(180).nullable().default(null),
  accuracyM: z.number().nonnegative().nullable().default(null),
  siteName: blankAsNull(LIMITS.siteName).default(null),
  submitRequested: z.boolean().default(false),
  techDetails: listOf(techDetailSchema, LIMITS.details, `A record holds at most ${LIMITS.details} details.`),
  steps: listOf(stepSchema, LIMITS.steps, `A record holds at most ${LIMITS.steps} steps.`).refine(
    (steps) => mediaOf({ steps }).length <= LIMITS.mediaPerRecord,
    TOO_MANY_MEDIA,
  ),
});
export type RecordContent = z.output<typeof recordContentSchema>;

export const installationSchema = recordContentSchema.extend({
  ...stampFields,
  authorId: z.string(),
  status: z.enum(['draft', 'submitted']),
  version: z.int(),
  awaitedFiles: z.array(z.guid()).describe('Files of this record that the server does not yet hold whole.'),
});
export type Installation = z.output<typeof installationSchema>;

// These two run several times for each record of a push, and `flatMap` is several times slower.
export function mediaOf(record: { steps: Step[] }): Media[] {
  const media: Media[] = [];
  for (const step of record.steps) for (const item of step.media) media.push(item);
  return media;
}

/** Each photo, video and small picture is a file of its own. */
export function fileIdsOf(record: { steps: Step[] }): string[] {
  const ids: string[] = [];
  for (const { id, thumbnailId } of mediaOf(record)) {
    if (thumbnailId) ids.push(thumbnailId);
    ids.push(id);
  }
  return ids;
}

export function contentOf(record: Installation): RecordContent {
  const {
    id,
    teamId,
    createdAt,
    updatedAt,
    updatedBy,
    earlierEdits,
    deletedAt,
    authorId,
    status,
    version,
    awaitedFiles,
    ...content
  } = record;
  return content;
}

export function blankRecord(equipmentId: string, performedAt: string): RecordContent {
  return recordContentSchema.parse({ equipmentId, performedAt, title: '', techDetails: [], steps: [] });
}

export function titleOf(record: { title: string }): string {
  return record.title || 'Untitled installation';
}

export type RecordStage = 'draft' | 'waiting' | 'submitted';

export const STAGE_NAMES: Record<RecordStage, string> = {
  draft: 'Draft',
  waiting: 'Waiting for uploads',
  submitted: 'Submitted',
};

export function stageOf(record: Installation): RecordStage {
  return record.status === 'draft' && record.submitRequested ? 'waiting' : record.status;
}
