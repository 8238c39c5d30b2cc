import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

const BackupScreen = (): ReactElement => (
  <Screen title="Backup" leave="back">
    {null}
  </Screen>
);

export default BackupScreen;
