import { addDays, format, getDay, isExists } from 'date-fns';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isCalendarDay, localDay, shiftMonth, weekdayOf } from './calendar';

test('days that exist, and their weekdays, agree with date-fns', () => {
  for (const year of [1950, 1969, 2000, 2024, 2026, 2099]) {
    for (let month = 0; month <= 13; month++) {
      for (let day = 0; day <= 99; day++) {
        const text = `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;

        assert.equal(isCalendarDay(text), isExists(year, month - 1, day), text);
        if (isCalendarDay(text))
          assert.equal(weekdayOf(text), getDay(new Date(year, month - 1, day)));
      }
    }
  }
});

test('a day is the local one, just after midnight too', () => {
  process.env.TZ = 'Asia/Tokyo';
  const moment = new Date('2026-12-31T15:05:00Z');

  assert.equal(localDay(moment), '2027-01-01');
  assert.equal(localDay(addDays(moment, 59)), format(addDays(moment, 59), 'yyyy-MM-dd'));
});

test('months shift across years', () => {
  assert.deepEqual(
    [-13, -1, 0, 11, 12].map((by) => shiftMonth('2026-01', by)),
    ['2024-12', '2025-12', '2026-01', '2026-12', '2027-01']
  );
});
