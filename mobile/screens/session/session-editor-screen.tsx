import { unitsLeftToCarry } from '@pachinko-ledger/core/rules/session-start';
import type { Play } from '@pachinko-ledger/core/schemas/session';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import MoveNotice from '@/components/session/move-notice';
import SessionForm from '@/components/session/session-form';
import UnfinishedMoveNotice from '@/components/session/unfinished-move-notice';
import type { FormAction } from '@/components/session/use-session-actions';
import ShareFields from '@/components/share/share-fields';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';

import { useSessionEditor } from '@/hooks/use-session-editor';
import { useShareChoice } from '@/hooks/use-share-choice';

import type { SessionControl } from '@/forms/session-schema';

import type { StackProps } from '@/navigation/routes';

import { showToast } from '@/lib/toast';

const SessionEditorScreen = ({ navigation, route }: StackProps<'SessionEditor'>): ReactElement => {
  const { t } = useTranslation();
  const { opened, isNew, save, remove } = useSessionEditor(route.params);

  const isFinishing = Boolean(route.params.isFinishing && opened?.isInProgress && !opened.logId);
  const staysInProgress = opened?.isInProgress && !isFinishing;
  // A session in progress is in no group, so its destinations are chosen when it is finished.
  const shares = useShareChoice(staysInProgress ? undefined : opened, isNew || isFinishing);

  if (!opened) {
    return (
      <Screen title={t('editor.editTitle')} leave="back">
        <EmptyState message={t('editor.gone')} />
      </Screen>
    );
  }

  const isMovedTo = isNew && opened.previousId !== undefined;
  const title = isMovedTo ? 'move' : isNew ? 'newTitle' : isFinishing ? 'finishTitle' : 'editTitle';

  const openNextMachine = (previousId: string): void =>
    navigation.replace('SessionEditor', { ...route.params, id: 'new', previousId });

  const saveThen = async (
    play: Play,
    leave: () => void,
    isResumed = false
  ): ReturnType<FormAction<Play>> => {
    if (shares.hasTooFewParticipants) return void showToast(t('group.joint.tooFew'), 'error');

    const isSaved = await save((present) => ({
      ...play,
      ...shares.fieldsFor(present, isResumed),
      // Where a tap log runs or ran, the counts are the counter's and the form never held them.
      ...((present.logId ?? opened.logId) && { tally: present.tally, games: present.games }),
      ...(isFinishing && !present.logId && { isInProgress: undefined }),
    }));
    if (!isSaved) return undefined;

    showToast(t('common.saved'));
    return leave;
  };

  const handleSave: FormAction<Play> = (play) =>
    saveThen(play, () =>
      route.params.isFinishing
        ? navigation.popTo('Tabs', { screen: 'Ledger' })
        : navigation.goBack()
    );

  const handleMove: FormAction<Play> = (play) =>
    saveThen({ ...play, carriedOut: unitsLeftToCarry(play) }, () => openNextMachine(opened.id));

  const handleCount: FormAction<Play> = (play) =>
    saveThen(
      play,
      () => navigation.popTo('Tabs', { screen: 'Count', params: { sessionId: opened.id } }),
      true
    );

  const handleDelete: FormAction<void> = async () => {
    if (!(await remove())) return undefined;
    showToast(t('editor.deleted'));
    return navigation.goBack;
  };

  const renderLead = (control: SessionControl): ReactNode =>
    isMovedTo ? (
      <MoveNotice control={control} session={opened} />
    ) : (
      isNew && <UnfinishedMoveNotice onContinue={openNextMachine} />
    );

  return (
    <SessionForm
      title={t(`editor.${title}`)}
      play={opened.logId ? { ...opened, tally: undefined } : opened}
      isNew={isNew || opened.isInProgress}
      isMovedTo={isMovedTo}
      hasNext={opened.nextId !== undefined}
      isCounting={opened.logId !== undefined}
      cardHolder={opened.isOutsideStored ? 'none' : 'player'}
      onSave={handleSave}
      onMove={opened.nextId || staysInProgress ? undefined : handleMove}
      onCount={isMovedTo || (opened.tally && !opened.isInProgress) ? handleCount : undefined}
      onDelete={isNew ? undefined : handleDelete}
      renderLead={renderLead}
      renderExtra={(control) => (
        <ShareFields editor={shares} control={control} sessionId={opened.id} />
      )}
      isExtraDirty={shares.isDirty}
    />
  );
};

export default SessionEditorScreen;
