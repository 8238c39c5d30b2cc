import type { Ledger, LedgerChange } from '../schemas/ledger';
import type { Session } from '../schemas/session';
import type { Corner } from '../schemas/store';
import { cornerKey, cornerOf, haveSameRates } from './corner';
import { linkedSessions } from './session-links';
import { stampSessions } from './session-save';
import { newestFirst } from './timeline';

/** Gives a corner's rates to the past sessions played there between two days, inclusive. */
export interface RateCorrection {
  storeId: string;
  corner: Corner;
  from: string;
  to: string;
}

/** The sessions at a store's corner that hold other rates than it has now. */
export const sessionsAtOtherRates = (
  ledger: Ledger,
  storeId: string,
  corner: Corner
): Session[] => {
  const key = cornerKey(corner);

  return [...ledger.sessions.values()].filter(
    (session) =>
      session.store?.id === storeId && cornerKey(session) === key && !haveSameRates(session, corner)
  );
};

/** The days of the latest run at one other rate. Before it, the rate may really have been different. */
export const suggestedRange = (
  ledger: Ledger,
  storeId: string,
  corner: Corner
): Pick<RateCorrection, 'from' | 'to'> | undefined => {
  const sessions = sessionsAtOtherRates(ledger, storeId, corner).sort(newestFirst);
  const [latest] = sessions;
  if (!latest) return undefined;

  let from = latest.date;

  for (const session of sessions) {
    if (!haveSameRates(session, latest)) break;
    from = session.date;
  }
  return { from, to: latest.date };
};

/** The sessions as they are and as they would be. Linked sessions always change together. */
export const previewCorrection = (
  ledger: Ledger,
  { storeId, corner, from, to }: RateCorrection
): { before: Session[]; after: Session[] } => {
  const inRange = sessionsAtOtherRates(ledger, storeId, corner).filter(
    ({ date }) => date >= from && date <= to
  );
  const before = [
    ...new Set(
      inRange.flatMap((session) => [session, ...linkedSessions(ledger.sessions, session)])
    ),
  ];

  return { before, after: before.map((session) => ({ ...session, ...cornerOf(corner) })) };
};

export const correctRates = (
  ledger: Ledger,
  correction: RateCorrection,
  now: number
): LedgerChange => ({
  put: { sessions: stampSessions(ledger, previewCorrection(ledger, correction).after, now) },
});
