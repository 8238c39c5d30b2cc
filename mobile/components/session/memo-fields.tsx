import type { MemoField } from '@pachinko-ledger/core/schemas/machine';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { TextField } from '@/components/ui/text-field';

import { useMachineSetup } from '@/hooks/use-machine-setup';

import type { SessionControl } from '@/forms/session-schema';

/** The machine's memo fields. A value keeps the label and type that it was entered under. */
const MemoFields = ({ control }: { control: SessionControl }): ReactElement | null => {
  const [machine, corner] = useWatch({ control, name: ['machine', 'corner'] });
  const { memoFields } = useMachineSetup(machine ?? undefined, corner.gameType);
  const {
    field: { value: memo, onChange },
    formState: { errors },
  } = useController({ control, name: 'memo' });

  const fields = [...new Map([...memoFields, ...memo].map((field) => [field.key, field])).values()];

  const handleChange = (field: MemoField, value: string): void =>
    onChange(
      memo.some(({ key }) => key === field.key)
        ? memo.map((entry) => (entry.key === field.key ? { ...entry, value } : entry))
        : [...memo, { ...field, value }]
    );

  if (fields.length === 0) return null;

  return (
    <View className="gap-3">
      {fields.map((field) => {
        const index = memo.findIndex(({ key }) => key === field.key);

        return (
          <TextField
            key={field.key}
            label={field.label}
            value={memo[index]?.value ?? ''}
            onChangeText={(value) => handleChange(field, value)}
            // The iOS number pads have no minus sign.
            keyboardType={field.type === 'number' ? 'numbers-and-punctuation' : 'default'}
            error={errors.memo?.[index]?.value?.message}
            testID="memo-value"
          />
        );
      })}
    </View>
  );
};

export default MemoFields;
