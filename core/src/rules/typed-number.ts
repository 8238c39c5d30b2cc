export type NumberFault = 'notNumber' | 'negative' | 'fraction' | 'tooLarge';

/** An exact decimal: `digits ÷ 10^places`, with no trailing zero after the point. */
export interface Decimal {
  digits: number;
  places: number;
}

// Shift_JIS files hold the yen sign where ASCII has the backslash.
const NUMBER =
  /^(?:([+\-−‐ー▲△])?[¥\\]?|[¥\\]([+\-−‐ー▲△]))(\d{1,3}(?:,\d{3})+|\d+)(?:\.(\d*))?[円枚玉]?$/;

/** Reads a number as a Japanese keyboard or spreadsheet gives it: ３，０００円, ▲7,000, 2500.0. */
export const parseDecimal = (text: string): Decimal | undefined => {
  const match = NUMBER.exec(text.normalize('NFKC').replace(/\s/g, '').replace(/、/g, ','));
  if (!match) return undefined;

  const [, signBefore, signAfter, whole = '', fraction = ''] = match;
  let places = fraction.length;
  while (fraction[places - 1] === '0') places -= 1;

  const size = Number(whole.replace(/,/g, '') + fraction.slice(0, places));
  const isNegative = (signBefore ?? signAfter ?? '+') !== '+';

  return { digits: isNegative ? 0 - size : size, places };
};

/** A whole number of either sign, at most `limit` in size. */
export const parseSignedAmount = (text: string, limit: number): number | NumberFault => {
  const decimal = parseDecimal(text);

  if (!decimal) return 'notNumber';
  if (decimal.places > 0) return 'fraction';
  return Math.abs(decimal.digits) > limit ? 'tooLarge' : decimal.digits;
};

/** A whole number from 0 to `limit`. */
export const parseAmount = (text: string, limit: number): number | NumberFault => {
  const amount = parseSignedAmount(text, limit);

  return typeof amount === 'number' && amount < 0 ? 'negative' : amount;
};
