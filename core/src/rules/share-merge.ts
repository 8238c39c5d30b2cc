// How the server's copies of the player's own sessions enter the ledger. None is ever refused.
import type { OwnCopy, SharedCopy, ShareReply } from '../schemas/api/shares';
import type { Ledger, LedgerChange } from '../schemas/ledger';
import type { Play, Session } from '../schemas/session';
import type { ShareFailure, Sharing } from '../schemas/sharing';
import { cutBrokenLinks } from './session-links';
import { isQueued, playOf, type SharedSession } from './share-queue';
import { isOnServerOrDue, isUnsent, shareFailureOf } from './share-status';

/** What the server did not take of a session that it otherwise holds. */
type Leftover = Pick<Sharing, 'jointStart'> & { failure?: Omit<ShareFailure, 'stamp'> };

const withSortedKeys = (_key: string, value: unknown): unknown =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

const isSameData = (a: unknown, b: unknown): boolean =>
  JSON.stringify(a, withSortedKeys) === JSON.stringify(b, withSortedKeys);

const isSamePlay = (a: Play, b: Play): boolean => isSameData(playOf(a), playOf(b));

/** Whether `copy` is what sending `session` asked for. */
export const agreesWith = (session: SharedSession, copy: OwnCopy): boolean => {
  const wantedIds = [...session.sharing.groupIds].sort();

  return copy.state === 'shared'
    ? isSamePlay(session, copy.play) && isSameData(wantedIds, [...copy.groupIds].sort())
    : wantedIds.length === 0;
};

const sentSharing = (
  accountId: string,
  stamp: number,
  heldGroupIds: string[],
  { failure, jointStart }: Leftover
): Sharing | undefined => {
  const refused = (failure?.groupIds ?? []).filter((id) => !heldGroupIds.includes(id));
  const groupIds = [...heldGroupIds, ...refused];
  if (groupIds.length === 0) return undefined;

  const sharing = { accountId, groupIds, sentStamp: stamp };

  if (!failure || (refused.length === 0 && !jointStart)) return sharing;
  return {
    ...sharing,
    jointStart,
    hasNewGroups: refused.length > 0 || undefined,
    failure: { code: failure.code, stamp, groupIds: refused },
  };
};

const withShared = (
  local: Session | undefined,
  copy: SharedCopy,
  accountId: string,
  leftover: Leftover
): Session => ({
  id: copy.id,
  ...copy.play,
  createdAt: local?.createdAt ?? copy.createdAt,
  updatedAt: copy.updatedAt,
  previousId: local?.previousId,
  nextId: local?.nextId,
  // An older tap log must never be replayed over someone's edit.
  logId: local && isSamePlay(local, copy.play) ? local.logId : undefined,
  isOutsideStored: local ? local.isOutsideStored : true,
  jointPlayId: copy.jointPlayId,
  sharing: sentSharing(accountId, copy.updatedAt, copy.groupIds, leftover),
});

const withdrawn = (local: Session, accountId: string, afterDeletion: number): Session => ({
  ...local,
  sharing: { accountId, groupIds: [], afterDeletion },
});

/** Losing a share never deletes the session. */
const withCopy = (local: SharedSession, copy: OwnCopy, leftover: Leftover): Session => {
  const { accountId } = local.sharing;

  if (copy.state === 'shared') return withShared(local, copy, accountId, leftover);
  if (copy.state === 'deleted') return withdrawn(local, accountId, copy.deletion);
  const { updatedAt } = copy;

  return { ...local, updatedAt, sharing: sentSharing(accountId, updatedAt, [], leftover) };
};

/**
 * Takes in the answer to `sent`, unless the session has been edited or deleted since.
 * `jointRefusal` is why its joint play was not started.
 */
export const acknowledgeShare = (
  ledger: Ledger,
  sent: SharedSession,
  { copy, refusals }: ShareReply,
  jointRefusal?: string
): LedgerChange => {
  const local = ledger.sessions.get(sent.id);
  if (!isQueued(local, sent.sharing.accountId) || local.updatedAt !== sent.updatedAt) return {};

  const code = refusals[0]?.code ?? jointRefusal;
  const session = withCopy(local, copy, {
    failure: code ? { code, groupIds: refusals.map(({ groupId }) => groupId) } : undefined,
    jointStart: jointRefusal ? local.sharing.jointStart : undefined,
  });

  return { put: { sessions: cutBrokenLinks(ledger.sessions, session) } };
};

/** An import is stamped when it is read, though the file may be older than every edit since. */
const isUneditedImport = ({ isOutsideStored, createdAt, updatedAt }: Session): boolean =>
  isOutsideStored === true && createdAt === updatedAt;

/** For a session that this phone holds as private, or not at all. */
const afterPullOfUnknown = (
  local: Session | undefined,
  copy: OwnCopy,
  accountId: string
): Session | undefined => {
  if (copy.state === 'unshared') return local;
  if (copy.state === 'deleted') return local && withdrawn(local, accountId, copy.deletion);
  if (!local || local.updatedAt <= copy.updatedAt || isUneditedImport(local)) {
    return withShared(local, copy, accountId, {});
  }

  // Edited while this phone did not know that it is shared. A CSV holds no counts.
  return {
    ...local,
    tally: local.tally ?? copy.play.tally,
    jointPlayId: copy.jointPlayId,
    sharing: { accountId, groupIds: copy.groupIds },
  };
};

/** The session as a pulled copy leaves it: `local` itself for no change, undefined for none. */
const afterPull = (
  local: Session | undefined,
  copy: OwnCopy,
  accountId: string,
  wasDeletedHere: boolean
): Session | undefined => {
  if (!local || !isOnServerOrDue(local.sharing)) return afterPullOfUnknown(local, copy, accountId);
  const { sharing } = local;

  if (sharing.accountId !== accountId) return local;
  // An unsent edit is settled by the answer to it, but must not undo an untick made elsewhere.
  if (isUnsent(local)) {
    const groupIds = copy.state === 'shared' ? copy.groupIds : [];

    return sharing.hasNewGroups ? local : { ...local, sharing: { ...sharing, groupIds } };
  }
  // A session that is back after its deletion was restored on purpose.
  if (copy.state === 'deleted' && !wasDeletedHere) return undefined;

  return withCopy({ ...local, sharing }, copy, {
    failure: shareFailureOf(local),
    jointStart: sharing.jointStart,
  });
};

/** `deletedHere` holds the ids whose deletion has already taken effect on this phone. */
export const mergePulledSessions = (
  ledger: Ledger,
  accountId: string,
  copies: OwnCopy[],
  deletedHere: ReadonlySet<string>
): { put: Session[]; remove: string[] } => {
  // Laid over the ledger, so that a page costs the same however many sessions there are.
  const changed = new Map<string, Session | undefined>();
  const find = (id = ''): Session | undefined =>
    (changed.has(id) ? changed : ledger.sessions).get(id);
  const write = (session: Session): void => void changed.set(session.id, session);

  for (const copy of copies) {
    if (ledger.removals.get(copy.id)?.accountId === accountId) continue;
    const local = find(copy.id);
    const merged = afterPull(local, copy, accountId, deletedHere.has(copy.id));
    if (isSameData(merged, local)) continue;

    const [previous, next] = [find(local?.previousId), find(local?.nextId)];

    if (merged) {
      const neighbours = [previous, next].flatMap((one) => (one ? [[one.id, one] as const] : []));

      cutBrokenLinks(new Map(neighbours), merged).forEach(write);
    } else {
      if (previous) write({ ...previous, nextId: undefined });
      if (next) write({ ...next, previousId: undefined });
      changed.set(copy.id, undefined);
    }
  }
  return {
    put: [...changed.values()].filter((session) => session !== undefined),
    remove: [...changed.keys()].filter((id) => !changed.get(id)),
  };
};
