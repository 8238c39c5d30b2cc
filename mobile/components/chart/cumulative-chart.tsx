import { memo, useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import ChartFrame from '@/components/chart/chart-frame';
import { layOutLine } from '@/components/chart/chart-layout';
import { dotsPath, linePath } from '@/components/chart/chart-paths';
import type { ChartProps } from '@/components/chart/chart-props';

import { useFormats } from '@/i18n/formats';

import { usePalette } from '@/lib/use-palette';

// On a longer line only the newest point has a dot.
const MAX_DOTS = 16;

const CumulativeChart = ({ series, unitsOf, today, ...size }: ChartProps): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();
  const palette = usePalette();
  const inkId = useId();

  const layout = layOutLine(series, size, today);
  const { points, zeroY } = layout;
  const line = linePath(layout);
  const ink = `url(#${inkId})`;

  return (
    <ChartFrame
      title={t('ledger.chart.cumulative')}
      layout={layout}
      unitsOf={unitsOf}
      nameTime={formats.date}
      testID="cumulative-chart">
      <Defs>
        <LinearGradient
          id={inkId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={zeroY - 1}
          y2={zeroY + 1}>
          <Stop offset={0} stopColor={palette.gain} />
          <Stop offset={1} stopColor={palette.loss} />
        </LinearGradient>
      </Defs>
      <Path d={`${line}V${zeroY}z`} fill={ink} opacity={0.13} />
      <Path d={line} fill="none" stroke={ink} strokeWidth={2} strokeLinejoin="round" />
      <Path
        d={dotsPath(points.length > MAX_DOTS ? points.slice(-1) : points, 3.5)}
        fill={ink}
        testID="cumulative-dots"
      />
    </ChartFrame>
  );
};

export default memo(CumulativeChart);
