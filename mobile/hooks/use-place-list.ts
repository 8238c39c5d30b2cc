import { isNoMachineId } from '@pachinko-ledger/core/rules/machine-presets';
import {
  recentPlaceIds,
  withOwnPlaces,
  type PlaceKind,
} from '@pachinko-ledger/core/rules/own-places';
import type { Searchable } from '@pachinko-ledger/core/rules/search';
import type { Machine } from '@pachinko-ledger/core/schemas/machine';
import type { PlaceRef } from '@pachinko-ledger/core/schemas/primitives';
import type { Store } from '@pachinko-ledger/core/schemas/store';
import { useEffect, useMemo, useState } from 'react';

import { useLedgerState } from '@/hooks/use-ledger';

import {
  loadMachineCatalog,
  loadStoreDirectory,
  type CatalogMachine,
  type DirectoryStore,
} from '@/lib/catalog';

type OwnPlace = PlaceRef & { isPrivate: boolean; isFavourite?: boolean };

export interface PlaceList<Entry> {
  /** The player's own entries are here even while the bundled list is not. */
  entries: readonly Entry[];
  own: ReadonlyMap<string, OwnPlace>;
  recentIds: readonly string[];
  pinnedIds: readonly string[];
  status: 'loading' | 'ready' | 'failed';
  retry: () => void;
}

const usePlaceList = <Listed extends Searchable, Own extends OwnPlace>(
  kind: PlaceKind,
  load: () => Promise<readonly Listed[]>,
  own: ReadonlyMap<string, Own>,
  contextOf: (record: Own) => string[]
): PlaceList<Listed | (Own & Searchable)> => {
  const timeline = useLedgerState((state) => state.timeline);
  const [listed, setListed] = useState<readonly Listed[]>();
  const [isFailed, setIsFailed] = useState(false);
  // The order is fixed on opening, so that starring a row does not move it from under the thumb.
  const [recentIds] = useState(() => recentPlaceIds(timeline, kind));
  const [pinnedIds] = useState(() => {
    const favourites = [...own.values()].filter((place) => place.isFavourite);

    return [...new Set([...recentIds, ...favourites.map(({ id }) => id)])];
  });

  useEffect(() => {
    if (!isFailed) load().then(setListed, () => setIsFailed(true));
  }, [load, isFailed]);

  const entries = useMemo(() => {
    const records = [...own.values()].filter(({ id }) => !isNoMachineId(id));

    return withOwnPlaces(listed ?? [], records, contextOf);
  }, [listed, own, contextOf]);
  const status = listed ? 'ready' : isFailed ? 'failed' : 'loading';

  return { entries, own, recentIds, pinnedIds, status, retry: () => setIsFailed(false) };
};

const storeContext = ({ prefecture, city }: Store): string[] => [prefecture, city];
const machineContext = (_: Machine): string[] => [];

export const useStoreList = (): PlaceList<DirectoryStore> => {
  const stores = useLedgerState(({ ledger }) => ledger.stores);

  return usePlaceList('store', loadStoreDirectory, stores, storeContext);
};

export const useMachineList = (): PlaceList<CatalogMachine> => {
  const machines = useLedgerState(({ ledger }) => ledger.machines);

  return usePlaceList('machine', loadMachineCatalog, machines, machineContext);
};
