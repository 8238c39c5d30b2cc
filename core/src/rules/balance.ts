import type { Rate } from '../schemas/primitives';
import type { Play } from '../schemas/session';

export type Amounts = Pick<
  Play,
  | 'lend'
  | 'exchange'
  | 'investYen'
  | 'investStored'
  | 'carriedIn'
  | 'outUnits'
  | 'carriedOut'
  | 'deposit'
  | 'returnYen'
>;

/** Exact for safe integers: rounds half away from zero and never gives −0. */
export const divideRounded = (dividend: number, divisor: number): number => {
  const remainder = dividend % divisor;
  const quotient = (dividend - remainder) / divisor;

  return (2 * Math.abs(remainder) >= divisor ? quotient + Math.sign(dividend) : quotient) + 0;
};

/** `a × b ÷ divisor`, rounded once. Only extreme rates outgrow doubles and pay for BigInt. */
const scaleRounded = (a: number, b: number, divisor: number): number => {
  if (Number.isSafeInteger(a * b)) return divideRounded(a * b, divisor);

  const product = BigInt(a) * BigInt(b);
  const wide = BigInt(divisor);

  return Number(product / wide) + divideRounded(Number(product % wide), divisor);
};

const spentUnits = (amounts: Amounts): number => amounts.investStored + amounts.carriedIn;

/** The balance times `exchange.units`, which is always whole. */
const scaledBalance = (amounts: Amounts): number => {
  const { exchange, investYen, returnYen } = amounts;
  const keptUnits =
    returnYen === undefined ? amounts.outUnits : amounts.deposit + amounts.carriedOut;

  return (
    (keptUnits - spentUnits(amounts)) * exchange.yen +
    ((returnYen ?? 0) - investYen) * exchange.units
  );
};

export const balanceYen = (amounts: Amounts): number =>
  divideRounded(scaledBalance(amounts), amounts.exchange.units);

/** The balance at the session's own lend price, from the unrounded yen. */
export const balanceUnits = (amounts: Amounts): number =>
  scaleRounded(
    scaledBalance(amounts),
    amounts.lend.units,
    amounts.exchange.units * amounts.lend.yen
  );

/** Positive when a unit is worth more at `a` than at `b`. */
export const compareRates = (a: Rate, b: Rate): number => a.yen * b.units - b.yen * a.units;

export const isPar = (rates: Pick<Amounts, 'lend' | 'exchange'>): boolean =>
  compareRates(rates.lend, rates.exchange) === 0;

/** Cash in and cash out with no units: it has no gap and no net. */
export const isYenOnly = (amounts: Amounts): boolean =>
  amounts.returnYen !== undefined && amounts.outUnits === 0 && spentUnits(amounts) === 0;

/** The lend value of the units won, less their exchange value. */
export const gapYen = ({ outUnits, lend, exchange }: Amounts): number =>
  scaleRounded(outUnits, compareRates(lend, exchange), lend.units * exchange.units);

export const gapUnits = ({ outUnits, lend, exchange }: Amounts): number =>
  scaleRounded(outUnits, compareRates(lend, exchange), lend.yen * exchange.units);

/** 差枚: units won less units put in, counting cash at the lend price. */
export const netUnits = (amounts: Amounts): number => {
  const { lend, investYen, outUnits } = amounts;

  return divideRounded(
    (outUnits - spentUnits(amounts)) * lend.yen - investYen * lend.units,
    lend.yen
  );
};

export const unitsToYen = (units: number, rate: Rate): number =>
  divideRounded(units * rate.yen, rate.units);
