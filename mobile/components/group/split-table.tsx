import type { JointPlay } from '@pachinko-ledger/core/schemas/api/joint-plays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import SignedAmount from '@/components/money/signed-amount';
import { Text } from '@/components/ui/text';

import { useFormats } from '@/i18n/formats';

type Split = Pick<JointPlay, 'totalYen' | 'participants'>;

/** Each participant's split, with their own result and the difference. */
const SplitTable = ({ totalYen, participants }: Split): ReactElement => {
  const { t } = useTranslation();
  const { signedYen } = useFormats();

  return (
    <View className="gap-2 rounded-lg border border-border bg-card p-3" testID="split-table">
      <View className="flex-row items-center gap-2 border-b border-border pb-2">
        <Text variant="label">{t('group.joint.total')}</Text>
        <SignedAmount value={totalYen} className="flex-1" testID="joint-total" />
        <Text variant="label">{t('group.joint.split')}</Text>
      </View>
      {participants.map(({ id, displayName, sessionIds, ownYen, splitYen, differenceYen }) => (
        <View key={id} testID="split-row">
          <View className="flex-row items-center gap-3">
            <Text numberOfLines={1} className="flex-1 font-medium">
              {displayName}
            </Text>
            <SignedAmount value={splitYen} testID="split-amount" />
          </View>
          <View className="flex-row flex-wrap gap-x-3">
            <Text variant="caption">
              {sessionIds.length > 0
                ? `${t('group.joint.own')} ${signedYen(ownYen)}`
                : t('group.joint.waiting')}
            </Text>
            <Text variant="caption">{`${t('group.joint.difference')} ${signedYen(differenceYen)}`}</Text>
          </View>
        </View>
      ))}
      <Text variant="caption">{t('group.joint.recordOnly')}</Text>
    </View>
  );
};

export default SplitTable;
