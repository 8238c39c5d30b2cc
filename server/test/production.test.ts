import { type JWTPayload, SignJWT, UnsecuredJWT } from 'jose';
import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { readConfig } from '../src/lib/config';
import { asUser, createApiClient } from './support/api-client';
import { newRsaKeys, startAppleStandIn } from './support/apple-stand-in';
import { countOf, createGroup, dumpTables, play, share, shareBody, times } from './support/scenes';
import { createClock, MINUTE_MS, startTestServer } from './support/test-server';

const clock = createClock();
const apple = await startAppleStandIn(clock.now);
const logLines: string[] = [];
const server = await startTestServer({
  clock,
  config: {
    mode: 'production',
    logLevel: 'info',
    apple: readConfig('development', apple.settings).apple,
  },
  appleOrigin: apple.origin,
  logStream: { write: (line) => logLines.push(line) },
});
after(() => server.close().finally(apple.close));

const newNonce = async (): Promise<string> => (await server.signedOut.ok('POST /auth/nonce')).nonce;
const tryToken = (identityToken: string) =>
  server.signedOut.outcome('POST /auth/apple', { identityToken });
const signIn = async (sub: string = randomUUID(), fields: object = {}) => {
  const identityToken = await apple.identityToken({ sub, nonce: await newNonce() });

  return asUser(
    server.url,
    await server.signedOut.ok('POST /auth/apple', { identityToken, ...fields })
  );
};
const signInWithCode = (sub = randomUUID()) =>
  signIn(sub, { authorizationCode: apple.authorizationCode(sub) });

test('when Apple’s keys cannot be fetched the answer is "unavailable", and the nonce is not spent', async () => {
  const token = await apple.identityToken({ sub: 'a', nonce: await newNonce() });

  apple.state.isDown = true;
  assert.equal(await tryToken(token), 'apple_unavailable');
  apple.state.isDown = false;
  assert.equal(await tryToken(token), 'ok');
});

test('one Apple id is one account, named at its first sign-in', async () => {
  const first = await signIn('001.abc', { displayName: 'たろう' });
  const again = await signIn('001.abc', { displayName: 'other' });

  assert.deepEqual(await again.ok('GET /me'), { id: first.id, displayName: 'たろう' });
  assert.equal((await signIn()).displayName, 'プレイヤー');
});

test('forged, expired and misaddressed identity tokens are refused', async () => {
  const valid = { sub: 'a', nonce: await newNonce() };
  const signed = (claims: JWTPayload) => apple.identityToken({ ...valid, ...claims });
  const forgeries = {
    'another key': apple.identityToken(valid, { key: newRsaKeys().privateKey }),
    'an unknown key id': apple.identityToken(valid, { kid: 'k2' }),
    'no signature': new UnsecuredJWT(apple.claimsFor(valid)).encode(),
    'a shared secret': new SignJWT(apple.claimsFor(valid))
      .setProtectedHeader({ alg: 'HS256', kid: 'k1' })
      .sign(randomBytes(32)),
    expired: signed({ exp: Math.floor(clock.now() / 1000) - 1 }),
    'no expiry': signed({ exp: undefined }),
    'another app': signed({ aud: 'app.other' }),
    'another issuer': signed({ iss: 'https://example.com' }),
    'no subject': signed({ sub: undefined }),
    'no nonce': signed({ nonce: undefined }),
    'a nonce of its own': signed({ nonce: 'invented' }),
    'not a token': 'a.b.c',
  };

  for (const [fault, token] of Object.entries(forgeries)) {
    assert.equal(await tryToken(await token), 'apple_token_refused', fault);
  }
  assert.equal(await tryToken(await signed({})), 'ok');
});

test('a nonce signs in once, within ten minutes', async () => {
  const token = await apple.identityToken({ sub: 'a', nonce: await newNonce() });
  assert.deepEqual(countOf(await times(5, () => tryToken(token))), {
    ok: 1,
    apple_token_refused: 4,
  });

  const nonce = await newNonce();
  clock.advance(10 * MINUTE_MS);
  assert.equal(
    await tryToken(await apple.identityToken({ sub: 'a', nonce })),
    'apple_token_refused'
  );
});

test('deleting an account revokes its Apple token; no token is stored in the clear', async () => {
  const sub = randomUUID();
  await signInWithCode(sub);
  const user = await signIn(sub);
  const [refreshToken] = apple.state.liveRefreshTokens;

  const dump = await dumpTables(server);
  assert.deepEqual(
    [sub, refreshToken!, user.token].map((secret) => dump.includes(secret)),
    [true, false, false]
  );
  assert.deepEqual(await user.ok('DELETE /me'), { appleRevocation: 'done' });
  assert.equal(apple.state.liveRefreshTokens.size, 0);
});

test('with no token to revoke, or Apple down, the account is still deleted', async () => {
  const users = [
    await signIn(randomUUID(), { authorizationCode: 'spent' }),
    await signIn(randomUUID(), { authorizationCode: apple.authorizationCode('someone else') }),
  ];
  for (const user of users)
    assert.deepEqual(await user.ok('DELETE /me'), { appleRevocation: 'manual' });

  const user = await signInWithCode();
  apple.state.isDown = true;
  assert.deepEqual(await user.ok('DELETE /me'), { appleRevocation: 'manual' });
  apple.state.isDown = false;
  assert.equal(await user.outcome('GET /me'), 'unauthorized');
});

test('production signs nobody in by name, nor honours a token that was made so', async () => {
  assert.deepEqual(await server.signedOut.ok('GET /auth/methods'), {
    isAppleOn: true,
    isNameOn: false,
  });
  assert.equal(await server.signedOut.outcome('POST /auth/dev', { displayName: 'a' }), 'not_found');

  const development = await startTestServer({ database: server.storage.database });
  const { token } = await development.signIn();
  await development.close();
  assert.equal(await createApiClient(server.url, token).outcome('GET /me'), 'unauthorized');
});

test('in production no request grants a plan', async () => {
  const user = await signIn();
  const wish = { product: 'all', status: 'active', expiresAt: '2099-01-01T00:00:00.000Z' };
  assert.equal((await user.ok('GET /products')).isPurchaseAvailable, false);
  assert.equal(await user.outcome('POST /entitlements/purchase', wish), 'purchase_unavailable');

  await user.ok('PATCH /me', { displayName: 'a', entitlements: [wish] });
  const group = await user.ok('POST /groups', { name: 'a', mode: 'standard', permissioned: true });
  assert.equal(group.permissioned, false);
  assert.deepEqual((await user.ok('GET /entitlements')).entitlements, []);
});

test('a failed query answers 500 without its SQL, and logs hold no token, name or amount', async () => {
  const user = await signIn(randomUUID(), { displayName: 'secret-name' });
  const groupId = await createGroup(user);
  const secretPlay = { play: play({ investYen: 7_654_321, note: 'secret-note\n    at line' }) };
  const alter = (change: string) =>
    server.storage.database.withConnection((db) => db.execute(`alter table sessions ${change}`));
  await share(user, [groupId], secretPlay);

  await alter('add constraint broken check (false) not valid');
  const { status, body } = await user.send(
    `PUT /sessions/${randomUUID()}/share`,
    shareBody([groupId], secretPlay)
  );
  await alter('drop constraint broken');
  await user.send(`GET /nowhere?token=${user.token}`);

  assert.deepEqual([status, body.code, body.message], [500, 'internal_error', 'The server failed']);
  const log = logLines.join('');
  assert.match(log, /"url":"\/sessions\/:id\/share"/);
  assert.match(log, /"message":"23514"/);
  for (const secret of [user.token, 'secret-', '7654321,', 'investYen', 'insert into'])
    assert.ok(!log.includes(secret), secret);
});

test('a flood is refused by account or address, and never blocks sync, health or others', async () => {
  await server.restart();
  const [user, other] = [await signIn(), await signIn()];
  const flood = async (count: number, call: () => Promise<string>) => {
    const outcomes = await times(10, async () => {
      const some = [];
      for (let n = 0; n < count / 10; n += 1) some.push(await call());
      return some;
    });
    return countOf(outcomes.flat());
  };

  assert.deepEqual(await flood(1210, () => user.outcome('GET /groups/x')), {
    invalid_request: 1200,
    rate_limited: 10,
  });
  assert.ok(Number((await user.send('GET /me')).headers.get('retry-after')) > 0);
  assert.deepEqual(await flood(1210, () => user.outcome('GET /changes?after=x')), {
    invalid_request: 1210,
  });

  assert.deepEqual(await flood(600, () => server.signedOut.outcome('GET /me')), {
    unauthorized: 596,
    rate_limited: 4,
  });
  await other.ok('GET /me');
  await server.signedOut.ok('GET /health');
});
