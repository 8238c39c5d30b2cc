import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Session } from '../schemas/session';
import { ledgerWith, sampleId, sampleSession } from '../testing/samples';
import { beginCounting, closeCounts, endTimeOnFinish, sessionToCount } from './counted-session';
import { BUILT_IN_STATES, PRESETS } from './machine-presets';
import { countCell, gamesCell } from './tap-replay';

const setup = PRESETS.slot;
const { normal, at } = BUILT_IN_STATES;
const bell = countCell(normal.key, setup.buttons[0]!.key);

const count = (session: Session, logged: [string, number][]): Session => {
  const counting = { ...session, ...beginCounting(session, setup, sampleId(1)) };

  return { ...counting, ...closeCounts(counting, setup, new Map(logged)) };
};

test("a finished count's games are the sum of its states", () => {
  const session = count(sampleSession(), [
    [bell, 30],
    [gamesCell(normal.key), 200],
    [gamesCell(at.key), 50],
  ]);

  assert.equal(session.games, 250);
  assert.equal(session.logId, undefined);
  assert.deepEqual(count(session, []), session);
});

test('games that were typed in the editor survive counting on', () => {
  const typed = sampleSession({ games: 5000 });

  assert.equal(count(typed, []).games, 5000);
  assert.equal(count(typed, [[gamesCell(at.key), 10]]).games, 5010);
  assert.equal(count(typed, [[gamesCell(normal.key), 0]]).games, undefined);
});

test('a session in which nothing was counted keeps no tally', () => {
  assert.equal(count(sampleSession(), []).tally, undefined);
});

test('Finish sets the end time today and past midnight, but not days later', () => {
  const moment = (day: number, hour: number) => new Date(2026, 4, day, hour, 5).getTime();
  const session = sampleSession({ date: '2026-05-01', createdAt: moment(1, 20) });
  const ended = { ...session, endTime: '21:00' };

  assert.equal(endTimeOnFinish(ended, moment(1, 22)), '22:05');
  assert.equal(endTimeOnFinish(session, moment(2, 1)), '01:05');
  assert.equal(endTimeOnFinish(ended, moment(2, 1)), '21:00');
  assert.equal(endTimeOnFinish(session, moment(4, 9)), undefined);
});

test('counting after a move that was left open takes its units, on that day only', () => {
  const now = new Date(2026, 4, 1, 15).getTime();
  const left = sampleSession({ outUnits: 800, carriedOut: 800, updatedAt: now - 60_000 });
  const ledger = ledgerWith({ sessions: [left] });
  const session = sessionToCount(ledger, sampleId(2), now);

  assert.deepEqual(
    [session.carriedIn, session.previousId, session.startTime],
    [800, left.id, '15:00']
  );
  assert.equal(sessionToCount(ledger, sampleId(2), now + 86_400_000).carriedIn, 0);
});
