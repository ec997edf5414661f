import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { AppText, ProgressBar } from '@/components/ui';
import { useEngineState } from '@/hooks/useWorkspace';

const STATE_NAMES = { pending: 'Waiting', uploading: 'Uploading', uploaded: 'Uploaded', failed: 'Failed' };

export function UploadProgress({ fileId, isAwaited }: { fileId: string; isAwaited: boolean }): ReactElement | null {
  const upload = useEngineState(useShallow(({ uploads }) => uploads.get(fileId)));
  if (upload) return <ProgressBar label={STATE_NAMES[upload.state]} done={upload.sentBytes} total={upload.sizeBytes} />;
  if (!isAwaited) return null;
  return (
    <AppText kind="small" ink="inkSoft">
      Not uploaded yet
    </AppText>
  );
}
