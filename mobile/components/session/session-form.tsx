import { zodResolver } from '@hookform/resolvers/zod';
import { carriesEverything } from '@pachinko-ledger/core/rules/session-start';
import type { Play } from '@pachinko-ledger/core/schemas/session';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AmountFields from '@/components/session/amount-fields';
import CarryAlong from '@/components/session/carry-along';
import DetailFields from '@/components/session/detail-fields';
import LiveSummary from '@/components/session/live-summary';
import MemoFields from '@/components/session/memo-fields';
import PlaceFields from '@/components/session/place-fields';
import StoredFields, { type CardHolder } from '@/components/session/stored-fields';
import TallyField from '@/components/session/tally-field';
import { useSessionActions, type FormAction } from '@/components/session/use-session-actions';
import StoredEntryDialog from '@/components/store/stored-entry-dialog';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';

import { useLeaveGuard } from '@/hooks/use-leave-guard';

import { sessionFormSchema, valuesOf, type SessionControl } from '@/forms/session-schema';

interface SessionFormProps {
  title: string;
  /** With an id where it is the player's own session. */
  play: Play & { id?: string };
  isNew?: boolean;
  /** Opened by "Next machine". */
  isMovedTo?: boolean;
  /** False only where it is known that no session took the units carried out. */
  hasNext?: boolean;
  /** While a tap log runs, the games are the counter's. */
  isCounting?: boolean;
  cardHolder: CardHolder;
  onSave: FormAction<Play>;
  onMove?: FormAction<Play>;
  onCount?: FormAction<Play>;
  onDelete?: FormAction<void>;
  /** Words a failure that is not the ledger's own, such as the server's. */
  describeError?: (error: unknown) => string;
  renderLead?: (control: SessionControl) => ReactNode;
  /** Extra sections, and whether they hold unsaved changes. */
  renderExtra?: (control: SessionControl) => ReactNode;
  isExtraDirty?: boolean;
}

/** The whole editor screen, for the player's own session or a group's record. */
const SessionForm = ({
  title,
  play,
  isNew = false,
  isMovedTo = false,
  hasNext = true,
  isCounting = false,
  cardHolder,
  onSave,
  onMove,
  onCount,
  onDelete,
  describeError,
  renderLead,
  renderExtra,
  isExtraDirty = false,
}: SessionFormProps): ReactElement => {
  const { t } = useTranslation();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const resolver = useMemo(() => zodResolver(sessionFormSchema(t)), [t]);
  const form = useForm({ defaultValues: valuesOf(play), resolver });
  const { control, formState } = form;
  const releaseGuard = useLeaveGuard(formState.isDirty || isExtraDirty);
  const { failure, run, submitTo, clearFailure } = useSessionActions(
    form,
    releaseGuard,
    describeError
  );

  const hasCarried = play.carriedIn + play.carriedOut > 0;

  const handleCorrected = (): void => {
    setIsCorrecting(false);
    clearFailure();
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
            // The second half of a double tap would record the carried units as lost.
            isDisabled={isMovedTo && !formState.isDirty}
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
        {renderLead?.(control)}
        <PlaceFields control={control} isNew={isNew} />
        <AmountFields control={control} hasCarried={hasCarried} />
        {carriesEverything(play) && <CarryAlong control={control} saved={play} hasNext={hasNext} />}
        <StoredFields control={control} holder={cardHolder} sessionId={play.id} />
        <MemoFields control={control} />
        {play.tally && <TallyField control={control} />}
        {onCount && (
          <Button
            variant="soft"
            icon="grid-outline"
            label={t(isMovedTo ? 'editor.countHere' : 'editor.countAgain')}
            onPress={() => submitTo(onCount)}
            testID="count-again"
          />
        )}
        {renderExtra?.(control)}
        <DetailFields control={control} hasCarried={!hasCarried} isCounting={isCounting} />
      </ScrollBody>
      {isCorrecting && failure.shortfall && (
        <StoredEntryDialog
          card={failure.shortfall}
          action="setBalance"
          isBeforeEdit
          onSaved={handleCorrected}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </Screen>
  );
};

export default SessionForm;
