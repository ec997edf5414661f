import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface Props {
  label: string;
  /** With none, there is no fact. */
  value: string | null | undefined;
  isLarge?: boolean;
}

export function Fact({ label, value, isLarge }: Props): ReactElement | null {
  if (!value) return null;
  return (
    <View style={styles.fact}>
      <AppText kind="small" ink="inkSoft">
        {label}
      </AppText>
      <AppText kind={isLarge ? 'heading' : 'body'} selectable>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ fact: { maxWidth: '100%' } });
