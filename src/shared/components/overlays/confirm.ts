import { create } from 'zustand';

import { strings } from '../../strings';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OpenQuestion extends Question {
  answer(isConfirmed: boolean): void;
}

export const useQuestion = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

export function dismissQuestion(): void {
  useQuestion.getState().question?.answer(false);
}

/** Asks in a sheet. Closing it, going to another screen or asking something else answers no. */
export function confirm(question: Question): Promise<boolean> {
  dismissQuestion();

  return new Promise((resolve) => {
    function answer(isConfirmed: boolean): void {
      useQuestion.setState({ question: null });
      resolve(isConfirmed);
    }
    useQuestion.setState({ question: { ...question, answer } });
  });
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: strings.discardTitle,
    message: strings.discardMessage,
    confirmLabel: strings.discard,
    cancelLabel: strings.keepEditing,
    isDestructive: true,
  });
}
