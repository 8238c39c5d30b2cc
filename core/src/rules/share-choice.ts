import type { Session } from '../schemas/session';
import type { Sharing } from '../schemas/sharing';
import { isOnServerOrDue } from './share-status';

/** A session's sharing once the player has ticked `groupIds`. */
export const shareTo = (
  sharing: Sharing | undefined,
  accountId: string,
  groupIds: string[]
): Sharing | undefined => {
  const before = sharing?.groupIds ?? [];
  const isSame = before.length === groupIds.length && before.every((id) => groupIds.includes(id));

  return isSame ? sharing : { ...sharing, accountId, groupIds, hasNewGroups: true };
};

/** Attaching to a joint play, or with `participantIds`, starting or changing it. */
export interface JointChoice {
  id: string;
  groupId?: string;
  participantIds?: string[];
}

/** Only what the player changed in the editor, so that the rest follows the session as it is now. */
export interface ShareChoice {
  ticks: Readonly<Record<string, boolean>>;
  joint?: JointChoice | 'solo';
}

export const tickedGroupIds = (startIds: string[], { ticks }: ShareChoice): string[] =>
  [...new Set([...startIds, ...Object.keys(ticks)])].filter((id) => ticks[id] ?? true);

export const jointChoiceOf = ({ jointPlayId: id, sharing }: Session): JointChoice | 'solo' =>
  id ? { id, ...sharing?.jointStart } : 'solo';

/** A joint play counts in its own group only, so unticking that group makes the session solo. */
export const jointWithin = (
  joint: JointChoice | 'solo',
  groupIds: string[]
): JointChoice | undefined =>
  joint !== 'solo' && (!joint.groupId || groupIds.includes(joint.groupId)) ? joint : undefined;

/** `defaultIds` are the destinations of a session that has had none chosen yet. */
export const applyShareChoice = (
  session: Session,
  accountId: string,
  defaultIds: string[],
  choice: ShareChoice
): Pick<Session, 'sharing' | 'jointPlayId'> => {
  const groupIds = tickedGroupIds(session.sharing?.groupIds ?? defaultIds, choice);
  const { id, groupId, participantIds } =
    jointWithin(choice.joint ?? jointChoiceOf(session), groupIds) ?? {};
  const sharing = shareTo(session.sharing, accountId, groupIds);
  const jointStart = groupId && participantIds ? { groupId, participantIds } : undefined;

  if (isOnServerOrDue(sharing)) return { jointPlayId: id, sharing: { ...sharing, jointStart } };
  return { jointPlayId: id, sharing: session.sharing?.afterDeletion ? session.sharing : undefined };
};
