import type { TemplateContent } from '../schemas/api/templates';
import { buttonColorSchema, type MachineSetup, type MachineState } from '../schemas/machine';
import { LIMITS } from './limits';
import { BUILT_IN_STATES } from './machine-presets';
import type { SetupList } from './machine-setup';
import { findForecast } from './record-only';

export type ImportMode = 'add' | 'replace';

export interface MemoImport {
  setup: MachineSetup;
  /** The player's own items that the new setup lacks. Always empty when adding. */
  dropped: MachineSetup;
  /** False when adding would pass a limit of the setup. A memo on its own always fits. */
  isWithinLimits: boolean;
}

const LISTS: SetupList[] = ['states', 'buttons', 'combinedRates', 'memoFields'];

/** All that leaves the phone: names and types, with no key, colour or count. */
export const memoOf = ({ states, buttons, memoFields }: MachineSetup): TemplateContent => ({
  states: states.map(({ name }) => name),
  buttons: buttons.map(({ name, stateKeys }) => ({
    name,
    stateIndexes: states.flatMap(({ key }, index) => (stateKeys.includes(key) ? index : [])),
  })),
  memoFields: memoFields.map(({ label, type }) => ({ label, type })),
});

/** The names that would tell other players what will happen, which a public memo may not. */
export const forecastsIn = ({ states, buttons, memoFields }: TemplateContent): string[] =>
  [...states, ...buttons.map(({ name }) => name), ...memoFields.map(({ label }) => label)].filter(
    (name) => findForecast(name)
  );

/** A memo has no keys, so it tells a built-in state by its name. */
export const builtInStateNamed = (name: string): MachineState | undefined =>
  Object.values(BUILT_IN_STATES).find((state) => state.name === name);

/** Finds each item at most once, so that two of one name stay two. */
const takerOf = <Item>(
  items: readonly Item[]
): ((test: (item: Item) => boolean) => Item | undefined) => {
  const left = [...items];

  return (test) => {
    const at = left.findIndex(test);

    return at < 0 ? undefined : left.splice(at, 1)[0];
  };
};

const without = <Item extends { key: string }>(items: Item[], others: Item[]): Item[] =>
  items.filter(({ key }) => others.every((other) => other.key !== key));

/** The memo as a setup. What the player has under the same name keeps its key, and so its counts. */
const setupFrom = (
  memo: TemplateContent,
  own: MachineSetup,
  newKey: () => string
): MachineSetup => {
  // A built-in state that the player has renamed has become another state.
  const takeState = takerOf([
    ...own.states,
    ...without<MachineState>(Object.values(BUILT_IN_STATES), own.states),
  ]);
  const takeButton = takerOf(own.buttons);
  const takeField = takerOf(own.memoFields);
  const colors = buttonColorSchema.options;

  const states = memo.states.map(
    (name) => takeState((state) => state.name === name) ?? { key: newKey(), name }
  );
  const buttons = memo.buttons.map(({ name, stateIndexes }, index) => ({
    ...(takeButton((button) => button.name === name) ?? {
      key: newKey(),
      name,
      color: colors[index % colors.length]!,
    }),
    stateKeys: stateIndexes.flatMap((at) => states[at]?.key ?? []),
  }));

  return {
    states,
    buttons,
    // Short of a button, a combined rate would show another figure under the same name.
    combinedRates: own.combinedRates.filter(({ buttonKeys }) =>
      buttonKeys.every((key) => buttons.some((button) => button.key === key))
    ),
    memoFields: memo.memoFields.map(
      ({ label, type }) =>
        takeField((field) => field.label === label && field.type === type) ?? {
          key: newKey(),
          label,
          type,
        }
    ),
  };
};

const merge = (own: MachineSetup, imported: MachineSetup): MachineSetup => ({
  states: [...own.states, ...without(imported.states, own.states)],
  buttons: [
    ...own.buttons.map((button) => {
      const more = imported.buttons.find(({ key }) => key === button.key)?.stateKeys ?? [];

      return { ...button, stateKeys: [...new Set([...button.stateKeys, ...more])] };
    }),
    ...without(imported.buttons, own.buttons),
  ],
  combinedRates: own.combinedRates,
  memoFields: [...own.memoFields, ...without(imported.memoFields, own.memoFields)],
});

export const importMemo = (
  own: MachineSetup,
  memo: TemplateContent,
  mode: ImportMode,
  newKey: () => string
): MemoImport => {
  const imported = setupFrom(memo, own, newKey);
  const setup = mode === 'add' ? merge(own, imported) : imported;

  return {
    setup,
    dropped: {
      states: without(own.states, setup.states),
      buttons: without(own.buttons, setup.buttons),
      combinedRates: without(own.combinedRates, setup.combinedRates),
      memoFields: without(own.memoFields, setup.memoFields),
    },
    isWithinLimits: LISTS.every((list) => setup[list].length <= LIMITS[list]),
  };
};
