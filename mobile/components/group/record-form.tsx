import { nextStamp } from '@pachinko-ledger/core/rules/ledger';
import type { GroupSession } from '@pachinko-ledger/core/schemas/api/group-sessions';
import type { Play } from '@pachinko-ledger/core/schemas/session';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import SessionForm from '@/components/session/session-form';
import type { FormAction } from '@/components/session/use-session-actions';
import { Text } from '@/components/ui/text';

import { useAccount } from '@/hooks/use-account';
import { saveGroupRecord } from '@/hooks/use-group-records';

import { describeApiFailure } from '@/i18n/api-failure';

import { failureCode } from '@/lib/api-failure';
import { showToast } from '@/lib/toast';

/** Edits a record through a group. It needs the server, and keeps the form until that answers. */
const RecordForm = ({
  groupId,
  record,
}: {
  groupId: string;
  record: GroupSession;
}): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, clockOffsetMs } = useAccount();

  const { author, lastEditor } = record;

  const handleSave: FormAction<Play> = async (play) => {
    const updatedAt = nextStamp(record, Date.now() + clockOffsetMs);

    try {
      await saveGroupRecord(groupId, record.id, { play, updatedAt });
      showToast(t('common.saved'));
    } catch (error) {
      if (failureCode(error) !== 'stale_write') throw error;
      showToast(t('group.notice.conflict'), 'error');
    }
    return navigation.goBack;
  };

  return (
    <SessionForm
      title={t('group.record.title', { name: author.displayName })}
      play={record.play}
      cardHolder="author"
      onSave={handleSave}
      describeError={(error) => describeApiFailure(t, error)}
      renderExtra={() => (
        <>
          {author.id !== user?.id && (
            <Text variant="note">{t('group.record.editNote', { name: author.displayName })}</Text>
          )}
          {lastEditor && (
            <Text variant="note">{`${t('group.record.lastEditor')}: ${lastEditor.displayName}`}</Text>
          )}
        </>
      )}
    />
  );
};

export default RecordForm;
