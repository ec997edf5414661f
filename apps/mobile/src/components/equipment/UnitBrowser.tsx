import type { Equipment } from '@fleetlog/shared';
import type { Fleet, UnitFilter } from '@fleetlog/sync';
import { memo, useMemo, useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { PageList, Vacancy } from '@/components/ui';
import { useEngineState, useFleet } from '@/hooks/useWorkspace';
import { UnitFilters } from './UnitFilters';
import { UnitRow } from './UnitRow';

interface Props {
  onChoose: (unit: Equipment) => void;
  /** Define it outside the screen, so that rows are drawn again only when their own text changes. */
  noteOf?: (unit: Equipment, fleet: Fleet) => string | undefined;
}

const NotedRow = memo(function NotedRow({ unit, onChoose, noteOf }: Props & { unit: Equipment }): ReactElement {
  const note = useEngineState(({ fleet }) => noteOf?.(unit, fleet));
  return <UnitRow unit={unit} note={note} onPress={() => onChoose(unit)} />;
});

/** Search, filters and the units that match. It fills a `Screen` that does not scroll. */
export function UnitBrowser({ onChoose, noteOf }: Props): ReactElement {
  const fleet = useFleet();
  const [filter, setFilter] = useState<UnitFilter>({});
  const units = useMemo(() => fleet.units(filter), [fleet, filter]);
  const choose = useLatestCallback(onChoose);
  return (
    <>
      <UnitFilters filter={filter} onChange={setFilter} />
      <PageList
        data={units}
        renderItem={({ item }) => <NotedRow unit={item} noteOf={noteOf} onChoose={choose} />}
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
