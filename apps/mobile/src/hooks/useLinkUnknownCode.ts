import type { Equipment } from '@fleetlog/shared';
import { showUnitAlone, useAppNavigation } from '@/navigation/routes';
import { useSetCode } from './useSetCode';
import { useTask } from './useTask';

/** Gives a scanned code to the unit that the user picks, and opens that unit. */
export function useLinkUnknownCode(value: string): {
  linkTo: (unit: Equipment) => void;
  isLinking: boolean;
  error?: string;
} {
  const navigation = useAppNavigation();
  const setCode = useSetCode();
  const { run, isBusy, error } = useTask();
  const linkTo = (unit: Equipment): void =>
    run(async () => {
      if (await setCode(unit, value)) showUnitAlone(navigation, { unitId: unit.id, linkedCode: value });
    });
  return { linkTo, isLinking: isBusy, error };
}
