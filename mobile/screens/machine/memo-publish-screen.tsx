import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

const MemoPublishScreen = (): ReactElement => (
  <Screen title="MemoPublish" leave="back">
    {null}
  </Screen>
);

export default MemoPublishScreen;
