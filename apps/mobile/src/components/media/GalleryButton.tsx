import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Notice } from '@/components/ui';
import { useTask } from '@/hooks/useTask';
import { pickFromGallery } from '@/services/gallery.service';
import { gap } from '@/theme';
import type { RecordDraft } from '@/utils/record-draft';

interface Props {
  draft: RecordDraft;
  stepId: string;
  kind?: 'main' | 'plain';
}

export function GalleryButton({ draft, stepId, kind }: Props): ReactElement {
  const task = useTask();
  return (
    <View style={styles.picker}>
      <Button
        label="Choose from gallery"
        kind={kind}
        icon="images"
        isBusy={task.isBusy}
        onPress={() => task.run(() => draft.attach(stepId, pickFromGallery()))}
      />
      <Notice tone="danger" message={task.error} />
    </View>
  );
}

const styles = StyleSheet.create({ picker: { flexGrow: 1, maxWidth: '100%', gap: gap.tight } });
