import { retryShare } from '@pachinko-ledger/core/rules/share-status';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { createGroup } from '../../server/test/support/scenes';
import { DAY_MS } from '../../server/test/support/test-server';
import { recordsIn, serveScenes } from './testing/scene.mts';
import { ApiFailure, type TestPhone } from './testing/test-phone.mts';

const { server, scene, phoneOf } = serveScenes();

const retry = async (phone: TestPhone, id: string, joinedIds: string[]) => {
  await phone.commit((ledger) => retryShare(ledger.sessions.get(id), joinedIds));
  await phone.pass(50);
};

test('a save is sent by itself, with nothing but what the group may see', async () => {
  const { phone, groupId, seen } = await scene();
  const id = await phone.add([groupId], { outUnits: 600, isOutsideStored: true });

  assert.equal(phone.status(id), 'queued');
  await phone.pass(50);

  assert.equal(phone.status(id), 'sent');
  assert.equal((await seen())[0].balanceYen, 12_000);
  assert.doesNotMatch(JSON.stringify(phone.sends()[0]!.data), /isOutsideStored|accountId/);
  assert.equal(phone.session(id)!.isOutsideStored, true);
});

test('private and unfinished sessions never leave the phone', async () => {
  const { phone, groupId, seen } = await scene();

  await phone.remove(await phone.add(undefined));
  await phone.add(undefined);
  const id = await phone.add([groupId], { isInProgress: true });
  await phone.wake();
  assert.deepEqual(phone.sends(), []);

  await phone.edit(id, { isInProgress: undefined });
  await phone.pass(50);
  assert.equal((await seen()).length, 1);
});

test('a share is retried after 5 s, 30 s and 5 min, and then waits for Retry', async () => {
  const { phone, groupId, seen } = await scene();

  phone.loseSignal();
  phone.calls = [];
  const id = await phone.add([groupId]);
  await phone.pass(50);

  for (const [n, delayMs] of [5_000, 30_000, 300_000].entries()) {
    await phone.pass(delayMs - 1);
    assert.deepEqual([phone.calls.length, phone.status(id)], [n + 1, 'queued']);
    await phone.pass(1);
    assert.equal(phone.calls.length, n + 2);
  }
  assert.equal(phone.status(id), 'failed');

  phone.isOnline = true;
  await phone.pass(DAY_MS);
  assert.equal(phone.calls.length, 4);

  await retry(phone, id, [groupId]);
  assert.deepEqual([phone.status(id), (await seen()).length], ['sent', 1]);
});

test('foreground uses up no timed retry, and sends a share that has failed', async () => {
  const { phone, groupId } = await scene();

  phone.loseSignal();
  const id = await phone.add([groupId]);
  for (let n = 0; n < 6; n++) await phone.wake();
  assert.equal(phone.status(id), 'queued');

  for (const delayMs of [5_000, 30_000, 300_000]) await phone.pass(delayMs);
  assert.equal(phone.status(id), 'failed');

  phone.isOnline = true;
  await phone.wake();
  assert.equal(phone.status(id), 'sent');
});

test('a record that the server keeps failing on holds up no other', async () => {
  const { phone, groupId } = await scene();
  const [first, second] = [await phone.add([groupId]), await phone.add([groupId])];

  phone.relay = (send, { url }) =>
    url!.includes(first) ? Promise.reject(new ApiFailure('internal_error', 500)) : send();
  for (const delayMs of [50, 5_000, 30_000, 300_000]) await phone.pass(delayMs);

  assert.deepEqual([phone.status(first), phone.status(second)], ['failed', 'sent']);
});

test('an answer that cannot be saved is fetched again, with no second effect', async () => {
  const { phone, groupId, friendEdits, seen } = await scene({ clockSkewMs: DAY_MS });
  const id = await phone.add([groupId], { investYen: 1000 });

  phone.isDiskFull = true;
  await phone.pass(50);
  await friendEdits(id, { investYen: 2000 });
  phone.isDiskFull = false;
  await phone.pass(5000);

  assert.equal((await seen())[0].play.investYen, 2000);
  assert.equal(phone.session(id)!.investYen, 2000);
});

test('an edit made while the last one is on its way is still sent', async () => {
  const { phone, groupId, seen } = await scene();
  const id = await phone.add([groupId], { investYen: 1000 });

  phone.relay = async (send, { method }) => {
    if (method !== 'PUT') return send();
    phone.relay = (next) => next();
    return send().finally(() => phone.edit(id, { investYen: 2000 }));
  };
  await phone.pass(50);
  assert.deepEqual([phone.status(id), phone.session(id)!.investYen], ['queued', 2000]);

  await phone.pass(50);
  assert.equal((await seen())[0].play.investYen, 2000);
});

test('an older edit loses with a notice, and its untick still holds', async () => {
  const { phone, author, groupId, friendEdits } = await scene();
  const otherId = await createGroup(author);
  const id = await phone.add([groupId, otherId]);

  await phone.wake();
  await phone.edit(id, { investYen: 1000 }, [groupId]);
  await friendEdits(id, { investYen: 2000 });
  await phone.wake();

  assert.deepEqual(phone.notices, [{ kind: 'conflict' }]);
  assert.equal(phone.session(id)!.investYen, 2000);
  assert.deepEqual(await recordsIn(author, otherId), []);
});

test('a delete beats a later edit, and a session unshared is never mentioned again', async () => {
  const { phone, groupId, friendEdits, seen } = await scene();
  const [deleted, unshared] = [await phone.add([groupId]), await phone.add([groupId])];

  await phone.wake();
  await phone.remove(deleted);
  await phone.edit(unshared, { investYen: 1000 }, []);
  await friendEdits(deleted, { investYen: 2000 });
  await friendEdits(unshared, { investYen: 2000 });
  await phone.wake();
  assert.deepEqual(await seen(), []);
  assert.deepEqual([phone.session(deleted), phone.session(unshared)!.investYen], [undefined, 1000]);

  phone.calls = [];
  await phone.edit(unshared, { investYen: 3000 });
  await phone.wake();
  assert.deepEqual(phone.sends(), []);
});

test('an untick beats a later edit from the author’s other phone, which keeps that edit', async () => {
  const { phone, author, groupId, seen } = await scene();
  const id = await phone.add([groupId]);

  await phone.wake();
  const other = await phoneOf(author);
  await phone.edit(id, {}, []);
  await phone.wake();
  server.clock.advance(1000);
  await other.edit(id, { investYen: 1000 }, [groupId]);
  await other.wake();

  assert.deepEqual(await seen(), []);
  assert.deepEqual([other.status(id), other.session(id)!.investYen], ['private', 1000]);
});

test('an untick that arrives after a later edit from the author’s other phone still holds', async () => {
  const { phone, author, groupId, seen } = await scene();
  const keptId = await createGroup(author);
  const id = await phone.add([groupId, keptId]);

  await phone.wake();
  const other = await phoneOf(author);
  await phone.edit(id, {}, [keptId]);
  server.clock.advance(1000);
  await other.edit(id, { investYen: 1000 });
  await other.wake();
  await phone.wake();

  assert.deepEqual(await seen(), []);
  assert.equal((await recordsIn(author, keptId))[0].play.investYen, 1000);
});

test('an edit does not undo an untick that its phone could not pull', async () => {
  const { phone, author, groupId, seen } = await scene();
  const id = await phone.add([groupId]);

  await phone.wake();
  const other = await phoneOf(author);
  await phone.edit(id, {}, []);
  await phone.wake();
  server.clock.advance(1000);
  await other.edit(id, { investYen: 1000 });
  other.relay = (send, { method }) =>
    method ? send() : Promise.reject(new ApiFailure('internal_error', 500));
  await other.wake();

  assert.deepEqual(await seen(), []);
  assert.deepEqual([other.status(id), other.session(id)!.investYen], ['private', 1000]);
});

test('a read-only group refuses at once, the others take it, and Retry works later', async () => {
  const { phone, author, groupId, friendEdits, seen } = await scene();

  await server.grantPlan(author.id, 'groupUp');
  await createGroup(author);
  const thirdId = await createGroup(author);
  await server.endPlan(author.id, 'groupUp');
  const id = await phone.add([groupId, thirdId]);
  await phone.wake();

  assert.deepEqual(phone.notices, [{ kind: 'refused', code: 'group_read_only' }]);
  assert.deepEqual([phone.status(id), (await seen()).length], ['failed', 1]);

  await friendEdits(id, { investYen: 2000 });
  await phone.wake();
  assert.deepEqual([phone.status(id), phone.sends().length], ['failed', 1]);

  await server.grantPlan(author.id, 'groupUp');
  await retry(phone, id, [groupId, thirdId]);
  assert.equal(phone.status(id), 'sent');
  assert.equal((await recordsIn(author, thirdId))[0].play.investYen, 2000);
});

test('Retry gives up on a group that the player was removed from', async () => {
  const { phone, author, friend, groupId } = await scene();

  await friend.ok(`DELETE /groups/${groupId}/members/${author.id}`);
  const id = await phone.add([groupId]);
  await phone.wake();
  assert.equal(phone.session(id)!.sharing!.failure!.code, 'group_not_found');

  await retry(phone, id, []);
  assert.equal(phone.status(id), 'private');
});

test('a 401 pauses the queue, which only its own account sends', async () => {
  const { phone, author, friend, groupId, seen } = await scene();
  const gone = await phone.add([groupId]);

  await phone.wake();
  await author.ok('POST /auth/sign-out');
  await phone.remove(gone);
  const id = await phone.add([groupId]);
  await phone.wake();
  assert.deepEqual([phone.isRefused, phone.status(id)], [true, 'queued']);

  phone.calls = [];
  await phone.pass(DAY_MS);
  await phone.start(friend).wake();
  assert.deepEqual(phone.sends(), []);

  await phone.start(await server.signIn(author.displayName)).wake();
  assert.deepEqual(
    (await seen()).map((record) => record.id),
    [id]
  );
});

test('a joint play started with no signal reaches the group with its session', async () => {
  const { phone, author, friend, groupId } = await scene();
  const jointPlayId = randomUUID();
  const jointStart = { groupId, participantIds: [author.id, friend.id] };

  phone.loseSignal();
  const id = await phone.add(undefined, {
    returnYen: 1001,
    jointPlayId,
    sharing: { accountId: author.id, groupIds: [groupId], jointStart },
  });
  await phone.wake();
  phone.isOnline = true;
  await phone.wake();

  const { participants } = await friend.ok(`GET /joint-plays/${jointPlayId}`);
  assert.deepEqual(
    participants.map(({ splitYen }) => splitYen),
    [501, 500]
  );
  assert.equal(phone.session(id)!.sharing!.jointStart, undefined);
});

test('a refused joint play is reported, and its session is shared all the same', async () => {
  const { phone, author, groupId, seen } = await scene();
  const jointStart = { groupId, participantIds: [author.id, randomUUID()] };
  const id = await phone.add(undefined, {
    jointPlayId: randomUUID(),
    sharing: { accountId: author.id, groupIds: [groupId], jointStart },
  });

  await phone.wake();
  assert.deepEqual(phone.notices, [{ kind: 'refused', code: 'member_not_found' }]);
  assert.deepEqual([phone.status(id), (await seen()).length], ['failed', 1]);
});
