// The queue is derived from the records, so nothing can be saved without being queued.
import type { ShareRequest } from '../schemas/api/shares';
import type { Ledger, LedgerChange } from '../schemas/ledger';
import { uuidSchema } from '../schemas/primitives';
import { playSchema, type Play, type Session } from '../schemas/session';
import type { Cursor, Sharing } from '../schemas/sharing';
import type { Store } from '../schemas/store';
import { isUnsent, shareFailureOf, UNREACHABLE } from './share-status';

export type SharedSession = Session & { sharing: Sharing };

export interface ShareQueue {
  removedSessionIds: string[];
  sessions: SharedSession[];
  removedStoreIds: string[];
  stores: Store[];
}

const PLAY_FIELDS = Object.keys(playSchema.shape) as (keyof Play)[];

/** What a group may see of a session, and nothing else. */
export const playOf = (session: Play): Play =>
  Object.fromEntries(PLAY_FIELDS.map((field) => [field, session[field]])) as Play;

export const cursorOf = (ledger: Ledger, accountId: string): Cursor =>
  ledger.cursors.get(accountId) ?? { id: accountId, position: 0 };

/** A refused version waits for Retry or an edit. One that could not get through stays queued. */
export const isQueued = (
  session: Session | undefined,
  accountId: string
): session is SharedSession =>
  session?.sharing?.accountId === accountId &&
  isUnsent(session) &&
  !session.isInProgress &&
  (shareFailureOf(session)?.code ?? UNREACHABLE) === UNREACHABLE;

const unsettled = new WeakMap<Ledger['sessions'], Session[]>();

/** The only step that reads every session, so it runs once for each version of the ledger. */
const unsettledIn = (sessions: Ledger['sessions']): Session[] => {
  const found = unsettled.get(sessions) ?? [];

  if (!unsettled.has(sessions)) {
    sessions.forEach((session) => {
      if (session.sharing && session.sharing.sentStamp !== session.updatedAt) found.push(session);
    });
    unsettled.set(sessions, found);
  }
  return found;
};

export const shareQueue = (ledger: Ledger, accountId: string): ShareQueue => {
  const stamps = cursorOf(ledger, accountId).storeStamps ?? {};
  const cursors = [...ledger.cursors.values()];
  const isOurs = ({ id }: Store): boolean =>
    id in stamps || !cursors.some(({ storeStamps }) => storeStamps && id in storeStamps);

  return {
    sessions: unsettledIn(ledger.sessions).filter((session) => isQueued(session, accountId)),
    removedSessionIds: [...ledger.removals.values()]
      .filter((removal) => removal.accountId === accountId)
      .map(({ id }) => id),
    removedStoreIds: Object.keys(stamps).filter((id) => !ledger.stores.has(id)),
    stores: [...ledger.stores.values()].filter(
      (store) =>
        store.isPrivate &&
        stamps[store.id] !== store.updatedAt &&
        isOurs(store) &&
        uuidSchema.safeParse(store.id).success
    ),
  };
};

export const shareRequestOf = (session: SharedSession): ShareRequest => {
  const { sharing, jointPlayId, createdAt, updatedAt } = session;
  const { groupIds, afterDeletion } = sharing;
  const keepsGroups = !sharing.hasNewGroups;

  return groupIds.length > 0
    ? {
        groupIds,
        keepsGroups,
        play: playOf(session),
        jointPlayId,
        afterDeletion,
        createdAt,
        updatedAt,
      }
    : { groupIds, createdAt, updatedAt };
};

/** Marks the versions in `sent` as failed, unless they have been edited since. */
export const failShares = (ledger: Ledger, sent: SharedSession[], code: string): LedgerChange => ({
  put: {
    sessions: sent.flatMap(({ id, updatedAt: stamp, sharing: { accountId } }) => {
      const local = ledger.sessions.get(id);
      const isSame = isQueued(local, accountId) && local.updatedAt === stamp;

      return isSame && shareFailureOf(local)?.code !== code
        ? [{ ...local, sharing: { ...local.sharing, failure: { code, stamp } } }]
        : [];
    }),
  },
});
