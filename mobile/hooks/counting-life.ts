// The moments when counting touches the ledger. Each resolves to whether it was saved.
import {
  beginCounting,
  closeCounts,
  copyCounts,
  endTimeOnFinish,
  sessionToCount,
} from '@pachinko-ledger/core/rules/counted-session';
import { editSession, saveSession } from '@pachinko-ledger/core/rules/session-save';
import type { MachineSetup } from '@pachinko-ledger/core/schemas/machine';
import type { Session } from '@pachinko-ledger/core/schemas/session';

import { commitOrReport } from '@/hooks/use-ledger';

import { loggedValues, setupOfSession } from '@/sync/live-counts';

import { useCounterState } from '@/state/counter-state';

import { newId } from '@/lib/ids';

type Edit = (session: Session, setup: MachineSetup) => Partial<Session> | undefined;

/** Does nothing for a session that is gone, or where `edit` has nothing to change. */
const editCounted = (id: string, edit: Edit): Promise<boolean> =>
  commitOrReport((ledger) => {
    const session = ledger.sessions.get(id);
    const fields = session && edit(session, setupOfSession(ledger, session));

    return fields ? editSession(ledger, id, () => fields, Date.now()) : {};
  });

export const startCounting = (id: string): Promise<boolean> =>
  commitOrReport((ledger) => {
    const now = Date.now();
    const session = sessionToCount(ledger, id, now);
    const counting = beginCounting(session, setupOfSession(ledger, session), newId());

    return saveSession(ledger, { ...session, ...counting }, now);
  });

/** Puts a session in progress, with a new log unless one is running. */
export const resumeCounting = (id: string): Promise<boolean> =>
  editCounted(id, (session, setup) =>
    session.isInProgress && session.logId ? {} : beginCounting(session, setup, newId())
  );

/** For a session that lost its log to Finish, a restore or a group's edit, and is not yet saved. */
export const renewLog = (id: string): Promise<boolean> =>
  editCounted(id, (session, setup) =>
    session.isInProgress && !session.logId ? beginCounting(session, setup, newId()) : undefined
  );

/** Gives up on a log that cannot be read, and goes on from the last counts that are known. */
export const abandonLog = (id: string): Promise<boolean> =>
  editCounted(id, (session, setup) => ({
    ...copyCounts(session, setup, useCounterState.getState().replay.values),
    logId: newId(),
  }));

/** Keeps a copy of the counts and their names in the ledger, in case the log is ever lost. */
export const copyCountsToLedger = (id: string): Promise<boolean> =>
  editCounted(id, (session, setup) => {
    if (!session.logId || useCounterState.getState().isUnreadable) return undefined;
    const copy = copyCounts(session, setup, loggedValues(session));

    return JSON.stringify(copy.tally) === JSON.stringify(session.tally) ? undefined : copy;
  });

/** The session stays in progress until the editor saves it. */
export const foldLog = (id: string): Promise<boolean> =>
  editCounted(id, (session, setup) => ({
    ...closeCounts(session, setup, loggedValues(session)),
    endTime: endTimeOnFinish(session, Date.now()),
  }));
