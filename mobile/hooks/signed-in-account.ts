import type { SignIn } from '@pachinko-ledger/core/schemas/api/account';

import { queryClient } from '@/hooks/query-client';

import {
  accountLoaded,
  SIGNED_OUT,
  updateAccount,
  useAccountState,
  type Account,
} from '@/state/account-state';

import {
  eraseCredentials,
  readCredentials,
  writeCredentials,
  type Credentials,
} from '@/device/credentials';

import { i18n } from '@/i18n/i18n';

import { showToast } from '@/lib/toast';

let known: Credentials | undefined;
let isDeleting = false;
let showSignIn: (() => void) | undefined;

/** The token of the account that is shown. Rejects while the keychain cannot be read. */
export const currentCredentials = async (): Promise<Credentials | undefined> => {
  await accountLoaded;
  if (!useAccountState.getState().user) return undefined;

  const stored = known ?? (await readCredentials());

  known ??= stored;
  return known?.accountId === useAccountState.getState().user?.id ? known : undefined;
};

/** Nothing that one account fetched is shown to the next. */
const switchAccount = (account: Account): Promise<void> => {
  const remembered = updateAccount(account);

  void queryClient.resetQueries({ predicate: ({ meta }) => !meta?.isForAnyone });
  return remembered;
};

export const enterAccount = async ({ token, user }: SignIn): Promise<void> => {
  await writeCredentials({ accountId: user.id, token });
  known = { accountId: user.id, token };
  await switchAccount({ ...SIGNED_OUT, user });
};

/** Leaves the ledger, and its unsent shares, as they are. */
export const leaveAccount = async (): Promise<void> => {
  known = undefined;
  await Promise.all([switchAccount(SIGNED_OUT), eraseCredentials()]);
};

/** The server closes an account's sockets as it deletes it, which is no reason to ask for sign-in. */
export const whileDeleting = async <Result>(work: () => Promise<Result>): Promise<Result> => {
  isDeleting = true;
  try {
    return await work();
  } finally {
    isDeleting = false;
  }
};

export const onSignInNeeded = (listener: () => void): void => {
  showSignIn = listener;
};

/** After a 401 for `token`, or with none, when a device backup brought the account but no token. */
export const askForSignIn = (token?: string): void => {
  if (!useAccountState.getState().user || (token && token !== known?.token)) return;

  // A token that could not be erased is refused again at its next use.
  leaveAccount().catch(() => undefined);
  if (isDeleting) return;
  showToast(i18n.t('account.failure.unauthorized'));
  showSignIn?.();
};
