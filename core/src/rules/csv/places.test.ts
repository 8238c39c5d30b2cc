import assert from 'node:assert/strict';
import { test } from 'node:test';

import { csvOf, importFile } from '../../testing/import-samples';
import { ledgerWith, sampleId, sampleSession } from '../../testing/samples';
import { setupFor } from '../machine-presets';

const directory = [
  { id: 's1', name: '駅前ホール', prefecture: '東京都', city: '港区' },
  { id: 's2', name: '中央会館', prefecture: '東京都', city: '港区' },
  { id: 's3', name: '中央会館', prefecture: '大阪府', city: '堺市' },
];
const catalog = [
  { id: 'm1', name: 'アイムジャグラーEX', gameType: 'slot' as const },
  { id: 'm2', name: 'P大海物語5', gameType: 'pachinko' as const },
  { id: 'm3', name: '北斗の拳', gameType: 'slot' as const },
  { id: 'm4', name: '北斗の拳', gameType: 'pachinko' as const },
];

const importRows = (header: string, rows: string[], fields = {}) =>
  importFile(
    [`日付,投資,回収,${header}`, ...rows.map((row) => `2025/1/1,1000,0,${row}`)].join('\n'),
    { directory, catalog, ...fields }
  );

test('a name that matches one store is linked, and any other becomes one private store', () => {
  const { plan, ledger } = importRows('店舗', ['駅前 ホール', '中央会館', '中央会館']);
  const [, first, second] = plan.sessions;

  assert.deepEqual(
    [...ledger.stores.values()].map(({ id, city, isPrivate }) => [id, city, isPrivate]),
    [
      ['s1', '港区', false],
      [first?.store?.id, '', true],
    ]
  );
  assert.equal(first?.store?.id, second?.store?.id);
});

test('an id wins over a name', () => {
  const { plan } = importRows('店舗,store_id,machine_id', ['駅前ホール,s3,m4']);

  assert.deepEqual(
    plan.sessions.map(({ store, machine, gameType }) => [store?.id, machine?.name, gameType]),
    [['s3', '北斗の拳', 'pachinko']]
  );
});

test('the game type comes from the file, else the catalog, else the choice', () => {
  const rows = ['ｱｲﾑｼﾞｬｸﾞﾗｰex,', 'P大海物語5,', '北斗の拳,4パチ', '北斗の拳,パチスロ', '北斗の拳,'];
  const { plan, ledger } = importRows('機種,種別', rows);

  assert.deepEqual(
    plan.sessions.map(({ machine, gameType }) => `${machine?.id} ${gameType}`),
    ['m1 slot', 'm2 pachinko', 'm4 pachinko', 'm3 slot', 'm3 slot']
  );
  assert.equal(ledger.machines.size, 0);
});

test('a second file reuses the private stores and machines of the first', () => {
  const { ledger } = importRows('店舗,機種,種別', ['近所,古い台,パチ']);
  const next = importRows('店舗,機種,台番号', ['近所,古い台,7'], { ledger });

  assert.deepEqual([next.ledger.stores.size, next.ledger.machines.size], [1, 1]);
  assert.equal(next.plan.sessions[0]?.gameType, 'pachinko');
});

test('a row that is held back leaves no store or machine behind', () => {
  const { ledger } = importRows('店舗,機種,収支', ['近所,古い台,5']);

  assert.deepEqual([ledger.stores.size, ledger.machines.size], [0, 0]);
});

test('a new store starts with the rates last played there', () => {
  const store = { id: sampleId(1), name: '近所' };
  const at = (date: string, units: number) =>
    sampleSession({ date, store, exchange: { units, yen: 1000 } });
  const { ledger } = importFile(csvOf([at('2026-01-01', 52), at('2026-02-01', 56)]));

  assert.deepEqual(
    ledger.stores.get(store.id)?.corners.map(({ exchange }) => exchange.units),
    [56, 250]
  );
});

test('a memo column fills the field of that name on the machine', () => {
  const field = { key: sampleId(1), label: '差枚', type: 'number' as const };
  const setup = { ...setupFor(new Map(), undefined, 'slot'), memoFields: [field] };
  const ledger = ledgerWith({ machines: [{ ...catalog[0]!, isPrivate: false, setup }] });
  const { plan } = importRows('machine_id,memo_number:差枚', ['m1,-120'], { ledger });

  assert.deepEqual(plan.sessions[0]?.memo, [{ ...field, value: '-120' }]);
});
