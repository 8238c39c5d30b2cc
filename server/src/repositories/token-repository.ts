import { and, eq, gt, lte, sql } from 'drizzle-orm';

import { type Db, prepared } from '../lib/database';
import { nonces, tokens, users } from './tables/accounts';

const holderQuery = prepared((db) =>
  db
    .select({ id: users.id, appleSub: users.appleSub })
    .from(tokens)
    .innerJoin(users, eq(users.id, tokens.userId))
    .where(eq(tokens.hash, sql.placeholder('hash')))
);

export const findTokenHolder = async (
  db: Db,
  hash: string
): Promise<{ id: string; appleSub: string | null } | undefined> =>
  (await holderQuery(db).execute({ hash }))[0];

export const insertToken = async (tx: Db, token: typeof tokens.$inferInsert): Promise<void> => {
  await tx.insert(tokens).values(token);
};

export const deleteToken = async (tx: Db, hash: string): Promise<void> => {
  await tx.delete(tokens).where(eq(tokens.hash, hash));
};

export const insertNonce = async (db: Db, nonce: typeof nonces.$inferInsert): Promise<void> => {
  await db.insert(nonces).values(nonce);
};

export const deleteExpiredNonces = async (db: Db, now: Date): Promise<void> => {
  await db.delete(nonces).where(lte(nonces.expiresAt, now));
};

/** True for one caller only. */
export const takeNonce = async (db: Db, value: string, now: Date): Promise<boolean> => {
  const taken = await db
    .delete(nonces)
    .where(and(eq(nonces.value, value), gt(nonces.expiresAt, now)))
    .returning();

  return taken.length > 0;
};
