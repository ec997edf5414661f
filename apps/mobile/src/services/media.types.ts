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

/** Upright, and without the metadata of its file. */
interface DecodedPicture {
  /** Each call starts from the result of the last, so ask for the largest size first. */
  shrink(size: JpegSize): Promise<Jpeg>;
  /** It holds up to 200 MB of pixels: too much to leave to the garbage collector. */
  release(): void;
}

export interface Imaging {
  decode(picture: Blob): Promise<DecodedPicture>;
  /** A phone's camera and gallery tell a video's duration themselves. */
  inspectVideo(video: Blob): Promise<{ frame: Jpeg; durationS?: number }>;
  /** Frees the room of a working copy. */
  discard(file: Blob): void;
}

/** Empty if the user picks nothing. */
export type PickFromGallery = () => Promise<Shot[]>;
