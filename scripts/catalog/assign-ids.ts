import { createHash } from 'node:crypto';

import { foldText } from '@pachinko-ledger/core/rules/fold-text';

export interface Row {
  id?: string;
  name: string;
  formerName?: string;
}
export type Identified<T extends Row> = T & { id: string };

export interface IdRules<T> {
  prefix: string;
  /** What tells apart two entries of one name: the game type, or the city. */
  scopeOf: (row: T) => string;
}

const ID_LENGTH = 7;

/**
 * Gives each row of a new list the id that it has in the current one. A row is known by its `id`,
 * else its `formerName`, else its name, else its name without width, case, spaces and punctuation.
 * A new id is a hash of the name, so an entry that is dropped and comes back gets its id back.
 */
export const assignIds = <T extends Row>(
  rows: readonly T[],
  current: readonly T[],
  { prefix, scopeOf }: IdRules<T>
): Identified<T>[] => {
  const identity = (row: T, name = row.name): string => `${scopeOf(row)} ${name}`;
  const looseIdentity = (row: T): string => identity(row, foldText(row.name));
  const byName = new Map(current.map((row) => [identity(row), row.id]));
  const byLooseName = new Map(current.map((row) => [looseIdentity(row), row.id]));
  const currentIds = new Set(current.map((row) => row.id));
  const ids = new Map<T, string>();
  const taken = new Set<string>();

  const claim = (row: T, id: string | undefined): boolean => {
    if (id === undefined || taken.has(id)) return false;
    ids.set(row, id);
    taken.add(id);
    return true;
  };
  const unclaimed = (): T[] => rows.filter((row) => !ids.has(row));

  const seen = new Set<string>();
  for (const row of rows) {
    if (seen.has(identity(row))) throw new Error(`${identity(row)} is listed twice.`);
    seen.add(identity(row));
    if (row.id && !claim(row, row.id)) throw new Error(`The id ${row.id} is used twice.`);
  }
  for (const row of unclaimed().filter(({ formerName }) => formerName)) {
    // The new name is already known when the same list is given a second time.
    const id = byName.get(identity(row)) ?? byName.get(identity(row, row.formerName));

    if (!claim(row, id)) throw new Error(`No entry to rename: ${identity(row, row.formerName)}.`);
  }
  for (const row of unclaimed()) claim(row, byName.get(identity(row)));
  for (const row of unclaimed()) claim(row, byLooseName.get(looseIdentity(row)));
  for (const row of unclaimed()) {
    for (let attempt = 0; !ids.has(row); attempt++) {
      const hash = createHash('sha256').update(`${attempt} ${identity(row)}`);
      const id = prefix + hash.digest('hex').slice(0, ID_LENGTH);

      if (!currentIds.has(id)) claim(row, id);
    }
  }
  return rows.map((row) => ({ id: ids.get(row)!, ...row, formerName: undefined }));
};
