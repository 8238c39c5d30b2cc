import { useLedgerState } from '@/state/ledger-state';

import { liveCard } from '@/device/live-card';
import { tapLog } from '@/device/tap-log';

// Another browser tab may have begun a log that this one's ledger has not heard of yet.
const IDLE_MS = 3_600_000;

const clearLeftovers = async (): Promise<void> => {
  const { status, ledger, isDamaged } = useLedgerState.getState();
  if (status !== 'ready') return;

  const logIds = [...ledger.sessions.values()].flatMap(({ logId }) => logId ?? []);

  await liveCard.endOrphans(logIds);
  // A session that could not be read may still own a log.
  if (!isDamaged) tapLog.removeIdle(Date.now() - IDLE_MS, logIds);
};

/**
 * Ends orphaned Live Activities and deletes finished logs. Call it once the ledger is open; it is
 * safe when iOS has started the app in the background.
 */
export const startCounterUpkeep = (): void => {
  // Leftovers only take up room, and the next launch tries again.
  clearLeftovers().catch(() => undefined);
};
