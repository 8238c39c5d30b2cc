import type { Ledger } from '@pachinko-ledger/core/schemas/ledger';
import type { Session } from '@pachinko-ledger/core/schemas/session';

import { useCounterState } from '@/state/counter-state';
import { useLedgerState } from '@/state/ledger-state';

import { liveCard } from '@/device/live-card';
import { tapLog } from '@/device/tap-log';

// Another browser tab may have begun a log that this one's ledger has not heard of yet.
const IDLE_MS = 3_600_000;

const runningIn = ({ sessions }: Ledger): Session[] =>
  [...sessions.values()].filter(({ logId }) => logId);

const logIdsOf = (sessions: Session[]): string[] => sessions.flatMap(({ logId }) => logId ?? []);

const clearLeftovers = async (logIds: string[], isDamaged: boolean): Promise<void> => {
  await liveCard.endOrphans(logIds);
  // A session that could not be read may still own a log.
  if (!isDamaged) tapLog.removeIdle(Date.now() - IDLE_MS, logIds);
};

/**
 * A card that outlived its log would go on taking taps that nothing reads. It can be the counted
 * session's, or one that an earlier run left for a session that was running at launch.
 */
const endCardsWithTheirLogs = (runningAtLaunch: Session[]): (() => void) =>
  useLedgerState.subscribe(({ ledger }, { ledger: before }) => {
    const ids = [
      useCounterState.getState().sessionId ?? '',
      ...runningAtLaunch.map(({ id }) => id),
    ];
    const hasLostLog = (id: string): boolean => {
      const logId = before.sessions.get(id)?.logId;

      return logId !== undefined && logId !== ledger.sessions.get(id)?.logId;
    };

    if (ids.some(hasLostLog)) void liveCard.endOrphans(logIdsOf(runningIn(ledger)));
  });

/**
 * Ends orphaned Live Activities, now and until the result is called, and deletes finished logs. Call
 * it once the ledger is open; it is safe when iOS has started the app in the background.
 */
export const startCounterUpkeep = (): (() => void) | undefined => {
  const { status, ledger, isDamaged } = useLedgerState.getState();
  if (status !== 'ready') return undefined;

  const running = runningIn(ledger);

  // Leftovers only take up room, and the next launch tries again.
  clearLeftovers(logIdsOf(running), isDamaged).catch(() => undefined);
  return endCardsWithTheirLogs(running);
};
