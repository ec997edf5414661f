import type { Installation } from '@fleetlog/shared';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MediaGrid } from '@/components/media/MediaGrid';
import { AppText, Panel, Section } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { color, gap } from '@/theme';

export const RecordBody = memo(function RecordBody({ record }: { record: Installation }): ReactElement {
  const navigation = useAppNavigation();
  const { description, techDetails, steps, awaitedFiles } = record;
  return (
    <>
      {description.trim() !== '' && (
        <Section title="Description">
          <AppText selectable>{description}</AppText>
        </Section>
      )}
      {techDetails.length > 0 && (
        <Section title="Technical details">
          <Panel style={styles.table}>
            {techDetails.map(({ id, label, value }, index) => (
              <View key={id} style={[styles.detail, index > 0 && styles.ruled]}>
                <AppText ink="inkSoft" style={styles.cell}>
                  {label}
                </AppText>
                <AppText kind="strong" selectable style={styles.cell}>
                  {value}
                </AppText>
              </View>
            ))}
          </Panel>
        </Section>
      )}
      {steps.length > 0 && (
        <Section title="Steps">
          {steps.map(({ id, caption, media }, index) => (
            <Panel key={id}>
              <View>
                <AppText kind="subheading">{`Step ${index + 1}`}</AppText>
                {caption !== '' && <AppText selectable>{caption}</AppText>}
              </View>
              <MediaGrid
                media={media}
                stepIndex={index}
                awaitedFiles={awaitedFiles}
                onOpen={(mediaId) => navigation.navigate('Viewer', { steps, mediaId })}
              />
            </Panel>
          ))}
        </Section>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  table: { gap: 0, paddingVertical: gap.hair },
  detail: { flexDirection: 'row', gap: gap.usual, paddingVertical: gap.usual - gap.hair },
  ruled: { borderTopWidth: 1, borderTopColor: color.lineQuiet },
  cell: { flex: 1, minWidth: 0 },
});
