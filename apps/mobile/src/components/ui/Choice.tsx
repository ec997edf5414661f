import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { color, corner, gap, tones } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  isChosen: boolean;
  onPress: () => void;
  /** A `radio` is one of a group; a `checkbox` stands alone. */
  role?: 'radio' | 'checkbox';
}

export function Choice({ label, isChosen, onPress, role = 'radio' }: Props): ReactElement {
  return (
    <Tappable
      label={label}
      role={role}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.choice, isChosen && styles.chosen]}
    >
      {isChosen && <Icon name="checkmark" ink="accentLight" size={16} />}
      <AppText kind="smallStrong" ink={isChosen ? 'accentLight' : 'ink'}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.hair,
    paddingHorizontal: gap.usual,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: color.lineStrong,
    backgroundColor: color.field,
  },
  chosen: { backgroundColor: tones.accent.fill, borderColor: color.accent },
});
