import { FREE_GROUP_LIMIT, planFeatures, PRODUCTS } from '@pachinko-ledger/core/rules/plans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import SignInPrompt from '@/components/account/sign-in-prompt';
import GroupAllowance from '@/components/plan/group-allowance';
import OfferNotice from '@/components/plan/offer-notice';
import OrderOutcome from '@/components/plan/order-outcome';
import PlanRow from '@/components/plan/plan-row';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Text } from '@/components/ui/text';

import { useAccountId } from '@/hooks/use-account';
import { useBillingOrder, usePlanOffer } from '@/hooks/use-billing';
import { useEntitlements } from '@/hooks/use-entitlements';

const PlansScreen = (): ReactElement => {
  const { t } = useTranslation();
  const isSignedIn = useAccountId() !== undefined;
  const entitlements = useEntitlements();
  const offer = usePlanOffer();
  const order = useBillingOrder();

  const onSale =
    isSignedIn && offer.isSuccess && offer.data.isPurchaseAvailable ? offer.data.products : [];
  const pending = order.isPending ? order.variables : undefined;

  const footer = isSignedIn ? (
    <>
      <OrderOutcome order={order} />
      <Button
        variant="outline"
        label={t('plan.restore')}
        isBusy={pending === 'restore'}
        isDisabled={order.isPending}
        onPress={() => order.mutate('restore')}
        testID="restore-purchases"
      />
    </>
  ) : (
    <SignInPrompt why={t('plan.signedOut')} />
  );

  return (
    <Screen title={t('plan.title')} leave="back" footer={footer}>
      <ScrollBody isFlush>
        <View className="gap-3 border-b border-border px-4 pb-3" testID="plans">
          {isSignedIn && <GroupAllowance limit={planFeatures(entitlements).groupLimit} />}
          <OfferNotice offer={offer} isSignedIn={isSignedIn} />
        </View>
        {PRODUCTS.map((product) => (
          <PlanRow
            key={product}
            product={product}
            entitlements={entitlements}
            days={onSale.find((sold) => sold.product === product)?.days}
            isBusy={pending === product}
            isDisabled={order.isPending}
            onPurchase={() => order.mutate(product)}
          />
        ))}
        <Text variant="note" className="px-4 pt-3">
          {t('plan.keepsData', { free: FREE_GROUP_LIMIT })}
        </Text>
      </ScrollBody>
    </Screen>
  );
};

export default PlansScreen;
