import type { Entitlement, Product } from '../schemas/api/plans';

export const PRODUCTS = ['all', 'permGroup', 'groupUp', 'adOff'] as const;
export const PURCHASE_DAYS = 30;
export const FREE_GROUP_LIMIT = 2;
export const RAISED_GROUP_LIMIT = 10;

export interface PlanFeatures {
  groupLimit: number;
  hasPermissionedGroups: boolean;
  isAdFree: boolean;
}

/** Marks what has run out by `now`, which should be the server's time. */
export const entitlementsAt = <Held extends Entitlement>(
  entitlements: readonly Held[],
  now: number
): Held[] =>
  entitlements.map((held) =>
    Date.parse(held.expiresAt) <= now ? { ...held, status: 'expired' } : held
  );

/** The entitlements that give `product`: itself or `all`, active or in grace. */
export const entitlementsFor = (
  entitlements: readonly Entitlement[],
  product: Product
): Entitlement[] =>
  entitlements.filter(
    (held) => held.status !== 'expired' && (held.product === product || held.product === 'all')
  );

export const planFeatures = (entitlements: readonly Entitlement[]): PlanFeatures => {
  const holds = (product: Product): boolean => entitlementsFor(entitlements, product).length > 0;

  return {
    groupLimit: holds('groupUp') ? RAISED_GROUP_LIMIT : FREE_GROUP_LIMIT,
    hasPermissionedGroups: holds('permGroup'),
    isAdFree: holds('adOff'),
  };
};
