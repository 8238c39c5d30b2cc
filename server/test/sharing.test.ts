import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import {
  cellsOf,
  createGroup,
  createPair,
  DAY,
  play,
  pullAll,
  serveTests,
  share,
  shareBody,
} from './support/scenes';
import { DAY_MS } from './support/test-server';

const server = serveTests();

const edit = (investYen: number, updatedAt: number) => ({ play: play({ investYen }), updatedAt });

/** A member's session, in a group whose owner may edit it. */
const sharedSession = async () => {
  const pair = await createPair(server);
  const id = await share(pair.member, [pair.groupId]);

  return {
    ...pair,
    id,
    own: `PUT /sessions/${id}/share`,
    record: `/groups/${pair.groupId}/sessions/${id}`,
  };
};

test('a member sees a record with symbol names, at the balance that the server computes', async () => {
  const { owner, member, groupId } = await createPair(server);
  const [stateKey, buttonKey] = [randomUUID(), randomUUID()];
  const counted = play({
    exchange: { units: 48, yen: 1000 },
    outUnits: 780,
    tally: {
      states: [{ key: stateKey, name: '$a', games: 100 }],
      buttons: [{ key: buttonKey, name: 'R.B/2' }],
      counts: [{ stateKey, buttonKey, value: 3 }],
    },
  });
  await share(member, [groupId], { play: { ...counted, balanceYen: 1 } });
  await share(member, [groupId], { createdAt: 2 });

  const { sessions } = await owner.ok(`GET /groups/${groupId}/sessions?date=${DAY}`);
  assert.deepEqual(sessions[0].play, counted);
  assert.equal(sessions[0].balanceYen, 6250);
  assert.deepEqual(await cellsOf(owner, groupId), [
    { date: DAY, userId: member.id, sessionCount: 2, balanceYen: 8250 },
  ]);
});

test('a new date moves the record in every group, whoever edits it', async () => {
  const { owner, member, groupId, own, record } = await sharedSession();
  const otherId = await createGroup(member);
  await member.ok(own, shareBody([groupId, otherId], { updatedAt: 101 }));
  await owner.ok(`PUT ${record}`, { play: play({ date: '2026-04-30' }), updatedAt: 200 });

  for (const id of [groupId, otherId]) {
    assert.deepEqual(await cellsOf(member, id), []);
    assert.equal((await cellsOf(member, id, '2026-04'))[0].date, '2026-04-30');
  }
});

test('a resend has no second effect', async () => {
  const { member, groupId, own } = await sharedSession();
  const { position, sessions } = await pullAll(member);

  assert.deepEqual(await member.ok(own, shareBody([groupId])), { copy: sessions[0], refusals: [] });
  assert.equal((await pullAll(member)).position, position);
});

test('the later stamp wins, and a tie keeps the stored copy', async () => {
  const { owner, member, groupId, own, record } = await sharedSession();
  await member.ok(own, shareBody([groupId], edit(1000, 200)));

  for (const stamp of [150, 200]) {
    for (const reply of [
      await member.send(own, shareBody([groupId], edit(2000, stamp))),
      await owner.send(`PUT ${record}`, edit(2000, stamp)),
    ]) {
      const { code, copy } = reply.body;
      assert.deepEqual(
        [reply.status, code, copy.play.investYen, copy.updatedAt],
        [409, 'stale_write', 1000, 200]
      );
    }
  }
});

test('a clock that runs ahead is capped, so it does not always win', async () => {
  const { owner, member, groupId, own, record } = await sharedSession();
  const now = server.clock.now();

  const { copy } = await member.ok(own, shareBody([groupId], edit(1000, now + 365 * DAY_MS)));
  assert.equal(copy.updatedAt, now);
  assert.equal((await owner.ok(`PUT ${record}`, edit(2000, now + 1))).updatedAt, now + 1);
});

test('the resend of a capped request does not beat what was written since', async () => {
  const { owner, member, groupId, own, record } = await sharedSession();
  const future = server.clock.now() + DAY_MS;
  const authors = shareBody([groupId], edit(1000, future));
  const editors = edit(2000, future);

  await member.ok(own, authors);
  await owner.ok(`PUT ${record}`, editors);
  server.clock.advance(2 * DAY_MS);
  for (const resend of [authors, { ...authors, groupIds: [groupId, await createGroup(member)] }]) {
    assert.equal((await member.send(own, resend)).body.copy.play.investYen, 2000);
  }

  await member.ok(own, shareBody([groupId], edit(3000, future - 1)));
  assert.equal((await owner.send(`PUT ${record}`, editors)).body.copy.play.investYen, 3000);
  assert.equal((await member.ok('GET /feed')).entries.length, 1);
});

test('an untick holds even when its request loses to a newer edit', async () => {
  const { owner, member, groupId, own, record } = await sharedSession();
  const keptId = await createGroup(member);
  await owner.ok(`PUT ${record}`, edit(2000, 900));

  const { status, body } = await member.send(own, shareBody([keptId], { updatedAt: 101 }));
  assert.deepEqual([status, body.copy.groupIds, body.copy.play.investYen], [409, [keptId], 2000]);
  assert.deepEqual(await cellsOf(owner, groupId), []);
  assert.equal(await owner.outcome(`PUT ${record}`, edit(3000, 1000)), 'session_not_found');
});

test('unsharing everywhere forgets the record; an old request cannot bring it back, a new one can', async () => {
  const { owner, member, groupId, id, own, record } = await sharedSession();
  await owner.ok(`PUT ${record}`, edit(2000, 900));

  const { copy } = await member.ok(own, { groupIds: [], createdAt: 1, updatedAt: 101 });
  assert.deepEqual(copy, { state: 'unshared', id, updatedAt: 900 });
  assert.equal(await member.outcome(own, shareBody([groupId])), 'stale_write');
  assert.deepEqual(await cellsOf(owner, groupId), []);

  await member.ok(own, shareBody([groupId], edit(5000, 102)));
  assert.equal((await owner.ok(`GET ${record}`)).play.investYen, 5000);
});

test('a delete reaches every group and beats any edit, even one that arrives first or later', async () => {
  const { owner, member, groupId, id, own, record } = await sharedSession();
  await owner.ok(`PUT ${record}`, edit(2000, 900));
  await member.ok(`DELETE /sessions/${id}`);
  await member.ok(`DELETE /sessions/${id}`);

  const late = await member.send(own, shareBody([groupId], { updatedAt: 5000 }));
  assert.deepEqual([late.status, late.body.copy.state], [409, 'deleted']);
  assert.equal(await owner.outcome(`PUT ${record}`, edit(1, 6000)), 'session_not_found');
  assert.deepEqual(await cellsOf(owner, groupId), []);
  assert.deepEqual((await member.ok('GET /feed')).entries, []);

  const overtaken = randomUUID();
  await member.ok(`DELETE /sessions/${overtaken}`);
  assert.equal(
    await member.outcome(`PUT /sessions/${overtaken}/share`, shareBody([groupId])),
    'stale_write'
  );
});

test('only a request that names the present deletion shares a deleted session again', async () => {
  const { owner, member, groupId, id, own, record } = await sharedSession();
  const deleteIt = async () => {
    await member.ok(`DELETE /sessions/${id}`);
    return (await pullAll(member)).sessions[0].deletion;
  };
  const again = shareBody([groupId], { ...edit(3000, 50), afterDeletion: await deleteIt() });

  assert.equal(await member.outcome(own, { ...again, groupIds: [] }), 'stale_write');
  await member.ok(own, again);
  await member.ok(own, again);
  assert.equal((await owner.ok(`GET ${record}`)).play.investYen, 3000);

  await deleteIt();
  assert.equal(await member.outcome(own, again), 'stale_write');
  assert.deepEqual(await cellsOf(owner, groupId), []);
});

test('one id in two accounts is two sessions, and neither account reaches the other’s', async () => {
  const { owner, member, groupId, id, own, record } = await sharedSession();
  const members = await owner.ok(`GET ${record}`);

  const { copy } = await owner.ok(own, shareBody([groupId], { ...edit(7000, 900), createdAt: 2 }));
  const day = `GET /groups/${groupId}/sessions?date=${DAY}`;
  const [, owners] = (await owner.ok(day)).sessions;
  assert.deepEqual([copy.id, owners.ownId, owners.play.investYen], [id, id, 7000]);
  assert.notEqual(owners.id, id);
  assert.equal((await member.ok(day)).sessions[1].ownId, undefined);

  await member.ok(`PUT /groups/${groupId}/sessions/${owners.id}`, edit(8000, 901));
  const [pulled] = (await pullAll(owner)).sessions;
  assert.deepEqual([pulled.id, pulled.play.investYen], [id, 8000]);
  assert.equal((await owner.ok('GET /feed')).entries[0].sessionId, id);

  await owner.ok(`DELETE /sessions/${id}`);
  assert.deepEqual((await owner.ok(day)).sessions, [members]);
  assert.deepEqual((await owner.ok('GET /feed')).entries, []);
});

test('each refused group is named, the others are served, and a retry tries again', async () => {
  const author = await server.signIn();
  await server.grantPlan(author.id, 'groupUp');
  const [first, , third] = [
    await createGroup(author),
    await createGroup(author),
    await createGroup(author),
  ];
  const sharedBefore = await share(author, [third]);
  await server.endPlan(author.id, 'groupUp');

  const foreign = await createGroup(await server.signIn());
  const request = [
    `PUT /sessions/${randomUUID()}/share`,
    shareBody([first, third, foreign]),
  ] as const;
  const { copy, refusals } = await author.ok(...request);
  assert.deepEqual(copy.groupIds, [first]);
  assert.deepEqual(refusals, [
    { groupId: third, code: 'group_read_only' },
    { groupId: foreign, code: 'group_not_found' },
  ]);

  const edited = await author.ok(
    `PUT /sessions/${sharedBefore}/share`,
    shareBody([third], edit(1, 200))
  );
  assert.deepEqual([edited.copy.play.investYen, edited.refusals], [1, []]);

  await server.grantPlan(author.id, 'groupUp');
  assert.deepEqual((await author.ok(...request)).copy.groupIds, [first, third].sort());
});

test('a session that every group refuses is not stored', async () => {
  const author = await server.signIn();
  await share(author, [randomUUID()]);

  assert.deepEqual(await pullAll(author), { sessions: [], stores: [], position: 0 });
});

test('an edit by someone else names the editor and fills the feed, and shows no other group', async () => {
  const { owner, member, groupId, id, own, record } = await sharedSession();
  const outsider = await server.signIn();
  const otherId = await createGroup(outsider, member);
  const jointPlayId = randomUUID();
  await member.ok(`PUT /joint-plays/${jointPlayId}`, {
    groupId,
    date: DAY,
    participantIds: [member.id, owner.id],
  });
  await member.ok(own, shareBody([groupId, otherId], { updatedAt: 101, jointPlayId }));
  const editor = { id: owner.id, displayName: owner.displayName };

  const edited = await owner.ok(`PUT ${record}`, edit(15_000, 200));
  assert.deepEqual([edited.lastEditor, edited.jointPlayId], [editor, jointPlayId]);
  assert.ok(!JSON.stringify(edited).includes(otherId));
  assert.deepEqual((await pullAll(member)).sessions[0].lastEditor, editor);

  const elsewhere = await outsider.ok(`GET /groups/${otherId}/sessions/${id}`);
  assert.deepEqual(
    [elsewhere.balanceYen, elsewhere.lastEditor, elsewhere.jointPlayId],
    [-3000, undefined, undefined]
  );

  const [entry] = (await member.ok('GET /feed')).entries;
  assert.deepEqual([entry.editor, entry.groupName, entry.sessionId], [editor, '朝一組', id]);
  assert.deepEqual([entry.before.investYen, entry.before.balanceYen], [10_000, 2000]);
  assert.deepEqual([entry.after.investYen, entry.after.balanceYen], [15_000, -3000]);

  assert.equal((await member.ok(`PUT ${record}`, edit(1, 300))).lastEditor, undefined);
  assert.equal((await member.ok('GET /feed')).entries.length, 1);
});

test('the feed pages, newest first', async () => {
  const { owner, member, record } = await sharedSession();
  for (let n = 1; n <= 52; n += 1) await owner.ok(`PUT ${record}`, edit(n, 100 + n));

  const first = await member.ok('GET /feed');
  const rest = await member.ok(`GET /feed?before=${first.nextBefore}`);
  assert.deepEqual(
    [...first.entries, ...rest.entries].map((entry) => entry.after.investYen),
    Array.from({ length: 52 }, (_, n) => 52 - n)
  );
  assert.equal(rest.nextBefore, undefined);
});
