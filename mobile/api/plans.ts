import {
  entitlementListSchema,
  productListSchema,
  type EntitlementList,
  type Product,
  type ProductList,
} from '@pachinko-ledger/core/schemas/api/plans';

import { request } from '@/api/client';

export const fetchProducts = (): Promise<ProductList> =>
  request(productListSchema, { url: '/products' });

export const postPurchase = (product: Product): Promise<EntitlementList> =>
  request(entitlementListSchema, {
    method: 'POST',
    url: '/entitlements/purchase',
    data: { product },
  });
