import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { MachineSetup } from '../schemas/machine';
import { tallySchema } from '../schemas/tally';
import { sampleId } from '../testing/samples';
import { foldTally, trimTally, valuesOfTally } from './tally';
import { countCell, gamesCell, startCell } from './tap-replay';

const [NORMAL, BONUS, BELL, CHERRY] = [sampleId(1), sampleId(2), sampleId(11), sampleId(12)];
const setupWith = (buttons: Record<string, string>): MachineSetup => ({
  states: [
    { key: NORMAL, name: '通常' },
    { key: BONUS, name: 'ボーナス' },
  ],
  buttons: Object.entries(buttons).map(([key, name]) => ({
    key,
    name,
    color: 'yellow',
    stateKeys: [NORMAL],
  })),
  combinedRates: [],
  memoFields: [],
});
const setup = setupWith({ [BELL]: 'R.B/2', [CHERRY]: 'チェリー' });
const bell = countCell(NORMAL, BELL);
const logged = new Map([
  [bell, 30],
  [gamesCell(NORMAL), 200],
  [startCell(NORMAL), 1500],
]);
const saved = foldTally(undefined, setup, logged);

test('a finished tally holds what was counted, under its names', () => {
  assert.deepEqual(tallySchema.parse(trimTally(saved)), {
    states: [{ key: NORMAL, name: '通常', games: 200, startReading: 1500 }],
    buttons: [{ key: BELL, name: 'R.B/2' }],
    counts: [{ stateKey: NORMAL, buttonKey: BELL, value: 30 }],
    combinedRates: [],
  });
  assert.equal(trimTally(foldTally(undefined, setup, new Map())), undefined);
});

test('folding again, or folding an empty log, changes nothing', () => {
  assert.deepEqual(foldTally(saved, setup, logged), saved);
  assert.deepEqual(foldTally(saved, setup, new Map()), saved);
});

test('a count that was taken to zero stays there', () => {
  assert.deepEqual(foldTally(saved, setup, new Map([[bell, 0]])).counts, []);
});

test('a renamed button keeps its old name until it is counted under the new one', () => {
  const renamed = setupWith({ [BELL]: 'ベル' });

  assert.equal(foldTally(saved, renamed, logged).buttons[0]?.name, 'R.B/2');
  assert.equal(foldTally(saved, renamed, new Map([[bell, 31]])).buttons[0]?.name, 'ベル');
});

test('a removed button keeps its name and count, with taps that came after the last fold', () => {
  const folded = foldTally(saved, setupWith({}), new Map([[countCell(NORMAL, CHERRY), 2]]));

  assert.deepEqual(folded.buttons, saved.buttons);
  assert.equal(valuesOfTally(folded).get(bell), 30);
  assert.equal(valuesOfTally(folded).get(countCell(NORMAL, CHERRY)), 2);
});

test('a tap for a button that was never known is left out', () => {
  assert.deepEqual(foldTally(saved, setup, new Map([[countCell(NORMAL, sampleId(99)), 3]])), saved);
});
