import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, gap, measure, tones } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  children?: ReactNode;
}

/** Stands where a list or a screen has nothing to show. */
export function Vacancy({ icon, title, message, children }: Props): ReactElement {
  return (
    <View style={styles.vacancy}>
      <View style={styles.disc}>
        <Icon name={icon} ink="accentLight" size={30} />
      </View>
      <AppText kind="heading" centered>
        {title}
      </AppText>
      {message && (
        <AppText ink="inkSoft" centered style={styles.message}>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  vacancy: { alignSelf: 'center', width: '100%', maxWidth: measure.form, gap: gap.tight, padding: gap.wide },
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    borderRadius: corner.round,
    backgroundColor: tones.accent.fill,
  },
  message: { marginBottom: gap.tight },
});
