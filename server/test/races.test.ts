// PGlite runs one transaction at a time, so these bite only when TEST_DATABASE_URL is set.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import {
  cellsOf,
  countOf,
  createGroup,
  createPair,
  issueCode,
  play,
  pullAll,
  serveTests,
  share,
  shareBody,
  times,
} from './support/scenes';
import { openSignedInSocket } from './support/test-socket';

const server = serveTests();

for (const limit of [2, 10]) {
  test(`simultaneous joins and creates stop at ${limit} groups`, async () => {
    const user = await server.signIn();
    if (limit === 10) await server.grantPlan(user.id, 'groupUp');
    const codes = await times(7, async () => {
      const owner = await server.signIn();
      return issueCode(owner, await createGroup(owner));
    });

    const outcomes = await times(14, (n) =>
      n % 2
        ? user.outcome('POST /groups', { name: 'own', mode: 'joint' })
        : user.outcome('POST /groups/join', { code: codes[n / 2] })
    );
    assert.deepEqual(countOf(outcomes), { ok: limit, group_limit_reached: 14 - limit });
  });
}

test('simultaneous joins stop at 100 members, and a full group still gets its events', async () => {
  const owner = await server.signIn();
  const groupId = await createGroup(owner);
  const code = await issueCode(owner, groupId);
  const joiners = await times(105, () => server.signIn());

  const outcomes = await Promise.all(
    joiners.map((user) => user.outcome('POST /groups/join', { code }))
  );
  assert.deepEqual(countOf(outcomes), { ok: 99, group_full: 6 });

  const { next } = await openSignedInSocket(server.url, joiners[outcomes.indexOf('ok')]!.token);
  const sessionId = await share(owner, [groupId]);
  assert.deepEqual(await next('session.changed'), { type: 'session.changed', sessionId, groupId });
});

test('a puller misses nothing while the author and an editor write at once', async () => {
  const { owner, member, groupId } = await createPair(server);
  const seen = new Map<string, number>();
  let position = 0;
  const pull = async () => {
    const changes = await pullAll(member, position);
    for (const copy of changes.sessions) seen.set(copy.id, copy.play.investYen);
    position = changes.position;
  };

  let isWriting = true;
  const writing = times(8, async () => {
    for (let n = 0; n < 8; n += 1) {
      const id = await share(member, [groupId]);
      await owner.ok(`PUT /groups/${groupId}/sessions/${id}`, {
        play: play({ investYen: 1 }),
        updatedAt: 200,
      });
    }
  }).finally(() => (isWriting = false));
  while (isWriting) await pull();
  await writing;
  await pull();

  assert.deepEqual([...seen.values()], Array(64).fill(1));
  assert.equal(position, 128, 'each write takes a position of its own');
});

test('of simultaneous edits the latest stands, in the record and in the calendar', async () => {
  const { owner, member, groupId } = await createPair(server);
  const id = await share(member, [groupId]);

  await times(16, (n) => {
    const edit = { play: play({ investYen: 16 - n }), updatedAt: 216 - n };

    return n % 2
      ? member.send(`PUT /sessions/${id}/share`, shareBody([groupId], edit))
      : owner.send(`PUT /groups/${groupId}/sessions/${id}`, edit);
  });
  assert.equal((await pullAll(member)).sessions[0].play.investYen, 16);
  assert.equal((await cellsOf(member, groupId))[0].balanceYen, 11_984);
});

test('shares that race a removal, a deletion or the account’s end leave nothing behind, and never fail', async () => {
  for (let round = 0; round < 9; round += 1) {
    const { owner, member, groupId } = await createPair(server);
    const ending = [
      () => owner.ok(`DELETE /groups/${groupId}/members/${member.id}`),
      () => owner.ok(`DELETE /groups/${groupId}`),
      () => member.ok('DELETE /me'),
    ][round % 3]!;

    const outcomes = await times(9, (n) =>
      n === 4
        ? ending().then(() => 'ok')
        : member.outcome(`PUT /sessions/${randomUUID()}/share`, shareBody([groupId]))
    );
    assert.deepEqual(
      outcomes.filter((outcome) => outcome !== 'ok' && outcome !== 'unauthorized'),
      []
    );

    if (round % 3 !== 1) assert.deepEqual(await cellsOf(owner, groupId), []);
    if (round % 3 !== 2)
      assert.deepEqual(
        (await pullAll(member)).sessions.filter((copy) => copy.play),
        []
      );
  }
});

test('two accounts that send one new id get a session each', async () => {
  const { owner, member, groupId } = await createPair(server);

  for (let round = 0; round < 5; round += 1) {
    const call = `PUT /sessions/${randomUUID()}/share`;
    const outcomes = await Promise.all(
      [owner, member].map((user) => user.outcome(call, shareBody([groupId])))
    );
    assert.deepEqual(countOf(outcomes), { ok: 2 });
  }
  for (const { sessionCount } of await cellsOf(owner, groupId)) assert.equal(sessionCount, 5);
});
