import {
  entitlementListSchema,
  productListSchema,
  purchaseRequestSchema,
} from '@pachinko-ledger/core/schemas/api/plans';

import type { Deps } from '../services/deps';
import { listEntitlements, listProducts, purchase } from '../services/plan-service';
import { type Api, failures, PUBLIC } from './api';

export const registerPlanRoutes = (api: Api, deps: Deps): void => {
  api.get(
    '/products',
    {
      schema: {
        ...PUBLIC,
        summary: 'The plans',
        response: { 200: productListSchema, ...failures() },
      },
    },
    () => listProducts(deps)
  );

  api.get(
    '/entitlements',
    {
      schema: {
        summary: 'The caller’s plans',
        response: { 200: entitlementListSchema, ...failures() },
      },
    },
    ({ callerId }) => listEntitlements(deps, callerId)
  );

  api.post(
    '/entitlements/purchase',
    {
      schema: {
        summary: 'Get a plan, in development mode',
        body: purchaseRequestSchema,
        response: { 200: entitlementListSchema, ...failures('purchase_unavailable') },
      },
    },
    ({ callerId, body }) => purchase(deps, callerId, body.product)
  );
};
