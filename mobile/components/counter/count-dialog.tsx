import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import EntryDialog from '@/components/counter/entry-dialog';
import { FormTextField } from '@/components/ui/form-text-field';

import { countSchema } from '@/forms/count-schema';

interface CountDialogProps {
  title: string;
  value: number;
  onSave: (count: number) => void;
  onClose: () => void;
}

const CountDialog = ({ title, value, onSave, onClose }: CountDialogProps): ReactElement => {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(countSchema(t)),
    defaultValues: { count: value ? String(value) : '' },
  });

  const handleSave = handleSubmit(({ count }) => onSave(count));

  return (
    <EntryDialog title={title} onSave={handleSave} onClose={onClose}>
      <FormTextField
        control={control}
        name="count"
        label={t('counter.count')}
        placeholder="0"
        isFigure
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => handleSave()}
        testID="count-input"
      />
    </EntryDialog>
  );
};

export default CountDialog;
