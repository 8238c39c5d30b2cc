import type { Template } from '@pachinko-ledger/core/schemas/api/templates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import MemoRow from '@/components/memo/memo-row';
import MemoSheet from '@/components/memo/memo-sheet';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';

import { usePublicMemos, type MemoMachine } from '@/hooks/use-public-memos';

import { describeApiFailure } from '@/i18n/api-failure';

interface MemoBrowserProps {
  machine: MemoMachine;
  onPublish: () => void;
  onImported: () => void;
}

const MemoBrowser = ({ machine, onPublish, onImported }: MemoBrowserProps): ReactElement => {
  const { t } = useTranslation();
  // A copy, so that a refetch cannot change a memo between its preview and its import.
  const [open, setOpen] = useState<Template>();
  const memos = usePublicMemos(machine.id);

  const handleImported = (): void => {
    setOpen(undefined);
    onImported();
  };

  const renderEnd = (): ReactElement | null => {
    if (memos.isFetching) return <LoadingState />;
    if (memos.isError) {
      const retry = memos.isFetchNextPageError ? memos.fetchNextPage : memos.refetch;

      return <ErrorState message={describeApiFailure(t, memos.error)} onRetry={() => retry()} />;
    }
    if (memos.data?.length === 0) {
      return (
        <EmptyState message={t('memo.none')}>
          <Button
            label={t('machine.publishMemo')}
            onPress={onPublish}
            testID="publish-first-memo"
          />
        </EmptyState>
      );
    }
    return memos.hasNextPage ? (
      <Button
        variant="outline"
        label={t('memo.more')}
        onPress={memos.fetchNextPage}
        className="m-4"
        testID="more-memos"
      />
    ) : null;
  };

  return (
    <Screen title={t('memo.browseTitle')} leave="back">
      <Text variant="strong" numberOfLines={2} className="border-b border-border px-4 pb-3">
        {machine.name}
      </Text>
      <FlatList
        data={memos.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <MemoRow memo={item} onPress={() => setOpen(item)} />}
        ListFooterComponent={renderEnd()}
        contentContainerClassName="pb-8"
      />
      {open && (
        <MemoSheet
          machine={machine}
          memo={open}
          onImported={handleImported}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Screen>
  );
};

export default MemoBrowser;
