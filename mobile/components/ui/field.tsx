import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

import { cn } from '@/lib/utils';

export interface FieldProps {
  label?: string;
  /** Leaves the label to screen readers, where the value speaks for itself. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

/** A muted label above a control, and its error or hint below. */
export const Field = ({
  label,
  isLabelHidden = false,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactElement => (
  <View className={cn('gap-1', className)}>
    {label && !isLabelHidden ? <Text variant="label">{label}</Text> : null}
    {children}
    {error ? (
      <Text role="alert" className="text-sm text-destructive" testID="field-error">
        {error}
      </Text>
    ) : hint ? (
      <Text variant="caption">{hint}</Text>
    ) : null}
  </View>
);
