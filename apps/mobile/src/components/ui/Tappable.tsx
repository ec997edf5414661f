import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { touch } from '@/theme';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Everything that can be pressed is one of these, so it has a name, room for a glove, and shows the press. */
export function Tappable({ label, onPress, style, pressedStyle, role = 'button', ...pressable }: Props): ReactElement {
  return (
    <Pressable
      {...pressable}
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && [styles.pressed, pressedStyle],
        pressable.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touch.least, minWidth: touch.least },
  pressed: { transform: [{ scale: 0.98 }], opacity: 0.85 },
  disabled: { opacity: 0.5 },
});
