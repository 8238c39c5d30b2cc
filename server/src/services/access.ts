import { entitlementsAt, type PlanFeatures, planFeatures } from '@pachinko-ledger/core/rules/plans';
import { type GroupAction, groupRights } from '@pachinko-ledger/core/rules/rights';
import type { Group } from '@pachinko-ledger/core/schemas/api/groups';

import { orRefuse, Refusal } from '../lib/refusal';
import { findEntitlements } from '../repositories/entitlement-repository';
import { findJoinedGroups, type GroupLock, lockGroups } from '../repositories/group-repository';
import { type LockedUser, lockUsers } from '../repositories/user-repository';
import type { Reading, Writing } from './deps';

export interface Access {
  /** Earliest joined first. */
  groups: Group[];
  groupLimit: number;
}

/** A user's groups, as their own plan and each owner's make them now. */
export const loadAccess = async ({ db, now }: Reading, userId: string): Promise<Access> => {
  const joined = await findJoinedGroups(db, userId);
  const held = await findEntitlements(db, [userId, ...joined.map(({ ownerId }) => ownerId)]);

  const featuresOf = (holderId: string): PlanFeatures => {
    const theirs = held.filter((entitlement) => entitlement.userId === holderId);

    return planFeatures(entitlementsAt(theirs, now.getTime()));
  };
  const { groupLimit } = featuresOf(userId);

  return {
    groupLimit,
    groups: joined.map((group, rank) => ({
      ...group,
      permissioned: featuresOf(group.ownerId).hasPermissionedGroups,
      isReadOnly: rank >= groupLimit,
    })),
  };
};

export const findGroupOf = async (
  reading: Reading,
  userId: string,
  groupId: string
): Promise<Group | undefined> =>
  (await loadAccess(reading, userId)).groups.find(({ id }) => id === groupId);

export const requireMember = async (
  reading: Reading,
  callerId: string,
  groupId: string
): Promise<Group> => orRefuse(await findGroupOf(reading, callerId, groupId), 'group_not_found');

export const requireRight = (group: Group, action: GroupAction): void => {
  const denial = groupRights(group).denial(action);
  if (denial) throw new Refusal(denial);
};

/** Locks the group before it looks, so that the answer holds until the commit. */
export const lockAsMember = async (
  writing: Writing,
  callerId: string,
  groupId: string,
  strength: GroupLock
): Promise<Group> => {
  await lockGroups(writing.db, [groupId], strength);

  return requireMember(writing, callerId, groupId);
};

export const lockForAction = async (
  writing: Writing,
  callerId: string,
  groupId: string,
  action: GroupAction
): Promise<Group> => {
  const group = await lockAsMember(writing, callerId, groupId, 'update');
  requireRight(group, action);

  return group;
};

/** The account may have been deleted since its token was checked. */
export const lockCaller = async ({ db }: Writing, callerId: string): Promise<LockedUser> =>
  orRefuse((await lockUsers(db, [callerId]))[0], 'unauthorized');

export const requireRoomForGroup = ({ groups, groupLimit }: Access): void => {
  if (groups.length >= groupLimit) throw new Refusal('group_limit_reached');
};
