import type { Group } from '@pachinko-ledger/core/schemas/api/groups';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import InviteDialog from '@/components/group/invite-dialog';
import { Button } from '@/components/ui/button';

import { issueInvite } from '@/hooks/use-group-actions';

import { describeApiFailure } from '@/i18n/api-failure';

import { showToast } from '@/lib/toast';

const InviteButton = ({ group }: { group: Group }): ReactElement => {
  const { t } = useTranslation();
  const invite = useMutation({
    mutationFn: () => issueInvite(group.id),
    onError: (error) => showToast(describeApiFailure(t, error), 'error'),
  });

  return (
    <>
      <Button
        variant="soft"
        size="small"
        icon="person-add-outline"
        label={t('group.invite.issue')}
        isBusy={invite.isPending}
        onPress={invite.mutate}
        testID="issue-code"
      />
      {invite.data && (
        <InviteDialog groupName={group.name} invite={invite.data} onClose={invite.reset} />
      )}
    </>
  );
};

export default InviteButton;
