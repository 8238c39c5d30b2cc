import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';
import Papa from 'papaparse';

import type { Session } from '../../schemas/session';
import { arbitrarySessions } from '../../testing/arbitrary-sessions';
import { csvOf, importFile } from '../../testing/import-samples';
import { ledgerWith, sampleId, sampleSession, sampleSessions } from '../../testing/samples';
import { totalsOf } from '../totals';

const rowsOf = (csv: string) =>
  Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;

const recorded = ({ createdAt, updatedAt, isOutsideStored, memo, ...rest }: Session) => ({
  ...rest,
  memo: memo.map(({ label, type, value }) => JSON.stringify([label, type, value])).sort(),
});

test('an export has a BOM, CRLF, the stated header and finished sessions, oldest first', () => {
  const csv = csvOf([
    sampleSession({ id: sampleId(2), date: '2026-05-02', investYen: 3000 }),
    sampleSession({ id: sampleId(1), investYen: 10_000, outUnits: 600 }),
    sampleSession({ isInProgress: true }),
  ]);

  assert.deepEqual(csv.split('\r\n'), [
    '\uFEFFdate,store,machine,invest,out,balance,game_type,invest_stored,carried_in,carried_out,deposit,return_yen,lend_units,lend_yen,exchange_units,exchange_yen,start_time,end_time,games,cabinet,tags,note,id,store_id,machine_id',
    `2026-05-01,,,10000,600,2000,slot,0,0,0,0,,50,1000,50,1000,,,,,,,${sampleId(1)},,`,
    `2026-05-02,,,3000,0,-3000,slot,0,0,0,0,,50,1000,50,1000,,,,,,,${sampleId(2)},,`,
    '',
  ]);
});

test('no text cell can run as a formula, and numbers stay numbers', () => {
  fc.assert(
    fc.property(arbitrarySessions, (sessions) => {
      for (const cell of Papa.parse<string[]>(csvOf(sessions), { delimiter: ',' }).data.flat()) {
        assert.doesNotMatch(cell, /^(?!-\d+$)[\s=+\-@＝]/);
      }
    }),
    { seed: 1 }
  );
  const memo = [{ key: sampleId(1), label: '差枚', type: 'number' as const, value: '-120' }];

  assert.equal(rowsOf(csvOf([sampleSession({ memo })]))[0]?.['memo_number:差枚'], '-120');
});

test('export then import into an empty ledger gives the same balances and text', () => {
  fc.assert(
    fc.property(arbitrarySessions, (sessions) => {
      const { plan, ledger } = importFile(csvOf(sessions));

      assert.deepEqual([plan.refused, plan.disagreements, plan.skippedLines], [[], [], []]);
      assert.equal(plan.totalYen, totalsOf(sessions).yen);
      for (const session of sessions) {
        assert.deepEqual(recorded(ledger.sessions.get(session.id)!), recorded(session));
      }
    }),
    { seed: 2, numRuns: 300 }
  );
});

test('an export adds nothing to the ledger that it came from', () => {
  const sessions = sampleSessions(50);
  const { plan } = importFile(csvOf(sessions), { ledger: ledgerWith({ sessions }) });

  assert.deepEqual([plan.sessions.length, plan.duplicates], [0, 50]);
});

test('a file of many chunks keeps every row, note and line number', () => {
  const note = '一行目 "a",\n二行目';
  const sessions = sampleSessions(4000).map((session) => ({ ...session, note }));
  const { plan } = importFile(`${csvOf(sessions)}2026-02-30,,,1,1\r\n`);

  assert.equal(plan.sessions.filter((session) => session.note === note).length, 4000);
  assert.equal(plan.totalYen, totalsOf(sessions).yen);
  assert.deepEqual(
    plan.refused.map(({ line }) => line),
    [8002]
  );
});

test('a control character in a note cannot spoil the encoding of the file', () => {
  const { plan } = importFile(csvOf([sampleSession({ note: '朝\u001b一' })]));

  assert.equal(plan.sessions[0]?.note, '朝 一');
});
