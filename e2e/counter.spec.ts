import { expect, test } from '@playwright/test';

import { expectAccessible } from './support/accessibility';
import { shown } from './support/app';
import {
  centreOf,
  countOn,
  fingersOn,
  key,
  startCounting,
  tapKey,
  type Point,
} from './support/counter';

const HOLD_MS = 650;

test.beforeEach(({ page }) => startCounting(page));

test('check 4: a tap adds 1, a long press subtracts 1, and 0 is the floor', async ({ page }) => {
  const { press } = await fingersOn(page);
  const [first, second] = [await centreOf(key(page, 0)), await centreOf(key(page, 1))];

  for (let tap = 0; tap < 5; tap++) await press(first, 40);
  await expect(countOn(page)).toHaveText('5');

  await press(first, 40);
  await press(first, HOLD_MS);
  await press(first, HOLD_MS);
  await expect(countOn(page)).toHaveText('4');

  await press(second, HOLD_MS);
  await expect(countOn(page, 1)).toHaveText('0');
  await press(second, 40);
  await expect(countOn(page, 1)).toHaveText('1');
});

test('a slow tap adds, and a very long press subtracts only once', async ({ page }) => {
  const { press } = await fingersOn(page);
  const point = await centreOf(key(page));

  for (let tap = 0; tap < 3; tap++) await press(point, 300);
  await expect(countOn(page)).toHaveText('3');
  await press(point, 1800);
  await expect(countOn(page)).toHaveText('2');
});

test('1,000 taps at 15 a second all count on a CPU four times slower', async ({ page }) => {
  test.slow();
  const { drum, slowCpu } = await fingersOn(page);

  await slowCpu(4);
  await drum(await centreOf(key(page)), 1000, 15);
  await expect(countOn(page)).toHaveText('1000');

  await slowCpu(1);
  await page.reload();
  await expect(countOn(page)).toHaveText('1000');
});

test('a tap survives a reload 50 ms later, and the app reopens on its count', async ({ page }) => {
  for (let taps = 1; taps <= 3; taps++) {
    await key(page).tap();
    await page.waitForTimeout(50);
    await page.reload();
    await expect(countOn(page)).toHaveText(String(taps));
  }
  await page.getByRole('tab', { name: 'AT' }).tap();
  await key(page).tap();
  await page.goto('/');

  await expect(page.getByRole('tab', { name: 'AT' })).toHaveAttribute('aria-selected', 'true');
  await expect(countOn(page)).toHaveText('1');
});

test('two fingers both count, a drift counts, and a swipe does not', async ({ page }) => {
  const { send } = await fingersOn(page);
  const [first, second] = [await centreOf(key(page, 1)), await centreOf(key(page, 2))];
  const slide = async (from: Point, dx: number, holdMs = 0) => {
    await send('touchStart', from);
    await send('touchMove', { x: from.x + dx, y: from.y + 8 });
    await page.waitForTimeout(holdMs);
    await send('touchEnd');
  };

  await send('touchStart', first);
  await send('touchStart', first, second);
  await send('touchEnd');
  await expect(countOn(page, 1)).toHaveText('1');
  await expect(countOn(page, 2)).toHaveText('1');

  await slide(first, 60);
  await slide(first, 20);
  await expect(countOn(page, 1)).toHaveText('2');
  await slide(second, 20, HOLD_MS);
  await expect(countOn(page, 2)).toHaveText('0');

  const box = (await key(page, 1).boundingBox())!;
  await slide({ x: box.x + box.width - 4, y: first.y }, 20);
  await expect(shown(page, 'counter-value')).toHaveText(['0', '3', '0', '0', '0', '0', '0']);
});

test("two tabs keep each other's taps", async ({ page, context }) => {
  const other = await context.newPage();

  await other.goto('/count');
  await expect(countOn(other)).toHaveText('0');
  await Promise.all(
    [page, other].map(async (tab) => (await fingersOn(tab)).drum(await centreOf(key(tab)), 30, 10))
  );

  await expect(countOn(page)).toHaveText('60');
  await expect(countOn(other)).toHaveText('60');
});

test('games, a start reading and typed counts give each state its rates', async ({ page }) => {
  const rate = key(page).getByTestId('counter-rate');

  await shown(page, 'edit-games').tap();
  await shown(page, 'games-start').fill('１，５００');
  await shown(page, 'games-reading').fill('1400');
  await shown(page, 'entry-done').tap();
  await expect(shown(page, 'field-error')).toHaveText('This is less than the start reading.');
  await shown(page, 'games-reading').fill('2589');
  await shown(page, 'entry-done').tap();
  for (const step of [1, 10, 100]) await shown(page, `add-games-${step}`).tap();
  await expect(shown(page, 'games-value')).toHaveText('1,200');
  await expect(rate).toHaveText('–');

  await shown(page, 'all-counts').tap();
  await shown(page, 'tally-count').first().tap();
  await shown(page, 'count-input').fill('1000001');
  await shown(page, 'entry-done').tap();
  await expect(shown(page, 'field-error')).toHaveText('The limit is 1,000,000.');
  await shown(page, 'count-input').fill('200');
  await shown(page, 'entry-done').tap();
  await shown(page, 'leave-screen').tap();
  await expect(rate).toHaveText('1/6.00');

  await page.getByRole('tab', { name: 'AT' }).tap();
  await tapKey(page, 0, 3);
  await expect(rate).toHaveText('1/400.0');
  await shown(page, 'add-games-10').tap();
  await expect(rate).toHaveText('1/3.33');
});

test('Undo takes back taps, cash and games in reverse order', async ({ page }) => {
  const figures = [countOn(page), shown(page, 'cash-value'), shown(page, 'games-value')];
  const expectFigures = async (...texts: string[]) => {
    for (const [index, text] of texts.entries()) await expect(figures[index]!).toHaveText(text);
  };

  await shown(page, 'add-games-100').tap();
  await shown(page, 'add-cash').tap();
  await expectFigures('0', '¥1,000', '100');
  await key(page).tap();
  await expectFigures('1', '¥1,000', '100');

  for (const texts of [
    ['0', '¥1,000', '100'],
    ['0', '¥0', '100'],
    ['0', '¥0', '0'],
  ]) {
    await shown(page, 'undo').tap();
    await expectFigures(...texts);
  }
  await expect(shown(page, 'undo')).toBeDisabled();
});

test('with storage full, a tap is reported and not counted', async ({ page }) => {
  await key(page).tap();
  await page.evaluate(() => {
    for (let size = 2 ** 22, n = 0; size >= 1; n++) {
      try {
        localStorage.setItem(`filler-${n}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  await key(page).tap();

  await expect(shown(page, 'toast')).toContainText('not counted');
  await expect(countOn(page)).toHaveText('1');
});

test('a lost log gives back the counts that the session last saved', async ({ page }) => {
  await tapKey(page, 0, 4);
  await shown(page, 'tab-ledger').tap();
  await shown(page, 'session-row').tap();
  await shown(page, 'add-cash').tap();
  await expect(shown(page, 'cash-value')).toHaveText('¥1,000');
  await page.evaluate(() => localStorage.clear());
  await page.reload();

  await expect(countOn(page)).toHaveText('4');
});

test('two sessions in progress keep their own counts', async ({ page }) => {
  const switchSession = async () => {
    await shown(page, 'all-counts').tap();
    await shown(page, 'switch-session').tap();
  };

  await tapKey(page, 0, 2);
  await shown(page, 'add-games-10').tap();
  await switchSession();
  await shown(page, 'start-counting').tap();
  await expect(countOn(page)).toHaveText('0');
  await key(page).tap();

  await switchSession();
  await shown(page, 'count-session').last().tap();
  await expect(countOn(page)).toHaveText('2');
  await page.reload();
  await expect(countOn(page)).toHaveText('2');
});

test('a keyboard counts, and the screen passes the accessibility rules', async ({ page }) => {
  await key(page).focus();
  for (const name of ['ArrowUp', 'ArrowUp', 'ArrowDown', 'ArrowUp'])
    await page.keyboard.press(name);
  await expect(key(page)).toHaveAttribute('aria-valuenow', '2');

  await expectAccessible(page);
});

test('every control fits the smallest phone, at a size for a thumb', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const tabBar = (await shown(page, 'tab-count').boundingBox())!;

  await expect(key(page, 6)).toBeInViewport({ ratio: 0.99 });
  await expect(shown(page, 'card-banner')).toHaveCount(0);
  for (const control of await shown(page, 'counter-button').or(page.getByRole('button')).all()) {
    const box = (await control.boundingBox())!;

    expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(44);
    expect(box.x + box.width).toBeLessThanOrEqual(320);
    expect(box.y + box.height).toBeLessThanOrEqual(tabBar.y);
  }
});

test('24 buttons scroll on the smallest phone, and scrolling counts nothing', async ({ page }) => {
  const { send } = await fingersOn(page);

  await shown(page, 'all-counts').tap();
  await shown(page, 'edit-buttons').tap();
  for (let button = 8; button <= 24; button++) {
    await shown(page, 'setup-add-buttons').tap();
    await shown(page, 'setup-name').fill(`とても長い名前のボタン${button}`);
    await shown(page, 'setup-save').tap();
    await expect(page.getByTestId('sheet')).toBeHidden();
  }
  await shown(page, 'leave-screen').tap();
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(key(page, 23)).not.toBeInViewport();

  const { x, y } = await centreOf(key(page, 10));
  await send('touchStart', { x, y });
  for (let dy = 20; dy <= 300; dy += 20) await send('touchMove', { x, y: y - dy });
  await send('touchEnd');
  await expect(key(page, 23)).toBeInViewport({ ratio: 0.9 });

  await key(page, 23).tap();
  await expect(shown(page, 'counter-value')).toHaveText([...Array(23).fill('0'), '1']);
});
