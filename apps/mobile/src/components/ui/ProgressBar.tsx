import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, corner, gap } from '@/theme';
import { AppText } from './AppText';

interface Props {
  label: string;
  done: number;
  total: number;
}

export function ProgressBar({ label, done, total }: Props): ReactElement {
  const percent = total > 0 ? Math.min(100, Math.floor((100 * done) / total)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      <AppText kind="small" ink="inkSoft">
        {label}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: gap.hair },
  track: { height: 6, borderRadius: corner.round, backgroundColor: color.lineStrong, overflow: 'hidden' },
  done: { height: '100%', backgroundColor: color.accent },
});
