import { zodResolver } from '@hookform/resolvers/zod';
import { gameTypeSchema } from '@pachinko-ledger/core/schemas/primitives';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import PrivatePlaceFrame from '@/components/picker/private-place-frame';
import { Choice } from '@/components/ui/choice';
import { FormTextField } from '@/components/ui/form-text-field';

import { privateMachineSchema, type MachineValues } from '@/forms/place-form-schemas';

interface PrivateMachineFormProps {
  values: MachineValues;
  isNew: boolean;
  onSave: (values: MachineValues) => Promise<void>;
  onBack: () => void;
}

const PrivateMachineForm = ({ values, isNew, ...frame }: PrivateMachineFormProps): ReactElement => {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: values, resolver: zodResolver(privateMachineSchema(t)) });

  return (
    <PrivatePlaceFrame
      title={t(isNew ? 'picker.machine.add' : 'picker.machine.edit')}
      form={form}
      {...frame}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('picker.machine.name')}
        testID="place-name"
      />
      {isNew && (
        <Controller
          control={form.control}
          name="gameType"
          render={({ field }) => (
            <Choice
              label={t('picker.machine.gameType')}
              options={gameTypeSchema.options.map((value) => ({
                value,
                label: t(`common.gameType.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
              testID="place-game-type"
            />
          )}
        />
      )}
    </PrivatePlaceFrame>
  );
};

export default PrivateMachineForm;
