import { LIMITS } from '@fleetlog/shared';
import { useEffect, useRef, type ReactElement } from 'react';
import { openCamera, stateAfter } from '@/services/camera-stream.web';
import { snapshotOf } from '@/services/canvas.web';
import {
  VIDEO_BITS_PER_SECOND,
  type CaptureCameraProps,
  type CaptureState,
  type Shutter,
} from './capture-camera.types';

/** H.264 comes first, since an iPhone plays no WebM. */
const RECORDING_TYPES = ['video/mp4;codecs=avc1,mp4a.40.2', 'video/webm', 'video/mp4'];

async function openMicrophone(signal: AbortSignal): Promise<MediaStreamTrack[]> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => new MediaStream());
  const close = (): void => stream.getTracks().forEach((track) => track.stop());
  if (signal.aborted) close();
  signal.addEventListener('abort', close);
  return stream.getAudioTracks();
}

function shutterOf(screen: HTMLVideoElement, tracks: MediaStreamTrack[]): Shutter {
  let running: MediaRecorder | undefined;
  return {
    async photograph() {
      const { file } = await snapshotOf(screen);
      return { file, mimeType: file.type };
    },
    async record() {
      const type = RECORDING_TYPES.find((candidate) => MediaRecorder.isTypeSupported(candidate)) ?? '';
      const options = { mimeType: type, videoBitsPerSecond: VIDEO_BITS_PER_SECOND };
      const recorder = (running = new MediaRecorder(new MediaStream(tracks), options));
      const recorded = new Promise<BlobEvent>((resolve) => (recorder.ondataavailable = resolve));
      recorder.start();
      const limit = setTimeout(() => recorder.stop(), LIMITS.videoSeconds * 1000);
      const { data } = await recorded;
      clearTimeout(limit);
      return { file: data, mimeType: type.replace(/;.*/, '') };
    },
    stop: () => running?.stop(),
  };
}

// expo-camera's browser view cannot record.
export function CaptureCamera({ kind, onState }: CaptureCameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const unmounted = new AbortController();
    async function start(screen: HTMLVideoElement): Promise<CaptureState> {
      const lens = await openCamera(screen, unmounted.signal);
      const sound = kind === 'video' ? await openMicrophone(unmounted.signal) : [];
      const isSilent = kind === 'video' && sound.length === 0;
      return { kind: 'live', shutter: shutterOf(screen, [lens, ...sound]), isSilent };
    }
    if (video.current) {
      void start(video.current)
        .catch((error: unknown) => stateAfter(error) as CaptureState)
        .then((state) => unmounted.signal.aborted || onState(state));
    }
    return () => unmounted.abort();
  }, [kind, onState]);

  return <video ref={video} muted playsInline aria-hidden width="100%" height="100%" />;
}
