import type { MachineSetup } from '@pachinko-ledger/core/schemas/machine';
import type { Session } from '@pachinko-ledger/core/schemas/session';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';

import { copyCountsToLedger, foldLog, renewLog } from '@/hooks/counting-life';

import { closeLog, followLog, openLog } from '@/sync/counter-log';

import { useCounterState } from '@/state/counter-state';

interface OpenLog {
  status: 'opening' | 'open' | 'unreadable';
  retry: () => void;
  /** Folds the log into the session, and resolves to whether that was saved. */
  finish: () => Promise<boolean>;
}

/** Keeps a session's log open for taps, and gives the session a log whenever it has none. */
export const useOpenLog = (
  { id, logId }: Session,
  setup: MachineSetup,
  isInFront: boolean
): OpenLog => {
  const isFinishing = useRef(false);
  const [attempt, setAttempt] = useState(0);
  const [hasNoLog, setHasNoLog] = useState(false);
  const isOpen = useCounterState(({ sessionId }) => sessionId === id);
  const isUnreadable = useCounterState((state) => state.isUnreadable);

  // Coming to the front replays the log, which brings in the taps made on the lock screen.
  useLayoutEffect(() => {
    // Followed before it is read, so that no tap falls between the two.
    const unfollow = isInFront ? followLog() : undefined;

    if (logId && !isFinishing.current) openLog(id, logId);
    return unfollow;
  }, [id, logId, isInFront, attempt]);

  useEffect(() => {
    if (!isInFront) isFinishing.current = false;
    else if (!logId && !isFinishing.current) void renewLog(id).then((isOk) => setHasNoLog(!isOk));
  }, [id, logId, isInFront, attempt]);

  useEffect(() => {
    if (!isInFront) return undefined;

    void copyCountsToLedger(id);
    return () => void copyCountsToLedger(id);
  }, [id, setup, isInFront]);

  const retry = (): void => setAttempt((count) => count + 1);

  const finish = async (): Promise<boolean> => {
    if (isFinishing.current) return false;
    isFinishing.current = true;
    closeLog();
    if (await foldLog(id)) return true;

    isFinishing.current = false;
    retry();
    return false;
  };

  if ((hasNoLog && !logId) || (isOpen && isUnreadable))
    return { status: 'unreadable', retry, finish };
  return { status: isOpen ? 'open' : 'opening', retry, finish };
};
