import type { Equipment } from '@fleetlog/shared';
import type { FragmentMatch } from '@fleetlog/sync';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { UnitRow } from '@/components/equipment/UnitRow';
import { AppText, Section } from '@/components/ui';
import { useFleet } from '@/hooks/useWorkspace';
import { shownCode } from '@/utils/shown-code';
import { counted } from '@/utils/wording';

const MOST_SHOWN = 6;

function whatMatched({ unit, field }: FragmentMatch): string | undefined {
  if (field === 'code') return shownCode(unit.qrValue ?? '');
  return field === 'serialNumber' ? `Serial number ${unit.serialNumber}` : undefined;
}

/** Units that what is left of a torn label could belong to. */
export function FragmentMatches({
  text,
  onChoose,
}: {
  text: string;
  onChoose: (unit: Equipment) => void;
}): ReactElement | null {
  const fleet = useFleet();
  const settledText = useDeferredValue(text);
  const matches = useMemo(() => fleet.matchFragment(settledText), [fleet, settledText]);
  if (matches.length === 0) return null;
  return (
    <Section title={counted(matches.length, 'matching unit')}>
      {matches.slice(0, MOST_SHOWN).map((match) => (
        <UnitRow key={match.unit.id} unit={match.unit} note={whatMatched(match)} onPress={() => onChoose(match.unit)} />
      ))}
      {matches.length > MOST_SHOWN && <AppText ink="inkSoft">Type more of it to narrow them down.</AppText>}
    </Section>
  );
}
