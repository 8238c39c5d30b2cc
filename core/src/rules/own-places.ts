import type { Ledger } from '../schemas/ledger';
import type { PlaceRef } from '../schemas/primitives';
import type { Session } from '../schemas/session';
import type { Store } from '../schemas/store';
import { isPrivateId } from './catalog';
import { DEFAULT_CORNERS } from './corner';
import { nextStamp } from './ledger';
import type { Searchable } from './search';
import { contextKeys, nameKeys } from './search-keys';
import { sessionsOf, type Timeline } from './timeline';

export type PlaceKind = 'store' | 'machine';

const RECENT_PLACES = 6;
const RECENT_SESSIONS = 200;

/** The stores or machines last played, newest first. Reads a bounded number of sessions. */
export const recentPlaceIds = (timeline: Timeline, kind: PlaceKind): string[] => {
  const ids = new Set<string>();
  let read = 0;

  for (const session of sessionsOf(timeline)) {
    const id = session[kind]?.id;

    if (id) ids.add(id);
    if (ids.size === RECENT_PLACES || ++read === RECENT_SESSIONS) break;
  }
  return [...ids];
};

/**
 * A bundled list, after the player's own records that it lacks: private ones, and those that an
 * update has dropped.
 */
export const withOwnPlaces = <Listed extends Searchable, Own extends PlaceRef>(
  listed: readonly Listed[],
  own: Iterable<Own>,
  contextOf: (record: Own) => string[]
): (Listed | (Own & Searchable))[] => {
  const unlisted = new Map(Array.from(own, (record) => [record.id, record]));

  for (let i = 0; i < listed.length && unlisted.size > 0; i++) unlisted.delete(listed[i]!.id);
  const added: (Listed | (Own & Searchable))[] = Array.from(unlisted.values(), (record) => ({
    ...record,
    keys: nameKeys([record.name]) + contextKeys(contextOf(record)),
  }));

  return added.concat(listed);
};

/** The ledger's record of a store, with the names that the directory now gives it, or a new one. */
export const storeRecordOf = (
  stores: Ledger['stores'],
  { id, name, prefecture, city }: Pick<Store, 'id' | 'name' | 'prefecture' | 'city'>,
  now: number
): Store => {
  const saved = stores.get(id);

  if (saved?.name === name && saved.prefecture === prefecture && saved.city === city) return saved;
  return {
    isPrivate: isPrivateId(id),
    corners: [DEFAULT_CORNERS.slot, DEFAULT_CORNERS.pachinko],
    ...saved,
    id,
    name,
    prefecture,
    city,
    updatedAt: nextStamp(saved, now),
  };
};

/**
 * The sessions of a private store or machine, under its new name. Their stamps stay, so that a
 * rename can never overrule an edit that a group has made in the meantime.
 */
export const renamedSessions = (
  sessions: Ledger['sessions'],
  kind: PlaceKind,
  { id, name }: PlaceRef
): Session[] =>
  [...sessions.values()]
    .filter((session) => session[kind]?.id === id && session[kind].name !== name)
    .map((session) => ({ ...session, [kind]: { id, name } }));
