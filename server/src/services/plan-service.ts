import { entitlementsAt, PRODUCTS, PURCHASE_DAYS } from '@pachinko-ledger/core/rules/plans';
import type {
  Entitlement,
  EntitlementList,
  Product,
  ProductList,
} from '@pachinko-ledger/core/schemas/api/plans';

import { orRefuse, Refusal } from '../lib/refusal';
import { DAY_MS } from '../lib/time';
import {
  findEntitlements,
  listEveryEntitlement,
  upsertEntitlement,
} from '../repositories/entitlement-repository';
import { lockUsers } from '../repositories/user-repository';
import { announceAccount } from './account-service';
import { type Deps, read, type Storage, write } from './deps';

export const listProducts = (deps: Deps): ProductList => ({
  products: PRODUCTS.map((product) => ({ product, days: PURCHASE_DAYS })),
  isPurchaseAvailable: deps.mode === 'development',
});

export const listEntitlements = (storage: Storage, userId: string): Promise<EntitlementList> =>
  read(storage, async ({ db, now }) => ({
    entitlements: entitlementsAt(await findEntitlements(db, [userId]), now.getTime()),
    serverTime: now.toISOString(),
  }));

export const listEveryPlan = (storage: Storage): ReturnType<typeof listEveryEntitlement> =>
  read(storage, async ({ db, now }) =>
    entitlementsAt(await listEveryEntitlement(db), now.getTime())
  );

/** Sets the plan to end `days` from now, whatever it was. */
export const grantPlan = (
  storage: Storage,
  userId: string,
  product: Product,
  days: number,
  status: Entitlement['status'] = 'active'
): Promise<void> =>
  write(storage, async (writing) => {
    const expiresAt = new Date(writing.now.getTime() + days * DAY_MS);
    orRefuse((await lockUsers(writing.db, [userId]))[0], 'account_not_found');

    await upsertEntitlement(writing.db, { userId, product, status, expiresAt });
    await announceAccount(writing, userId);
  });

const findRunningPlan = async (
  storage: Storage,
  userId: string,
  product: Product
): Promise<Entitlement | undefined> =>
  (await listEntitlements(storage, userId)).entitlements.find(
    (held) => held.product === product && held.status !== 'expired'
  );

/** False when the user has no such plan running. */
export const endPlan = async (
  storage: Storage,
  userId: string,
  product: Product
): Promise<boolean> => {
  if (!(await findRunningPlan(storage, userId, product))) return false;

  await grantPlan(storage, userId, product, 0, 'expired');
  return true;
};

export const purchase = async (
  deps: Deps,
  callerId: string,
  product: Product
): Promise<EntitlementList> => {
  if (!listProducts(deps).isPurchaseAvailable) throw new Refusal('purchase_unavailable');

  const running = await findRunningPlan(deps, callerId, product);
  const daysLeft = running ? (Date.parse(running.expiresAt) - deps.now().getTime()) / DAY_MS : 0;
  if (daysLeft <= PURCHASE_DAYS) await grantPlan(deps, callerId, product, PURCHASE_DAYS);

  return listEntitlements(deps, callerId);
};
