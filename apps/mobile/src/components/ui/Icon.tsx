import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { color, type ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  ink?: ColorName;
  size?: number;
}

/** Decoration only: the control around it carries the name. */
export function Icon({ name, ink = 'ink', size = 20 }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={color[ink]} aria-hidden />;
}
