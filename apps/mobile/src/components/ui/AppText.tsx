import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { color, textStyles, type ColorName } from '@/theme';

interface Props extends TextProps {
  kind?: keyof typeof textStyles;
  ink?: ColorName;
  centered?: boolean;
}

export function AppText({ kind = 'body', ink = 'ink', centered, style, ...text }: Props): ReactElement {
  return <Text {...text} style={[styles[kind], centered && styles.centered, { color: color[ink] }, style]} />;
}

const styles = StyleSheet.create({ ...textStyles, centered: { textAlign: 'center' } });
