import type { GroupCalendar } from '@pachinko-ledger/core/schemas/api/groups';
import { and, count, eq, inArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { type Db, prepared } from '../lib/database';
import { isInMonth } from './conditions';
import { users } from './tables/accounts';
import { jointPlays } from './tables/groups';
import { sessions, shares } from './tables/records';
import { type LockedUser, USER_FIELDS } from './user-repository';

const upsertQuery = prepared((db) =>
  db
    .insert(shares)
    .values({
      sessionId: sql.placeholder('sessionId'),
      groupId: sql.placeholder('groupId'),
      authorId: sql.placeholder('authorId'),
      date: sql.placeholder('date'),
      balanceYen: sql.placeholder('balanceYen'),
    })
    .onConflictDoUpdate({
      target: [shares.sessionId, shares.groupId],
      set: { date: sql`excluded.date`, balanceYen: sql`excluded.balance_yen` },
    })
);

export const upsertShare = async (tx: Db, share: typeof shares.$inferInsert): Promise<void> => {
  await upsertQuery(tx).execute(share);
};

export const deleteShares = async (
  tx: Db,
  sessionId: string,
  groupIds: string[]
): Promise<void> => {
  await tx
    .delete(shares)
    .where(and(eq(shares.sessionId, sessionId), inArray(shares.groupId, groupIds)));
};

/**
 * Takes all of an author's sessions out of one group. Each gets a new position, and those left in
 * no group are forgotten.
 */
export const withdrawShares = async (
  tx: Db,
  groupId: string,
  author: LockedUser
): Promise<void> => {
  await tx.execute(sql`
    with withdrawn as (
      delete from shares where group_id = ${groupId} and author_id = ${author.id}
      returning session_id
    ), numbered as (
      select session_id, row_number() over () as number, exists (
        select from shares where session_id = withdrawn.session_id and group_id <> ${groupId}
      ) as is_elsewhere
      from withdrawn
    ), moved as (
      update sessions set
        position = ${author.position} + number,
        play = case when is_elsewhere then play end
      from numbered where id = session_id
    )
    update users set position = position + (select count(*) from withdrawn)
    where id = ${author.id}`);
};

/** As one JSON value: the driver takes longer over a month's rows than the query does. */
export const findCalendarCells = async (
  db: Db,
  groupId: string,
  month: string
): Promise<GroupCalendar['cells']> => {
  const cells = db
    .select({
      date: shares.date,
      userId: sql`${shares.authorId}`.as('userId'),
      sessionCount: count().as('sessionCount'),
      balanceYen: sql`sum(${shares.balanceYen})`.as('balanceYen'),
    })
    .from(shares)
    .where(and(eq(shares.groupId, groupId), isInMonth(shares.date, month)))
    .groupBy(shares.date, shares.authorId)
    .as('cells');
  const [row] = await db
    .select({ all: sql<GroupCalendar['cells'] | null>`json_agg(cells order by date, "userId")` })
    .from(cells);

  return row?.all ?? [];
};

const editors = alias(users, 'editors');

export interface SharedSessionRow {
  id: string;
  ownId: string;
  author: { id: string; displayName: string };
  play: typeof sessions.$inferSelect.play;
  balanceYen: number;
  updatedAt: number;
  jointPlayId: string | null;
  lastEditor: { id: string; displayName: string } | null;
}

/** The joins on the group leave out an editor or joint play of the author's other groups. */
export const findSharedSessions = (
  db: Db,
  groupId: string,
  which: { sessionId: string } | { date: string },
  { offset, limit } = { offset: 0, limit: 1 }
): Promise<SharedSessionRow[]> =>
  db
    .select({
      id: sessions.id,
      ownId: sessions.ownId,
      author: USER_FIELDS,
      play: sessions.play,
      balanceYen: shares.balanceYen,
      updatedAt: sessions.updatedAt,
      jointPlayId: jointPlays.id,
      lastEditor: { id: editors.id, displayName: editors.displayName },
    })
    .from(shares)
    .innerJoin(sessions, eq(sessions.id, shares.sessionId))
    .innerJoin(users, eq(users.id, shares.authorId))
    .leftJoin(
      editors,
      and(eq(editors.id, sessions.lastEditorId), eq(sessions.lastEditGroupId, groupId))
    )
    .leftJoin(
      jointPlays,
      and(eq(jointPlays.id, sessions.jointPlayId), eq(jointPlays.groupId, groupId))
    )
    .where(
      and(
        eq(shares.groupId, groupId),
        'date' in which ? eq(shares.date, which.date) : eq(shares.sessionId, which.sessionId)
      )
    )
    .orderBy(sessions.createdAt, sessions.id)
    .offset(offset)
    .limit(limit);
