import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';

import type { usePlanOffer } from '@/hooks/use-billing';

import { describeApiFailure } from '@/i18n/api-failure';

interface OfferNoticeProps {
  offer: ReturnType<typeof usePlanOffer>;
  isSignedIn: boolean;
}

/** Whether plans can be had right now, and if not, why. */
const OfferNotice = ({ offer, isSignedIn }: OfferNoticeProps): ReactElement => {
  const { t } = useTranslation();

  if (offer.isPending) return <Text variant="note">{t('common.loading')}</Text>;
  if (offer.isError) {
    const why = describeApiFailure(t, offer.error);

    return (
      <Notice message={isSignedIn ? `${why}\n${t('plan.lastKnown')}` : why} testID="offer-notice">
        <Button
          variant="outline"
          size="small"
          label={t('common.retry')}
          isBusy={offer.isFetching}
          onPress={offer.refetch}
          testID="retry"
        />
      </Notice>
    );
  }

  return (
    <Notice
      message={t(offer.data.isPurchaseAvailable ? 'plan.noCharge' : 'plan.unavailable')}
      testID="offer-notice"
    />
  );
};

export default OfferNotice;
