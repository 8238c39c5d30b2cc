import { SERVER_LIMITS } from '@pachinko-ledger/core/rules/server-limits';
import type { AppleSignInRequest } from '@pachinko-ledger/core/schemas/api/account';
import { displayNameSchema } from '@pachinko-ledger/core/schemas/api/common';
import * as Apple from 'expo-apple-authentication';

import { versionedValue } from '@/storage/versioned-value';

import { ApiFailure } from '@/lib/api-failure';

// Apple gives the name at the first authorisation only, and the server may not answer that time.
const firstName = versionedValue('apple-name', 1, (value) => typeof value === 'string');

export const isAppleSignInAvailable = (): Promise<boolean> => Apple.isAvailableAsync();

const shortName = (name: Apple.AppleAuthenticationFullName | null): string | undefined => {
  const characters = [...(name?.nickname ?? name?.givenName ?? name?.familyName ?? '')];

  return displayNameSchema.safeParse(characters.slice(0, SERVER_LIMITS.displayNameLength).join(''))
    .data;
};

/** Shows Apple's sheet. Resolves to undefined when the player closes it. */
export const askApple = async (nonce: string): Promise<AppleSignInRequest | undefined> => {
  const credential = await Apple.signInAsync({
    nonce,
    requestedScopes: [Apple.AppleAuthenticationScope.FULL_NAME],
  }).catch((error: { code?: string }) => {
    if (error.code !== 'ERR_REQUEST_CANCELED') throw new ApiFailure('apple_unavailable');
  });
  if (!credential) return undefined;
  if (!credential.identityToken) throw new ApiFailure('apple_token_refused');

  const name = shortName(credential.fullName);
  if (name) await firstName.write(name);

  return {
    identityToken: credential.identityToken,
    authorizationCode: credential.authorizationCode ?? undefined,
    displayName: name ?? (await firstName.read()),
  };
};
