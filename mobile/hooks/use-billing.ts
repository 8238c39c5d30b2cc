import type {
  EntitlementList,
  Product,
  ProductList,
} from '@pachinko-ledger/core/schemas/api/plans';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { queryClient } from '@/hooks/query-client';
import { refreshAccount } from '@/hooks/refresh-account';
import { useAccountId } from '@/hooks/use-account';

import { storeEntitlements, useAccountState } from '@/state/account-state';

import { billing } from '@/device/billing';

const OFFER_KEY = 'plans';

/** What is on offer. Fetching it also brings the remembered plans up to date. */
export const usePlanOffer = (): UseQueryResult<ProductList> => {
  const accountId = useAccountId();

  return useQuery({
    queryKey: [OFFER_KEY, accountId],
    queryFn: async ({ signal }) => {
      const [offer, held] = await Promise.all([
        billing.getProducts(),
        accountId ? billing.currentEntitlements() : undefined,
      ]);

      // A purchase or a change of account aborts this query, whose answer is then the older one.
      if (held && !signal.aborted) await storeEntitlements(held);
      return offer;
    },
  });
};

export type BillingOrder = Product | 'restore';

/** Buys a product or restores purchases. A failure leaves the remembered plans as they were. */
export const useBillingOrder = (): UseMutationResult<EntitlementList, Error, BillingOrder> => {
  const accountId = useAccountId();

  return useMutation({
    mutationFn: (order) => (order === 'restore' ? billing.restore() : billing.purchase(order)),
    onSuccess: async (held, _, askedFor) => {
      if (useAccountState.getState().user?.id !== askedFor) return;

      await queryClient.cancelQueries({ queryKey: [OFFER_KEY] });
      await storeEntitlements(held);
      void queryClient.invalidateQueries({ queryKey: [OFFER_KEY] });
      // A plan unlocks groups. Should this fail, the next sync brings them.
      refreshAccount().catch(() => undefined);
    },
    onMutate: () => accountId,
  });
};
