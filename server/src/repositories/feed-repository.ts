import type { User } from '@pachinko-ledger/core/schemas/api/common';
import { and, desc, eq, lt } from 'drizzle-orm';

import type { Db } from '../lib/database';
import { users } from './tables/accounts';
import { feedEntries, sessions } from './tables/records';
import { USER_FIELDS } from './user-repository';

export const insertFeedEntry = async (
  tx: Db,
  entry: typeof feedEntries.$inferInsert
): Promise<void> => {
  await tx.insert(feedEntries).values(entry);
};

export const deleteFeedEntriesOf = async (tx: Db, sessionId: string): Promise<void> => {
  await tx.delete(feedEntries).where(eq(feedEntries.sessionId, sessionId));
};

export const findFeedEntries = (
  db: Db,
  authorId: string,
  before: number | undefined,
  limit: number
): Promise<{ entry: typeof feedEntries.$inferSelect; ownId: string; editor: User | null }[]> =>
  db
    .select({ entry: feedEntries, ownId: sessions.ownId, editor: USER_FIELDS })
    .from(feedEntries)
    .innerJoin(sessions, eq(sessions.id, feedEntries.sessionId))
    .leftJoin(users, eq(users.id, feedEntries.editorId))
    .where(
      and(
        eq(feedEntries.authorId, authorId),
        before === undefined ? undefined : lt(feedEntries.id, before)
      )
    )
    .orderBy(desc(feedEntries.id))
    .limit(limit);
