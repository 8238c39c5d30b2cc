import type { z } from 'zod';

import { machineSchema } from './machine';
import { preferencesSchema } from './preferences';
import { sessionSchema } from './session';
import { cursorSchema, removalSchema } from './sharing';
import { storedEntrySchema, storeSchema } from './store';

/** Everything that the phone keeps, as collections of records with an `id`. */
export const recordSchemas = {
  sessions: sessionSchema,
  stores: storeSchema,
  machines: machineSchema,
  storedEntries: storedEntrySchema,
  preferences: preferencesSchema,
  removals: removalSchema,
  cursors: cursorSchema,
};

export type Collection = keyof typeof recordSchemas;
export type RecordOf<C extends Collection> = z.infer<(typeof recordSchemas)[C]>;
export type Ledger = { readonly [C in Collection]: ReadonlyMap<string, RecordOf<C>> };

/** Records to write and ids to delete, applied all or not at all. A put wins over a remove. */
export interface LedgerChange {
  put?: { [C in Collection]?: readonly RecordOf<C>[] };
  remove?: { [C in Collection]?: readonly string[] };
}
