import { closeCounts } from '@pachinko-ledger/core/rules/counted-session';
import { setupFor } from '@pachinko-ledger/core/rules/machine-presets';
import { replayLog, type CellValues } from '@pachinko-ledger/core/rules/tap-replay';
import type { Ledger } from '@pachinko-ledger/core/schemas/ledger';
import type { MachineSetup } from '@pachinko-ledger/core/schemas/machine';
import type { Session } from '@pachinko-ledger/core/schemas/session';

import { useLedgerState } from '@/state/ledger-state';

import { tapLog } from '@/device/tap-log';

export const setupOfSession = (ledger: Ledger, { machine, gameType }: Session): MachineSetup =>
  setupFor(ledger.machines, machine, gameType);

/** Read from the log itself, which may be ahead of the screen. Throws if it cannot be read. */
export const loggedValues = ({ logId }: Session): CellValues =>
  replayLog(logId ? tapLog.read(logId) : '').values;

/** The sessions with any running log folded in, so that they stand without it. */
export const sessionsWithLiveCounts = (sessions: Iterable<Session>): Session[] => {
  const { ledger } = useLedgerState.getState();

  return Array.from(sessions, (session) =>
    session.logId
      ? {
          ...session,
          ...closeCounts(session, setupOfSession(ledger, session), loggedValues(session)),
        }
      : session
  );
};
