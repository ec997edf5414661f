import { timeSchema } from '@fleetlog/shared';
import dayjs from 'dayjs';
import type { CSSProperties, ReactElement } from 'react';
import { color, corner, gap, textStyles, touch } from '@/theme';
import type { MomentInputProps } from './moment-input.types';

/** A half-typed date is no time yet, so the input keeps its own text, and shows the last whole one when it is left. */
export function MomentInput({ label, value, onChange }: MomentInputProps): ReactElement {
  const local = dayjs(value).format('YYYY-MM-DDTHH:mm');
  return (
    <input
      type="datetime-local"
      aria-label={label}
      defaultValue={local}
      max="9999-12-30T23:59"
      style={INPUT}
      onChange={({ target }) => {
        const { data: moment } = timeSchema.safeParse(new Date(target.value).toJSON());
        if (moment) onChange(moment);
      }}
      onBlur={({ target }) => (target.value = local)}
    />
  );
}

const INPUT: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: touch.main,
  paddingInline: gap.usual,
  border: `1px solid ${color.lineStrong}`,
  borderRadius: corner.control,
  outlineColor: color.accent,
  background: color.field,
  color: color.ink,
  colorScheme: 'dark',
  fontFamily: textStyles.body.fontFamily,
  fontSize: textStyles.body.fontSize,
};
