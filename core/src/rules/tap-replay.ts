import { LIMITS } from './limits';
import { decodeRecords, type TapRecord } from './tap-record';

export const UNDO_DEPTH = 100;

const GAMES = 'games';
const START_READING = 'start';

// A cell is one number in the log. Keys, never names, identify it.
export const countCell = (stateKey: string, buttonKey: string): string =>
  `${stateKey}/${buttonKey}`;
export const gamesCell = (stateKey: string): string => `${stateKey}/${GAMES}`;
export const startCell = (stateKey: string): string => `${stateKey}/${START_READING}`;

/** `buttonKey` is absent for a state's games and start reading. */
export const keysOfCell = (cell: string): { stateKey: string; buttonKey?: string } => {
  const [stateKey = '', subject] = cell.split('/');

  return subject === GAMES || subject === START_READING
    ? { stateKey }
    : { stateKey, buttonKey: subject };
};

export type CellValues = ReadonlyMap<string, number>;

/** A change that Undo can take back. */
export interface Step {
  cell: string;
  change: number;
  /** How many records came before it. */
  position: number;
}

export interface Replay {
  values: CellValues;
  /** The latest steps, oldest first. */
  steps: readonly Step[];
  shownStateKey?: string;
  recordCount: number;
}

export const EMPTY_REPLAY: Replay = { values: new Map(), steps: [], recordCount: 0 };

/** Carries a replay on through more records. Every value is floored at zero after each one. */
export const applyRecords = (replay: Replay, records: readonly TapRecord[]): Replay => {
  const values = new Map(replay.values);
  const steps = [...replay.steps];
  let { shownStateKey, recordCount } = replay;

  for (const { action, cell, amount } of records) {
    const position = recordCount++;

    if (action === 'show') shownStateKey = cell;
    if (action === 'show' || (action === 'seed' && values.has(cell))) continue;

    const before = values.get(cell) ?? 0;
    const asked = action === 'add' || action === 'undo' ? before + amount : amount;
    const after = Math.min(Math.max(asked, 0), LIMITS.count);
    values.set(cell, after);

    if (action === 'undo') {
      if (steps.at(-1)?.cell === cell) steps.pop();
    } else if (action !== 'seed' && after !== before && !cell.endsWith(START_READING)) {
      if (steps.push({ cell, change: after - before, position }) > UNDO_DEPTH) steps.shift();
    }
  }
  return { values, steps, shownStateKey, recordCount };
};

export const replayLog = (log: string): Replay => applyRecords(EMPTY_REPLAY, decodeRecords(log));

/** An undo names its cell and amount, so a lost line can never turn it on another count. */
export const undoRecord = ({ cell, change }: Step): TapRecord => ({
  action: 'undo',
  cell,
  amount: -change,
});

/**
 * The records that bring saved values into a log that does not know their cells. Each is written
 * twice, since one bad line would otherwise take a whole count with it.
 */
export const seedRecords = (saved: CellValues, replay: Replay): TapRecord[] => {
  const seeds = [...saved]
    .filter(([cell, amount]) => amount > 0 && !replay.values.has(cell))
    .map(([cell, amount]): TapRecord => ({ action: 'seed', cell, amount }));

  return [...seeds, ...seeds];
};
