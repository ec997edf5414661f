import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '@/components/ui';
import { color, corner, gap } from '@/theme';

const CORNERS = 'M2 22V10q0-8 8-8h12M78 2h12q8 0 8 8v12M98 78v12q0 8-8 8H78M22 98H10q-8 0-8-8V78';

export function AimingFrame({ hint }: { hint: string }): ReactElement {
  return (
    <View style={styles.overlay}>
      <Svg width="58%" height="58%" viewBox="0 0 100 100" aria-hidden>
        <Path d={CORNERS} fill="none" stroke={color.accent} strokeWidth={2.5} strokeLinecap="round" />
      </Svg>
      <AppText kind="smallStrong" style={styles.hint}>
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    paddingBottom: gap.wide,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  hint: {
    position: 'absolute',
    top: gap.usual,
    paddingHorizontal: gap.usual,
    paddingVertical: gap.tight - 2,
    borderRadius: corner.panel,
    overflow: 'hidden',
    backgroundColor: color.veil,
  },
});
