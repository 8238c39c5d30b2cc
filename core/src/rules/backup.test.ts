import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import fc from 'fast-check';

import { recordSchemas, type Ledger } from '../schemas/ledger';
import { arbitrarySessions } from '../testing/arbitrary-sessions';
import { ledgerWith, sampleId, sampleSession, sampleSessions } from '../testing/samples';
import { BACKUP_VERSION, readBackup, restoreChange, sessionsLostTo, writeBackup } from './backup';
import { FileRefusal } from './file-refusal';
import { applyChange, COLLECTIONS, EMPTY_LEDGER, preferencesOf } from './ledger';
import { LIMITS } from './limits';
import { runAtOnce } from './task';
import { totalsOf } from './totals';

// Written by version 1. It must never be edited: every later version has to open it.
const KEPT = readFileSync(new URL('../testing/fixtures/backup-v1.json', import.meta.url), 'utf8');

const write = (ledger: Ledger) => runAtOnce(writeBackup(ledger, 5)).join('');
const read = (text: string) => runAtOnce(readBackup(text));
const restore = (onto: Ledger, text: string) => applyChange(onto, restoreChange(onto, read(text)));

const edited = (edit: (document: any) => unknown) => {
  const document = JSON.parse(KEPT);

  edit(document);
  return JSON.stringify(document);
};

const settled = { ...preferencesOf(EMPTY_LEDGER), welcome: 'done' as const };

test('the kept backup opens with nothing lost', () => {
  const { ledger } = read(KEPT);

  for (const [name, records] of Object.entries(JSON.parse(KEPT).records)) {
    assert.deepEqual([...ledger[name as keyof Ledger].values()], records);
  }
  assert.equal(totalsOf(ledger.sessions.values()).yen, 11_607);
});

test('backup then restore gives the same state, whatever was there', () => {
  const base = read(KEPT).ledger;

  fc.assert(
    fc.property(arbitrarySessions, arbitrarySessions, (sessions, others) => {
      const ledger = applyChange(base, { put: { sessions } });
      const other = ledgerWith({ sessions: others, preferences: [settled] });

      assert.deepEqual(restore(other, write(ledger)), ledger);
    }),
    { seed: 6 }
  );
});

test('a backup of many pieces, or with a BOM, reads back', () => {
  const ledger = ledgerWith({ sessions: sampleSessions(450) });

  assert.deepEqual(read(`\uFEFF${write(ledger)}`).ledger, ledger);
});

test('a restore never goes back to the first launch', () => {
  const restored = restore(ledgerWith({ preferences: [settled] }), write(EMPTY_LEDGER));

  assert.equal(preferencesOf(restored).welcome, 'done');
});

test('a restored session has no tap log', () => {
  const text = edited(({ records }) => (records.sessions[0].logId = sampleId(1)));

  assert.ok([...read(text).ledger.sessions.values()].every((session) => !('logId' in session)));
  assert.doesNotMatch(
    write(ledgerWith({ sessions: [sampleSession({ logId: sampleId(1) })] })),
    /logId/
  );
});

test('an unsent delete outlives a restore, unless the backup holds its session', () => {
  const [kept, gone] = [sampleSession(), sampleSession()];
  const removals = [kept, gone].map(({ id }) => ({ id, accountId: sampleId(1) }));
  const restored = restore(ledgerWith({ removals }), write(ledgerWith({ sessions: [kept] })));

  assert.deepEqual([...restored.removals.keys()], [gone.id]);
});

test('a ledger with a loose move still gives a backup that opens', () => {
  const session = sampleSession({ nextId: sampleId(1), carriedOut: 5, outUnits: 5 });
  const { nextId, ...unlinked } = session;

  assert.deepEqual(
    read(write(ledgerWith({ sessions: [session] }))).ledger.sessions.get(session.id),
    unlinked
  );
});

test('a faulty file is refused whole, with its cause and place', () => {
  const ring = ({ records }: any) => {
    const [first, second] = records.sessions;

    first.previousId = second.id;
    second.nextId = first.id;
  };

  for (const [text, message] of [
    ['date,invest,out', 'notBackup'],
    [KEPT.slice(0, -10), 'notBackup'],
    [edited((d) => delete d.records.sessions), 'notBackup'],
    [edited((d) => Object.assign(d, { version: BACKUP_VERSION + 1, records: 0 })), 'newerVersion'],
    [edited((d) => (d.records.later = [])), 'newerVersion'],
    [edited((d) => (d.records.sessions[1].investYen = -1)), 'badRecord at sessions[1].investYen'],
    [edited((d) => d.records.stores.splice(1, 0, d.records.stores[0])), 'duplicateId at stores[1]'],
    [edited((d) => d.records.sessions.shift()), 'brokenMove at sessions[0]'],
    [edited((d) => delete d.records.sessions[1].previousId), 'brokenMove at sessions[0]'],
    [edited(ring), 'brokenMove at sessions[0]'],
    [edited((d) => (d.records.sessions = Array(LIMITS.sessions + 1).fill(0))), 'tooManySessions'],
  ] as const) {
    assert.throws(() => read(text), { name: 'FileRefusal', message });
  }
});

test('a damaged backup is refused, or holds only valid records', () => {
  const cut = fc.tuple(fc.nat(KEPT.length), fc.nat(3), fc.string({ maxLength: 2 }));
  const cutText = cut.map(
    ([at, length, text]) => KEPT.slice(0, at) + text + KEPT.slice(at + length)
  );
  const swappedValue = fc.tuple(fc.nat(400), fc.jsonValue({ maxDepth: 1 })).map(([nth, other]) => {
    let seen = 0;

    return JSON.stringify(JSON.parse(KEPT), (_, value) => (seen++ === nth ? other : value));
  });

  fc.assert(
    fc.property(fc.oneof(cutText, swappedValue), (text) => {
      try {
        const { ledger } = read(text);

        for (const name of COLLECTIONS) {
          for (const record of ledger[name].values()) recordSchemas[name].parse(record);
        }
      } catch (error) {
        if (!(error instanceof FileRefusal)) throw error;
      }
    }),
    { seed: 7, numRuns: 1500 }
  );
});

test('the sessions that a restore would drop or take back are counted', () => {
  const [same, changed, added] = [sampleSession(), sampleSession(), sampleSession()];
  const backup = read(write(ledgerWith({ sessions: [same, changed] })));
  const later = { ...changed, updatedAt: changed.updatedAt + 1 };

  assert.equal(sessionsLostTo(backup, ledgerWith({ sessions: [same, later, added] })), 2);
  assert.equal(
    sessionsLostTo(backup, ledgerWith({ sessions: [{ ...same, logId: sampleId(1) }] })),
    1
  );
});
