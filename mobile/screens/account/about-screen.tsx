import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Text } from '@/components/ui/text';
import AppMark from '@/components/welcome/app-mark';
import Disclaimer from '@/components/welcome/disclaimer';

const CREDITS = ['machines', 'stores', 'font', 'icons'] as const;

const AboutScreen = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <Screen title={t('settings.link.About.title')} leave="back">
      <ScrollBody>
        <View className="flex-row items-center gap-3">
          <AppMark size={56} />
          <View className="flex-1">
            <Text variant="heading">{t('common.appName')}</Text>
            <Text variant="note" testID="app-version">
              {t('settings.version', { version: Constants.expoConfig?.version })}
            </Text>
          </View>
        </View>
        <Disclaimer />
        {CREDITS.map((credit) => (
          <View key={credit} className="gap-1">
            <Text role="heading" variant="strong">
              {t(`settings.credit.${credit}.title`)}
            </Text>
            <Text variant="note" selectable>
              {t(`settings.credit.${credit}.text`)}
            </Text>
          </View>
        ))}
      </ScrollBody>
    </Screen>
  );
};

export default AboutScreen;
