import type { Equipment } from '@fleetlog/shared';
import type { UnitFilter } from '@fleetlog/sync';
import { useMemo, useState, type ReactElement } from 'react';
import { PageList, Vacancy } from '@/components/ui';
import { useFleet } from '@/hooks/useWorkspace';
import { UnitFilters } from './UnitFilters';
import { UnitRow } from './UnitRow';

interface Props {
  onChoose: (unit: Equipment) => void;
  noteOf?: (unit: Equipment) => string | undefined;
}

/** Search, filters and the units that match. It fills a `Screen` that does not scroll. */
export function UnitBrowser({ onChoose, noteOf }: Props): ReactElement {
  const fleet = useFleet();
  const [filter, setFilter] = useState<UnitFilter>({});
  const units = useMemo(() => fleet.units(filter), [fleet, filter]);
  return (
    <>
      <UnitFilters filter={filter} onChange={setFilter} />
      <PageList
        data={units}
        renderItem={({ item }) => <UnitRow unit={item} note={noteOf?.(item)} onPress={() => onChoose(item)} />}
        ListEmptyComponent={
          fleet.unitCount > 0 ? (
            <Vacancy icon="search" title="No unit matches" message="Try fewer words, or turn a filter off." />
          ) : (
            <Vacancy icon="construct-outline" title="There are no units" message="Go back and create one first." />
          )
        }
      />
    </>
  );
}
