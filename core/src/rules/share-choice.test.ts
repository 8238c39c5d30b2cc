import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ledgerWith, sampleId, sampleSession } from '../testing/samples';
import { applyChange } from './ledger';
import { withoutAccount } from './share-account';
import { applyShareChoice } from './share-choice';
import { shareStatus } from './share-status';

const [accountId, friendId, first, second, jointId] = [1, 2, 3, 4, 5].map(sampleId);
const joint = { id: jointId, groupId: first, participantIds: [accountId, friendId] };

const choose = (fields: object, choice: object) =>
  applyShareChoice(sampleSession(fields), accountId, [first, second], { ticks: {}, ...choice });

test('a first save goes to every group but the unticked, and with none stays private', () => {
  assert.deepEqual(choose({}, {}).sharing?.groupIds, [first, second]);
  assert.deepEqual(choose({}, { ticks: { [first]: false } }).sharing?.groupIds, [second]);
  assert.equal(choose({}, { ticks: { [first]: false, [second]: false } }).sharing, undefined);
});

test('a later save keeps its destinations, and unticking the last is still sent', () => {
  const sharing = { accountId, groupIds: [first], sentStamp: 1 };
  const unticked = choose({ sharing }, { ticks: { [first]: false } });

  assert.deepEqual(choose({ sharing }, {}).sharing, { ...sharing, jointStart: undefined });
  assert.equal(shareStatus(sampleSession({ ...unticked, updatedAt: 2 })), 'queued');
});

test('an unsent joint play outlasts an edit, and ends with Solo or with its group’s tick', () => {
  const started = choose({}, { joint });

  assert.deepEqual(choose(started, {}), started);
  for (const choice of [{ joint: 'solo' }, { ticks: { [first]: false } }]) {
    const { jointPlayId, sharing } = choose(started, choice);

    assert.deepEqual([jointPlayId, sharing?.jointStart], [undefined, undefined]);
  }
});

test('a deleted account leaves its sessions private, and another account’s queue alone', () => {
  const ledger = ledgerWith({
    sessions: [accountId, friendId].map((id) =>
      sampleSession({ sharing: { accountId: id, groupIds: [first] } })
    ),
    removals: [accountId, friendId].map((id) => ({ id, accountId: id })),
    cursors: [accountId, friendId].map((id) => ({ id, position: 1 })),
  });
  const { sessions, removals, cursors } = applyChange(ledger, withoutAccount(ledger, accountId));

  assert.deepEqual([...sessions.values()].map(shareStatus), ['private', 'queued']);
  assert.deepEqual([...removals.keys(), ...cursors.keys()], [friendId, friendId]);
});
