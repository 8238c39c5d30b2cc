import { create } from 'zustand';

export interface Question<Answer extends string = string> {
  title: string;
  message?: string;
  /** One or two, as Android's alert holds three buttons with Cancel. */
  choices: { answer: Answer; label: string; isDestructive?: boolean }[];
  cancelLabel: string;
}

/** The question that the web build is showing. Phones use the system's alert. */
export const useOpenQuestion = create<{
  open?: Question & { onAnswer: (answer: string | undefined) => void };
}>(() => ({}));
