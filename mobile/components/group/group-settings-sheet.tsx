import { groupRights } from '@pachinko-ledger/core/rules/rights';
import type { Group } from '@pachinko-ledger/core/schemas/api/groups';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import GroupForm from '@/components/group/group-form';
import { Button } from '@/components/ui/button';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Sheet } from '@/components/ui/sheet';

import { confirmThenCall } from '@/hooks/server-action';
import { changeGroup, endGroup, leaveGroup } from '@/hooks/use-group-actions';

interface GroupSettingsSheetProps {
  group: Group;
  onClose: () => void;
  /** The player has left or deleted the group. */
  onGone: () => void;
}

const GroupSettingsSheet = ({ group, onClose, onGone }: GroupSettingsSheetProps): ReactElement => {
  const { t } = useTranslation();

  const { id, name, role } = group;
  const rights = groupRights(group);

  const handleLeave = (): Promise<boolean> =>
    confirmThenCall(
      {
        title: t('group.leaveTitle', { name }),
        message: t(role === 'owner' ? 'group.leaveOwnerMessage' : 'group.leaveMessage'),
        label: t('group.leave'),
      },
      () => leaveGroup(id).then(onGone)
    );

  const handleDelete = (): Promise<boolean> =>
    confirmThenCall(
      {
        title: t('group.deleteTitle', { name }),
        message: t('group.deleteMessage'),
        label: t('group.delete'),
      },
      () => endGroup(id).then(onGone)
    );

  return (
    <Sheet title={t('group.settings')} onClose={onClose}>
      <ScrollBody>
        {rights.can('changeSettings') && (
          <GroupForm
            group={group}
            submitLabel={t('common.save')}
            onSubmit={(values) => changeGroup(id, values).then(onClose)}
          />
        )}
        <Button
          variant="outline"
          label={t('group.leave')}
          onPress={handleLeave}
          testID="leave-group"
        />
        {rights.can('delete') && (
          <Button
            variant="destructive"
            label={t('group.delete')}
            onPress={handleDelete}
            testID="delete-group"
          />
        )}
      </ScrollBody>
    </Sheet>
  );
};

export default GroupSettingsSheet;
