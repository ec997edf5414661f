import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FirstSyncProgress } from '@/components/sync/FirstSyncProgress';
import { lastSyncSentence } from '@/components/sync/sync-summary';
import { AppText, Button, Notice, Panel } from '@/components/ui';
import { useTask } from '@/hooks/useTask';
import { useSyncStatus, useWorkspace } from '@/hooks/useWorkspace';
import { counted } from '@/utils/wording';

export function SyncPanel(): ReactElement {
  const { engine } = useWorkspace();
  const status = useSyncStatus();
  const retry = useTask();
  return (
    <Panel>
      <View>
        <AppText kind="subheading">{`Pending uploads: ${status.pending}`}</AppText>
        <AppText ink="inkSoft">{lastSyncSentence(status)}</AppText>
      </View>
      <FirstSyncProgress />
      {status.failed > 0 ? (
        <Notice
          tone="danger"
          message={`${counted(status.failed, 'item')} failed, and will wait here until you retry. ${status.failure}`}
        />
      ) : (
        <Notice tone="caution" message={status.lastError} />
      )}
      {status.isShortOfRoom && (
        <Notice
          tone="caution"
          message="This device is short of storage, so older history will need a connection. Your own work is kept first."
        />
      )}
      <Button label="Retry sync" icon="sync" isBusy={retry.isBusy} onPress={() => retry.run(() => engine.retry())} />
    </Panel>
  );
}
