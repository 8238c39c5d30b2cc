import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

const LedgerScreen = (): ReactElement => <Screen title="Ledger">{null}</Screen>;

export default LedgerScreen;
