import type { GroupSession } from '@pachinko-ledger/core/schemas/api/group-sessions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import MissingGroup from '@/components/group/missing-group';
import QueryGate from '@/components/group/query-gate';
import RecordForm from '@/components/group/record-form';
import RecordView from '@/components/group/record-view';
import { Screen } from '@/components/ui/screen';

import { useGroupRecord } from '@/hooks/use-group-records';
import { useJoinedGroup } from '@/hooks/use-groups';

import type { StackProps } from '@/navigation/routes';

const GroupRecordScreen = ({ route }: StackProps<'GroupRecord'>): ReactElement => {
  const { t } = useTranslation();
  const { groupId, sessionId } = route.params;
  const group = useJoinedGroup(groupId);
  const record = useGroupRecord(group?.id, sessionId);
  // The form stays on the copy that it opened with, whatever happens to the record meanwhile.
  const [edited, setEdited] = useState<GroupSession>();

  if (!edited && record.data?.canEdit) setEdited(record.data);
  if (edited) return <RecordForm groupId={groupId} record={edited} />;
  if (!group) return <MissingGroup />;

  const name = record.data?.author.displayName;
  const why = t(group.isReadOnly ? 'group.readOnlyWhy' : 'group.record.readOnly');

  return (
    <Screen title={name ? t('group.record.title', { name }) : group.name} leave="back">
      <QueryGate query={record}>{(shown) => <RecordView record={shown} why={why} />}</QueryGate>
    </Screen>
  );
};

export default GroupRecordScreen;
