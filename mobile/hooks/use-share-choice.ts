import { groupRights } from '@pachinko-ledger/core/rules/rights';
import { SERVER_LIMITS } from '@pachinko-ledger/core/rules/server-limits';
import {
  applyShareChoice,
  jointChoiceOf,
  jointWithin,
  tickedGroupIds,
  type JointChoice,
  type ShareChoice,
} from '@pachinko-ledger/core/rules/share-choice';
import { isOnServerOrDue } from '@pachinko-ledger/core/rules/share-status';
import type { GroupDetail } from '@pachinko-ledger/core/schemas/api/groups';
import type { Session } from '@pachinko-ledger/core/schemas/session';
import { useState } from 'react';

import { useAccount } from '@/hooks/use-account';
import { useLedgerState } from '@/hooks/use-ledger';

export interface ShareEditor {
  /** Why the destinations of a shared session cannot be changed. */
  lock?: 'otherAccount';
  /** Empty when there is nothing to choose. */
  groups: GroupDetail[];
  tickedIds: string[];
  joint: JointChoice | undefined;
  /** A read-only group takes no new share, but one that it holds can be unticked. */
  canTick: (group: GroupDetail) => boolean;
  tick: (groupId: string, isTicked: boolean) => void;
  chooseJoint: (joint: JointChoice | 'solo') => void;
  isDirty: boolean;
  hasTooFewParticipants: boolean;
  /** `isResumed`: it goes back to Count, and must not start out ticked when it is finished again. */
  fieldsFor: (present: Session, isResumed: boolean) => Partial<Session>;
}

/** After a machine move the outing goes on, and so does its joint play. */
const firstChoice = (session: Session | undefined, isFirstSave: boolean): ShareChoice => {
  const previous = useLedgerState.getState().ledger.sessions.get(session?.previousId ?? '');
  const id = isFirstSave && !session?.jointPlayId ? previous?.jointPlayId : undefined;

  return { ticks: {}, joint: id ? { id } : undefined };
};

/** The editor's destinations and joint play. A session's first save goes to every group. */
export const useShareChoice = (session: Session | undefined, isFirstSave: boolean): ShareEditor => {
  const { user, groups: joined } = useAccount();
  const [first] = useState(() => firstChoice(session, isFirstSave));
  const [choice, setChoice] = useState(first);

  const sharing = session?.sharing;
  const lock =
    isOnServerOrDue(sharing) && sharing.accountId !== user?.id ? 'otherAccount' : undefined;
  const groups = session && !lock ? joined : [];
  const writableIds = groups.filter((group) => groupRights(group).can('share')).map(({ id }) => id);
  const defaultIds = isFirstSave ? writableIds : [];
  const tickedIds = tickedGroupIds(sharing?.groupIds ?? defaultIds, choice);
  const joint = session && jointWithin(choice.joint ?? jointChoiceOf(session), tickedIds);

  return {
    lock,
    groups,
    tickedIds,
    joint,
    canTick: ({ id }) => writableIds.includes(id) || Boolean(sharing?.groupIds.includes(id)),
    tick: (groupId, isTicked) =>
      setChoice({ ...choice, ticks: { ...choice.ticks, [groupId]: isTicked } }),
    chooseJoint: (chosen) => setChoice({ ...choice, joint: chosen }),
    isDirty: choice !== first,
    hasTooFewParticipants:
      groups.length > 0 &&
      (joint?.participantIds?.length ?? Infinity) < SERVER_LIMITS.fewestParticipants,
    fieldsFor: (present, isResumed) => {
      if (!user || groups.length === 0) return {};
      const fields = applyShareChoice(present, user.id, defaultIds, choice);
      const noGroups = isResumed ? { accountId: user.id, groupIds: [] } : undefined;

      return { ...fields, sharing: fields.sharing ?? noGroups };
    },
  };
};
