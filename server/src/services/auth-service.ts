import type {
  AppleSignInRequest,
  AuthMethods,
  Nonce,
  SignIn,
} from '@pachinko-ledger/core/schemas/api/account';
import { createHash, randomBytes } from 'node:crypto';

import { orRefuse, Refusal } from '../lib/refusal';
import { MINUTE_MS } from '../lib/time';
import { tokensRevoked } from '../realtime/notices';
import {
  deleteExpiredNonces,
  deleteToken,
  findTokenHolder,
  insertNonce,
  insertToken,
  takeNonce,
} from '../repositories/token-repository';
import { upsertUser } from '../repositories/user-repository';
import { type Deps, read, write } from './deps';

const NONCE_LIFE_MS = 10 * MINUTE_MS;
const FALLBACK_NAME = 'プレイヤー';

const newSecret = (): string => randomBytes(32).toString('base64url');
const hashToken = (token: string): string => createHash('sha256').update(token).digest('base64url');

const signIn = (
  deps: Deps,
  identity: Omit<Parameters<typeof upsertUser>[1], 'createdAt'>
): Promise<SignIn> =>
  write(deps, async ({ db, now }) => {
    const user = await upsertUser(db, { ...identity, createdAt: now });
    const token = newSecret();
    await insertToken(db, { hash: hashToken(token), userId: user.id, createdAt: now });

    return { token, user };
  });

export const authMethods = (deps: Deps): AuthMethods => ({
  isAppleOn: deps.apple !== undefined,
  isNameOn: deps.mode === 'development',
});

export const issueNonce = (deps: Deps): Promise<Nonce> =>
  write(deps, async ({ db, now }) => {
    const nonce = newSecret();
    await deleteExpiredNonces(db, now);
    await insertNonce(db, { value: nonce, expiresAt: new Date(now.getTime() + NONCE_LIFE_MS) });

    return { nonce };
  });

export const signInWithApple = async (deps: Deps, request: AppleSignInRequest): Promise<SignIn> => {
  const apple = orRefuse(deps.apple, 'apple_unavailable');
  const { sub, nonce } = await apple.verify(request.identityToken);

  const isFresh = await write(deps, ({ db, now }) => takeNonce(db, nonce, now));
  if (!isFresh) throw new Refusal('apple_token_refused');

  // The refresh token only serves a later revocation, so sign-in goes on without it.
  const sealedAppleToken =
    request.authorizationCode &&
    (await apple.revocation?.exchange(request.authorizationCode, sub).catch((error: unknown) => {
      deps.warn(error, 'Apple did not exchange an authorization code');
      return undefined;
    }));

  return signIn(deps, {
    appleSub: sub,
    displayName: request.displayName ?? FALLBACK_NAME,
    sealedAppleToken,
  });
};

export const signInByName = (deps: Deps, displayName: string): Promise<SignIn> =>
  signIn(deps, { devName: displayName.normalize('NFC'), displayName });

/** The token's user. Production never honours an account that was made by name. */
export const identify = async (deps: Deps, token: string): Promise<string | undefined> => {
  const holder = await read(deps, ({ db }) => findTokenHolder(db, hashToken(token)));

  return deps.mode === 'development' || holder?.appleSub ? holder?.id : undefined;
};

export const signOut = (deps: Deps, callerId: string, token: string): Promise<void> =>
  write(deps, async ({ db, announce }) => {
    await deleteToken(db, hashToken(token));
    announce(tokensRevoked(callerId));
  });
