export type CameraState =
  | { kind: 'starting' }
  | { kind: 'live'; hasTorch: boolean; hasZoom: boolean }
  /** `openSettings` resolves to directions where the app cannot open them itself. */
  | { kind: 'denied'; openSettings: () => Promise<string | void> }
  | { kind: 'absent' }
  | { kind: 'failed' };

export const ZOOM_FACTORS = [1, 2, 4] as const;
export type ZoomFactor = (typeof ZOOM_FACTORS)[number];

/** Both callbacks must keep their identity: a new one restarts the camera. */
export interface CodeCameraProps {
  isTorchOn: boolean;
  zoom: ZoomFactor;
  onState: (state: CameraState) => void;
  /** Called several times a second with the text of every code in view, which may be none. */
  onLook: (texts: string[]) => void;
}
