import type { TextInputProps } from 'react-native';
import { touch } from '@/theme';

/** A one-line field would drop the line breaks of a data plate, so a code's field takes several and starts as one. */
export const CODE_INPUT = {
  multiline: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  autoComplete: 'off',
  style: { minHeight: touch.main - 2 },
} as const satisfies TextInputProps;
