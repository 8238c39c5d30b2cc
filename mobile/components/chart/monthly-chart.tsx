import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import ChartFrame from '@/components/chart/chart-frame';
import { layOutBars } from '@/components/chart/chart-layout';
import { barsPath } from '@/components/chart/chart-paths';
import type { ChartProps } from '@/components/chart/chart-props';

import { useFormats } from '@/i18n/formats';

import { usePalette } from '@/lib/use-palette';

const INKS = [
  { sign: 1, ink: 'gain' },
  { sign: -1, ink: 'loss' },
  { sign: 0, ink: 'foreground' },
] as const;

const MonthlyChart = ({ series, unitsOf, today, ...size }: ChartProps): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();
  const palette = usePalette();

  const layout = layOutBars(series, size, today);

  return (
    <ChartFrame
      title={t('ledger.chart.monthly')}
      layout={layout}
      unitsOf={unitsOf}
      nameTime={formats.month}
      testID="monthly-chart">
      {INKS.map(({ sign, ink }) => {
        const bars = layout.points.filter(({ value }) => Math.sign(value) === sign);

        return (
          <Path
            key={ink}
            d={barsPath(bars, layout.zeroY, layout.slotWidth)}
            fill={palette[ink]}
            testID="monthly-bars"
          />
        );
      })}
    </ChartFrame>
  );
};

export default memo(MonthlyChart);
