import type { Ledger, LedgerChange } from '../schemas/ledger';
import { storedEntrySchema, storeSchema, type Corner, type StoredEntry } from '../schemas/store';
import { localDay } from './calendar';
import { cornerKey, DEFAULT_CORNERS, haveSameRates } from './corner';
import { nextStamp } from './ledger';
import { LIMITS } from './limits';
import { LedgerRefusal } from './refusal';
import { movementsOn, storedBalance, storedMovements, sumUnits, type Card } from './stored-units';

const withCorners = (
  ledger: Ledger,
  storeId: string,
  edit: (corners: Corner[]) => Corner[],
  now: number
): LedgerChange => {
  const store = ledger.stores.get(storeId);
  if (!store) throw new LedgerRefusal({ code: 'storedNeedsStore' });

  const corners = edit(store.corners);
  if (corners.length > LIMITS.corners) throw new LedgerRefusal({ code: 'tooManyCorners' });

  return {
    put: { stores: [storeSchema.parse({ ...store, corners, updatedAt: nextStamp(store, now) })] },
  };
};

/** Sets the rates of the corner at this price, adding it if it is new. No session changes. */
export const saveCorner = (
  ledger: Ledger,
  storeId: string,
  corner: Corner,
  now: number
): LedgerChange =>
  withCorners(
    ledger,
    storeId,
    (corners) => {
      const index = corners.findIndex((other) => cornerKey(other) === cornerKey(corner));

      return index < 0
        ? [...corners, corner]
        : corners.map((other, at) => (at === index ? corner : other));
    },
    now
  );

/** Saves the corner, unless the player has already given the store rates of its own for it. */
export const offerCorner = (
  ledger: Ledger,
  storeId: string,
  corner: Corner,
  now: number
): LedgerChange => {
  const known = ledger.stores
    .get(storeId)
    ?.corners.find((other) => cornerKey(other) === cornerKey(corner));

  return known && !haveSameRates(known, DEFAULT_CORNERS[known.gameType])
    ? {}
    : saveCorner(ledger, storeId, corner, now);
};

export const removeCorner = (ledger: Ledger, card: Card, now: number): LedgerChange => {
  if (storedBalance(ledger, card) !== 0) throw new LedgerRefusal({ code: 'cornerInUse' });

  return withCorners(
    ledger,
    card.storeId,
    (corners) => corners.filter((corner) => cornerKey(corner) !== card.cornerKey),
    now
  );
};

const addEntry = (entry: Omit<StoredEntry, 'date' | 'createdAt'>, now: number): LedgerChange => ({
  put: {
    storedEntries: [
      storedEntrySchema.parse({ ...entry, date: localDay(new Date(now)), createdAt: now }),
    ],
  },
});

/** Records what the store's card really holds, as an opening balance or a correction. */
export const setStoredBalance = (
  ledger: Ledger,
  card: Card,
  units: number,
  id: string,
  now: number
): LedgerChange => {
  const movements = movementsOn(storedMovements(ledger), card);
  const difference = units - sumUnits(movements);
  const kind = movements.length === 0 ? 'opening' : 'correction';

  return difference === 0 ? {} : addEntry({ ...card, id, kind, units: difference }, now);
};

/** Takes units off the card for prizes. Their value was counted when they were won. */
export const cashOutStored = (
  ledger: Ledger,
  card: Card,
  units: number,
  id: string,
  now: number
): LedgerChange => {
  const missingUnits = units - storedBalance(ledger, card);
  if (missingUnits > 0) throw new LedgerRefusal({ code: 'storedShort', ...card, missingUnits });

  return units === 0 ? {} : addEntry({ ...card, id, kind: 'cashOut', units: -units }, now);
};
