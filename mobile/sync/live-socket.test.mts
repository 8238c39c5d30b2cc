import { SILENCE_LIMIT_MS } from '@pachinko-ledger/core/rules/socket';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startLiveSocket } from '@/sync/live-socket';

import { createTimers } from './testing/test-phone.mts';

const start = () => {
  const timers = createTimers();
  const sockets: any[] = [];
  const events: unknown[] = [];
  const live = startLiveSocket({
    token: 'secret',
    openSocket: () => {
      const sent: unknown[] = [];

      sockets.push({ sent, send: (text) => sent.push(JSON.parse(text)), close: () => {} });
      return sockets.at(-1);
    },
    schedule: timers.schedule,
    random: () => 1,
    onEvent: (event) => events.push(event),
    onUnauthorized: () => assert.fail(),
  });
  const receive = (data: string) => sockets.at(-1).onmessage({ data });

  return { timers, sockets, events, live, receive };
};

const READY = '{"type":"ready"}';

test('reconnection backs off to 8 s, and starts over once ready', () => {
  const { timers, sockets, receive } = start();
  const dropAndWait = () => {
    const count = sockets.length;
    let waitedMs = 0;

    sockets.at(-1).onclose({ code: 1006 });
    for (; sockets.length === count; waitedMs += 500) timers.advance(500);
    return waitedMs;
  };

  assert.deepEqual(Array.from({ length: 5 }, dropAndWait), [1000, 2000, 4000, 8000, 8000]);
  receive(READY);
  assert.equal(dropAndWait(), 1000);
});

test('a silent socket is replaced, and sooner when it leaves a ping unanswered', () => {
  const { timers, sockets, live, receive } = start();

  sockets[0].onopen();
  receive(READY);
  timers.advance(SILENCE_LIMIT_MS - 1);
  receive('{"type":"heartbeat"}');
  [SILENCE_LIMIT_MS - 1, 1].forEach(timers.advance);
  assert.equal(sockets.length, 1);
  timers.advance(1000);
  assert.equal(sockets.length, 2);

  sockets[1].onopen();
  receive(READY);
  live.check();
  [8000, 1000].forEach(timers.advance);
  assert.deepEqual(sockets[1].sent, [{ type: 'hello', token: 'secret' }, { type: 'ping' }]);
  assert.equal(sockets.length, 3);
});

test('unknown messages are skipped, and nothing is heard or opened after stop', () => {
  const { timers, sockets, events, live, receive } = start();

  ['<html>', '{"type":"newer"}', READY].forEach(receive);
  live.stop();
  receive(READY);
  sockets[0].onclose({ code: 4401 });
  live.check();
  timers.advance(SILENCE_LIMIT_MS);
  assert.deepEqual([events, sockets.length], [[{ type: 'ready' }], 1]);
});
