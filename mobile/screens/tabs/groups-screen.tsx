import { groupRights } from '@pachinko-ledger/core/rules/rights';
import type { Group } from '@pachinko-ledger/core/schemas/api/groups';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import AdBanner from '@/components/ad/ad-banner';
import EnterGroupSheet from '@/components/group/enter-group-sheet';
import SignedOutState from '@/components/group/signed-out-state';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { EmptyState, LoadingState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';

import { useAccount } from '@/hooks/use-account';
import { useGroupsRefresh } from '@/hooks/use-group-actions';

import { describeApiFailure } from '@/i18n/api-failure';

import type { TabProps } from '@/navigation/routes';

const GroupsScreen = ({ navigation }: TabProps<'Groups'>): ReactElement => {
  const { t } = useTranslation();
  const { user, groups } = useAccount();
  const refresh = useGroupsRefresh();
  const [way, setWay] = useState<'create' | 'join'>();

  const renderGroup = ({ item: group }: { item: Group }): ReactElement => {
    const { mode, role } = groupRights(group);
    const count = t('group.memberCount', { count: group.memberCount });

    return (
      <ListRow
        icon={group.isReadOnly ? 'lock-closed-outline' : 'people-outline'}
        title={group.name}
        subtitle={[count, t(`group.mode.${mode}`), t(`group.role.${role}`)].join(' · ')}
        onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
        testID="group-row">
        {group.isReadOnly && (
          <Text variant="caption" className="text-destructive" testID="group-read-only-mark">
            {t('group.readOnly')}
          </Text>
        )}
      </ListRow>
    );
  };

  const failure = refresh.error && (
    <Notice message={describeApiFailure(t, refresh.error)} className="mx-4 mb-2">
      <Button variant="outline" size="small" label={t('common.retry')} onPress={refresh.mutate} />
    </Notice>
  );
  const empty = refresh.isPending ? <LoadingState /> : <EmptyState message={t('group.empty')} />;

  return (
    <Screen
      title={t('common.tabs.Groups')}
      actions={
        user && (
          <IconButton
            icon="notifications-outline"
            label={t('group.feed.title')}
            onPress={() => navigation.navigate('Feed')}
            testID="open-feed"
          />
        )
      }>
      {user ? (
        <>
          <FlatList
            data={groups}
            keyExtractor={({ id }) => id}
            renderItem={renderGroup}
            contentContainerClassName="grow"
            ListHeaderComponent={failure}
            ListEmptyComponent={failure ? null : empty}
          />
          <View className="flex-row gap-2 px-4 py-2">
            <Button
              variant="outline"
              size="small"
              label={t('group.join')}
              onPress={() => setWay('join')}
              className="flex-1"
              testID="join-group"
            />
            <Button
              size="small"
              label={t('group.create')}
              onPress={() => setWay('create')}
              className="flex-1"
              testID="create-group"
            />
          </View>
          {way && <EnterGroupSheet way={way} onClose={() => setWay(undefined)} />}
        </>
      ) : (
        <SignedOutState />
      )}
      <AdBanner />
    </Screen>
  );
};

export default GroupsScreen;
