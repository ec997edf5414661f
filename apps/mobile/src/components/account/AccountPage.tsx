import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Page, Panel } from '@/components/ui';
import { color, corner, gap } from '@/theme';

export function AccountPage({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Page isCentered>
      <View style={styles.brand}>
        <View style={styles.mark}>
          <Icon name="qr-code" ink="onAccent" size={30} />
        </View>
        <AppText kind="wordmark" centered>
          Fleet Installation Log
        </AppText>
        <AppText ink="inkSoft" centered>
          Scan a machine. See everything fitted to it.
        </AppText>
      </View>
      <Panel style={styles.card}>
        <AppText kind="heading" role="heading">
          {title}
        </AppText>
        {children}
      </Panel>
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: gap.hair, marginBottom: gap.tight },
  mark: {
    padding: gap.usual - gap.hair,
    marginBottom: gap.tight,
    borderRadius: corner.panel,
    backgroundColor: color.accent,
  },
  card: { padding: gap.wide - gap.hair },
});
