import type { Preferences } from '@pachinko-ledger/core/schemas/preferences';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from '@/i18n/en';
import { ja } from '@/i18n/ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The choice in Settings, else the first of the device's languages that the app speaks. */
export const languageFor = (preference: Preferences['language']): 'ja' | 'en' => {
  if (preference !== 'system') return preference;
  const spoken = getLocales().find(
    ({ languageCode }) => languageCode === 'ja' || languageCode === 'en'
  );

  return spoken?.languageCode === 'ja' ? 'ja' : 'en';
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: languageFor('system'),
  resources: { en: { translation: en }, ja: { translation: ja } },
  initAsync: false,
  // React shows every string as text, so escaping would only garble names.
  interpolation: { escapeValue: false },
});
