import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sampleSession } from '../testing/samples';
import { buildTimeline } from './timeline';
import { entryKey, newestEntries } from './timeline-entries';

const TIMELINE = buildTimeline([
  sampleSession({ id: 'a', date: '2026-04-30' }),
  sampleSession({ id: 'b', date: '2026-05-01' }),
  sampleSession({ id: 'c', date: '2026-05-01' }),
]);

test('entries stop at the limit, with no heading left over', () => {
  const may = ['2026-05', '2026-05-01', 'c', 'b'];

  assert.deepEqual(newestEntries(TIMELINE, 2).map(entryKey), may);
  assert.deepEqual(newestEntries(TIMELINE, 9).map(entryKey), [
    ...may,
    '2026-04',
    '2026-04-30',
    'a',
  ]);
});

test('days that hold only totals are not listed', () => {
  const [may, april] = TIMELINE.months;
  const bare = { ...april!, days: april!.days.map((day) => ({ ...day, sessions: [] })) };

  assert.equal(newestEntries({ ...TIMELINE, months: [may!, bare] }, 9).length, 4);
});
