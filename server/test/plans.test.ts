import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import type { TestUser } from './support/api-client';
import { cellsOf, createGroup, createPair, DAY, play, serveTests, share } from './support/scenes';
import { DAY_MS } from './support/test-server';

const server = serveTests();

const buy = (user: TestUser, product: string) =>
  user.ok('POST /entitlements/purchase', { product });
const readOnlyFlags = async (user: TestUser) =>
  (await user.ok('GET /groups')).groups.map((group: any) => group.isReadOnly);

test('a purchase runs for 30 days by the server’s clock, and a repeat adds nothing', async () => {
  const user = await server.signIn();
  const expiresAt = new Date(server.clock.now() + 30 * DAY_MS).toISOString();
  await buy(user, 'adOff');

  assert.deepEqual((await buy(user, 'adOff')).entitlements, [
    { product: 'adOff', status: 'active', expiresAt },
  ]);
  server.clock.advance(30 * DAY_MS);
  assert.deepEqual((await user.ok('GET /entitlements')).entitlements, [
    { product: 'adOff', status: 'expired', expiresAt },
  ]);
});

test('a purchase never shortens a longer grant', async () => {
  const user = await server.signIn();
  await server.grantPlan(user.id, 'all', 365);

  const [{ expiresAt }] = (await buy(user, 'all')).entitlements;
  assert.equal(Date.parse(expiresAt), server.clock.now() + 365 * DAY_MS);
});

test('check 12: when groupUp expires, all data stays and the two latest of four groups turn read-only', async () => {
  const [user, friend] = [await server.signIn(), await server.signIn()];
  await buy(user, 'groupUp');
  const ids = [
    await createGroup(user),
    await createGroup(user),
    await createGroup(user),
    await createGroup(user, friend),
  ];
  const last = `/groups/${ids[3]}`;
  const [own, theirs] = [await share(user, ids), await share(friend, [ids[3]!])];
  server.clock.advance(31 * DAY_MS);

  assert.deepEqual(await readOnlyFlags(user), [false, false, true, true]);
  assert.deepEqual(await readOnlyFlags(friend), [false]);
  for (const id of ids)
    assert.ok((await cellsOf(user, id)).some((cell: any) => cell.userId === user.id));

  const edit = { play: play({ investYen: 1 }), updatedAt: 200 };
  for (const [call, body] of [
    [`PUT ${last}/sessions/${theirs}`, edit],
    [`POST ${last}/codes`],
    [`PATCH ${last}`, { mode: 'joint' }],
    [`DELETE ${last}/members/${friend.id}`],
    [
      `PUT /joint-plays/${randomUUID()}`,
      { groupId: ids[3], date: DAY, participantIds: [user.id, friend.id] },
    ],
  ] as const) {
    assert.equal(await user.outcome(call, body), 'group_read_only', call);
  }
  assert.equal(await user.outcome(`PUT ${last}/sessions/${own}`, edit), 'ok');

  await user.ok(`POST /groups/${ids[0]}/leave`);
  assert.deepEqual(await readOnlyFlags(user), [false, false, true]);
  await buy(user, 'all');
  assert.deepEqual(await readOnlyFlags(user), [false, false, false]);
});

test('mode and roles lapse with the owner’s plan, and return on renewal', async () => {
  const { owner, member, groupId } = await createPair(server);
  await buy(owner, 'permGroup');
  await owner.ok(`PUT /groups/${groupId}/members/${member.id}/role`, { role: 'admin' });
  const standing = async () => {
    const { mode, role, permissioned } = await member.ok(`GET /groups/${groupId}`);

    return [mode, role, permissioned, await member.outcome(`POST /groups/${groupId}/codes`)];
  };

  server.clock.advance(30 * DAY_MS);
  await buy(member, 'all');
  assert.deepEqual(await standing(), ['standard', 'admin', false, 'forbidden']);
  await buy(owner, 'all');
  assert.deepEqual(await standing(), ['standard', 'admin', true, 'ok']);
});
