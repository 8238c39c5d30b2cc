import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isCalendarDay, localDay, shiftMonth, weekdayOf } from './calendar';

test('only days that exist are calendar days', () => {
  const real = ['1950-01-01', '2000-02-29', '2024-02-29', '2099-12-31'];
  const unreal = ['1949-12-31', '2026-02-29', '2026-04-31', '2026-13-01', '2026-00-10', '2026-1-1'];

  assert.deepEqual([...real, ...unreal].filter(isCalendarDay), real);
});

test('weekdays hold before and after 1970', () => {
  assert.deepEqual(['1969-12-28', '1970-01-01', '2027-01-06'].map(weekdayOf), [0, 4, 3]);
});

test('a day is the local one, just after midnight too', () => {
  process.env.TZ = 'Asia/Tokyo';
  const moment = new Date('2026-12-31T15:05:00Z');

  assert.equal(localDay(moment), '2027-01-01');
});

test('months shift across years', () => {
  assert.deepEqual(
    [-13, -1, 0, 11, 12].map((by) => shiftMonth('2026-01', by)),
    ['2024-12', '2025-12', '2026-01', '2026-12', '2027-01']
  );
});
