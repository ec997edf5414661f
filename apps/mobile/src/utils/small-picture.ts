import type { Media } from '@fleetlog/shared';

/** The API makes a small picture optional. A photo without one stands for itself. */
export function smallPictureIdOf({ id, kind, thumbnailId }: Media): string | undefined {
  return thumbnailId ?? (kind === 'photo' ? id : undefined);
}
