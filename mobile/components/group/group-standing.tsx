import { localDay } from '@pachinko-ledger/core/rules/calendar';
import { entitlementsFor } from '@pachinko-ledger/core/rules/plans';
import { groupRights } from '@pachinko-ledger/core/rules/rights';
import type { Group } from '@pachinko-ledger/core/schemas/api/groups';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import InviteButton from '@/components/group/invite-button';
import { describeWhoEdits } from '@/components/group/who-edits';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';

import { useAccount } from '@/hooks/use-account';

import { useFormats } from '@/i18n/formats';

const LAPSE_WARNING_MS = 7 * 86_400_000;

/** What the player may do in a group, and why. */
const GroupStanding = ({ group }: { group: Group }): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const { entitlements, clockOffsetMs } = useAccount();
  const [openedAt] = useState(Date.now);

  const planEnds = entitlementsFor(entitlements, 'permGroup').map(({ expiresAt }) =>
    Date.parse(expiresAt)
  );
  const planEnd = Math.max(...planEnds);
  const isLapsing =
    group.role === 'owner' &&
    group.mode === 'standard' &&
    planEnds.length > 0 &&
    planEnd - openedAt - clockOffsetMs < LAPSE_WARNING_MS;

  const plansButton = (
    <Button
      variant="outline"
      size="small"
      label={t('group.seePlans')}
      onPress={() => navigation.navigate('Plans')}
      testID="group-see-plans"
    />
  );

  return (
    <View className="gap-2 px-4 pb-2">
      <Text variant="caption" testID="who-edits">
        {describeWhoEdits(t, group)}
      </Text>
      {group.isReadOnly && (
        <Notice message={t('group.readOnlyWhy')} testID="group-read-only">
          {plansButton}
        </Notice>
      )}
      {isLapsing && (
        <Notice
          message={t('group.lapse', { date: formats.shortDate(localDay(new Date(planEnd))) })}
          testID="group-lapse">
          {plansButton}
        </Notice>
      )}
      {groupRights(group).can('issueCode') && <InviteButton group={group} />}
    </View>
  );
};

export default GroupStanding;
