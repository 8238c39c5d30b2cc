import type { Session } from '../schemas/session';
import type { Timeline, TimelineDay, TimelineMonth } from './timeline';

/** One line of the ledger's list. Each is the timeline's own object, so it keeps its identity. */
export type TimelineEntry = TimelineMonth | TimelineDay | Session;

export const entryKey = (entry: TimelineEntry): string =>
  'id' in entry ? entry.id : 'month' in entry ? entry.month : entry.date;

/** The newest `limit` sessions under their month and day headings. Nothing older is visited. */
export const newestEntries = (timeline: Timeline, limit: number): TimelineEntry[] => {
  const entries: TimelineEntry[] = [];
  let room = limit;

  for (const month of timeline.months) {
    const listedDays = month.days.filter((day) => day.sessions.length > 0);

    if (listedDays.length > 0) entries.push(month);
    for (const day of listedDays) {
      entries.push(day);
      for (const session of day.sessions) {
        entries.push(session);
        if (--room === 0) return entries;
      }
    }
  }
  return entries;
};
