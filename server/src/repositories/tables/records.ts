import type { FeedEntry } from '@pachinko-ledger/core/schemas/api/group-sessions';
import type { Play } from '@pachinko-ledger/core/schemas/session';
import type { Store } from '@pachinko-ledger/core/schemas/store';
import { isNotNull } from 'drizzle-orm';
import {
  boolean,
  date,
  foreignKey,
  index,
  jsonb,
  pgTable,
  primaryKey,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from './accounts';
import { mentions, moment, references, wholeNumber } from './columns';
import { memberships } from './groups';

/** A request whose stamp was capped, and the stamp that it got. */
export type CappedStamp = [requestDigest: string, stamp: number];

export const sessions = pgTable(
  'sessions',
  {
    /** What groups know it by: `ownId`, unless another account had that id first. */
    id: uuid('id').primaryKey(),
    authorId: references('author_id', () => users.id),
    /** Its id in the author's ledger. Two players who import one file hold the same ids. */
    ownId: uuid('own_id').notNull(),
    /** Null once the session is in no group. */
    play: jsonb('play').$type<Play>(),
    isDeleted: boolean('is_deleted').notNull(),
    /** The joint play need not exist yet. */
    jointPlayId: uuid('joint_play_id'),
    createdAt: wholeNumber('created_at').notNull(),
    updatedAt: wholeNumber('updated_at').notNull(),
    /** The stamp of the author's last request, which sets the joint play. */
    sentAt: wholeNumber('sent_at').notNull(),
    /** The stamp of the author's last choice of destinations. */
    destinationsAt: wholeNumber('destinations_at').notNull(),
    cappedStamps: jsonb('capped_stamps').$type<CappedStamp[]>().notNull(),
    lastEditorId: mentions('last_editor_id', () => users.id),
    lastEditGroupId: uuid('last_edit_group_id'),
    position: wholeNumber('position').notNull(),
  },
  (table) => [
    uniqueIndex('sessions_own_id_idx').on(table.authorId, table.ownId),
    index('sessions_author_idx').on(table.authorId, table.position),
    index('sessions_joint_play_idx').on(table.jointPlayId).where(isNotNull(table.jointPlayId)),
    index('sessions_editor_idx').on(table.lastEditorId).where(isNotNull(table.lastEditorId)),
  ]
);

/** Holds copies of the date and balance, so that a calendar reads one index and nothing else. */
export const shares = pgTable(
  'shares',
  {
    sessionId: references('session_id', () => sessions.id),
    groupId: uuid('group_id').notNull(),
    authorId: uuid('author_id').notNull(),
    date: date('date').notNull(),
    balanceYen: wholeNumber('balance_yen').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.sessionId, table.groupId] }),
    foreignKey({
      name: 'shares_membership_fk',
      columns: [table.groupId, table.authorId],
      foreignColumns: [memberships.groupId, memberships.userId],
    }).onDelete('cascade'),
    index('shares_calendar_idx').on(table.groupId, table.date, table.authorId, table.balanceYen),
  ]
);

export const privateStores = pgTable(
  'private_stores',
  {
    ownerId: references('owner_id', () => users.id),
    id: uuid('id').notNull(),
    /** Null once deleted. */
    store: jsonb('store').$type<Store>(),
    cappedStamps: jsonb('capped_stamps').$type<CappedStamp[]>().notNull(),
    position: wholeNumber('position').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index('private_stores_position_idx').on(table.ownerId, table.position),
  ]
);

export type FeedDetails = Pick<
  FeedEntry,
  'date' | 'machineName' | 'groupName' | 'before' | 'after'
>;

export const feedEntries = pgTable(
  'feed_entries',
  {
    id: wholeNumber('id').primaryKey().generatedAlwaysAsIdentity(),
    authorId: references('author_id', () => users.id),
    sessionId: references('session_id', () => sessions.id),
    editorId: mentions('editor_id', () => users.id),
    editedAt: moment('edited_at'),
    details: jsonb('details').$type<FeedDetails>().notNull(),
  },
  (table) => [
    index('feed_entries_author_idx').on(table.authorId, table.id),
    index('feed_entries_session_idx').on(table.sessionId),
    index('feed_entries_editor_idx').on(table.editorId),
  ]
);
