import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Field, type FieldProps } from '@/components/ui/field';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

import { cn } from '@/lib/utils';

interface PickerFieldProps extends FieldProps {
  /** The chosen value's name. */
  value: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  testID?: string;
}

/** A bordered field that opens a search, a sheet or a calendar. */
export const PickerField = ({
  value,
  placeholder,
  icon,
  onPress,
  testID,
  ...field
}: PickerFieldProps): ReactElement => (
  <Field {...field}>
    <Pressable
      role="button"
      aria-label={[field.label, value ?? placeholder].filter(Boolean).join(': ')}
      onPress={() => onPress()}
      testID={testID}
      className={cn(
        'min-h-12 flex-row items-center gap-2 rounded-lg border bg-card px-3 active:opacity-70',
        field.error ? 'border-destructive' : 'border-input'
      )}>
      {icon && <Icon name={icon} size={18} color="muted-foreground" />}
      <Text
        numberOfLines={2}
        className={cn('flex-1 py-1 leading-5', !value && 'text-muted-foreground')}>
        {value ?? placeholder}
      </Text>
      <Icon name="chevron-down" size={16} color="muted-foreground" />
    </Pressable>
  </Field>
);
