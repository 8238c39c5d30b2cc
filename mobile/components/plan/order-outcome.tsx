import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';

import type { useBillingOrder } from '@/hooks/use-billing';

import { describeApiFailure } from '@/i18n/api-failure';

/** What became of the last purchase or restore. */
const OrderOutcome = ({
  order,
}: {
  order: ReturnType<typeof useBillingOrder>;
}): ReactElement | null => {
  const { t } = useTranslation();

  if (order.isError) {
    const failed = t(order.variables === 'restore' ? 'plan.restoreFailed' : 'plan.purchaseFailed');
    const message = `${failed}\n${describeApiFailure(t, order.error)}`;

    return <Notice tone="error" message={message} testID="order-outcome" />;
  }
  if (!order.isSuccess) return null;

  const hasPlan = order.data.entitlements.some(({ status }) => status !== 'expired');
  const message =
    order.variables === 'restore'
      ? t(hasPlan ? 'plan.restored' : 'plan.nothingToRestore')
      : t('plan.purchased', { name: t(`plan.product.${order.variables}.name`) });

  return <Notice message={message} testID="order-outcome" />;
};

export default OrderOutcome;
