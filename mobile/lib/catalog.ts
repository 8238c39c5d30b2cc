import {
  unpackStores,
  type CatalogMachine,
  type DirectoryStore,
  type MachineAsset,
  type StoreAsset,
} from '@pachinko-ledger/core/rules/catalog';

export type { CatalogMachine, DirectoryStore };

/** Keeps a success and forgets a failure, so that the next call tries again. */
const once = <T>(load: () => Promise<T>): (() => Promise<T>) => {
  let loading: Promise<T> | undefined;

  return () =>
    (loading ??= load().catch((error: unknown) => {
      loading = undefined;
      throw error;
    }));
};

export const loadMachineCatalog = once<readonly CatalogMachine[]>(
  async () => (await import('@/assets/data/machines.json')).default as MachineAsset
);

export const loadStoreDirectory = once<readonly DirectoryStore[]>(async () =>
  unpackStores((await import('@/assets/data/stores.json')).default as StoreAsset)
);

/**
 * For the root to call once the first screen is up: a browser has to fetch the lists while it
 * still has a signal. A failure is left for the picker, which offers to try again.
 */
export const preloadCatalogs = async (): Promise<void> => {
  await Promise.allSettled([loadMachineCatalog(), loadStoreDirectory()]);
};
