import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { color, corner, gap, textStyles, touch } from '@/theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

export interface FieldProps extends TextInputProps {
  label: string;
  /** For search boxes: the label stands inside the empty field. */
  labelInside?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** A button that stands beside the field. */
  beside?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({ label, labelInside, error, hint, icon, beside, style, ...input }: FieldProps): ReactElement {
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!labelInside && (
        <AppText kind="smallStrong" ink="inkSoft" aria-hidden>
          {label}
        </AppText>
      )}
      <Row>
        <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.faulty]}>
          {icon && <Icon name={icon} ink="inkSoft" />}
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            placeholder={labelInside ? label : undefined}
            placeholderTextColor={color.inkFaint}
            selectionColor={color.accent}
            keyboardAppearance="dark"
            {...input}
            style={[styles.input, input.multiline && styles.multiline, style]}
            onFocus={(event) => {
              setFocused(true);
              input.onFocus?.(event);
            }}
            onBlur={(event) => {
              setFocused(false);
              input.onBlur?.(event);
            }}
          />
        </View>
        {beside}
      </Row>
      {hint && !error && (
        <AppText kind="small" ink="inkSoft">
          {hint}
        </AppText>
      )}
      <FieldError message={error} />
    </View>
  );
}

const { fontFamily, fontSize } = textStyles.body;

const styles = StyleSheet.create({
  field: { gap: gap.tight - 2 },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.tight,
    paddingLeft: gap.usual,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: color.lineStrong,
    backgroundColor: color.field,
  },
  focused: { borderColor: color.accent },
  faulty: { borderColor: color.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touch.main - 2,
    paddingLeft: 0,
    paddingRight: gap.usual,
    // The box shows the focus. A browser's own ring ignores a zero width unless it has a style.
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: color.ink,
    fontFamily,
    fontSize,
  },
  multiline: { minHeight: 2 * touch.main, paddingVertical: gap.usual - 2, textAlignVertical: 'top' },
});
