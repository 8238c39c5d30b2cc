import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

const MachineSetupScreen = (): ReactElement => (
  <Screen title="MachineSetup" leave="back">
    {null}
  </Screen>
);

export default MachineSetupScreen;
