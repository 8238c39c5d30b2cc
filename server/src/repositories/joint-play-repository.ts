import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';

import type { Db } from '../lib/database';
import { isInMonth } from './conditions';
import { users } from './tables/accounts';
import { jointPlays, participants } from './tables/groups';
import { sessions, shares } from './tables/records';
import { USER_FIELDS } from './user-repository';

const LIST_LIMIT = 1000;

export type JointPlayRow = typeof jointPlays.$inferSelect;

export interface ParticipantRow {
  jointPlayId: string;
  id: string;
  displayName: string;
  sessionIds: string[];
  ownYen: number;
}

const findWhere = (db: Db, condition: SQL | undefined): Promise<JointPlayRow[]> =>
  db
    .select()
    .from(jointPlays)
    .where(condition)
    .orderBy(jointPlays.date, jointPlays.createdAt, jointPlays.id)
    .limit(LIST_LIMIT);

export const findJointPlay = async (db: Db, id: string): Promise<JointPlayRow | undefined> =>
  (await findWhere(db, eq(jointPlays.id, id)))[0];

export const findJointPlaysInMonth = (
  db: Db,
  groupId: string,
  month: string
): Promise<JointPlayRow[]> =>
  findWhere(db, and(eq(jointPlays.groupId, groupId), isInMonth(jointPlays.date, month)));

export const findJointPlaysOnDay = (
  db: Db,
  groupIds: string[],
  date: string
): Promise<JointPlayRow[]> =>
  findWhere(db, and(inArray(jointPlays.groupId, groupIds), eq(jointPlays.date, date)));

/** In order, each with the sessions that they have attached and shared to the joint play's group. */
export const findParticipants = (db: Db, jointPlayIds: string[]): Promise<ParticipantRow[]> =>
  db
    .select({
      jointPlayId: participants.jointPlayId,
      ...USER_FIELDS,
      sessionIds: sql<
        string[]
      >`array_remove(array_agg(${shares.sessionId}::text order by ${sessions.createdAt}, ${sessions.id}), null)`,
      ownYen: sql`coalesce(sum(${shares.balanceYen}), 0)`.mapWith(Number),
    })
    .from(participants)
    .innerJoin(users, eq(users.id, participants.userId))
    .leftJoin(
      sessions,
      and(eq(sessions.jointPlayId, participants.jointPlayId), eq(sessions.authorId, users.id))
    )
    .leftJoin(
      shares,
      and(eq(shares.sessionId, sessions.id), eq(shares.groupId, participants.groupId))
    )
    .where(inArray(participants.jointPlayId, jointPlayIds))
    .groupBy(participants.jointPlayId, participants.place, users.id)
    .orderBy(participants.place);

export const deleteJointPlay = async (tx: Db, id: string): Promise<void> => {
  await tx.delete(jointPlays).where(eq(jointPlays.id, id));
};

export const insertJointPlay = async (
  tx: Db,
  row: JointPlayRow,
  participantIds: string[]
): Promise<void> => {
  const { id: jointPlayId, groupId } = row;

  await tx.insert(jointPlays).values(row);
  await tx
    .insert(participants)
    .values(participantIds.map((userId, place) => ({ jointPlayId, groupId, userId, place })));
};
