import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import fc from 'fast-check';

import { importFile } from '../../testing/import-samples';
import { FILE_LIMITS, FileRefusal } from '../file-refusal';
import { assignRole, missingRoles } from './columns';
import expected from './fixtures/expected.json';

const fixture = (name: string) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));

for (const [name, answer] of Object.entries(expected)) {
  test(`${name} gives its known result`, () => {
    const { plan } = importFile(fixture(name));

    assert.deepEqual([plan.sessions.length, plan.totalYen], [answer.sessions, answer.totalYen]);
    assert.deepEqual(
      plan.refused.map(({ line }) => String(line)),
      Object.keys('refusedLines' in answer ? answer.refusedLines : {})
    );
    assert.deepEqual(plan.disagreements, []);
  });
}

const PLAIN = '日付,店舗,投資,回収\n2025/1/2,髙橋①😀,12000,30500\n2025/1/3,駅前,8000,0\n';
const utf16 = Buffer.from(`\uFEFF${PLAIN}`, 'utf16le');

const SAVED_AS = {
  'UTF-8 with a BOM': `\uFEFF${PLAIN}`,
  'UTF-16 little-endian': utf16,
  'UTF-16 big-endian': Buffer.from(utf16).swap16(),
  'CR line ends': PLAIN.replaceAll('\n', '\r'),
  'mixed line ends': PLAIN.replace('\n', '\r\n'),
  'tabs, with commas in amounts': PLAIN.replaceAll(',', '\t').replace(/(\d)(\d00)\b/g, '$1,$2'),
  'semicolons under a sep line': `sep=;\n${PLAIN.replaceAll(',', ';')}`,
  'a title and a summary above': `収支表\n出力日,2025/2/1\n投資,回収\n20000,30500\n\n${PLAIN}`,
  'total rows and a second header': `${PLAIN},1月合計,20000,30500\n日付,店舗,投資,回収\nTotal,,1,2\n`,
  'prepared empty days': `${PLAIN}2025/1/4,,,\n,,0,0\n`,
  'English headers': PLAIN.replace(/.*/, ' DATE , Hall Name ,Investment (yen),RECOVERY'),
  'a separator after each row': PLAIN.replace(/0\n/g, '0,\n'),
  'spreadsheet numbers': PLAIN.replace('12000', '"￥１２，０００"')
    .replace('30500', '30500.0')
    .replace(',0\n', ',-\n'),
};

for (const [way, file] of Object.entries(SAVED_AS)) {
  test(`a file saved with ${way} reads the same`, () => {
    const { plan } = importFile(file);

    assert.deepEqual(plan.refused, []);
    assert.deepEqual(
      plan.sessions.map((s) => [s.date, s.store?.name, s.investYen, s.returnYen]),
      [
        ['2025-01-02', '髙橋①😀', 12_000, 30_500],
        ['2025-01-03', '駅前', 8000, 0],
      ]
    );
  });
}

test('Shift_JIS keeps the characters that only Windows has, and half-width kana', () => {
  const [, session] = importFile(fixture('excel-shift-jis.csv')).plan.sessions;
  const kanaOnly = Buffer.concat([Buffer.from('2025/1/1,1000,0,'), Buffer.from([0xb1, 0xb2])]);

  assert.deepEqual([session?.store?.name, session?.machine?.name], ['髙橋ホール①', 'ｱｲﾑｼﾞｬｸﾞﾗｰEX']);
  assert.equal(importFile(kanaOnly).plan.sessions[0]?.note, 'ｱｲ');
});

test('unknown headers wait to be mapped', () => {
  const file = 'いつ,使った,戻った\n2025/1/2,1000,4000\n';
  const { table, plan } = importFile(file);
  const roles = assignRole(assignRole(table.roles, 1, 'invest'), 2, 'return_yen');

  assert.deepEqual([missingRoles(table.roles), plan.sessions], [['invest', 'return_yen'], []]);
  assert.equal(importFile(file, { choices: { roles } }).plan.totalYen, 3000);
});

test('amounts are not guessed between two columns, in another unit or without a header', () => {
  for (const file of [
    '日付,投資,投資額,回収\n2025/1/2,1,2,3',
    '日付,投資(千円),回収\n2025/1/2,1,2',
    '2025/1/2,210,8000,500',
    '2025/1/2,駅前,8000,500',
  ]) {
    assert.ok(missingRoles(importFile(file).table.roles).includes('invest'), file);
  }
});

test('a file that is no ledger, or too large, is refused whole', () => {
  const png = [0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10, 0, 0, 0, 13, 0xff, 0xd8];

  for (const [file, fault] of [
    ['', /notLedger/],
    ['name,email\nA,a@example.com', /notLedger/],
    ['{"format":"pachinko-ledger-backup","version":1,"createdAt":5}', /notLedger/],
    [Uint8Array.from(png), /notLedger|notText/],
    ['2025/1/1,1000,0,\u001b[32m大晦日\u001b[0m', /notText/],
    [`${PLAIN}2025/1/4,"open${PLAIN.repeat(30_000)}`, /endlessRow at 4/],
    [new Uint8Array(FILE_LIMITS.csvBytes + 1), /tooLarge/],
    ['2025/1/1,1,2\n'.repeat(130_000), /tooManySessions/],
  ] as const) {
    assert.throws(() => importFile(file), fault);
  }
});

test('a damaged file is refused, or each of its rows is accounted for', () => {
  const edit = fc.tuple(fc.nat(), fc.oneof(fc.nat(255), fc.constantFrom(10, 34, 44)));

  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(expected)),
      fc.array(edit, { maxLength: 4 }),
      (name, edits) => {
        const bytes = fixture(name);

        for (const [at, byte] of edits) bytes[at % bytes.length] = byte;
        try {
          const { table, plan } = importFile(bytes);
          const lists = [plan.sessions, plan.refused, plan.disagreements, plan.skippedLines];

          if (missingRoles(table.roles).length > 0) return;
          assert.equal(lists.flat().length, table.rows.length - (table.headers ? 1 : 0));
        } catch (error) {
          if (!(error instanceof FileRefusal)) throw error;
        }
      }
    ),
    { seed: 5, numRuns: 1000 }
  );
});
