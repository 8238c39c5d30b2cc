import type { Session } from '../schemas/session';
import { monthOf } from './calendar';
import { addTotals, emptyTotals, totalsOf, type Totals } from './totals';

export interface TimelineDay {
  date: string;
  totals: Totals;
  sessions: readonly Session[];
}

export interface TimelineMonth {
  month: string;
  totals: Totals;
  days: readonly TimelineDay[];
}

/** The ledger by month and day, newest first at every level. */
export interface Timeline {
  totals: Totals;
  months: readonly TimelineMonth[];
}

export const EMPTY_TIMELINE: Timeline = { totals: emptyTotals(), months: [] };

const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

export const newestFirst = (a: Session, b: Session): number =>
  compareText(b.date, a.date) || b.createdAt - a.createdAt || compareText(b.id, a.id);

const groupBy = <T>(items: Iterable<T>, keyOf: (item: T) => string): Map<string, T[]> => {
  const groups = new Map<string, T[]>();

  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);

    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
};

const sumOf = (parts: readonly { totals: Totals }[]): Totals => {
  const totals = emptyTotals();

  for (const part of parts) addTotals(totals, part.totals);
  return totals;
};

const updateDays = (
  days: readonly TimelineDay[],
  removed: readonly Session[],
  added: readonly Session[]
): TimelineDay[] => {
  const byDate = new Map(days.map((day) => [day.date, day]));
  const removedIds = new Set(removed.map((session) => session.id));
  const addedByDate = groupBy(added, (session) => session.date);

  for (const date of new Set([...removed.map((session) => session.date), ...addedByDate.keys()])) {
    const sessions = (byDate.get(date)?.sessions ?? [])
      .filter((session) => !removedIds.has(session.id))
      .concat(addedByDate.get(date) ?? [])
      .sort(newestFirst);

    if (sessions.length > 0) byDate.set(date, { date, sessions, totals: totalsOf(sessions) });
    else byDate.delete(date);
  }
  return [...byDate.values()].sort((a, b) => compareText(b.date, a.date));
};

/**
 * Rebuilds only the days and months that a change touches; the others keep their identity.
 * An edit passes its old version as removed and its new one as added.
 */
export const updateTimeline = (
  timeline: Timeline,
  removed: Iterable<Session>,
  added: Iterable<Session>
): Timeline => {
  const byMonth = new Map(timeline.months.map((entry) => [entry.month, entry]));
  const removedByMonth = groupBy(removed, (session) => monthOf(session.date));
  const addedByMonth = groupBy(added, (session) => monthOf(session.date));

  for (const month of new Set([...removedByMonth.keys(), ...addedByMonth.keys()])) {
    const days = updateDays(
      byMonth.get(month)?.days ?? [],
      removedByMonth.get(month) ?? [],
      addedByMonth.get(month) ?? []
    );

    if (days.length > 0) byMonth.set(month, { month, days, totals: sumOf(days) });
    else byMonth.delete(month);
  }
  const months = [...byMonth.values()].sort((a, b) => compareText(b.month, a.month));

  return { months, totals: sumOf(months) };
};

export const buildTimeline = (sessions: Iterable<Session>): Timeline =>
  updateTimeline(EMPTY_TIMELINE, [], sessions);

/** Newest first, lazily, so that a reader of recent sessions never walks the whole ledger. */
export function* sessionsOf(timeline: Timeline): Generator<Session> {
  for (const { days } of timeline.months) {
    for (const { sessions } of days) yield* sessions;
  }
}
