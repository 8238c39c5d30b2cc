import {
  firstOrderOf,
  rowId,
  type AnalysisRow,
  type Column,
} from '@pachinko-ledger/core/rules/analysis';
import { AXES, type Axis } from '@pachinko-ledger/core/rules/axes';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AdBanner from '@/components/ad/ad-banner';
import AnalysisTable from '@/components/analysis/analysis-table';
import TableHeader from '@/components/analysis/table-header';
import ExportCsvButton from '@/components/file/export-csv-button';
import UnitToggle from '@/components/ledger/unit-toggle';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SelectField } from '@/components/ui/select-field';
import { EmptyState } from '@/components/ui/states';

import { useTimeline } from '@/hooks/use-timeline';

import type { TabProps } from '@/navigation/routes';

const FIRST_AXIS: Axis = 'month';

const AnalysisScreen = ({ navigation }: TabProps<'Analysis'>): ReactElement => {
  const { t } = useTranslation();
  const latest = useTimeline();
  const [timeline, setTimeline] = useState(latest);
  const [axis, setAxis] = useState<Axis>(FIRST_AXIS);
  const [order, setOrder] = useState(firstOrderOf(FIRST_AXIS));

  // A table reads every session, so a save made elsewhere waits here until the tab is shown.
  if (useIsFocused() && timeline !== latest) setTimeline(latest);

  const handleAxisChange = (next: Axis): void => {
    setAxis(next);
    setOrder(firstOrderOf(next));
  };

  const handleSort = (column: Column): void =>
    setOrder({
      column,
      isDescending: column === order.column ? !order.isDescending : column !== 'label',
    });

  const handleOpen = useCallback(
    (rowAxis: Axis, row: AnalysisRow) =>
      navigation.navigate('AnalysisSessions', { axis: rowAxis, row: rowId(row) }),
    [navigation]
  );

  return (
    <Screen
      title={t('common.tabs.Analysis')}
      actions={<UnitToggle testID="analysis-unit" />}
      footer={<ExportCsvButton />}>
      <View className="flex-row items-end gap-2 px-4 pb-3">
        <SelectField
          label={t('analysis.axisLabel')}
          options={AXES.map((value) => ({ value, label: t(`analysis.axis.${value}`) }))}
          value={axis}
          onChange={handleAxisChange}
          className="flex-1"
          testID="axis"
        />
        <View className="pb-0.5">
          <IconButton
            icon="swap-vertical"
            variant={order.column === 'label' ? 'filled' : 'outline'}
            label={t('analysis.sortBy', { column: t(`analysis.axis.${axis}`) })}
            onPress={() => handleSort('label')}
            testID="sort-label"
          />
        </View>
      </View>
      {timeline.totals.sessions === 0 ? (
        <EmptyState message={t('analysis.empty')}>
          <Button
            icon="add"
            label={t('ledger.addSession')}
            onPress={() => navigation.navigate('SessionEditor', { id: 'new' })}
          />
        </EmptyState>
      ) : (
        <>
          <TableHeader order={order} onSort={handleSort} />
          <AnalysisTable timeline={timeline} axis={axis} order={order} onOpen={handleOpen} />
        </>
      )}
      <AdBanner />
    </Screen>
  );
};

export default AnalysisScreen;
