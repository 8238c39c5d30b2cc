import { otherAccountIds, withoutAccount } from '@pachinko-ledger/core/rules/share-account';

import type { SyncContext } from '@/sync/sync-context';

import { isAccountDeleted } from '@/api/shares';

/** An account that was deleted elsewhere can never sign in here, and would hold its sessions for good. */
export const forgetDeletedAccounts = async (context: SyncContext): Promise<void> => {
  const { accountId, request, ledger } = context;

  for (const id of otherAccountIds(ledger.read(), accountId)) {
    if (await isAccountDeleted(request, id)) {
      await ledger.commit((present) => withoutAccount(present, id));
    }
  }
};
