import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import type { Option } from '@/components/ui/choice';
import type { FieldProps } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { PickerField } from '@/components/ui/picker-field';
import { Sheet } from '@/components/ui/sheet';

interface SelectFieldProps<Value extends string> extends FieldProps {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  /** Each option gets `${testID}-${value}`. */
  testID?: string;
}

/** One of a short list, chosen in a bottom sheet. */
export const SelectField = <Value extends string>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>): ReactElement => {
  const [isOpen, setIsOpen] = useState(false);

  const handleChoose = (chosen: Value): void => {
    setIsOpen(false);
    onChange(chosen);
  };

  return (
    <>
      <PickerField
        {...field}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={field.label} onClose={() => setIsOpen(false)}>
          <FlatList
            data={options}
            keyExtractor={(option) => option.value}
            initialNumToRender={16}
            renderItem={({ item }) => (
              <ListRow
                title={item.label}
                trailing={item.value === value && <Icon name="checkmark" color="primary" />}
                onPress={() => handleChoose(item.value)}
                testID={field.testID && `${field.testID}-${item.value}`}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
};
