import {
  CompactEncrypt,
  compactDecrypt,
  createRemoteJWKSet,
  decodeJwt,
  errors,
  jwtVerify,
  type JWTVerifyGetKey,
  SignJWT,
} from 'jose';
import { createHash, createPrivateKey } from 'node:crypto';
import { z } from 'zod';

import type { AppleConfig } from '../lib/config';
import { Refusal } from '../lib/refusal';

const APPLE = 'https://appleid.apple.com';
const TIMEOUT_MS = 5000;

const claimsSchema = z.object({ sub: z.string().min(1), nonce: z.string().regex(/^[\w-]{1,64}$/) });
const grantSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

export type AppleIdentity = z.infer<typeof claimsSchema>;

export interface AppleClient {
  verify: (identityToken: string) => Promise<AppleIdentity>;
  /** Present when the server has a key to call Apple with. */
  revocation?: {
    /** Trades the code for a refresh token, and returns that encrypted. */
    exchange: (authorizationCode: string, sub: string) => Promise<string>;
    revoke: (sealedToken: string) => Promise<void>;
  };
}

const createRevocation = (
  bundleId: string,
  { teamId, keyId, privateKey, tokenSecret }: NonNullable<AppleConfig['revocation']>,
  now: () => Date,
  origin: string
): AppleClient['revocation'] => {
  const sealingKey = createHash('sha256').update(tokenSecret).digest();

  const post = async (path: string, fields: Record<string, string>): Promise<string> => {
    const issuedAt = Math.floor(now().getTime() / 1000);
    const secret = await new SignJWT({ iss: teamId, sub: bundleId, aud: APPLE })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt(issuedAt)
      .setExpirationTime(issuedAt + 300)
      .sign(createPrivateKey(privateKey));

    const response = await fetch(new URL(path, origin), {
      method: 'POST',
      body: new URLSearchParams({ client_id: bundleId, client_secret: secret, ...fields }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const body = await response.text();
    if (!response.ok) throw Object.assign(new Error(path), { code: `HTTP ${response.status}` });

    return body;
  };

  return {
    exchange: async (code, sub) => {
      const body = await post('/auth/token', { grant_type: 'authorization_code', code });
      const grant = grantSchema.parse(JSON.parse(body));
      if (decodeJwt(grant.id_token).sub !== sub) throw new Refusal('apple_token_refused');

      return new CompactEncrypt(Buffer.from(grant.refresh_token))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(sealingKey);
    },
    revoke: async (sealedToken) => {
      const { plaintext } = await compactDecrypt(sealedToken, sealingKey);
      const token = Buffer.from(plaintext).toString();

      await post('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
};

/** Only tests pass another `origin`: no setting moves the source of the keys. */
export const createAppleClient = (
  { bundleId, revocation }: AppleConfig,
  now: () => Date,
  origin = APPLE
): AppleClient => {
  const keys = createRemoteJWKSet(new URL('/auth/keys', origin), { timeoutDuration: TIMEOUT_MS });

  const findKey: JWTVerifyGetKey = (header, token) =>
    keys(header, token).catch((error: unknown) => {
      const isTokensFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw isTokensFault ? error : new Refusal('apple_unavailable');
    });

  return {
    verify: async (identityToken) => {
      try {
        const { payload } = await jwtVerify(identityToken, findKey, {
          algorithms: ['RS256'],
          issuer: APPLE,
          audience: bundleId,
          requiredClaims: ['exp'],
          currentDate: now(),
        });

        return claimsSchema.parse(payload);
      } catch (error) {
        throw error instanceof Refusal ? error : new Refusal('apple_token_refused');
      }
    },
    revocation: revocation && createRevocation(bundleId, revocation, now, origin),
  };
};
