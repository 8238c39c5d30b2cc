import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Field, type FieldProps } from '@/components/ui/field';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

import { usePalette } from '@/lib/use-palette';
import { cn } from '@/lib/utils';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'className'> {
  icon?: IconName;
  /** Shown after the value: 円, 枚, G. */
  unit?: string;
  /** Right-aligned display figures on a number pad. */
  isFigure?: boolean;
  ref?: Ref<TextInput>;
}

export const TextField = ({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  icon,
  unit,
  isFigure = false,
  ...input
}: TextFieldProps): ReactElement => (
  <Field
    label={label}
    isLabelHidden={isLabelHidden}
    hint={hint}
    error={error}
    className={className}>
    <View
      className={cn(
        'flex-row items-center gap-2 rounded-lg border bg-card px-3 web:focus-within:ring-1',
        error ? 'border-destructive web:ring-destructive' : 'border-input web:ring-primary'
      )}>
      {icon && <Icon name={icon} size={18} color="muted-foreground" />}
      <TextInput
        aria-label={label ?? input.placeholder}
        inputMode={isFigure ? 'numeric' : undefined}
        // iOS's number pads have no return key. This puts one above them, and above no other keyboard.
        inputAccessoryViewButtonLabel={useTranslation().t('common.done')}
        autoComplete="off"
        maxFontSizeMultiplier={1.6}
        placeholderTextColor={usePalette()['muted-foreground']}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={cn(
          'min-w-0 flex-1 py-2 text-foreground web:outline-none web:placeholder-shown:text-muted-foreground',
          input.multiline ? 'min-h-24' : 'min-h-12',
          isFigure ? 'text-right font-display text-[20px]' : 'text-[16px]'
        )}
        {...input}
      />
      {unit ? <Text variant="note">{unit}</Text> : null}
    </View>
  </Field>
);
