import type { GroupMode, Role } from '@pachinko-ledger/core/schemas/api/groups';
import { sql } from 'drizzle-orm';
import {
  date,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from './accounts';
import { mentions, moment, references, wholeNumber } from './columns';

export const groups = pgTable('groups', {
  id: uuid('id').primaryKey(),
  name: text('name').notNull(),
  mode: text('mode').$type<GroupMode>().notNull(),
  createdAt: moment('created_at'),
});

export const memberships = pgTable(
  'memberships',
  {
    groupId: references('group_id', () => groups.id),
    userId: references('user_id', () => users.id),
    role: text('role').$type<Role>().notNull(),
    joinedAt: moment('joined_at'),
    /** Decides "earliest", as two moments can be equal. */
    joinOrder: wholeNumber('join_order').generatedAlwaysAsIdentity(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    index('memberships_user_idx').on(table.userId),
    uniqueIndex('memberships_one_owner_idx')
      .on(table.groupId)
      .where(sql`${table.role} = 'owner'`),
  ]
);

export const invites = pgTable(
  'invites',
  {
    code: text('code').primaryKey(),
    groupId: references('group_id', () => groups.id),
    createdBy: mentions('created_by', () => users.id),
    expiresAt: moment('expires_at'),
  },
  (table) => [
    index('invites_group_idx').on(table.groupId),
    index('invites_creator_idx').on(table.createdBy),
  ]
);

/** The codes that a removed member cannot come back on. */
export const inviteBars = pgTable(
  'invite_bars',
  {
    code: text('code')
      .notNull()
      .references(() => invites.code, { onDelete: 'cascade' }),
    userId: references('user_id', () => users.id),
  },
  (table) => [
    primaryKey({ columns: [table.code, table.userId] }),
    index('invite_bars_user_idx').on(table.userId),
  ]
);

export const wrongCodes = pgTable(
  'wrong_codes',
  { userId: references('user_id', () => users.id), triedAt: moment('tried_at') },
  (table) => [index('wrong_codes_user_idx').on(table.userId)]
);

export const jointPlays = pgTable(
  'joint_plays',
  {
    id: uuid('id').primaryKey(),
    groupId: references('group_id', () => groups.id),
    date: date('date').notNull(),
    starterId: mentions('starter_id', () => users.id),
    createdAt: moment('created_at'),
  },
  (table) => [
    index('joint_plays_group_idx').on(table.groupId, table.date),
    index('joint_plays_starter_idx').on(table.starterId),
  ]
);

export const participants = pgTable(
  'participants',
  {
    jointPlayId: references('joint_play_id', () => jointPlays.id),
    groupId: uuid('group_id').notNull(),
    userId: uuid('user_id').notNull(),
    place: integer('place').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.jointPlayId, table.userId] }),
    foreignKey({
      name: 'participants_membership_fk',
      columns: [table.groupId, table.userId],
      foreignColumns: [memberships.groupId, memberships.userId],
    }).onDelete('cascade'),
    index('participants_member_idx').on(table.groupId, table.userId),
  ]
);
