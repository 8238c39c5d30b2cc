import type { Session } from '@pachinko-ledger/core/schemas/session';
import { useCallback, useMemo, useState } from 'react';

import { resumeCounting, startCounting } from '@/hooks/counting-life';
import { useLedgerState } from '@/hooks/use-ledger';

import { newId } from '@/lib/ids';

interface CountedSession {
  /** The one last chosen, else the session in progress that changed last. None while choosing. */
  session: Session | undefined;
  inProgress: Session[];
  isBusy: boolean;
  /** Starts a new session, or with an id counts on in that one. */
  choose: (id?: string) => Promise<void>;
  /** Goes to the choice of sessions, and back from it. */
  leave: () => void;
  goBack: () => void;
}

export const useCountedSession = (): CountedSession => {
  const [chosenId, setChosenId] = useState<string>();
  const [isChoosing, setIsChoosing] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const sessions = useLedgerState(({ ledger }) => ledger.sessions);

  const inProgress = useMemo(
    () =>
      [...sessions.values()]
        .filter(({ isInProgress }) => isInProgress)
        .sort((a, b) => b.updatedAt - a.updatedAt),
    [sessions]
  );
  const session = inProgress.find(({ id }) => id === chosenId) ?? inProgress[0];

  // Pinned, so that an edit to another session in progress never swaps the buttons under a thumb.
  if (session && session.id !== chosenId) setChosenId(session.id);

  const choose = useCallback(async (id?: string) => {
    const target = id ?? newId();

    setIsBusy(true);
    if (await (id ? resumeCounting(id) : startCounting(target))) {
      setChosenId(target);
      setIsChoosing(false);
    }
    setIsBusy(false);
  }, []);

  return {
    session: isChoosing ? undefined : session,
    inProgress,
    isBusy,
    choose,
    leave: () => setIsChoosing(true),
    goBack: () => setIsChoosing(false),
  };
};
