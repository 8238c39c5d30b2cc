import type { Ledger } from '../schemas/ledger';
import type { Machine, MachineSetup, MachineState } from '../schemas/machine';
import type { GameType, PlaceRef } from '../schemas/primitives';
import { isPrivateId } from './catalog';
import { NO_MACHINE_IDS, setupFor } from './machine-presets';

export type SetupList = keyof MachineSetup;
export type SetupItem<L extends SetupList> = MachineSetup[L][number];
export type SetupEdit = (setup: MachineSetup) => MachineSetup;

/** Drops every reference to a button or state that the setup no longer has. */
const withoutLooseEnds = (setup: MachineSetup): MachineSetup => {
  const hasState = (key: string): boolean => setup.states.some((state) => state.key === key);
  const buttons = setup.buttons.map((button) => ({
    ...button,
    stateKeys: button.stateKeys.filter(hasState),
  }));
  const stateKeysOf = (key: string): string[] | undefined =>
    buttons.find((button) => button.key === key)?.stateKeys;

  return {
    states: setup.states.map(({ cardButtonKeys = [], ...state }) => {
      const kept = cardButtonKeys.filter((key) => stateKeysOf(key)?.includes(state.key));

      return kept.length > 0 ? { ...state, cardButtonKeys: kept } : state;
    }),
    buttons,
    combinedRates: setup.combinedRates
      .map((rate) => ({ ...rate, buttonKeys: rate.buttonKeys.filter(stateKeysOf) }))
      .filter((rate) => rate.buttonKeys.length > 0),
    memoFields: setup.memoFields,
  };
};

/** Replaces the item that has this key, or adds it at the end. */
export const putItem =
  <L extends SetupList>(list: L, item: SetupItem<L>): SetupEdit =>
  (setup) => {
    const items: SetupItem<L>[] = [...setup[list]];
    const at = items.findIndex(({ key }) => key === item.key);

    items[at < 0 ? items.length : at] = item;
    return { ...setup, [list]: items };
  };

export const removeItem =
  (list: SetupList, key: string): SetupEdit =>
  (setup) => ({ ...setup, [list]: setup[list].filter((item) => item.key !== key) });

/** Moves an item one place; at either end of its list it stays. */
export const moveItem =
  (list: SetupList, key: string, step: 1 | -1): SetupEdit =>
  (setup) => {
    const items: { key: string }[] = [...setup[list]];
    const from = items.findIndex((item) => item.key === key);

    if (from < 0 || !items[from + step]) return setup;
    items.splice(from + step, 0, ...items.splice(from, 1));
    return { ...setup, [list]: items };
  };

/** Puts a state together with the choice of which buttons it shows. */
export const putState =
  (state: MachineState, buttonKeys: readonly string[]): SetupEdit =>
  (setup) => ({
    ...putItem('states', state)(setup),
    buttons: setup.buttons.map((button) => ({
      ...button,
      stateKeys: [
        ...button.stateKeys.filter((key) => key !== state.key),
        ...(buttonKeys.includes(button.key) ? [state.key] : []),
      ],
    })),
  });

/** The ledger's record of a machine, or a new one. With no machine it is the game type's own. */
export const machineRecordOf = (
  machines: Ledger['machines'],
  machine: PlaceRef | undefined,
  gameType: GameType
): Machine => {
  const { id, name } = machine ?? { id: NO_MACHINE_IDS[gameType], name: gameType };

  return machines.get(id) ?? { id, name, gameType, isPrivate: isPrivateId(id) };
};

/** The machine's record once its setup is edited. Sessions keep their own copy of every name. */
export const withEditedSetup = (
  machines: Ledger['machines'],
  machine: PlaceRef | undefined,
  gameType: GameType,
  edit: SetupEdit
): Machine => ({
  ...machineRecordOf(machines, machine, gameType),
  setup: withoutLooseEnds(edit(setupFor(machines, machine, gameType))),
});
