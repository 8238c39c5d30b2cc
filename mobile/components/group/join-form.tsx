import { zodResolver } from '@hookform/resolvers/zod';
import { readInviteCode } from '@pachinko-ledger/core/rules/invite-code';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { Text } from '@/components/ui/text';

import { typedField } from '@/forms/field-schemas';

import { describeApiFailure } from '@/i18n/api-failure';

const JoinForm = ({ onSubmit }: { onSubmit: (code: string) => Promise<unknown> }): ReactElement => {
  const { t } = useTranslation();
  // What cannot be a code is never sent, so a slip uses up none of the hour's tries.
  const code = typedField((text) => {
    const value = readInviteCode(text);

    if (value) return { value };
    return text ? t('account.failure.code_not_found') : t('common.fault.required');
  });
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { code: '' },
    resolver: zodResolver(z.object({ code })),
    reValidateMode: 'onSubmit',
  });

  const handleSend = handleSubmit((values) =>
    onSubmit(values.code).catch((error: unknown) =>
      setError('code', { message: describeApiFailure(t, error) })
    )
  );

  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label={t('group.code')}
        placeholder={t('group.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        keyboardType="ascii-capable"
        onSubmitEditing={() => handleSend()}
        testID="join-code"
      />
      <Text variant="caption">{t('group.joinNote')}</Text>
      <Button
        label={t('group.joinSubmit')}
        isBusy={formState.isSubmitting}
        onPress={handleSend}
        testID="submit-join"
      />
    </>
  );
};

export default JoinForm;
