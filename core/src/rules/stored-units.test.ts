import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Ledger, LedgerChange } from '../schemas/ledger';
import type { Session } from '../schemas/session';
import { sampleId, sampleSession } from '../testing/samples';
import { cornerKey, parCorner } from './corner';
import { applyChange, EMPTY_LEDGER } from './ledger';
import { LedgerRefusal } from './refusal';
import { linkHolds } from './session-links';
import { deleteSession, saveSession } from './session-save';
import { sessionAfterMove } from './session-start';
import { setStoredBalance } from './store-edits';
import { storedBalance } from './stored-units';

const PLACES = ['east', 'west'].flatMap((id) =>
  [20, 5].map((price) => ({ store: { id, name: id }, ...parCorner('slot', price) }))
);
const cardAt = (place: (typeof PLACES)[number]) => ({
  storeId: place.store.id,
  cornerKey: cornerKey(place),
});

const step = fc.record({
  kind: fc.constantFrom('save', 'edit', 'relocate', 'move', 'delete', 'correct'),
  target: fc.nat(),
  place: fc.constantFrom(...PLACES),
  investStored: fc.nat(400),
  deposit: fc.nat(400),
  carriedOut: fc.nat(3),
  isLinkKept: fc.boolean(),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

const changeFor = (
  ledger: Ledger,
  { kind, target, place, isLinkKept, ...typed }: Step,
  n: number
): LedgerChange => {
  const amounts = { ...typed, outUnits: typed.deposit + typed.carriedOut };
  const old = [...ledger.sessions.values()][target % ledger.sessions.size];
  const save = (session: Session) =>
    saveSession(ledger, session, n, isLinkKept ? 'follow' : 'unlink');

  if (kind === 'correct')
    return setStoredBalance(ledger, cardAt(place), typed.deposit * 3, sampleId(n), n);
  if (kind === 'save' || !old) return save(sampleSession({ ...place, ...amounts }));
  if (kind === 'edit') return save({ ...old, ...amounts });
  if (kind === 'relocate') return save({ ...old, ...place });
  if (kind === 'move') return save({ ...sessionAfterMove(old, sampleId(n), n), ...amounts });
  return deleteSession(ledger, old.id, isLinkKept ? 'keep' : 'delete');
};

test('any order of save, edit, move and delete leaves the right stored balance and sound links', () => {
  const seen = { accepted: 0, refused: 0, links: 0 };

  fc.assert(
    fc.property(fc.array(step, { minLength: 20, maxLength: 60 }), (steps) => {
      // The model is a running counter for each card, as a store's own machine keeps it.
      const counters = new Map(PLACES.map((place) => [JSON.stringify(cardAt(place)), 0]));
      const book = (session: Session | undefined, sign: number) => {
        if (!session) return;
        const key = JSON.stringify(cardAt({ ...session, store: session.store! }));

        counters.set(key, counters.get(key)! + sign * (session.deposit - session.investStored));
      };
      let ledger = EMPTY_LEDGER;

      steps.forEach((next, n) => {
        try {
          const change = changeFor(ledger, next, n);

          if (next.kind === 'correct')
            counters.set(JSON.stringify(cardAt(next.place)), next.deposit * 3);
          for (const id of change.remove?.sessions ?? []) book(ledger.sessions.get(id), -1);
          for (const session of change.put?.sessions ?? []) {
            book(ledger.sessions.get(session.id), -1);
            book(session, 1);
          }
          ledger = applyChange(ledger, change);
          seen.accepted += 1;
        } catch (error) {
          if (!(error instanceof LedgerRefusal)) throw error;
          seen.refused += 1;
        }

        for (const [key, units] of counters) {
          assert.equal(storedBalance(ledger, JSON.parse(key)), units);
          assert.ok(units >= 0);
        }
        for (const session of ledger.sessions.values()) {
          if (session.previousId)
            assert.equal(ledger.sessions.get(session.previousId)?.nextId, session.id);
          if (!session.nextId) continue;
          assert.equal(ledger.sessions.get(session.nextId)?.previousId, session.id);
          assert.ok(linkHolds(session, ledger.sessions.get(session.nextId)!));
          seen.links += 1;
        }
      });
    }),
    { seed: 9, numRuns: 200 }
  );
  assert.ok(
    Object.values(seen).every((count) => count > 500),
    JSON.stringify(seen)
  );
});
