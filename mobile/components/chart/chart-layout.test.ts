import { dayFromNumber } from '@pachinko-ledger/core/rules/calendar';
import fc from 'fast-check';

import { layOutBars, layOutLine, nearestPoint, roundTicks } from '@/components/chart/chart-layout';
import { barsPath } from '@/components/chart/chart-paths';

import { signedCompact } from '@/i18n/signed-figures';

const SIZE = { width: 242, height: 116 };
const TODAY = '2026-05-10';

test('ticks are round, whole and take in zero', () => {
  expect(roundTicks([2000], 4)).toEqual([0, 500, 1000, 1500, 2000]);
  expect(roundTicks([-31_000, 8000], 3)).toEqual([-40_000, -20_000, 0, 20_000]);
  expect(roundTicks([1], 5)).toEqual([0, 1]);
  expect(roundTicks([0], 2)).toEqual([-1000, 0, 1000]);
});

test('any series stays inside the plot, on the right side of zero, with labels apart', () => {
  const series = fc
    .tuple(fc.constantFrom(3, 70, 90, 400, 4000, 50_000), fc.integer({ min: -7000, max: -3000 }))
    .chain(([span, start]) =>
      fc.uniqueArray(
        fc.record({
          at: fc.nat(span).map((day) => dayFromNumber(start + day)),
          value: fc.oneof(fc.integer({ min: -9, max: 9 }), fc.integer({ min: -1e12, max: 1e12 })),
        }),
        { selector: ({ at }) => at }
      )
    )
    .map((points) => points.sort((a, b) => a.at.localeCompare(b.at)));

  fc.assert(
    fc.property(series, (days) => {
      const months = days.map(({ at, value }) => ({ at: at.slice(0, 7), value }));

      for (const layout of [layOutLine(days, SIZE, TODAY), layOutBars(months, SIZE, TODAY)]) {
        const xs = layout.timeTicks.map(({ x }) => x);

        for (const { x, y, value } of layout.points) {
          expect(x > 0 && x < SIZE.width && y > 0 && y < SIZE.height).toBe(true);
          expect(Math.sign(layout.zeroY - y)).toBe(Math.sign(value));
        }
        expect(xs.length).toBeGreaterThan(0);
        expect(xs.every((x, n) => x > 0 && x < SIZE.width && x - (xs[n - 1] ?? -40) >= 36)).toBe(
          true
        );
      }
    }),
    { seed: 8, numRuns: 500 }
  );
});

test('months without play keep their place among the bars', () => {
  const series = ['2026-01', '2026-02', '2026-08'].map((at) => ({ at, value: 1 }));
  const { points } = layOutBars(series, { width: 80, height: 76 }, TODAY);

  expect(points.map(({ x }) => x)).toEqual([5, 15, 75]);
  expect(nearestPoint(points, 44)?.at).toBe('2026-02');
  expect(nearestPoint(points, 900)?.at).toBe('2026-08');
});

test('a gain rises from the zero line, a loss hangs from it and an even month shows', () => {
  const bar = (value: number, y: number) => barsPath([{ at: '', x: 20, y, value }], 50, 100);

  expect(bar(5, 10)).toBe('M8 10h24v40h-24z');
  expect(bar(-5, 70)).toBe('M8 50h24v20h-24z');
  expect(bar(0, 50)).toBe('M8 49h24v2h-24z');
});

test('large figures shorten as each language counts', () => {
  const values = [0, -500, 12_500, -10_000_000, 250_000_000];

  expect(values.map((value) => signedCompact(value, 'ja')).join(' ')).toBe(
    '0 -500 +1.25万 -1000万 +2.5億'
  );
  expect(values.map((value) => signedCompact(value, 'en')).join(' ')).toBe(
    '0 -500 +12.5k -10M +250M'
  );
});
