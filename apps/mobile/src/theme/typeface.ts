import { Platform } from 'react-native';

/** A browser would draw other scripts in its serif face; a phone falls back to its own by itself. */
function withSystemFallback(family: string): string {
  return Platform.select({ web: `${family}, system-ui, sans-serif`, default: family });
}

export const typeface = {
  plain: withSystemFallback('PlusJakartaSans_400Regular'),
  strong: withSystemFallback('PlusJakartaSans_600SemiBold'),
  bold: withSystemFallback('PlusJakartaSans_700Bold'),
  wordmark: withSystemFallback('Sora_700Bold'),
};
