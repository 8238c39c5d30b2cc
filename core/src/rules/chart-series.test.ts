import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sampleSession, sampleSessions } from '../testing/samples';
import { amountOf, cumulativeSeries, MAX_DAILY_POINTS, monthlySeries } from './chart-series';
import { parCorner } from './corner';
import { buildTimeline } from './timeline';

const TIMELINE = buildTimeline([
  sampleSession({ date: '2025-05-31', investYen: 8000 }),
  sampleSession({ date: '2025-06-01', investYen: 4000 }),
  sampleSession({ date: '2026-05-01', investYen: 10_000, outUnits: 600 }),
  sampleSession({ date: '2026-05-01', ...parCorner('slot', 5), investYen: 1000 }),
  sampleSession({ date: '2026-05-03', investYen: 500 }),
  sampleSession({ date: '2026-07-01', investYen: 9000, isInProgress: true }),
]);

test('the line has a point for each finished day and starts from zero in its range', () => {
  const values = cumulativeSeries(TIMELINE, 'all').map(({ value }) => value);

  assert.deepEqual(values, [-8000, -12_000, -11_000, -11_500]);
  assert.deepEqual(cumulativeSeries(TIMELINE, 'year'), [
    { at: '2025-06-01', value: -4000 },
    { at: '2026-05-01', value: -3000 },
    { at: '2026-05-03', value: -3500 },
  ]);
});

test("a corner's charts hold only its own units", () => {
  assert.deepEqual(cumulativeSeries(TIMELINE, 'all', 'slot:5'), [
    { at: '2026-05-01', value: -200 },
  ]);
  assert.deepEqual(monthlySeries(TIMELINE, 'month', 'slot:20'), [{ at: '2026-05', value: 75 }]);
});

test('the line ends on the lifetime total, the bars add up to it, and points stay few', () => {
  const corners = fc.constantFrom(undefined, 'slot:20', 'pachinko:4');

  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2500 }), corners, (count, corner) => {
      const timeline = buildTimeline(sampleSessions(count, count));
      const total = amountOf(timeline.totals, corner);
      const line = cumulativeSeries(timeline, 'all', corner);
      const bars = monthlySeries(timeline, 'all', corner);

      assert.equal(line.at(-1)?.value, total);
      assert.equal(
        bars.reduce((sum, { value }) => sum + value, 0),
        total ?? 0
      );
      assert.ok(line.length <= MAX_DAILY_POINTS);
      assert.ok(line.every(({ at }, n) => at > (line[n - 1]?.at ?? '')));
    }),
    { seed: 7, numRuns: 40 }
  );
});
