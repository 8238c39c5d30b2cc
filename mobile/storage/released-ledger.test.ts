import { COLLECTIONS } from '@pachinko-ledger/core/rules/ledger';
import { sampleSession } from '@pachinko-ledger/core/testing/samples';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { commitLedger, launchLedger, useLedgerState } from '@/state/ledger-state';

// Written by version 1. It must never be edited: every later version has to open it.
import stored from '@/storage/fixtures/ledger-v1.json';

const recordsIn = (collection: string) =>
  Object.entries(stored)
    .filter(([key]) => key.startsWith(`ledger/${collection}/`))
    .flatMap(([, text]) => JSON.parse(text).records);

test('a ledger stored by version 1 opens whole and takes new sessions', async () => {
  await AsyncStorage.multiSet(Object.entries(stored));
  const shownTotals: number[] = [];
  const unsubscribe = useLedgerState.subscribe(({ timeline }) =>
    shownTotals.push(timeline.totals.yen)
  );

  await launchLedger();
  unsubscribe();
  const { ledger, isDamaged } = useLedgerState.getState();

  expect(isDamaged).toBe(false);
  expect(new Set(shownTotals)).toEqual(new Set([-747_405]));
  for (const name of COLLECTIONS) expect([...ledger[name].values()]).toEqual(recordsIn(name));

  await commitLedger(() => ({ put: { sessions: [sampleSession()] } }));
  await launchLedger();
  expect(useLedgerState.getState().ledger.sessions.size).toBe(206);
});
