import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState, LoadingState } from '@/components/ui/states';

import { useAccount } from '@/hooks/use-account';

const SignedOutState = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!useAccount().isLoaded) return <LoadingState />;
  return (
    <EmptyState message={t('group.signedOut')}>
      <Button
        label={t('account.signIn')}
        onPress={() => navigation.navigate('SignIn')}
        testID="groups-sign-in"
      />
    </EmptyState>
  );
};

export default SignedOutState;
