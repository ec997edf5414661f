import { z } from 'zod';

export const idSchema = z.guid('Expected a uuid.').toLowerCase();

const UTC_WITH_MILLISECONDS = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
const NOT_A_TIME = 'Enter a date and time.';

/** Every stored time has one spelling, so times sort as text. */
export const timeSchema = z.iso
  .datetime({ offset: true, error: NOT_A_TIME, abort: true })
  .transform((time) => (UTC_WITH_MILLISECONDS.test(time) ? time : new Date(time).toISOString()))
  .refine((time) => UTC_WITH_MILLISECONDS.test(time), NOT_A_TIME);

/** What the server stamps on a unit or a record. */
export const stampFields = {
  id: z.guid(),
  teamId: z.guid(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  updatedBy: z.string(),
  earlierEdits: z
    .record(z.string(), z.iso.datetime())
    .optional()
    .describe('By user id, when each earlier editor last changed it. A phone tells from this what a restore took.'),
  deletedAt: z.iso.datetime().nullable(),
};
