import type {
  CreateGroupRequest,
  GroupCalendar,
  GroupDetail,
  GroupList,
  UpdateGroupRequest,
} from '@pachinko-ledger/core/schemas/api/groups';
import { randomUUID } from 'node:crypto';

import { Refusal } from '../lib/refusal';
import { groupChanged, outOfGroup } from '../realtime/notices';
import {
  deleteGroup,
  findMembers,
  insertGroup,
  insertMembership,
  lockGroups,
  updateGroup,
} from '../repositories/group-repository';
import { findCalendarCells, withdrawShares } from '../repositories/share-repository';
import { lockUsers } from '../repositories/user-repository';
import {
  loadAccess,
  lockCaller,
  lockForAction,
  requireMember,
  requireRoomForGroup,
} from './access';
import { read, type Reading, type Storage, write } from './deps';

export const describeGroup = async (
  reading: Reading,
  callerId: string,
  groupId: string
): Promise<GroupDetail> => {
  const group = await requireMember(reading, callerId, groupId);
  const members = await findMembers(reading.db, groupId);

  return {
    ...group,
    members: members.map((member) => ({ ...member, joinedAt: member.joinedAt.toISOString() })),
  };
};

export const listGroups = (storage: Storage, callerId: string): Promise<GroupList> =>
  read(storage, async (reading) => ({ groups: (await loadAccess(reading, callerId)).groups }));

export const getGroup = (
  storage: Storage,
  callerId: string,
  groupId: string
): Promise<GroupDetail> => read(storage, (reading) => describeGroup(reading, callerId, groupId));

export const getCalendar = (
  storage: Storage,
  callerId: string,
  groupId: string,
  month: string
): Promise<GroupCalendar> =>
  read(storage, async (reading) => {
    await requireMember(reading, callerId, groupId);

    return { month, cells: await findCalendarCells(reading.db, groupId, month) };
  });

export const createGroup = (
  storage: Storage,
  callerId: string,
  { id = randomUUID(), name, mode }: CreateGroupRequest
): Promise<GroupDetail> =>
  write(storage, async (writing) => {
    const { db, now } = writing;
    const isTaken = (await lockGroups(db, [id], 'share')) > 0;
    await lockCaller(writing, callerId);
    const access = await loadAccess(writing, callerId);

    const isResend = access.groups.some((group) => group.id === id && group.role === 'owner');
    if (!isResend) {
      if (isTaken) throw new Refusal('id_taken');
      requireRoomForGroup(access);

      await insertGroup(db, { id, name, mode, createdAt: now });
      await insertMembership(db, { groupId: id, userId: callerId, role: 'owner', joinedAt: now });
      writing.announce(groupChanged(id));
    }

    return describeGroup(writing, callerId, id);
  });

export const changeGroup = (
  storage: Storage,
  callerId: string,
  groupId: string,
  changes: UpdateGroupRequest
): Promise<GroupDetail> =>
  write(storage, async (writing) => {
    const group = await lockForAction(writing, callerId, groupId, 'changeSettings');
    await updateGroup(writing.db, { ...group, ...changes });
    writing.announce(groupChanged(groupId));

    return describeGroup(writing, callerId, groupId);
  });

export const endGroup = (storage: Storage, callerId: string, groupId: string): Promise<void> =>
  write(storage, async (writing) => {
    const { db } = writing;
    await lockForAction(writing, callerId, groupId, 'delete');
    const memberIds = (await findMembers(db, groupId)).map(({ id }) => id);

    for (const member of await lockUsers(db, memberIds)) await withdrawShares(db, groupId, member);
    await deleteGroup(db, groupId);
    writing.announce(...outOfGroup(groupId, memberIds));
  });
