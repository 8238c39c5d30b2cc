import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

import { cn } from '@/lib/utils';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

/** A small choice: filled when selected, outlined when not. */
export const Chip = ({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon,
  accessibilityLabel,
  className,
  testID,
}: ChipProps): ReactElement => (
  <Pressable
    role={role}
    aria-label={accessibilityLabel}
    aria-checked={role === 'button' ? undefined : isSelected}
    onPress={() => onPress()}
    testID={testID}
    className={cn(
      'min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1 rounded-lg border px-3 active:opacity-70',
      isSelected ? 'border-primary bg-primary' : 'border-border bg-card',
      className
    )}>
    <Text
      numberOfLines={1}
      className={cn('shrink text-sm font-semibold', isSelected && 'text-primary-foreground')}>
      {label}
    </Text>
    {icon && (
      <Icon name={icon} size={16} color={isSelected ? 'primary-foreground' : 'foreground'} />
    )}
  </Pressable>
);
