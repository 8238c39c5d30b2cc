import { applyShareChoice } from '@pachinko-ledger/core/rules/share-choice';
import { sampleSession } from '@pachinko-ledger/core/testing/samples';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { DAY, share, storeBody } from '../../server/test/support/scenes';
import { serveScenes } from './testing/scene.mts';
import { until, type TestPhone } from './testing/test-phone.mts';

const { server, scene, phoneOf } = serveScenes();

const putStore = (phone: TestPhone, id: string, fields: object) =>
  phone.commit(() => ({
    put: { stores: [{ ...storeBody({ updatedAt: phone.now() }), id, isPrivate: true, ...fields }] },
  }));

/** As a CSV import leaves it: private, and stamped when it was read. */
const importRow = (phone: TestPhone, id: string, investYen: number) => {
  const stamps = { createdAt: phone.now(), updatedAt: phone.now() };
  const sessions = [sampleSession({ id, date: DAY, investYen, isOutsideStored: true, ...stamps })];

  return phone.commit(() => ({ put: { sessions } }));
};

/** As the editor saves it. */
const saveWithTicks = async (phone: TestPhone, id: string, ticks: Record<string, boolean>) => {
  await phone.edit(id, applyShareChoice(phone.session(id)!, phone.user.id, [], { ticks }));
  await phone.wake();
};

test('a friend’s edit arrives over the socket, and after a restart of the server', async () => {
  const { phone, groupId, friendEdits } = await scene({ hasSocket: true });
  const id = await phone.add([groupId]);

  await phone.wake();
  await friendEdits(id, { investYen: 1000 });
  await until(() => phone.session(id)!.investYen === 1000);

  await phone.pass();
  await server.restart();
  await friendEdits(id, { investYen: 2000 });
  await until(() => (phone.timers.advance(20), phone.session(id)!.investYen === 2000));
});

test('revoking the token is noticed over the socket', async () => {
  const { phone, author } = await scene({ hasSocket: true });

  await author.ok('POST /auth/sign-out');
  await until(() => phone.isRefused);
});

test('a pulled edit is never refused, and cuts the link and tap log that it outdates', async () => {
  const { phone, groupId, friendEdits } = await scene();
  const store = { id: randomUUID(), name: '駅前ホール' };
  const logId = randomUUID();
  const id = await phone.add([groupId], { store, outUnits: 100, carriedOut: 100, logId });
  const nextId = await phone.add(undefined, { store, carriedIn: 100, previousId: id });

  await phone.wake();
  assert.deepEqual([phone.session(id)!.logId, phone.session(id)!.nextId], [logId, nextId]);

  await friendEdits(id, { investStored: 500, carriedOut: 0 });
  await phone.wake();
  const pulled = phone.session(id)!;

  assert.deepEqual(
    [pulled.investStored, pulled.logId, pulled.nextId, pulled.isOutsideStored],
    [500, undefined, undefined, undefined]
  );
  assert.equal(phone.session(nextId)!.previousId, undefined);
});

test('a pull leaves an unsent edit alone', async () => {
  const { phone, groupId, friendEdits, seen } = await scene();
  const id = await phone.add([groupId]);

  await phone.wake();
  await friendEdits(id, { investYen: 1000 });
  server.clock.advance(1000);
  phone.relay = async (send) => {
    phone.relay = (next) => next();
    return send().finally(() => phone.edit(id, { investYen: 2000 }));
  };
  await phone.wake();
  assert.equal(phone.session(id)!.investYen, 2000);

  await phone.wake();
  assert.equal((await seen())[0].play.investYen, 2000);
});

test('leaving a group keeps its sessions in the ledger', async () => {
  const { phone, author, groupId } = await scene();
  const id = await phone.add([groupId], { investYen: 1000 });

  await phone.wake();
  await author.ok(`POST /groups/${groupId}/leave`);
  await phone.wake();
  assert.deepEqual([phone.status(id), phone.session(id)!.investYen], ['private', 1000]);
});

test('a new phone recovers every page, outside its stored balances', async () => {
  const { author, groupId } = await scene();

  for (let n = 0; n < 205; n++) await share(author, [groupId]);
  const phone = await phoneOf(author);
  const sessions = [...phone.ledger.sessions.values()];

  assert.equal(sessions.filter(({ isOutsideStored }) => isOutsideStored).length, 205);
  assert.deepEqual(phone.sends(), []);
});

test('a delete reaches the author’s other phone, unless that holds an unsent edit', async () => {
  const { phone, author, groupId, seen } = await scene();
  const [plain, edited] = [await phone.add([groupId]), await phone.add([groupId])];

  await phone.wake();
  const other = await phoneOf(author);
  await other.edit(edited, { investYen: 1000 });
  await Promise.all([phone.remove(plain), phone.remove(edited)]);
  await phone.wake();
  await other.wake();

  assert.deepEqual([...other.ledger.sessions.keys()], [edited]);
  assert.deepEqual([other.status(edited), other.notices], ['private', [{ kind: 'withdrawn' }]]);
  assert.deepEqual(await seen(), []);
});

test('a restore keeps the deleted session that it brings back, and pulls what came since', async () => {
  const { phone, groupId, friendEdits } = await scene();
  const [deleted, edited] = [await phone.add([groupId]), await phone.add([groupId])];

  await phone.wake();
  const backup = phone.ledger;
  await phone.remove(deleted);
  await friendEdits(edited, { investYen: 1000 });
  const added = await phone.add([groupId]);
  await phone.wake();
  await phone.wake();
  await phone.pass(50);

  phone.replaceLedger(backup);
  await phone.pass(50);
  assert.deepEqual([deleted, edited, added].map(phone.status), ['private', 'sent', 'sent']);
  assert.equal(phone.session(edited)!.investYen, 1000);
});

test('a restored session can be shared again, and returns to the other phone', async () => {
  const { phone, author, groupId, seen } = await scene();
  const id = await phone.add([groupId], { investYen: 1000 });

  await phone.wake();
  const [backup, other] = [phone.ledger, await phoneOf(author)];
  await phone.remove(id);
  await phone.wake();
  await other.wake();
  phone.replaceLedger(backup);
  await phone.wake();
  await saveWithTicks(phone, id, {});
  assert.deepEqual([await seen(), other.session(id)], [[], undefined]);

  await saveWithTicks(phone, id, { [groupId]: true });
  await other.wake();
  assert.deepEqual([phone.status(id), other.status(id), phone.notices], ['sent', 'sent', []]);
  assert.equal((await seen())[0].play.investYen, 1000);

  phone.replaceLedger(backup);
  await phone.wake();
  assert.deepEqual([phone.ledger.sessions.size, phone.status(id)], [1, 'sent']);
});

test('a row that is deleted and imported again is shared on the second tick, after a notice', async () => {
  const { phone, groupId, seen } = await scene();
  const id = await phone.add([groupId]);

  await phone.wake();
  await phone.remove(id);
  await phone.wake();
  await phone.wake();
  await importRow(phone, id, 1000);
  await saveWithTicks(phone, id, { [groupId]: true });
  assert.deepEqual([phone.status(id), phone.notices], ['private', [{ kind: 'withdrawn' }]]);

  await saveWithTicks(phone, id, { [groupId]: true });
  assert.equal((await seen())[0].play.investYen, 1000);
});

test('two players who import one file both share its rows, and delete only their own', async () => {
  const { phone, friend, groupId, seen } = await scene();
  const [friends, id] = [await phoneOf(friend), randomUUID()];

  for (const each of [phone, friends]) {
    await importRow(each, id, 1000);
    await saveWithTicks(each, id, { [groupId]: true });
    assert.deepEqual([[...each.ledger.sessions.keys()], each.status(id)], [[id], 'sent']);
  }
  await phone.remove(id);
  await phone.wake();
  await friends.wake();
  assert.deepEqual([(await seen()).map(({ ownId }) => ownId), friends.status(id)], [[id], 'sent']);
});

test('an old export, imported before signing in, does not undo the edits made since', async () => {
  const { phone, author, groupId, friendEdits, seen } = await scene();
  const id = await phone.add([groupId], { investYen: 1000 });

  await phone.wake();
  await friendEdits(id, { investYen: 2000 });
  server.clock.advance(1000);
  const fresh = await phoneOf(author, { isOnline: false });
  await importRow(fresh, id, 1000);
  fresh.isOnline = true;
  await fresh.wake();

  assert.deepEqual([fresh.session(id)!.investYen, (await seen())[0].play.investYen], [2000, 2000]);
});

test('a page that was on its way during a restore does not move the restored cursor', async () => {
  const { phone, author, groupId } = await scene();
  const backup = phone.ledger;

  await share(author, [groupId]);
  await phone.wake();
  await share(author, [groupId]);
  phone.relay = async (send) => {
    phone.relay = (next) => next();
    return send().finally(() => phone.replaceLedger(backup));
  };
  await phone.wake();
  assert.equal(phone.ledger.sessions.size, 2);
});

test('private stores follow their account, and no other', async () => {
  const { phone, author, friend } = await scene();
  const [id, goneId] = [randomUUID(), randomUUID()];

  await putStore(phone, id, {});
  await putStore(phone, goneId, {});
  await putStore(phone, 'listed-1', { isPrivate: false });
  await phone.pass(50);
  const other = await phoneOf(author);
  assert.deepEqual([...other.ledger.stores.keys()].sort(), [id, goneId].sort());

  await putStore(phone, id, { name: 'older', updatedAt: phone.now() + 1 });
  server.clock.advance(1000);
  await putStore(other, id, { name: 'newer' });
  await other.commit(() => ({ remove: { stores: [goneId] } }));
  await other.wake();
  await phone.wake();
  assert.deepEqual(
    [phone.ledger.stores.get(id)!.name, phone.ledger.stores.has(goneId)],
    ['newer', false]
  );

  phone.calls = [];
  await phone.start(friend).wake();
  assert.deepEqual(phone.sends(), []);
});

test('sessions and stores of an account that was deleted elsewhere are free for the next one', async () => {
  const { phone, author, friend, groupId, seen } = await scene();
  const [id, storeId] = [await phone.add([groupId]), randomUUID()];

  await putStore(phone, storeId, {});
  await phone.wake();
  await phone.start(friend).wake();
  assert.equal(phone.session(id)!.sharing!.accountId, author.id);

  await author.ok('DELETE /me');
  await phone.start(friend).wake();
  assert.equal(phone.status(id), 'private');
  await saveWithTicks(phone, id, { [groupId]: true });
  assert.equal((await seen())[0].author.id, friend.id);
  assert.deepEqual([...(await phoneOf(friend)).ledger.stores.keys()], [storeId]);
});
