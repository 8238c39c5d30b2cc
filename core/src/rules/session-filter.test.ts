import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sampleId, sampleSession, sampleSessions } from '../testing/samples';
import { createNarrowing, testsOf, type SessionFilter } from './session-filter';
import { buildTimeline, sessionsOf, updateTimeline } from './timeline';

const TIMELINE = buildTimeline([
  sampleSession({ id: 'c', machine: { id: 'm1', name: 'マイジャグラーV' }, tags: ['朝イチ'] }),
  sampleSession({ id: 'b', store: { id: 's1', name: '駅前ホール' }, note: 'ジャグラーは満席' }),
  sampleSession({
    id: 'a',
    gameType: 'pachinko',
    cabinet: '777',
    memo: [{ key: sampleId(1), label: '演出', type: 'text', value: 'Rainbow' }],
  }),
]);

const found = (filter: Partial<SessionFilter>) =>
  [...sessionsOf(createNarrowing(testsOf({ text: '', keys: {}, ...filter }))(TIMELINE))]
    .map(({ id }) => id)
    .sort();

test('text is found in any width, case or kana, and every word must match', () => {
  assert.deepEqual(found({ text: 'じゃぐらー' }), ['b', 'c']);
  assert.deepEqual(found({ text: 'ｼﾞｬｸﾞﾗｰ　駅前' }), ['b']);
  assert.deepEqual(found({ text: '朝いち' }), ['c']);
  assert.deepEqual(found({ text: 'ＲＡＩＮ ７７' }), ['a']);
  assert.deepEqual(found({ text: '北斗' }), []);
  assert.deepEqual(found({ text: ' .* ' }), ['a', 'b', 'c']);
});

test('choices combine with each other and with text', () => {
  assert.deepEqual(found({ keys: { gameType: 'slot', store: undefined } }), ['b', 'c']);
  assert.deepEqual(found({ keys: { gameType: 'slot', store: '' } }), ['c']);
  assert.deepEqual(found({ keys: { store: 's1' }, text: 'マイ' }), []);
});

test('after a save only the changed month is read again', () => {
  const timeline = buildTimeline(sampleSessions(500));
  const seen: string[] = [];
  const narrow = createNarrowing([({ date }) => seen.push(date.slice(0, 7)) > 0]);
  const before = narrow(timeline);

  seen.length = 0;
  const added = sampleSession({ date: '2026-12-31', investYen: 1000 });
  const after = narrow(updateTimeline(timeline, [], [added]));

  assert.deepEqual([...new Set(seen)], ['2026-12']);
  assert.equal(after.months[1], before.months[1]);
  assert.equal(after.totals.yen, timeline.totals.yen - 1000);
});
