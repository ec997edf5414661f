import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { EquipmentType } from '@fleetlog/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, corner, tones } from '@/theme';

const GLYPHS: Record<EquipmentType, keyof typeof MaterialCommunityIcons.glyphMap> = {
  dump_truck: 'dump-truck',
  locomotive: 'train',
  loader: 'bulldozer',
  excavator: 'excavator',
  other: 'cog',
};

export function TypeIcon({ type }: { type: EquipmentType }): ReactElement {
  return (
    <View style={styles.tile} aria-hidden>
      <MaterialCommunityIcons name={GLYPHS[type]} size={28} color={color.accentLight} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 48,
    borderRadius: corner.control,
    backgroundColor: tones.accent.fill,
  },
});
