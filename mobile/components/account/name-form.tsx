import { zodResolver } from '@hookform/resolvers/zod';
import { SERVER_LIMITS } from '@pachinko-ledger/core/rules/server-limits';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';

import { nameField } from '@/forms/field-schemas';

import { describeApiFailure } from '@/i18n/api-failure';

interface NameFormProps {
  name?: string;
  hint: string;
  submitLabel: string;
  onSubmit: (name: string) => Promise<void>;
}

const NameForm = ({ name = '', hint, submitLabel, onSubmit }: NameFormProps): ReactElement => {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { name },
    resolver: zodResolver(z.object({ name: nameField(t, SERVER_LIMITS.displayNameLength) })),
  });

  const handleSend = handleSubmit((values) =>
    onSubmit(values.name).catch((error: unknown) =>
      setError('name', { message: describeApiFailure(t, error) })
    )
  );

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('account.displayName')}
        hint={hint}
        autoCapitalize="none"
        onSubmitEditing={() => handleSend()}
        testID="display-name"
      />
      <Button
        label={submitLabel}
        isBusy={formState.isSubmitting}
        onPress={handleSend}
        testID="submit-name"
      />
    </>
  );
};

export default NameForm;
