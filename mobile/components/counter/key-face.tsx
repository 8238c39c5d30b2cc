import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

import { cn } from '@/lib/utils';

const DIGIT_WIDTH_EM = 0.64;

// `spare` is the height that the count leaves to the rest, and `inset` the padding on both sides.
const SIZES = {
  tall: { box: 'px-3.5 py-2.5', name: 'text-base', rate: 16, spare: 72, inset: 28 },
  roomy: { box: 'px-3.5 py-2.5', name: 'text-base', rate: 15, spare: 48, inset: 28 },
  tight: { box: 'px-2 pb-1.5 pt-1', name: 'text-xs', rate: 12, spare: 28, inset: 16 },
};

interface KeyFaceProps {
  name: string;
  count: number;
  rate: string | undefined;
  width: number;
  height: number;
}

/** The name, the rate, and the count as large as the key allows. A tall key stacks all three. */
const KeyFace = ({ name, count, rate = '–', width, height }: KeyFaceProps): ReactElement => {
  const shape = height < 84 || width < 130 ? 'tight' : height < 130 ? 'roomy' : 'tall';
  const size = SIZES[shape];
  const digits = String(count);
  const rateWidth = shape === 'tall' ? 0 : rate.length * size.rate * DIGIT_WIDTH_EM;
  const fitting = (width - size.inset - rateWidth) / digits.length / DIGIT_WIDTH_EM;
  const fontSize = Math.floor(Math.max(Math.min(fitting, height - size.spare, 64), 16));

  return (
    <View className={cn('flex-1 justify-between', size.box)}>
      <Text
        numberOfLines={height >= 170 ? 2 : 1}
        maxFontSizeMultiplier={1.2}
        selectable={false}
        className={cn('font-bold', size.name)}>
        {name}
      </Text>
      <View
        className={
          shape === 'tall' ? 'items-end' : 'flex-row-reverse items-baseline justify-between'
        }>
        <Text
          variant="figure"
          allowFontScaling={false}
          selectable={false}
          // The font's tabular 2 has a spur that shows at this size.
          style={{
            fontSize,
            lineHeight: Math.round(fontSize * 1.1),
            fontVariant: ['proportional-nums'],
          }}
          testID="counter-value">
          {digits}
        </Text>
        <Text
          variant="figure"
          numberOfLines={1}
          allowFontScaling={false}
          selectable={false}
          className="shrink"
          style={{ fontSize: size.rate, lineHeight: size.rate + 4 }}
          testID="counter-rate">
          {rate}
        </Text>
      </View>
    </View>
  );
};

export default KeyFace;
