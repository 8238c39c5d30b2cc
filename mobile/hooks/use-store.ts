import {
  storedMovements,
  storedBalance,
  type Card,
  type StoredMovement,
} from '@pachinko-ledger/core/rules/stored-units';
import type { Store } from '@pachinko-ledger/core/schemas/store';
import { useMemo } from 'react';

import { useLedgerState } from '@/hooks/use-ledger';

export const useStore = (storeId: string | undefined): Store | undefined =>
  useLedgerState(({ ledger }) => ledger.stores.get(storeId ?? ''));

export const useStoredMovements = (): StoredMovement[] => {
  const ledger = useLedgerState((state) => state.ledger);

  return useMemo(() => storedMovements(ledger), [ledger]);
};

export const useStoredBalance = (card: Card | undefined): number => {
  const ledger = useLedgerState((state) => state.ledger);
  const { storeId, cornerKey } = card ?? {};

  return useMemo(
    () => (storeId && cornerKey ? storedBalance(ledger, { storeId, cornerKey }) : 0),
    [ledger, storeId, cornerKey]
  );
};
