import { assignRole } from '@pachinko-ledger/core/rules/csv/columns';
import type { ImportChoices } from '@pachinko-ledger/core/rules/csv/import-plan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AssumedRates from '@/components/file/assumed-rates';
import { Choice } from '@/components/ui/choice';
import { Text } from '@/components/ui/text';

import type { ImportPreview } from '@/hooks/use-csv-import';

const GAME_TYPES = ['slot', 'pachinko'] as const;

interface ImportAssumptionsProps {
  preview: ImportPreview;
  onChange: (choices: Partial<ImportChoices>) => void;
}

/** What the import takes for granted where the file is silent. */
const ImportAssumptions = ({ preview, onChange }: ImportAssumptionsProps): ReactElement | null => {
  const { t } = useTranslation();
  const { table, choices, plan } = preview;
  const { roles, corners } = choices;

  const outColumn = table.roles.indexOf('out');
  // With rates or a cash return of its own, a file leaves no doubt that `out` is units.
  const isUnitOpen =
    outColumn >= 0 && !table.roles.includes('return_yen') && !roles.includes('exchange_units');

  if (!plan.assumed.gameType && plan.assumed.corners.size === 0 && !isUnitOpen) return null;

  return (
    <View className="gap-3">
      <Text role="heading" variant="strong">
        {t('file.import.assumptions')}
      </Text>
      {plan.assumed.gameType && (
        <Choice
          label={t('file.import.gameType')}
          options={GAME_TYPES.map((value) => ({ value, label: t(`common.gameType.${value}`) }))}
          value={choices.gameType}
          onChange={(gameType) => onChange({ gameType })}
          testID="import-game-type"
        />
      )}
      {isUnitOpen && (
        <Choice<ImportChoices['roles'][number]>
          label={t('file.import.outUnit', { header: table.headers?.[outColumn]?.trim() })}
          options={[
            { value: 'out', label: t('file.import.outUnits') },
            { value: 'return_yen', label: t('common.yen') },
          ]}
          value={roles[outColumn]}
          onChange={(role) => onChange({ roles: assignRole(roles, outColumn, role) })}
          testID="import-unit"
        />
      )}
      {GAME_TYPES.filter((gameType) => plan.assumed.corners.has(gameType)).map((gameType) => (
        <AssumedRates
          key={gameType}
          value={corners[gameType]}
          onChange={(corner) => onChange({ corners: { ...corners, [gameType]: corner } })}
          hint={roles.includes('out') ? undefined : t('file.import.yenOnlyRates')}
        />
      ))}
    </View>
  );
};

export default ImportAssumptions;
