import { z } from 'zod';
import { idSchema } from '../model/fields';

export const shareLinkRequestSchema = z.object({ installationId: idSchema });

export const shareLinkSchema = z.object({ url: z.string(), expiresAt: z.iso.datetime() });
export type ShareLink = z.output<typeof shareLinkSchema>;
