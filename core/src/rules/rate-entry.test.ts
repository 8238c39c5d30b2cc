import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { rateSchema } from '../schemas/primitives';
import { compareRates } from './balance';
import { entryOfRate, rateFromEntry, type RateStyle } from './rate-entry';
import { ratePresets } from './rate-presets';

const read = (style: RateStyle, amount: string, prizeYen = '') =>
  rateFromEntry({ style, amount, prizeYen });
const style = fc.constantFrom<RateStyle>('per1000', 'per100', 'yenEach', 'prize');

test('rates said as players say them become exact pairs', () => {
  assert.deepEqual(read('per1000', '４６枚'), { units: 46, yen: 1000 });
  assert.deepEqual(read('per100', '5.6'), { units: 56, yen: 1000 });
  assert.deepEqual(read('per100', '28玉'), { units: 280, yen: 1000 });
  assert.deepEqual(read('per100', '5.15'), { units: 103, yen: 2000 });
  assert.deepEqual(read('yenEach', '3円'), { units: 1, yen: 3 });
  assert.deepEqual(read('yenEach', '0.5'), { units: 2000, yen: 1000 });
  assert.deepEqual(read('prize', '280', '¥5,000'), { units: 56, yen: 1000 });
});

test('a bad rate names its cause', () => {
  assert.equal(read('per1000', '0'), 'notPositive');
  assert.equal(read('per1000', '-46'), 'notPositive');
  assert.equal(read('prize', '280', '0'), 'notPositive');
  assert.equal(read('prize', '280'), 'notNumber');
  assert.equal(read('per100', '等価'), 'notNumber');
  assert.equal(read('per1000', '100001'), 'pastLimit');
  assert.equal(read('yenEach', '21.739131'), 'pastLimit');
});

test('presets scale to the corner', () => {
  assert.deepEqual(
    ratePresets('slot', 5, 'lend').map(({ units }) => units),
    [200, 188, 184]
  );
  assert.deepEqual(ratePresets('slot', 6.25, 'lend'), []);
});

test('showing a rate in the form and reading it back never changes it', () => {
  const side = fc.oneof(
    fc.integer({ min: 1, max: 400 }),
    fc.constant(1000),
    fc.integer({ min: 1, max: 100_000 })
  );

  fc.assert(
    fc.property(fc.record({ units: side, yen: side }), style, (rate, preferred) => {
      assert.equal(
        compareRates(rateSchema.parse(rateFromEntry(entryOfRate(rate, preferred))), rate),
        0
      );
    }),
    { seed: 56, numRuns: 5000 }
  );
});

test('any text gives a cause or a rate within the limits', () => {
  const text = fc.string({ unit: fc.constantFrom(...'001569.,-枚e'), maxLength: 22 });

  fc.assert(
    fc.property(style, text, text, (said, amount, prizeYen) => {
      const rate = read(said, amount, prizeYen);

      return typeof rate === 'string' || rateSchema.safeParse(rate).success;
    }),
    { seed: 28, numRuns: 10_000 }
  );
});
