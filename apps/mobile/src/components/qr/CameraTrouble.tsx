import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Notice, Panel, Vacancy } from '@/components/ui';
import type { CameraState } from './code-camera.types';

const TROUBLES = {
  denied: {
    title: 'Camera access is off',
    message: 'The app needs permission to use the camera to read labels. Allow it in Settings, or type the code below.',
  },
  absent: { title: 'No camera found', message: 'Type the code below, or read it from a photo.' },
  failed: {
    title: 'The camera did not start',
    message: 'Another app may be using it. You can still type the code below.',
  },
};

interface Props {
  camera: Extract<CameraState, { kind: keyof typeof TROUBLES }>;
  onRetry: () => void;
}

export function CameraTrouble({ camera, onRetry }: Props): ReactElement {
  const [directions, setDirections] = useState<string | void>();
  return (
    <Panel style={styles.panel}>
      <Vacancy icon="videocam-off-outline" {...TROUBLES[camera.kind]}>
        {camera.kind === 'denied' && (
          <Button
            label="Settings"
            kind="main"
            icon="settings-outline"
            onPress={() => void camera.openSettings().then(setDirections)}
          />
        )}
        <Notice tone="info" message={directions ?? undefined} />
        <Button label="Try again" onPress={onRetry} />
      </Vacancy>
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { padding: 0 } });
