import { useEffect, useRef, useState, type CSSProperties, type ReactElement } from 'react';
import {
  adjustLens,
  lensOf,
  onCameraMayBeAllowed,
  openCamera,
  stateAfter,
  watchForCodes,
} from '@/services/camera-stream.web';
import type { CodeCameraProps } from './code-camera.types';

// expo-camera's browser view takes its decoder from a CDN, and tells neither a missing camera from a refused one nor what the lens can do.
export function CodeCamera({ isTorchOn, zoom, onState, onLook }: CodeCameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();

  useEffect(() => {
    const unmounted = new AbortController();
    const { signal } = unmounted;
    async function run(screen: HTMLVideoElement): Promise<void> {
      try {
        const opened = await openCamera(screen, signal);
        setTrack(opened);
        onState({ kind: 'live', ...lensOf(opened) });
        await watchForCodes(screen, opened, onLook, signal);
      } catch (error) {
        if (signal.aborted) return;
        onState(stateAfter(error));
        await onCameraMayBeAllowed(signal);
        await run(screen);
      }
    }
    if (video.current) void run(video.current);
    return () => unmounted.abort();
  }, [onState, onLook]);

  useEffect(() => {
    if (track) adjustLens(track, isTorchOn, zoom);
  }, [track, isTorchOn, zoom]);

  return <video ref={video} muted playsInline aria-hidden style={FILL} />;
}

const FILL: CSSProperties = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };
