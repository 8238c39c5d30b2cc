import type { Ledger } from '../../schemas/ledger';
import type { Machine } from '../../schemas/machine';
import type { GameType, PlaceRef } from '../../schemas/primitives';
import type { Store } from '../../schemas/store';
import { storeRecordOf } from '../own-places';
import { asUuid } from './row-ids';
import type { PlaceCells } from './row-reader';
import { plainForm, remembering } from './text';

type StoreEntry = Pick<Store, 'id' | 'name' | 'prefecture' | 'city'>;
type MachineEntry = Pick<Machine, 'id' | 'name' | 'gameType'>;

export interface ImportContext {
  ledger: Ledger;
  directory: readonly StoreEntry[];
  catalog: readonly MachineEntry[];
  now: number;
  newId: () => string;
}

type Place = PlaceRef & { gameType?: GameType; isPrivate?: boolean };

const indexByName = <Entry extends Place>(entries: Iterable<Entry>): Map<string, Entry[]> => {
  const index = new Map<string, Entry[]>();

  for (const entry of entries) {
    const name = plainForm(entry.name);

    index.set(name, [...(index.get(name) ?? []), entry]);
  }
  return index;
};

const only = <Entry>(entries: Entry[]): Entry | undefined =>
  entries.length === 1 ? entries[0] : undefined;

/** Finds by id, then among the player's own by name, then the one bundled entry of that name. */
const createFinder = <Entry extends Place>(
  own: ReadonlyMap<string, Entry>,
  bundled: readonly Entry[]
): ((cells: PlaceCells, gameType?: GameType) => Entry | undefined) => {
  const bundledById = new Map(bundled.map((entry) => [entry.id, entry]));
  const ownByName = indexByName(own.values());
  const bundledByName = indexByName(bundled);

  return ({ id, name }, gameType) => {
    const byId = own.get(id) ?? bundledById.get(id);
    if (byId) return byId;

    const named = (index: Map<string, Entry[]>): Entry[] =>
      (index.get(plainForm(name)) ?? []).filter(
        (entry) => !gameType || entry.gameType === gameType
      );
    const mine = named(ownByName);
    // Two machines of one name and different types leave the type open.
    const isOneType = mine.every((entry) => entry.gameType === mine[0]?.gameType);
    const ownMatch = only(mine) ?? mine.find((entry) => isOneType && entry.isPrivate);

    // A uuid marks a place that the player chose to keep private.
    return ownMatch ?? (asUuid(id) ? undefined : only(named(bundledByName)));
  };
};

export interface PlaceLinker {
  storeOf: (cells: PlaceCells) => PlaceRef | undefined;
  gameTypeOf: (cells: PlaceCells) => GameType | undefined;
  machineOf: (cells: PlaceCells, gameType: GameType) => PlaceRef | undefined;
  /** The records that the ledger lacks, by id. */
  newStores: Map<string, Store>;
  newMachines: Map<string, Machine>;
}

/** Remembers by id, then by name, as the rows of one file name the same places again and again. */
const perPlace = <Value>(
  link: (cells: PlaceCells) => Value
): ((cells: PlaceCells) => Value | undefined) => {
  const known = remembering((id) => remembering((name) => ({ value: link({ id, name }) })));

  return ({ id, name }) => (id || name ? known(id)(name).value : undefined);
};

/** Links a file's stores and machines. A session keeps the name as its file spells it. */
export const createPlaceLinker = (context: ImportContext): PlaceLinker => {
  const { ledger, now } = context;
  const findStore = createFinder<StoreEntry>(ledger.stores, context.directory);
  const findMachine = createFinder<MachineEntry>(ledger.machines, context.catalog);
  const newStores = new Map<string, Store>();
  const newMachines = new Map<string, Machine>();
  const madeIds = new Map<string, string>();

  const privateId = (kind: string, { id, name }: PlaceCells): string => {
    const key = `${kind}:${plainForm(name)}`;
    const made = asUuid(id) ?? madeIds.get(key) ?? context.newId();

    madeIds.set(key, made);
    return made;
  };

  const linkStore = (cells: PlaceCells): PlaceRef | undefined => {
    const found = findStore(cells);
    if (!found && !cells.name) return undefined;

    const entry = found ?? {
      id: privateId('store', cells),
      name: cells.name,
      prefecture: '',
      city: '',
    };

    if (!ledger.stores.has(entry.id)) newStores.set(entry.id, storeRecordOf(newStores, entry, now));
    return { id: entry.id, name: cells.name || entry.name };
  };

  const linkMachine = (cells: PlaceCells, gameType: GameType): PlaceRef | undefined => {
    const found = findMachine(cells, gameType);
    if (found) return { id: found.id, name: cells.name || found.name };
    if (!cells.name) return undefined;

    const machine = { id: privateId(gameType, cells), name: cells.name };

    newMachines.set(machine.id, { ...machine, gameType, isPrivate: true });
    return machine;
  };

  const machinesOf = {
    slot: perPlace((cells) => linkMachine(cells, 'slot')),
    pachinko: perPlace((cells) => linkMachine(cells, 'pachinko')),
  };

  return {
    storeOf: perPlace(linkStore),
    gameTypeOf: perPlace((cells) => findMachine(cells)?.gameType),
    machineOf: (cells, gameType) => machinesOf[gameType](cells),
    newStores,
    newMachines,
  };
};
