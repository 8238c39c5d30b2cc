import type { GroupDetail } from '@pachinko-ledger/core/schemas/api/groups';

import { entitlementFields, updateAccount, useAccountState } from '@/state/account-state';

import { fetchEntitlements, fetchUser } from '@/api/account';
import { fetchGroup, fetchGroups } from '@/api/groups';

import { failureCode } from '@/lib/api-failure';
import { coalesce } from '@/lib/coalesce';

/** With their members, so that a joint play can be started with no signal. */
const fetchJoinedGroups = async (): Promise<GroupDetail[]> => {
  const { groups } = await fetchGroups();
  const details = await Promise.all(
    groups.map(({ id }) =>
      fetchGroup(id).catch((error: unknown) => {
        if (failureCode(error) === 'group_not_found') return [];
        throw error;
      })
    )
  );

  return details.flat();
};

/** Fetches the user, their groups and their plans, and remembers them. */
export const refreshAccount: () => Promise<void> = coalesce(async () => {
  const before = useAccountState.getState();
  if (!before.user) return;

  const [user, groups, plans] = await Promise.all([
    fetchUser(),
    fetchJoinedGroups(),
    fetchEntitlements().then(entitlementFields),
  ]);

  // What changed meanwhile, such as a new group or a sign-out, is newer than these answers.
  if (useAccountState.getState() === before) await updateAccount({ user, groups, ...plans });
  else refreshAccount().catch(() => undefined);
});
