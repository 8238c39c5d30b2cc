import type { Column, RowOrder } from '@pachinko-ledger/core/rules/analysis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { COLUMN_WIDTHS, FIGURE_COLUMNS } from '@/components/analysis/columns';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

import { cn } from '@/lib/utils';

interface TableHeaderProps {
  order: RowOrder;
  onSort: (column: Column) => void;
}

const TableHeader = ({ order, onSort }: TableHeaderProps): ReactElement => {
  const { t } = useTranslation();

  const sortedKey = order.isDescending ? 'descending' : 'ascending';

  return (
    <View className="flex-row bg-muted px-4">
      {FIGURE_COLUMNS.map((column) => {
        const name = t(`analysis.column.${column}`);
        const isSorted = column === order.column;

        return (
          <Pressable
            key={column}
            role="button"
            aria-label={t(isSorted ? `analysis.sorted.${sortedKey}` : 'analysis.sortBy', {
              column: name,
            })}
            onPress={() => onSort(column)}
            testID={`sort-${column}`}
            style={COLUMN_WIDTHS[column]}
            className="min-h-11 flex-row items-center justify-end active:opacity-60">
            {isSorted && (
              <Icon
                name={order.isDescending ? 'caret-down' : 'caret-up'}
                size={12}
                color="primary"
              />
            )}
            <Text
              variant="caption"
              maxFontSizeMultiplier={1.1}
              className={cn('font-medium', isSorted && 'text-primary')}>
              {name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
};

export default TableHeader;
