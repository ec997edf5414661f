import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useStore } from 'zustand';
import { ask } from '@/store/question.store';
import type { RecordDraft } from '@/utils/record-draft';
import { useTask } from './useTask';

async function mayLeave(draft: RecordDraft): Promise<boolean> {
  if (!(await draft.settle())) return false;
  if (draft.isWhollyStored()) return true;
  return ask({
    title: 'Leave without saving everything?',
    message: draft.state.failure ?? 'A marked field is too long or incomplete, and is not saved as typed. The rest is.',
    yes: 'Leave',
    no: 'Keep editing',
    isDestructive: true,
  });
}

/** Leaving the editor waits for the last write, and asks only if something would be lost. */
export function useDraftGuard(draft: RecordDraft): void {
  const navigation = useNavigation();
  const leaving = useTask();
  const isAtRisk = useStore(
    draft.store,
    ({ isStored, preparing, faults }) => !isStored || preparing.length > 0 || Object.keys(faults).length > 0,
  );
  usePreventRemove(isAtRisk, ({ data }) =>
    leaving.run(async () => (await mayLeave(draft)) && navigation.dispatch(data.action)),
  );
}
