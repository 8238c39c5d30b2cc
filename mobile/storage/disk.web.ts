import { openDB } from 'idb';

import type { Disk } from '@/storage/disk-interface';

const NAME = 'pachinko-ledger';
const VALUES = 'values';

const database = openDB<{ [VALUES]: { key: string; value: string } }>(NAME, 1, {
  upgrade: (db) => {
    db.createObjectStore(VALUES);
    // Asks the browser not to evict the ledger when space runs low.
    void navigator.storage?.persist();
  },
});
const otherTabs = new BroadcastChannel(NAME);

export const disk: Disk = {
  keys: async () => (await database).getAllKeys(VALUES),
  read: async (key) => (await database).get(VALUES, key),
  readEach: async (keys) => {
    const { store } = (await database).transaction(VALUES);

    return Promise.all(keys.map((key) => store.get(key).catch(() => undefined)));
  },
  write: async (key, value) => {
    await (await database).put(VALUES, value, key);
  },
  remove: async (keys) => {
    const { store, done } = (await database).transaction(VALUES, 'readwrite');

    await Promise.all([...keys.map((key) => store.delete(key)), done]);
  },
  switchPointer: async ({ pointerKey, expected, next, values, staleKeys }) => {
    const transaction = (await database).transaction(VALUES, 'readwrite');
    const { store, done } = transaction;

    if ((await store.get(pointerKey)) !== expected) return false;
    // The pointer goes after its values and before the deletes, so that a request which throws
    // part of the way leaves a whole ledger.
    const requests = [
      ...values.map(([key, value]) => store.put(value, key)),
      store.put(next, pointerKey),
      ...staleKeys.map((key) => store.delete(key)),
    ];

    transaction.commit();
    await Promise.all([...requests, done]);
    otherTabs.postMessage(pointerKey);
    return true;
  },
  onOutsideSwitch: (listener) => otherTabs.addEventListener('message', listener),
};
