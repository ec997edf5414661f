import type { ReactElement } from 'react';
import { ProgressBar } from '@/components/ui';
import { useEngineState } from '@/hooks/useWorkspace';
import { counted } from '@/utils/wording';

export function FirstSyncProgress(): ReactElement | null {
  const progress = useEngineState(({ status }) => status.firstSync);
  if (!progress) return null;
  const { sent, total } = progress;
  return (
    <ProgressBar
      label={`First sync: ${sent.toLocaleString('en')} of ${counted(total, 'item')}`}
      done={sent}
      total={total}
    />
  );
}
