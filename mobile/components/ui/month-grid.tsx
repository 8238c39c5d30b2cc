import { localDay, weekdayOf } from '@pachinko-ledger/core/rules/calendar';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import Calendar from 'react-native-calendars/src/calendar';

import { Text } from '@/components/ui/text';

import { cn } from '@/lib/utils';

export interface MonthGridProps {
  /** YYYY-MM. */
  month: string;
  selectedDay?: string;
  onSelectDay: (day: string) => void;
  /** What a screen reader says for a day. */
  describeDay: (day: string) => string;
  /** Drawn under a day's number: its total, say. */
  renderDayNote?: (day: string) => ReactNode;
}

// The library memoises its days, so ours read their props from a context.
const GridContext = createContext<MonthGridProps | undefined>(undefined);
const TRANSPARENT = { calendarBackground: 'transparent', weekVerticalMargin: 1 };
const FLUSH = { paddingLeft: 0, paddingRight: 0 };

const DayCell = ({ date }: { date?: DateData }): ReactElement | null => {
  const grid = use(GridContext);

  if (!grid || !date) return null;
  const day = date.dateString;
  const isToday = day === localDay(new Date());

  return (
    <Pressable
      role="button"
      aria-label={grid.describeDay(day)}
      onPress={() => grid.onSelectDay(day)}
      testID={`day-${day}`}
      className={cn(
        'min-h-12 w-full items-center rounded-lg border py-1 active:bg-muted',
        !grid.renderDayNote && 'justify-center',
        day === grid.selectedDay ? 'border-primary bg-primary-soft' : 'border-transparent'
      )}>
      <View className={cn('min-w-6 items-center rounded-full px-1', isToday && 'bg-accent')}>
        <Text
          variant="figure"
          className={cn(
            'text-sm',
            weekdayOf(day) === 0 && 'text-loss',
            isToday && 'text-accent-foreground'
          )}>
          {date.day}
        </Text>
      </View>
      {grid.renderDayNote?.(day)}
    </Pressable>
  );
};

const NoHeader = (): null => null;

export const MonthGrid = (props: MonthGridProps): ReactElement => (
  <GridContext value={props}>
    <Calendar
      key={props.month}
      current={`${props.month}-01`}
      hideExtraDays
      customHeader={NoHeader}
      dayComponent={DayCell}
      theme={TRANSPARENT}
      style={FLUSH}
    />
  </GridContext>
);
