import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

const AnalysisSessionsScreen = (): ReactElement => (
  <Screen title="AnalysisSessions" leave="back">
    {null}
  </Screen>
);

export default AnalysisSessionsScreen;
