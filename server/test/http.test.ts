import { LIMITS } from '@pachinko-ledger/core/rules/limits';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { type OutgoingHttpHeaders, request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';

import {
  cellsOf,
  createPair,
  DAY,
  memoBody,
  play,
  pullAll,
  serveTests,
  share,
  shareBody,
  storeBody,
} from './support/scenes';

const SCRIPT = `index-${'a1'.repeat(16)}.js`;
const webDir = mkdtempSync(join(tmpdir(), 'pachinko-ledger-web-'));
writeFileSync(join(webDir, 'index.html'), 'the app');
writeFileSync(join(webDir, SCRIPT), 'script');
writeFileSync(join(webDir, `${SCRIPT}.br`), brotliCompressSync('script'));
after(() => rmSync(webDir, { recursive: true }));

const server = serveTests({ webDir });

/** `fetch` would mend the path, the Host header and the body. */
const sendRaw = async (call: string, headers: OutgoingHttpHeaders = {}, body?: string | Buffer) => {
  const [method, path] = call.split(' ');
  const [response] = await once(
    request(server.url, { method, path, headers }).end(body),
    'response'
  );
  const content = await text(response);
  const isJson = response.headers['content-type']?.includes('json');

  return {
    status: response.statusCode,
    headers: response.headers,
    content,
    code: isJson && JSON.parse(content).code,
  };
};

test('screens get the app; unknown calls and missing files get a JSON 404', async () => {
  for (const path of [
    '/',
    '/ledger',
    '/sessions/new',
    `/sessions/${randomUUID()}`,
    '/settings/import?x=1',
    '/circles/1',
  ]) {
    const { content, headers } = await sendRaw(`GET ${path}`);
    assert.deepEqual([content, headers['cache-control']], ['the app', 'no-cache'], path);
  }
  assert.equal((await sendRaw('GET /anything', { accept: 'text/html' })).content, 'the app');

  for (const call of [
    'GET /anything',
    'GET /missing.js',
    'POST /ledger',
    'GET /sessions/1/share',
  ]) {
    assert.equal((await sendRaw(call)).code, 'not_found', call);
  }
  for (const path of ['/../secret', '/%2e%2e/secret', '/%00', '/%E0%A4%A']) {
    assert.match((await sendRaw(`GET ${path}`)).code, /^(not_found|invalid_request)$/, path);
  }
});

test('a hashed file is served compressed, to be kept for good', async () => {
  const { headers } = await sendRaw(`GET /${SCRIPT}`, { 'accept-encoding': 'gzip, br' });

  assert.equal(headers['content-encoding'], 'br');
  assert.match(headers['cache-control'], /immutable/);
});

test('development mode refuses proxies, foreign hosts and foreign pages, and serves Metro’s', async () => {
  for (const headers of [
    { host: 'ledger.example.com' },
    { host: 'localhost.example.com' },
    { origin: 'https://example.com' },
    { origin: 'null' },
    { 'x-forwarded-for': '192.0.2.1' },
    { forwarded: 'for=192.0.2.1' },
  ]) {
    assert.equal(
      (await sendRaw('GET /auth/methods', headers)).code,
      'local_only',
      JSON.stringify(headers)
    );
  }

  const origin = 'http://localhost:8081';
  const preflight = await sendRaw('OPTIONS /me', {
    origin,
    'access-control-request-method': 'PATCH',
    'access-control-request-headers': 'authorization',
  });
  assert.match(preflight.headers['access-control-allow-methods'], /PATCH/);
  assert.equal(
    (await sendRaw('GET /me', { origin })).headers['access-control-allow-origin'],
    origin
  );
});

test('an error has one shape, and names the bad field', async () => {
  const { body } = await (await server.signIn()).send('POST /groups', { name: 'a', mode: 'bets' });
  const { message, ...rest } = body;

  assert.match(message, /^body\.mode: /);
  assert.deepEqual(rest, {
    timestamp: new Date(server.clock.now()).toISOString(),
    status: 400,
    error: 'Bad Request',
    code: 'invalid_request',
  });
});

test('a malformed, oversized or foreign body is refused; an empty one is no body', async () => {
  const { owner, groupId } = await createPair(server);
  const post = (path: string, type: string, body: string | Buffer) =>
    sendRaw(`POST ${path}`, { authorization: `Bearer ${owner.token}`, 'content-type': type }, body);
  const JSON_TYPE = 'application/json';

  for (const body of [
    '',
    '{',
    'null',
    '[]',
    '{"__proto__":{}}',
    '['.repeat(15_000) + ']'.repeat(15_000),
    Buffer.from([0xff]),
  ]) {
    assert.equal((await post('/groups', JSON_TYPE, body)).code, 'invalid_request');
  }
  assert.equal(
    (await post('/groups', JSON_TYPE, `"${'a'.repeat(40_000)}"`)).code,
    'body_too_large'
  );
  assert.equal((await post('/groups', 'text/plain', '{}')).code, 'unsupported_media_type');
  for (const type of [JSON_TYPE, 'application/x-www-form-urlencoded']) {
    assert.equal((await post(`/groups/${groupId}/codes`, type, '')).status, 201);
  }
});

test('out-of-range values, NUL and half an emoji are refused', async () => {
  const { owner, groupId } = await createPair(server);

  for (const fields of [
    { investYen: -1 },
    { investYen: 0.5 },
    { investYen: LIMITS.yen + 1 },
    { exchange: { units: 0, yen: 1000 } },
    { deposit: 601 },
    { date: '2026-02-30' },
    { note: 'a\0' },
    { tags: ['\uD83C'] },
    { tags: Array(400_000).fill(0) },
  ]) {
    const body = shareBody([groupId], { play: { ...play(), ...fields } });
    assert.equal(
      await owner.outcome(`PUT /sessions/${randomUUID()}/share`, body),
      'invalid_request'
    );
  }
  for (const displayName of ['', '　', 'a'.repeat(21), '\0', '\uDC00']) {
    assert.equal(await owner.outcome('PATCH /me', { displayName }), 'invalid_request');
  }
  for (const path of [
    '/groups/1',
    `/groups/${'a'.repeat(300)}`,
    `/groups/${groupId}/calendar`,
    `/groups/${groupId}/calendar?month=2026-13`,
    `/groups/${groupId}/sessions?date=${DAY}&offset=-1`,
    '/changes?after=1e30',
    '/templates?machine=%00',
  ]) {
    assert.match(await owner.outcome(`GET ${path}`), /^(invalid_request|not_found)$/, path);
  }
  assert.deepEqual(await cellsOf(owner, groupId), []);
});

test('a session at every limit is stored and comes back whole', async () => {
  const { owner, groupId } = await createPair(server);
  const named = (count: number) =>
    Array.from({ length: count }, () => ({
      key: randomUUID(),
      name: '🎰'.repeat(LIMITS.setupNameLength),
    }));
  const [states, buttons] = [named(LIMITS.keptStates), named(LIMITS.keptButtons)];
  const longest = '\u0001'.repeat(LIMITS.noteLength);
  const largest = play({
    outUnits: LIMITS.units,
    exchange: { units: 1, yen: LIMITS.rateSide },
    note: longest,
    tags: ["'); drop table users; --", '<b>', '\\u0000'],
    memo: named(LIMITS.keptMemoValues).map(({ key, name }) => ({
      key,
      label: name,
      type: 'text',
      value: longest,
    })),
    tally: {
      states: states.map((state) => ({ ...state, games: LIMITS.games })),
      buttons,
      counts: states.slice(0, LIMITS.states).flatMap((state) =>
        buttons.map((button) => ({
          stateKey: state.key,
          buttonKey: button.key,
          value: LIMITS.count,
        }))
      ),
    },
  });
  await share(owner, [groupId], { play: largest, createdAt: 8.64e15 });

  assert.deepEqual((await pullAll(owner)).sessions[0].play, largest);
  assert.equal((await cellsOf(owner, groupId))[0].balanceYen, 1e11 - 10_000);
});

test('no value in any field of any body gives a 500', async () => {
  const { owner, member, groupId } = await createPair(server);
  const sessionId = await share(member, [groupId]);
  const calls: [string, any][] = [
    ['POST /auth/dev', { displayName: 'a' }],
    ['POST /auth/apple', { identityToken: 'a', authorizationCode: 'a', displayName: 'a' }],
    ['POST /groups', { id: randomUUID(), name: 'a', mode: 'joint' }],
    [`PATCH /groups/${groupId}`, { name: 'a', mode: 'joint' }],
    ['POST /groups/join', { code: 'a' }],
    [`PUT /sessions/${randomUUID()}/share`, shareBody([groupId], { jointPlayId: randomUUID() })],
    [
      `PUT /groups/${groupId}/sessions/${sessionId}`,
      { play: play({ note: 'a', cabinet: 'a', returnYen: 0 }), updatedAt: 8e15 },
    ],
    [`PUT /me/stores/${randomUUID()}`, storeBody({ updatedAt: 8e15 })],
    [
      `PUT /joint-plays/${randomUUID()}`,
      { groupId, date: DAY, participantIds: [owner.id, member.id] },
    ],
    ['POST /templates', memoBody()],
  ];
  const awkward = fc.oneof(
    fc.constantFrom(
      undefined,
      '\0',
      'a\uD800',
      '',
      -1,
      2 ** 31,
      2 ** 53 - 1,
      1e300,
      '2026-05-00',
      '2026-05-32',
      '0000-01-01',
      groupId.toUpperCase()
    ),
    fc.string({ unit: 'binary' }),
    fc.jsonValue({ maxDepth: 2 })
  );
  const replaceOne = (value: any, [step, ...steps]: number[], replacement: unknown): unknown => {
    const keys = typeof value === 'object' ? Object.keys(value) : [];
    if (step === undefined || keys.length === 0) return replacement;

    const key = keys[step % keys.length]!;
    return Object.assign(structuredClone(value), {
      [key]: replaceOne(value[key], steps, replacement),
    });
  };

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...calls),
      fc.array(fc.nat(), { minLength: 1, maxLength: 4 }),
      awkward,
      async ([call, body], steps, value) => {
        assert.notEqual(
          await owner.outcome(call, replaceOne(body, steps, value)),
          'internal_error'
        );
      }
    ),
    { seed: 1, numRuns: 500 }
  );
});
