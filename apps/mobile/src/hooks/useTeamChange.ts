import type { Api } from '@fleetlog/sync';
import { ask, type Question } from '@/store/question.store';
import { useTask, type Task } from './useTask';
import { useWorkspace } from './useWorkspace';

interface TeamChange extends Omit<Task, 'run'> {
  propose: (question: Question, change: (api: Api, teamId: string) => Promise<void>) => void;
}

/** Who is in the team is the server's to decide, so these changes are made there and then pulled. */
export function useTeamChange(): TeamChange {
  const { api, engine, user } = useWorkspace();
  const { run, ...state } = useTask();
  return {
    ...state,
    propose: (question, change) =>
      run(async () => {
        if (!(await ask(question))) return;
        await change(api, user.teamId);
        await engine.sync();
      }),
  };
}
