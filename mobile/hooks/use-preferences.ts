import { preferencesOf } from '@pachinko-ledger/core/rules/ledger';
import type { Preferences } from '@pachinko-ledger/core/schemas/preferences';

import { commitOrReport, useLedgerState } from '@/hooks/use-ledger';

export const usePreferences = (): Preferences =>
  useLedgerState(({ ledger }) => preferencesOf(ledger));

export const savePreferences = (edit: Partial<Preferences>): Promise<boolean> =>
  commitOrReport((ledger) => ({ put: { preferences: [{ ...preferencesOf(ledger), ...edit }] } }));
