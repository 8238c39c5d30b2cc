import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { bundledMachines, bundledStores } from '../testing/bundled-lists';
import { sampleId, sampleSession } from '../testing/samples';
import queries from './fixtures/player-queries.json';
import { foldText } from './fold-text';
import { recentPlaceIds, withOwnPlaces } from './own-places';
import { search, type Searchable, type SearchOptions } from './search';
import { searchForm } from './search-text';
import { buildTimeline } from './timeline';

const lists = { machines: bundledMachines(), stores: bundledStores() };
const namesFound = <T extends Searchable>(list: T[], text: string, options?: SearchOptions<T>) =>
  search(list, text, options).map(({ name }) => name);
const listOf = (...names: string[]) =>
  withOwnPlaces(
    [] as Searchable[],
    names.map((name) => ({ id: name, name })),
    () => []
  );

const missesOf = (batch: typeof queries.tuned | typeof queries.heldOut) =>
  (['machines', 'stores'] as const).flatMap((list) =>
    Object.entries(batch[list])
      .filter(
        ([text, target]) => !namesFound<Searchable>(lists[list], text).slice(0, 3).includes(target)
      )
      .map(([text]) => text)
  );

describe('the bundled lists', () => {
  test('queries as players type them find their target in the first three', () => {
    assert.deepEqual(missesOf(queries.tuned), []);
  });

  test('so do queries that the ranking was not tuned to, but for one that comes fourth', () => {
    assert.deepEqual(missesOf(queries.heldOut), ['ドラハナ']);
  });

  for (const [kind, list] of Object.entries<Searchable[]>(lists)) {
    test(`each of the ${kind} is found by its own name, behind nothing but its namesakes`, () => {
      for (const entry of list) {
        const results = search(list, entry.name);
        const place = results.indexOf(entry);

        assert.ok(place >= 0, entry.name);
        for (const ahead of results.slice(0, place)) {
          assert.equal(searchForm(ahead.name), searchForm(entry.name));
        }
      }
    });
  }

  test('every script, width and case finds the same stores', () => {
    const expected = namesFound(lists.stores, 'マルハン 新宿').slice(0, 1);

    assert.deepEqual(expected, ['マルハン新宿東宝ビル店']);
    for (const text of [
      'まるはん　新宿',
      'ﾏﾙﾊﾝ新宿',
      'ＭＡＲＵＨＡＮ sinjuku',
      'Maruhann shinjyuku',
      'マ・ル ハン(新宿)',
    ]) {
      assert.deepEqual(namesFound(lists.stores, text).slice(0, 1), expected, text);
    }
  });

  test('a target stays in the results through every keystroke of a romaji keyboard', () => {
    for (const steps of [
      ['だ', 'だい', 'だいｎ', 'だいな', 'だいなｍ', 'だいなむ', 'だいなむあｓ', 'だいなむあｓｈ'],
      ['da', 'dai', 'dain', 'daina', 'dainam', 'dainamu', 'dainamu as', 'dainamu ash'],
    ]) {
      for (const text of steps)
        assert.ok(namesFound(lists.stores, text).includes('ダイナム足利店'), text);
    }
  });

  test('a prefecture is found by its reading, and 京都 is not 東京都', () => {
    const tokyo = lists.stores.filter(({ prefecture }) => prefecture === '東京都');

    for (const text of ['とうきょう', 'tokyo', 'toukyou', '東京']) {
      const found = new Set(search(lists.stores, text));

      assert.ok(
        tokyo.every((store) => found.has(store)),
        text
      );
    }
    assert.equal(search(lists.stores, 'マルハン 京都')[0]?.prefecture, '京都府');
  });

  test('equal matches come newest first', () => {
    const months = search(lists.machines, '').map(({ releasedOn = '' }) => releasedOn);

    assert.deepEqual(months, months.toSorted().reverse());
    assert.deepEqual(namesFound(lists.machines, '主役は銭形').slice(0, 2), [
      'L主役は銭形5',
      'L主役は銭形4',
    ]);
  });

  test('a filter leaves only its entries', () => {
    const filter = ({ gameType }: { gameType: string }) => gameType === 'slot';

    assert.deepEqual(namesFound(lists.machines, '東京喰種', { filter }), ['L 東京喰種']);
  });
});

describe('matching', () => {
  test('Roman and Arabic numerals match each other, and only as whole numbers', () => {
    const list = listOf('番長II', '番長3', '番長Ⅳ', '番長40');

    assert.deepEqual(namesFound(list, '番長2'), ['番長II']);
    assert.equal(namesFound(list, '番長 iii')[0], '番長3');
    assert.deepEqual(namesFound(list, '番長4'), ['番長Ⅳ', '番長40']);
  });

  test('pinned entries that match come first, and those that do not stay out', () => {
    const list = listOf('海', '大海', '沖の海', '山');

    assert.deepEqual(namesFound(list, '海', { pinnedIds: ['山', '沖の海'] }), [
      '沖の海',
      '海',
      '大海',
    ]);
    assert.deepEqual(namesFound(list, ' ', { pinnedIds: ['山', '大海'] }), [
      '山',
      '大海',
      '海',
      '沖の海',
    ]);
  });

  test('text is never a pattern', () => {
    for (const text of ['.*', '[', '\\', '^$', '(?:', '|', '#;']) {
      assert.deepEqual(namesFound(listOf('abc', '北斗2'), text), [], text);
    }
    assert.deepEqual(namesFound(listOf('abc', 'a.*c'), '.*'), ['a.*c']);
    assert.deepEqual(namesFound(listOf('abc'), 'a.c'), ['abc']);
  });

  test('a private entry of any name is found by it', () => {
    const name = fc.oneof(
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 20 }),
      fc.string({ minLength: 1 }),
      fc.constantFrom('__proto__', 'constructor', 'R.B/2', '$a', '🎰', '★', 'ー')
    );

    fc.assert(
      fc.property(name, (text) => namesFound(listOf('北斗', text), text).includes(text)),
      { seed: 3, numRuns: 500 }
    );
  });

  test('folding drops width, case, kana script, spaces and punctuation, and keeps letters', () => {
    assert.equal(foldText('Ｌ ﾊﾞｼﾞﾘｽｸ〜絆・Ⅱ！'), 'lばじりすく絆ii');
    assert.equal(foldText('代々木 🎰'), '代々木🎰');
  });
});

describe("the player's own places", () => {
  test('a record that the list lacks is searched with it, and one that it has is not doubled', () => {
    const listed = lists.stores[0]!;
    const own = [listed, { id: 's0000000', name: '閉店ホール', city: '北見市' }];
    const all = withOwnPlaces(lists.stores, own, ({ city }) => [city]);

    assert.equal(all.length, lists.stores.length + 1);
    assert.deepEqual(namesFound(all, '北見 閉店ほーる'), ['閉店ホール']);
  });

  test('recent ones are distinct, newest first, and come from the latest sessions only', () => {
    const at = (n: number, date: string) =>
      sampleSession({ date, store: { id: sampleId(n), name: 'x' } });
    const filler = Array.from({ length: 200 }, () => at(2, '2026-02-01'));
    const timeline = buildTimeline([at(3, '2026-01-01'), ...filler, at(1, '2026-03-01')]);

    assert.deepEqual(recentPlaceIds(timeline, 'store'), [sampleId(1), sampleId(2)]);
    assert.deepEqual(recentPlaceIds(timeline, 'machine'), []);
  });
});
