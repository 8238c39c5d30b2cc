import { groupRights } from '@pachinko-ledger/core/rules/rights';
import type {
  DaySessions,
  EditRequest,
  GroupSession,
} from '@pachinko-ledger/core/schemas/api/group-sessions';
import type { Group } from '@pachinko-ledger/core/schemas/api/groups';
import { isDeepStrictEqual } from 'node:util';

import { cutPage } from '../lib/paging';
import { orRefuse, Refusal } from '../lib/refusal';
import { findSession } from '../repositories/session-repository';
import { findSharedSessions, type SharedSessionRow } from '../repositories/share-repository';
import { lockUsers } from '../repositories/user-repository';
import { lockAsMember, requireMember, requireRight } from './access';
import { read, type Reading, type Storage, write } from './deps';
import { recordEdit } from './feed-service';
import { writeSession } from './record-writer';
import { settleStamp } from './stamps';

const PAGE_SIZE = 200;

/** One session in one group. */
export interface Placement {
  id: string;
  sessionId: string;
}

const toGroupSession = (row: SharedSessionRow, group: Group, callerId: string): GroupSession => ({
  ...row,
  ownId: row.author.id === callerId ? row.ownId : undefined,
  play: row.play!,
  jointPlayId: row.jointPlayId ?? undefined,
  lastEditor: row.lastEditor ?? undefined,
  canEdit: row.author.id === callerId || groupRights(group).can('editOthers'),
});

const describeSession = async (
  { db }: Reading,
  callerId: string,
  group: Group,
  sessionId: string
): Promise<GroupSession> => {
  const [row] = await findSharedSessions(db, group.id, { sessionId });

  return toGroupSession(orRefuse(row, 'session_not_found'), group, callerId);
};

export const listDaySessions = (
  storage: Storage,
  callerId: string,
  groupId: string,
  { date, offset }: { date: string; offset: number }
): Promise<DaySessions> =>
  read(storage, async (reading) => {
    const group = await requireMember(reading, callerId, groupId);
    const range = { offset, limit: PAGE_SIZE + 1 };
    const rows = await findSharedSessions(reading.db, groupId, { date }, range);
    const { page, hasMore } = cutPage(rows, PAGE_SIZE);

    return {
      sessions: page.map((row) => toGroupSession(row, group, callerId)),
      nextOffset: hasMore ? offset + PAGE_SIZE : undefined,
    };
  });

export const getGroupSession = (
  storage: Storage,
  callerId: string,
  { id, sessionId }: Placement
): Promise<GroupSession> =>
  read(storage, async (reading) =>
    describeSession(reading, callerId, await requireMember(reading, callerId, id), sessionId)
  );

export const editGroupSession = (
  storage: Storage,
  callerId: string,
  { id: groupId, sessionId }: Placement,
  request: EditRequest
): Promise<GroupSession> =>
  write(storage, async (writing) => {
    const { db, now } = writing;
    const group = await lockAsMember(writing, callerId, groupId, 'share');
    const authorId = (await describeSession(writing, callerId, group, sessionId)).author.id;
    const isOwn = authorId === callerId;
    if (!isOwn) requireRight(group, 'editOthers');

    // The author may have changed or withdrawn it before their lock was taken.
    const [author] = await lockUsers(db, [authorId]);
    const stored = await findSession(db, sessionId);
    if (!author || !stored?.play || !stored.groupIds.includes(groupId)) {
      throw new Refusal('session_not_found');
    }

    if (!isDeepStrictEqual(stored.play, request.play)) {
      const stamped = settleStamp(stored, callerId, request, now);
      if (stamped.updatedAt <= stored.updatedAt) {
        const copy = await describeSession(writing, callerId, group, sessionId);
        throw new Refusal('stale_write', { copy });
      }

      await writeSession(writing, author, stored, {
        ...stored,
        ...stamped,
        play: request.play,
        lastEditorId: isOwn ? null : callerId,
        lastEditGroupId: groupId,
      });
      if (!isOwn) {
        const { ownId } = stored;
        const edit = { authorId, sessionId, ownId, editorId: callerId, groupName: group.name };
        await recordEdit(writing, edit, stored.play, request.play);
      }
    }

    return describeSession(writing, callerId, group, sessionId);
  });
