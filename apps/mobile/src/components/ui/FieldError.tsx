import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Fill, Row } from './Row';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <Row>
      <Icon name="alert-circle" ink="dangerLight" size={16} />
      <Fill>
        <AppText kind="small" ink="dangerLight" role="alert" aria-live="polite">
          {message}
        </AppText>
      </Fill>
    </Row>
  );
}
