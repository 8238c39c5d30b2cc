import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';

import { confirmDiscard } from '@/hooks/use-leave-guard';

interface PrivatePlaceFrameProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  onSave: (values: Values) => Promise<void>;
  onBack: () => void;
  children: ReactNode;
}

/** Takes the search's place inside its overlay, so that saving closes one modal and not two. */
const PrivatePlaceFrame = <Values extends FieldValues>({
  title,
  form,
  onSave,
  onBack,
  children,
}: PrivatePlaceFrameProps<Values>): ReactElement => {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });

  const handleBack = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscard())) onBack();
  };

  return (
    <Screen
      title={title}
      leave="back"
      onLeave={handleBack}
      footer={
        <Button
          label={t('common.save')}
          isBusy={isSubmitting}
          onPress={form.handleSubmit(onSave)}
          testID="place-save"
        />
      }>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
};

export default PrivatePlaceFrame;
