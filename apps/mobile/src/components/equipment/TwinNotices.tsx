import type { Equipment } from '@fleetlog/shared';
import type { NumberTwin } from '@fleetlog/sync';
import type { ReactElement } from 'react';
import { Button, Notice } from '@/components/ui';

const MOST_SHOWN = 3;
const FIELD_NAMES = { fleetNumber: 'fleet number', serialNumber: 'serial number' };

interface Props {
  twins: NumberTwin[];
  field: NumberTwin['field'];
  /** What the form offers in place of a second unit. */
  instead?: { label: string; onPress: (twin: Equipment) => void };
}

export function TwinNotices({ twins, field, instead }: Props): ReactElement[] {
  return twins
    .filter((twin) => twin.field === field)
    .slice(0, MOST_SHOWN)
    .map(({ unit }) => (
      <Notice
        key={unit.id}
        tone="caution"
        message={`${unit.name} already has this ${FIELD_NAMES[field]}. It may be the same machine.`}
      >
        {instead && <Button label={instead.label} onPress={() => instead.onPress(unit)} />}
      </Notice>
    ));
}
