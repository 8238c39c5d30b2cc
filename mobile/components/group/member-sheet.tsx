import { groupRights } from '@pachinko-ledger/core/rules/rights';
import type { Group, Member } from '@pachinko-ledger/core/schemas/api/groups';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

import { callOrReport, confirmThenCall } from '@/hooks/server-action';
import { assignRole, removeMember, transferGroup } from '@/hooks/use-group-actions';

interface MemberSheetProps {
  group: Group;
  member: Member;
  onClose: () => void;
}

/** What an owner can do with a member. */
const MemberSheet = ({ group, member, onClose }: MemberSheetProps): ReactElement => {
  const { t } = useTranslation();

  const rights = groupRights(group);
  const adminDenial = rights.denial('assignAdmins');
  const isAdmin = member.role === 'admin';

  const handleRole = (): Promise<boolean> =>
    callOrReport(() =>
      assignRole(group.id, member.id, { role: isAdmin ? 'member' : 'admin' }).then(onClose)
    );

  const confirm = (action: 'transfer' | 'remove', call: typeof removeMember): Promise<boolean> =>
    confirmThenCall(
      {
        title: t(`group.member.${action}Title`, { name: member.displayName }),
        message: t(`group.member.${action}Message`),
        label: t(`group.member.${action}`),
      },
      () => call(group.id, member.id).then(onClose)
    );

  return (
    <Sheet title={member.displayName} onClose={onClose}>
      <ScrollBody>
        <Button
          variant="outline"
          label={t(isAdmin ? 'group.member.makeMember' : 'group.member.makeAdmin')}
          isDisabled={adminDenial !== undefined}
          onPress={handleRole}
          testID="toggle-admin"
        />
        {adminDenial && <Text variant="caption">{t(`account.failure.${adminDenial}`)}</Text>}
        <Button
          variant="outline"
          label={t('group.member.transfer')}
          onPress={() => confirm('transfer', transferGroup)}
          testID="transfer-group"
        />
        <Button
          variant="destructive"
          label={t('group.member.remove')}
          isDisabled={!rights.can('removeMember')}
          onPress={() => confirm('remove', removeMember)}
          testID="remove-member"
        />
      </ScrollBody>
    </Sheet>
  );
};

export default MemberSheet;
