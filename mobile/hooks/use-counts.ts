// Each hook selects one number or string, so that a tap draws again only what it changed.
import { combinedCount, gamesForRates, totalGames } from '@pachinko-ledger/core/rules/count-rate';
import type { CellValues } from '@pachinko-ledger/core/rules/tap-replay';
import type { MachineSetup, MachineState } from '@pachinko-ledger/core/schemas/machine';

import { useCounterState } from '@/state/counter-state';

export const useCellValue = (cell: string): number =>
  useCounterState(({ replay }) => replay.values.get(cell) ?? 0);

export const useGamesForRates = (stateKey: string): number =>
  useCounterState(({ replay }) => gamesForRates(replay.values, stateKey));

export const useTotalGames = (): number =>
  useCounterState(({ replay }) => totalGames(replay.values));

export const useCombinedCount = (stateKey: string, buttonKeys: readonly string[]): number =>
  useCounterState(({ replay }) => combinedCount(replay.values, stateKey, buttonKeys));

export const useCanUndo = (): boolean =>
  useCounterState(({ replay, cashPositions }) => replay.steps.length + cashPositions.length > 0);

/** The first state stands in for one that the setup no longer has. */
export const useShownState = ({ states }: MachineSetup): MachineState => {
  const shownKey = useCounterState(({ replay }) => replay.shownStateKey);

  return states.find(({ key }) => key === shownKey) ?? states[0]!;
};

export const useEveryValue = (): CellValues => useCounterState(({ replay }) => replay.values);
