import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import type { Ledger, LedgerChange } from '../schemas/ledger';
import type { Session } from '../schemas/session';
import { ledgerWith, sampleId, sampleSession, sampleSessions } from '../testing/samples';
import { balanceYen } from './balance';
import { DEFAULT_CORNERS, parCorner } from './corner';
import { applyChange } from './ledger';
import { LIMITS } from './limits';
import { correctRates, previewCorrection, suggestedRange } from './rate-correction';
import { deleteSession, editSession, saveSession } from './session-save';
import { hasPlayedSince, newSession, sessionAfterMove, unfinishedMove } from './session-start';
import {
  cashOutStored,
  offerCorner,
  removeCorner,
  saveCorner,
  setStoredBalance,
} from './store-edits';
import { storedBalance, storedHistory, storedMovements } from './stored-units';

const NOW = Date.UTC(2026, 4, 1, 3);
const store = { id: 'hall', name: '駅前ホール' };
const card = { storeId: store.id, cornerKey: 'slot:20' };
const nonPar = { ...DEFAULT_CORNERS.slot, exchange: { units: 56, yen: 1000 } };

let ledger: Ledger;
const apply = (change: LedgerChange) => (ledger = applyChange(ledger, change));
const read = (id: string) => ledger.sessions.get(id)!;
const edit = (id: string, fields: Partial<Session>, links?: 'unlink') =>
  apply(editSession(ledger, id, () => fields, NOW, links));
const add = (fields: Partial<Session>) => {
  const session = sampleSession({ store, ...fields });

  apply(saveSession(ledger, session, NOW));
  return session.id;
};
const move = (fromId: string, fields: Partial<Session>) =>
  add({ ...sessionAfterMove(read(fromId), sampleSession().id, NOW), ...fields });
const short = (missingUnits: number) => ({
  reason: { code: 'storedShort', ...card, missingUnits },
});

beforeEach(() => {
  const corners = Object.values(DEFAULT_CORNERS);

  ledger = ledgerWith({
    stores: [{ ...store, prefecture: '', city: '', isPrivate: true, corners, updatedAt: 0 }],
  });
  apply(setStoredBalance(ledger, card, 300, sampleId(1), 0));
});

test('an overdraft is refused, and an edit reverses the old amount first', () => {
  assert.throws(() => add({ investStored: 400 }), short(100));
  const id = add({ investStored: 200 });

  assert.equal(storedBalance(ledger, card), 100);
  edit(id, { investStored: 300 });
  assert.equal(storedBalance(ledger, card), 0);
  apply(deleteSession(ledger, id));
  assert.equal(storedBalance(ledger, card), 300);
});

test('a session’s own deposit cannot pay for its replay, in a later edit either', () => {
  assert.throws(() => add({ investStored: 400, outUnits: 900, deposit: 900 }), short(100));
  const id = add({ outUnits: 900, deposit: 900 });

  assert.throws(() => edit(id, { investStored: 400 }), short(100));
});

test('a replay can be raised after later sessions spent the deposit, but the deposit cannot go', () => {
  const first = add({ investStored: 100, outUnits: 900, deposit: 900 });

  add({ investStored: 800 });
  edit(first, { investStored: 300 });
  assert.equal(storedBalance(ledger, card), 100);
  assert.throws(() => apply(deleteSession(ledger, first)), short(500));
  assert.throws(() => edit(first, { investStored: 0, ...parCorner('slot', 5) }), short(500));
});

test('a card left short by a group edit blocks only what lowers it further', () => {
  const id = add({ investStored: 300 });

  apply({ put: { sessions: [{ ...read(id), investStored: 500 }] } });
  edit(id, { note: '確認する' });
  edit(id, { investStored: 450 });
  assert.throws(() => edit(id, { investStored: 460 }), short(160));
});

test('stored units need a store, unless the session is outside the stored sum', () => {
  assert.throws(() => add({ store: undefined, investStored: 1 }), {
    reason: { code: 'storedNeedsStore' },
  });
  edit(add({ investStored: 5000, isOutsideStored: true }), { investStored: 6000 });
  assert.equal(storedBalance(ledger, card), 300);
});

test('the history shows each movement with the balance after it', () => {
  add({ investStored: 200, outUnits: 500, deposit: 400 });
  apply(cashOutStored(ledger, card, 450, sampleId(2), NOW + 86_400_000));
  apply(setStoredBalance(ledger, card, 60, sampleId(3), NOW + 86_400_001));

  assert.deepEqual(
    storedHistory(storedMovements(ledger)).map(({ kind, units, balance }) => [
      kind,
      units,
      balance,
    ]),
    [
      ['correction', 10, 60],
      ['cashOut', -450, 50],
      ['deposit', 400, 500],
      ['replay', -200, 100],
      ['opening', 300, 300],
    ]
  );
  assert.throws(() => cashOutStored(ledger, card, 61, sampleId(4), NOW), short(1));
  assert.throws(() => removeCorner(ledger, card, NOW), { reason: { code: 'cornerInUse' } });
});

test('a store’s new rate reaches the next session and no past one, until it is corrected', () => {
  const [early, late] = ['2026-04-01', '2026-04-20'].map((date) => add({ date, outUnits: 560 }));
  const correction = { storeId: store.id, corner: nonPar, from: '2026-04-10', to: '2026-04-30' };

  apply(saveCorner(ledger, store.id, nonPar, NOW));
  assert.deepEqual(newSession(ledger, sampleId(5), NOW).exchange, nonPar.exchange);
  assert.deepEqual(previewCorrection(ledger, correction).after.map(balanceYen), [10_000]);
  assert.equal(balanceYen(read(late!)), 11_200);

  apply(correctRates(ledger, correction, NOW));
  assert.deepEqual([early!, late!].map(read).map(balanceYen), [11_200, 10_000]);
});

test('a correction starts at the latest wrong rate, and leaves an earlier real one alone', () => {
  add({ date: '2026-04-01' });
  for (const date of ['2026-04-20', '2026-04-10']) add({ date, ...nonPar });
  const corner = { ...nonPar, exchange: { units: 52, yen: 1000 } };

  assert.deepEqual(suggestedRange(ledger, store.id, corner), {
    from: '2026-04-10',
    to: '2026-04-20',
  });
  assert.equal(hasPlayedSince(ledger, store.id, '2026-04-19'), true);
  assert.equal(hasPlayedSince(ledger, store.id, '2026-04-20'), false);
});

test('rates typed before the store was chosen never replace that store’s own', () => {
  apply(offerCorner(ledger, store.id, nonPar, NOW));
  apply(offerCorner(ledger, store.id, DEFAULT_CORNERS.slot, NOW));
  assert.deepEqual(ledger.stores.get(store.id)!.corners[0], nonPar);
});

test('a move is unfinished until its next session is saved, or the day ends', () => {
  const first = add({ outUnits: 800, carriedOut: 800 });

  assert.equal(unfinishedMove(ledger, NOW)?.id, first);
  assert.equal(unfinishedMove(ledger, NOW + 86_400_000), undefined);
  move(first, {});
  assert.equal(unfinishedMove(ledger, NOW), undefined);
});

test('a new session starts at the place last used, not at an import’s last row', () => {
  const machine = { id: 'm', name: '新ハナビ' };

  add({ machine, date: '2020-01-01', ...parCorner('slot', 5) });
  apply({
    put: { sessions: sampleSessions(3).map((row) => ({ ...row, isOutsideStored: true as const })) },
  });
  const session = newSession(ledger, sampleId(5), NOW);

  assert.deepEqual([session.store, session.machine, session.lend.units], [store, machine, 200]);
});

test('linked sessions follow each other’s units and rates, or are unlinked', () => {
  const first = add({ outUnits: 800, carriedOut: 800 });
  const second = move(first, { outUnits: 500, carriedOut: 500 });
  const third = move(second, {});

  edit(second, { carriedIn: 850, ...nonPar });
  assert.deepEqual([read(first).outUnits, read(first).carriedOut], [850, 850]);
  assert.deepEqual(
    [read(first).exchange, read(third).exchange],
    [nonPar.exchange, nonPar.exchange]
  );

  edit(second, { carriedOut: 400 }, 'unlink');
  assert.deepEqual([read(second).previousId, read(second).nextId], [first, undefined]);
  assert.deepEqual([read(third).previousId, read(third).carriedIn], [undefined, 500]);
});

test('deleting keeps or takes the linked sessions, and queues removal from groups', () => {
  const sharing = { accountId: sampleId(7), groupIds: [sampleId(8)] };
  const first = add({ outUnits: 800, carriedOut: 800, sharing });
  const second = move(first, {});

  assert.equal(applyChange(ledger, deleteSession(ledger, second, 'delete')).sessions.size, 0);
  apply(deleteSession(ledger, first));
  assert.deepEqual([read(second).previousId, read(second).carriedIn], [undefined, 800]);
  assert.deepEqual([...ledger.removals.keys()], [first]);
});

test('an edit is stamped later than its copy, whatever the clock says', () => {
  const id = add({});

  apply(editSession(ledger, id, () => ({ investYen: 1000 }), 5));
  assert.equal(read(id).updatedAt, NOW + 1);
});

test('a full ledger takes edits but no new session', () => {
  const session = sampleSession();
  const sessions = new Map(
    Array.from({ length: LIMITS.sessions - 1 }, (_, n) => [String(n), session])
  );

  ledger = { ...ledger, sessions };
  edit(add({}), { investYen: 1000 });
  assert.throws(() => add({}), { reason: { code: 'tooManySessions' } });
});
