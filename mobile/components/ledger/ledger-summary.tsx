import { winPercent } from '@pachinko-ledger/core/rules/analysis';
import { monthOf } from '@pachinko-ledger/core/rules/calendar';
import { amountOf } from '@pachinko-ledger/core/rules/chart-series';
import type { Timeline } from '@pachinko-ledger/core/rules/timeline';
import type { Totals } from '@pachinko-ledger/core/rules/totals';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { unitsOfCorner } from '@/components/ledger/corner-units';
import SignedAmount from '@/components/money/signed-amount';
import { Text } from '@/components/ui/text';

import { useFormats } from '@/i18n/formats';

interface LedgerSummaryProps {
  timeline: Timeline;
  corner?: string;
  today: string;
  isFiltered: boolean;
}

/** The lifetime, this month's and today's balance, in yen or in one corner's units. */
const LedgerSummary = ({
  timeline,
  corner,
  today,
  isFiltered,
}: LedgerSummaryProps): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();

  const { totals } = timeline;
  const unitsOf = unitsOfCorner(corner);
  const month = timeline.months.find((entry) => entry.month === monthOf(today));
  const day = month?.days.find((entry) => entry.date === today);
  const title = t(isFiltered ? 'ledger.filter.total' : 'ledger.lifetime');

  const renderPeriod = (label: string, part: Totals | undefined, testID: string): ReactElement => {
    const amount = part && amountOf(part, corner);

    return (
      <View className="grow flex-row items-center justify-between gap-2 rounded-lg bg-muted px-3 py-1.5">
        <Text variant="note">{label}</Text>
        {amount === undefined ? (
          <Text className="text-muted-foreground" testID={testID}>
            –
          </Text>
        ) : (
          <SignedAmount value={amount} unitsOf={unitsOf} testID={testID} />
        )}
      </View>
    );
  };

  return (
    <View className="px-4 pb-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label">{corner ? `${title} · ${formats.corner(corner)}` : title}</Text>
        {totals.sessions > 0 && !corner && (
          <Text variant="caption" testID="ledger-record">
            {t('ledger.record', { count: totals.sessions, percent: winPercent(totals) })}
          </Text>
        )}
      </View>
      <SignedAmount
        value={amountOf(totals, corner) ?? 0}
        unitsOf={unitsOf}
        maxFontSizeMultiplier={1.2}
        className="text-[32px] leading-[42px]"
        testID="ledger-total"
      />
      {totals.sessions > 0 && (
        <View className="flex-row flex-wrap gap-2 pt-1">
          {renderPeriod(t('ledger.thisMonth'), month?.totals, 'this-month-total')}
          {renderPeriod(t('common.today'), day?.totals, 'today-total')}
        </View>
      )}
    </View>
  );
};

export default memo(LedgerSummary);
