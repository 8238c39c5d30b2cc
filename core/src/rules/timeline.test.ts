import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Session } from '../schemas/session';
import { sampleSession, sampleSessions } from '../testing/samples';
import { balanceUnits, balanceYen } from './balance';
import { cornerKey } from './corner';
import { buildTimeline, sessionsOf, updateTimeline } from './timeline';
import type { Totals } from './totals';

const assertAddsUp = (totals: Totals, sessions: readonly Session[]) => {
  const rows = sessions.filter((session) => !session.isInProgress);
  const sum = (part: Session[], figure: (session: Session) => number) =>
    part.reduce((total, row) => total + figure(row), 0);
  const corners = [...new Set(rows.map(cornerKey))].map((key) => {
    const own = rows.filter((row) => cornerKey(row) === key);

    return [key, { sessions: own.length, units: sum(own, balanceUnits) }];
  });

  assert.deepEqual(totals, {
    sessions: rows.length,
    wins: rows.filter((row) => balanceYen(row) > 0).length,
    yen: sum(rows, balanceYen),
    corners: Object.fromEntries(corners),
  });
};

test('after any edits, rows add up to every day, month and lifetime total', () => {
  const edit = fc.record({
    index: fc.nat(39),
    to: fc.option(
      fc.record({
        date: fc.constantFrom('2026-12-31', '2026-12-01', '2026-11-30', '2019-02-28'),
        outUnits: fc.nat(5000),
        isInProgress: fc.constantFrom(true as const, undefined, undefined),
      })
    ),
  });

  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 999 }),
      fc.array(edit, { maxLength: 25 }),
      (seed, edits) => {
        const pool = sampleSessions(40, seed);
        const present = new Map(pool.slice(0, 25).map((session) => [session.id, session]));
        let timeline = buildTimeline(present.values());

        for (const { index, to } of edits) {
          const old = present.get(pool[index]!.id);
          const next = to && { ...pool[index]!, ...to };

          timeline = updateTimeline(timeline, old ? [old] : [], next ? [next] : []);
          if (next) present.set(next.id, next);
          else present.delete(pool[index]!.id);
        }

        assert.deepEqual(timeline, buildTimeline(present.values()));
        assertAddsUp(timeline.totals, [...present.values()]);
        for (const { totals, days } of timeline.months) {
          assertAddsUp(
            totals,
            days.flatMap((day) => day.sessions)
          );
          for (const day of days) assertAddsUp(day.totals, day.sessions);
        }
        const dates = [...sessionsOf(timeline)].map(({ date }) => date);

        assert.deepEqual(
          dates,
          [...present.values()]
            .map(({ date }) => date)
            .sort()
            .reverse()
        );
      }
    ),
    { seed: 6, numRuns: 200 }
  );
});

test('a change leaves the other months as they were', () => {
  const before = buildTimeline(sampleSessions(100));
  const after = updateTimeline(before, [], [sampleSession({ date: '2026-12-15' })]);

  assert.notEqual(after.months[0], before.months[0]);
  assert.ok(after.months.slice(1).every((month, index) => month === before.months[index + 1]));
});
