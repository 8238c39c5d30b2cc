import { mergeChanges } from '@pachinko-ledger/core/rules/share-changes';
import { cursorOf } from '@pachinko-ledger/core/rules/share-queue';

import type { SyncContext } from '@/sync/sync-context';

import { fetchChanges } from '@/api/shares';

/** Pulls one page, and resolves to whether there is more. */
export const pullPage = async (context: SyncContext): Promise<boolean> => {
  const { accountId, request, ledger, deletions } = context;
  const after = cursorOf(ledger.read(), accountId).position;
  const page = await fetchChanges(request, after);
  const hasDeletions = [...page.sessions, ...page.stores].some(({ state }) => state === 'deleted');
  const deletedHere = new Set(hasDeletions ? await deletions.read() : []);
  let removedIds: string[] = [];

  await ledger.commit((present) => {
    const change = mergeChanges(present, accountId, after, page, deletedHere);

    removedIds = [...(change.remove?.sessions ?? []), ...(change.remove?.stores ?? [])];
    return change;
  });
  if (removedIds.length > 0) await deletions.add(removedIds);

  // A restore may have moved the cursor while the page was on its way.
  return page.hasMore || cursorOf(ledger.read(), accountId).position !== page.position;
};
