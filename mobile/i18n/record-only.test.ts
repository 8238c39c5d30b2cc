import { BUILT_IN_STATES, PRESETS } from '@pachinko-ledger/core/rules/machine-presets';
import { findForecast } from '@pachinko-ledger/core/rules/record-only';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import catalog from '@/assets/data/machines.json';
import machineList from '@/assets/data/source/machines.json';
import spellings from '@/assets/data/source/spellings.json';

import { en } from '@/i18n/en';
import { ja } from '@/i18n/ja';

// The disclaimer has to name what the app does not do. Only these words, in that string, pass.
const DENIALS = [
  'It takes no bets, makes no payouts and gives no win odds.',
  '賭けの受付、金品の払い出し、勝つ確率の提示は一切行いません。',
];
const MACHINE_FIELDS = [
  'id',
  'name',
  'gameType',
  'maker',
  'releasedOn',
  'keys',
  'reading',
  'aliases',
  'source',
];
// A maker's company name, which is also the word for a break-even line.
const MAKER_NAMED_BORDER = 'ボーダー';

const leavesOf = (value: unknown, path = ''): [string, unknown][] =>
  value !== null && typeof value === 'object'
    ? Object.entries(value).flatMap(([key, inner]) =>
        leavesOf(inner, path ? `${path}.${key}` : key)
      )
    : [[path, value]];

/** Any number counts as a breach: strings, presets and the catalog hold names only. */
const breachesIn = (value: unknown, productName?: string) =>
  leavesOf(value).flatMap(([path, leaf]) => {
    const breach = typeof leaf === 'string' ? findForecast(leaf, productName) : 'figure';

    return breach ? [`${path}: ${breach} in "${leaf}"`] : [];
  });

const stringBreaches = (strings: typeof en) => {
  const disclaimer = DENIALS.reduce(
    (text, denial) => text.replace(denial, ''),
    strings.welcome.disclaimer
  );

  return breachesIn({ ...strings, welcome: { ...strings.welcome, disclaimer } });
};

const machineBreaches = (rows: { name: string; maker?: string; keys?: string }[]) =>
  rows.flatMap(({ maker, ...row }) => [
    ...Object.keys(row).filter((field) => !MACHINE_FIELDS.includes(field)),
    ...breachesIn({ ...row, maker: maker === MAKER_NAMED_BORDER ? '' : (maker ?? '') }, row.name),
  ]);

const swiftBreaches = (source: string) =>
  breachesIn(source.match(/"""[^]*?"""|"(?:[^"\\\n]|\\.)*"/g) ?? []);

const nativeSources = () =>
  ['targets', 'native'].flatMap((folder) => {
    const root = join(__dirname, '..', folder);

    return readdirSync(root, { recursive: true, encoding: 'utf8' })
      .filter((file) => /\.(swift|strings|xcstrings)$/.test(file))
      .map((file) => readFileSync(join(root, file), 'utf8'));
  });

describe('the app only records', () => {
  test.each([
    ['English', en],
    ['Japanese', ja],
  ])('in every %s string', (_, strings) => {
    expect(stringBreaches(strings)).toEqual([]);
  });

  test('in every string of the lock-screen card', () => {
    const sources = nativeSources();

    expect(sources.join('')).toContain('ActivityConfiguration');
    expect(sources.flatMap(swiftBreaches)).toEqual([]);
  });

  test('in the presets', () => {
    expect(breachesIn({ PRESETS, BUILT_IN_STATES })).toEqual([]);
  });

  test('in the catalog', () => {
    expect(machineBreaches([...machineList, ...catalog])).toEqual([]);
    expect(breachesIn(spellings)).toEqual([]);
  });
});

describe('the check catches', () => {
  test.each([
    '設定判別',
    '設定６の可能性',
    '高設定です',
    '期待値 +1,200円',
    'ボーダー18回',
    '天井まであと100G',
    '機械割',
    '大当り確率',
    'ぶどう １／５．６６',
    '継続81%',
    '今がヤメ時',
    'おすすめ台',
    '友達と賭ける',
    'メンバーに送金',
    '精算する',
    'Likely setting',
    'Setting 6',
    'Expected value',
    'Above the border',
    'Games to ceiling',
    'Payout 97.5',
    'Win odds',
    'Theoretical rate',
    'You should quit',
    'Place a bet',
    'Ken owes you',
    'Settle up',
  ])('a string that says %s', (text) => {
    expect(stringBreaches({ ...en, common: { ...en.common, today: text } })).toHaveLength(1);
  });

  test('a claim added to the disclaimer, and its denial used elsewhere', () => {
    const welcome = { ...en.welcome, disclaimer: `${en.welcome.disclaimer} See the odds.` };

    expect(stringBreaches({ ...en, welcome })).toHaveLength(1);
    expect(stringBreaches({ ...en, common: { ...en.common, today: DENIALS[0]! } })).toHaveLength(1);
  });

  test('a Swift string', () => {
    expect(swiftBreaches('Text("Count")\nText("天井まで \\(left)G")')).toHaveLength(1);
  });

  test('a figure in a preset', () => {
    const [button] = PRESETS.juggler.buttons;

    expect(breachesIn({ ...button, name: 'ぶどう 1/6.02' })).toHaveLength(1);
    expect(breachesIn({ ...button, odds: 6.02 })).toHaveLength(1);
  });

  test("a catalog field, or a figure that is not the product's name", () => {
    const row = { name: 'Pシンフォギア 1/77ver.', aliases: ['シンフォ 1/77'] };

    expect(machineBreaches([row])).toEqual([]);
    expect(machineBreaches([{ ...row, aliases: ['1/319'] } as typeof row])).toHaveLength(1);
    expect(machineBreaches([{ ...row, spec: 'high' } as typeof row])).toEqual(['spec']);
  });

  test('nothing in what a record may say', () => {
    expect(
      breachesIn(['設定', 'Settings', 'Win rate', '勝率', '合算', 'between', 'アルファベット'])
    ).toEqual([]);
  });
});
