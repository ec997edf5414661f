import { ask } from '@/store/question.store';

/** The editor saves at once, so a slip of the glove could not be undone. */
export function askToRemove(what: string): Promise<boolean> {
  return ask({
    title: 'Remove from this record?',
    message: `${what} will be removed.`,
    yes: 'Remove',
    isDestructive: true,
  });
}
