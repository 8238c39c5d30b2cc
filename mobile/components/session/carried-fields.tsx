import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import UnitsField from '@/components/session/units-field';

import type { SessionControl } from '@/forms/session-schema';

const CarriedFields = ({ control }: { control: SessionControl }): ReactElement => {
  const { t } = useTranslation();

  return (
    <View className="flex-row gap-2">
      <UnitsField control={control} name="carriedIn" label={t('editor.carriedIn')} />
      <UnitsField control={control} name="carriedOut" label={t('editor.carriedOut')} />
    </View>
  );
};

export default CarriedFields;
