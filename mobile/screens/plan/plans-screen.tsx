import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

const PlansScreen = (): ReactElement => (
  <Screen title="Plans" leave="back">
    {null}
  </Screen>
);

export default PlansScreen;
