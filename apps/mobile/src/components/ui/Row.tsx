import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { gap } from '@/theme';

/** Children side by side. With `wraps`, large text or a narrow phone moves them to a new line. */
export function Row({ wraps, style, ...view }: ViewProps & { wraps?: boolean }): ReactElement {
  return <View {...view} style={[styles.row, wraps && styles.wraps, style]} />;
}

/** Takes what room its `Row` has left. */
export function Fill({ style, ...view }: ViewProps): ReactElement {
  return <View {...view} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gap.tight },
  wraps: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
});
