import { and, eq, gt, lte, sql } from 'drizzle-orm';

import type { Db } from '../lib/database';
import { inviteBars, invites, wrongCodes } from './tables/groups';

export interface FoundInvite {
  groupId: string;
  expiresAt: Date;
}

export const insertInvite = async (tx: Db, invite: typeof invites.$inferInsert): Promise<void> => {
  await tx.insert(invites).values(invite);
};

export const findInvite = async (db: Db, code: string): Promise<FoundInvite | undefined> =>
  (await db.select().from(invites).where(eq(invites.code, code)))[0];

export const isBarred = async (db: Db, code: string, userId: string): Promise<boolean> =>
  (await db.$count(inviteBars, and(eq(inviteBars.code, code), eq(inviteBars.userId, userId)))) > 0;

export const barFromLiveInvites = async (
  tx: Db,
  groupId: string,
  userId: string,
  now: Date
): Promise<void> => {
  const live = tx
    .select({ code: invites.code, userId: sql<string>`${userId}::uuid`.as('user_id') })
    .from(invites)
    .where(and(eq(invites.groupId, groupId), gt(invites.expiresAt, now)));

  await tx.insert(inviteBars).select(live).onConflictDoNothing();
};

export const insertWrongCode = async (tx: Db, userId: string, triedAt: Date): Promise<void> => {
  await tx.insert(wrongCodes).values({ userId, triedAt });
};

/** Forgets the older ones. */
export const countWrongCodesSince = async (
  tx: Db,
  userId: string,
  since: Date
): Promise<number> => {
  const isTheirs = eq(wrongCodes.userId, userId);
  await tx.delete(wrongCodes).where(and(isTheirs, lte(wrongCodes.triedAt, since)));

  return tx.$count(wrongCodes, isTheirs);
};
