import { Alert } from 'react-native';

import type { Question } from '@/lib/question';

/** Resolves to the chosen answer, or undefined on Cancel. */
export const ask = <Answer extends string>(
  question: Question<Answer>
): Promise<Answer | undefined> =>
  new Promise((resolve) =>
    Alert.alert(
      question.title,
      question.message,
      [
        { text: question.cancelLabel, style: 'cancel', onPress: () => resolve(undefined) },
        ...question.choices.map(({ answer, label, isDestructive }) => ({
          text: label,
          style: isDestructive ? ('destructive' as const) : ('default' as const),
          onPress: () => resolve(answer),
        })),
      ],
      { cancelable: true, onDismiss: () => resolve(undefined) }
    )
  );
