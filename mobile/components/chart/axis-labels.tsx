import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextStyle } from 'react-native';

import type { ChartLayout } from '@/components/chart/chart-layout';
import { Text } from '@/components/ui/text';

import { signedCompact } from '@/i18n/signed-figures';

export const VALUE_AXIS_WIDTH = 46;
export const TIME_AXIS_HEIGHT = 14;

const AxisLabels = ({ layout }: { layout: ChartLayout }): ReactElement => {
  const { t, i18n } = useTranslation();

  const nameTime = (at: string): string | undefined => {
    const [year, month, day] = at.split('-').map(Number) as [number, number, number?];

    if (day) return `${month}/${day}`;
    return month === 1 ? String(year) : t('common.months', { returnObjects: true })[month - 1];
  };

  const renderLabel = (key: string, text: string | undefined, style: TextStyle): ReactElement => (
    <Text
      key={key}
      variant="caption"
      maxFontSizeMultiplier={1.1}
      numberOfLines={1}
      className="absolute text-[11px] leading-[14px]"
      style={{ width: VALUE_AXIS_WIDTH, ...style }}>
      {text}
    </Text>
  );

  return (
    <View className="absolute inset-0">
      {layout.valueTicks.map(({ value, y }) =>
        renderLabel(String(value), signedCompact(value, i18n.language), {
          top: y - 7,
          right: 0,
          textAlign: 'right',
        })
      )}
      {layout.timeTicks.map(({ at, x }) =>
        renderLabel(at, nameTime(at), {
          top: layout.height,
          left: x - VALUE_AXIS_WIDTH / 2,
          textAlign: 'center',
        })
      )}
    </View>
  );
};

export default memo(AxisLabels);
