import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import FeedRow from '@/components/group/feed-row';
import QueryGate from '@/components/group/query-gate';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/states';

import { useFeed } from '@/hooks/use-group-records';
import { useLedgerState } from '@/hooks/use-ledger';

const FeedList = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sessions = useLedgerState(({ ledger }) => ledger.sessions);
  const feed = useFeed();

  const openerOf = (id: string): (() => void) | undefined =>
    sessions.has(id) ? () => navigation.navigate('SessionEditor', { id }) : undefined;

  return (
    <QueryGate query={feed}>
      {(entries) => (
        <FlatList
          data={entries}
          keyExtractor={({ id }) => String(id)}
          renderItem={({ item }) => <FeedRow entry={item} onPress={openerOf(item.sessionId)} />}
          contentContainerClassName="grow"
          ListEmptyComponent={<EmptyState message={t('group.feed.empty')} />}
          ListFooterComponent={
            feed.hasNextPage ? (
              <Button
                variant="plain"
                label={t('group.more')}
                isBusy={feed.isFetchingNextPage}
                onPress={feed.fetchNextPage}
              />
            ) : null
          }
        />
      )}
    </QueryGate>
  );
};

export default FeedList;
