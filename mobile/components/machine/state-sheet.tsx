import { zodResolver } from '@hookform/resolvers/zod';
import { BUILT_IN_STATES, buttonsOf } from '@pachinko-ledger/core/rules/machine-presets';
import { putState, removeItem, type SetupEdit } from '@pachinko-ledger/core/rules/machine-setup';
import type { MachineState } from '@pachinko-ledger/core/schemas/machine';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import KeysField from '@/components/machine/keys-field';
import SetupSheet, { type ItemSheetProps } from '@/components/machine/setup-sheet';
import { Chip } from '@/components/ui/chip';
import { FormTextField } from '@/components/ui/form-text-field';

import { useStateName } from '@/hooks/use-state-name';

import { stateFormSchema, type StateValues } from '@/forms/setup-form-schemas';

import { newId } from '@/lib/ids';

const StateSheet = ({ setup, item, ...sheet }: ItemSheetProps<MachineState>): ReactElement => {
  const { t } = useTranslation();
  const stateName = useStateName();
  const form = useForm({
    resolver: zodResolver(stateFormSchema(t)),
    defaultValues: {
      key: item?.key ?? newId(),
      name: item ? stateName(item) : '',
      buttonKeys: (item ? buttonsOf(setup, item.key) : setup.buttons).map(({ key }) => key),
    },
  });

  const missingBuiltIns = Object.values(BUILT_IN_STATES).filter(
    ({ key }) => !item && setup.states.every((state) => state.key !== key)
  );
  const canRemove = item !== undefined && setup.states.length > 1;

  // A built-in state stays one, and follows the app's language, until it is given another name.
  const toEdit = ({ key, name, buttonKeys }: StateValues): SetupEdit => {
    const known = (item ? [item] : missingBuiltIns).find((state) => stateName(state) === name);

    return putState(known ?? { ...item, key, name }, buttonKeys);
  };

  return (
    <SetupSheet
      {...sheet}
      title={t(item ? 'machine.states.edit' : 'machine.states.add')}
      form={form}
      toEdit={toEdit}
      removal={
        canRemove ? { name: stateName(item), edit: removeItem('states', item.key) } : undefined
      }>
      <FormTextField
        control={form.control}
        name="name"
        label={t('machine.name')}
        testID="setup-name"
      />
      {missingBuiltIns.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {missingBuiltIns.map((state) => (
            <Chip
              key={state.key}
              label={stateName(state)}
              icon="arrow-up"
              onPress={() => form.setValue('name', stateName(state), { shouldValidate: true })}
            />
          ))}
        </View>
      )}
      <KeysField
        control={form.control}
        name="buttonKeys"
        label={t('machine.states.buttons')}
        options={setup.buttons}
      />
    </SetupSheet>
  );
};

export default StateSheet;
