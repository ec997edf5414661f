import { TOO_MANY_MEDIA } from '@fleetlog/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { AttachmentNews } from '@/components/media/AttachmentNews';
import type { CaptureState } from '@/components/media/capture-camera.types';
import { CaptureCamera } from '@/components/media/CaptureCamera';
import { CaptureTrouble } from '@/components/media/CaptureTrouble';
import { GalleryButton } from '@/components/media/GalleryButton';
import { ShutterButton } from '@/components/media/ShutterButton';
import { StepAttachments } from '@/components/media/StepAttachments';
import { Button, Notice, Screen } from '@/components/ui';
import type { ScreenProps } from '@/navigation/routes';
import { useOpenDraft } from '@/store/draft.store';
import { color, corner } from '@/theme';
import { isFullOfMedia } from '@/utils/draft-content';
import type { RecordDraft } from '@/utils/record-draft';
import { counted } from '@/utils/wording';

export function CaptureScreen(props: ScreenProps<'Capture'>): ReactElement | undefined {
  const draft = useOpenDraft((state) => state.draft);
  return draft && <Capture {...props} draft={draft} />;
}

function Capture({ navigation, route, draft }: ScreenProps<'Capture'> & { draft: RecordDraft }): ReactElement {
  const { stepId, kind } = route.params;
  const [camera, setCamera] = useState<CaptureState>({ kind: 'starting' });
  const { typed, preparing, failure } = useStore(draft.store);
  const stepIndex = typed.steps.findIndex(({ id }) => id === stepId);
  const unbrokenCount = counted(typed.steps[stepIndex]?.media.length ?? 0, 'item').replace(' ', '\u00a0');
  const height = useWindowDimensions().height * 0.55;
  const isWorking = camera.kind === 'starting' || camera.kind === 'live';
  const live = camera.kind === 'live' ? camera : undefined;

  const source = isWorking ? (
    <ShutterButton kind={kind} shutter={live?.shutter} onShot={(shots) => draft.attach(stepId, shots)} />
  ) : (
    <GalleryButton draft={draft} stepId={stepId} kind="main" />
  );
  return (
    <Screen
      title={`Step ${stepIndex + 1}: ${unbrokenCount}`}
      actions={<Button label="Done" icon="checkmark" onPress={() => navigation.goBack()} />}
      footer={
        <>
          <Notice tone="danger" message={failure} />
          <AttachmentNews draft={draft} stepId={stepId} />
          {isFullOfMedia(typed, preparing.length) ? <Notice tone="info" message={TOO_MANY_MEDIA} /> : source}
        </>
      }
    >
      <View style={[styles.window, isWorking ? { height } : styles.hidden]}>
        <CaptureCamera kind={kind} onState={setCamera} />
      </View>
      {!isWorking && <CaptureTrouble camera={camera} />}
      {live?.isSilent && (
        <Notice tone="caution" message="Microphone access is off, so videos recorded here have no sound.">
          <GalleryButton draft={draft} stepId={stepId} />
        </Notice>
      )}
      <StepAttachments draft={draft} stepId={stepId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  window: { borderRadius: corner.sheet, overflow: 'hidden', backgroundColor: color.field },
  hidden: { display: 'none' },
});
