import type { Group, Role } from '@pachinko-ledger/core/schemas/api/groups';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { type Db, prepared } from '../lib/database';
import { isAmong } from './conditions';
import { users } from './tables/accounts';
import { groups, memberships } from './tables/groups';
import { USER_FIELDS } from './user-repository';

/** `share` keeps a group as it is until the commit; `update` is for changing it. */
export type GroupLock = 'share' | 'update';

export type JoinedGroup = Omit<Group, 'permissioned' | 'isReadOnly'>;

export interface MemberRow {
  id: string;
  displayName: string;
  role: Role;
  joinedAt: Date;
}

const [shareLockQuery, updateLockQuery] = (['share', 'update'] as const).map((strength) =>
  prepared((db) =>
    db
      .select({ id: groups.id })
      .from(groups)
      .where(isAmong(groups.id, 'ids'))
      .orderBy(groups.id)
      .for(strength)
  )
);

/** Returns how many of them exist. */
export const lockGroups = async (tx: Db, ids: string[], strength: GroupLock): Promise<number> => {
  const query = strength === 'share' ? shareLockQuery! : updateLockQuery!;

  return (await query(tx).execute({ ids })).length;
};

const owners = alias(memberships, 'owners');

const joinedQuery = prepared((db) =>
  db
    .select({
      id: groups.id,
      name: groups.name,
      mode: groups.mode,
      role: memberships.role,
      ownerId: owners.userId,
      memberCount: sql<number>`(select count(*)::int from memberships others where others.group_id = ${groups.id})`,
    })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .innerJoin(owners, and(eq(owners.groupId, groups.id), sql`${owners.role} = 'owner'`))
    .where(eq(memberships.userId, sql.placeholder('userId')))
    .orderBy(memberships.joinOrder)
);

/** Earliest joined first. */
export const findJoinedGroups = (db: Db, userId: string): Promise<JoinedGroup[]> =>
  joinedQuery(db).execute({ userId });

/** Earliest joined first. */
export const findMembers = (db: Db, groupId: string): Promise<MemberRow[]> =>
  db
    .select({ ...USER_FIELDS, role: memberships.role, joinedAt: memberships.joinedAt })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.groupId, groupId))
    .orderBy(memberships.joinOrder);

export const insertGroup = async (tx: Db, group: typeof groups.$inferInsert): Promise<void> => {
  await tx.insert(groups).values(group);
};

export const updateGroup = async (
  tx: Db,
  { id, name, mode }: Pick<Group, 'id' | 'name' | 'mode'>
): Promise<void> => {
  await tx.update(groups).set({ name, mode }).where(eq(groups.id, id));
};

export const deleteGroup = async (tx: Db, id: string): Promise<void> => {
  await tx.delete(groups).where(eq(groups.id, id));
};

const isMembership = (groupId: string, userId: string): SQL | undefined =>
  and(eq(memberships.groupId, groupId), eq(memberships.userId, userId));

export const insertMembership = async (
  tx: Db,
  membership: typeof memberships.$inferInsert
): Promise<void> => {
  await tx.insert(memberships).values(membership);
};

export const updateRole = async (
  tx: Db,
  groupId: string,
  userId: string,
  role: Role
): Promise<void> => {
  await tx.update(memberships).set({ role }).where(isMembership(groupId, userId));
};

export const deleteMembership = async (tx: Db, groupId: string, userId: string): Promise<void> => {
  await tx.delete(memberships).where(isMembership(groupId, userId));
};
