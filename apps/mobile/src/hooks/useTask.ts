import { messageOf } from '@fleetlog/sync';
import { useRef, useState } from 'react';

export interface Task {
  /** A second press while one is running does nothing. */
  run: (work: () => Promise<unknown>) => void;
  isBusy: boolean;
  /** Why the last run failed. */
  error: string | undefined;
}

/** What a button starts, so that no failure goes unseen. */
export function useTask(): Task {
  const isRunning = useRef(false);
  const [state, setState] = useState<Omit<Task, 'run'>>({ isBusy: false, error: undefined });

  async function runOnce(work: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true, error: undefined });
    let error: string | undefined;
    try {
      await work();
    } catch (thrown) {
      error = messageOf(thrown);
    }
    isRunning.current = false;
    setState({ isBusy: false, error });
  }

  return { ...state, run: (work) => void runOnce(work) };
}
