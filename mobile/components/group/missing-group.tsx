import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import SignedOutState from '@/components/group/signed-out-state';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';

import { useAccountId } from '@/hooks/use-account';

const MissingGroup = (): ReactElement => {
  const { t } = useTranslation();
  const accountId = useAccountId();

  return (
    <Screen title={t('common.tabs.Groups')} leave="back">
      {accountId ? <EmptyState message={t('group.gone')} /> : <SignedOutState />}
    </Screen>
  );
};

export default MissingGroup;
