import type { Collection, Ledger, LedgerChange } from '../schemas/ledger';
import type { Preferences } from '../schemas/preferences';

export const EMPTY_LEDGER: Ledger = {
  sessions: new Map(),
  stores: new Map(),
  machines: new Map(),
  storedEntries: new Map(),
  preferences: new Map(),
  removals: new Map(),
  cursors: new Map(),
};

export const COLLECTIONS = Object.keys(EMPTY_LEDGER) as Collection[];

const DEFAULT_PREFERENCES: Preferences = {
  id: 'player',
  unit: 'yen',
  language: 'system',
  theme: 'system',
  welcome: 'disclaimer',
};

export const preferencesOf = (ledger: Ledger): Preferences =>
  ledger.preferences.get('player') ?? DEFAULT_PREFERENCES;

export const touchedCollections = ({ put, remove }: LedgerChange): Collection[] =>
  COLLECTIONS.filter((name) => put?.[name]?.length || remove?.[name]?.length);

/** An untouched collection keeps its identity, so its readers need not run again. */
export const applyChange = (ledger: Ledger, change: LedgerChange): Ledger => {
  const next: Record<Collection, ReadonlyMap<string, { id: string }>> = { ...ledger };

  for (const name of touchedCollections(change)) {
    const records = new Map(next[name]);

    for (const id of change.remove?.[name] ?? []) records.delete(id);
    for (const record of change.put?.[name] ?? []) records.set(record.id, record);
    next[name] = records;
  }
  return next as Ledger;
};

/** An edit is always stamped later than the copy that it changes, whatever the clock says. */
export const nextStamp = (previous: { updatedAt: number } | undefined, now: number): number =>
  Math.max(now, (previous?.updatedAt ?? 0) + 1);
