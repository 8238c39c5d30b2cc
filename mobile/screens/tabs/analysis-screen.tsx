import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

const AnalysisScreen = (): ReactElement => <Screen title="Analysis">{null}</Screen>;

export default AnalysisScreen;
