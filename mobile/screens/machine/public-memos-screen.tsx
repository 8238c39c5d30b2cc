import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

const PublicMemosScreen = (): ReactElement => (
  <Screen title="PublicMemos" leave="back">
    {null}
  </Screen>
);

export default PublicMemosScreen;
