import type { Ledger, LedgerChange } from '../../schemas/ledger';
import { machineSchema } from '../../schemas/machine';
import { sessionSchema, type Session } from '../../schemas/session';
import { storeSchema, type Corner, type Store } from '../../schemas/store';
import { cornerKey, cornerOf } from '../corner';
import { FileRefusal } from '../file-refusal';
import { LIMITS } from '../limits';
import { visitInSteps, type Task } from '../task';
import type { ImportPlan } from './import-plan';

/** The last guard before a write: throws if the plan holds a record that its schema refuses. */
export function* validatePlan(plan: ImportPlan): Task<void> {
  for (const store of plan.stores.values()) storeSchema.parse(store);
  for (const machine of plan.machines.values()) machineSchema.parse(machine);
  yield* visitInSteps(plan.sessions, (session) => sessionSchema.parse(session));
}

/** A new store takes the rates last played there, so that its next session is not at par. */
const withPlayedCorners = (store: Store, sessions: Session[]): Store => {
  const latest = new Map<string, { corner: Corner; date: string }>(
    store.corners.map((corner) => [cornerKey(corner), { corner, date: '' }])
  );

  for (const session of sessions) {
    const key = cornerKey(session);
    const { date } = session;

    if (date >= (latest.get(key)?.date ?? '')) latest.set(key, { corner: session, date });
  }
  const corners = [...latest.values()].slice(0, LIMITS.corners);

  return { ...store, corners: corners.map(({ corner }) => cornerOf(corner)) };
};

/** Only ever adds, even if the ledger has changed since the preview. */
export const importChange = (ledger: Ledger, plan: ImportPlan): LedgerChange => {
  const sessions = plan.sessions.filter(({ id }) => !ledger.sessions.has(id));

  if (ledger.sessions.size + sessions.length > LIMITS.sessions) {
    throw new FileRefusal('tooManySessions');
  }
  const played = new Map<string, Session[]>([...plan.stores.keys()].map((id) => [id, []]));
  const machineIds = new Set<string | undefined>();

  for (const session of sessions) {
    if (session.store) played.get(session.store.id)?.push(session);
    machineIds.add(session.machine?.id);
  }
  const stores = [...plan.stores.values()].flatMap((store) => {
    const there = played.get(store.id) ?? [];

    return there.length > 0 && !ledger.stores.has(store.id)
      ? [withPlayedCorners(store, there)]
      : [];
  });
  const machines = [...plan.machines.values()].filter(
    ({ id }) => machineIds.has(id) && !ledger.machines.has(id)
  );

  return { put: { sessions, stores, machines } };
};
