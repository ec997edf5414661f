import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { color } from '@/theme';
import { AppText } from './AppText';
import { Fill, Row } from './Row';

export function Waiting({ message }: { message: string }): ReactElement {
  return (
    <Row role="status">
      <ActivityIndicator color={color.accent} aria-hidden />
      <Fill>
        <AppText ink="inkSoft">{message}</AppText>
      </Fill>
    </Row>
  );
}
