import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { color, corner, gap, tones, touch, type ColorName } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

const INKS = {
  main: 'onAccent',
  plain: 'ink',
  quiet: 'accentLight',
  danger: 'dangerLight',
} as const satisfies Record<string, ColorName>;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof INKS;
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  /** In a `Row`, takes a share of the spare width. */
  grows?: boolean;
}

export function Button({ label, onPress, kind = 'plain', icon, isBusy, disabled, grows }: Props): ReactElement {
  const ink = INKS[kind];
  return (
    <Tappable
      label={label}
      onPress={onPress}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[kind], grows && styles.grows]}
      pressedStyle={kind === 'main' && styles.mainPressed}
    >
      {isBusy ? <ActivityIndicator color={color[ink]} aria-hidden /> : icon && <Icon name={icon} ink={ink} />}
      <AppText kind="strong" ink={ink} centered style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.tight,
    maxWidth: '100%',
    paddingHorizontal: gap.usual - gap.hair,
    paddingVertical: gap.tight,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  main: { minHeight: touch.main, backgroundColor: color.accent },
  mainPressed: { backgroundColor: color.accentPressed, opacity: 1 },
  plain: { backgroundColor: color.field, borderColor: color.lineStrong },
  quiet: {},
  danger: { backgroundColor: tones.danger.fill, borderColor: tones.danger.edge },
  grows: { flexGrow: 1 },
  label: { flexShrink: 1 },
});
