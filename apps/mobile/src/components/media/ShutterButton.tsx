import { LIMITS, type MediaKind } from '@fleetlog/shared';
import { durationText } from '@fleetlog/shared/document';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Notice, ProgressBar, Tappable } from '@/components/ui';
import { useShutter } from '@/hooks/useShutter';
import type { Shot } from '@/services/media.types';
import { color, corner, gap, touch } from '@/theme';
import type { Shutter } from './capture-camera.types';

const LOOKS = {
  photo: { label: 'Take photo', icon: 'camera' },
  video: { label: 'Start recording', icon: 'videocam' },
  recording: { label: 'Stop recording', icon: 'stop' },
} as const;

interface Props {
  kind: MediaKind;
  /** Undefined until the camera is ready. */
  shutter: Shutter | undefined;
  onShot: (shots: Promise<Shot[]>) => Promise<void>;
}

export function ShutterButton({ kind, shutter, onShot }: Props): ReactElement {
  const { press, isBusy, error } = useShutter(kind, shutter, onShot);
  const isRecording = isBusy && kind === 'video';
  const { label, icon } = LOOKS[isRecording ? 'recording' : kind];
  return (
    <>
      <Notice tone="danger" message={error} />
      {isRecording && <RecordingClock />}
      <Tappable label={label} disabled={!shutter || (isBusy && !isRecording)} onPress={press} style={styles.shutter}>
        <Icon name={icon} ink="onAccent" size={28} />
        <AppText kind="subheading" ink="onAccent">
          {label}
        </AppText>
      </Tappable>
    </>
  );
}

function RecordingClock(): ReactElement {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const start = performance.now();
    const timer = setInterval(() => setSeconds(Math.floor((performance.now() - start) / 1000)), 250);
    return () => clearInterval(timer);
  }, []);
  const total = LIMITS.videoSeconds;
  const done = Math.min(seconds, total);
  return <ProgressBar label={`Recording ${durationText(done)} of ${durationText(total)}`} done={done} total={total} />;
}

const styles = StyleSheet.create({
  // It is pressed without looking.
  shutter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.tight,
    minHeight: 1.5 * touch.least,
    borderRadius: corner.panel,
    backgroundColor: color.accent,
  },
});
