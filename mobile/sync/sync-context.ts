import type { Ledger, LedgerChange } from '@pachinko-ledger/core/schemas/ledger';

import type { Requester } from '@/api/client';

/** Runs `task` after a delay, and returns a function that cancels it. */
export type Schedule = (delayMs: number, task: () => void) => () => void;

/**
 * `conflict`: a newer copy replaced the edit. `withdrawn`: the session was deleted elsewhere and
 * stays here alone. `refused`: the server said no, for the reason in `code`.
 */
export type SyncNotice = { kind: 'conflict' | 'withdrawn' } | { kind: 'refused'; code: string };

/** One account on one phone. Sync touches nothing else, so a test can run several phones. */
export interface SyncContext {
  accountId: string;
  /** Bound to that account's token. */
  request: Requester;
  ledger: {
    read: () => Ledger;
    commit: (plan: (ledger: Ledger) => LedgerChange) => Promise<void>;
    subscribe: (listener: () => void) => () => void;
  };
  /** The ids whose deletion has taken effect here, kept where a restore does not reach. */
  deletions: {
    read: () => Promise<string[]>;
    add: (ids: string[]) => Promise<void>;
  };
  onNotice: (notice: SyncNotice) => void;
}
