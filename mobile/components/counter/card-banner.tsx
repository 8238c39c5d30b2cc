import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';

/** Tells how to turn Live Activities on. */
const CardBanner = ({ onClose }: { onClose: () => void }): ReactElement => {
  const { t } = useTranslation();

  return (
    <Notice message={t('counter.card.turnedOff')} className="gap-0 pb-0" testID="card-banner">
      <View className="flex-row justify-end">
        <Button
          variant="plain"
          size="small"
          label={t('counter.card.openSettings')}
          onPress={() => Linking.openSettings()}
        />
        <IconButton variant="plain" icon="close" label={t('common.close')} onPress={onClose} />
      </View>
    </Notice>
  );
};

export default CardBanner;
