import { and, eq, gt, lte } from 'drizzle-orm';

import type { Db } from '../lib/database';
import type { PositionRange } from './session-repository';
import { privateStores } from './tables/records';

export type StoreRow = typeof privateStores.$inferSelect;

export const findStore = async (
  db: Db,
  ownerId: string,
  id: string
): Promise<StoreRow | undefined> => {
  const rows = await db
    .select()
    .from(privateStores)
    .where(and(eq(privateStores.ownerId, ownerId), eq(privateStores.id, id)));

  return rows[0];
};

export const findChangedStores = (
  db: Db,
  ownerId: string,
  { after, upTo, limit }: PositionRange
): Promise<StoreRow[]> =>
  db
    .select()
    .from(privateStores)
    .where(
      and(
        eq(privateStores.ownerId, ownerId),
        gt(privateStores.position, after),
        lte(privateStores.position, upTo)
      )
    )
    .orderBy(privateStores.position)
    .limit(limit);

export const upsertStore = async (tx: Db, row: StoreRow): Promise<void> => {
  await tx
    .insert(privateStores)
    .values(row)
    .onConflictDoUpdate({ target: [privateStores.ownerId, privateStores.id], set: row });
};
