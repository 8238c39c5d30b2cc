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

/** The accounts besides `accountId` that anything in the ledger is shared or queued under. */
export const otherAccountIds = (ledger: Ledger, accountId: string): string[] => {
  const ids = new Set(ledger.cursors.keys());

  ledger.removals.forEach((removal) => ids.add(removal.accountId));
  ledger.sessions.forEach(({ sharing }) => sharing && ids.add(sharing.accountId));
  return [...ids].filter((id) => id !== accountId);
};
