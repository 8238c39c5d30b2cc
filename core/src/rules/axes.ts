import type { Session } from '../schemas/session';
import { monthOf, weekdayOf } from './calendar';
import { cornerKey } from './corner';

/** The key of sessions that lack an axis's value. No id or tag is empty. */
export const NO_VALUE = '';
export const LIFETIME_KEY = 'all';

const orNoValue = (keys: readonly string[] | undefined): readonly string[] =>
  keys?.length ? keys : [NO_VALUE];

const KEYS_BY_AXIS = {
  lifetime: () => [LIFETIME_KEY],
  year: ({ date }) => [date.slice(0, 4)],
  month: ({ date }) => [monthOf(date)],
  weekday: ({ date }) => [String(weekdayOf(date))],
  dayOfMonth: ({ date }) => [date.slice(8)],
  machine: ({ machine }) => [machine?.id ?? NO_VALUE],
  store: ({ store }) => [store?.id ?? NO_VALUE],
  tag: ({ tags }) => orNoValue(tags.length > 1 ? [...new Set(tags)] : tags),
  gameType: ({ gameType }) => [gameType],
  group: ({ sharing }) => orNoValue(sharing?.groupIds),
  startHour: ({ startTime }) => [startTime?.slice(0, 2) ?? NO_VALUE],
  rateTier: (session) => [cornerKey(session)],
  jointPlay: ({ jointPlayId }) => [jointPlayId ? 'joint' : 'solo'],
} satisfies Record<string, (session: Session) => readonly string[]>;

export type Axis = keyof typeof KEYS_BY_AXIS;

export const AXES = Object.keys(KEYS_BY_AXIS) as Axis[];

/** The rows of `axis` that a session belongs to. */
export const keysOn = (axis: Axis, session: Session): readonly string[] =>
  KEYS_BY_AXIS[axis](session);

/** A session can be in several of these rows, so they have no sum. */
export const isOverlapping = (axis: Axis): boolean => axis === 'tag' || axis === 'group';
