import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

import { usePalette } from '@/lib/use-palette';
import { cn } from '@/lib/utils';

const VARIANTS = {
  filled: { box: 'bg-primary', text: 'text-primary-foreground', ink: 'primary-foreground' },
  outline: { box: 'border border-input bg-card', text: 'text-foreground', ink: 'foreground' },
  soft: { box: 'bg-primary-soft', text: 'text-primary', ink: 'primary' },
  plain: { box: '', text: 'text-primary', ink: 'primary' },
  destructive: { box: 'border border-destructive', text: 'text-destructive', ink: 'destructive' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

export const Button = ({
  label,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel,
  className,
  testID,
}: ButtonProps): ReactElement => {
  const palette = usePalette();
  const { box, text, ink } = VARIANTS[variant];
  const isSmall = size === 'small';

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      testID={testID}
      className={cn(
        'flex-row items-center justify-center gap-2 rounded-lg py-1 active:opacity-70',
        isSmall ? 'min-h-11 min-w-11 px-3' : 'min-h-12 px-4',
        box,
        isDisabled && 'opacity-40',
        className
      )}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text variant="strong" className={cn('shrink text-center', isSmall && 'text-sm', text)}>
        {label}
      </Text>
    </Pressable>
  );
};
