import { withoutAccount } from '@pachinko-ledger/core/rules/share-account';
import type { AccountDeletion, AuthMethods } from '@pachinko-ledger/core/schemas/api/account';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  currentCredentials,
  enterAccount,
  leaveAccount,
  whileDeleting,
} from '@/hooks/signed-in-account';
import { commitOrReport } from '@/hooks/use-ledger';

import { updateAccount, useAccountState } from '@/state/account-state';

import {
  deleteUser,
  fetchAuthMethods,
  fetchNonce,
  patchUser,
  postAppleSignIn,
  postNameSignIn,
  revokeToken,
} from '@/api/account';

import { askApple, isAppleSignInAvailable } from '@/device/apple-sign-in';

/** The ways to sign in that both the server and this device offer. */
export const useSignInMethods = (): UseQueryResult<AuthMethods> =>
  useQuery({
    queryKey: ['sign-in-methods'],
    meta: { isForAnyone: true },
    queryFn: async () => {
      const { isAppleOn, isNameOn } = await fetchAuthMethods();

      return { isNameOn, isAppleOn: isAppleOn && (await isAppleSignInAvailable()) };
    },
  });

/** Resolves to false when the player closes Apple's sheet. */
export const signInWithApple = async (): Promise<boolean> => {
  const answer = await askApple((await fetchNonce()).nonce);

  if (answer) await enterAccount(await postAppleSignIn(answer));
  return answer !== undefined;
};

export const signInByName = async (displayName: string): Promise<void> =>
  enterAccount(await postNameSignIn(displayName));

export const renameAccount = async (displayName: string): Promise<void> => {
  const user = await patchUser(displayName);

  if (useAccountState.getState().user?.id === user.id) await updateAccount({ user });
};

/** Works with no signal too: the token is then only erased here. */
export const signOut = async (): Promise<void> => {
  const credentials = await currentCredentials();

  await leaveAccount();
  if (credentials) revokeToken(credentials.token).catch(() => undefined);
};

export const deleteAccount = async (accountId: string): Promise<AccountDeletion> => {
  const deletion = await whileDeleting(deleteUser);

  await leaveAccount();
  await commitOrReport((ledger) => withoutAccount(ledger, accountId));
  return deletion;
};
