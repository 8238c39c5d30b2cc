import { planFeatures } from '@pachinko-ledger/core/rules/plans';
import type { Group } from '@pachinko-ledger/core/schemas/api/groups';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import GroupForm from '@/components/group/group-form';
import JoinForm from '@/components/group/join-form';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Sheet } from '@/components/ui/sheet';

import { useAccount } from '@/hooks/use-account';
import { createGroup, joinGroup } from '@/hooks/use-group-actions';

import { describeApiFailure } from '@/i18n/api-failure';

import { failureCode } from '@/lib/api-failure';
import { newId } from '@/lib/ids';
import { showToast } from '@/lib/toast';

interface EnterGroupSheetProps {
  way: 'create' | 'join';
  onClose: () => void;
}

/** Creates or joins a group and opens it. Past the plan's limit it opens Plans. */
const EnterGroupSheet = ({ way, onClose }: EnterGroupSheetProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entitlements } = useAccount();
  // One id for every try, so that a lost answer makes no second group.
  const [id] = useState(newId);

  const permissioned = planFeatures(entitlements).hasPermissionedGroups;

  const enter = async (entering: Promise<Group>): Promise<void> => {
    try {
      navigation.navigate('GroupDetail', { groupId: (await entering).id });
    } catch (error) {
      if (failureCode(error) !== 'group_limit_reached') throw error;
      showToast(describeApiFailure(t, error));
      navigation.navigate('Plans');
    }
    onClose();
  };

  return (
    <Sheet title={t(`group.${way}`)} onClose={onClose}>
      <ScrollBody>
        {way === 'join' ? (
          <JoinForm onSubmit={(code) => enter(joinGroup(code))} />
        ) : (
          <GroupForm
            group={{ name: '', mode: 'standard', permissioned }}
            submitLabel={t('group.create')}
            onSubmit={(values) => enter(createGroup({ id, ...values }))}
          />
        )}
      </ScrollBody>
    </Sheet>
  );
};

export default EnterGroupSheet;
