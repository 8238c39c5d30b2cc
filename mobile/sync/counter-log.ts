import { valuesOfTally } from '@pachinko-ledger/core/rules/tally';
import { encodeRecords, type TapRecord } from '@pachinko-ledger/core/rules/tap-record';
import { applyRecords, replayLog, seedRecords } from '@pachinko-ledger/core/rules/tap-replay';
import type { Session } from '@pachinko-ledger/core/schemas/session';

import { setupOfSession } from '@/sync/live-counts';

import { NO_COUNT, useCounterState } from '@/state/counter-state';
import { useLedgerState } from '@/state/ledger-state';

import { tapLog } from '@/device/tap-log';

/** The session whose log is open, unless it has since been finished, replaced or deleted. */
const countedSession = (): Session | undefined => {
  const { sessionId = '', logId } = useCounterState.getState();
  const session = useLedgerState.getState().ledger.sessions.get(sessionId);

  return logId && session?.logId === logId ? session : undefined;
};

/** Replaces the counts with a replay of the log, first giving it back any count that it has lost. */
const reloadLog = (): void => {
  const session = countedSession();
  if (!session?.logId) return;

  const known = useCounterState.getState().replay;
  try {
    const read = replayLog(tapLog.read(session.logId));
    const seeds = seedRecords(new Map([...valuesOfTally(session.tally), ...known.values]), read);
    const { states } = setupOfSession(useLedgerState.getState().ledger, session);
    const stateKey = known.shownStateKey ?? states[0]!.key;

    // This also makes the log when there is nothing to seed.
    if (!read.shownStateKey) seeds.push({ action: 'show', cell: stateKey, amount: 0 });
    if (seeds.length > 0) tapLog.seed(session.logId, encodeRecords(seeds));
    useCounterState.setState({ replay: applyRecords(read, seeds), isUnreadable: false });
  } catch {
    useCounterState.setState({ isUnreadable: true });
  }
};

export const openLog = (sessionId: string, logId: string): void => {
  const open = useCounterState.getState();
  if (open.logId === logId) return reloadLog();

  // Backing out of Finish returns to the same tab, although the log is a new one.
  const shownStateKey = open.sessionId === sessionId ? open.replay.shownStateKey : undefined;

  useCounterState.setState({
    ...NO_COUNT,
    sessionId,
    logId,
    replay: { ...NO_COUNT.replay, shownStateKey },
  });
  reloadLog();
};

/** Replays the log whenever the Live Activity or another browser tab writes to it. */
export const followLog = (): (() => void) => tapLog.watch(reloadLog);

/** From here on a tap is refused, so that none can land after the log has been folded. */
export const closeLog = (): void => useCounterState.setState({ logId: undefined });

const tryAppend = (records: readonly TapRecord[]): boolean => {
  const logId = countedSession()?.logId;
  if (!logId || useCounterState.getState().isUnreadable) return false;

  try {
    tapLog.append(logId, encodeRecords(records));
  } catch {
    return false;
  }
  useCounterState.setState(({ replay }) => ({ replay: applyRecords(replay, records) }));
  return true;
};

/** Writes first and shows afterwards. False means that the records were not counted. */
export const writeRecords = (records: readonly TapRecord[]): boolean => {
  if (tryAppend(records)) return true;

  // The log may have gone missing, which a reload mends, or hold a part of what was written.
  reloadLog();
  return false;
};
