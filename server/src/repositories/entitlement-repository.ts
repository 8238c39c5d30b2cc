import type { Entitlement } from '@pachinko-ledger/core/schemas/api/plans';
import { eq } from 'drizzle-orm';

import { type Db, prepared } from '../lib/database';
import { isAmong } from './conditions';
import { entitlements, users } from './tables/accounts';

export type HeldEntitlement = Entitlement & { userId: string };

const toHeld = (row: typeof entitlements.$inferSelect): HeldEntitlement => ({
  ...row,
  expiresAt: row.expiresAt.toISOString(),
});

const heldQuery = prepared((db) =>
  db
    .select()
    .from(entitlements)
    .where(isAmong(entitlements.userId, 'userIds'))
    .orderBy(entitlements.product)
);

/** As stored: `entitlementsAt` says which have run out. */
export const findEntitlements = async (db: Db, userIds: string[]): Promise<HeldEntitlement[]> =>
  (await heldQuery(db).execute({ userIds })).map(toHeld);

export const listEveryEntitlement = async (
  db: Db
): Promise<(HeldEntitlement & { displayName: string })[]> => {
  const rows = await db
    .select({ held: entitlements, displayName: users.displayName })
    .from(entitlements)
    .innerJoin(users, eq(users.id, entitlements.userId))
    .orderBy(entitlements.userId, entitlements.product);

  return rows.map(({ held, displayName }) => ({ ...toHeld(held), displayName }));
};

export const upsertEntitlement = async (
  tx: Db,
  entitlement: typeof entitlements.$inferInsert
): Promise<void> => {
  await tx
    .insert(entitlements)
    .values(entitlement)
    .onConflictDoUpdate({ target: [entitlements.userId, entitlements.product], set: entitlement });
};
