import { useEffect, useState, type ReactElement } from 'react';
import { FirstSyncProgress } from '@/components/sync/FirstSyncProgress';
import { lastSyncSentence } from '@/components/sync/sync-summary';
import { Notice, Waiting } from '@/components/ui';
import { useSyncStatus, useWorkspace } from '@/hooks/useWorkspace';

/** Pulls behind the unknown-code screen, and says how far "unknown" can be trusted. */
export function ServerCheck(): ReactElement {
  const { engine } = useWorkspace();
  const status = useSyncStatus();
  const [hasChecked, setChecked] = useState(false);
  useEffect(() => void engine.sync().then(() => setChecked(true)), [engine]);

  if (!status.unitsComplete) {
    return (
      <Notice
        tone="caution"
        message="The first sync has not brought every unit yet, so this code may belong to one. You can create a unit once it has."
      >
        <FirstSyncProgress />
      </Notice>
    );
  }
  if (status.connection === 'unreachable' || (hasChecked && status.connection === 'failing')) {
    const cause = status.connection === 'failing' ? 'The server is not answering properly.' : 'You are offline.';
    return (
      <Notice tone="caution" message={`${cause} ${lastSyncSentence(status)} A teammate may have linked it since.`} />
    );
  }
  if (!hasChecked)
    return <Waiting message={`Checking whether a teammate has just linked it. ${lastSyncSentence(status)}`} />;
  return <Notice tone="info" message="Checked with the server: no unit in your team has this code." />;
}
