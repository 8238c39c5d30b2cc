import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';

import { savePreferences } from '@/hooks/use-preferences';

const SignInScreen = (): ReactElement => (
  <Screen title="Sign in">
    <Button
      label="Continue"
      onPress={() => savePreferences({ welcome: 'done' })}
      testID="continue-signed-out"
    />
  </Screen>
);

export default SignInScreen;
