import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test, type TestContext } from 'node:test';

import { placeRefSchema } from '../schemas/primitives';
import { bundledMachines, bundledStores, DATA_FOLDER, readData } from '../testing/bundled-lists';

const SCRIPT = join(DATA_FOLDER, '../../../scripts/build-catalog.ts');

/** A copy of the data folder, and the build command aimed at it. */
const workbench = (context: TestContext) => {
  const folder = mkdtempSync(join(tmpdir(), 'catalog-'));

  cpSync(DATA_FOLDER, folder, { recursive: true });
  context.after(() => rmSync(folder, { recursive: true }));

  const build = (lists: Record<string, unknown> = {}) => {
    const flags = Object.entries(lists).flatMap(([kind, rows]) => {
      writeFileSync(join(folder, `given-${kind}`), JSON.stringify(rows));
      return [`--${kind}`, join(folder, `given-${kind}`)];
    });

    return spawnSync(process.execPath, ['--import', 'tsx', SCRIPT, '--dir', folder, ...flags], {
      encoding: 'utf8',
    });
  };

  return { build, read: (file: string) => readData(file, folder) };
};

test('every entry of both lists is bundled under an id of its own', () => {
  const entries = [...bundledMachines(), ...bundledStores()];
  const listed = [...readData('source/machines.json'), ...readData('source/stores.json')];

  assert.equal(new Set(entries.map((entry) => placeRefSchema.parse(entry).id)).size, listed.length);
});

test('the bundled assets are what the build makes of the lists', (context) => {
  const { build, read } = workbench(context);

  assert.equal(build().status, 0);
  for (const file of ['machines.json', 'stores.json']) {
    assert.ok(
      JSON.stringify(read(file)) === JSON.stringify(readData(file)),
      'Run npm run catalog.'
    );
  }
});

test('ids survive a replacement list without ids: reordered, respelled and renamed', (context) => {
  const { build, read } = workbench(context);
  const [kept, respelled, renamed, dropped] = readData('source/machines.json');
  const [store] = readData('source/stores.json');
  const machines = [
    { name: renamed.name, gameType: renamed.gameType },
    { name: '新しい名前', formerName: renamed.name, gameType: renamed.gameType },
    { name: respelled.name.replaceAll(' ', '').toLowerCase(), gameType: respelled.gameType },
    { ...kept, id: undefined },
  ];
  const idsNow = () => read('source/machines.json').map(({ id }: { id: string }) => id);

  const { stdout } = build({ machines, stores: [{ ...store, id: undefined }] });
  const [newcomer, ...ids] = idsNow();

  assert.match(stdout, /4 entries: 1 added, 2 renamed/);
  assert.deepEqual(ids, [renamed.id, respelled.id, kept.id]);
  assert.notEqual(newcomer, renamed.id);
  assert.equal(read('source/stores.json')[0].id, store.id);

  assert.equal(build({ machines: [...machines, { ...dropped, id: undefined }] }).status, 0);
  assert.deepEqual(idsNow(), [newcomer, ...ids, dropped.id]);
});

test('a bad list is refused with its row and cause, and nothing is written', (context) => {
  const { build, read } = workbench(context);
  const good = { name: '台', gameType: 'slot' };
  const cases: [Record<string, unknown>, RegExp][] = [
    [{ machines: [good, { name: '', gameType: 'medal' }] }, /row 2 name[^]*row 2 gameType/],
    [{ machines: [{ ...good, payout: 97.5 }] }, /row 1.*payout/],
    [{ machines: [{ ...good, aliases: ['1/319'] }] }, /row 1.*odds/],
    [{ machines: [good, good] }, /listed twice/],
    [{ machines: [{ ...good, formerName: '無い台' }] }, /No entry to rename/],
    [
      { machines: [good], stores: [{ name: '店', prefecture: '東京', city: '北区' }] },
      /row 1 prefecture/,
    ],
    [{ stores: [] }, /not valid/],
  ];

  for (const [lists, message] of cases) {
    const { status, stderr } = build(lists);

    assert.equal(status, 1);
    assert.match(stderr, message);
  }
  assert.deepEqual(read('source/machines.json'), readData('source/machines.json'));
});
