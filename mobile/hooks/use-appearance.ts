import { colorScheme } from 'nativewind';
import { useLayoutEffect } from 'react';
import { Platform, useColorScheme } from 'react-native';

import { usePreferences } from '@/hooks/use-preferences';

import { i18n, languageFor } from '@/i18n/i18n';

/** Keeps the language and the theme in step with Settings and the device. */
export const useAppearance = (): void => {
  const { language, theme } = usePreferences();
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  const shownLanguage = languageFor(language);
  // On the web NativeWind does not follow the system by itself.
  const scheme = theme === 'system' && Platform.OS === 'web' ? deviceScheme : theme;

  useLayoutEffect(() => colorScheme.set(scheme), [scheme]);

  useLayoutEffect(() => {
    if (i18n.language !== shownLanguage) void i18n.changeLanguage(shownLanguage);
    // The page's language picks the Japanese forms of kanji.
    if (Platform.OS === 'web') document.documentElement.lang = shownLanguage;
  }, [shownLanguage]);
};
