import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { gap } from '@/theme';

/** Draws only the rows near the screen, so a list of thousands opens like a list of ten. */
export function PageList<Item>(list: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={8}
      windowSize={5}
      style={styles.list}
      contentContainerStyle={styles.rows}
      ListHeaderComponentStyle={styles.end}
      ListFooterComponentStyle={styles.end}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  rows: { gap: gap.tight, paddingBottom: gap.usual },
  end: { gap: gap.usual },
});
