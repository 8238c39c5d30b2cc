import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import Disclaimer from '@/components/welcome/disclaimer';
import WelcomeFrame from '@/components/welcome/welcome-frame';

import { savePreferences } from '@/hooks/use-preferences';

const DisclaimerScreen = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <WelcomeFrame>
      <Disclaimer />
      <Button
        label={t('welcome.accept')}
        onPress={() => savePreferences({ welcome: 'signIn' })}
        testID="disclaimer-accept"
      />
    </WelcomeFrame>
  );
};

export default DisclaimerScreen;
