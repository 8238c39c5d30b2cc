import type { GameType } from '@pachinko-ledger/core/schemas/primitives';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import AxisLabels, { TIME_AXIS_HEIGHT } from '@/components/chart/axis-labels';
import { nearestPoint, type ChartLayout, type PlacedPoint } from '@/components/chart/chart-layout';
import { gridPath } from '@/components/chart/chart-paths';
import SignedAmount from '@/components/money/signed-amount';
import { Text } from '@/components/ui/text';

import { useFormats } from '@/i18n/formats';
import { signedAmount } from '@/i18n/signed-figures';

import { usePalette } from '@/lib/use-palette';

interface ChartFrameProps {
  title: string;
  layout: ChartLayout;
  /** Medals or balls. Without it the values are yen. */
  unitsOf?: GameType;
  nameTime: (at: string) => string;
  /** The marks, in SVG. */
  children: ReactNode;
  testID: string;
}

/** Axes, a zero line and a reading: the newest point's, or the one last touched. */
const ChartFrame = ({
  title,
  layout,
  unitsOf,
  nameTime,
  children,
  testID,
}: ChartFrameProps): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();
  const palette = usePalette();
  const [lastTouched, setLastTouched] = useState<PlacedPoint>();
  const pageLeft = useRef(0);

  const { points, width, height, zeroY } = layout;
  const touched = points.find((point) => point === lastTouched);
  const reading = touched ?? points.at(-1);

  const summarise = (): string => {
    const [first, last] = [points[0], points.at(-1)];
    if (!first || !last) return t('ledger.chart.blank', { title });

    const values = points.map(({ value }) => value);
    const amount = (value: number): string => signedAmount(formats, value, unitsOf);

    return t('ledger.chart.summary', {
      title,
      count: points.length,
      from: nameTime(first.at),
      to: nameTime(last.at),
      latest: amount(last.value),
      high: amount(Math.max(...values)),
      low: amount(Math.min(...values)),
    });
  };

  const handleMove = ({ nativeEvent }: GestureResponderEvent): void =>
    setLastTouched(nearestPoint(points, nativeEvent.pageX - pageLeft.current));

  // `locationX` follows whichever view is under the finger, so it is trusted only at the start.
  const handleGrant = (event: GestureResponderEvent): void => {
    pageLeft.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    handleMove(event);
  };

  return (
    <View>
      <View className="min-h-6 flex-row items-center gap-2">
        <Text variant="label" numberOfLines={1} className="flex-1">
          {title}
        </Text>
        {reading && (
          <View className="flex-row items-center gap-2" testID={`${testID}-reading`}>
            <Text variant="caption" maxFontSizeMultiplier={1.2}>
              {nameTime(reading.at)}
            </Text>
            <SignedAmount
              value={reading.value}
              unitsOf={unitsOf}
              maxFontSizeMultiplier={1.2}
              className="text-sm"
            />
          </View>
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={summarise()}
        onStartShouldSetResponder={() => points.length > 0}
        onResponderGrant={handleGrant}
        onResponderMove={handleMove}
        onResponderTerminate={() => setLastTouched(undefined)}
        testID={testID}
        className="web:touch-pan-y web:select-none">
        <View pointerEvents="none" style={{ height: height + TIME_AXIS_HEIGHT }}>
          <Svg width={width} height={height}>
            <Path d={gridPath(layout)} stroke={palette.border} strokeDasharray="2 3" />
            <Path d={`M0 ${zeroY}H${width}`} stroke={palette.input} />
            {children}
            {touched && (
              <>
                <Path d={`M${touched.x} 0V${height}`} stroke={palette['muted-foreground']} />
                <Circle
                  cx={touched.x}
                  cy={touched.y}
                  r={4.5}
                  fill={palette.accent}
                  stroke={palette.foreground}
                />
              </>
            )}
          </Svg>
          <AxisLabels layout={layout} />
        </View>
      </View>
    </View>
  );
};

export default ChartFrame;
