import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { laterScreen } from '@/navigation/later-screen';

const STEPS = { disclaimer: laterScreen('Disclaimer'), signIn: laterScreen('SignIn') };

/** Shown in place of the app until `welcome` is `done`. The URL waits untouched. */
const WelcomeFlow = ({ step }: { step: keyof typeof STEPS }): ReactElement => {
  const Step = STEPS[step];

  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Step />
    </NavigationContainer>
  );
};

export default WelcomeFlow;
