import { z } from 'zod';
import { changeSchema } from '../model/change';

const opaquePoint = z.string().max(200).optional();

export const seenSchema = opaquePoint.describe(
  'The latest `cursor` or `mark` that the client was given. The answer is 410 if the server no longer has that history.',
);

export const pullQuerySchema = z.object({ since: opaquePoint, seen: seenSchema });
export type PullQuery = z.output<typeof pullQuerySchema>;

export const firstSyncSchema = z.object({
  unitsComplete: z.boolean().describe('Every unit that the team had when this first pull began has now been sent.'),
  sent: z.int().describe('Rows sent so far, this page included.'),
  total: z.int().describe('Rows that the team had when this first pull began.'),
});
export type FirstSync = z.output<typeof firstSyncSchema>;

export const pullPageSchema = z.object({
  changes: z.array(changeSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  firstSync: firstSyncSchema.optional().describe('On each page of a first pull that has more to come.'),
});
export type PullPage = z.output<typeof pullPageSchema>;
