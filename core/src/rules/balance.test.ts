import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import money from '../testing/fixtures/money.json';
import { sampleSession } from '../testing/samples';
import {
  balanceUnits,
  balanceYen,
  gapYen,
  isPar,
  isYenOnly,
  netUnits,
  type Amounts,
} from './balance';
import { LIMITS } from './limits';

const figuresOf = (amounts: Amounts) => ({
  balanceYen: balanceYen(amounts),
  gapYen: gapYen(amounts),
  netUnits: netUnits(amounts),
  balanceUnits: balanceUnits(amounts),
});

for (const { id, expected, origin: _origin, ...amounts } of [
  ...money.sessions,
  ...money.realDay.sessions,
]) {
  test(`money case ${id}`, () => {
    const figures = figuresOf(sampleSession(amounts));

    assert.deepEqual(figures, { ...figures, ...expected });
  });
}

test('only a session with cash and no units is yen-only', () => {
  assert.equal(isYenOnly(sampleSession({ investYen: 1000, returnYen: 0 })), true);
  assert.equal(isYenOnly(sampleSession({ investYen: 1000 })), false);
  assert.equal(isYenOnly(sampleSession({ investStored: 46, returnYen: 500 })), false);
});

test('a blank cash return differs from ¥0', () => {
  assert.equal(balanceYen(sampleSession({ outUnits: 100 })), 2000);
  assert.equal(balanceYen(sampleSession({ outUnits: 100, returnYen: 0 })), 0);
});

test('par compares values, not the way they were written', () => {
  assert.equal(isPar({ lend: { units: 1, yen: 20 }, exchange: { units: 50, yen: 1000 } }), true);
  assert.equal(
    isPar({ lend: { units: 46, yen: 1000 }, exchange: { units: 50, yen: 1000 } }),
    false
  );
});

// The oracle follows the written formulas in exact fractions, and shares nothing with the rules.
type Fraction = [bigint, bigint];
const of = (top: number, bottom = 1): Fraction => [BigInt(top), BigInt(bottom)];
const minus = ([a, b]: Fraction, [c, d]: Fraction): Fraction => [a * d - c * b, b * d];
const times = ([a, b]: Fraction, [c, d]: Fraction): Fraction => [a * c, b * d];
const round = ([top, bottom]: Fraction) =>
  Number(top < 0n ? -((-2n * top + bottom) / (2n * bottom)) : (2n * top + bottom) / (2n * bottom));

const oracle = (s: Amounts) => {
  const unit = of(s.exchange.yen, s.exchange.units);
  const perYen = of(s.lend.units, s.lend.yen);
  const spent = s.investStored + s.carriedIn;
  const balance =
    s.returnYen === undefined
      ? minus(times(of(s.outUnits - spent), unit), of(s.investYen))
      : minus(times(of(s.deposit + s.carriedOut - spent), unit), of(s.investYen - s.returnYen));

  return {
    balanceYen: round(balance),
    gapYen: round(times(of(s.outUnits), minus(of(s.lend.yen, s.lend.units), unit))),
    netUnits: round(minus(of(s.outUnits - spent), times(of(s.investYen), perYen))),
    balanceUnits: round(times(balance, perYen)),
  };
};

test('every figure equals a BigInt oracle, up to the limits', () => {
  // Small values make exact halves and zeros common; large ones outgrow a double's products.
  const upTo = (min: number, max: number) =>
    fc.oneof(fc.integer({ min, max: 8 }), fc.integer({ min, max }));
  const units = upTo(0, LIMITS.units);
  const yen = upTo(0, LIMITS.yen);
  const rate = fc.record({ units: upTo(1, LIMITS.rateSide), yen: upTo(1, LIMITS.rateSide) });
  const amounts = fc.record({
    lend: rate,
    exchange: rate,
    investYen: yen,
    returnYen: fc.option(yen, { nil: undefined, freq: 2 }),
    investStored: units,
    carriedIn: units,
    outUnits: units,
    carriedOut: units,
    deposit: units,
  });

  fc.assert(
    fc.property(amounts, (sample) => {
      const expected = oracle(sample);

      fc.pre(Number.isSafeInteger(expected.balanceUnits));
      assert.deepEqual(figuresOf(sample), expected);
    }),
    { seed: 46, numRuns: 20_000 }
  );
});
