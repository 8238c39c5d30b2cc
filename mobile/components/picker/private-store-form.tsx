import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import PrivatePlaceFrame from '@/components/picker/private-place-frame';
import { FormTextField } from '@/components/ui/form-text-field';
import { SelectField } from '@/components/ui/select-field';

import { usePrefectureOptions } from '@/hooks/use-prefecture-options';

import { privateStoreSchema, type StoreValues } from '@/forms/place-form-schemas';

interface PrivateStoreFormProps {
  values: StoreValues;
  isNew: boolean;
  onSave: (values: StoreValues) => Promise<void>;
  onBack: () => void;
}

const PrivateStoreForm = ({ values, isNew, ...frame }: PrivateStoreFormProps): ReactElement => {
  const { t } = useTranslation();
  const prefectures = usePrefectureOptions();
  const form = useForm({ defaultValues: values, resolver: zodResolver(privateStoreSchema(t)) });

  return (
    <PrivatePlaceFrame
      title={t(isNew ? 'picker.store.add' : 'picker.store.edit')}
      form={form}
      {...frame}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('picker.store.name')}
        testID="place-name"
      />
      <Controller
        control={form.control}
        name="prefecture"
        render={({ field }) => (
          <SelectField
            label={t('picker.optional', { label: t('picker.store.prefecture') })}
            options={[{ value: '', label: t('common.none') }, ...prefectures]}
            value={field.value}
            onChange={field.onChange}
            testID="place-prefecture"
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="city"
        label={t('picker.optional', { label: t('picker.store.city') })}
        testID="place-city"
      />
    </PrivatePlaceFrame>
  );
};

export default PrivateStoreForm;
