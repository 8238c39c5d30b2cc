import { balanceYen } from '@pachinko-ledger/core/rules/balance';
import { LIMITS } from '@pachinko-ledger/core/rules/limits';

import { Refusal } from '../lib/refusal';
import { sessionChanged } from '../realtime/notices';
import {
  insertSession,
  type StoredSession,
  updateSession,
} from '../repositories/session-repository';
import { deleteShares, upsertShare } from '../repositories/share-repository';
import { type LockedUser, saveCounters } from '../repositories/user-repository';
import type { Writing } from './deps';

/** A full ledger, and as many again for private stores and for marks of what was deleted. */
const RECORDS_PER_ACCOUNT = 2 * LIMITS.sessions;

/** The owner's lock is held until the commit, so positions become visible in their order. */
export const takePosition = async (
  { db }: Writing,
  owner: LockedUser,
  isNewRecord: boolean
): Promise<number> => {
  const position = owner.position + 1;
  const recordCount = owner.recordCount + Number(isNewRecord);
  if (recordCount > RECORDS_PER_ACCOUNT) throw new Refusal('storage_full');

  await saveCounters(db, { id: owner.id, position, recordCount });
  return position;
};

/** Stores a session with its shares, and tells its author and every group that it is or was in. */
export const writeSession = async (
  writing: Writing,
  author: LockedUser,
  stored: StoredSession | undefined,
  next: StoredSession
): Promise<void> => {
  const { db } = writing;
  const { id: sessionId, play, groupIds } = next;

  const position = await takePosition(writing, author, !stored);
  await (stored ? updateSession : insertSession)(db, { ...next, position });

  const dropped = stored?.groupIds.filter((groupId) => !groupIds.includes(groupId)) ?? [];
  if (dropped.length > 0) await deleteShares(db, sessionId, dropped);

  if (play) {
    const share = { sessionId, authorId: author.id, date: play.date, balanceYen: balanceYen(play) };
    for (const groupId of groupIds) await upsertShare(db, { ...share, groupId });
  }

  writing.announce(...sessionChanged(next, [...groupIds, ...dropped]));
};
