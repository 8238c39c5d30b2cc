import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import FeedList from '@/components/group/feed-list';
import SignedOutState from '@/components/group/signed-out-state';
import { Screen } from '@/components/ui/screen';

import { useAccountId } from '@/hooks/use-account';

const FeedScreen = (): ReactElement => {
  const { t } = useTranslation();
  const accountId = useAccountId();

  return (
    <Screen title={t('group.feed.title')} leave="back">
      {accountId ? <FeedList /> : <SignedOutState />}
    </Screen>
  );
};

export default FeedScreen;
