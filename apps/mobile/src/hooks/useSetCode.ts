import type { Equipment } from '@fleetlog/shared';
import { agreeOnCode } from '@/utils/code-question';
import { useWorkspace } from './useWorkspace';

type SetCode = (unit: Equipment, value: string | null) => Promise<boolean>;

/** Links, moves, replaces or unlinks, asking first where a link would end. Resolves to whether it was done. */
export function useSetCode(): SetCode {
  const { engine } = useWorkspace();
  return async (unit, value) => {
    const choice = await agreeOnCode(engine.state.fleet, unit, value);
    if (choice) await engine.units.setCode(unit, choice);
    return choice !== undefined;
  };
}
