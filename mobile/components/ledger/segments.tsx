import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Option } from '@/components/ui/choice';
import { Text } from '@/components/ui/text';

import { cn } from '@/lib/utils';

interface SegmentsProps<Value extends string> {
  /** Read by screen readers. */
  label: string;
  options: readonly (Option<Value> & { spokenLabel?: string })[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
  /** Each option gets `${testID}-${value}`. */
  testID: string;
}

/** A quiet switch between views of the same figures. */
const Segments = <Value extends string>({
  label,
  options,
  value,
  onChange,
  className,
  testID,
}: SegmentsProps<Value>): ReactElement => (
  <View role="radiogroup" aria-label={label} className={cn('flex-row', className)}>
    {options.map((option) => {
      const isChosen = option.value === value;

      return (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={isChosen}
          aria-label={option.spokenLabel}
          onPress={() => onChange(option.value)}
          testID={`${testID}-${option.value}`}
          className="min-h-11 min-w-11 grow justify-center px-[3px] active:opacity-60">
          <View className={cn('rounded-[9px] px-1 py-[9px]', isChosen && 'bg-primary')}>
            <Text
              maxFontSizeMultiplier={1.2}
              className={cn(
                'text-center text-sm font-semibold',
                isChosen ? 'text-primary-foreground' : 'text-muted-foreground'
              )}>
              {option.label}
            </Text>
          </View>
        </Pressable>
      );
    })}
  </View>
);

export default Segments;
