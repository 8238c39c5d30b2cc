import { monthOf } from '@pachinko-ledger/core/rules/calendar';
import type { JointPlay } from '@pachinko-ledger/core/schemas/api/joint-plays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import QueryGate from '@/components/group/query-gate';
import SplitTable from '@/components/group/split-table';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

import { confirmThenCall } from '@/hooks/server-action';
import { useAccountId } from '@/hooks/use-account';
import { removeJointPlay, useGroupJointPlays } from '@/hooks/use-group-records';

const DayJointPlays = ({ groupId, day }: { groupId: string; day: string }): ReactElement => {
  const { t } = useTranslation();
  const accountId = useAccountId();
  const jointPlays = useGroupJointPlays(groupId, monthOf(day));

  const handleRemove = (jointPlay: JointPlay): Promise<boolean> =>
    confirmThenCall(
      {
        title: t('group.joint.removeTitle'),
        message: t('group.joint.removeMessage'),
        label: t('common.delete'),
      },
      () => removeJointPlay(jointPlay)
    );

  const renderJointPlay = (jointPlay: JointPlay): ReactElement => (
    <View key={jointPlay.id} className="gap-1 px-4 py-3">
      <Text variant="label">{t('group.joint.title')}</Text>
      <SplitTable {...jointPlay} />
      {jointPlay.starterId === accountId && (
        <Button
          variant="plain"
          size="small"
          label={t('group.joint.remove')}
          onPress={() => handleRemove(jointPlay)}
          testID="remove-joint-play"
        />
      )}
    </View>
  );

  return (
    <QueryGate query={jointPlays}>
      {(all) => <>{all.filter(({ date }) => date === day).map(renderJointPlay)}</>}
    </QueryGate>
  );
};

export default DayJointPlays;
