import { monthOf } from '@pachinko-ledger/core/rules/calendar';
import { amountOf } from '@pachinko-ledger/core/rules/chart-series';
import type { Timeline } from '@pachinko-ledger/core/rules/timeline';
import { entryKey } from '@pachinko-ledger/core/rules/timeline-entries';
import type { DisplayUnit } from '@pachinko-ledger/core/schemas/preferences';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import MonthCalendar from '@/components/calendar/month-calendar';
import { unitsOfCorner } from '@/components/ledger/corner-units';
import DayNote from '@/components/ledger/day-note';
import TimelineLine from '@/components/ledger/timeline-line';
import TotalsAmount from '@/components/ledger/totals-amount';
import { Button } from '@/components/ui/button';
import { SectionBand } from '@/components/ui/section-band';
import { Text } from '@/components/ui/text';

import { useOpenSession } from '@/hooks/use-open-session';

import { useFormats } from '@/i18n/formats';
import { signedAmount } from '@/i18n/signed-figures';

interface LedgerCalendarProps {
  timeline: Timeline;
  unit: DisplayUnit;
  corner?: string;
  today: string;
  /** The day whose sessions are listed. It is always in the month on show. */
  day: string | undefined;
  onDayChange: (day: string | undefined) => void;
  onAdd: () => void;
  header: ReactNode;
  footer: ReactNode;
}

const LedgerCalendar = ({
  timeline,
  unit,
  corner,
  today,
  day,
  onDayChange,
  onAdd,
  header,
  footer,
}: LedgerCalendarProps): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();
  const openSession = useOpenSession();
  const [month, setMonth] = useState(monthOf(day ?? today));

  const played = timeline.months.find((entry) => entry.month === month);
  const days = new Map(played?.days.map((entry) => [entry.date, entry]));
  const chosen = days.get(day ?? '');
  const unitsOf = unitsOfCorner(corner);

  const handleMonthChange = (next: string): void => {
    setMonth(next);
    onDayChange(undefined);
  };

  const describeDayNote = (date: string): string | undefined => {
    const totals = days.get(date)?.totals;
    const amount = totals && amountOf(totals, corner);

    if (amount === undefined) return totals && t('ledger.calendar.played');
    return signedAmount(formats, amount, unitsOf);
  };

  const renderDayNote = (date: string): ReactNode => {
    const totals = days.get(date)?.totals;

    return totals && <DayNote amount={amountOf(totals, corner)} />;
  };

  return (
    <FlatList
      data={chosen ? [chosen, ...chosen.sessions] : []}
      keyExtractor={entryKey}
      renderItem={({ item }) => <TimelineLine entry={item} unit={unit} onOpen={openSession} />}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="pb-24"
      ListHeaderComponent={
        <>
          {header}
          <MonthCalendar
            month={month}
            onMonthChange={handleMonthChange}
            selectedDay={day}
            onSelectDay={onDayChange}
            renderDayNote={renderDayNote}
            describeDayNote={describeDayNote}
          />
          <View className="flex-row items-center justify-between gap-3 border-t border-border px-4 py-2">
            <View className="shrink">
              <Text variant="label">{t('ledger.calendar.monthTotal')}</Text>
              <Text variant="caption">{t('ledger.calendar.days', { count: days.size })}</Text>
            </View>
            <TotalsAmount
              totals={played?.totals}
              unit={unit}
              className="text-xl"
              testID="month-total"
            />
          </View>
          {day && !chosen && <SectionBand title={formats.shortDate(day)} />}
        </>
      }
      ListFooterComponent={
        <>
          <View className="mb-4 items-center border-b border-border px-4 py-3">
            {day ? (
              <Button
                variant="soft"
                size="small"
                icon="add"
                label={t('ledger.calendar.addOnDay')}
                onPress={onAdd}
                testID="add-on-day"
              />
            ) : (
              <Text variant="note">{t('ledger.calendar.chooseDay')}</Text>
            )}
          </View>
          {footer}
        </>
      }
    />
  );
};

export default LedgerCalendar;
