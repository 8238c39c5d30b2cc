import { zodResolver } from '@hookform/resolvers/zod';
import { putItem, removeItem } from '@pachinko-ledger/core/rules/machine-setup';
import { memoFieldSchema, type MemoField } from '@pachinko-ledger/core/schemas/machine';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import SetupSheet, { type ItemSheetProps } from '@/components/machine/setup-sheet';
import { Choice } from '@/components/ui/choice';
import { FormTextField } from '@/components/ui/form-text-field';

import { memoFieldFormSchema } from '@/forms/setup-form-schemas';

import { newId } from '@/lib/ids';

const MemoFieldSheet = ({ item, onEdit, onClose }: ItemSheetProps<MemoField>): ReactElement => {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(memoFieldFormSchema(t)),
    defaultValues: item ?? { key: newId(), label: '', type: 'text' as const },
  });

  return (
    <SetupSheet
      title={t(item ? 'machine.memoFields.edit' : 'machine.memoFields.add')}
      form={form}
      toEdit={(field) => putItem('memoFields', field)}
      removal={item && { name: item.label, edit: removeItem('memoFields', item.key) }}
      onEdit={onEdit}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="label"
        label={t('machine.memoFields.label')}
        hint={t('machine.memoFields.hint')}
        autoFocus={!item}
        testID="setup-name"
      />
      <Controller
        control={form.control}
        name="type"
        render={({ field }) => (
          <Choice
            label={t('machine.memoFields.type')}
            options={memoFieldSchema.shape.type.options.map((value) => ({
              value,
              label: t(`machine.memoFields.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
            testID="setup-type"
          />
        )}
      />
    </SetupSheet>
  );
};

export default MemoFieldSheet;
