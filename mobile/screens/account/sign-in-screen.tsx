import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import SignInMethods from '@/components/account/sign-in-methods';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Text } from '@/components/ui/text';
import WelcomeFrame from '@/components/welcome/welcome-frame';

import { savePreferences } from '@/hooks/use-preferences';

import type { StackProps } from '@/navigation/routes';

/** Without a navigator it is the second step of the first launch. */
const SignInScreen = ({ navigation }: Partial<StackProps<'SignIn'>>): ReactElement => {
  const { t } = useTranslation();

  const handleDone = (): void => {
    if (!navigation) void savePreferences({ welcome: 'done' });
    else if (navigation.isFocused()) navigation.goBack();
  };

  const content = (
    <>
      <Text variant="note">{t('account.signInWhy')}</Text>
      <SignInMethods onSignedIn={handleDone} />
      <Button
        variant="outline"
        label={t('account.continueSignedOut')}
        onPress={handleDone}
        testID={navigation ? 'stay-signed-out' : 'continue-signed-out'}
      />
    </>
  );

  return navigation ? (
    <Screen title={t('account.signIn')} leave="close">
      <ScrollBody>{content}</ScrollBody>
    </Screen>
  ) : (
    <WelcomeFrame>{content}</WelcomeFrame>
  );
};

export default SignInScreen;
