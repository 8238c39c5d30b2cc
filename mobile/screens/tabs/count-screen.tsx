import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

const CountScreen = (): ReactElement => <Screen title="Count">{null}</Screen>;

export default CountScreen;
