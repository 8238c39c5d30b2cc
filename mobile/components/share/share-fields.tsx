import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import JointPlayField from '@/components/share/joint-play-field';
import { CheckRow } from '@/components/ui/check-row';
import { Field } from '@/components/ui/field';
import { Text } from '@/components/ui/text';

import type { ShareEditor } from '@/hooks/use-share-choice';

import type { SessionControl } from '@/forms/session-schema';

interface ShareFieldsProps {
  editor: ShareEditor;
  control: SessionControl;
  sessionId: string;
}

/** The editor's destination checklist and joint play. */
const ShareFields = ({ editor, ...form }: ShareFieldsProps): ReactElement | null => {
  const { t } = useTranslation();

  if (editor.lock) return <Text variant="note">{t(`group.destinations.${editor.lock}`)}</Text>;
  if (editor.groups.length === 0) return null;

  return (
    <>
      <Field label={t('group.destinations.title')}>
        {editor.groups.map((group) => (
          <CheckRow
            key={group.id}
            label={group.name}
            hint={group.isReadOnly ? t('group.readOnly') : undefined}
            value={editor.tickedIds.includes(group.id)}
            isDisabled={!editor.canTick(group)}
            onChange={(isTicked) => editor.tick(group.id, isTicked)}
            testID="share-group"
          />
        ))}
      </Field>
      {editor.tickedIds.length > 0 && <JointPlayField editor={editor} {...form} />}
    </>
  );
};

export default ShareFields;
