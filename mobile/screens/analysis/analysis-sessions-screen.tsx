import { parseRowId } from '@pachinko-ledger/core/rules/analysis';
import { AXES, keysOn } from '@pachinko-ledger/core/rules/axes';
import { cornerKey } from '@pachinko-ledger/core/rules/corner';
import type { SessionTest } from '@pachinko-ledger/core/rules/session-filter';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { labelRow } from '@/components/analysis/row-label';
import TimelineList from '@/components/ledger/timeline-list';
import TotalsAmount from '@/components/ledger/totals-amount';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';

import { useJoinedGroup } from '@/hooks/use-groups';
import { useNarrowedTimeline } from '@/hooks/use-timeline';

import { useFormats } from '@/i18n/formats';

import type { StackProps } from '@/navigation/routes';

const AnalysisSessionsScreen = ({ route }: StackProps<'AnalysisSessions'>): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();

  // The parameters can come from a typed URL, which may name no axis or row.
  const axis = AXES.find((name) => name === route.params.axis);
  const { key, corner } = parseRowId(String(route.params.row));
  const tests = useMemo(
    (): SessionTest[] => [
      (session) => !session.isInProgress && (!corner || cornerKey(session) === corner),
      (session) => axis !== undefined && keysOn(axis, session).includes(key),
    ],
    [axis, key, corner]
  );
  const timeline = useNarrowedTimeline(tests);
  const group = useJoinedGroup(key);

  const unit = corner ? 'units' : 'yen';
  const newest = timeline.months[0]?.days[0]?.sessions[0];
  const name = axis === 'store' || axis === 'machine' ? newest?.[axis]?.name : group?.name;

  return (
    <Screen
      title={axis && newest ? labelRow(t, formats, axis, { key, name }) : t('common.tabs.Analysis')}
      leave="back">
      <TimelineList
        timeline={timeline}
        unit={unit}
        empty={<EmptyState message={t('analysis.noSessions')} />}
        header={
          <View className="flex-row items-center justify-between gap-3 border-b border-border px-4 pb-2">
            <Text variant="label">{t('ledger.sessions', { count: timeline.totals.sessions })}</Text>
            <TotalsAmount
              totals={timeline.totals}
              unit={unit}
              className="text-2xl"
              testID="row-total"
            />
          </View>
        }
      />
    </Screen>
  );
};

export default AnalysisSessionsScreen;
