import {
  analyse,
  rowId,
  sortRows,
  sumRows,
  type AnalysisRow,
  type RowOrder,
} from '@pachinko-ledger/core/rules/analysis';
import { isOverlapping, type Axis } from '@pachinko-ledger/core/rules/axes';
import type { Timeline } from '@pachinko-ledger/core/rules/timeline';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { labelRow } from '@/components/analysis/row-label';
import TableRow from '@/components/analysis/table-row';
import { Text } from '@/components/ui/text';

import { useDisplayUnit } from '@/hooks/use-display-unit';
import { useJoinedGroups } from '@/hooks/use-groups';

import { useFormats } from '@/i18n/formats';

interface AnalysisTableProps {
  timeline: Timeline;
  axis: Axis;
  order: RowOrder;
  onOpen: (axis: Axis, row: AnalysisRow) => void;
}

const AnalysisTable = ({ timeline, axis, order, onOpen }: AnalysisTableProps): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();
  const unit = useDisplayUnit();
  const groups = useJoinedGroups();

  const rows = useMemo(() => {
    const found = analyse(timeline, axis, unit);

    if (axis !== 'group') return found;
    return found.map((row) => ({ ...row, name: groups.find(({ id }) => id === row.key)?.name }));
  }, [timeline, axis, unit, groups]);
  const sorted = useMemo(() => sortRows(rows, axis, order), [rows, axis, order]);
  const sums = isOverlapping(axis) || axis === 'lifetime' ? [] : sumRows(rows);

  return (
    <FlatList
      key={axis}
      data={sorted}
      keyExtractor={rowId}
      initialNumToRender={12}
      windowSize={5}
      renderItem={({ item }) => (
        <TableRow
          label={labelRow(t, formats, axis, item)}
          row={item}
          onPress={() => onOpen(axis, item)}
        />
      )}
      ListFooterComponent={
        <>
          {sums.map((sum) => (
            <TableRow
              key={rowId(sum)}
              isSum
              label={t('analysis.sum')}
              row={sum}
              onPress={() => onOpen('lifetime', sum)}
            />
          ))}
          {isOverlapping(axis) && (
            <Text variant="note" className="p-4">
              {t('analysis.overlap')}
            </Text>
          )}
        </>
      }
    />
  );
};

export default memo(AnalysisTable);
