import type {
  EntitlementList,
  Product,
  ProductList,
} from '@pachinko-ledger/core/schemas/api/plans';

import { fetchEntitlements } from '@/api/account';
import { fetchProducts, postPurchase } from '@/api/plans';

/** Every call but `getProducts` answers with all the plans of whoever is signed in. */
export interface Billing {
  getProducts: () => Promise<ProductList>;
  purchase: (product: Product) => Promise<EntitlementList>;
  restore: () => Promise<EntitlementList>;
  currentEntitlements: () => Promise<EntitlementList>;
}

/** The server's record is the only proof of a plan, so restoring is reading it again. */
export const billing: Billing = {
  getProducts: fetchProducts,
  purchase: postPurchase,
  restore: fetchEntitlements,
  currentEntitlements: fetchEntitlements,
};
