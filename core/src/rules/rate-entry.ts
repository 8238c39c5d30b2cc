import type { Rate } from '../schemas/primitives';
import { LIMITS } from './limits';
import { parseDecimal } from './typed-number';

/** How players say a rate: 46枚貸し, 5.6枚 or 28玉, 3円, or 280 medals for a ¥5,000 prize. */
export type RateStyle = 'per1000' | 'per100' | 'yenEach' | 'prize';

export interface RateEntry {
  style: RateStyle;
  amount: string;
  /** Only for `prize`. */
  prizeYen: string;
}

export type RateFault = 'notNumber' | 'notPositive' | 'pastLimit';

const YEN_PER_STYLE = { per1000: 1000, per100: 100 };
const MOST_PLACES = 6;

const greatestDivisor = (a: number, b: number): number => (b === 0 ? a : greatestDivisor(b, a % b));

/** Per ¥1,000 where that is whole, as stores post it; otherwise in lowest terms. */
const tidy = ({ units, yen }: Rate): Rate => {
  const divisor = greatestDivisor(units, yen);
  const lowest = { units: units / divisor, yen: yen / divisor };
  const per1000 = (lowest.units * 1000) / lowest.yen;

  return Number.isInteger(per1000) && per1000 <= LIMITS.rateSide
    ? { units: per1000, yen: 1000 }
    : lowest;
};

export const rateFromEntry = ({ style, amount, prizeYen }: RateEntry): Rate | RateFault => {
  const typed = parseDecimal(amount);
  const prize = style === 'prize' ? parseDecimal(prizeYen) : { digits: 1, places: 0 };

  if (!typed || !prize) return 'notNumber';
  if (typed.digits <= 0 || prize.digits <= 0) return 'notPositive';
  if (typed.places + prize.places > MOST_PLACES) return 'pastLimit';

  const scale = 10 ** typed.places;
  const yenSide = style === 'per1000' || style === 'per100' ? YEN_PER_STYLE[style] : prize.digits;
  const exact =
    style === 'yenEach'
      ? { units: scale, yen: typed.digits }
      : { units: typed.digits * 10 ** prize.places, yen: yenSide * scale };
  if (!Number.isSafeInteger(exact.units) || !Number.isSafeInteger(exact.yen)) return 'pastLimit';

  const rate = tidy(exact);

  return Math.max(rate.units, rate.yen) > LIMITS.rateSide ? 'pastLimit' : rate;
};

/** The rate in one style, or undefined where that takes more than two decimal places. */
export const entryInStyle = (rate: Rate, style: RateStyle): RateEntry | undefined => {
  if (style === 'prize') return { style, amount: String(rate.units), prizeYen: String(rate.yen) };

  const [dividend, divisor] =
    style === 'yenEach' ? [rate.yen, rate.units] : [rate.units * YEN_PER_STYLE[style], rate.yen];

  return (dividend * 100) % divisor === 0
    ? { style, amount: String(dividend / divisor), prizeYen: '' }
    : undefined;
};

/** Never rounds: it falls back to a style that says the rate exactly. */
export const entryOfRate = (rate: Rate, preferred: RateStyle): RateEntry =>
  entryInStyle(rate, preferred) ??
  entryInStyle(rate, 'yenEach') ??
  (entryInStyle(rate, 'prize') as RateEntry);
