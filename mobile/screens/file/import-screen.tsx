import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

const ImportScreen = (): ReactElement => (
  <Screen title="Import" leave="back">
    {null}
  </Screen>
);

export default ImportScreen;
