import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Choice } from '@/components/ui/choice';
import { SectionBand } from '@/components/ui/section-band';

import { saveDefaultUnit } from '@/hooks/use-display-unit';
import { savePreferences, usePreferences } from '@/hooks/use-preferences';

const UNITS = ['yen', 'units'] as const;
const LANGUAGES = ['system', 'ja', 'en'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

const DisplaySection = (): ReactElement => {
  const { t } = useTranslation();
  const preferences = usePreferences();

  return (
    <>
      <SectionBand title={t('settings.display')} />
      <View className="gap-3 px-4 pb-4 pt-3">
        <Choice
          label={t('settings.defaultUnit')}
          options={UNITS.map((value) => ({ value, label: t(`ledger.unit.${value}`) }))}
          value={preferences.unit}
          onChange={saveDefaultUnit}
          testID="default-unit"
        />
        <Choice
          label={t('settings.language.label')}
          options={LANGUAGES.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
          value={preferences.language}
          onChange={(language) => savePreferences({ language })}
          testID="language"
        />
        <Choice
          label={t('settings.theme.label')}
          options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => savePreferences({ theme })}
          testID="theme"
        />
      </View>
    </>
  );
};

export default DisplaySection;
