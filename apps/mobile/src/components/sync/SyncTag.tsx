import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Tag, Tappable } from '@/components/ui';
import { useEngineState } from '@/hooks/useWorkspace';
import { syncSummary } from './sync-summary';

export function SyncTag({ onPress }: { onPress?: () => void }): ReactElement {
  const summary = useEngineState(useShallow(({ status, unsent }) => syncSummary(status, unsent.length)));
  if (!onPress) return <Tag {...summary} />;
  return (
    <Tappable label={`Sync status: ${summary.label}`} onPress={onPress} style={styles.button}>
      <Tag {...summary} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { justifyContent: 'center' } });
