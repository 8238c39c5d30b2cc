import { forecastsIn, memoOf } from '@pachinko-ledger/core/rules/public-memo';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import SignInPrompt from '@/components/account/sign-in-prompt';
import { describeMemo } from '@/components/memo/memo-facts';
import MemoPreview from '@/components/memo/memo-preview';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Text } from '@/components/ui/text';

import { callOrReport, confirmThenCall } from '@/hooks/server-action';
import { useAccountId } from '@/hooks/use-account';
import { useMachineSetup } from '@/hooks/use-machine-setup';
import {
  publishMemo,
  unpublishMemo,
  usePublicMemos,
  type MemoMachine,
} from '@/hooks/use-public-memos';

import { describeApiFailure } from '@/i18n/api-failure';
import { useFormats } from '@/i18n/formats';

import { showToast } from '@/lib/toast';

const MemoPublisher = ({ machine }: { machine: MemoMachine }): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();
  const [isSending, setIsSending] = useState(false);
  const isSignedIn = useAccountId() !== undefined;
  const content = memoOf(useMachineSetup(machine, machine.gameType));
  const memos = usePublicMemos(machine.id);

  const published = memos.data?.find(({ isMine }) => isMine);
  const forecasts = forecastsIn(content).join(t('machine.nameSeparator'));
  const isEmpty = content.buttons.length + content.memoFields.length === 0;

  const handlePublish = async (): Promise<void> => {
    setIsSending(true);
    if (await callOrReport(() => publishMemo(machine.id, content))) showToast(t('memo.sent'));
    setIsSending(false);
  };

  const handleUnpublish = async (id: string): Promise<void> => {
    const question = {
      title: t('memo.unpublishTitle'),
      message: t('memo.unpublishMessage'),
      label: t('memo.unpublish'),
    };

    if (await confirmThenCall(question, () => unpublishMemo(id))) showToast(t('memo.unpublished'));
  };

  const footer = isSignedIn ? (
    <Button
      label={t(published ? 'memo.update' : 'memo.publish')}
      isBusy={isSending}
      isDisabled={isEmpty || forecasts !== ''}
      onPress={handlePublish}
      testID="memo-publish"
    />
  ) : (
    <SignInPrompt why={t('memo.signInToPublish')} />
  );

  return (
    <Screen title={t('machine.publishMemo')} leave="back" footer={footer}>
      <ScrollBody isFlush>
        <View className="gap-3 px-4 pb-3">
          <Text variant="strong">{machine.name}</Text>
          {isEmpty && <Notice tone="error" message={t('memo.empty')} />}
          {forecasts !== '' && (
            <Notice
              tone="error"
              message={t('memo.recordOnly', { names: forecasts })}
              testID="memo-refused"
            />
          )}
          {isSignedIn && memos.isError && (
            <Notice tone="error" message={describeApiFailure(t, memos.error)}>
              <Button
                variant="outline"
                size="small"
                label={t('common.retry')}
                isBusy={memos.isFetching}
                onPress={memos.refetch}
                testID="retry"
              />
            </Notice>
          )}
          {published && (
            <Notice
              message={`${t(published.isHidden ? 'memo.hidden' : 'memo.published')}\n${describeMemo(t, formats, published)}`}
              testID="memo-status">
              <Button
                variant="outline"
                size="small"
                label={t('memo.unpublish')}
                isDisabled={isSending}
                onPress={() => handleUnpublish(published.id)}
                testID="memo-unpublish"
              />
            </Notice>
          )}
          <Text variant="note">{t('memo.whatIsSent')}</Text>
        </View>
        <MemoPreview content={content} />
      </ScrollBody>
    </Screen>
  );
};

export default MemoPublisher;
