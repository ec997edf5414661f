import type { Ref } from 'react';
import type { LabelPicture } from '@/labels/label';
import type { OutgoingFile } from '@/services/share.types';

export interface Easel {
  makePng: (title: string) => Promise<OutgoingFile>;
}

/** An easel holds a label at its full size, out of sight, to make an image of it. */
export interface LabelEaselProps {
  picture: LabelPicture;
  ref: Ref<Easel>;
}
