import type { ImportChoices } from '@pachinko-ledger/core/rules/csv/import-plan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import LineList from '@/components/file/line-list';
import { Choice } from '@/components/ui/choice';
import { Text } from '@/components/ui/text';

import type { ImportPreview } from '@/hooks/use-csv-import';

import { useFormats } from '@/i18n/formats';

const DECISIONS = ['holdBack', 'amounts', 'balance'] as const;

interface ImportFaultsProps {
  preview: ImportPreview;
  onChange: (choices: Partial<ImportChoices>) => void;
}

/** The rows that cannot be imported, and those that wait for a decision. */
const ImportFaults = ({ preview, onChange }: ImportFaultsProps): ReactElement => {
  const { t } = useTranslation();
  const { signedYen } = useFormats();
  const { refused, disagreements } = preview.plan;

  return (
    <>
      {refused.length > 0 && (
        <View className="gap-1">
          <Text role="heading" variant="strong" className="text-destructive">
            {t('file.import.refused', { rows: refused.length })}
          </Text>
          <Text variant="note">{t('file.import.refusedHint')}</Text>
          <LineList
            items={refused}
            describe={({ role, value, cause, limit }) => ({
              cell: [role && t(`file.role.${role}`), value].filter(Boolean).join(': '),
              cause: t(`file.cause.${cause}`, { limit }),
            })}
            testID="import-refused"
          />
        </View>
      )}
      {disagreements.length > 0 && (
        <View className="gap-1">
          <Text role="heading" variant="strong">
            {t('file.import.disagreements', { rows: disagreements.length })}
          </Text>
          <Choice
            label={t('file.import.decision.label')}
            options={DECISIONS.map((value) => ({
              value,
              label: t(`file.import.decision.${value}`),
            }))}
            value={preview.choices.disagreement}
            onChange={(disagreement) => onChange({ disagreement })}
            testID="import-decision"
          />
          <LineList
            items={disagreements}
            describe={({ fileYen, computedYen }) => ({
              cause: t('file.import.disagreement', {
                file: signedYen(fileYen),
                computed: signedYen(computedYen),
              }),
            })}
            testID="import-disagreement"
          />
        </View>
      )}
    </>
  );
};

export default ImportFaults;
