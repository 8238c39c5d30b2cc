import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

import { cn } from '@/lib/utils';

const ROOMY_HEIGHT = 84;
const ROOMY_WIDTH = 130;
const DIGIT_WIDTH_EM = 0.62;

interface KeyFaceProps {
  name: string;
  count: number;
  rate: string | undefined;
  width: number;
  height: number;
}

/** The name above, the rate at the left, and the count as large as the key allows. */
const KeyFace = ({ name, count, rate = '–', width, height }: KeyFaceProps): ReactElement => {
  const isRoomy = height >= ROOMY_HEIGHT && width >= ROOMY_WIDTH;
  const digits = String(count);
  const rateSize = isRoomy ? 15 : 12;
  const freeWidth = width - (isRoomy ? 28 : 18) - rate.length * rateSize * DIGIT_WIDTH_EM;
  const fitting = Math.min(
    height - (isRoomy ? 46 : 26),
    freeWidth / digits.length / DIGIT_WIDTH_EM
  );
  const fontSize = Math.floor(Math.min(Math.max(fitting, 14), 64));

  return (
    <View className={cn('flex-1 justify-between', isRoomy ? 'px-3.5 py-2.5' : 'px-2 pb-1.5 pt-1')}>
      <Text
        numberOfLines={height >= 130 ? 2 : 1}
        maxFontSizeMultiplier={1.2}
        selectable={false}
        className={cn('font-bold', isRoomy ? 'text-base' : 'text-xs')}>
        {name}
      </Text>
      <View className="flex-row items-baseline justify-between">
        <Text
          variant="figure"
          numberOfLines={1}
          allowFontScaling={false}
          selectable={false}
          className="shrink"
          style={{ fontSize: rateSize, lineHeight: rateSize + 4 }}
          testID="counter-rate">
          {rate}
        </Text>
        <Text
          variant="figure"
          allowFontScaling={false}
          selectable={false}
          style={{ fontSize, lineHeight: Math.round(fontSize * 1.1), letterSpacing: fontSize / 40 }}
          testID="counter-value">
          {digits}
        </Text>
      </View>
    </View>
  );
};

export default KeyFace;
