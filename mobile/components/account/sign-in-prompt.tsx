import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

/** Takes the place of a footer's actions while they need an account. */
const SignInPrompt = ({ why }: { why: string }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <Text variant="note">{why}</Text>
      <Button
        label={t('account.signIn')}
        onPress={() => navigation.navigate('SignIn')}
        testID="prompt-sign-in"
      />
    </>
  );
};

export default SignInPrompt;
