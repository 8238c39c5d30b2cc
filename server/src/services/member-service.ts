import type { GroupAction } from '@pachinko-ledger/core/rules/rights';
import type { GroupDetail, RoleRequest } from '@pachinko-ledger/core/schemas/api/groups';

import { Refusal } from '../lib/refusal';
import { groupChanged, outOfGroup } from '../realtime/notices';
import {
  deleteGroup,
  deleteMembership,
  findMembers,
  updateRole,
} from '../repositories/group-repository';
import { barFromLiveInvites } from '../repositories/invite-repository';
import { withdrawShares } from '../repositories/share-repository';
import { lockUsers } from '../repositories/user-repository';
import { lockAsMember, lockForAction } from './access';
import { type Storage, write, type Writing } from './deps';
import { describeGroup } from './group-service';

/** One member of one group. */
export interface Seat {
  groupId: string;
  userId: string;
}

/** After someone has gone: an ownerless group passes on, and an empty one is deleted. */
export const settleOwnership = async (
  { db, announce }: Writing,
  groupId: string
): Promise<void> => {
  const members = await findMembers(db, groupId);
  const heir =
    members.find(({ role }) => role === 'owner') ??
    members.find(({ role }) => role === 'admin') ??
    members[0];
  if (!heir) return deleteGroup(db, groupId);

  if (heir.role !== 'owner') await updateRole(db, groupId, heir.id, 'owner');
  announce(groupChanged(groupId));
};

const unseat = async (writing: Writing, { groupId, userId }: Seat): Promise<void> => {
  const { db } = writing;

  for (const member of await lockUsers(db, [userId])) await withdrawShares(db, groupId, member);
  await deleteMembership(db, groupId, userId);
  await settleOwnership(writing, groupId);
  writing.announce(...outOfGroup(groupId, [userId]));
};

export const leaveGroup = (storage: Storage, callerId: string, groupId: string): Promise<void> =>
  write(storage, async (writing) => {
    await lockAsMember(writing, callerId, groupId, 'update');
    await unseat(writing, { groupId, userId: callerId });
  });

/** What the owner does to another member. */
const actOnMember = (
  storage: Storage,
  callerId: string,
  { groupId, userId }: Seat,
  action: GroupAction,
  act: (writing: Writing) => Promise<void>
): Promise<GroupDetail> =>
  write(storage, async (writing) => {
    await lockForAction(writing, callerId, groupId, action);
    if (userId === callerId) throw new Refusal('forbidden');

    const members = await findMembers(writing.db, groupId);
    if (!members.some(({ id }) => id === userId)) throw new Refusal('member_not_found');

    await act(writing);
    // PostgreSQL sends equal notifications of one transaction once.
    writing.announce(groupChanged(groupId));

    return describeGroup(writing, callerId, groupId);
  });

export const removeMember = (
  storage: Storage,
  callerId: string,
  seat: Seat
): Promise<GroupDetail> =>
  actOnMember(storage, callerId, seat, 'removeMember', async (writing) => {
    await unseat(writing, seat);
    await barFromLiveInvites(writing.db, seat.groupId, seat.userId, writing.now);
  });

export const assignRole = (
  storage: Storage,
  callerId: string,
  seat: Seat,
  { role }: RoleRequest
): Promise<GroupDetail> =>
  actOnMember(storage, callerId, seat, 'assignAdmins', ({ db }) =>
    updateRole(db, seat.groupId, seat.userId, role)
  );

export const transferGroup = (
  storage: Storage,
  callerId: string,
  seat: Seat
): Promise<GroupDetail> =>
  actOnMember(storage, callerId, seat, 'transfer', async ({ db }) => {
    await updateRole(db, seat.groupId, callerId, 'member');
    await updateRole(db, seat.groupId, seat.userId, 'owner');
  });
