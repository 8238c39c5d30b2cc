import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { arbitrarySessions } from '../testing/arbitrary-sessions';
import { sampleId, sampleSession, sampleSessions } from '../testing/samples';
import { analyse, averageOf, parseRowId, rowId, sortRows, sumRows, winPercent } from './analysis';
import { AXES, isOverlapping, NO_VALUE, type Axis } from './axes';
import { parCorner } from './corner';
import { createNarrowing, testsOf } from './session-filter';
import { buildTimeline } from './timeline';

const ledgers = fc
  .tuple(arbitrarySessions, fc.nat(40), fc.integer({ min: 1, max: 999 }))
  .map(([odd, count, seed]) =>
    buildTimeline(
      [
        ...odd.filter(({ lend }) => lend.units < 100 * lend.yen),
        ...sampleSessions(count, seed),
      ].map((session, n) => ({
        ...session,
        ...(n % 7 === 3 && { isInProgress: true as const }),
        ...(n % 4 === 1 && { jointPlayId: sampleId(n) }),
        ...(n % 3 === 1 && {
          sharing: { accountId: sampleId(0), groupIds: [sampleId(1), sampleId(2)].slice(n % 2) },
        }),
      }))
    )
  );

test('every axis but tag and group adds up to the lifetime total, in yen and in units', () => {
  const additive = AXES.filter((axis) => !isOverlapping(axis));

  assert.deepEqual([AXES.length, additive.length], [13, 11]);
  fc.assert(
    fc.property(ledgers, (timeline) => {
      for (const axis of additive) {
        const { sessions, wins, yen, corners } = timeline.totals;
        const [sum = { sessions: 0, wins: 0, total: 0 }] = sumRows(analyse(timeline, axis, 'yen'));
        const byCorner = sumRows(analyse(timeline, axis, 'units')).map((row) => [
          row.corner,
          { sessions: row.sessions, units: row.total },
        ]);

        assert.deepEqual([sum.sessions, sum.wins, sum.total], [sessions, wins, yen]);
        assert.deepEqual(Object.fromEntries(byCorner), corners);
      }
    }),
    { seed: 5, numRuns: 100 }
  );
});

test("filtering by a row gives exactly that row's figures", () => {
  fc.assert(
    fc.property(ledgers, fc.constantFrom(...AXES), (timeline, axis) => {
      for (const row of analyse(timeline, axis, 'yen')) {
        const { key } = parseRowId(rowId(row));
        const { totals } = createNarrowing(testsOf({ text: '', keys: { [axis]: key } }))(timeline);

        assert.deepEqual(
          [totals.sessions, totals.wins, totals.yen],
          [row.sessions, row.wins, row.total]
        );
      }
    }),
    { seed: 6, numRuns: 100 }
  );
});

const WORKED = buildTimeline([
  sampleSession({
    date: '2026-05-01',
    investYen: 10_000,
    outUnits: 600,
    startTime: '09:59',
    tags: ['a', 'b', 'a'],
    store: { id: 's1', name: 'New name' },
    machine: { id: 'm1', name: 'Juggler' },
    jointPlayId: sampleId(9),
    sharing: { accountId: sampleId(0), groupIds: ['g1', 'g2'] },
  }),
  sampleSession({
    date: '2025-12-07',
    ...parCorner('slot', 5),
    investYen: 1000,
    tags: ['b'],
    store: { id: 's1', name: 'Old name' },
  }),
  sampleSession({ date: '2025-12-01', ...parCorner('pachinko', 4), investYen: 400, outUnits: 100 }),
  sampleSession({ date: '2024-01-01', investYen: 5000, isInProgress: true }),
]);

const EXPECTED: Record<Axis, Record<string, number>> = {
  lifetime: { all: 1000 },
  year: { 2026: 2000, 2025: -1000 },
  month: { '2026-05': 2000, '2025-12': -1000 },
  weekday: { 5: 2000, 0: -1000, 1: 0 },
  dayOfMonth: { '01': 2000, '07': -1000 },
  machine: { m1: 2000, [NO_VALUE]: -1000 },
  store: { s1: 1000, [NO_VALUE]: 0 },
  tag: { a: 2000, b: 1000, [NO_VALUE]: 0 },
  gameType: { slot: 1000, pachinko: 0 },
  group: { g1: 2000, g2: 2000, [NO_VALUE]: -1000 },
  startHour: { '09': 2000, [NO_VALUE]: -1000 },
  rateTier: { 'slot:20': 2000, 'slot:5': -1000, 'pachinko:4': 0 },
  jointPlay: { joint: 2000, solo: -1000 },
};

for (const axis of AXES) {
  test(`the ${axis} axis puts each finished session in its rows`, () => {
    const totals = analyse(WORKED, axis, 'yen').map(({ key, total }) => [key, total]);

    assert.deepEqual(Object.fromEntries(totals), EXPECTED[axis]);
  });
}

test('breaking even is no win, and a store goes by its newest name', () => {
  const lifetime = analyse(WORKED, 'lifetime', 'yen')[0]!;

  assert.deepEqual([averageOf(lifetime), winPercent(lifetime)], [333, 33]);
  assert.equal(analyse(WORKED, 'store', 'yen')[0]?.name, 'New name');
});

test('units of different corners stay in rows of their own', () => {
  const rows = analyse(WORKED, 'gameType', 'units').filter(({ key }) => key === 'slot');

  assert.deepEqual(
    rows.map(({ corner, total }) => [corner, total]),
    [
      ['slot:20', 100],
      ['slot:5', -200],
    ]
  );
});

test('rows sort either way with "none" last, and corners sort by price', () => {
  const keys = (axis: Axis, column: 'label' | 'total', isDescending: boolean) =>
    sortRows(analyse(WORKED, axis, 'yen'), axis, { column, isDescending }).map(({ key }) => key);

  assert.deepEqual(keys('tag', 'total', true), ['a', 'b', NO_VALUE]);
  assert.deepEqual(keys('tag', 'total', false), ['b', 'a', NO_VALUE]);
  assert.deepEqual(keys('rateTier', 'label', false), ['pachinko:4', 'slot:5', 'slot:20']);
});
