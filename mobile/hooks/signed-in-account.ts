import type { SignIn } from '@pachinko-ledger/core/schemas/api/account';

import { queryClient } from '@/hooks/query-client';

import { accountLoaded, SIGNED_OUT, updateAccount, useAccountState } from '@/state/account-state';

import { eraseCredentials, readCredentials, writeCredentials } from '@/device/credentials';
import type { Credentials } from '@/device/credentials';

let known: Credentials | undefined;

/** The token of the account that is shown. Rejects while the keychain cannot be read. */
export const currentCredentials = async (): Promise<Credentials | undefined> => {
  await accountLoaded;
  if (!useAccountState.getState().user) return undefined;

  const credentials = known ?? (await readCredentials());
  if (credentials?.accountId !== useAccountState.getState().user?.id) return undefined;

  known ??= credentials;
  return known;
};

export const enterAccount = async ({ token, user }: SignIn): Promise<void> => {
  await writeCredentials({ accountId: user.id, token });
  known = { accountId: user.id, token };
  queryClient.clear();
  await updateAccount({ ...SIGNED_OUT, user });
};

/** Leaves the ledger, and its unsent shares, as they are. */
export const leaveAccount = async (): Promise<void> => {
  known = undefined;
  const forgotten = updateAccount(SIGNED_OUT);

  queryClient.clear();
  await Promise.all([forgotten, eraseCredentials()]);
};
