import { zodResolver } from '@hookform/resolvers/zod';
import { cornerKey } from '@pachinko-ledger/core/rules/corner';
import { LedgerRefusal, type Shortfall } from '@pachinko-ledger/core/rules/refusal';
import type { Play } from '@pachinko-ledger/core/schemas/session';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AmountFields from '@/components/session/amount-fields';
import DetailFields from '@/components/session/detail-fields';
import LiveSummary from '@/components/session/live-summary';
import MemoFields from '@/components/session/memo-fields';
import PlaceFields from '@/components/session/place-fields';
import StoredFields, { type CardHolder } from '@/components/session/stored-fields';
import TallyField from '@/components/session/tally-field';
import StoredEntryDialog from '@/components/store/stored-entry-dialog';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';

import { useLeaveGuard } from '@/hooks/use-leave-guard';

import { sessionFormSchema, valuesOf } from '@/forms/session-schema';

import { describeFailure } from '@/i18n/failure';

import { showToast } from '@/lib/toast';

/** Resolves to what leaves the screen, or to nothing if the player cancelled. Rejects on failure. */
export type FormAction<Input> = (input: Input) => Promise<(() => void) | undefined>;

interface SessionFormProps {
  title: string;
  play: Play;
  isNew?: boolean;
  cardHolder: CardHolder;
  onSave: FormAction<Play>;
  onMove?: FormAction<Play>;
  onCountAgain?: FormAction<Play>;
  onDelete?: FormAction<void>;
  /** Words a failure that is not the ledger's own, such as the server's. */
  describeError?: (error: unknown) => string;
  /** Extra sections, and whether they hold unsaved changes. */
  children?: ReactNode;
  isExtraDirty?: boolean;
}

/** The whole editor screen, for the player's own session or a group's record. */
const SessionForm = ({
  title,
  play,
  isNew = false,
  cardHolder,
  onSave,
  onMove,
  onCountAgain,
  onDelete,
  describeError,
  children,
  isExtraDirty = false,
}: SessionFormProps): ReactElement => {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<{ message?: string; shortfall?: Shortfall }>({});
  const [isCorrecting, setIsCorrecting] = useState(false);
  const isBusy = useRef(false);
  const resolver = useMemo(() => zodResolver(sessionFormSchema(t)), [t]);
  const { control, formState, handleSubmit, setError, clearErrors } = useForm({
    defaultValues: valuesOf(play),
    resolver,
  });
  const releaseGuard = useLeaveGuard(formState.isDirty || isExtraDirty);

  const hasCarried = play.carriedIn + play.carriedOut > 0;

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

  const handleCorrected = (): void => {
    setIsCorrecting(false);
    setFailure({});
    clearErrors(['investStored', 'deposit']);
  };

  const footer = (
    <>
      {failure.message && <Notice tone="error" message={failure.message} testID="save-failure" />}
      {failure.shortfall && (
        <Button
          variant="soft"
          size="small"
          label={t('editor.correctBalance')}
          onPress={() => setIsCorrecting(true)}
          testID="correct-balance"
        />
      )}
      <LiveSummary control={control} />
      <View className="flex-row gap-2">
        {onMove && (
          <Button
            variant="outline"
            label={t('editor.move')}
            accessibilityLabel={t('editor.moveLabel')}
            onPress={() => submitTo(onMove)}
            testID="move-session"
          />
        )}
        <Button
          label={t('common.save')}
          onPress={() => submitTo(onSave)}
          className="flex-1"
          testID="save-session"
        />
      </View>
    </>
  );

  return (
    <Screen
      title={title}
      leave="close"
      actions={
        onDelete && (
          <IconButton
            icon="trash-outline"
            label={t('common.delete')}
            onPress={() => run(onDelete, undefined)}
            testID="delete-session"
          />
        )
      }
      footer={footer}>
      <ScrollBody>
        <PlaceFields control={control} isNew={isNew} />
        <AmountFields control={control} hasCarried={hasCarried} />
        <MemoFields control={control} />
        {play.tally && <TallyField control={control} />}
        {onCountAgain && (
          <Button
            variant="soft"
            icon="grid-outline"
            label={t('editor.countAgain')}
            onPress={() => submitTo(onCountAgain)}
            testID="count-again"
          />
        )}
        {children}
        <View>
          <StoredFields control={control} holder={cardHolder} />
          <DetailFields control={control} hasCarried={!hasCarried} />
        </View>
      </ScrollBody>
      {isCorrecting && failure.shortfall && (
        <StoredEntryDialog
          card={failure.shortfall}
          action="setBalance"
          onSaved={handleCorrected}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </Screen>
  );
};

export default SessionForm;
