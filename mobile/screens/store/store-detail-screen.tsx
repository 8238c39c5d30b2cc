import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

const StoreDetailScreen = (): ReactElement => (
  <Screen title="StoreDetail" leave="back">
    {null}
  </Screen>
);

export default StoreDetailScreen;
