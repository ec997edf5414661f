import { useState, type ReactElement } from 'react';
import { Button, Notice, Vacancy } from '@/components/ui';
import type { CaptureState } from './capture-camera.types';

const TITLES = { denied: 'Camera access is off', absent: 'No camera found', failed: 'The camera did not start' };

interface Props {
  camera: Extract<CaptureState, { kind: keyof typeof TITLES }>;
}

export function CaptureTrouble({ camera }: Props): ReactElement {
  const [directions, setDirections] = useState<string | void>();
  return (
    <Vacancy
      icon="videocam-off-outline"
      title={TITLES[camera.kind]}
      message="You can choose photos and videos from the gallery instead."
    >
      <Notice tone="info" message={directions ?? undefined} />
      {camera.kind === 'denied' && (
        <Button
          label="Settings"
          icon="settings-outline"
          onPress={() => void camera.openSettings().then(setDirections)}
        />
      )}
    </Vacancy>
  );
}
