import { analyse, firstOrderOf, sortRows } from '@pachinko-ledger/core/rules/analysis';
import type { Axis } from '@pachinko-ledger/core/rules/axes';
import type { Timeline } from '@pachinko-ledger/core/rules/timeline';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { labelRow } from '@/components/analysis/row-label';
import type { Option } from '@/components/ui/choice';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';

import { useFormats } from '@/i18n/formats';

interface FilterSheetProps {
  timeline: Timeline;
  axis: Axis;
  value: string | undefined;
  onChange: (option: Option<string> | undefined) => void;
  onClose: () => void;
}

/** The stores, machines, tags or game types that the ledger holds, the most played first. */
const FilterSheet = ({
  timeline,
  axis,
  value,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();

  const rows = useMemo(
    () => sortRows(analyse(timeline, axis, 'yen'), axis, firstOrderOf(axis)),
    [timeline, axis]
  );

  const check = <Icon name="checkmark" color="primary" />;

  return (
    <Sheet title={t(`analysis.axis.${axis}`)} onClose={onClose}>
      <FlatList
        data={rows}
        keyExtractor={(row) => `:${row.key}`}
        initialNumToRender={16}
        ListHeaderComponent={
          <ListRow
            title={t('ledger.filter.any')}
            trailing={value === undefined && check}
            onPress={() => onChange(undefined)}
            testID="filter-any"
          />
        }
        renderItem={({ item }) => {
          const label = labelRow(t, formats, axis, item);

          return (
            <ListRow
              title={label}
              subtitle={t('ledger.sessions', { count: item.sessions })}
              trailing={item.key === value && check}
              onPress={() => onChange({ value: item.key, label })}
              testID="filter-option"
            />
          );
        }}
      />
    </Sheet>
  );
};

export default FilterSheet;
