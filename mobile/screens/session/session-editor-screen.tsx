import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

const SessionEditorScreen = (): ReactElement => (
  <Screen title="SessionEditor" leave="back">
    {null}
  </Screen>
);

export default SessionEditorScreen;
