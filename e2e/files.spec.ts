import { balanceYen } from '@pachinko-ledger/core/rules/balance';
import { FILE_LIMITS } from '@pachinko-ledger/core/rules/file-refusal';
import { csvOf } from '@pachinko-ledger/core/testing/import-samples';
import { sampleSessions } from '@pachinko-ledger/core/testing/samples';
import { expect, test, type Page } from '@playwright/test';
import { readFileSync, truncateSync, writeFileSync } from 'node:fs';

import { expectAccessible } from './support/accessibility';
import { logSession, openApp, shown } from './support/app';
import { chooseFile, download, importCsv } from './support/files';

const fixture = (path: string) => readFileSync(new URL(`../core/src/${path}`, import.meta.url));
const sample = (name: string) => fixture(`rules/csv/fixtures/${name}`);
const BACKUP = fixture('testing/fixtures/backup-v1.json').toString();
const ANSWERS: Record<string, { sessions: number; totalYen: number; refusedLines?: object }> =
  JSON.parse(sample('expected.json').toString());

const signedYen = (yen: number) =>
  `${yen > 0 ? '+' : yen < 0 ? '-' : ''}¥${Math.abs(yen).toLocaleString('en')}`;

/** Reloads, so that only what is on the disk counts. */
const expectStoredTotal = async (page: Page, yen: number) => {
  await page.goto('/ledger');
  await expect(shown(page, 'ledger-total')).toHaveText(signedYen(yen));
};

/** The browser's database takes one more value, and then fails until the page is reloaded. */
const fillDiskMidway = (page: Page) =>
  page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    let room = 1;

    IDBObjectStore.prototype.put = function (...args) {
      if (room-- <= 0) throw new DOMException('The disk is full', 'QuotaExceededError');
      return put.apply(this, args);
    };
  });

const restore = async (page: Page, backup: string) => {
  await chooseFile(page, 'restore-choose', backup);
  await shown(page, 'restore-confirm').tap();
  await shown(page, 'answer-replace').tap();
};

test('check 11: an export has a header and a row for each of two sessions', async ({ page }) => {
  await openApp(page);
  await logSession(page, {
    investYen: 10_000,
    outUnits: 600,
    store: '有楽町UNO',
    machine: '新ハナビ',
  });
  await logSession(page, { investYen: 5000, outUnits: 100 });
  await shown(page, 'tab-analysis').tap();
  const csv = await download(page, 'export-csv');
  const day = await page.evaluate(() => new Date().toLocaleDateString('sv'));

  expect(csv.split('\r\n').map((line) => line.split(',').slice(0, 6).join())).toEqual([
    '\uFEFFdate,store,machine,invest,out,balance',
    `${day},有楽町UNO,新ハナビ,10000,600,2000`,
    `${day},有楽町UNO,新ハナビ,5000,100,-3000`,
    '',
  ]);

  await page.goto('/settings/import');
  await importCsv(page, csv);
  await expect(shown(page, 'import-done')).toContainText('0 sessions imported');
});

for (const [name, answer] of Object.entries(ANSWERS)) {
  test(`${name} is previewed, imported, and not imported twice`, async ({ page }) => {
    await openApp(page, '/settings/import');
    await chooseFile(page, 'import-choose', sample(name));
    await expect(shown(page, 'import-count')).toHaveText(new RegExp(`^${answer.sessions} `));
    await expect(shown(page, 'import-total')).toHaveText(signedYen(answer.totalYen));
    await expect(shown(page, 'import-refused')).toHaveText(
      Object.keys(answer.refusedLines ?? {}).map((line) => new RegExp(`^Line ${line}`))
    );
    await shown(page, 'import-confirm').tap();
    await expect(shown(page, 'import-done')).toBeVisible();

    await importCsv(page, sample(name));
    await expect(shown(page, 'import-done')).toContainText('0 sessions imported');
    await expectStoredTotal(page, answer.totalYen);
    await expect(shown(page, 'session-row')).toHaveCount(answer.sessions);
  });
}

test('unknown headers are mapped, and a disagreeing row waits for a decision', async ({ page }) => {
  await openApp(page, '/settings/import');
  await chooseFile(
    page,
    'import-choose',
    'いつ,使った,戻った,収支\n2025/1/2,1000,4000,3000\n2025/1/3,1000,0,500'
  );
  await expect(shown(page, 'import-confirm')).toBeDisabled();
  for (const [column, role] of [
    [1, 'invest'],
    [2, 'return_yen'],
  ]) {
    await shown(page, `import-column-${column}`).tap();
    await shown(page, `import-column-${column}-${role}`).tap();
    await expect(shown(page, `import-column-${column}`)).toContainText('(yen)');
  }
  await expect(shown(page, 'import-total')).toHaveText('+¥3,000');
  await expect(shown(page, 'import-disagreement')).toContainText('Line 3');
  await shown(page, 'import-decision-balance').tap();
  await expect(shown(page, 'import-total')).toHaveText('+¥3,500');
  await expectAccessible(page);

  await shown(page, 'import-confirm').tap();
  await shown(page, 'import-open-ledger').tap();
  await expect(shown(page, 'ledger-total')).toHaveText('+¥3,500');
});

test('the unit and rate assumed for `out` can be changed', async ({ page }) => {
  await openApp(page, '/settings/import');
  await chooseFile(page, 'import-choose', 'date,invest,out\n2025-01-02,10000,560');
  await expect(shown(page, 'import-total')).toHaveText('+¥1,200');
  await shown(page, 'import-rates-slot').tap();
  await shown(page, 'exchange-amount').fill('56');
  await shown(page, 'save-rates').tap();
  await expect(shown(page, 'import-total')).toHaveText('¥0');
  await shown(page, 'import-unit-return_yen').tap();
  await expect(shown(page, 'import-total')).toHaveText('-¥9,440');
});

test('a file that is no ledger is refused, and takes the last preview away', async ({ page }) => {
  await openApp(page, '/settings/import');
  await chooseFile(page, 'import-choose', sample('precord.csv'));
  await expect(shown(page, 'import-confirm')).toBeEnabled();
  await chooseFile(page, 'import-choose', BACKUP);
  await expect(shown(page, 'file-failure')).toContainText('no columns of dates and amounts');
  await expect(shown(page, 'import-confirm')).toBeHidden();
});

test('a file over the size limit is refused', async ({ page }, testInfo) => {
  const path = testInfo.outputPath('large.csv');

  writeFileSync(path, '');
  truncateSync(path, FILE_LIMITS.csvBytes + 1);
  await openApp(page, '/settings/import');
  page.once('filechooser', (chooser) => chooser.setFiles(path));
  await shown(page, 'import-choose').tap();
  await expect(shown(page, 'file-failure')).toContainText('limit of 50 MB');
});

test('an import or restore that fails midway leaves the ledger as it was', async ({ page }) => {
  await openApp(page, '/settings/import');
  await importCsv(page, sample('precord.csv'));
  await fillDiskMidway(page);
  await chooseFile(page, 'import-choose', csvOf(sampleSessions(500)));
  await shown(page, 'import-confirm').tap();
  await expect(shown(page, 'file-failure')).toContainText('the ledger is as it was');
  await expect(shown(page, 'import-confirm')).toBeEnabled();
  await expectStoredTotal(page, 4000);

  await page.goto('/settings/backup');
  await fillDiskMidway(page);
  await restore(page, BACKUP);
  await expect(shown(page, 'file-failure')).toContainText('the ledger is as it was');
  await expectStoredTotal(page, 4000);
});

test('a reload during an import leaves all of it or none', async ({ page }) => {
  const sessions = sampleSessions(20_000);
  const csv = csvOf(sessions);

  await openApp(page, '/settings/import');
  await chooseFile(page, 'import-choose', csv);
  await expect(shown(page, 'import-confirm')).toBeEnabled({ timeout: 60_000 });
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;

    IDBObjectStore.prototype.put = function (...args) {
      IDBObjectStore.prototype.put = put;
      location.reload();
      return put.apply(this, args);
    };
  });
  await Promise.all([
    page.waitForEvent('load', { timeout: 60_000 }),
    shown(page, 'import-confirm').tap(),
  ]);

  await importCsv(page, csv);
  await expect(shown(page, 'import-done')).toContainText(/(?<![\d,])(0|20,000) sessions imported/);
  await expectStoredTotal(
    page,
    sessions.reduce((sum, session) => sum + balanceYen(session), 0)
  );
});

test('a restore previews, replaces everything, and backs up again as it was', async ({ page }) => {
  await openApp(page, '/settings/import');
  await importCsv(page, sample('precord.csv'));
  await page.goto('/settings/backup');
  await chooseFile(page, 'restore-choose', BACKUP.replace('"version":1', '"version":99'));
  await expect(shown(page, 'file-failure')).toContainText('newer version');

  await chooseFile(page, 'restore-choose', BACKUP);
  await expect(shown(page, 'restore-preview')).toContainText('+¥4,000+¥11,607');
  await expect(shown(page, 'restore-lost')).toContainText('4 sessions');
  await restore(page, BACKUP);
  await expect(shown(page, 'restore-done')).toHaveText(/バックアップから復元しました/);

  await page.reload();
  const { records } = JSON.parse(await download(page, 'backup-save'));

  expect(records).toMatchObject(JSON.parse(BACKUP).records);
  await expectStoredTotal(page, 11_607);
});

test('a backup holds a running count, and a restore takes later taps back', async ({ page }) => {
  const tapTo = async (count: number) => {
    await shown(page, 'counter-button').first().tap();
    await expect(shown(page, 'counter-value').first()).toHaveText(String(count));
  };

  await openApp(page, '/count');
  await shown(page, 'start-counting').tap();
  await tapTo(1);
  await tapTo(2);
  await page.goto('/settings/backup');
  const backup = await download(page, 'backup-save');

  await page.goto('/count');
  await tapTo(3);
  await page.goto('/settings/backup');
  await restore(page, backup);
  await expect(shown(page, 'restore-done')).toBeVisible();
  await page.goto('/count');
  await expect(shown(page, 'counter-value').first()).toHaveText('2');
  await tapTo(3);
});
