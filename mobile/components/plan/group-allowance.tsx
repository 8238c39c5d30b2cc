import { RAISED_GROUP_LIMIT } from '@pachinko-ledger/core/rules/plans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

import { useJoinedGroups } from '@/hooks/use-groups';

/** How many groups the player is in, and what to do when there is no room for another. */
const GroupAllowance = ({ limit }: { limit: number }): ReactElement => {
  const { t } = useTranslation();
  const joined = useJoinedGroups().length;

  const atLimit = limit < RAISED_GROUP_LIMIT ? 'plan.atLimit' : 'plan.atHighestLimit';

  return (
    <View className="gap-1" testID="group-allowance">
      <Text variant="strong">{t('plan.groups', { joined, limit })}</Text>
      {joined >= limit && (
        <Text variant="note">{t(joined > limit ? 'plan.overLimit' : atLimit, { limit })}</Text>
      )}
    </View>
  );
};

export default GroupAllowance;
