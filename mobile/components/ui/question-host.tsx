import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';

import { useOpenQuestion } from '@/lib/question';

/** Draws `ask` on the web, where `Alert.alert` does nothing. */
export const QuestionHost = (): ReactElement | null => {
  const { open } = useOpenQuestion();

  if (!open) return null;
  const handleCancel = (): void => open.onAnswer(undefined);

  return (
    <Dialog title={open.title} onClose={handleCancel}>
      {open.message ? <Text>{open.message}</Text> : null}
      {open.choices.map(({ answer, label, isDestructive }) => (
        <Button
          key={answer}
          variant={isDestructive ? 'destructive' : 'filled'}
          label={label}
          onPress={() => open.onAnswer(answer)}
          testID={`answer-${answer}`}
        />
      ))}
      <Button
        variant="plain"
        label={open.cancelLabel}
        onPress={handleCancel}
        testID="answer-cancel"
      />
    </Dialog>
  );
};
