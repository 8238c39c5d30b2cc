import { localDay, monthOf } from '@pachinko-ledger/core/rules/calendar';
import type { GroupCalendar, GroupDetail } from '@pachinko-ledger/core/schemas/api/groups';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import MonthCalendar from '@/components/calendar/month-calendar';
import DayRecords from '@/components/group/day-records';
import MemberList from '@/components/group/member-list';
import DayNote from '@/components/ledger/day-note';
import { Chip } from '@/components/ui/chip';
import { ErrorState, LoadingState } from '@/components/ui/states';

import { fetchAgain, useGroupCalendar } from '@/hooks/use-group-records';

import { describeApiFailure } from '@/i18n/api-failure';
import { useFormats } from '@/i18n/formats';

const totalsBy = (cells: GroupCalendar['cells'], key: 'date' | 'userId'): Map<string, number> =>
  cells.reduce(
    (totals, cell) => totals.set(cell[key], (totals.get(cell[key]) ?? 0) + cell.balanceYen),
    new Map<string, number>()
  );

/** The calendar of everyone or of one member, the chosen day's records, and the members. */
const GroupMonth = ({ group }: { group: GroupDetail }): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();
  const [day, setDay] = useState(() => localDay(new Date()));
  const [month, setMonth] = useState(monthOf(day));
  const [chosenId, setChosenId] = useState<string>();
  const calendar = useGroupCalendar(group.id, month);

  const cells = calendar.data?.cells ?? [];
  const memberId = group.members.find(({ id }) => id === chosenId)?.id;
  const dayTotals = totalsBy(
    cells.filter(({ userId }) => !memberId || userId === memberId),
    'date'
  );

  const renderChip = (id: string | undefined, label: string): ReactElement => (
    <Chip
      key={id}
      role="radio"
      label={label}
      isSelected={id === memberId}
      onPress={() => setChosenId(id)}
      testID="calendar-member"
    />
  );

  return (
    <>
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4">
        {renderChip(undefined, t('group.everyone'))}
        {group.members.map(({ id, displayName }) => renderChip(id, displayName))}
      </ScrollView>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        selectedDay={day}
        onSelectDay={setDay}
        renderDayNote={(date) => dayTotals.has(date) && <DayNote amount={dayTotals.get(date)} />}
        describeDayNote={(date) =>
          dayTotals.has(date) ? formats.signedYen(dayTotals.get(date) ?? 0) : undefined
        }
      />
      {calendar.error && (
        <ErrorState
          message={describeApiFailure(t, calendar.error)}
          onRetry={() => fetchAgain(group.id)}
        />
      )}
      {calendar.isPending && <LoadingState />}
      {calendar.data && monthOf(day) === month && (
        <DayRecords
          group={group}
          day={day}
          totals={totalsBy(
            cells.filter(({ date }) => date === day),
            'userId'
          )}
        />
      )}
      <MemberList group={group} totals={totalsBy(cells, 'userId')} />
    </>
  );
};

export default GroupMonth;
