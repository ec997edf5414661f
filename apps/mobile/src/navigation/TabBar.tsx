import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Tappable, type IconName } from '@/components/ui';
import { color, corner, gap, measure, tones } from '@/theme';
import type { TabRoutes } from './routes';

const TABS: { name: keyof TabRoutes; label: string; icon: IconName; chosenIcon: IconName }[] = [
  { name: 'Equipment', label: 'Equipment', icon: 'construct-outline', chosenIcon: 'construct' },
  { name: 'Scan', label: 'Scan QR', icon: 'qr-code-outline', chosenIcon: 'qr-code' },
  { name: 'Team', label: 'Team', icon: 'people-outline', chosenIcon: 'people' },
];

/** Taller than the stock bar, and it grows with the text size. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, label, icon, chosenIcon }) => {
          const isChosen = state.routes[state.index]?.name === name;
          const ink = isChosen ? 'accentLight' : 'inkSoft';
          return (
            <Tappable
              key={name}
              role="tab"
              label={label}
              aria-selected={isChosen}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.icon, isChosen && styles.chosenIcon]}>
                <Icon name={isChosen ? chosenIcon : icon} ink={ink} size={22} />
              </View>
              <AppText kind="smallStrong" ink={ink}>
                {label}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: color.lineQuiet, backgroundColor: color.field },
  tabs: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: measure.page },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: gap.tight },
  icon: { paddingHorizontal: gap.usual + 2, paddingVertical: gap.hair, borderRadius: corner.panel, overflow: 'hidden' },
  chosenIcon: { backgroundColor: tones.accent.fill },
});
