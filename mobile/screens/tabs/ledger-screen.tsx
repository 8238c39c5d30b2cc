import type { ChartRange } from '@pachinko-ledger/core/rules/chart-series';
import { NO_FILTER, testsOf, type SessionFilter } from '@pachinko-ledger/core/rules/session-filter';
import type { TimelineEntry } from '@pachinko-ledger/core/rules/timeline-entries';
import { cornersByPlay } from '@pachinko-ledger/core/rules/totals';
import {
  useCallback,
  useDeferredValue,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View, type FlatList } from 'react-native';

import AdBanner from '@/components/ad/ad-banner';
import CornerChoice from '@/components/ledger/corner-choice';
import FilterBar from '@/components/ledger/filter-bar';
import LedgerActions from '@/components/ledger/ledger-actions';
import LedgerCalendar from '@/components/ledger/ledger-calendar';
import LedgerCharts from '@/components/ledger/ledger-charts';
import LedgerSummary from '@/components/ledger/ledger-summary';
import TimelineList from '@/components/ledger/timeline-list';
import { Button } from '@/components/ui/button';
import { Fab } from '@/components/ui/fab';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';

import { useDisplayUnit } from '@/hooks/use-display-unit';
import { useNarrowedTimeline, useTimeline } from '@/hooks/use-timeline';
import { useToday } from '@/hooks/use-today';

import type { TabProps } from '@/navigation/routes';

const LedgerScreen = ({ navigation }: TabProps<'Ledger'>): ReactElement => {
  const { t } = useTranslation();
  const unit = useDisplayUnit();
  const today = useToday();
  const wholeTimeline = useTimeline();
  const list = useRef<FlatList<TimelineEntry>>(null);
  // Each is absent while its view is closed.
  const [filter, setFilter] = useState<SessionFilter>();
  const [calendar, setCalendar] = useState<{ day?: string }>();
  const [range, setRange] = useState<ChartRange>('all');
  const [chosenCorner, setChosenCorner] = useState<string>();

  const appliedFilter = useDeferredValue(filter ?? NO_FILTER);
  const tests = useMemo(() => testsOf(appliedFilter), [appliedFilter]);
  const timeline = useNarrowedTimeline(tests);
  const isFiltered = tests.length > 0;
  const corners = unit === 'units' ? cornersByPlay(timeline.totals) : [];
  const corner = corners.find((key) => key === chosenCorner) ?? corners[0];

  const handleAdd = (): void =>
    navigation.navigate('SessionEditor', {
      id: 'new',
      ...(calendar?.day && { date: calendar.day }),
    });

  const handleFilterChange = useCallback((next: SetStateAction<SessionFilter | undefined>) => {
    setFilter(next);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, []);

  const handleToggleFilter = useCallback(
    () => handleFilterChange((open) => (open ? undefined : NO_FILTER)),
    [handleFilterChange]
  );

  const handleToggleCalendar = useCallback(
    () => setCalendar((open) => (open ? undefined : { day: today })),
    [today]
  );

  const view = { timeline, corner, today };
  const cornerChoice = corner && corners.length > 1 && (
    <CornerChoice totals={timeline.totals} value={corner} onChange={setChosenCorner} />
  );
  const overview = (
    <>
      <LedgerSummary {...view} isFiltered={isFiltered} />
      <LedgerCharts {...view} range={range} onRangeChange={setRange} />
      {timeline.months.length > 0 && <AdBanner />}
    </>
  );
  const noSessions = (
    <View className="grow">
      <EmptyState message={t('ledger.empty')}>
        <Button icon="add" label={t('common.add')} onPress={handleAdd} testID="add-first-session" />
      </EmptyState>
      <AdBanner />
    </View>
  );
  // Above the blank charts, where the keyboard does not cover it.
  const noMatch = isFiltered && timeline.months.length === 0 && (
    <EmptyState message={t('ledger.filter.noMatch')}>
      <Button
        variant="outline"
        label={t('ledger.filter.clear')}
        onPress={() => handleFilterChange(undefined)}
        testID="clear-filter"
      />
    </EmptyState>
  );

  return (
    <Screen
      title={t('common.tabs.Ledger')}
      actions={
        <LedgerActions
          isFilterOpen={Boolean(filter)}
          isCalendarOpen={Boolean(calendar)}
          onToggleFilter={handleToggleFilter}
          onToggleCalendar={handleToggleCalendar}
        />
      }>
      {filter && (
        <FilterBar timeline={wholeTimeline} value={filter} onChange={handleFilterChange} />
      )}
      {calendar ? (
        <LedgerCalendar
          {...view}
          unit={unit}
          day={calendar.day}
          onDayChange={(day) => setCalendar({ day })}
          onAdd={handleAdd}
          header={cornerChoice}
          footer={overview}
        />
      ) : (
        <TimelineList
          ref={list}
          timeline={timeline}
          unit={unit}
          header={
            <>
              {noMatch}
              {cornerChoice}
              {overview}
            </>
          }
          empty={isFiltered ? undefined : noSessions}
        />
      )}
      <Fab label={t('ledger.addSession')} onPress={handleAdd} testID="add-session" />
    </Screen>
  );
};

export default LedgerScreen;
