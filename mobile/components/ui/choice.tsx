import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Field, type FieldProps } from '@/components/ui/field';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

interface ChoiceProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Each option gets `${testID}-${value}`. */
  testID?: string;
}

/** One of a few, side by side. */
export const Choice = <Value extends string>({
  options,
  value,
  onChange,
  testID,
  ...field
}: ChoiceProps<Value>): ReactElement => (
  <Field {...field}>
    <View role="radiogroup" aria-label={field.label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          className="grow px-2"
          testID={testID && `${testID}-${option.value}`}
        />
      ))}
    </View>
  </Field>
);
