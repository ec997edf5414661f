import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, gap, tones, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactElement {
  const { fill, edge, ink } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: fill, borderColor: edge }]}>
      {icon && <Icon name={icon} ink={ink} size={14} />}
      <AppText kind="smallStrong" ink={ink} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.hair,
    maxWidth: '100%',
    paddingHorizontal: gap.tight + 2,
    paddingVertical: gap.hair - 1,
    borderRadius: corner.panel,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
