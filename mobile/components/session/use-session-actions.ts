import { cornerKey } from '@pachinko-ledger/core/rules/corner';
import { LedgerRefusal, type Shortfall } from '@pachinko-ledger/core/rules/refusal';
import type { Play } from '@pachinko-ledger/core/schemas/session';
import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SessionValues } from '@/forms/session-schema';

import { describeFailure } from '@/i18n/failure';

import { showToast } from '@/lib/toast';

/** Resolves to what leaves the screen, or to nothing if the player cancelled. Rejects on failure. */
export type FormAction<Input> = (input: Input) => Promise<(() => void) | undefined>;

interface SessionActions {
  /** What is not shown at a field, and the card to correct. */
  failure: { message?: string; shortfall?: Shortfall };
  run: <Input extends Play | void>(action: FormAction<Input>, input: Input) => Promise<void>;
  submitTo: (action: FormAction<Play>) => Promise<void>;
  clearFailure: () => void;
}

/** Runs the editor's actions one at a time, and shows why one failed. */
export const useSessionActions = (
  { handleSubmit, setError, clearErrors }: UseFormReturn<SessionValues, unknown, Play>,
  releaseGuard: () => void,
  describeError?: (error: unknown) => string
): SessionActions => {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<SessionActions['failure']>({});
  const isBusy = useRef(false);

  const showFailure = (error: unknown, typed: Play | void): void => {
    const message = describeError?.(error) ?? describeFailure(t, error);
    const reason = error instanceof LedgerRefusal ? error.reason : undefined;
    const shortfall = reason?.code === 'storedShort' ? reason : undefined;
    const isAboutThisCard =
      typed &&
      (reason?.code === 'storedNeedsStore' ||
        (shortfall?.storeId === typed.store?.id && shortfall?.cornerKey === cornerKey(typed)));

    if (isAboutThisCard) {
      setError(
        typed.investStored > 0 ? 'investStored' : 'deposit',
        { message },
        { shouldFocus: true }
      );
    }
    setFailure({ message: isAboutThisCard ? undefined : message, shortfall });
  };

  const run = async <Input extends Play | void>(
    action: FormAction<Input>,
    input: Input
  ): Promise<void> => {
    // Stays set once the action is done, as the screen is then on its way out.
    if (isBusy.current) return;
    isBusy.current = true;
    try {
      const leave = await action(input);

      isBusy.current = leave !== undefined;
      if (leave) releaseGuard();
      leave?.();
    } catch (error) {
      isBusy.current = false;
      showFailure(error, input);
    }
  };

  const submitTo = (action: FormAction<Play>): Promise<void> =>
    handleSubmit(
      (typed) => run(action, typed),
      () => showToast(t('editor.checkFields'), 'error')
    )();

  const clearFailure = (): void => {
    setFailure({});
    clearErrors(['investStored', 'deposit']);
  };

  return { failure, run, submitTo, clearFailure };
};
