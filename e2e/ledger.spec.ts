import { parCorner } from '@pachinko-ledger/core/rules/corner';
import { sampleId, sampleSession, sampleSessions } from '@pachinko-ledger/core/testing/samples';
import { expect, test } from '@playwright/test';

import { logSession, openApp, saveEditor, shown } from './support/app';
import { countMarks } from './support/charts';
import { openAppWith } from './support/seed';

const store = (n: number, name: string) => ({ id: sampleId(n), name });
const SESSIONS = [
  sampleSession({ date: '2026-03-01', investYen: 10_000, outUnits: 600, store: store(1, '駅前') }),
  sampleSession({ date: '2026-04-15', investYen: 30_000, store: store(2, '港町'), tags: ['新台'] }),
  sampleSession({ date: '2026-05-31', investYen: 1000, outUnits: 300, note: 'ハナビで粘った' }),
  sampleSession({ date: '2026-05-31', ...parCorner('pachinko', 1), investYen: 500 }),
];

test('an empty ledger shows both charts and Add on the smallest phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);

  await expect(page.getByText('No sessions yet')).toBeVisible();
  for (const testId of ['cumulative-chart', 'monthly-chart', 'add-first-session']) {
    await expect(shown(page, testId)).toBeInViewport({ ratio: 1 });
  }
  expect(await countMarks(page, 'cumulative-dots')).toBe(0);
  expect(await countMarks(page, 'monthly-bars')).toBe(0);
});

test('check 1: 600 medals for ¥10,000 at par is +¥2,000, one point in each chart', async ({
  page,
}) => {
  await openApp(page);
  await logSession(page, { investYen: 10_000, outUnits: 600, store: '有楽町UNO' });

  await expect(shown(page, 'ledger-total')).toHaveText('+¥2,000');
  expect(await countMarks(page, 'cumulative-dots')).toBe(1);
  expect(await countMarks(page, 'monthly-bars')).toBe(1);

  await logSession(page, { investYen: 2000, outUnits: 0 });
  await expect(shown(page, 'session-row')).toHaveText([/-¥2,000/, /\+¥2,000/]);
  await expect(shown(page, 'monthly-chart-reading')).toHaveText(/\d{4}¥0$/);
  expect(await countMarks(page, 'monthly-bars')).toBe(1);
});

test('a finger reads the charts, and the range narrows them', async ({ page }) => {
  await openAppWith(page, SESSIONS);
  const reading = shown(page, 'cumulative-chart-reading');

  await expect(reading).toHaveText('Sun, May 31, 2026-¥23,500');
  await expect(shown(page, 'session-row').first()).toBeInViewport({ ratio: 1 });
  expect(await countMarks(page, 'cumulative-dots')).toBe(3);
  expect(await countMarks(page, 'monthly-bars')).toBe(3);

  const box = (await shown(page, 'cumulative-chart').boundingBox())!;
  const cdp = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove', x: number) =>
    cdp.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x: box.x + x, y: box.y + 50 }] });

  await touch('touchStart', 10);
  await expect(reading).toHaveText('Sun, Mar 1, 2026+¥2,000');
  for (const x of [40, 100, 150]) await touch('touchMove', x);
  await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(reading).toHaveText('Wed, Apr 15, 2026-¥28,000');

  await shown(page, 'monthly-chart').tap({ position: { x: 235, y: 30 } });
  await expect(shown(page, 'monthly-chart-reading')).toHaveText('Apr 2026-¥30,000');
  await shown(page, 'range-month').tap();
  await expect(reading).toHaveText('Sun, May 31, 2026+¥4,500');
});

test('the filter and the calendar narrow the same ledger', async ({ page }) => {
  await page.clock.setFixedTime('2026-05-31T12:00+09:00');
  await openAppWith(page, SESSIONS);
  await shown(page, 'toggle-filter').tap();
  await shown(page, 'filter-text').fill('はなび');
  await expect(shown(page, 'ledger-total')).toHaveText('+¥5,000');

  await shown(page, 'filter-text').fill('');
  await shown(page, 'filter-tag').tap();
  await shown(page, 'filter-option').filter({ hasText: '新台' }).tap();
  await expect(shown(page, 'ledger-total')).toHaveText('-¥30,000');

  await shown(page, 'toggle-calendar').tap();
  await expect(shown(page, 'day-2026-05-31')).toHaveText('31');
  await shown(page, 'toggle-filter').tap();
  await expect(shown(page, 'day-2026-05-31')).toHaveText('31+4,500');
  await shown(page, 'calendar-previousMonth').tap();
  await shown(page, 'day-2026-04-15').tap();
  await expect(shown(page, 'session-row')).toHaveText([/港町/]);
  await shown(page, 'add-on-day').tap();
  await expect(page).toHaveURL(/sessions\/new\?date=2026-04-15/);
});

test('a long ledger scrolls to its end with few rows drawn, and stays there', async ({ page }) => {
  const oldest = sampleSession({ date: '2001-01-01', store: store(9, '最初の店') });
  await openAppWith(page, [oldest, ...sampleSessions(400)]);

  await expect(async () => {
    await shown(page, 'session-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByText('最初の店')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 60_000 });
  expect(await shown(page, 'session-row').count()).toBeLessThan(100);

  // Opens the row while the list still moves, so that its last scroll event comes once covered.
  await page.getByText('最初の店').evaluate(async (row: HTMLElement) => {
    row.closest('[data-testid=session-list]')!.scrollTop -= 5;
    await new Promise(requestAnimationFrame);
    row.click();
  });
  await shown(page, 'invest-yen').fill('7000');
  await saveEditor(page);
  await expect(shown(page, 'session-row').filter({ hasText: '最初の店' })).toContainText('-¥7,000');
  await page.waitForTimeout(500);
  await expect(page.getByText('最初の店')).toBeInViewport();
});

test("Analysis sorts, lists a row's sessions and keeps corners apart", async ({ page }) => {
  await openAppWith(page, SESSIONS);
  await shown(page, 'tab-analysis').tap();
  const rows = shown(page, 'analysis-row');

  await expect(shown(page, 'export-csv')).toBeInViewport({ ratio: 1 });
  await expect(rows).toHaveText([/May.*2\+¥4,500\+¥2,25050%/, /Apr/, /Mar/]);
  await expect(shown(page, 'analysis-sum')).toHaveText(/4-¥23,500-¥5,87550%/);
  await shown(page, 'sort-total').tap();
  await expect(rows).toHaveText([/May/, /Mar/, /Apr/]);

  await shown(page, 'analysis-unit-units').tap();
  await expect(shown(page, 'analysis-sum')).toHaveText([/¥1 pachinko.*-500/, /¥20 slot.*-1,150/]);
  await shown(page, 'analysis-unit-yen').tap();

  await shown(page, 'axis').tap();
  await shown(page, 'axis-tag').tap();
  await expect(rows).toHaveText([/新台/, /None/]);
  await expect(shown(page, 'analysis-sum')).toHaveCount(0);
  await rows.last().tap();
  await page.reload();
  await expect(shown(page, 'row-total')).toHaveText('+¥6,500');
  await expect(shown(page, 'session-row')).toHaveCount(3);

  await page.goto('/analysis/nonsense');
  await expect(page.getByText('This row has no sessions')).toBeVisible();
});

test('the unit, language and theme in Settings outlast a restart', async ({ page }) => {
  await openAppWith(page, SESSIONS);
  await shown(page, 'tab-settings').tap();
  for (const choice of ['default-unit-units', 'theme-dark', 'language-ja']) {
    await shown(page, choice).tap();
    await expect(shown(page, choice)).toBeChecked();
  }
  await shown(page, 'open-about').tap();
  await expect(shown(page, 'app-version')).toHaveText(/^バージョン \d+\.\d+\.\d+$/);

  await page.goto('/ledger');
  await expect(shown(page, 'ledger-total')).toHaveText('-1,150枚');
  await expect(page.locator('html')).toHaveClass(/dark/);
});
