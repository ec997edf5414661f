import { z } from 'zod';
import { idSchema } from '../model/fields';
import { mediaKindSchema, type MediaKind } from '../model/installation';

/** Types that a browser shows and never runs, which leaves out SVG. */
export const MEDIA_TYPES: Record<MediaKind, readonly string[]> = {
  photo: ['image/jpeg', 'image/png', 'image/webp', 'image/gif', 'image/avif', 'image/heic', 'image/heif'],
  video: ['video/mp4', 'video/quicktime', 'video/webm', 'video/3gpp', 'video/x-m4v'],
};

export const openUploadSchema = z.object({
  id: idSchema,
  kind: mediaKindSchema,
  mimeType: z.string().max(200).trim().toLowerCase(),
  sizeBytes: z.int().positive(),
});
export type OpenUpload = z.output<typeof openUploadSchema>;
