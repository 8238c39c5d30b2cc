import type { GroupDetail } from '@pachinko-ledger/core/schemas/api/groups';

import { useAccountState } from '@/state/account-state';

/** Earliest joined first, as last heard from the server. Empty while signed out. */
export const useJoinedGroups = (): GroupDetail[] => useAccountState(({ groups }) => groups);

export const useJoinedGroup = (groupId: string): GroupDetail | undefined =>
  useAccountState(({ groups }) => groups.find(({ id }) => id === groupId));
