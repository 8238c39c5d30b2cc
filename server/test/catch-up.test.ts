import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import {
  createPair,
  DAY,
  pullAll,
  serveTests,
  share,
  shareBody,
  storeBody,
} from './support/scenes';

const server = serveTests();

test('a new phone gets every shared session and private store, page by page', async () => {
  const { owner, member, groupId } = await createPair(server);
  const [sessionIds, storeIds] = [[] as string[], [] as string[]];
  for (let n = 0; n < 205; n += 1) {
    sessionIds.push(await share(member, [groupId], { createdAt: n }));
    if (n % 50 > 0) continue;
    storeIds.push((await member.ok(`PUT /me/stores/${randomUUID()}`, storeBody())).id);
  }
  const idsOf = (records: { id: string }[]) => records.map(({ id }) => id);

  const first = await member.ok('GET /changes');
  assert.deepEqual([first.sessions.length + first.stores.length, first.hasMore], [200, true]);
  const all = await pullAll(member);
  assert.deepEqual([idsOf(all.sessions), idsOf(all.stores)], [sessionIds, storeIds]);
  assert.deepEqual((await pullAll(member, all.position)).sessions, []);
  assert.deepEqual(await pullAll(owner), { sessions: [], stores: [], position: 0 });

  const day = `GET /groups/${groupId}/sessions?date=${DAY}`;
  const page = await owner.ok(day);
  const rest = await owner.ok(`${day}&offset=${page.nextOffset}`);
  assert.deepEqual(
    [idsOf([...page.sessions, ...rest.sessions]), rest.nextOffset],
    [sessionIds, undefined]
  );

  await member.ok(`POST /groups/${groupId}/leave`);
  assert.deepEqual(idsOf((await pullAll(member, all.position)).sessions).sort(), sessionIds.sort());
});

test('a cursor from before a database restore starts again', async () => {
  const { member, groupId } = await createPair(server);
  await share(member, [groupId]);
  const { sessions, position } = await pullAll(member, 5000);

  assert.deepEqual([sessions.length, position], [1, 1]);
});

test('a private store keeps its later copy, is its owner’s alone, and stays deleted', async () => {
  const { owner, member } = await createPair(server);
  const id = randomUUID();
  const put = (name: string, updatedAt: number, user = member) =>
    user.ok(`PUT /me/stores/${id}`, storeBody({ name, updatedAt }));

  assert.deepEqual((await put('first', 100)).store, {
    ...storeBody({ name: 'first' }),
    id,
    isPrivate: true,
  });
  assert.equal((await put('tie', 100)).store.name, 'first');
  assert.equal((await put('ahead', 8e15)).store.updatedAt, server.clock.now());
  await put('another’s', 8e15, owner);
  assert.equal((await pullAll(member)).stores[0].store.name, 'ahead');

  await member.ok(`DELETE /me/stores/${id}`);
  assert.deepEqual(await put('late', 8e15), { state: 'deleted', id });
  assert.deepEqual((await pullAll(member)).stores, [{ state: 'deleted', id }]);
});

test('a full account takes no new record, and can still edit and delete', async () => {
  const { member, groupId } = await createPair(server);
  const id = await share(member, [groupId]);
  await server.storage.database.withConnection((db) =>
    db.execute(`update users set record_count = 200000 where id = '${member.id}'`)
  );

  assert.equal(
    await member.outcome(`PUT /sessions/${randomUUID()}/share`, shareBody([groupId])),
    'storage_full'
  );
  await member.ok(`PUT /sessions/${id}/share`, shareBody([groupId], { updatedAt: 200 }));
  await member.ok(`DELETE /sessions/${id}`);
});
