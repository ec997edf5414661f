import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { color, corner, gap, tones } from '@/theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

/** At most one panel on a screen `glows`. */
export function Panel({ glows, style, children, ...view }: ViewProps & { glows?: boolean }): ReactElement {
  return (
    <View {...view} style={[styles.panel, glows && styles.glowing, style]}>
      {glows && (
        <LinearGradient
          colors={[tones.accent.fill, `${color.accent}00`]}
          start={{ x: 1, y: 0 }}
          end={{ x: 0.2, y: 0.9 }}
          style={styles.glow}
        />
      )}
      {children}
    </View>
  );
}

interface PanelButtonProps {
  label: string;
  onPress: () => void;
  /** Makes it a checkbox. */
  checked?: boolean;
  children: ReactNode;
}

/** A row of a list that opens or selects something. */
export function PanelButton({ checked, children, ...tappable }: PanelButtonProps): ReactElement {
  const isCheckbox = checked !== undefined;
  return (
    <Tappable
      {...tappable}
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={checked}
      style={[styles.panel, styles.row, checked && styles.glowing]}
    >
      {children}
      {isCheckbox ? <CheckMark checked={checked} /> : <Icon name="chevron-forward" ink="inkFaint" />}
    </Tappable>
  );
}

export function CheckMark({ checked }: { checked: boolean }): ReactElement {
  return <Icon name={checked ? 'checkbox' : 'square-outline'} ink={checked ? 'accent' : 'inkSoft'} size={26} />;
}

const styles = StyleSheet.create({
  panel: {
    gap: gap.usual,
    padding: gap.usual,
    borderRadius: corner.panel,
    borderWidth: 1,
    borderColor: color.panelEdge,
    backgroundColor: color.panel,
    overflow: 'hidden',
  },
  glowing: { borderColor: tones.accent.edge },
  glow: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  row: { flexDirection: 'row', alignItems: 'center', gap: gap.usual - gap.hair, paddingVertical: gap.usual - gap.hair },
});
