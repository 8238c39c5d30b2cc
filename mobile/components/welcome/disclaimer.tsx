import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

const Disclaimer = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <View className="gap-2 rounded-lg border border-border bg-card p-4" testID="disclaimer">
      <Text role="heading" variant="strong">
        {t('welcome.disclaimerTitle')}
      </Text>
      <Text>{t('welcome.disclaimer')}</Text>
      <Text variant="note">{t('welcome.adultsOnly')}</Text>
    </View>
  );
};

export default Disclaimer;
