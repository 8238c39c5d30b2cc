import type { Session } from '../schemas/session';
import { balanceUnits, balanceYen } from './balance';
import { cornerKey } from './corner';

export interface CornerTotal {
  sessions: number;
  units: number;
}

/** Sums of rounded, finished sessions, so rows always add up. */
export interface Totals {
  sessions: number;
  wins: number;
  yen: number;
  /** By corner key: units of different corners are never added together. */
  corners: Record<string, CornerTotal>;
}

export const emptyTotals = (): Totals => ({ sessions: 0, wins: 0, yen: 0, corners: {} });

const addCorner = (totals: Totals, key: string, sessions: number, units: number): void => {
  const corner = (totals.corners[key] ??= { sessions: 0, units: 0 });

  corner.sessions += sessions;
  corner.units += units;
};

/** Adds to `totals` in place. A session in progress adds nothing. */
export const addSession = (totals: Totals, session: Session): void => {
  if (session.isInProgress) return;
  const yen = balanceYen(session);

  totals.sessions += 1;
  totals.wins += yen > 0 ? 1 : 0;
  totals.yen += yen;
  addCorner(totals, cornerKey(session), 1, balanceUnits(session));
};

/** Adds `part` to `totals` in place. */
export const addTotals = (totals: Totals, part: Totals): void => {
  totals.sessions += part.sessions;
  totals.wins += part.wins;
  totals.yen += part.yen;
  for (const key in part.corners) {
    const corner = part.corners[key] as CornerTotal;

    addCorner(totals, key, corner.sessions, corner.units);
  }
};

export const totalsOf = (sessions: Iterable<Session>): Totals => {
  const totals = emptyTotals();

  for (const session of sessions) addSession(totals, session);
  return totals;
};

/** Corner keys, the most played first. */
export const cornersByPlay = (totals: Totals): string[] =>
  Object.entries(totals.corners)
    .sort(([, a], [, b]) => b.sessions - a.sessions)
    .map(([key]) => key);
