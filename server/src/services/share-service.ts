import { groupRights } from '@pachinko-ledger/core/rules/rights';
import type {
  OwnCopy,
  ShareRefusal,
  ShareReply,
  ShareRequest,
} from '@pachinko-ledger/core/schemas/api/shares';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { Refusal } from '../lib/refusal';
import { deleteFeedEntriesOf } from '../repositories/feed-repository';
import { lockGroups } from '../repositories/group-repository';
import { findOwnSession, type StoredSession } from '../repositories/session-repository';
import { loadAccess, lockCaller } from './access';
import { type Storage, write, type Writing } from './deps';
import { writeSession } from './record-writer';
import { NEVER_STAMPED, settleStamp } from './stamps';

const NO_EDITOR = { lastEditorId: null, lastEditorName: null, lastEditGroupId: null };

const blankSession = (id: string, ownId: string, authorId: string): StoredSession => ({
  id,
  ownId,
  authorId,
  play: null,
  isDeleted: false,
  groupIds: [],
  jointPlayId: null,
  createdAt: 0,
  sentAt: 0,
  destinationsAt: 0,
  position: 0,
  ...NEVER_STAMPED,
  ...NO_EDITOR,
});

/** `current` is a blank session while nothing is stored. */
const loadOwnSession = async (
  { db }: Writing,
  authorId: string,
  ownId: string
): Promise<{ stored: StoredSession | undefined; current: StoredSession }> => {
  const { stored, isIdTaken } = await findOwnSession(db, authorId, ownId);

  return {
    stored,
    current: stored ?? blankSession(isIdTaken ? randomUUID() : ownId, ownId, authorId),
  };
};

export const toOwnCopy = (session: StoredSession): OwnCopy => {
  const { ownId: id, play, groupIds, createdAt, updatedAt, lastEditorId, lastEditorName } = session;
  if (session.isDeleted) return { state: 'deleted', id, deletion: session.position };
  if (!play) return { state: 'unshared', id, updatedAt };

  return {
    state: 'shared',
    id,
    play,
    groupIds,
    jointPlayId: session.jointPlayId ?? undefined,
    createdAt,
    updatedAt,
    lastEditor:
      lastEditorId && lastEditorName
        ? { id: lastEditorId, displayName: lastEditorName }
        : undefined,
  };
};

/** Only additions are judged: a session stays editable in a group that has turned read-only. */
const refuseAdditions = async (
  writing: Writing,
  { authorId, groupIds }: StoredSession,
  wantedIds: string[]
): Promise<ShareRefusal[]> => {
  const addedIds = wantedIds.filter((id) => !groupIds.includes(id));
  if (addedIds.length === 0) return [];

  const { groups } = await loadAccess(writing, authorId);
  return addedIds.flatMap((groupId): ShareRefusal[] => {
    const group = groups.find(({ id }) => id === groupId);
    if (!group) return [{ groupId, code: 'group_not_found' }];

    return groupRights(group).can('share') ? [] : [{ groupId, code: 'group_read_only' }];
  });
};

/** What is recorded after the author's request: the later play, and nothing when in no group. */
const recordedAfter = (
  current: StoredSession,
  { play }: ShareRequest,
  stamp: number,
  isShared: boolean
): Partial<StoredSession> => {
  if (!isShared) return { play: null, ...NO_EDITOR };

  const isKept =
    current.play && (!play || stamp <= current.updatedAt || isDeepStrictEqual(current.play, play));
  return isKept ? {} : { play, ...NO_EDITOR };
};

const applyShare = async (
  writing: Writing,
  callerId: string,
  id: string,
  request: ShareRequest
): Promise<ShareReply & { isStale: boolean }> => {
  await lockGroups(writing.db, request.groupIds, 'share');
  const author = await lockCaller(writing, callerId);
  const { stored, current } = await loadOwnSession(writing, callerId, id);
  const isSharedAgain = request.afterDeletion === current.position && request.groupIds.length > 0;

  // A resend is known by its version, as its destinations may have followed the server's since.
  const version = { updatedAt: request.updatedAt, play: request.play };
  const { updatedAt: stamp, cappedStamps } = settleStamp(current, callerId, version, writing.now);
  const isLatest = stamp >= current.sentAt;
  // A choice of groups holds against the author's later edit, unless that edit is no longer held.
  const setsGroups =
    (!stored || !request.keepsGroups) &&
    stamp >= (current.play ? current.destinationsAt : current.sentAt);
  if ((current.isDeleted && !isSharedAgain) || (!isLatest && !setsGroups)) {
    return { copy: toOwnCopy(current), refusals: [], isStale: true };
  }

  const wantedIds = setsGroups ? request.groupIds : current.groupIds;
  const refusals = await refuseAdditions(writing, current, wantedIds);
  const groupIds = wantedIds
    .filter((wantedId) => !refusals.some(({ groupId }) => groupId === wantedId))
    .sort();
  const next: StoredSession = {
    ...current,
    ...recordedAfter(current, request, stamp, groupIds.length > 0),
    isDeleted: false,
    groupIds,
    jointPlayId: isLatest ? (request.jointPlayId ?? null) : current.jointPlayId,
    createdAt: request.createdAt,
    updatedAt: Math.max(stamp, current.updatedAt),
    sentAt: Math.max(stamp, current.sentAt),
    destinationsAt: setsGroups ? stamp : current.destinationsAt,
    cappedStamps,
  };

  // A session that every group refused leaves no trace.
  const isAllRefused = !stored && refusals.length > 0 && groupIds.length === 0;
  if (!isAllRefused && !isDeepStrictEqual(next, current)) {
    await writeSession(writing, author, stored, next);
  }

  const isStale = next.play !== null && !isDeepStrictEqual(next.play, request.play);
  return { copy: toOwnCopy(next), refusals, isStale };
};

export const shareSession = async (
  storage: Storage,
  callerId: string,
  id: string,
  request: ShareRequest
): Promise<ShareReply> => {
  // The destinations of a stale request still count, so it is refused after the commit.
  const { isStale, ...reply } = await write(storage, (writing) =>
    applyShare(writing, callerId, id, request)
  );

  if (isStale) throw new Refusal('stale_write', reply);
  return reply;
};

/** Leaves a mark even for a session that was never shared, as its share may still be on its way. */
export const deleteSession = (storage: Storage, callerId: string, id: string): Promise<void> =>
  write(storage, async (writing) => {
    const author = await lockCaller(writing, callerId);
    const { stored, current } = await loadOwnSession(writing, callerId, id);
    if (current.isDeleted) return;

    await writeSession(writing, author, stored, {
      ...blankSession(current.id, id, callerId),
      cappedStamps: current.cappedStamps,
      isDeleted: true,
    });
    await deleteFeedEntriesOf(writing.db, current.id);
  });
