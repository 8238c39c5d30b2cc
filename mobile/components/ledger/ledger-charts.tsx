import {
  cumulativeSeries,
  monthlySeries,
  RANGE_MONTHS,
  type ChartRange,
} from '@pachinko-ledger/core/rules/chart-series';
import type { Timeline } from '@pachinko-ledger/core/rules/timeline';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions, View, type LayoutChangeEvent } from 'react-native';

import { VALUE_AXIS_WIDTH } from '@/components/chart/axis-labels';
import CumulativeChart from '@/components/chart/cumulative-chart';
import MonthlyChart from '@/components/chart/monthly-chart';
import { unitsOfCorner } from '@/components/ledger/corner-units';
import Segments from '@/components/ledger/segments';

import { useAfterPaint } from '@/lib/use-after-paint';

const RANGES = Object.keys(RANGE_MONTHS) as ChartRange[];
const GUTTERS = 32;
const WIDEST_PHONE = 480;

interface LedgerChartsProps {
  timeline: Timeline;
  corner?: string;
  today: string;
  range: ChartRange;
  onRangeChange: (range: ChartRange) => void;
}

const Charts = ({
  timeline,
  corner,
  today,
  range,
  onRangeChange,
}: LedgerChartsProps): ReactElement => {
  const { t } = useTranslation();
  // Starting from the window's width draws the charts in the first frame, before any measuring.
  const [width, setWidth] = useState(Math.min(Dimensions.get('window').width, WIDEST_PHONE));

  // Blank charts stay low, so that Add is in view on the smallest phone.
  const isBlank = timeline.totals.sessions === 0;
  const shared = {
    width: width - GUTTERS - VALUE_AXIS_WIDTH,
    unitsOf: unitsOfCorner(corner),
    today,
  };

  const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void =>
    setWidth(nativeEvent.layout.width);

  return (
    <View onLayout={handleLayout} className="gap-1.5 px-4 pb-1">
      <CumulativeChart
        {...shared}
        series={cumulativeSeries(timeline, range, corner)}
        height={isBlank ? 56 : 116}
      />
      <MonthlyChart
        {...shared}
        series={monthlySeries(timeline, range, corner)}
        height={isBlank ? 56 : 76}
      />
      {!isBlank && (
        <Segments
          label={t('ledger.range.label')}
          options={RANGES.map((value) => ({ value, label: t(`ledger.range.${value}`) }))}
          value={range}
          onChange={onRangeChange}
          className="-mx-1"
          testID="range"
        />
      )}
    </View>
  );
};

const DrawnCharts = memo(Charts);

/** After a save the totals and the new row are drawn first, and the charts in the next frame. */
const LedgerCharts = (props: LedgerChartsProps): ReactElement => (
  <DrawnCharts {...props} timeline={useAfterPaint(props.timeline)} />
);

export default LedgerCharts;
