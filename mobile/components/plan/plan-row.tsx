import { localDay } from '@pachinko-ledger/core/rules/calendar';
import {
  entitlementsFor,
  FREE_GROUP_LIMIT,
  RAISED_GROUP_LIMIT,
} from '@pachinko-ledger/core/rules/plans';
import type { Entitlement, Product } from '@pachinko-ledger/core/schemas/api/plans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

import { useFormats } from '@/i18n/formats';

import { cn } from '@/lib/utils';

interface PlanRowProps {
  product: Product;
  entitlements: Entitlement[];
  /** How long a purchase lasts. Absent while none can be made. */
  days?: number;
  isBusy: boolean;
  isDisabled: boolean;
  onPurchase: () => void;
}

const PlanRow = ({
  product,
  entitlements,
  days,
  onPurchase,
  ...button
}: PlanRowProps): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();

  const name = t(`plan.product.${product}.name`);
  const own = entitlements.find((held) => held.product === product);
  const giving = entitlementsFor(entitlements, product);
  const isHeld = giving.length > 0;
  const isIncluded = giving.some((held) => held !== own);
  const ownStatus =
    own &&
    t(`plan.status.${own.status}`, { date: formats.date(localDay(new Date(own.expiresAt))) });
  const status = isIncluded && giving.length === 1 ? t('plan.status.included') : ownStatus;
  const action = t(isHeld ? 'plan.renew' : 'plan.purchase', { days });

  return (
    <View className="gap-1 border-b border-border px-4 py-3" testID={`plan-${product}`}>
      <Text role="heading" variant="strong">
        {name}
      </Text>
      <Text variant="note">
        {t(`plan.product.${product}.gives`, { free: FREE_GROUP_LIMIT, raised: RAISED_GROUP_LIMIT })}
      </Text>
      {status && (
        <Text
          variant="label"
          className={cn(isHeld && 'text-primary')}
          testID={`plan-status-${product}`}>
          {status}
        </Text>
      )}
      {days !== undefined && !isIncluded && (
        <Button
          {...button}
          variant={isHeld ? 'outline' : 'soft'}
          size="small"
          label={action}
          accessibilityLabel={`${name}: ${action}`}
          onPress={onPurchase}
          className="mt-1 self-start"
          testID={`purchase-${product}`}
        />
      )}
    </View>
  );
};

export default PlanRow;
