import type {
  CreateGroupRequest,
  GroupDetail,
  RoleRequest,
  UpdateGroupRequest,
} from '@pachinko-ledger/core/schemas/api/groups';
import { useFocusEffect } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { refreshAccount } from '@/hooks/refresh-account';
import { useAccountId } from '@/hooks/use-account';

import { updateAccount, useAccountState } from '@/state/account-state';

import {
  deleteGroup,
  deleteMember,
  patchGroup,
  postGroup,
  postJoin,
  postLeave,
  postTransfer,
  putRole,
} from '@/api/groups';

export { postInvite as issueInvite } from '@/api/groups';

/** A plan can run out with no event, so the groups are fetched again whenever they come into view. */
export const useGroupsRefresh = (): UseMutationResult<void, Error, void> => {
  const accountId = useAccountId();
  const refresh = useMutation({ mutationFn: refreshAccount });
  const { mutate } = refresh;

  useFocusEffect(useCallback(() => void (accountId && mutate()), [accountId, mutate]));
  return refresh;
};

const changeGroups = async (change: (groups: GroupDetail[]) => GroupDetail[]): Promise<void> => {
  const { user, groups } = useAccountState.getState();

  if (user) await updateAccount({ groups: change(groups) });
};

const keep = async (group: GroupDetail): Promise<GroupDetail> => {
  await changeGroups((groups) =>
    groups.some(({ id }) => id === group.id)
      ? groups.map((known) => (known.id === group.id ? group : known))
      : [...groups, group]
  );
  return group;
};

const forget = async (groupId: string): Promise<void> => {
  await changeGroups((groups) => groups.filter(({ id }) => id !== groupId));
  // Another group may have become writable.
  refreshAccount().catch(() => undefined);
};

export const createGroup = (group: CreateGroupRequest): Promise<GroupDetail> =>
  postGroup(group).then(keep);

export const joinGroup = (code: string): Promise<GroupDetail> => postJoin(code).then(keep);

export const changeGroup = (id: string, change: UpdateGroupRequest): Promise<GroupDetail> =>
  patchGroup(id, change).then(keep);

export const assignRole = (id: string, userId: string, role: RoleRequest): Promise<GroupDetail> =>
  putRole(id, userId, role).then(keep);

export const removeMember = (id: string, userId: string): Promise<GroupDetail> =>
  deleteMember(id, userId).then(keep);

export const transferGroup = (id: string, userId: string): Promise<GroupDetail> =>
  postTransfer(id, userId).then(keep);

export const leaveGroup = (id: string): Promise<void> => postLeave(id).then(() => forget(id));

export const endGroup = (id: string): Promise<void> => deleteGroup(id).then(() => forget(id));
