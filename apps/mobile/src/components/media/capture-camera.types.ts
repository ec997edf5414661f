import type { MediaKind } from '@fleetlog/shared';
import type { CameraState } from '@/components/qr/code-camera.types';
import type { LooseFile } from '@/services/files.types';

/** Two minutes of 720p at this rate are about 75 MB. */
export const VIDEO_BITS_PER_SECOND = 5_000_000;

export interface Shutter {
  photograph(): Promise<LooseFile>;
  /** Resolves after `stop`, or by itself at the limit of a video's length. */
  record(): Promise<LooseFile>;
  stop(): void;
}

export type CaptureState =
  | Exclude<CameraState, { kind: 'live' }>
  /** A video `isSilent` when the microphone is refused. */
  | { kind: 'live'; shutter: Shutter; isSilent: boolean };

export interface CaptureCameraProps {
  kind: MediaKind;
  /** Must keep its identity: a new one restarts the camera. */
  onState: (state: CaptureState) => void;
}
