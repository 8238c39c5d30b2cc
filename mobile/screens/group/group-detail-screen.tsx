import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import GroupMonth from '@/components/group/group-month';
import GroupSettingsSheet from '@/components/group/group-settings-sheet';
import GroupStanding from '@/components/group/group-standing';
import MissingGroup from '@/components/group/missing-group';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';

import { useGroupsRefresh } from '@/hooks/use-group-actions';
import { useJoinedGroup } from '@/hooks/use-groups';

import type { StackProps } from '@/navigation/routes';

const GroupDetailScreen = ({ route, navigation }: StackProps<'GroupDetail'>): ReactElement => {
  useGroupsRefresh();
  const { t } = useTranslation();
  const group = useJoinedGroup(route.params.groupId);
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);

  if (!group) return <MissingGroup />;
  return (
    <Screen
      title={group.name}
      leave="back"
      actions={
        <IconButton
          icon="settings-outline"
          label={t('group.settings')}
          onPress={() => setIsSettingsOpen(true)}
          testID="group-settings"
        />
      }>
      <ScrollBody isFlush>
        <GroupStanding group={group} />
        <GroupMonth group={group} />
      </ScrollBody>
      {isSettingsOpen && (
        <GroupSettingsSheet
          group={group}
          onClose={() => setIsSettingsOpen(false)}
          onGone={() => navigation.popTo('Tabs', { screen: 'Groups' })}
        />
      )}
    </Screen>
  );
};

export default GroupDetailScreen;
