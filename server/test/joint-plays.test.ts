import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import money from '../../core/src/testing/fixtures/money.json';
import type { TestUser } from './support/api-client';
import { createGroup, DAY, MONTH, play, serveTests, share, times } from './support/scenes';

const server = serveTests();

const startOuting = async (people: number) => {
  const users = await times(people + 1, () => server.signIn());
  const [starter, ...others] = users as [TestUser, ...TestUser[]];
  const groupId = await createGroup(starter, ...others);
  const id = randomUUID();
  const request = {
    groupId,
    date: DAY,
    participantIds: users.slice(0, people).map((user) => user.id),
  };
  await starter.ok(`PUT /joint-plays/${id}`, request);

  return {
    id,
    groupId,
    request,
    starter,
    second: users[1]!,
    bystander: users[people]!,
    attach: (user: TestUser, yen: number, groupIds = [groupId]) =>
      share(user, groupIds, {
        jointPlayId: id,
        play: play({ investYen: 50_000, outUnits: 0, returnYen: 50_000 + yen }),
      }),
    column: async (field: string) =>
      (await starter.ok(`GET /joint-plays/${id}`)).participants.map((person: any) => person[field]),
  };
};

for (const { totalYen, people, splits } of money.splits) {
  test(`check 10: ¥${totalYen} among ${people} is ${splits.join(' / ')}`, async () => {
    const { starter, second, attach, column } = await startOuting(people);
    await attach(starter, -4000);
    await attach(second, totalYen);
    await attach(second, 4000);

    const own = [-4000, totalYen + 4000, 0].slice(0, people);
    assert.deepEqual(await column('splitYen'), splits);
    assert.deepEqual(await column('ownYen'), own);
    assert.deepEqual(
      await column('differenceYen'),
      splits.map((yen, n) => yen - own[n]!)
    );
  });
}

test('only participants’ sessions that are shared to its group count', async () => {
  const { starter, second, bystander, attach, column } = await startOuting(2);
  const counted = await attach(starter, 1000);
  await attach(bystander, 2000);
  await attach(second, 4000, [await createGroup(second)]);
  await second.ok(`DELETE /sessions/${await attach(second, 8000)}`);

  assert.deepEqual(await column('sessionIds'), [[counted], []]);
  assert.deepEqual(await column('splitYen'), [500, 500]);
});

test('the editor is offered the day’s joint plays that name the caller; the group lists all', async () => {
  const { id, groupId, second, bystander } = await startOuting(2);
  const idsAt = async (user: TestUser, path: string) =>
    (await user.ok(`GET ${path}`)).jointPlays.map((jointPlay: any) => jointPlay.id);

  assert.deepEqual(await idsAt(second, `/joint-plays?date=${DAY}`), [id]);
  assert.deepEqual(await idsAt(second, '/joint-plays?date=2026-05-02'), []);
  assert.deepEqual(await idsAt(bystander, `/joint-plays?date=${DAY}`), []);
  assert.deepEqual(await idsAt(bystander, `/groups/${groupId}/joint-plays?month=${MONTH}`), [id]);
});

test('only the starter changes or dissolves it, among 2 to 10 distinct members', async () => {
  const { id, request, starter, second, bystander, column } = await startOuting(2);
  const put = (user: TestUser, fields: object) =>
    user.outcome(`PUT /joint-plays/${id}`, { ...request, ...fields });
  const among = (...participantIds: string[]) => put(starter, { participantIds });

  assert.equal(await put(second, {}), 'forbidden');
  assert.equal(await put(starter, { groupId: await createGroup(starter) }), 'id_taken');
  assert.equal(await among(second.id, bystander.id), 'forbidden');
  assert.equal(await among(starter.id, randomUUID()), 'member_not_found');
  assert.equal(await among(starter.id), 'invalid_request');
  assert.equal(await among(starter.id, starter.id.toUpperCase()), 'invalid_request');
  assert.equal(
    await among(starter.id, ...Array.from({ length: 10 }, () => randomUUID())),
    'invalid_request'
  );

  assert.equal(await among(bystander.id, starter.id), 'ok');
  assert.deepEqual(await column('id'), [bystander.id, starter.id]);
  await starter.ok(`DELETE /joint-plays/${id}`);
  assert.equal(await starter.outcome(`GET /joint-plays/${id}`), 'joint_play_not_found');
});

test('a participant who leaves the group takes their result out of the split', async () => {
  const { groupId, starter, second, attach, column } = await startOuting(3);
  await attach(starter, 3000);
  await attach(second, 9000);
  await second.ok(`POST /groups/${groupId}/leave`);

  assert.deepEqual(await column('splitYen'), [1500, 1500]);
});
