import { shiftMonth } from './calendar';
import type { Timeline, TimelineMonth } from './timeline';
import type { Totals } from './totals';

/** Whole calendar months, counted back from the newest month played. */
export const RANGE_MONTHS = { month: 1, halfYear: 6, year: 12, threeYears: 36, all: Infinity };
export type ChartRange = keyof typeof RANGE_MONTHS;

/** Past this many played days, the line has a point for each month instead. */
export const MAX_DAILY_POINTS = 400;
export const MIN_BAR_MONTHS = 6;

export interface SeriesPoint {
  /** A day on the line, a month among the bars. */
  at: string;
  value: number;
}

/** Yen, or one corner's units. Absent where nothing of it was played to the end. */
export const amountOf = (totals: Totals, corner?: string): number | undefined => {
  if (corner) return totals.corners[corner]?.units;
  return totals.sessions > 0 ? totals.yen : undefined;
};

/** Oldest first. */
const playedMonths = (timeline: Timeline, count: number, corner?: string): TimelineMonth[] => {
  const played = timeline.months.filter(({ totals }) => amountOf(totals, corner) !== undefined);
  const first = played[0] && count < Infinity ? shiftMonth(played[0].month, 1 - count) : '';

  return played.filter(({ month }) => month >= first).reverse();
};

/** The running balance, from zero at the start of the range. */
export const cumulativeSeries = (
  timeline: Timeline,
  range: ChartRange,
  corner?: string
): SeriesPoint[] => {
  const months = playedMonths(timeline, RANGE_MONTHS[range], corner);
  const isDaily = months.reduce((count, { days }) => count + days.length, 0) <= MAX_DAILY_POINTS;
  const points: SeriesPoint[] = [];
  let value = 0;

  const addPoint = (at: string | undefined, totals: Totals): void => {
    const amount = amountOf(totals, corner);

    if (at && amount !== undefined) points.push({ at, value: (value += amount) });
  };

  for (const { days, totals } of months) {
    if (isDaily) for (const day of [...days].reverse()) addPoint(day.date, day.totals);
    else addPoint(days.find((day) => amountOf(day.totals, corner) !== undefined)?.date, totals);
  }
  return points;
};

/** Each played month's balance. A short range still shows its neighbours, for comparison. */
export const monthlySeries = (
  timeline: Timeline,
  range: ChartRange,
  corner?: string
): SeriesPoint[] =>
  playedMonths(timeline, Math.max(RANGE_MONTHS[range], MIN_BAR_MONTHS), corner).map(
    ({ month, totals }) => ({ at: month, value: amountOf(totals, corner) ?? 0 })
  );
