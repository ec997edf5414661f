import { create } from 'zustand';

export interface Question {
  title: string;
  message: string;
  /** Names the action, never "OK". */
  yes: string;
  no?: string;
  isDestructive?: boolean;
}

export interface OpenQuestion extends Question {
  answer: (agreed: boolean) => void;
}

export const useQuestion = create<{ open?: OpenQuestion }>(() => ({}));

/** Resolves to whether the user agreed. */
export function ask(question: Question): Promise<boolean> {
  withdrawQuestion();
  return new Promise((resolve) => {
    const answer = (agreed: boolean): void => {
      useQuestion.setState({ open: undefined });
      resolve(agreed);
    };
    useQuestion.setState({ open: { ...question, answer } });
  });
}

export function withdrawQuestion(): void {
  useQuestion.getState().open?.answer(false);
}
