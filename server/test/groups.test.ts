import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import {
  cellsOf,
  countOf,
  createGroup,
  createPair,
  DAY,
  dumpTables,
  issueCode,
  memoBody,
  play,
  pullAll,
  serveTests,
  share,
  storeBody,
  times,
} from './support/scenes';
import type { TestUser } from './support/api-client';
import { HOUR_MS } from './support/test-server';

const server = serveTests();

const join = (user: TestUser, code: string) => user.outcome('POST /groups/join', { code });
const groupsOf = async (user: TestUser) => (await user.ok('GET /groups')).groups;

test('a code works for 24 hours, in any case or width, beside newer ones', async () => {
  const { owner, groupId } = await createPair(server);
  const { code, expiresAt } = await owner.ok(`POST /groups/${groupId}/codes`);
  assert.match(code, /^[A-Z2-9]{8}$/);
  assert.equal(Date.parse(expiresAt), server.clock.now() + 24 * HOUR_MS);

  await issueCode(owner, groupId);
  server.clock.advance(24 * HOUR_MS - 1);
  const typed = code
    .toLowerCase()
    .replace(/./g, (letter: string) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0));
  const joiner = await server.signIn();

  for (let tap = 0; tap < 2; tap += 1) {
    const group = await joiner.ok('POST /groups/join', { code: typed });
    assert.deepEqual([group.id, group.role, group.memberCount], [groupId, 'member', 3]);
  }
});

test('check 7: a code issued 25 hours ago has expired and makes no member', async () => {
  const { owner, groupId } = await createPair(server);
  const code = await issueCode(owner, groupId);
  server.clock.advance(25 * HOUR_MS);
  const late = await server.signIn();

  const expired = await late.send('POST /groups/join', { code });
  const unknown = await late.send('POST /groups/join', { code: 'IIIIOOOO' });
  assert.deepEqual([expired.status, expired.body.message], [410, 'Code expired']);
  assert.deepEqual([unknown.status, unknown.body.message], [404, 'Code not found']);
  assert.deepEqual(await groupsOf(late), []);
});

test('ten wrong codes an hour is the limit, also at once and across a restart', async () => {
  const { owner, groupId } = await createPair(server);
  const guesser = await server.signIn();

  assert.deepEqual(countOf(await times(14, () => join(guesser, 'wrong'))), {
    code_not_found: 10,
    too_many_wrong_codes: 4,
  });
  await server.restart();
  const code = await issueCode(owner, groupId);
  assert.equal(await join(guesser, code), 'too_many_wrong_codes');

  server.clock.advance(HOUR_MS);
  assert.equal(await join(guesser, code), 'ok');
});

test('a removed member comes back only on a newer code; the older one still serves others', async () => {
  const { owner, member, groupId } = await createPair(server);
  const older = await issueCode(owner, groupId);
  await owner.ok(`DELETE /groups/${groupId}/members/${member.id}`);

  assert.equal(await join(member, older), 'code_expired');
  assert.equal(await join(await server.signIn(), older), 'ok');
  assert.equal(await join(member, await issueCode(owner, groupId)), 'ok');
});

test('a create that is sent again makes one group, and nobody else can take its id', async () => {
  const [owner, other] = [await server.signIn(), await server.signIn()];
  const request = { id: randomUUID(), name: ' 朝一組 ', mode: 'joint' };

  assert.deepEqual(await times(3, () => owner.outcome('POST /groups', request)), [
    'ok',
    'ok',
    'ok',
  ]);
  assert.deepEqual(
    (await groupsOf(owner)).map((group: any) => group.name),
    ['朝一組']
  );
  assert.equal(await other.outcome('POST /groups', request), 'id_taken');
});

for (const [way, call] of Object.entries({
  leaving: (groupId: string) => `POST /groups/${groupId}/leave`,
  removal: (groupId: string, userId: string) => `DELETE /groups/${groupId}/members/${userId}`,
  'the group’s deletion': (groupId: string) => `DELETE /groups/${groupId}`,
})) {
  test(`${way} takes a member’s sessions out of that group only, and their phone learns of it`, async () => {
    const { owner, member, groupId } = await createPair(server);
    const otherId = await createGroup(member);
    const [lone, both] = [await share(member, [groupId]), await share(member, [groupId, otherId])];
    const { position } = await pullAll(member);

    await (way === 'leaving' ? member : owner).ok(call(groupId, member.id));

    const { sessions } = await pullAll(member, position);
    const copyOf = (id: string) => sessions.find((copy) => copy.id === id);
    assert.deepEqual([copyOf(lone).state, copyOf(both).groupIds], ['unshared', [otherId]]);
    assert.equal((await cellsOf(member, otherId))[0].sessionCount, 1);
    if (way !== 'the group’s deletion') assert.deepEqual(await cellsOf(owner, groupId), []);
  });
}

test('a transfer needs another member, and makes the owner a member', async () => {
  const { owner, member, groupId } = await createPair(server);
  const transfer = `POST /groups/${groupId}/transfer`;

  assert.equal(await owner.outcome(transfer, { userId: randomUUID() }), 'member_not_found');
  assert.equal(await owner.outcome(`DELETE /groups/${groupId}/members/${owner.id}`), 'forbidden');
  const group = await owner.ok(transfer, { userId: member.id });
  assert.deepEqual([group.role, group.ownerId], ['member', member.id]);
});

test('a group passes to the earliest admin, else the earliest member, and ends with the last', async () => {
  const [owner, first, second, admin] = (await times(4, () => server.signIn())) as [
    TestUser,
    TestUser,
    TestUser,
    TestUser,
  ];
  await server.grantPlan(owner.id, 'all');
  const groupId = await createGroup(owner, first, second, admin);
  const code = await issueCode(owner, groupId);
  await owner.ok(`PUT /groups/${groupId}/members/${admin.id}/role`, { role: 'admin' });
  const ownerNow = async () => (await second.ok(`GET /groups/${groupId}`)).ownerId;

  await owner.ok('DELETE /me');
  assert.equal(await ownerNow(), admin.id);
  await admin.ok(`POST /groups/${groupId}/leave`);
  assert.equal(await ownerNow(), first.id);

  await first.ok('DELETE /me');
  await second.ok('DELETE /me');
  assert.equal(await join(admin, code), 'code_not_found');
});

test('deleting an account leaves no row that names it, and others keep their records', async () => {
  const { owner: leaver, member, groupId } = await createPair(server);
  const theirs = await share(member, [groupId]);
  await share(leaver, [groupId]);
  await server.grantPlan(leaver.id, 'all');
  await join(leaver, 'wrong');
  await leaver.ok(`PUT /groups/${groupId}/sessions/${theirs}`, {
    play: play({ investYen: 0 }),
    updatedAt: 8e15,
  });
  await leaver.ok(`PUT /me/stores/${randomUUID()}`, storeBody());
  await leaver.ok(`PUT /joint-plays/${randomUUID()}`, {
    groupId,
    date: DAY,
    participantIds: [leaver.id, member.id],
  });
  await leaver.ok('POST /templates', memoBody());
  await leaver.ok(`POST /templates/${(await member.ok('POST /templates', memoBody())).id}/reports`);

  assert.ok((await dumpTables(server)).includes(leaver.id));
  assert.deepEqual(await leaver.ok('DELETE /me'), { appleRevocation: 'notApple' });
  assert.ok(!(await dumpTables(server)).includes(leaver.id));

  assert.equal(await leaver.outcome('GET /me'), 'unauthorized');
  assert.deepEqual(
    (await cellsOf(member, groupId)).map((cell: any) => cell.balanceYen),
    [12_000]
  );
  assert.equal((await member.ok('GET /feed')).entries[0].editor, undefined);
});

test('the same name is the same user, also after a rename', async () => {
  const first = await server.signIn('たろう');
  await first.ok('PATCH /me', { displayName: 'じろう' });

  assert.deepEqual(await (await server.signIn('たろう')).ok('GET /me'), {
    id: first.id,
    displayName: 'じろう',
  });
});
