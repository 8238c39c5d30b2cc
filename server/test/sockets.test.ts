import { SOCKET_CLOSE } from '@pachinko-ledger/core/rules/socket';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import type { TestUser } from './support/api-client';
import {
  cellsOf,
  createGroup,
  createPair,
  play,
  serveTests,
  share,
  shareBody,
} from './support/scenes';
import { startTestServer } from './support/test-server';
import { openSignedInSocket, openSocket } from './support/test-socket';

const server = serveTests();

const listenAs = async (user: TestUser) => {
  const opened = await openSignedInSocket(server.url, user.token);

  /** Everything so far. Events keep their order, so one caused now marks the end. */
  const drain = async () => {
    const markerId = randomUUID();
    await user.ok(`DELETE /sessions/${markerId}`);
    while (!opened.inbox.some((event: any) => event.sessionId === markerId)) {
      await new Promise((resolve) => opened.socket.once('message', resolve));
    }
    return opened.inbox.splice(0).slice(0, -1);
  };

  return { ...opened, drain };
};

test('check 6: a second member hears of a record, and finds it when they ask', async () => {
  const { owner, member, groupId } = await createPair(server);
  const { next } = await listenAs(owner);

  const sharing = share(member, [groupId]);
  const event = await next('session.changed');
  assert.equal((await cellsOf(owner, groupId)).length, 1);
  assert.deepEqual(event, { type: 'session.changed', sessionId: await sharing, groupId });
});

test('each user hears only of their own groups, and nothing of a refused write', async () => {
  const { owner, member, groupId } = await createPair(server);
  const otherId = await createGroup(member);
  const sessionId = await share(member, [groupId, otherId]);
  const [author, editor, stranger] = [
    await listenAs(member),
    await listenAs(owner),
    await listenAs(await server.signIn()),
  ];
  const changed = { type: 'session.changed', sessionId };
  const record = `PUT /groups/${groupId}/sessions/${sessionId}`;

  await owner.ok(record, { play: play({ investYen: 1 }), updatedAt: 200 });
  assert.equal(await owner.outcome(record, { play: play(), updatedAt: 150 }), 'stale_write');

  assert.deepEqual(await editor.drain(), [{ ...changed, groupId }]);
  assert.deepEqual(await stranger.drain(), []);
  assert.deepEqual(await author.drain(), [
    changed,
    ...[groupId, otherId].sort().map((id) => ({ ...changed, groupId: id })),
    { type: 'feed.edited', sessionId },
  ]);

  await member.ok(`PUT /sessions/${sessionId}/share`, shareBody([], { updatedAt: 300 }));
  assert.deepEqual(await editor.drain(), [{ ...changed, groupId }]);
});

test('members hear of the owner’s plan and of their removal, and then no more', async () => {
  const { owner, member, groupId } = await createPair(server);
  const { drain } = await listenAs(member);
  const changed = { type: 'group.changed', groupId };

  await server.grantPlan(owner.id, 'permGroup');
  assert.deepEqual(await drain(), [changed]);
  await owner.ok(`DELETE /groups/${groupId}/members/${member.id}`);
  await share(owner, [groupId]);
  assert.deepEqual(await drain(), [changed, { type: 'account.changed' }]);
});

test('signing out closes that token’s socket only; deleting the account closes the rest', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.displayName);
  const [first, second] = [await listenAs(phone), await listenAs(tablet)];

  await phone.ok('POST /auth/sign-out');
  assert.equal(await first.closed, SOCKET_CLOSE.unauthorized);
  assert.equal(await phone.outcome('GET /me'), 'unauthorized');
  second.say({ type: 'ping' });
  await second.next('heartbeat');

  await tablet.ok('DELETE /me');
  assert.equal(await second.closed, SOCKET_CLOSE.unauthorized);
});

test('a socket that opens with anything but a good token is closed', async () => {
  for (const [message, code] of [
    ['{"type":"hello","token":"unknown\\u0000"}', SOCKET_CLOSE.unauthorized],
    ['{"type":"ping"}', SOCKET_CLOSE.badMessage],
    ['not JSON', SOCKET_CLOSE.badMessage],
  ] as const) {
    const { socket, closed, inbox } = await openSocket(server.url);
    socket.send(message);
    assert.deepEqual([await closed, inbox], [code, []]);
  }

  const { socket, closed } = await openSocket(server.url);
  socket.send('x'.repeat(2000));
  assert.ok([1006, 1009].includes(await closed));
  await assert.rejects(openSocket(server.url, { origin: 'https://example.com' }), /403/);
});

test('a user’s seventeenth socket replaces their oldest', async () => {
  const user = await server.signIn();
  const oldest = await listenAs(user);
  for (let n = 0; n < 16; n += 1) await listenAs(user);

  assert.equal(await oldest.closed, SOCKET_CLOSE.tooManySockets);
});

test('heartbeats come as messages; a silent or dead peer is dropped, and a stop closes the rest', async (t) => {
  const quick = await startTestServer({ database: server.storage.database, heartbeatMs: 500 });
  t.after(quick.close);
  const { token } = await quick.signIn();
  const live = await openSignedInSocket(quick.url, token);
  const dead = await openSignedInSocket(quick.url, token, { autoPong: false });
  const silent = await openSocket(quick.url);

  assert.deepEqual([await silent.closed, await dead.closed], [SOCKET_CLOSE.noHello, 1006]);
  for (let beat = 0; beat < 3; beat += 1) await live.next('heartbeat');
  await quick.stop();
  assert.notEqual(await live.closed, 1006);
});
