import { EMPTY_REPLAY, type Replay } from '@pachinko-ledger/core/rules/tap-replay';
import { create } from 'zustand';

/** The count on screen. It is kept apart from the ledger, so that a tap costs the same in any. */
export interface CounterState {
  sessionId?: string;
  /** Absent while the log takes no taps. */
  logId?: string;
  replay: Replay;
  isUnreadable: boolean;
  /** For each ¥1,000 that Undo can reach, how many records the log held when it was added. */
  cashPositions: readonly number[];
}

export const NO_COUNT: CounterState = {
  sessionId: undefined,
  logId: undefined,
  replay: EMPTY_REPLAY,
  isUnreadable: false,
  cashPositions: [],
};

export const useCounterState = create<CounterState>(() => NO_COUNT);
