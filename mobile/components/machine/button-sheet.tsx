import { zodResolver } from '@hookform/resolvers/zod';
import { putItem, removeItem } from '@pachinko-ledger/core/rules/machine-setup';
import { buttonColorSchema, type CounterButton } from '@pachinko-ledger/core/schemas/machine';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ColorField from '@/components/machine/color-field';
import KeysField from '@/components/machine/keys-field';
import SetupSheet, { type ItemSheetProps } from '@/components/machine/setup-sheet';
import { FormTextField } from '@/components/ui/form-text-field';

import { useStateName } from '@/hooks/use-state-name';

import { buttonFormSchema } from '@/forms/setup-form-schemas';

import { newId } from '@/lib/ids';

const ButtonSheet = ({ setup, item, ...sheet }: ItemSheetProps<CounterButton>): ReactElement => {
  const { t } = useTranslation();
  const stateName = useStateName();
  const unusedColor = buttonColorSchema.options.find((color) =>
    setup.buttons.every((button) => button.color !== color)
  );
  const form = useForm({
    resolver: zodResolver(buttonFormSchema(t)),
    defaultValues: item ?? {
      key: newId(),
      name: '',
      color: unusedColor ?? 'grey',
      stateKeys: setup.states.map(({ key }) => key),
    },
  });

  return (
    <SetupSheet
      {...sheet}
      title={t(item ? 'machine.buttons.edit' : 'machine.buttons.add')}
      form={form}
      toEdit={(button) => putItem('buttons', button)}
      removal={item && { name: item.name, edit: removeItem('buttons', item.key) }}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('machine.name')}
        autoFocus={!item}
        testID="setup-name"
      />
      <Controller
        control={form.control}
        name="color"
        render={({ field }) => <ColorField value={field.value} onChange={field.onChange} />}
      />
      <KeysField
        control={form.control}
        name="stateKeys"
        label={t('machine.buttons.states')}
        options={setup.states.map((state) => ({ key: state.key, name: stateName(state) }))}
      />
    </SetupSheet>
  );
};

export default ButtonSheet;
