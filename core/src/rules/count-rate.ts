import { LIMITS } from './limits';
import { countCell, gamesCell, type CellValues } from './tap-replay';

/** How often an event was seen: `1/6.02` below 100, `1/273.1` from there, halves rounded up. */
export const observedRate = (games: number, count: number): string | undefined => {
  if (games === 0 || count === 0) return undefined;

  const rounded = (scale: number): number => Math.floor((2 * games * scale + count) / (2 * count));
  const hundredths = rounded(100);

  return `1/${hundredths < 10_000 ? (hundredths / 100).toFixed(2) : (rounded(10) / 10).toFixed(1)}`;
};

export const totalGames = (values: CellValues): number => {
  const suffix = gamesCell('');
  let total = 0;

  for (const [cell, value] of values) if (cell.endsWith(suffix)) total += value;
  return Math.min(total, LIMITS.games);
};

/** A state with no games of its own is measured against the total. */
export const gamesForRates = (values: CellValues, stateKey: string): number =>
  values.get(gamesCell(stateKey)) || totalGames(values);

export const combinedCount = (
  values: CellValues,
  stateKey: string,
  buttonKeys: readonly string[]
): number =>
  [...new Set(buttonKeys)].reduce(
    (sum, key) => sum + (values.get(countCell(stateKey, key)) ?? 0),
    0
  );
