import type { TimelineEntry } from '@pachinko-ledger/core/rules/timeline-entries';
import type { DisplayUnit } from '@pachinko-ledger/core/schemas/preferences';
import type { Session } from '@pachinko-ledger/core/schemas/session';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import TotalsAmount from '@/components/ledger/totals-amount';
import SessionRow from '@/components/session/session-row';
import { SectionBand } from '@/components/ui/section-band';
import { Text } from '@/components/ui/text';

import { useFormats } from '@/i18n/formats';

interface TimelineLineProps {
  entry: TimelineEntry;
  unit: DisplayUnit;
  onOpen: (session: Session) => void;
}

/** A month's heading, a day's band or a session. A save redraws only the entries it replaced. */
const TimelineLine = ({ entry, unit, onOpen }: TimelineLineProps): ReactElement => {
  const formats = useFormats();

  if ('id' in entry) return <SessionRow session={entry} unit={unit} onPress={onOpen} />;
  if ('date' in entry) {
    return (
      <SectionBand
        title={formats.shortDate(entry.date)}
        trailing={
          <TotalsAmount totals={entry.totals} unit={unit} className="text-sm" testID="day-total" />
        }
      />
    );
  }
  return (
    <View className="min-h-11 flex-row items-center justify-between gap-3 bg-background px-4 py-1.5">
      <Text role="heading" variant="heading" className="shrink">
        {formats.month(entry.month)}
      </Text>
      <TotalsAmount totals={entry.totals} unit={unit} className="text-lg" testID="month-total" />
    </View>
  );
};

export default memo(TimelineLine);
