import { useMutation } from '@tanstack/react-query';
import * as Apple from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import NameForm from '@/components/account/name-form';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { LoadingState } from '@/components/ui/states';

import { signInByName, signInWithApple, useSignInMethods } from '@/hooks/use-sign-in';

import { describeApiFailure } from '@/i18n/api-failure';

import { PALETTES } from '@/lib/theme';
import { usePalette } from '@/lib/use-palette';

const APPLE_BUTTON = { height: 48 };

const SignInMethods = ({ onSignedIn }: { onSignedIn: () => void }): ReactElement => {
  const { t } = useTranslation();
  const isDark = usePalette() === PALETTES.dark;
  const methods = useSignInMethods();
  const apple = useMutation({
    mutationFn: signInWithApple,
    onSuccess: (isSignedIn) => isSignedIn && onSignedIn(),
  });

  if (methods.isPending || apple.isPending) return <LoadingState />;
  if (!methods.data) {
    return (
      <Notice message={describeApiFailure(t, methods.error)}>
        <Button variant="outline" label={t('common.retry')} onPress={methods.refetch} />
      </Notice>
    );
  }
  const { isAppleOn, isNameOn } = methods.data;

  return (
    <>
      {apple.isError && <Notice tone="error" message={describeApiFailure(t, apple.error)} />}
      {isAppleOn && (
        <Apple.AppleAuthenticationButton
          buttonType={Apple.AppleAuthenticationButtonType.SIGN_IN}
          buttonStyle={Apple.AppleAuthenticationButtonStyle[isDark ? 'WHITE' : 'BLACK']}
          cornerRadius={12}
          style={APPLE_BUTTON}
          onPress={() => apple.mutate()}
          testID="sign-in-apple"
        />
      )}
      {isNameOn && (
        <NameForm
          hint={t('account.nameSignInHint')}
          submitLabel={t('account.nameSignIn')}
          onSubmit={(name) => signInByName(name).then(onSignedIn)}
        />
      )}
      {!isAppleOn && !isNameOn && <Notice message={t('account.appleOnly')} />}
    </>
  );
};

export default SignInMethods;
