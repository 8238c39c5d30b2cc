import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';

import { useCsvExport } from '@/hooks/use-csv-export';

const ExportCsvButton = (): ReactElement => {
  const { t } = useTranslation();
  const { progress, failure, exportCsv } = useCsvExport();

  return (
    <View className="gap-2">
      <Button
        variant="outline"
        icon="share-outline"
        label={t('file.exportCsv')}
        isBusy={progress !== undefined}
        onPress={exportCsv}
        testID="export-csv"
      />
      {failure && <Notice tone="error" message={failure} testID="file-failure" />}
    </View>
  );
};

export default ExportCsvButton;
