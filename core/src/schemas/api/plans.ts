import { z } from 'zod';

import { PRODUCTS } from '../../rules/plans';
import { momentSchema } from './common';

export const productSchema = z.enum(PRODUCTS);
export type Product = z.infer<typeof productSchema>;

/** `expiresAt` ends an active plan and a grace period alike. */
export const entitlementSchema = z.object({
  product: productSchema,
  status: z.enum(['active', 'grace', 'expired']),
  expiresAt: momentSchema,
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** GET /products (public). There is no price, as there is no billing vendor. */
export const productListSchema = z.object({
  products: z.array(z.object({ product: productSchema, days: z.int() })),
  isPurchaseAvailable: z.boolean(),
});
export type ProductList = z.infer<typeof productListSchema>;

/** GET /entitlements, which is also Restore: one entry for each product ever held. */
export const entitlementListSchema = z.object({
  entitlements: z.array(entitlementSchema),
  serverTime: momentSchema,
});
export type EntitlementList = z.infer<typeof entitlementListSchema>;

/**
 * POST /entitlements/purchase → `entitlementListSchema`. Development mode grants 30 days from now,
 * so a repeat adds nothing. Production fails with purchase_unavailable.
 */
export const purchaseRequestSchema = z.object({ product: productSchema });
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;
