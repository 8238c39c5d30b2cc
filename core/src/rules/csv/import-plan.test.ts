import assert from 'node:assert/strict';
import { test } from 'node:test';

import { csvOf, importContext, importFile } from '../../testing/import-samples';
import { ledgerWith, sampleId, sampleSession } from '../../testing/samples';
import { balanceYen } from '../balance';
import { DEFAULT_CORNERS, parCorner } from '../corner';
import { applyChange } from '../ledger';
import { LIMITS } from '../limits';
import { runAtOnce } from '../task';
import { importChange } from './import-change';
import { planImport, defaultChoices } from './import-plan';
import { readTable } from './table';

const HEADER = '日付,店舗,機種,投資,回収,メモ\n';
const ROW = '2025/1/5,駅前,海,8000,0,\n';

test('each bad row is listed with its physical line and cause', () => {
  const rows = {
    noDate: ',駅前,海,1000,0,',
    ambiguousDate: '1/2/2025,駅前,海,1000,0,',
    negative: '2025/1/2,駅前,海,▲1000,0,',
    fraction: '2025/1/2,駅前,海,10.5,0,',
    ambiguousNumber: '2025/1/2,駅前,海,12.000,0,',
    wrongUnit: '2025/1/2,駅前,海,1000,500枚,',
    tooLarge: '2025/1/2,駅前,海,10000001,0,',
    tooLong: `2025/1/2,駅前,海,1000,0,${'あ'.repeat(LIMITS.noteLength + 1)}`,
    extraCells: '2025/1/2,駅前,海,12,000,5000,',
    missingCells: '2025/1/2,駅前,海,1000',
    badQuotes: '2025/1/2,駅前,海,1000,0,"open',
  };
  const { plan } = importFile(
    `${HEADER}2025/1/1,,,1,0,"a\r\nb"\n\n${Object.values(rows).join('\n')}`
  );

  assert.equal(plan.sessions.length, 1);
  assert.deepEqual(
    plan.refused.map(({ line, cause }) => [line, cause]),
    Object.keys(rows).map((cause, index) => [index + 5, cause])
  );
});

test('rates and units that cannot be right are refused', () => {
  const header = 'date,invest,out,deposit,lend_units,lend_yen,exchange_units,exchange_yen\n';
  const rows = ['0,0,50,,50,1000', '0,0,0,1000,50,1000', '0,0,50,1000,5,1000', '5,6,,,,'];
  const { plan } = importFile(header + rows.map((row) => `2025/1/1,0,${row}`).join('\n'));

  assert.deepEqual(
    plan.refused.map(({ cause }) => cause),
    ['badRate', 'badRate', 'badRate', 'pastOutUnits']
  );
});

test('identical rows are both kept, and a second import adds nothing, even after an edit', () => {
  const first = importFile(HEADER + ROW + ROW);
  const edited = { ...first.plan.sessions[0]!, date: '2025-02-02', investYen: 1 };
  const ledger = applyChange(first.ledger, { put: { sessions: [edited] } });
  const second = importFile(HEADER + ROW + ROW, { ledger });

  assert.equal(first.ledger.sessions.size, 2);
  assert.equal(second.plan.duplicates, 2);
  assert.deepEqual(second.ledger, ledger);
});

test('a later export adds only its new rows, however it was saved', () => {
  const { ledger } = importFile(HEADER + ROW);
  const later = `回収;投資;機種;店舗;日付;メモ\n0;500;海;駅前;2025-01-06;\n${'0;8,000円;海;駅前;2025-01-05;追記\n'.repeat(2)}`;
  const { plan } = importFile(later, { ledger });

  assert.deepEqual([plan.duplicates, plan.totalYen, plan.stores.size], [1, -8500, 0]);
});

test('the id of a row stays the same from version to version', () => {
  assert.equal(
    importFile(HEADER + ROW).plan.sessions[0]?.id,
    '20250105-c9f0-8a0b-844b-96aa05000000'
  );
});

test('a row copied within our own export is a second session', () => {
  const csv = csvOf([sampleSession({ investYen: 1000 })]);
  const file = `${csv}${csv.split('\r\n')[1]}`;
  const { ledger } = importFile(file);

  assert.equal(ledger.sessions.size, 2);
  assert.equal(importFile(file, { ledger }).plan.duplicates, 2);
});

test('a row that disagrees with its balance waits for a decision', () => {
  const file =
    '日付,投資,回収,収支\n2025/1/1,1000,3000,2000\n2025/1/2,1000,3000,500\n2025/1/3,,,(700)';
  const balances = (disagreement: 'holdBack' | 'amounts' | 'balance') =>
    importFile(file, { choices: { disagreement } }).plan.sessions.map(balanceYen);

  assert.deepEqual(importFile(file).plan.disagreements, [
    { line: 3, fileYen: 500, computedYen: 2000 },
    { line: 4, fileYen: -700, computedYen: 0 },
  ]);
  assert.deepEqual(balances('holdBack'), [2000]);
  assert.deepEqual(balances('amounts'), [2000, 2000, 0]);
  assert.deepEqual(balances('balance'), [2000, 500, -700]);
});

test('`out` without rates rests on the assumed corner, which can be changed', () => {
  const file = 'date,invest,out,return_yen\n2025/1/1,10000,600,\n2025/1/2,1000,600,0';
  const { plan } = importFile(file);
  const corners = { ...DEFAULT_CORNERS, slot: parCorner('slot', 5) };

  assert.deepEqual(plan.sessions.map(balanceYen), [2000, -1000]);
  assert.deepEqual(plan.assumed, { gameType: true, corners: new Set(['slot']) });
  assert.equal(importFile(file, { choices: { corners } }).plan.totalYen, -8000);
  assert.equal(importFile(file, { choices: { gameType: 'pachinko' } }).plan.totalYen, -8600);
});

test('imported sessions are shared to no group and stay outside stored balances', () => {
  const sharing = { accountId: sampleId(1), groupIds: [sampleId(2)] };
  const [session] = importFile(csvOf([sampleSession({ investStored: 50, sharing })])).plan.sessions;

  assert.deepEqual(
    [session?.investStored, session?.isOutsideStored, session?.sharing],
    [50, true, undefined]
  );
});

test('the ledger never passes its limit of sessions', () => {
  const session = sampleSession();
  const ledger = ledgerWith({
    sessions: Array.from({ length: LIMITS.sessions - 1 }, (_, n) => ({
      ...session,
      id: sampleId(n),
    })),
  });
  const table = runAtOnce(readTable(Buffer.from(HEADER + ROW + ROW)));
  const plan = runAtOnce(planImport(table, defaultChoices(table), importContext({ ledger })));

  assert.equal(plan.excess, 1);
  assert.throws(() => importChange(ledger, plan), /tooManySessions/);
  assert.equal(importFile(HEADER + ROW, { ledger }).ledger.sessions.size, LIMITS.sessions);
});

test('a session that arrives between the preview and the write is not overwritten', () => {
  const { plan, ledger } = importFile(HEADER + ROW);

  assert.deepEqual(importChange(ledger, plan), { put: { sessions: [], stores: [], machines: [] } });
});
