import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

const MachinesScreen = (): ReactElement => (
  <Screen title="Machines" leave="back">
    {null}
  </Screen>
);

export default MachinesScreen;
