import type { GameType } from '../schemas/primitives';
import type { Searchable } from './search';

export interface CatalogMachine extends Searchable {
  gameType: GameType;
  maker?: string;
  /** YYYY-MM. */
  releasedOn?: string;
}

export interface DirectoryStore extends Searchable {
  prefecture: string;
  city: string;
}

/** A private store or machine has a uuid, and a bundled one a short id. */
export const isPrivateId = (id: string): boolean => id.length === 36;

/** The bundled machine catalog, newest first. */
export type MachineAsset = CatalogMachine[];

/** The bundled store directory. Stores are rows under their city, which keeps it small. */
export type StoreAsset = {
  prefecture: string;
  city: string;
  keys: string;
  stores: [id: string, name: string, keys: string][];
}[];

export const unpackStores = (asset: StoreAsset): DirectoryStore[] =>
  asset.flatMap(({ prefecture, city, keys: cityKeys, stores }) =>
    stores.map((row) => ({
      id: row[0],
      name: row[1],
      prefecture,
      city,
      // Joined, not added: an engine copies out an added string when it is first searched.
      keys: [row[2], cityKeys].join(''),
    }))
  );

/** Every maker, those with the most machines first. */
export const makersOf = (machines: readonly CatalogMachine[]): string[] => {
  const counts = new Map<string, number>();

  for (const { maker } of machines) {
    if (maker) counts.set(maker, (counts.get(maker) ?? 0) + 1);
  }
  return [...counts].sort((a, b) => b[1] - a[1]).map(([maker]) => maker);
};
