import type { Ledger, LedgerChange } from '../schemas/ledger';

/** Keeps every session, and forgets that any was shared under an account that is now deleted. */
export const withoutAccount = (ledger: Ledger, accountId: string): LedgerChange => ({
  put: {
    sessions: [...ledger.sessions.values()]
      .filter(({ sharing }) => sharing?.accountId === accountId)
      .map((session) => ({ ...session, sharing: undefined })),
  },
  remove: {
    cursors: [accountId],
    removals: [...ledger.removals.values()]
      .filter((removal) => removal.accountId === accountId)
      .map(({ id }) => id),
  },
});
