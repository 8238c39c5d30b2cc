import type { SetupEdit } from '@pachinko-ledger/core/rules/machine-setup';
import type { MachineSetup } from '@pachinko-ledger/core/schemas/machine';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Sheet } from '@/components/ui/sheet';

import { confirmDiscard } from '@/hooks/use-leave-guard';

import { describeFailure } from '@/i18n/failure';

import { ask } from '@/lib/ask';

export interface SetupEditor {
  setup: MachineSetup;
  /** Rejects if the edit was not saved. */
  onEdit: (edit: SetupEdit) => Promise<void>;
}

export interface ItemSheetProps<Item> extends SetupEditor {
  /** Absent when adding. */
  item: Item | undefined;
  onClose: () => void;
}

interface SetupSheetProps<Values extends FieldValues> extends Pick<SetupEditor, 'onEdit'> {
  title: string;
  form: UseFormReturn<Values>;
  toEdit: (values: Values) => SetupEdit;
  removal?: { name: string; edit: SetupEdit };
  onClose: () => void;
  children: ReactNode;
}

/** The frame of every form that edits a setup. It closes only once the edit is on the disk. */
const SetupSheet = <Values extends FieldValues>({
  title,
  form,
  toEdit,
  removal,
  onEdit,
  onClose,
  children,
}: SetupSheetProps<Values>): ReactElement => {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<string>();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });

  const apply = (edit: SetupEdit): Promise<void> =>
    onEdit(edit).then(onClose, (error: unknown) => setFailure(describeFailure(t, error)));

  const handleClose = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };

  const handleRemove = async ({ name, edit }: NonNullable<typeof removal>): Promise<void> => {
    const answer = await ask({
      title: t('machine.removeTitle', { name }),
      message: t('machine.keepsPast'),
      choices: [{ answer: 'delete', label: t('common.delete'), isDestructive: true }],
      cancelLabel: t('common.cancel'),
    });

    if (answer) await apply(edit);
  };

  const footer = (
    <>
      {failure && <Notice tone="error" message={failure} testID="setup-failure" />}
      <View className="flex-row gap-2">
        {removal && (
          <Button
            variant="destructive"
            label={t('common.delete')}
            onPress={() => handleRemove(removal)}
            testID="setup-delete"
          />
        )}
        <Button
          label={t('common.save')}
          isBusy={isSubmitting}
          onPress={form.handleSubmit((values) => apply(toEdit(values)))}
          className="flex-1"
          testID="setup-save"
        />
      </View>
    </>
  );

  return (
    <Sheet title={title} onClose={handleClose} footer={footer}>
      <ScrollBody>{children}</ScrollBody>
    </Sheet>
  );
};

export default SetupSheet;
