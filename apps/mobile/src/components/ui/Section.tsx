import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gap } from '@/theme';
import { AppText } from './AppText';

export function Section({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <AppText kind="overline" ink="inkSoft" role="heading" aria-level={2}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: gap.tight, marginTop: gap.hair } });
