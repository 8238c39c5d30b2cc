import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

const AboutScreen = (): ReactElement => (
  <Screen title="About" leave="back">
    {null}
  </Screen>
);

export default AboutScreen;
