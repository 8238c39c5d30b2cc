import { LIMITS } from '@pachinko-ledger/core/rules/limits';
import { importMemo, type ImportMode } from '@pachinko-ledger/core/rules/public-memo';
import { SERVER_LIMITS } from '@pachinko-ledger/core/rules/server-limits';
import type { Template } from '@pachinko-ledger/core/schemas/api/templates';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import MemoPreview from '@/components/memo/memo-preview';
import { Button } from '@/components/ui/button';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

import { confirmThenCall } from '@/hooks/server-action';
import { useAccountId } from '@/hooks/use-account';
import { useMachineSetup } from '@/hooks/use-machine-setup';
import { reportMemo, saveMemo, type MemoMachine } from '@/hooks/use-public-memos';
import { useStateName } from '@/hooks/use-state-name';

import { ask } from '@/lib/ask';
import { newId } from '@/lib/ids';
import { showToast } from '@/lib/toast';

interface MemoSheetProps {
  machine: MemoMachine;
  memo: Template;
  onImported: () => void;
  onClose: () => void;
}

/** Previews a public memo, and imports or reports it. */
const MemoSheet = ({ machine, memo, onImported, onClose }: MemoSheetProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stateName = useStateName();
  const isSignedIn = useAccountId() !== undefined;
  const own = useMachineSetup(machine, machine.gameType);
  const saving = useMutation({ mutationFn: (mode: ImportMode) => saveMemo(machine, memo, mode) });

  const canAdd = importMemo(own, memo, 'add', newId).isWithinLimits;

  const handleImport = async (mode: ImportMode): Promise<void> => {
    if (!(await saving.mutateAsync(mode))) return;
    showToast(t('memo.imported'));
    onImported();
  };

  const handleReplace = async (): Promise<void> => {
    const { dropped } = importMemo(own, memo, 'replace', newId);
    const names = [
      ...[...dropped.buttons, ...dropped.combinedRates].map(({ name }) => name),
      ...dropped.states.map(stateName),
      ...dropped.memoFields.map(({ label }) => label),
    ].join(t('machine.nameSeparator'));
    const answer = await ask({
      title: t('memo.replaceTitle'),
      message: `${t(names ? 'memo.replaceDrops' : 'memo.replaceKeeps', { names })}\n${t('machine.keepsPast')}`,
      choices: [{ answer: 'replace', label: t('machine.copy.confirm'), isDestructive: true }],
      cancelLabel: t('common.cancel'),
    });

    if (answer) await handleImport('replace');
  };

  const handleSignIn = (): void => {
    onClose();
    navigation.navigate('SignIn');
  };

  const handleReport = async (): Promise<void> => {
    const question = {
      title: t('memo.reportTitle'),
      message: t('memo.reportMessage', { reports: SERVER_LIMITS.reportsToHide }),
      label: t('memo.report'),
    };

    if (!(await confirmThenCall(question, () => reportMemo(memo.id)))) return;
    showToast(t('memo.reported'));
    onClose();
  };

  const footer = (
    <>
      <Text variant="caption" testID="import-hint">
        {canAdd ? t('memo.addHint') : t('memo.noRoom', { replace: LIMITS })}
      </Text>
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          label={t('machine.copy.confirm')}
          isDisabled={saving.isPending}
          onPress={handleReplace}
          className="flex-1"
          testID="memo-replace"
        />
        <Button
          label={t('memo.add')}
          isDisabled={!canAdd || saving.isPending}
          onPress={() => handleImport('add')}
          className="flex-1"
          testID="memo-add"
        />
      </View>
    </>
  );

  return (
    <Sheet title={t('memo.importTitle')} onClose={onClose} footer={footer}>
      <ScrollBody isFlush>
        <MemoPreview content={memo} />
        {!memo.isMine && (
          <Button
            variant="plain"
            icon="flag-outline"
            label={t(
              memo.isReported
                ? 'memo.mark.isReported'
                : isSignedIn
                  ? 'memo.report'
                  : 'memo.signInToReport'
            )}
            isDisabled={memo.isReported}
            onPress={isSignedIn ? handleReport : handleSignIn}
            className="mt-2"
            testID="memo-report"
          />
        )}
      </ScrollBody>
    </Sheet>
  );
};

export default MemoSheet;
