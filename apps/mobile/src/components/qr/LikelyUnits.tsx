import type { Equipment } from '@fleetlog/shared';
import type { LikelyReason, LikelyUnit } from '@fleetlog/sync';
import { Fragment, type ReactElement } from 'react';
import { UnitRow } from '@/components/equipment/UnitRow';
import { Button, Section } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';

const MOST_SHOWN = 5;

const REASONS: Record<LikelyReason, string> = {
  'refused-code': 'Someone tried to link this code to it',
  'similar-code': 'Its code differs only in case or punctuation',
  'fleet-number': 'This code is its fleet number',
  'serial-number': 'This code holds its serial number',
};

/** A row opens the unit, to check it against the machine. Only the button under it links. */
export function LikelyUnits({
  likely,
  onLink,
}: {
  likely: LikelyUnit[];
  onLink: (unit: Equipment) => void;
}): ReactElement | null {
  const navigation = useAppNavigation();
  if (likely.length === 0) return null;
  return (
    <Section title="Likely units">
      {likely.slice(0, MOST_SHOWN).map(({ unit, reason }) => (
        <Fragment key={unit.id}>
          <UnitRow
            unit={unit}
            note={REASONS[reason]}
            onPress={() => navigation.navigate('Unit', { unitId: unit.id })}
          />
          <Button label="Link to this unit" icon="link" onPress={() => onLink(unit)} />
        </Fragment>
      ))}
    </Section>
  );
}
