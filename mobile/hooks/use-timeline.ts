import { createNarrowing, type SessionTest } from '@pachinko-ledger/core/rules/session-filter';
import type { Timeline } from '@pachinko-ledger/core/rules/timeline';
import { useMemo } from 'react';

import { useLedgerState } from '@/hooks/use-ledger';

export const useTimeline = (): Timeline => useLedgerState((state) => state.timeline);

/** The sessions that pass every test. Memoise `tests`: a new list reads the whole ledger. */
export const useNarrowedTimeline = (tests: SessionTest[]): Timeline => {
  const timeline = useTimeline();
  const narrow = useMemo(() => createNarrowing(tests), [tests]);

  return useMemo(() => narrow(timeline), [narrow, timeline]);
};
