import { zodResolver } from '@hookform/resolvers/zod';
import { putItem, removeItem } from '@pachinko-ledger/core/rules/machine-setup';
import type { CombinedRate } from '@pachinko-ledger/core/schemas/machine';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import KeysField from '@/components/machine/keys-field';
import SetupSheet, { type ItemSheetProps } from '@/components/machine/setup-sheet';
import { FormTextField } from '@/components/ui/form-text-field';

import { combinedRateFormSchema } from '@/forms/setup-form-schemas';

import { newId } from '@/lib/ids';

const CombinedRateSheet = ({
  setup,
  item,
  ...sheet
}: ItemSheetProps<CombinedRate>): ReactElement => {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(combinedRateFormSchema(t)),
    defaultValues: item ?? { key: newId(), name: '', buttonKeys: [] },
  });

  return (
    <SetupSheet
      {...sheet}
      title={t(item ? 'machine.combinedRates.edit' : 'machine.combinedRates.add')}
      form={form}
      toEdit={(rate) => putItem('combinedRates', rate)}
      removal={item && { name: item.name, edit: removeItem('combinedRates', item.key) }}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('machine.name')}
        autoFocus={!item}
        testID="setup-name"
      />
      <KeysField
        control={form.control}
        name="buttonKeys"
        label={t('machine.combinedRates.buttons')}
        options={setup.buttons}
      />
    </SetupSheet>
  );
};

export default CombinedRateSheet;
