import fc from 'fast-check';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { publishRequestSchema, type TemplateContent } from '../schemas/api/templates';
import { machineSetupSchema, type MachineSetup } from '../schemas/machine';
import { LIMITS } from './limits';
import { BUILT_IN_STATES, PRESETS } from './machine-presets';
import { forecastsIn, importMemo, memoOf, type ImportMode } from './public-memo';
import { foldTally } from './tally';
import { countCell } from './tap-replay';

const run = (own: MachineSetup, memo: TemplateContent, mode: ImportMode) =>
  importMemo(own, memo, mode, randomUUID);
const names = (items: { name: string }[]) => items.map(({ name }) => name);
const memoWith = (...buttons: string[]): TemplateContent => ({
  states: ['通常'],
  buttons: buttons.map((name) => ({ name, stateIndexes: [0] })),
  memoFields: [],
});

const anyName = fc.constantFrom('通常', 'AT', 'ぶどう', 'R.B/2', '$a', '__proto__');
const anyMemo = fc.array(anyName, { minLength: 1, maxLength: 4 }).chain((states) =>
  fc.record({
    states: fc.constant(states),
    buttons: fc.array(fc.record({ name: anyName, stateIndexes: fc.subarray([...states.keys()]) })),
    memoFields: fc.array(fc.record({ label: anyName, type: fc.constantFrom('number', 'text') })),
  })
);
const anySetup = anyMemo.map((memo) => run(PRESETS.juggler, memo, 'replace').setup);

test('every preset can be published, as names and types alone', () => {
  for (const setup of Object.values(PRESETS)) {
    const memo = memoOf(setup);

    assert.ok(publishRequestSchema.safeParse({ machineId: 'm1', ...memo }).success);
    assert.deepEqual(forecastsIn(memo), []);
  }
});

test('names that forecast are found', () => {
  const memo = memoWith('R.B/2', 'ぶどう 1/5.66', '設定6');

  assert.deepEqual(forecastsIn(memo), ['ぶどう 1/5.66', '設定6']);
});

test('replacing gives the memo itself, under keys that are all different', () => {
  const property = fc.property(anySetup, anyMemo, (own, memo) => {
    const { setup } = run(own, memo, 'replace');
    const keys = [...setup.states, ...setup.buttons, ...setup.memoFields].map(({ key }) => key);

    machineSetupSchema.parse(setup);
    assert.equal(JSON.stringify(memoOf(setup)), JSON.stringify(memo));
    assert.equal(new Set(keys).size, keys.length);
  });

  fc.assert(property, { seed: 1 });
});

test('adding keeps all that the player has in its place, and a second time adds nothing', () => {
  const property = fc.property(anySetup, anyMemo, (own, memo) => {
    const { setup, dropped } = run(own, memo, 'add');

    assert.deepEqual(Object.values(dropped).flat(), []);
    own.buttons.forEach((button, index) => {
      const kept = setup.buttons[index]!;

      assert.deepEqual(
        { ...kept, stateKeys: kept.stateKeys.slice(0, button.stateKeys.length) },
        button
      );
    });
    for (const { name } of memo.buttons) assert.ok(names(setup.buttons).includes(name));
    assert.deepEqual(run(setup, memo, 'add').setup, setup);
  });

  fc.assert(property, { seed: 1 });
});

test('replacing names what it drops, with a combined rate that would lose a button', () => {
  const { dropped } = run(PRESETS.hanahana, memoWith('ベル', 'BIG'), 'replace');

  assert.deepEqual(names(dropped.buttons), ['REG', 'スイカ']);
  assert.deepEqual(names(dropped.states), ['ボーナス']);
  assert.deepEqual(names(dropped.combinedRates), ['ボーナス合算']);
});

test('counts under way keep their names, and go on under a button of the same name', () => {
  const [grape, cherry] = PRESETS.juggler.buttons;
  const cell = (key: string) => countCell(BUILT_IN_STATES.normal.key, key);
  const values = new Map([
    [cell(grape!.key), 7],
    [cell(cherry!.key), 3],
  ]);
  const { setup } = run(PRESETS.juggler, memoWith('R.B/2', 'ぶどう'), 'replace');
  const tally = foldTally(foldTally(undefined, PRESETS.juggler, values), setup, values);

  assert.equal(setup.buttons[1]!.key, grape!.key);
  assert.deepEqual(
    tally.counts.map(({ buttonKey, value }) => [
      tally.buttons.find(({ key }) => key === buttonKey)!.name,
      value,
    ]),
    [
      ['ぶどう', 7],
      ['チェリー', 3],
    ]
  );
});

test('a built-in state is recognised, unless the player has renamed it', () => {
  const memo = { ...memoWith(), states: ['AT'] };
  const renamed = { ...PRESETS.juggler, states: [{ ...BUILT_IN_STATES.at, name: 'ST' }] };

  assert.deepEqual(run(PRESETS.juggler, memo, 'replace').setup.states, [BUILT_IN_STATES.at]);
  assert.notEqual(run(renamed, memo, 'replace').setup.states[0]!.key, BUILT_IN_STATES.at.key);
});

test('adding fits up to the limit and no further', () => {
  const room = LIMITS.buttons - PRESETS.juggler.buttons.length;
  const fits = (length: number) =>
    run(PRESETS.juggler, memoWith(...Array.from({ length }, (_, n) => `b${n}`)), 'add')
      .isWithinLimits;

  assert.deepEqual([fits(room), fits(room + 1)], [true, false]);
});
