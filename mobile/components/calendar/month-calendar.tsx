import { isCalendarDay, shiftMonth } from '@pachinko-ledger/core/rules/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { monthGridCode } from '@/components/ui/deferred-month-grid';
import { IconButton } from '@/components/ui/icon-button';
import { Loaded } from '@/components/ui/loaded';
import type { MonthGridProps } from '@/components/ui/month-grid';
import { Text } from '@/components/ui/text';

import { useFormats } from '@/i18n/formats';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const STEPS = {
  previousYear: { months: -12, icon: 'play-back-outline' },
  previousMonth: { months: -1, icon: 'chevron-back' },
  nextMonth: { months: 1, icon: 'chevron-forward' },
  nextYear: { months: 12, icon: 'play-forward-outline' },
} as const;

interface MonthCalendarProps extends Omit<MonthGridProps, 'describeDay'> {
  onMonthChange: (month: string) => void;
  /** Read by screen readers after the date. */
  describeDayNote?: (day: string) => string | undefined;
}

/** Runs edge to edge, so that seven days stay a thumb wide on a small phone. */
const MonthCalendar = ({
  onMonthChange,
  describeDayNote,
  ...grid
}: MonthCalendarProps): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();

  const renderStep = (name: keyof typeof STEPS): ReactElement => {
    const month = shiftMonth(grid.month, STEPS[name].months);

    return (
      <IconButton
        variant="plain"
        icon={STEPS[name].icon}
        label={t(`common.${name}`)}
        isDisabled={!isCalendarDay(`${month}-01`)}
        onPress={() => onMonthChange(month)}
        testID={`calendar-${name}`}
      />
    );
  };

  const describeDay = (day: string): string =>
    `${formats.date(day)} ${describeDayNote?.(day) ?? ''}`.trim();

  return (
    <View className="px-1">
      <View className="flex-row items-center">
        {renderStep('previousYear')}
        {renderStep('previousMonth')}
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          className="flex-1 text-center"
          testID="calendar-month">
          {formats.month(grid.month)}
        </Text>
        {renderStep('nextMonth')}
        {renderStep('nextYear')}
      </View>
      <View aria-hidden className="flex-row py-1">
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="caption" className="flex-1 text-center">
            {formats.weekday(weekday)}
          </Text>
        ))}
      </View>
      <Loaded code={monthGridCode}>
        {({ MonthGrid }) => <MonthGrid {...grid} describeDay={describeDay} />}
      </Loaded>
    </View>
  );
};

export default MonthCalendar;
