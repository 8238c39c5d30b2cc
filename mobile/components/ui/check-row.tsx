import * as Checkbox from '@rn-primitives/checkbox';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

import { cn } from '@/lib/utils';

interface CheckRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
  testID?: string;
}

export const CheckRow = ({
  label,
  hint,
  value,
  onChange,
  isDisabled = false,
  testID,
}: CheckRowProps): ReactElement => (
  <Checkbox.Root
    checked={value}
    onCheckedChange={onChange}
    disabled={isDisabled}
    testID={testID}
    className={cn(
      'min-h-11 flex-row items-center gap-3 active:opacity-70',
      isDisabled && 'opacity-50'
    )}>
    <View
      className={cn(
        'h-6 w-6 items-center justify-center rounded-md border',
        value ? 'border-primary bg-primary' : 'border-input bg-card'
      )}>
      {value && <Icon name="checkmark" size={18} color="primary-foreground" />}
    </View>
    <View className="flex-1">
      <Text className="text-left">{label}</Text>
      {hint ? (
        <Text variant="caption" className="text-left">
          {hint}
        </Text>
      ) : null}
    </View>
  </Checkbox.Root>
);
