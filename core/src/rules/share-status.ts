import type { LedgerChange } from '../schemas/ledger';
import type { Session } from '../schemas/session';
import type { ShareFailure, Sharing } from '../schemas/sharing';

/** The failure code of a share whose timed retries are used up. */
export const UNREACHABLE = 'unreachable';

export type ShareStatus = 'private' | 'queued' | 'sent' | 'failed';

/** False where the server neither holds the session nor is to be told of it. */
export const isOnServerOrDue = (sharing: Sharing | undefined): sharing is Sharing =>
  sharing !== undefined &&
  (sharing.groupIds.length > 0 || sharing.sentStamp !== undefined || sharing.hasNewGroups === true);

export const isUnsent = ({ sharing, updatedAt }: Session): boolean =>
  isOnServerOrDue(sharing) && sharing.sentStamp !== updatedAt;

export const shareFailureOf = ({ sharing, updatedAt }: Session): ShareFailure | undefined =>
  sharing?.failure?.stamp === updatedAt ? sharing.failure : undefined;

export const shareStatus = (session: Session): ShareStatus => {
  if (!isOnServerOrDue(session.sharing) || session.isInProgress) return 'private';
  if (shareFailureOf(session)) return 'failed';
  return isUnsent(session) ? 'queued' : 'sent';
};

/** Puts a failed share back in the queue, less the refused groups that the player is out of. */
export const retryShare = (session: Session | undefined, joinedIds: string[]): LedgerChange => {
  const failure = session && shareFailureOf(session);
  if (!session?.sharing || !failure) return {};

  const groupIds = session.sharing.groupIds.filter(
    (id) => joinedIds.includes(id) || !failure.groupIds?.includes(id)
  );
  // One step and not the present time: a retry is no edit, and must not beat a friend's.
  const updatedAt = session.updatedAt + (isUnsent(session) ? 0 : 1);
  const sharing = { ...session.sharing, groupIds, failure: undefined };

  return { put: { sessions: [{ ...session, updatedAt, sharing }] } };
};
