import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { SectionBand } from '@/components/ui/section-band';

import { useAreAdsShown, useEntitlements } from '@/hooks/use-entitlements';

/** The band and rows of plan and ad status, for a flush list. */
const PlanSection = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const areAdsShown = useAreAdsShown();
  const names = useEntitlements()
    .filter(({ status }) => status !== 'expired')
    .map(({ product }) => t(`plan.product.${product}.name`));

  const handleOpen = (): void => navigation.navigate('Plans');

  return (
    <>
      <SectionBand title={t('plan.title')} />
      <ListRow
        icon="ribbon-outline"
        title={t('plan.current')}
        subtitle={names.join(' · ') || t('plan.free')}
        onPress={handleOpen}
        testID="open-plans"
      />
      <ListRow
        icon="megaphone-outline"
        title={t('plan.ads.title')}
        subtitle={t(areAdsShown ? 'plan.ads.shown' : 'plan.ads.hidden')}
        onPress={handleOpen}
        testID="ad-status"
      />
    </>
  );
};

export default PlanSection;
