import { z } from 'zod';

export const teamSchema = z.object({
  id: z.guid(),
  name: z.string(),
  inviteCode: z.string(),
  createdAt: z.iso.datetime(),
});
export type Team = z.output<typeof teamSchema>;

export const userSchema = z.object({
  id: z.string(),
  teamId: z.guid().nullable(),
  displayName: z.string(),
  email: z.string(),
  isAdmin: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type User = z.output<typeof userSchema>;

/** A removed member keeps a row, with `deletedAt` set, so that their records keep a name. */
export const memberSchema = userSchema.extend({
  teamId: z.guid(),
  deletedAt: z.iso.datetime().nullable(),
});
export type Member = z.output<typeof memberSchema>;
