import { LIMITS } from '@fleetlog/shared';
import { Camera, CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { useKeepAwake } from 'expo-keep-awake';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import type { LooseFile } from '@/services/files.types';
import { VIDEO_BITS_PER_SECOND, type CaptureCameraProps, type Shutter } from './capture-camera.types';

/** The camera closes the file after it reaches this size, so it leaves room for that. */
const LARGEST_RECORDING = Math.round(0.95 * LIMITS.mediaBytes);

function looseFile(result: { uri: string } | undefined, mimeType: string): LooseFile {
  if (!result) throw new Error('The camera was closed.');
  return { file: new File(result.uri), mimeType };
}

function shutterOf(view: CameraView): Shutter {
  return {
    photograph: async () => looseFile(await view.takePictureAsync(), 'image/jpeg'),
    async record() {
      // Without a codec iOS records HEVC, and ignores the bit rate.
      const options = { maxDuration: LIMITS.videoSeconds, maxFileSize: LARGEST_RECORDING, codec: 'avc1' } as const;
      return looseFile(await view.recordAsync(options), Platform.OS === 'ios' ? 'video/quicktime' : 'video/mp4');
    },
    stop: () => view.stopRecording(),
  };
}

export const CaptureCamera = memo(function CaptureCamera({ kind, onState }: CaptureCameraProps): ReactElement | null {
  const view = useRef<CameraView>(null);
  const access = useCameraAccess();
  const isVideo = kind === 'video';
  const [hasMicrophone, setHasMicrophone] = useState<boolean>();
  // The screen locking would end a recording.
  useKeepAwake();

  useEffect(() => {
    if (access === 'denied') return onState({ kind: 'denied', openSettings: () => Linking.openSettings() });
    onState({ kind: 'starting' });
    // Android shows one prompt at a time, so this one waits for the camera's.
    if (access === 'granted' && isVideo) {
      void Camera.requestMicrophonePermissionsAsync().then(({ granted }) => setHasMicrophone(granted));
    }
  }, [access, isVideo, onState]);

  if (access !== 'granted' || (isVideo && hasMicrophone === undefined)) return null;
  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      {...(isVideo
        ? { mode: 'video', videoQuality: '720p', videoBitrate: VIDEO_BITS_PER_SECOND }
        : { mode: 'picture', flash: 'auto' })}
      mute={!hasMicrophone}
      responsiveOrientationWhenOrientationLocked
      onMountError={() => onState({ kind: 'failed' })}
      onCameraReady={() => {
        if (view.current)
          onState({ kind: 'live', shutter: shutterOf(view.current), isSilent: isVideo && !hasMicrophone });
      }}
    />
  );
});
