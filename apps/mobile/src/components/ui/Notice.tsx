import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, gap, tones } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Fill } from './Row';

const ICONS = {
  info: 'information-circle',
  good: 'checkmark-circle',
  caution: 'warning',
  danger: 'alert-circle',
} as const;

interface Props {
  tone: keyof typeof ICONS;
  title?: string;
  /** With none, there is no notice. */
  message: string | null | undefined;
  /** Buttons that act on it. */
  children?: ReactNode;
}

export function Notice({ tone, title, message, children }: Props): ReactElement | null {
  if (!message) return null;
  const { fill, edge, ink } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: fill, borderColor: edge }]}>
      <View style={styles.message} role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite">
        <Icon name={ICONS[tone]} ink={ink} size={22} />
        <Fill>
          {title && (
            <AppText kind="subheading" role="heading">
              {title}
            </AppText>
          )}
          <AppText>{message}</AppText>
        </Fill>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: gap.tight, padding: gap.usual - gap.hair, borderRadius: corner.control, borderWidth: 1 },
  message: { flexDirection: 'row', gap: gap.tight },
});
