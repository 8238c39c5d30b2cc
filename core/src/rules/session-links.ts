import type { Ledger } from '../schemas/ledger';
import type { Session } from '../schemas/session';
import { cornerOf, haveSameRates } from './corner';

type Sessions = Ledger['sessions'];
type Direction = 'previousId' | 'nextId';

const walk = (sessions: Sessions, from: Session, direction: Direction): Session[] => {
  const found = new Map<string, Session>();
  let step = sessions.get(from[direction] ?? '');

  while (step && step.id !== from.id && !found.has(step.id)) {
    found.set(step.id, step);
    step = sessions.get(step[direction] ?? '');
  }
  return [...found.values()];
};

/** Every other session that machine moves tie to this one. */
export const linkedSessions = (sessions: Sessions, session: Session): Session[] => [
  ...walk(sessions, session, 'previousId'),
  ...walk(sessions, session, 'nextId'),
];

const sharesPlace = (a: Session, b: Session): boolean =>
  a.store?.id === b.store?.id && haveSameRates(a, b);

export const linkHolds = (first: Session, second: Session): boolean =>
  first.carriedOut === second.carriedIn && sharesPlace(first, second);

/** A new session that takes no units from the last machine may be at any store or corner. */
export const movesEmptyHanded = (sessions: Sessions, session: Session): boolean =>
  !sessions.has(session.id) &&
  session.carriedIn === 0 &&
  sessions.get(session.previousId ?? '')?.carriedOut === 0;

/** The sessions that led to this one, the latest first. */
export const sessionsBefore = (sessions: Sessions, session: Session): Session[] =>
  walk(sessions, session, 'previousId');

const withCarriedOut = (session: Session, carriedOut: number): Session => {
  const { outUnits, deposit } = session;
  const tookEverything = outUnits === deposit + session.carriedOut;

  return {
    ...session,
    carriedOut,
    outUnits: tookEverything ? deposit + carriedOut : Math.max(outUnits, deposit + carriedOut),
  };
};

/** The linked sessions that must change to agree with `session`, as they would become. */
export const followersOf = (sessions: Sessions, session: Session): Session[] =>
  linkedSessions(sessions, session).flatMap((linked) => {
    let follower = linked;

    if (!sharesPlace(linked, session)) {
      follower = { ...follower, store: session.store, ...cornerOf(session) };
    }
    if (linked.id === session.nextId && linked.carriedIn !== session.carriedOut) {
      follower = { ...follower, carriedIn: session.carriedOut };
    }
    if (linked.id === session.previousId && linked.carriedOut !== session.carriedIn) {
      follower = withCarriedOut(follower, session.carriedIn);
    }
    return follower === linked ? [] : [follower];
  });

/** `session` without the links that no longer hold, then the neighbours that it lets go of. */
export const cutBrokenLinks = (sessions: Sessions, session: Session): [Session, ...Session[]] => {
  const previous = sessions.get(session.previousId ?? '');
  const next = sessions.get(session.nextId ?? '');
  const released: Session[] = [];
  let kept = session;

  if (previous && !linkHolds(previous, session)) {
    kept = { ...kept, previousId: undefined };
    released.push({ ...previous, nextId: undefined });
  }
  if (next && !linkHolds(session, next)) {
    kept = { ...kept, nextId: undefined };
    released.push({ ...next, previousId: undefined });
  }
  return [kept, ...released];
};
