import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { TextInput, TextInputKeyPressEvent } from 'react-native';
import { Button, Field } from '@/components/ui';
import { CODE_INPUT } from './code-input';

/** A hand-held scanner types a plate's next line sooner than this, even over Bluetooth. */
const END_OF_BURST_MS = 250;
/** No person reaches Tab this soon after another key. */
const SCANNER_KEY_MS = 40;

interface Props {
  text: string;
  error: string | undefined;
  onChange: (text: string) => void;
  onFind: () => void;
}

export function TypedCode({ text, error, onChange, onFind }: Props): ReactElement {
  const input = useRef<TextInput>(null);
  const lastKeyAt = useRef(-Infinity);
  const endedWithEnter = useRef(false);

  const endBurst = useEffectEvent(() => {
    endedWithEnter.current = true;
    onFind();
  });
  // Enter submits only once no key follows it, or every plate with the same first line would open one unit.
  useEffect(() => {
    if (!/[\r\n]$/.test(text)) return undefined;
    const timer = setTimeout(endBurst, END_OF_BURST_MS);
    return () => clearTimeout(timer);
  }, [text]);

  // Whoever scans by hand-held scanner comes back to a field that is ready for the next label.
  useFocusEffect(
    useCallback(() => {
      if (endedWithEnter.current) input.current?.focus();
      endedWithEnter.current = false;
      return () => input.current?.blur();
    }, []),
  );

  function keepScannedTab(event: TextInputKeyPressEvent): void {
    if (event.nativeEvent.key === 'Tab' && event.timeStamp - lastKeyAt.current < SCANNER_KEY_MS && text !== '') {
      event.preventDefault();
      onChange(`${text}\t`);
    }
    lastKeyAt.current = event.timeStamp;
  }

  return (
    <Field
      {...CODE_INPUT}
      ref={input}
      label="Type a code"
      labelInside
      icon="keypad-outline"
      numberOfLines={1}
      value={text}
      error={error}
      onChangeText={onChange}
      onKeyPress={keepScannedTab}
      beside={<Button label="Find" kind="main" onPress={onFind} />}
    />
  );
}
