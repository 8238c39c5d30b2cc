import type { Ledger } from '../schemas/ledger';
import type { GameType } from '../schemas/primitives';
import type { Session } from '../schemas/session';
import type { Corner, Store } from '../schemas/store';
import type { Amounts } from './balance';
import { localDay } from './calendar';
import { cornerKey, cornerOf, DEFAULT_CORNERS } from './corner';
import { newestFirst } from './timeline';

// An import's creation order says nothing about play, so imported sessions go by date and rank last.
const wasUsedLater = (a: Session, b: Session): boolean => {
  if (a.isOutsideStored !== b.isOutsideStored) return !a.isOutsideStored;
  return a.isOutsideStored ? newestFirst(a, b) < 0 : a.createdAt >= b.createdAt;
};

export const lastUsedSession = (
  ledger: Ledger,
  matches: (session: Session) => boolean = () => true
): Session | undefined => {
  let last: Session | undefined;

  ledger.sessions.forEach((session) => {
    if ((!last || wasUsedLater(session, last)) && matches(session)) last = session;
  });
  return last;
};

/** The store's present rates for the corner of `like`, or `like` itself where it has none. */
export const presentCorner = (store: Store | undefined, like: Corner): Corner =>
  cornerOf(store?.corners.find((corner) => cornerKey(corner) === cornerKey(like)) ?? like);

/** The corner last played at this store, or with no store, for a game type. */
export const usualCorner = (
  ledger: Ledger,
  storeId: string | undefined,
  gameType: GameType
): Corner => {
  const store = ledger.stores.get(storeId ?? '');
  const last = lastUsedSession(
    ledger,
    (session) => session.gameType === gameType && session.store?.id === storeId
  );
  const first = store?.corners.find((corner) => corner.gameType === gameType);

  return presentCorner(store, last ?? first ?? DEFAULT_CORNERS[gameType]);
};

/** Rates typed for a day before the last visit are history, not the store's present ones. */
export const hasPlayedSince = (ledger: Ledger, storeId: string, date: string): boolean =>
  [...ledger.sessions.values()].some(
    (session) => session.date > date && session.store?.id === storeId && !session.isOutsideStored
  );

const blankSession = (id: string, now: number): Omit<Session, keyof Corner> => ({
  id,
  date: localDay(new Date(now)),
  investYen: 0,
  investStored: 0,
  carriedIn: 0,
  outUnits: 0,
  carriedOut: 0,
  deposit: 0,
  tags: [],
  memo: [],
  createdAt: now,
  updatedAt: now,
});

/** An unsaved session for today, at the store, corner and machine last used. */
export const newSession = (ledger: Ledger, id: string, now: number): Session => {
  const last = lastUsedSession(ledger);
  const store = ledger.stores.get(last?.store?.id ?? '');

  return {
    ...blankSession(id, now),
    store: store ? { id: store.id, name: store.name } : last?.store,
    machine: last?.machine,
    ...presentCorner(store, last ?? DEFAULT_CORNERS.slot),
  };
};

/** The unsaved session at the next machine, holding the units that `previous` carried out. */
export const sessionAfterMove = (previous: Session, id: string, now: number): Session => ({
  ...blankSession(id, Math.max(now, previous.createdAt + 1)),
  date: previous.date,
  store: previous.store,
  ...cornerOf(previous),
  carriedIn: previous.carriedOut,
  startTime: previous.endTime,
  previousId: previous.id,
});

/** What a move carries: the units typed, else all that was neither deposited nor cashed. */
export const unitsLeftToCarry = ({ carriedOut, returnYen, outUnits, deposit }: Amounts): number =>
  carriedOut > 0 || returnYen !== undefined ? carriedOut : outUnits - deposit;

/** The last session, if it was saved today with units for a next machine that has no session yet. */
export const unfinishedMove = (ledger: Ledger, now: number): Session | undefined => {
  const last = lastUsedSession(ledger);
  if (!last || last.carriedOut === 0 || last.nextId || last.isInProgress) return undefined;

  return localDay(new Date(last.updatedAt)) === localDay(new Date(now)) && !last.isOutsideStored
    ? last
    : undefined;
};

export const carriesEverything = (amounts: Amounts): boolean =>
  amounts.carriedOut > 0 && amounts.carriedOut === unitsLeftToCarry({ ...amounts, carriedOut: 0 });

/**
 * What a session that carried everything carries after an edit. Cash received with no next session
 * means that the move was given up, and those units must not count beside the cash.
 */
export const carriedAfterEdit = (saved: Amounts, edited: Amounts, hasNext: boolean): number =>
  edited.returnYen !== undefined && hasNext
    ? saved.carriedOut
    : Math.max(0, unitsLeftToCarry({ ...edited, carriedOut: 0 }));
