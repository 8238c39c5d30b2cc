import type { Ledger } from '../schemas/ledger';
import type { Session } from '../schemas/session';
import type { StoredEntry } from '../schemas/store';
import { cornerKey } from './corner';
import type { Shortfall } from './refusal';
import { newestFirst } from './timeline';

/** One corner of one store: the place where stored units are kept. */
export type Card = Pick<StoredEntry, 'storeId' | 'cornerKey'>;

export interface StoredMovement extends Card {
  id: string;
  kind: StoredEntry['kind'] | 'replay' | 'deposit';
  units: number;
  date: string;
  createdAt: number;
  session?: Session;
}

const isSameCard = (a: Card | undefined, b: Card): boolean =>
  a?.storeId === b.storeId && a.cornerKey === b.cornerKey;

export const usesStoredUnits = (session: Session | undefined): boolean =>
  session !== undefined && session.investStored + session.deposit > 0 && !session.isOutsideStored;

/** The card that a session draws on or adds to, if it does either. */
const cardOf = (session: Session | undefined): Card | undefined =>
  session?.store && usesStoredUnits(session)
    ? { storeId: session.store.id, cornerKey: cornerKey(session) }
    : undefined;

/** Every change to any stored balance, in no order. Balances are only ever derived from these. */
export const storedMovements = (ledger: Ledger): StoredMovement[] => {
  const movements: StoredMovement[] = [...ledger.storedEntries.values()];

  ledger.sessions.forEach((session) => {
    const card = cardOf(session);
    if (!card) return;

    const { id, date, createdAt, investStored, deposit } = session;
    const shared = { ...card, date, createdAt, session };

    if (investStored > 0) {
      movements.push({ ...shared, id: `${id}-1`, kind: 'replay', units: -investStored });
    }
    if (deposit > 0) movements.push({ ...shared, id: `${id}-2`, kind: 'deposit', units: deposit });
  });
  return movements;
};

export const movementsOn = (movements: StoredMovement[], card: Card): StoredMovement[] =>
  movements.filter((movement) => isSameCard(movement, card));

export const sumUnits = (movements: StoredMovement[]): number =>
  movements.reduce((sum, movement) => sum + movement.units, 0);

export const storedBalance = (ledger: Ledger, card: Card): number =>
  sumUnits(movementsOn(storedMovements(ledger), card));

/**
 * What a session may draw on: never its own deposit. Later sessions may have spent that deposit,
 * so what the card held before the session counts too.
 */
const availableTo = (session: Session, movements: StoredMovement[]): number => {
  const others = movements.filter((movement) => movement.session?.id !== session.id);
  const earlier = others.filter(
    (other) => !other.session || newestFirst(session, other.session) < 0
  );

  return Math.max(sumUnits(others), sumUnits(earlier));
};

/** The first card that the change of these sessions would overdraw. */
export const findShortfall = (
  before: Ledger,
  after: Ledger,
  sessionIds: readonly string[]
): Shortfall | undefined => {
  const cards = sessionIds
    .flatMap((id) => [cardOf(after.sessions.get(id)), cardOf(before.sessions.get(id))])
    .filter((card) => card !== undefined);
  if (cards.length === 0) return undefined;

  const [oldMovements, newMovements] = [storedMovements(before), storedMovements(after)];

  for (const card of cards) {
    const movements = movementsOn(newMovements, card);
    const balance = sumUnits(movements);
    // A card already short, after an edit from a group, blocks only what lowers it further.
    let missingUnits = balance < sumUnits(movementsOn(oldMovements, card)) ? -balance : 0;

    for (const id of sessionIds) {
      const [old, session] = [before.sessions.get(id), after.sessions.get(id)];
      const alreadyDrawn = old && isSameCard(cardOf(old), card) ? old.investStored : 0;

      if (session && isSameCard(cardOf(session), card) && session.investStored > alreadyDrawn) {
        missingUnits = Math.max(
          missingUnits,
          session.investStored - availableTo(session, movements)
        );
      }
    }
    if (missingUnits > 0) return { ...card, missingUnits };
  }
  return undefined;
};

export const cardId = (card: Card): string => `${card.storeId}/${card.cornerKey}`;

/** The last entered first, each with the balance of its own card after it. */
export const storedHistory = (
  movements: StoredMovement[]
): (StoredMovement & { balance: number })[] => {
  const balances = new Map<string, number>();

  return [...movements]
    .sort((a, b) => a.createdAt - b.createdAt)
    .map((movement) => {
      const balance = (balances.get(cardId(movement)) ?? 0) + movement.units;

      balances.set(cardId(movement), balance);
      return { ...movement, balance };
    })
    .reverse();
};
