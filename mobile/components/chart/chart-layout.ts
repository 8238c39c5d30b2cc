import {
  dayFromNumber,
  dayNumber,
  monthOf,
  shiftMonth,
} from '@pachinko-ledger/core/rules/calendar';
import { MIN_BAR_MONTHS, type SeriesPoint } from '@pachinko-ledger/core/rules/chart-series';

export interface Size {
  width: number;
  height: number;
}

export interface PlacedPoint extends SeriesPoint {
  x: number;
  y: number;
}

export interface ChartLayout extends Size {
  points: PlacedPoint[];
  zeroY: number;
  valueTicks: { value: number; y: number }[];
  /** `at` is a day or a month. */
  timeTicks: { at: string; x: number }[];
}

/** Room around the plot for a dot on its edge. */
export const INSET = 6;

const MIN_TICK_GAP = 20;
const MIN_LABEL_WIDTH = 44;
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120, 240, 600];
const MAX_DAYS_LABELLED = 75;
const BLANK_EXTENT = 1000;

/** Round, whole values that take in zero and every value, in at most `maxSteps` steps. */
export const roundTicks = (values: readonly number[], maxSteps: number): number[] => {
  const isFlat = values.every((value) => value === 0);
  const low = isFlat ? -BLANK_EXTENT : Math.min(0, ...values);
  const high = isFlat ? BLANK_EXTENT : Math.max(0, ...values);

  for (let power = 1; ; power *= 10) {
    for (const step of [power, 2 * power, 5 * power]) {
      const first = Math.floor(low / step);
      const steps = Math.ceil(high / step) - first;

      if (steps <= maxSteps) return Array.from({ length: steps + 1 }, (_, n) => (first + n) * step);
    }
  }
};

const monthNumber = (month: string): number => +month.slice(0, 4) * 12 + +month.slice(5, 7) - 1;

/** Evenly spaced months that include January whenever they span one. */
const labelledMonths = (first: string, last: string, width: number): string[] => {
  const start = monthNumber(first);
  const count = monthNumber(last) - start + 1;
  const step = MONTH_STEPS.find((months) => (months * width) / count >= MIN_LABEL_WIDTH) ?? count;
  const months: string[] = [];

  for (let n = (step - (start % step)) % step; n < count; n += step) {
    months.push(shiftMonth(first, n));
  }
  return months;
};

const labelledDays = (first: number, last: number, width: number): string[] => {
  const step = Math.ceil(((last - first + 1) * MIN_LABEL_WIDTH * 1.25) / width);
  const days: string[] = [];

  for (let day = last; day >= first; day -= step) days.unshift(dayFromNumber(day));
  return days;
};

const place = (
  series: readonly SeriesPoint[],
  size: Size,
  xOf: (at: string) => number,
  labelled: string[]
): ChartLayout => {
  const plotHeight = size.height - 2 * INSET;
  const ticks = roundTicks(
    series.map(({ value }) => value),
    Math.min(5, Math.max(2, Math.floor(plotHeight / MIN_TICK_GAP)))
  );
  const high = Math.max(...ticks);
  const extent = high - Math.min(...ticks);
  const yOf = (value: number): number => INSET + ((high - value) / extent) * plotHeight;

  return {
    ...size,
    points: series.map(({ at, value }) => ({ at, value, x: xOf(at), y: yOf(value) })),
    zeroY: yOf(0),
    valueTicks: ticks.map((value) => ({ value, y: yOf(value) })),
    timeTicks: labelled.map((at) => ({ at, x: xOf(at) })),
  };
};

/** The line leaves zero a day before its first point. */
export const layOutLine = (
  series: readonly SeriesPoint[],
  size: Size,
  today: string
): ChartLayout => {
  const lastDay = series.at(-1)?.at ?? today;
  const last = dayNumber(lastDay);
  const first = series[0] ? dayNumber(series[0].at) : last - 6;
  const dayWidth = (size.width - 2 * INSET) / (last - first + 1);
  const xOf = (at: string): number =>
    INSET + (dayNumber(at.length > 7 ? at : `${at}-01`) - first + 1) * dayWidth;
  const labelled =
    last - first < MAX_DAYS_LABELLED
      ? labelledDays(first, last, size.width)
      : labelledMonths(shiftMonth(monthOf(dayFromNumber(first - 1)), 1), lastDay, size.width);

  return place(series, size, xOf, labelled);
};

export const layOutBars = (
  series: readonly SeriesPoint[],
  size: Size,
  today: string
): ChartLayout & { slotWidth: number } => {
  const last = series.at(-1)?.at ?? monthOf(today);
  const span = monthNumber(last) - monthNumber(series[0]?.at ?? last) + 1;
  const slots = Math.max(span, MIN_BAR_MONTHS);
  const first = shiftMonth(last, 1 - slots);
  const slotWidth = size.width / slots;
  const xOf = (at: string): number => (monthNumber(at) - monthNumber(first) + 0.5) * slotWidth;

  return { ...place(series, size, xOf, labelledMonths(first, last, size.width)), slotWidth };
};

export const nearestPoint = (points: readonly PlacedPoint[], x: number): PlacedPoint | undefined =>
  points.reduce<PlacedPoint | undefined>(
    (best, point) => (best && Math.abs(best.x - x) <= Math.abs(point.x - x) ? best : point),
    undefined
  );
