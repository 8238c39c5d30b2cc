import type { Ledger, LedgerChange } from '../schemas/ledger';
import { sessionSchema, type Session } from '../schemas/session';
import { applyChange, nextStamp } from './ledger';
import { LIMITS } from './limits';
import { LedgerRefusal } from './refusal';
import { cutBrokenLinks, followersOf, linkedSessions } from './session-links';
import { findShortfall, usesStoredUnits } from './stored-units';

/** What becomes of linked sessions that an edit would leave in disagreement. */
export type LinkChoice = 'follow' | 'unlink';

const refuseShortfall = (ledger: Ledger, change: LedgerChange): LedgerChange => {
  const ids = [
    ...(change.put?.sessions ?? []).map(({ id }) => id),
    ...(change.remove?.sessions ?? []),
  ];
  const touched = [...(change.put?.sessions ?? []), ...ids.map((id) => ledger.sessions.get(id))];
  if (!touched.some(usesStoredUnits)) return change;

  const shortfall = findShortfall(ledger, applyChange(ledger, change), ids);
  if (shortfall) throw new LedgerRefusal({ code: 'storedShort', ...shortfall });
  return change;
};

/** Validates sessions and stamps them as edited, which also queues their shares. */
export const stampSessions = (ledger: Ledger, sessions: Session[], now: number): Session[] =>
  sessions.map((session) => {
    if (usesStoredUnits(session) && !session.store) {
      throw new LedgerRefusal({ code: 'storedNeedsStore' });
    }
    return sessionSchema.parse({
      ...session,
      updatedAt: nextStamp(ledger.sessions.get(session.id), now),
    });
  });

/** Ties a new session to the one that it was moved from, if that one is still free. */
const attach = (ledger: Ledger, session: Session): { session: Session; previous?: Session } => {
  const previous = ledger.sessions.get(session.previousId ?? '');

  if (!session.previousId || previous?.nextId === session.id) return { session };
  if (!previous || previous.nextId) return { session: { ...session, previousId: undefined } };
  return { session, previous: { ...previous, nextId: session.id } };
};

/** Adds or replaces a session. Throws a `LedgerRefusal` where the rules forbid it. */
export const saveSession = (
  ledger: Ledger,
  draft: Session,
  now: number,
  links: LinkChoice = 'follow'
): LedgerChange => {
  if (!ledger.sessions.has(draft.id) && ledger.sessions.size >= LIMITS.sessions) {
    throw new LedgerRefusal({ code: 'tooManySessions' });
  }
  const { session, previous } = attach(ledger, draft);
  const around = previous ? new Map(ledger.sessions).set(previous.id, previous) : ledger.sessions;
  const changed =
    links === 'follow'
      ? [session, ...followersOf(around, session)]
      : cutBrokenLinks(around, session);

  if (previous && !changed.some(({ id }) => id === previous.id)) changed.push(previous);
  return refuseShortfall(ledger, { put: { sessions: stampSessions(ledger, changed, now) } });
};

/** Changes the ledger's present copy of a session, so that nothing else in it is overwritten. */
export const editSession = (
  ledger: Ledger,
  id: string,
  edit: (session: Session) => Partial<Session>,
  now: number,
  links: LinkChoice = 'follow'
): LedgerChange => {
  const session = ledger.sessions.get(id);
  if (!session) throw new LedgerRefusal({ code: 'sessionGone' });

  return saveSession(ledger, { ...session, ...edit(session) }, now, links);
};

/** Deletes a session, alone or with all that are linked to it, and queues its removal from groups. */
export const deleteSession = (
  ledger: Ledger,
  id: string,
  linked: 'keep' | 'delete' = 'keep'
): LedgerChange => {
  const session = ledger.sessions.get(id);
  if (!session) return {};

  const others = linkedSessions(ledger.sessions, session);
  const deleted = linked === 'delete' ? [session, ...others] : [session];
  // Links are local, so letting go of one is no edit and needs no new stamp.
  const released = (linked === 'delete' ? [] : others).flatMap((other): Session[] => {
    if (other.nextId === id) return [{ ...other, nextId: undefined }];
    return other.previousId === id ? [{ ...other, previousId: undefined }] : [];
  });
  const removals = deleted.flatMap((gone) =>
    gone.sharing ? [{ id: gone.id, accountId: gone.sharing.accountId }] : []
  );

  return refuseShortfall(ledger, {
    put: { sessions: released, removals },
    remove: { sessions: deleted.map((gone) => gone.id) },
  });
};
