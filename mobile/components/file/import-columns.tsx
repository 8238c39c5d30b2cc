import {
  assignRole,
  COLUMNS,
  missingRoles,
  type ColumnRole,
} from '@pachinko-ledger/core/rules/csv/columns';
import type { Table } from '@pachinko-ledger/core/rules/csv/table';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { SelectField } from '@/components/ui/select-field';
import { Text } from '@/components/ui/text';

const USUAL_ROLES: readonly ColumnRole[] = [
  'unused',
  'date',
  'invest',
  'return_yen',
  'out',
  'store',
  'machine',
  'note',
  'memo',
];
const ROLES = [...new Set([...USUAL_ROLES, ...COLUMNS])];
const EXAMPLE_ROWS = 20;
const SHOWN_LENGTH = 30;

interface ImportColumnsProps {
  table: Table;
  roles: readonly ColumnRole[];
  onChange: (roles: ColumnRole[]) => void;
}

/** Which column holds what. It starts open when a column that is needed was not recognised. */
const ImportColumns = ({ table, roles, onChange }: ImportColumnsProps): ReactElement => {
  const { t } = useTranslation();
  const missing = missingRoles(roles);
  const [isOpen, setIsOpen] = useState(missing.length > 0);

  const options = ROLES.map((value) => ({ value, label: t(`file.role.${value}`) }));
  const firstRows = table.rows.slice(table.firstRow, table.firstRow + EXAMPLE_ROWS);
  const columns = roles.flatMap((role, index) => {
    const header = table.headers?.[index]?.trim().slice(0, SHOWN_LENGTH);
    const example = firstRows.map(({ cells }) => cells[index]?.trim()).find(Boolean);
    const name = header || t('file.import.column', { number: index + 1 });

    return header || example || role !== 'unused' ? [{ index, role, name, example }] : [];
  });
  const unused = columns.filter(({ role }) => role === 'unused').map(({ name }) => name);

  return (
    <View className="gap-2">
      <Text role="heading" variant="strong">
        {t('file.import.columns')}
      </Text>
      {missing.length > 0 && (
        <Notice
          message={t('file.import.missing', {
            roles: missing.map((role) => t(`file.role.${role}`)).join(' / '),
          })}
        />
      )}
      {isOpen ? (
        columns.map(({ index, role, name, example }) => (
          <SelectField
            key={index}
            label={name}
            hint={example && t('file.import.example', { value: example.slice(0, SHOWN_LENGTH) })}
            options={options}
            value={role}
            onChange={(chosen) => onChange(assignRole(roles, index, chosen))}
            testID={`import-column-${index}`}
          />
        ))
      ) : (
        <>
          {unused.length > 0 && (
            <Text variant="note">
              {t('file.import.unusedColumns', { headers: unused.join(' / ') })}
            </Text>
          )}
          <Button
            variant="outline"
            size="small"
            label={t('file.import.changeColumns')}
            onPress={() => setIsOpen(true)}
            testID="import-columns"
          />
        </>
      )}
    </View>
  );
};

export default ImportColumns;
