import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/text';
import AppMark from '@/components/welcome/app-mark';

/** The app's mark and name above a step of the first launch. */
const WelcomeFrame = ({ children }: { children: ReactNode }): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, marginTop: insets.top, marginBottom: insets.bottom }}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow gap-4 p-4">
        <View className="grow items-center justify-center gap-2 py-4">
          <AppMark size={88} />
          <Text role="heading" variant="title" className="text-3xl">
            {t('common.appName')}
          </Text>
          <Text className="text-center text-muted-foreground">{t('welcome.tagline')}</Text>
        </View>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

export default WelcomeFrame;
