import { machineRecordOf } from '@pachinko-ledger/core/rules/machine-setup';
import { renamedSessions, storeRecordOf } from '@pachinko-ledger/core/rules/own-places';
import { machineSchema, type Machine } from '@pachinko-ledger/core/schemas/machine';
import { storeSchema, type Store } from '@pachinko-ledger/core/schemas/store';

import { commitOrReport, useLedgerState } from '@/hooks/use-ledger';

type Star = { isFavourite: boolean };

// Both put an entry of a picker in the ledger, or bring its record up to date. They resolve to
// the record, or to nothing once a failure has been shown.

export const keepStore = async (
  entry: Pick<Store, 'id' | 'name' | 'prefecture' | 'city'>,
  star?: Star
): Promise<Store | undefined> => {
  const isKept = await commitOrReport((ledger) => {
    const saved = ledger.stores.get(entry.id);
    const store = storeRecordOf(ledger.stores, entry, Date.now());

    if (store === saved && !star) return {};
    const sessions = saved?.isPrivate ? renamedSessions(ledger.sessions, 'store', store) : [];

    return { put: { stores: [storeSchema.parse({ ...store, ...star })], sessions } };
  });

  return isKept ? useLedgerState.getState().ledger.stores.get(entry.id) : undefined;
};

export const keepMachine = async (
  entry: Pick<Machine, 'id' | 'name' | 'gameType'>,
  star?: Star
): Promise<Machine | undefined> => {
  const isKept = await commitOrReport((ledger) => {
    const saved = ledger.machines.get(entry.id);

    if (saved?.name === entry.name && !star) return {};
    const record = machineRecordOf(ledger.machines, entry, entry.gameType);
    const machine = machineSchema.parse({ ...record, name: entry.name, ...star });
    const sessions = saved?.isPrivate ? renamedSessions(ledger.sessions, 'machine', machine) : [];

    return { put: { machines: [machine], sessions } };
  });

  return isKept ? useLedgerState.getState().ledger.machines.get(entry.id) : undefined;
};
