import type { MachineSetup } from '../schemas/machine';
import type { Tally } from '../schemas/tally';
import { countCell, gamesCell, keysOfCell, startCell, type CellValues } from './tap-replay';

type NamedKey = Tally['buttons'][number];

const EMPTY_TALLY: Tally = { states: [], buttons: [], counts: [] };

/** A tally's numbers, by the cells that a tap log uses for them. */
export const valuesOfTally = ({ states, counts }: Tally = EMPTY_TALLY): CellValues =>
  new Map([
    ...states.flatMap(({ key, games, startReading }): [string, number][] => [
      [gamesCell(key), games],
      [startCell(key), startReading ?? 0],
    ]),
    ...counts.map(({ stateKey, buttonKey, value }): [string, number] => [
      countCell(stateKey, buttonKey),
      value,
    ]),
  ]);

const stateWith = ({ key, name }: NamedKey, values: CellValues): Tally['states'][number] => {
  const startReading = values.get(startCell(key));

  return {
    key,
    name,
    games: values.get(gamesCell(key)) ?? 0,
    ...(startReading && { startReading }),
  };
};

/** The tally with some of its numbers replaced. A count taken to zero keeps its place. */
export const editTally = (tally: Tally, changed: CellValues): Tally => {
  const values = new Map([...valuesOfTally(tally), ...changed]);

  return {
    ...tally,
    states: tally.states.map((state) => stateWith(state, values)),
    counts: tally.counts.map((count) => ({
      ...count,
      value: values.get(countCell(count.stateKey, count.buttonKey)) ?? 0,
    })),
  };
};

const keysIn = (cells: Iterable<[string, number]>): Set<string | undefined> =>
  new Set([...cells].flatMap(([cell]) => Object.values(keysOfCell(cell))));

const usedKeys = (values: CellValues): Set<string | undefined> =>
  keysIn([...values].filter(([, value]) => value > 0));

/**
 * Brings a log's values into a session's tally. A button or state keeps the name that it was last
 * counted under, even once the setup has renamed or dropped it. Unused ones are listed too, so that
 * a tap made on the lock screen always finds its name.
 */
export const foldTally = (
  saved: Tally | undefined,
  setup: MachineSetup,
  logged: CellValues
): Tally => {
  const before = valuesOfTally(saved);
  const values = new Map([...before, ...logged]);
  const used = usedKeys(values);
  const moved = keysIn([...logged].filter(([cell, value]) => value !== (before.get(cell) ?? 0)));

  const named = (current: readonly NamedKey[], kept: readonly NamedKey[] = []): NamedKey[] => {
    const names = new Map(current.map(({ key, name }) => [key, name]));

    for (const { key, name } of kept) {
      if (used.has(key) && !(moved.has(key) && names.has(key))) names.set(key, name);
    }
    return [...names].map(([key, name]) => ({ key, name }));
  };

  const states = named(setup.states, saved?.states).map((state) => stateWith(state, values));
  const buttons = named(setup.buttons, saved?.buttons);
  // Only named keys are looked up, so a tap for an unknown one is left out.
  const counts = states.flatMap(({ key: stateKey }) =>
    buttons.flatMap(({ key: buttonKey }) => {
      const value = values.get(countCell(stateKey, buttonKey));

      return value ? [{ stateKey, buttonKey, value }] : [];
    })
  );

  return { states, buttons, counts, combinedRates: setup.combinedRates };
};

/** Adds a count of zero for each of the setup's buttons that has none, so that it can be typed. */
export const withEveryButton = (tally: Tally, setup: MachineSetup): Tally => {
  const values = valuesOfTally(tally);
  const missing = setup.buttons.flatMap(({ key: buttonKey, stateKeys }) =>
    stateKeys
      .filter((stateKey) => !values.has(countCell(stateKey, buttonKey)))
      .map((stateKey) => ({ stateKey, buttonKey, value: 0 }))
  );

  return { ...tally, counts: [...tally.counts, ...missing] };
};

/** What a finished session keeps: only the states and buttons in use, or nothing. */
export const trimTally = (tally: Tally): Tally | undefined => {
  const used = usedKeys(valuesOfTally(tally));
  if (used.size === 0) return undefined;

  return {
    states: tally.states.filter(({ key }) => used.has(key)),
    buttons: tally.buttons.filter(({ key }) => used.has(key)),
    counts: tally.counts.filter(({ value }) => value > 0),
    combinedRates: (tally.combinedRates ?? []).filter(({ buttonKeys }) =>
      buttonKeys.some((key) => used.has(key))
    ),
  };
};
