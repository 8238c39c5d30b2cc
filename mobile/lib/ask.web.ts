import { useOpenQuestion, type Question } from '@/lib/question';

export const ask = <Answer extends string>(
  question: Question<Answer>
): Promise<Answer | undefined> =>
  new Promise((resolve) => {
    const onAnswer = (answer: string | undefined): void => {
      useOpenQuestion.setState({ open: undefined });
      resolve(answer as Answer | undefined);
    };

    useOpenQuestion.getState().open?.onAnswer(undefined);
    useOpenQuestion.setState({ open: { ...question, onAnswer } });
  });
