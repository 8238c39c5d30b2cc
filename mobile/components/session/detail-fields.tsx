import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import CarriedFields from '@/components/session/carried-fields';
import TagsField from '@/components/session/tags-field';
import { Fold } from '@/components/ui/fold';
import { FormTextField } from '@/components/ui/form-text-field';

import type { SessionControl } from '@/forms/session-schema';

const TYPED = ['returnYen', 'startTime', 'endTime', 'games', 'cabinet', 'note'] as const;
const CARRIED = ['carriedIn', 'carriedOut'] as const;

interface DetailFieldsProps {
  control: SessionControl;
  /** False where the carried units already show beside the amounts. */
  hasCarried: boolean;
  isCounting: boolean;
}

const DetailFields = ({ control, hasCarried, isCounting }: DetailFieldsProps): ReactElement => {
  const { t } = useTranslation();
  const { gameType } = useWatch({ control, name: 'corner' });
  const { errors, defaultValues } = useFormState({ control });

  const isFilled =
    TYPED.some((name) => defaultValues?.[name]) || Boolean(defaultValues?.tags?.chosen?.length);
  const hasError = [...TYPED, 'tags' as const, ...(hasCarried ? CARRIED : [])].some(
    (name) => errors[name]
  );

  return (
    <Fold title={t('editor.more')} isWanted={isFilled} hasError={hasError} testID="fold-more">
      <FormTextField
        isFigure
        control={control}
        name="returnYen"
        label={t('editor.returnYen')}
        hint={t('editor.returnHint')}
        unit={t('editor.yenUnit')}
        testID="return-yen"
      />
      {hasCarried && <CarriedFields control={control} />}
      <View className="flex-row gap-2">
        <FormTextField
          isFigure
          control={control}
          name="startTime"
          label={t('editor.startTime')}
          placeholder="--:--"
          className="flex-1"
          testID="start-time"
        />
        <FormTextField
          isFigure
          control={control}
          name="endTime"
          label={t('editor.endTime')}
          placeholder="--:--"
          className="flex-1"
          testID="end-time"
        />
      </View>
      <View className="flex-row gap-2">
        <FormTextField
          isFigure
          control={control}
          name="games"
          label={t(`editor.games.${gameType}`)}
          readOnly={isCounting}
          hint={isCounting ? t('editor.gamesCounted') : undefined}
          className="flex-1"
          testID="games"
        />
        <FormTextField
          isFigure
          control={control}
          name="cabinet"
          label={t('editor.cabinet')}
          className="flex-1"
          testID="cabinet"
        />
      </View>
      <TagsField control={control} />
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('editor.note')}
        testID="note"
      />
    </Fold>
  );
};

export default DetailFields;
