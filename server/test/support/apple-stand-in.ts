// Apple's three endpoints on loopback, written from its REST documentation, with keys made here.
import { exportJWK, type JWTPayload, jwtVerify, SignJWT, UnsecuredJWT } from 'jose';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

const APPLE = 'https://appleid.apple.com';
const BUNDLE_ID = 'app.pachinkoledger';

export const newRsaKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });

export const startAppleStandIn = async (now: () => number) => {
  const appleKeys = newRsaKeys();
  const teamKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subsByCode = new Map<string, string>();
  const state = { isDown: false, liveRefreshTokens: new Set<string>() };

  const isOurClient = async (form: URLSearchParams) => {
    const verified = await jwtVerify(form.get('client_secret') ?? '', teamKeys.publicKey, {
      algorithms: ['ES256'],
      issuer: 'TEAM123456',
      subject: BUNDLE_ID,
      audience: APPLE,
      requiredClaims: ['iat', 'exp'],
      currentDate: new Date(now()),
    }).catch(() => undefined);

    return verified?.protectedHeader.kid === 'KEY1234567' && form.get('client_id') === BUNDLE_ID;
  };

  const answer = async (path: string, form: URLSearchParams): Promise<[number, object?]> => {
    if (state.isDown) return [503];
    if (path === '/auth/keys') {
      return [
        200,
        {
          keys: [
            { ...(await exportJWK(appleKeys.publicKey)), kid: 'k1', alg: 'RS256', use: 'sig' },
          ],
        },
      ];
    }
    if (!(await isOurClient(form))) return [400, { error: 'invalid_client' }];
    if (path === '/auth/revoke') {
      state.liveRefreshTokens.delete(form.get('token') ?? '');
      return [200];
    }

    const code = form.get('code') ?? '';
    const sub = subsByCode.get(code);
    if (form.get('grant_type') !== 'authorization_code' || !subsByCode.delete(code)) {
      return [400, { error: 'invalid_grant' }];
    }
    const refreshToken = randomUUID();
    state.liveRefreshTokens.add(refreshToken);

    return [
      200,
      {
        token_type: 'Bearer',
        refresh_token: refreshToken,
        id_token: new UnsecuredJWT({ sub }).encode(),
      },
    ];
  };

  const server = createServer(async (request, response) => {
    const [status, body] = await answer(request.url!, new URLSearchParams(await text(request)));
    response.writeHead(status, { connection: 'close' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const claimsFor = (claims: JWTPayload) => ({
    iss: APPLE,
    aud: BUNDLE_ID,
    exp: Math.floor(now() / 1000) + 600,
    ...claims,
  });

  return {
    state,
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    settings: {
      APPLE_BUNDLE_ID: BUNDLE_ID,
      APPLE_TEAM_ID: 'TEAM123456',
      APPLE_KEY_ID: 'KEY1234567',
      APPLE_PRIVATE_KEY: String(teamKeys.privateKey.export({ type: 'pkcs8', format: 'pem' })),
      APPLE_TOKEN_SECRET: randomUUID(),
    },
    claimsFor,
    identityToken: (claims: JWTPayload, { key = appleKeys.privateKey, kid = 'k1' } = {}) =>
      new SignJWT(claimsFor(claims)).setProtectedHeader({ alg: 'RS256', kid }).sign(key),
    authorizationCode: (sub: string) => {
      const code = randomUUID();
      subsByCode.set(code, sub);

      return code;
    },
    close: () => void server.close(),
  };
};
