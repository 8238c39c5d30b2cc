import { balanceYen } from '@pachinko-ledger/core/rules/balance';
import type { Feed, FeedAmounts } from '@pachinko-ledger/core/schemas/api/group-sessions';
import type { Play } from '@pachinko-ledger/core/schemas/session';

import { cutPage } from '../lib/paging';
import { findFeedEntries, insertFeedEntry } from '../repositories/feed-repository';
import { read, type Storage, type Writing } from './deps';

const PAGE_SIZE = 50;

interface Edit {
  authorId: string;
  sessionId: string;
  ownId: string;
  editorId: string;
  groupName: string;
}

const amountsOf = (play: Play): FeedAmounts => {
  const { investYen, investStored, outUnits, returnYen } = play;

  return { investYen, investStored, outUnits, returnYen, balanceYen: balanceYen(play) };
};

export const recordEdit = async (
  { db, now, announce }: Writing,
  { groupName, ownId, ...edit }: Edit,
  before: Play,
  after: Play
): Promise<void> => {
  await insertFeedEntry(db, {
    ...edit,
    editedAt: now,
    details: {
      date: after.date,
      machineName: after.machine?.name,
      groupName,
      before: amountsOf(before),
      after: amountsOf(after),
    },
  });
  announce({ userIds: [edit.authorId], event: { type: 'feed.edited', sessionId: ownId } });
};

export const getFeed = (storage: Storage, callerId: string, before?: number): Promise<Feed> =>
  read(storage, async ({ db }) => {
    const rows = await findFeedEntries(db, callerId, before, PAGE_SIZE + 1);
    const { page, hasMore } = cutPage(rows, PAGE_SIZE);

    return {
      entries: page.map(({ entry, ownId, editor }) => ({
        id: entry.id,
        sessionId: ownId,
        editor: editor ?? undefined,
        editedAt: entry.editedAt.toISOString(),
        ...entry.details,
      })),
      nextBefore: hasMore ? page.at(-1)?.entry.id : undefined,
    };
  });
