import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import FigureRow from '@/components/file/figure-row';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

import type { ImportOutcome } from '@/hooks/use-csv-import';

import { useFormats } from '@/i18n/formats';

interface ImportDoneProps {
  outcome: ImportOutcome;
}

const ImportDone = ({ outcome }: ImportDoneProps): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();
  const { added, duplicates, leftOut } = outcome;

  return (
    <View testID="import-done">
      <View className="items-center gap-2 py-6">
        <Icon name="checkmark-circle" size={48} color="primary" />
        <Text role="alert" variant="heading" className="text-center">
          {t('file.import.done', { count: added })}
        </Text>
      </View>
      {duplicates > 0 && (
        <FigureRow label={t('file.import.duplicates')}>
          <Text variant="figure">{formats.number(duplicates)}</Text>
        </FigureRow>
      )}
      {leftOut > 0 && (
        <FigureRow label={t('file.import.leftOut')}>
          <Text variant="figure">{formats.number(leftOut)}</Text>
        </FigureRow>
      )}
    </View>
  );
};

export default ImportDone;
