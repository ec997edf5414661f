import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, gap, measure } from '@/theme';

export interface PageProps {
  header?: ReactNode;
  /** Stays in view under the content, above the keyboard: the screen's main action, and its error. */
  footer?: ReactNode;
  /** False when the content is a `PageList`, which scrolls by itself. */
  scrolls?: boolean;
  /** A narrow column in the middle, as for signing in. */
  isCentered?: boolean;
  /** The tab bar already clears the home bar. */
  isAboveTabs?: boolean;
  children: ReactNode;
}

export function Page({ header, footer, scrolls = true, isCentered, isAboveTabs, children }: PageProps): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.ground, { paddingBottom: isAboveTabs ? 0 : bottom, paddingLeft: left, paddingRight: right }]}>
      <LinearGradient colors={[`${color.accent}1A`, `${color.accent}00`]} style={styles.glow} />
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: top }]}>
        {header && <View style={[styles.column, styles.bar]}>{header}</View>}
        {scrolls ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.content, isCentered && styles.centered]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill, styles.listArea]}>{children}</View>
        )}
        {footer && (
          <View style={styles.footer}>
            <View style={[styles.column, styles.bar]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: color.ground },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 240, pointerEvents: 'none' },
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: measure.page, paddingHorizontal: gap.usual },
  bar: { gap: gap.tight, paddingVertical: gap.tight + 2 },
  content: { flexGrow: 1, gap: gap.usual, paddingTop: gap.hair, paddingBottom: gap.usual },
  centered: { justifyContent: 'center', maxWidth: measure.form, paddingTop: gap.wide },
  listArea: { gap: gap.tight, paddingTop: gap.hair },
  footer: { borderTopWidth: 1, borderTopColor: color.lineQuiet, backgroundColor: color.ground },
});
