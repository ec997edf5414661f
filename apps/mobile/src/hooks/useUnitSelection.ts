import type { Equipment } from '@fleetlog/shared';
import { useMemo, useState } from 'react';
import { useFleet } from './useWorkspace';

interface UnitSelection {
  /** In name order, whatever the list is filtered to now. */
  chosen: Equipment[];
  has: (unit: Equipment) => boolean;
  set: (units: Equipment[], isChosen: boolean) => void;
}

export function useUnitSelection(): UnitSelection {
  const fleet = useFleet();
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  return {
    chosen: useMemo(() => fleet.units().filter(({ id }) => ids.has(id)), [fleet, ids]),
    has: ({ id }) => ids.has(id),
    set: (units, isChosen) =>
      setIds((before) => {
        const after = new Set(before);
        for (const { id } of units) after[isChosen ? 'add' : 'delete'](id);
        return after;
      }),
  };
}
