import type { Ledger, LedgerChange } from '@pachinko-ledger/core/schemas/ledger';

import { commitLedger } from '@/state/ledger-state';

import { describeFailure } from '@/i18n/failure';
import { i18n } from '@/i18n/i18n';

import { showToast } from '@/lib/toast';

export { commitLedger, openLedger, useLedgerState } from '@/state/ledger-state';

/** For a change with no form to show its failure in. Resolves to whether it was saved. */
export const commitOrReport = async (plan: (ledger: Ledger) => LedgerChange): Promise<boolean> => {
  try {
    await commitLedger(plan);
    return true;
  } catch (error) {
    showToast(describeFailure(i18n.t, error), 'error');
    return false;
  }
};
