import { z } from 'zod';
import { LIMITS } from '../limits';
import { changeSchema } from '../model/change';
import { commentPayloadSchema } from '../model/comment';
import { equipmentDeletionSchema, equipmentPayloadSchema } from '../model/equipment';
import { idSchema } from '../model/fields';
import { recordContentSchema } from '../model/installation';
import { CONFLICT_CODES, REJECTION_CODES } from '../rules/verdict';
import { seenSchema } from './pull';

const upsert = z.object({ id: idSchema, entityId: idSchema, op: z.literal('upsert') });
const deletion = upsert.extend({ op: z.literal('delete') });

/** One outbox item. */
export const editSchema = z.discriminatedUnion('op', [
  z.discriminatedUnion('entity', [
    upsert.extend({ entity: z.literal('equipment'), payload: equipmentPayloadSchema }),
    upsert.extend({ entity: z.literal('installation'), payload: recordContentSchema, version: z.int().nonnegative() }),
    upsert.extend({ entity: z.literal('comment'), payload: commentPayloadSchema }),
  ]),
  z.discriminatedUnion('entity', [
    deletion.extend({ entity: z.literal('equipment'), payload: equipmentDeletionSchema }),
    deletion.extend({ entity: z.literal('installation') }),
  ]),
]);
export type Edit = z.output<typeof editSchema>;

/** Items are checked against `editSchema` one by one, so that a bad one never blocks the others. */
export const pushRequestSchema = z.object({
  items: z.array(z.unknown()).max(LIMITS.pushItems, `A push takes at most ${LIMITS.pushItems} items.`),
  seen: seenSchema,
});

export const pushResultSchema = z.object({
  id: z.string(),
  status: z.enum(['applied', 'conflict', 'rejected']),
  version: z.int().optional(),
  code: z.enum([...CONFLICT_CODES, ...REJECTION_CODES]).optional(),
  detail: z.string().optional(),
  changes: z.array(changeSchema).optional(),
});
export type PushResult = z.output<typeof pushResultSchema>;

export const pushAnswerSchema = z.object({
  results: z.array(pushResultSchema),
  mark: z.string().describe("The point in the team's history that this answer reflects. Send it back as `seen`."),
});
export type PushAnswer = z.output<typeof pushAnswerSchema>;
