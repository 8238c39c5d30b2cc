import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';

import { cn } from '@/lib/utils';

const BOXES = { outline: 'border border-border bg-card', filled: 'bg-primary', plain: '' };

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof BOXES;
  isDisabled?: boolean;
  testID?: string;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  variant = 'outline',
  isDisabled = false,
  testID,
}: IconButtonProps): ReactElement => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={isDisabled}
    onPress={() => onPress()}
    testID={testID}
    className={cn(
      'h-11 w-11 items-center justify-center rounded-lg active:opacity-60',
      BOXES[variant],
      isDisabled && 'opacity-30'
    )}>
    <Icon
      name={icon}
      size={22}
      color={variant === 'filled' ? 'primary-foreground' : 'foreground'}
    />
  </Pressable>
);
