import type { Ledger } from '../schemas/ledger';
import type { ButtonColor, CounterButton, MachineSetup, MachineState } from '../schemas/machine';
import type { GameType, PlaceRef } from '../schemas/primitives';
import { LIMITS } from './limits';

// Saved counts refer to these keys, so a serial is never changed or reused.
const presetKey = (serial: number): string =>
  `9c001454-b053-462a-82b9-${String(serial).padStart(12, '0')}`;

export const BUILT_IN_STATES = {
  normal: { key: presetKey(1), name: '通常' },
  at: { key: presetKey(2), name: 'AT' },
  bonus: { key: presetKey(3), name: 'ボーナス' },
} as const satisfies Record<string, MachineState>;
export type BuiltInState = keyof typeof BUILT_IN_STATES;

// A name has one key in every preset, so counts follow a session whose machine is corrected.
const BUTTONS = {
  ぶどう: [101, 'purple'],
  チェリー: [102, 'red'],
  単独BIG: [103, 'orange'],
  単独REG: [104, 'blue'],
  チェリーBIG: [105, 'pink'],
  チェリーREG: [106, 'green'],
  ベル: [107, 'yellow'],
  BIG: [108, 'orange'],
  REG: [109, 'purple'],
  スイカ: [110, 'green'],
  風鈴: [111, 'yellow'],
  氷: [112, 'blue'],
  弱チェリー: [113, 'pink'],
  強チェリー: [114, 'red'],
  チャンス目: [115, 'purple'],
  CZ: [116, 'blue'],
  初当り: [117, 'orange'],
  大当り: [118, 'red'],
  RUSH突入: [119, 'purple'],
} as const satisfies Record<string, readonly [number, ButtonColor]>;
type ButtonName = keyof typeof BUTTONS;

const buttonKey = (name: ButtonName): string => presetKey(BUTTONS[name][0]);

const buttonsIn = (states: BuiltInState[], names: ButtonName[]): CounterButton[] =>
  names.map((name) => ({
    key: buttonKey(name),
    name,
    color: BUTTONS[name][1],
    stateKeys: states.map((state) => BUILT_IN_STATES[state].key),
  }));

const preset = (buttons: CounterButton[], combined: ButtonName[] = []): MachineSetup => ({
  states: Object.values(BUILT_IN_STATES).filter(({ key }) =>
    buttons.some((button) => button.stateKeys.includes(key))
  ),
  buttons,
  combinedRates:
    combined.length > 0
      ? [{ key: presetKey(201), name: 'ボーナス合算', buttonKeys: combined.map(buttonKey) }]
      : [],
  memoFields: [],
});

const JUGGLER_BONUSES: ButtonName[] = ['単独BIG', '単独REG', 'チェリーBIG', 'チェリーREG'];
const BONUSES: ButtonName[] = ['BIG', 'REG'];

export const PRESETS = {
  juggler: preset(
    buttonsIn(['normal'], ['ぶどう', 'チェリー', ...JUGGLER_BONUSES]),
    JUGGLER_BONUSES
  ),
  hanahana: preset(
    [...buttonsIn(['normal'], ['ベル', ...BONUSES]), ...buttonsIn(['bonus'], ['スイカ'])],
    BONUSES
  ),
  hanabi: preset(buttonsIn(['normal'], ['風鈴', '氷', 'チェリー', ...BONUSES]), BONUSES),
  okidoki: preset(buttonsIn(['normal'], ['チェリー', 'スイカ', ...BONUSES]), BONUSES),
  slot: preset([
    ...buttonsIn(
      ['normal', 'at', 'bonus'],
      ['ベル', '弱チェリー', '強チェリー', 'スイカ', 'チャンス目']
    ),
    ...buttonsIn(['normal'], ['CZ', '初当り']),
  ]),
  pachinko: preset(buttonsIn(['normal'], ['初当り', '大当り', 'RUSH突入'])),
} satisfies Record<string, MachineSetup>;
export type Family = keyof typeof PRESETS;

// Told by the name, which a session carries, so that no catalog has to be loaded to count.
const SLOT_FAMILIES: [Family, RegExp][] = [
  ['juggler', /ジャグ(?!リ)|juggler/i],
  ['hanahana', /ハナハナ|hanahana/i],
  ['hanabi', /ハナビ|花火|hanabi/i],
  ['okidoki', /沖ドキ|okidoki/i],
];

export const familyOf = (machine: PlaceRef | undefined, gameType: GameType): Family => {
  if (gameType === 'pachinko') return 'pachinko';
  const name = machine?.name.normalize('NFKC') ?? '';

  return SLOT_FAMILIES.find(([, pattern]) => pattern.test(name))?.[0] ?? 'slot';
};

/** The machine records that hold the setups of sessions with no machine. No picker lists them. */
export const NO_MACHINE_IDS: Record<GameType, string> = {
  slot: 'no-machine-slot',
  pachinko: 'no-machine-pachinko',
};

export const isNoMachineId = (id: string): boolean =>
  id === NO_MACHINE_IDS.slot || id === NO_MACHINE_IDS.pachinko;

/** The saved setup, else the preset of the machine's family. Either keeps its identity. */
export const setupFor = (
  machines: Ledger['machines'],
  machine: PlaceRef | undefined,
  gameType: GameType
): MachineSetup => {
  const saved = machines.get(machine?.id ?? NO_MACHINE_IDS[gameType]);

  return saved?.setup ?? PRESETS[familyOf(saved ?? machine, gameType)];
};

export const buttonsOf = (setup: MachineSetup, stateKey: string): CounterButton[] =>
  setup.buttons.filter((button) => button.stateKeys.includes(stateKey));

/** The Live Activity's buttons in a state: those chosen that it still has, else its first four. */
export const cardButtonsOf = (setup: MachineSetup, stateKey: string): CounterButton[] => {
  const buttons = buttonsOf(setup, stateKey);
  const chosenKeys = setup.states.find((state) => state.key === stateKey)?.cardButtonKeys ?? [];
  const chosen = chosenKeys.flatMap((key) => buttons.find((button) => button.key === key) ?? []);

  return (chosen.length > 0 ? chosen : buttons).slice(0, LIMITS.cardButtons);
};

/** Which built-in state this is, unless the player has given it a name of their own. */
export const builtInStateOf = (state: { key: string; name: string }): BuiltInState | undefined =>
  (Object.keys(BUILT_IN_STATES) as BuiltInState[]).find(
    (id) => BUILT_IN_STATES[id].key === state.key && BUILT_IN_STATES[id].name === state.name
  );
