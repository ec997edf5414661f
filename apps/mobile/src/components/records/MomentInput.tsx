import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Button, Row } from '@/components/ui';
import { dayOf } from '@/utils/wording';
import type { MomentInputProps } from './moment-input.types';

type Part = 'date' | 'time';

/** Android has no picker for both parts. There each is a dialog; on iOS, wheels that stay until pressed away. */
export function MomentInput({ label, value, onChange }: MomentInputProps): ReactElement {
  const [part, setPart] = useState<Part>();
  // A new callback would reopen Android's dialog, and undo what was chosen in it.
  const close = useLatestCallback(() => setPart(undefined));
  const choose = useLatestCallback((_event: unknown, moment: Date) => {
    if (Platform.OS === 'android') close();
    onChange(moment.toISOString());
  });

  function toggle(pressed: Part): void {
    Keyboard.dismiss();
    setPart(part === pressed ? undefined : pressed);
  }

  return (
    <>
      <Row wraps role="group" aria-label={label}>
        <Button label={dayOf(value)} icon="calendar-outline" grows onPress={() => toggle('date')} />
        <Button label={dayjs(value).format('HH:mm')} icon="time-outline" grows onPress={() => toggle('time')} />
      </Row>
      {part && (
        <DateTimePicker
          key={part}
          mode={part}
          display={Platform.OS === 'ios' ? 'spinner' : 'default'}
          themeVariant="dark"
          value={new Date(value)}
          onValueChange={choose}
          onDismiss={close}
        />
      )}
    </>
  );
}
