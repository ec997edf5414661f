import type { MediaKind } from '@fleetlog/shared';
import type { LooseFile } from './files.types';

/** A photo or video as the camera or the gallery hands it over. */
export interface Shot extends LooseFile {
  kind: MediaKind;
  /** What a message calls it. */
  name: string;
  durationS?: number;
}

export interface Jpeg {
  file: Blob;
  width: number;
  height: number;
}

export interface JpegSize {
  /** The longest that the long edge may be. A smaller picture is not enlarged. */
  edge: number;
  quality: number;
}

export interface Imaging {
  /** Upright, and without the metadata of the original. */
  toJpeg(picture: Blob, size: JpegSize): Promise<Jpeg>;
  /** A phone's camera and gallery tell a video's duration themselves. */
  inspectVideo(video: Blob): Promise<{ frame: Jpeg; durationS?: number }>;
  /** Frees the room of a working copy. */
  discard(file: Blob): void;
}

/** Empty if the user picks nothing. */
export type PickFromGallery = () => Promise<Shot[]>;
