import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, FieldError } from '@/components/ui';
import { gap } from '@/theme';
import type { RecordDraft } from '@/utils/record-draft';
import { MomentInput } from './MomentInput';

const LABEL = 'Date and time';

export function MomentField({ draft }: { draft: RecordDraft }): ReactElement {
  const value = useStore(draft.store, ({ typed }) => typed.performedAt);
  const error = useStore(draft.store, ({ faults }) => faults.performedAt);
  return (
    <View style={styles.field}>
      <AppText kind="smallStrong" ink="inkSoft" aria-hidden>
        {LABEL}
      </AppText>
      <MomentInput label={LABEL} value={value} onChange={(performedAt) => draft.change({ performedAt })} />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: gap.tight - 2 } });
