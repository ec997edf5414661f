import { z } from 'zod';
import { commentSchema } from './comment';
import { equipmentSchema } from './equipment';
import { installationSchema } from './installation';
import { memberSchema, teamSchema } from './team';

/** One whole row, as it is pulled and as it is stored. */
export const changeSchema = z.discriminatedUnion('entity', [
  z.object({ entity: z.literal('team'), data: teamSchema }),
  z.object({ entity: z.literal('member'), data: memberSchema }),
  z.object({ entity: z.literal('equipment'), data: equipmentSchema }),
  z.object({ entity: z.literal('installation'), data: installationSchema }),
  z.object({ entity: z.literal('comment'), data: commentSchema }),
]);
export type Change = z.output<typeof changeSchema>;
export type Entity = Change['entity'];
export type RowOf<Kind extends Entity> = { [Each in Change as Each['entity']]: Each['data'] }[Kind];
