import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { machineSchema, machineSetupSchema, type MachineSetup } from '../schemas/machine';
import { bundledMachines } from '../testing/bundled-lists';
import { ledgerWith, sampleId } from '../testing/samples';
import {
  BUILT_IN_STATES,
  buttonsOf,
  cardButtonsOf,
  familyOf,
  PRESETS,
  setupFor,
} from './machine-presets';
import {
  moveItem,
  putItem,
  putState,
  removeItem,
  withEditedSetup,
  type SetupEdit,
} from './machine-setup';

const { normal, at, bonus } = BUILT_IN_STATES;
const NONE = new Map();
const juggler = { id: 'm1234567', name: 'マイジャグラーV' };
const names = (items: { name: string }[]) => items.map(({ name }) => name).join(' ');
const keyOf = (name: string) => PRESETS.juggler.buttons.find((button) => button.name === name)!.key;
const edited = (...edits: SetupEdit[]): MachineSetup =>
  withEditedSetup(NONE, juggler, 'slot', (setup) => edits.reduce((next, edit) => edit(next), setup))
    .setup!;

describe('presets', () => {
  test('each family has its buttons', () => {
    const normalButtons = (name: string) =>
      names(buttonsOf(setupFor(NONE, { id: 'm', name }, 'slot'), normal.key));

    assert.equal(
      normalButtons('ゴーゴージャグラー3'),
      'ぶどう チェリー 単独BIG 単独REG チェリーBIG チェリーREG'
    );
    assert.equal(normalButtons('キングハナハナ-30'), 'ベル BIG REG');
    assert.equal(names(buttonsOf(PRESETS.hanahana, bonus.key)), 'スイカ');
    assert.equal(normalButtons('新ハナビ'), '風鈴 氷 チェリー BIG REG');
    assert.equal(normalButtons('沖ﾄﾞｷ!GOLD'), 'チェリー スイカ BIG REG');
    assert.equal(
      normalButtons('L 東京喰種'),
      'ベル 弱チェリー 強チェリー スイカ チャンス目 CZ 初当り'
    );
    assert.equal(setupFor(NONE, undefined, 'slot'), PRESETS.slot);
    assert.equal(names(setupFor(NONE, undefined, 'pachinko').buttons), '初当り 大当り RUSH突入');
  });

  test("a pachinko machine never takes a slot family's preset", () => {
    assert.equal(familyOf({ id: 'm', name: 'P沖ドキ!ドキドキ弾丸ツアー' }, 'pachinko'), 'pachinko');
  });

  test('the catalog holds no stranger in the Juggler family', () => {
    const jugglers = bundledMachines().filter(
      (entry) => familyOf(entry, entry.gameType) === 'juggler'
    );

    assert.ok(jugglers.length >= 10);
    assert.ok(jugglers.every(({ name }) => name.includes('ジャグラー')));
  });

  test('every preset is a valid setup with distinct keys', () => {
    for (const setup of Object.values(PRESETS)) {
      const keys = Object.values(machineSetupSchema.parse(setup))
        .flat()
        .map(({ key }) => key);

      assert.equal(new Set(keys).size, keys.length);
    }
  });
});

describe('editing', () => {
  test('a saved setup replaces the preset of its machine only', () => {
    const record = withEditedSetup(NONE, undefined, 'slot', removeItem('states', at.key));
    const { machines } = ledgerWith({ machines: [machineSchema.parse(record)] });

    assert.equal(names(setupFor(machines, undefined, 'slot').states), '通常 ボーナス');
    assert.equal(setupFor(machines, undefined, 'pachinko'), PRESETS.pachinko);
    assert.equal(setupFor(machines, { id: 'm', name: '吉宗' }, 'slot'), PRESETS.slot);
  });

  test('a name is any 1 to 16 characters, and renaming keeps key and place', () => {
    const rename = (name: string) =>
      edited(putItem('buttons', { ...PRESETS.juggler.buttons[1]!, name }));

    for (const name of ['R.B/2', '$a', '__proto__', '🍒'.repeat(16)]) {
      const button = machineSetupSchema.parse(rename(name)).buttons[1]!;

      assert.deepEqual([button.key, button.name], [keyOf('チェリー'), name]);
    }
    for (const name of ['', 'x'.repeat(17)])
      assert.ok(!machineSetupSchema.safeParse(rename(name)).success);
  });

  test('moving swaps neighbours and stops at the ends', () => {
    const order = (name: string, step: 1 | -1) =>
      names(edited(moveItem('buttons', keyOf(name), step)).buttons);

    assert.match(order('ぶどう', 1), /^チェリー ぶどう 単独BIG/);
    assert.match(order('単独BIG', -1), /^ぶどう 単独BIG チェリー/);
    assert.equal(order('ぶどう', -1), names(PRESETS.juggler.buttons));
    assert.equal(order('チェリーREG', 1), names(PRESETS.juggler.buttons));
  });

  test('the card shows the chosen buttons in their order, else the first four', () => {
    const choose = putItem('states', {
      ...normal,
      cardButtonKeys: [keyOf('チェリーREG'), keyOf('ぶどう')],
    });
    const card = (...edits: SetupEdit[]) => names(cardButtonsOf(edited(...edits), normal.key));

    assert.equal(card(), 'ぶどう チェリー 単独BIG 単独REG');
    assert.equal(card(choose), 'チェリーREG ぶどう');
    assert.equal(card(choose, removeItem('buttons', keyOf('ぶどう'))), 'チェリーREG');
  });

  test('removing a button or state leaves no reference to it', () => {
    const state = { key: sampleId(1), name: 'CZ中', cardButtonKeys: [keyOf('単独BIG')] };
    const addState = putState(state, [keyOf('単独BIG'), keyOf('ぶどう')]);

    assert.equal(names(buttonsOf(edited(addState), state.key)), 'ぶどう 単独BIG');
    for (const [list, key] of [
      ['buttons', keyOf('単独BIG')],
      ['states', state.key],
    ] as const) {
      assert.ok(!JSON.stringify(edited(addState, removeItem(list, key))).includes(key));
    }
  });

  test('a combined rate goes with its last button', () => {
    const removals = PRESETS.juggler.combinedRates[0]!.buttonKeys.map((key) =>
      removeItem('buttons', key)
    );

    assert.equal(edited(...removals.slice(1)).combinedRates.length, 1);
    assert.deepEqual(edited(...removals).combinedRates, []);
  });
});
