import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';

interface KeysFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
  options: readonly { key: string; name: string }[];
  /** Numbers the chosen ones in the order that they were tapped. */
  isOrdered?: boolean;
}

/** Any number of buttons or states, chosen by key. */
const KeysField = <Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
  isOrdered = false,
}: KeysFieldProps<Values>): ReactElement => {
  const { field, fieldState } = useController({ control, name });
  const chosen: string[] = field.value;

  const handleToggle = (key: string): void =>
    field.onChange(
      chosen.includes(key) ? chosen.filter((other) => other !== key) : [...chosen, key]
    );

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => {
          const place = chosen.indexOf(option.key) + 1;

          return (
            <Chip
              key={option.key}
              role="checkbox"
              label={isOrdered && place > 0 ? `${place}. ${option.name}` : option.name}
              isSelected={place > 0}
              onPress={() => handleToggle(option.key)}
            />
          );
        })}
      </View>
    </Field>
  );
};

export default KeysField;
