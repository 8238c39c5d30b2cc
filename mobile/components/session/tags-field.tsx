import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';

import { useRecentTags } from '@/hooks/use-recent-tags';

import { tagsWithDraft, type SessionControl } from '@/forms/session-schema';

const TagsField = ({ control }: { control: SessionControl }): ReactElement => {
  const { t } = useTranslation();
  const recent = useRecentTags();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'tags' });

  const { chosen, draft } = value;
  const offered = [...new Set([...recent, ...chosen])];

  const handleToggle = (tag: string): void =>
    onChange({
      draft,
      chosen: chosen.includes(tag) ? chosen.filter((other) => other !== tag) : [...chosen, tag],
    });

  const handleAdd = (): void => onChange({ chosen: tagsWithDraft(value), draft: '' });

  return (
    <Field label={t('editor.tags')} error={fieldState.error?.message}>
      {offered.length > 0 && (
        <View className="flex-row flex-wrap gap-2 pb-1">
          {offered.map((tag) => (
            <Chip
              key={tag}
              role="checkbox"
              label={tag}
              isSelected={chosen.includes(tag)}
              onPress={() => handleToggle(tag)}
              testID="tag"
            />
          ))}
        </View>
      )}
      <View className="flex-row items-center gap-2">
        <TextField
          value={draft}
          onChangeText={(text) => onChange({ chosen, draft: text })}
          onSubmitEditing={handleAdd}
          submitBehavior="submit"
          placeholder={t('editor.newTag')}
          className="flex-1"
          testID="new-tag"
        />
        <IconButton icon="add" label={t('common.add')} onPress={handleAdd} testID="add-tag" />
      </View>
    </Field>
  );
};

export default TagsField;
