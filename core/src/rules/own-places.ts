import type { PlaceRef } from '../schemas/primitives';
import type { Searchable } from './search';
import { contextKeys, nameKeys } from './search-keys';
import { sessionsOf, type Timeline } from './timeline';

const RECENT_PLACES = 6;
const RECENT_SESSIONS = 200;

/** The stores or machines last played, newest first. Reads a bounded number of sessions. */
export const recentPlaceIds = (timeline: Timeline, kind: 'store' | 'machine'): string[] => {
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
