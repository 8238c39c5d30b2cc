import type { User } from '@pachinko-ledger/core/schemas/api/common';
import { eq, sql } from 'drizzle-orm';

import { type Db, prepared } from '../lib/database';
import { isAmong } from './conditions';
import { users } from './tables/accounts';

export const USER_FIELDS = { id: users.id, displayName: users.displayName };

/** A user whose row is locked, so that their counter and limits hold until the commit. */
export interface LockedUser {
  id: string;
  position: number;
  recordCount: number;
}

const lockQuery = prepared((db) =>
  db
    .select({ id: users.id, position: users.position, recordCount: users.recordCount })
    .from(users)
    .where(isAmong(users.id, 'ids'))
    .orderBy(users.id)
    .for('no key update')
);

/** To avoid deadlocks, a transaction locks its groups first and its users second. */
export const lockUsers = (tx: Db, ids: string[]): Promise<LockedUser[]> =>
  lockQuery(tx).execute({ ids });

const counterQuery = prepared((db) =>
  db
    .update(users)
    .set({
      position: sql`${sql.placeholder('position')}`,
      recordCount: sql`${sql.placeholder('recordCount')}`,
    })
    .where(eq(users.id, sql.placeholder('id')))
);

export const saveCounters = async (tx: Db, user: LockedUser): Promise<void> => {
  await counterQuery(tx).execute({ ...user });
};

export const findUser = async (
  db: Db,
  id: string
): Promise<typeof users.$inferSelect | undefined> =>
  (await db.select().from(users).where(eq(users.id, id)))[0];

export const findUsersNamed = (db: Db, name: string): Promise<(User & { createdAt: Date })[]> =>
  db
    .select({ ...USER_FIELDS, createdAt: users.createdAt })
    .from(users)
    .where(eq(users.displayName, name))
    .orderBy(users.createdAt);

/** Finds the user with this Apple id or development name, or adds them. */
export const upsertUser = async (tx: Db, user: typeof users.$inferInsert): Promise<User> => {
  const [saved] = await tx
    .insert(users)
    .values(user)
    .onConflictDoUpdate({
      target: user.appleSub ? users.appleSub : users.devName,
      set: { sealedAppleToken: user.sealedAppleToken ?? users.sealedAppleToken },
    })
    .returning(USER_FIELDS);

  return saved!;
};

export const updateDisplayName = async (tx: Db, { id, displayName }: User): Promise<void> => {
  await tx.update(users).set({ displayName }).where(eq(users.id, id));
};

/** Every row that belongs to the user goes with them. */
export const deleteUser = async (tx: Db, id: string): Promise<typeof users.$inferSelect> =>
  (await tx.delete(users).where(eq(users.id, id)).returning())[0]!;
