import { SERVER_LIMITS } from '@pachinko-ledger/core/rules/server-limits';
import type { Member } from '@pachinko-ledger/core/schemas/api/groups';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckRow } from '@/components/ui/check-row';
import { Field } from '@/components/ui/field';

import { useAccountId } from '@/hooks/use-account';

interface ParticipantListProps {
  members: Member[];
  value: string[];
  onChange: (participantIds: string[]) => void;
  error?: string;
}

const ParticipantList = ({
  members,
  value,
  onChange,
  error,
}: ParticipantListProps): ReactElement => {
  const { t } = useTranslation();
  const accountId = useAccountId();

  // Someone who has left the group cannot be unticked, so any change drops them.
  const presentIds = value.filter((id) => members.some((member) => member.id === id));
  const isFull = presentIds.length >= SERVER_LIMITS.participants;

  return (
    <Field
      label={t('group.joint.participants')}
      hint={t('group.joint.participantsHint')}
      error={error}>
      {members.map(({ id, displayName: name }) => {
        const place = presentIds.indexOf(id) + 1;

        return (
          <CheckRow
            key={id}
            label={id === accountId ? t('group.you', { name }) : name}
            hint={place > 0 ? t('group.joint.place', { place }) : undefined}
            value={place > 0}
            isDisabled={id === accountId || (isFull && place === 0)}
            onChange={(isTicked) =>
              onChange(isTicked ? [...presentIds, id] : presentIds.filter((other) => other !== id))
            }
            testID="joint-participant"
          />
        );
      })}
    </Field>
  );
};

export default ParticipantList;
