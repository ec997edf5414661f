import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { color, corner } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
}

export function IconButton({ icon, ...tappable }: Props): ReactElement {
  return (
    <Tappable {...tappable} style={styles.button}>
      <Icon name={icon} size={22} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: color.lineStrong,
    backgroundColor: color.field,
  },
});
