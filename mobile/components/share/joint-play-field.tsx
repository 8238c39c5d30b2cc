import { groupRights } from '@pachinko-ledger/core/rules/rights';
import type { JointChoice } from '@pachinko-ledger/core/rules/share-choice';
import type { JointPlay } from '@pachinko-ledger/core/schemas/api/joint-plays';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import LiveSplit from '@/components/share/live-split';
import ParticipantList from '@/components/share/participant-list';
import { Button } from '@/components/ui/button';
import { Choice } from '@/components/ui/choice';

import { useAccountId } from '@/hooks/use-account';
import { useJointPlay, useRecentJointPlays } from '@/hooks/use-group-records';
import type { ShareEditor } from '@/hooks/use-share-choice';

import type { SessionControl } from '@/forms/session-schema';

import { describeApiFailure } from '@/i18n/api-failure';
import { useFormats } from '@/i18n/formats';

import { newId } from '@/lib/ids';

interface JointPlayFieldProps {
  editor: ShareEditor;
  control: SessionControl;
  sessionId: string;
}

/** Saving this sends the joint play anew, with the session's date and the participants ticked. */
const sentAgain = ({ id, groupId, participants }: JointPlay): JointChoice => ({
  id,
  groupId,
  participantIds: participants.map((person) => person.id),
});

/** Solo, a joint play that names the player, or a new one. */
const JointPlayField = ({
  editor,
  control,
  sessionId,
}: JointPlayFieldProps): ReactElement | null => {
  const { t } = useTranslation();
  const formats = useFormats();
  const accountId = useAccountId() ?? '';
  const { joint, tickedIds, chooseJoint } = editor;
  const [opened] = useState(joint);
  const [startId] = useState(newId);
  // Stays on offer when the date changes, since the session stays attached to it.
  const [picked, setPicked] = useState<JointPlay>();
  const date = useWatch({ control, name: 'date' });
  const [openedDate] = useState(date);
  const recent = useRecentJointPlays(date);
  const attached = useJointPlay(opened?.participantIds ? undefined : opened?.id);

  const known = new Map(
    [picked, ...(recent.data ?? []), attached.data]
      .filter((jointPlay) => jointPlay !== undefined)
      .filter(({ groupId }) => tickedIds.includes(groupId))
      .map((jointPlay) => [jointPlay.id, jointPlay])
  );
  const hosts = editor.groups.filter(
    (group) =>
      tickedIds.includes(group.id) &&
      group.members.length > 1 &&
      groupRights(group).can('startJointPlay')
  );
  const chosen = known.get(joint?.id ?? '');
  const host = editor.groups.find(({ id }) => id === joint?.groupId);

  const describe = ({ date: day, participants }: JointPlay): string => {
    const others = participants.filter(({ id }) => id !== accountId);
    const names = others.map(({ displayName }) => displayName).join(t('group.joint.and'));
    const label = t('group.joint.with', { names });

    return day === date ? label : `${formats.shortDate(day)} ${label}`;
  };

  const options = [
    { value: 'solo', label: t('group.joint.solo') },
    ...Array.from(known.values(), (one) => ({ value: one.id, label: describe(one) })),
    ...(opened && !known.has(opened.id)
      ? [{ value: opened.id, label: t('group.joint.present') }]
      : []),
    ...(hosts.length > 0 ? [{ value: 'start', label: t('group.joint.start') }] : []),
  ];
  const failure = joint?.id === opened?.id && attached.error;

  const startIn = (groupId: string | undefined): void =>
    chooseJoint({ id: startId, groupId, participantIds: [accountId] });

  const handleChoose = (value: string): void => {
    setPicked(known.get(value));
    if (value === 'solo') chooseJoint(value);
    else if (value === 'start') startIn(hosts[0]?.id);
    else if (value === opened?.id) chooseJoint(opened);
    else chooseJoint({ id: value, groupId: known.get(value)?.groupId });
  };

  // A joint play that this session alone started moves with it when its date is corrected.
  const isLeftBehind =
    chosen?.starterId === accountId &&
    !joint?.participantIds &&
    chosen.date === openedDate &&
    date !== openedDate &&
    chosen.participants.find(({ id }) => id === accountId)?.sessionIds.join() === sessionId;

  useEffect(() => {
    if (isLeftBehind) chooseJoint(sentAgain(chosen));
  }, [isLeftBehind, chosen, chooseJoint]);

  if (options.length === 1) return null;
  return (
    <>
      <Choice
        label={t('group.joint.title')}
        hint={
          failure
            ? describeApiFailure(t, failure)
            : recent.isError
              ? t('group.joint.offline')
              : undefined
        }
        options={options}
        value={joint?.id === startId ? 'start' : (joint?.id ?? 'solo')}
        onChange={handleChoose}
        testID="joint"
      />
      {joint?.id === startId && hosts.length > 1 && (
        <Choice
          label={t('group.joint.group')}
          options={hosts.map(({ id, name }) => ({ value: id, label: name }))}
          value={joint.groupId}
          onChange={startIn}
        />
      )}
      {joint?.participantIds && host && (
        <ParticipantList
          members={host.members}
          value={joint.participantIds}
          onChange={(participantIds) => chooseJoint({ ...joint, participantIds })}
          error={editor.hasTooFewParticipants ? t('group.joint.tooFew') : undefined}
        />
      )}
      {chosen && !joint?.participantIds && (
        <>
          <LiveSplit key={chosen.id} jointPlay={chosen} control={control} sessionId={sessionId} />
          {chosen.starterId === accountId && (
            <Button
              variant="plain"
              size="small"
              label={t('group.joint.change')}
              onPress={() => chooseJoint(sentAgain(chosen))}
              testID="change-participants"
            />
          )}
        </>
      )}
    </>
  );
};

export default JointPlayField;
