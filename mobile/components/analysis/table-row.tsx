import { averageOf, winPercent, type AnalysisRow } from '@pachinko-ledger/core/rules/analysis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { COLUMN_WIDTHS, FIGURE_COLUMNS } from '@/components/analysis/columns';
import { unitsOfCorner } from '@/components/ledger/corner-units';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

import { useFormats } from '@/i18n/formats';
import { signedNumber } from '@/i18n/signed-figures';

import { cn } from '@/lib/utils';

interface TableRowProps {
  label: string;
  row: AnalysisRow;
  onPress: () => void;
  isSum?: boolean;
}

/** The label has a line of its own, since machine names are long and phones narrow. */
const TableRow = ({ label, row, onPress, isSum = false }: TableRowProps): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();

  const unitsOf = unitsOfCorner(row.corner);
  const average = averageOf(row);
  const corner =
    row.corner && unitsOf && `${formats.corner(row.corner)} · ${t(`common.unit.${unitsOf}`)}`;
  const signed = (value: number): string =>
    unitsOf ? signedNumber(formats, value) : formats.signedYen(value);
  const cells = {
    sessions: { text: formats.number(row.sessions), sign: 0 },
    total: { text: signed(row.total), sign: row.total },
    average: { text: signed(average), sign: average },
    winRate: { text: t('analysis.percent', { percent: winPercent(row) }), sign: 0 },
  };
  const spoken = FIGURE_COLUMNS.map(
    (name) => `${t(`analysis.column.${name}`)} ${cells[name].text}`
  );

  return (
    <Pressable
      role="button"
      aria-label={[label, corner, ...spoken].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      testID={isSum ? 'analysis-sum' : 'analysis-row'}
      className={cn('border-b border-border px-4 py-2 active:opacity-60', isSum && 'bg-card')}>
      <View className="flex-row items-center gap-2">
        <Text numberOfLines={1} className={cn('flex-1', isSum ? 'font-bold' : 'font-medium')}>
          {label}
        </Text>
        {corner && <Text variant="caption">{corner}</Text>}
        <Icon name="chevron-forward" size={14} color="muted-foreground" />
      </View>
      <View className="flex-row">
        {FIGURE_COLUMNS.map((name) => {
          const { text, sign } = cells[name];

          return (
            <Text
              key={name}
              variant="figure"
              maxFontSizeMultiplier={1.1}
              style={COLUMN_WIDTHS[name]}
              className={cn(
                'text-right',
                text.length > 11 ? 'text-[11px] leading-5' : 'text-sm',
                sign > 0 && 'text-gain',
                sign < 0 && 'text-loss'
              )}>
              {text}
            </Text>
          );
        })}
      </View>
    </Pressable>
  );
};

export default TableRow;
