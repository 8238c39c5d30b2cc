import { dayNumber } from '@pachinko-ledger/core/rules/calendar';
import { PRODUCTS } from '@pachinko-ledger/core/rules/plans';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

import { useAreAdsShown } from '@/hooks/use-entitlements';
import { useToday } from '@/hooks/use-today';

/** A full-width house ad for one of the plans, a different one each day. It fetches nothing. */
const AdBanner = (): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShown = useAreAdsShown();
  const product = PRODUCTS[dayNumber(useToday()) % PRODUCTS.length];

  if (!isShown || !product) return null;

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Plans')}
      testID="ad-banner"
      className="min-h-11 flex-row items-center gap-2 border-y border-border px-4 py-1 active:bg-muted">
      <Text variant="caption" className="rounded border border-input px-1">
        {t('plan.ad.label')}
      </Text>
      <Text variant="caption" numberOfLines={2} className="flex-1">
        {t(`plan.ad.${product}`)}
      </Text>
      <Icon name="chevron-forward" size={14} color="muted-foreground" />
    </Pressable>
  );
};

export default memo(AdBanner);
