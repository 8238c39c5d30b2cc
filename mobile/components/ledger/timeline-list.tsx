import type { Timeline } from '@pachinko-ledger/core/rules/timeline';
import {
  entryKey,
  newestEntries,
  type TimelineEntry,
} from '@pachinko-ledger/core/rules/timeline-entries';
import type { DisplayUnit } from '@pachinko-ledger/core/schemas/preferences';
import { useCallback, useMemo, useState, type ReactElement, type Ref } from 'react';
import { FlatList } from 'react-native';

import TimelineLine from '@/components/ledger/timeline-line';

import { useOpenSession } from '@/hooks/use-open-session';

// The list is handed sessions a page at a time, so its cost follows how far it has been scrolled.
const FIRST_PAGE = 30;
const PAGE = 100;

interface TimelineListProps {
  timeline: Timeline;
  unit: DisplayUnit;
  header: ReactElement;
  empty?: ReactElement;
  ref?: Ref<FlatList<TimelineEntry>>;
}

const TimelineList = ({ timeline, unit, header, empty, ref }: TimelineListProps): ReactElement => {
  const openSession = useOpenSession();
  const [limit, setLimit] = useState(FIRST_PAGE);

  const entries = useMemo(() => newestEntries(timeline, limit), [timeline, limit]);

  const renderItem = useCallback(
    ({ item }: { item: TimelineEntry }) => (
      <TimelineLine entry={item} unit={unit} onOpen={openSession} />
    ),
    [unit, openSession]
  );

  return (
    <FlatList
      ref={ref}
      data={entries}
      keyExtractor={entryKey}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      initialNumToRender={9}
      windowSize={3}
      onEndReached={() => setLimit(Math.min(limit, entries.length) + PAGE)}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="grow pb-24"
      testID="session-list"
    />
  );
};

export default TimelineList;
