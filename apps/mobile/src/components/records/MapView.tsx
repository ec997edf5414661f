import { positionText, type Position } from '@fleetlog/shared/document';
import type { ReactElement } from 'react';
import { AppText, Fill, Icon, Row } from '@/components/ui';

interface MapViewProps {
  pin: Position;
}

/** Shows one pin, as text. A map provider would replace the body of this component and nothing else. */
export function MapView({ pin }: MapViewProps): ReactElement {
  return (
    <Row>
      <Icon name="location" ink="accentLight" />
      <Fill>
        <AppText selectable>{positionText(pin)}</AppText>
      </Fill>
    </Row>
  );
}
