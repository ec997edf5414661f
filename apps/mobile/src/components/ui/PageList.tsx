import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { gap } from '@/theme';

/** Not a `gap` style: when the edge of the list's window falls between two rows, it goes on to draw them all. */
function RowSpace(): ReactElement {
  return <View style={styles.space} />;
}

/** Draws only the rows near the screen, so a list of thousands opens like a list of ten. */
export function PageList<Item>(list: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={8}
      windowSize={5}
      style={styles.list}
      contentContainerStyle={styles.rows}
      ItemSeparatorComponent={RowSpace}
      ListHeaderComponentStyle={styles.header}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  rows: { paddingBottom: gap.usual },
  header: { gap: gap.usual, paddingBottom: gap.tight },
  space: { height: gap.tight },
});
