import { z } from 'zod';
import { LIMITS } from '../limits';
import { prose } from '../text';
import { idSchema } from './fields';

export const commentPayloadSchema = z.object({
  installationId: idSchema,
  body: prose(LIMITS.comment).regex(/\S/, 'Enter a comment.'),
  critical: z.boolean().default(false),
});
export type CommentPayload = z.output<typeof commentPayloadSchema>;

export const commentSchema = commentPayloadSchema.extend({
  id: z.guid(),
  teamId: z.guid(),
  authorId: z.string(),
  createdAt: z.iso.datetime(),
});
export type Comment = z.output<typeof commentSchema>;
