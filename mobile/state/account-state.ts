// Part of every launch: import nothing here that brings zod, axios or TanStack Query.
import type { User } from '@pachinko-ledger/core/schemas/api/common';
import type { GroupDetail } from '@pachinko-ledger/core/schemas/api/groups';
import type { Entitlement, EntitlementList } from '@pachinko-ledger/core/schemas/api/plans';
import { create } from 'zustand';

import { versionedValue } from '@/storage/versioned-value';

/** What the server last said, remembered for use with no signal. */
export interface Account {
  /** Absent while signed out. */
  user?: User;
  /** Earliest joined first. */
  groups: GroupDetail[];
  entitlements: Entitlement[];
  /** Add it to `Date.now()` for the server's time, which decides expiry. */
  clockOffsetMs: number;
}

export interface AccountState extends Account {
  /** False until the remembered account has been read from the disk. */
  isLoaded: boolean;
}

export const SIGNED_OUT: Account = {
  user: undefined,
  groups: [],
  entitlements: [],
  clockOffsetMs: 0,
};

const remembered = versionedValue('account', 1, (value): value is Account => {
  const { user, groups, entitlements, clockOffsetMs } = (value ?? {}) as Partial<Account>;

  return (
    (user === undefined || typeof user?.id === 'string') &&
    Array.isArray(groups) &&
    groups.every((group) => Array.isArray(group?.members)) &&
    Array.isArray(entitlements) &&
    typeof clockOffsetMs === 'number'
  );
});

export const useAccountState = create<AccountState>(() => ({ ...SIGNED_OUT, isLoaded: false }));

export const accountLoaded: Promise<void> = remembered
  .read()
  .catch(() => undefined)
  .then((account) =>
    useAccountState.setState((state) => (state.isLoaded ? state : { ...account, isLoaded: true }))
  );

/** Shows the change at once. The server holds the truth, so a failed write loses nothing. */
export const updateAccount = (change: Partial<Account>): Promise<void> => {
  useAccountState.setState({ ...change, isLoaded: true });
  const { user, groups, entitlements, clockOffsetMs } = useAccountState.getState();

  return remembered.write({ user, groups, entitlements, clockOffsetMs }).catch(() => undefined);
};

export const entitlementFields = ({
  entitlements,
  serverTime,
}: EntitlementList): Pick<Account, 'entitlements' | 'clockOffsetMs'> => ({
  entitlements,
  clockOffsetMs: Date.parse(serverTime) - Date.now(),
});

/** Keeps the signed-in account's plans as the server has just listed them. */
export const storeEntitlements = async (list: EntitlementList): Promise<void> => {
  if (useAccountState.getState().user) await updateAccount(entitlementFields(list));
};
