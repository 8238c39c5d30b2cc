import { zodResolver } from '@hookform/resolvers/zod';
import { SERVER_LIMITS } from '@pachinko-ledger/core/rules/server-limits';
import { groupModeSchema, type Group } from '@pachinko-ledger/core/schemas/api/groups';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { describeWhoEdits } from '@/components/group/who-edits';
import { Button } from '@/components/ui/button';
import { Choice } from '@/components/ui/choice';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';

import { nameField } from '@/forms/field-schemas';

import { describeApiFailure } from '@/i18n/api-failure';

export type GroupValues = Pick<Group, 'name' | 'mode'>;

interface GroupFormProps {
  group: GroupValues & Pick<Group, 'permissioned'>;
  submitLabel: string;
  onSubmit: (values: GroupValues) => Promise<unknown>;
}

const GroupForm = ({ group, submitLabel, onSubmit }: GroupFormProps): ReactElement => {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { name: group.name, mode: group.mode },
    resolver: zodResolver(
      z.object({ name: nameField(t, SERVER_LIMITS.groupNameLength), mode: groupModeSchema })
    ),
  });
  const { field: mode } = useController({ control, name: 'mode' });

  const failure = formState.errors.root?.message;

  const handleSend = handleSubmit((values) =>
    onSubmit(values).catch((error: unknown) =>
      setError('root', { message: describeApiFailure(t, error) })
    )
  );

  return (
    <>
      <FormTextField control={control} name="name" label={t('group.name')} testID="group-name" />
      <Choice
        label={t('group.modeLabel')}
        hint={describeWhoEdits(t, { mode: mode.value, permissioned: group.permissioned })}
        options={groupModeSchema.options.map((value) => ({
          value,
          label: t(`group.mode.${value}`),
        }))}
        value={mode.value}
        onChange={mode.onChange}
        testID="group-mode"
      />
      {failure && <Notice tone="error" message={failure} />}
      <Button
        label={submitLabel}
        isBusy={formState.isSubmitting}
        onPress={handleSend}
        testID="submit-group"
      />
    </>
  );
};

export default GroupForm;
