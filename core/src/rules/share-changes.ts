// Private stores, and whole pages of changes with their cursor.
import type { Changes, StoreCopy } from '../schemas/api/shares';
import type { Ledger, LedgerChange } from '../schemas/ledger';
import type { Store } from '../schemas/store';
import { mergePulledSessions } from './share-merge';
import { cursorOf } from './share-queue';

/** Takes in the copy that won against `sent`. With none, `sent` waits for its next edit. */
export const acknowledgeStore = (
  ledger: Ledger,
  accountId: string,
  sent: Store,
  copy: StoreCopy | undefined
): LedgerChange => {
  if (ledger.stores.get(sent.id)?.updatedAt !== sent.updatedAt) return {};

  const store = copy?.state === 'kept' ? copy.store : sent;
  const cursor = cursorOf(ledger, accountId);
  const storeStamps = { ...cursor.storeStamps, [store.id]: store.updatedAt };

  return { put: { stores: store === sent ? [] : [store], cursors: [{ ...cursor, storeStamps }] } };
};

export const acknowledgeStoreRemoval = (
  ledger: Ledger,
  accountId: string,
  storeId: string
): LedgerChange => {
  const cursor = cursorOf(ledger, accountId);
  const storeStamps = { ...cursor.storeStamps };

  delete storeStamps[storeId];
  return { put: { cursors: [{ ...cursor, storeStamps }] } };
};

const isStoreInUse = ({ sessions, storedEntries }: Ledger, id: string): boolean =>
  [...storedEntries.values()].some(({ storeId }) => storeId === id) ||
  [...sessions.values()].some(({ store }) => store?.id === id);

/** One page of changes and its cursor, as one change. Empty unless the cursor is still `after`. */
export const mergeChanges = (
  ledger: Ledger,
  accountId: string,
  after: number,
  page: Changes,
  deletedHere: ReadonlySet<string>
): LedgerChange => {
  const cursor = cursorOf(ledger, accountId);
  if (cursor.position !== after || page.position === after) return {};

  const sessions = mergePulledSessions(ledger, accountId, page.sessions, deletedHere);
  const storeStamps = { ...cursor.storeStamps };
  const stores: Store[] = [];
  const removedStoreIds: string[] = [];

  for (const copy of page.stores) {
    const local = ledger.stores.get(copy.id);
    const hasUnsentChange = storeStamps[copy.id] !== local?.updatedAt;

    if (hasUnsentChange) continue;
    if (copy.state === 'kept') {
      stores.push(copy.store);
      storeStamps[copy.id] = copy.store.updatedAt;
    } else if (local && !deletedHere.has(copy.id) && !isStoreInUse(ledger, copy.id)) {
      removedStoreIds.push(copy.id);
      delete storeStamps[copy.id];
    }
  }
  return {
    put: {
      sessions: sessions.put,
      stores,
      cursors: [{ id: accountId, position: page.position, storeStamps }],
    },
    remove: { sessions: sessions.remove, stores: removedStoreIds },
  };
};
