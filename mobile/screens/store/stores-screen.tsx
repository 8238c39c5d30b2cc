import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

const StoresScreen = (): ReactElement => (
  <Screen title="Stores" leave="back">
    {null}
  </Screen>
);

export default StoresScreen;
