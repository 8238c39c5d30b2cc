import { missingRoles } from '@pachinko-ledger/core/rules/csv/columns';
import type { ImportChoices } from '@pachinko-ledger/core/rules/csv/import-plan';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import ImportAssumptions from '@/components/file/import-assumptions';
import ImportColumns from '@/components/file/import-columns';
import ImportFaults from '@/components/file/import-faults';
import ImportSummary from '@/components/file/import-summary';
import { Text } from '@/components/ui/text';

import type { ImportPreview } from '@/hooks/use-csv-import';

interface ImportReviewProps {
  preview: ImportPreview;
  onChange: (choices: Partial<ImportChoices>) => void;
}

const ImportReview = ({ preview, onChange }: ImportReviewProps): ReactElement => {
  const { fileName, table, choices, plan } = preview;

  return (
    <View className="gap-6">
      <View>
        <Text variant="strong" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </Text>
        {missingRoles(choices.roles).length === 0 && <ImportSummary plan={plan} />}
      </View>
      <ImportFaults preview={preview} onChange={onChange} />
      <ImportAssumptions preview={preview} onChange={onChange} />
      <ImportColumns
        table={table}
        roles={choices.roles}
        onChange={(roles) => onChange({ roles })}
      />
    </View>
  );
};

export default ImportReview;
