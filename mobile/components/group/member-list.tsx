import { actingRole } from '@pachinko-ledger/core/rules/rights';
import type { GroupDetail } from '@pachinko-ledger/core/schemas/api/groups';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import MemberSheet from '@/components/group/member-sheet';
import SignedAmount from '@/components/money/signed-amount';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SectionBand } from '@/components/ui/section-band';

import { useAccountId } from '@/hooks/use-account';

interface MemberListProps {
  group: GroupDetail;
  /** The shown month's balance by member. */
  totals: ReadonlyMap<string, number>;
}

const MemberList = ({ group, totals }: MemberListProps): ReactElement => {
  const { t } = useTranslation();
  const accountId = useAccountId();
  const [openId, setOpenId] = useState<string>();

  const openMember = group.members.find(({ id }) => id === openId);

  return (
    <>
      <SectionBand title={t('group.members')} />
      {group.members.map(({ id, displayName: name, role }) => {
        const total = totals.get(id);
        const canManage = group.role === 'owner' && id !== accountId;

        return (
          <ListRow
            key={id}
            icon="person-outline"
            title={id === accountId ? t('group.you', { name }) : name}
            subtitle={t(`group.role.${actingRole(role, group.permissioned)}`)}
            trailing={
              <View className="flex-row items-center gap-2">
                {total !== undefined && <SignedAmount value={total} />}
                {canManage && <Icon name="ellipsis-horizontal" color="muted-foreground" />}
              </View>
            }
            onPress={canManage ? () => setOpenId(id) : undefined}
            testID="member-row"
          />
        );
      })}
      {openMember && (
        <MemberSheet group={group} member={openMember} onClose={() => setOpenId(undefined)} />
      )}
    </>
  );
};

export default MemberList;
