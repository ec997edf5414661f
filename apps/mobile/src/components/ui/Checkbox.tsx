import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { gap } from '@/theme';
import { AppText } from './AppText';
import { CheckMark } from './Panel';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, checked, onChange }: Props): ReactElement {
  return (
    <Tappable
      label={label}
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.box}
    >
      <CheckMark checked={checked} />
      <AppText kind="strong">{label}</AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({ box: { flexDirection: 'row', alignItems: 'center', gap: gap.tight } });
