import { expect, test, type Page } from '@playwright/test';

import { logSession, openApp, shown } from './support/app';

const results = (page: Page) => shown(page, 'search-result');

const searchFor = async (page: Page, list: 'store' | 'machine', text: string) => {
  await shown(page, `pick-${list}`).tap();
  await shown(page, 'search-input').fill(text);
};

test('composing with a Japanese keyboard is not interrupted by results', async ({ page }) => {
  await openApp(page, '/machines');
  await shown(page, 'pick-machine').tap();
  const input = shown(page, 'search-input');
  const keyboard = await page.context().newCDPSession(page);

  await expect(input).toBeFocused();
  for (const text of ['か', 'から', 'からｋ', 'からく', 'からくり']) {
    await keyboard.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
    // A composition that had ended would leave its text in front of the next one.
    await expect(input).toHaveValue(text);
    await expect(results(page).first()).toBeVisible();
  }
  await keyboard.send('Input.insertText', { text: 'からくり2' });
  await expect(input).toHaveValue('からくり2');
  await expect(results(page).filter({ hasText: 'L からくりサーカス2' })).toBeInViewport();

  await shown(page, 'search-clear').tap();
  await expect(input).toHaveValue('');
});

test('machines filter by game type and maker, and one chosen sets the game type', async ({
  page,
}) => {
  await openApp(page, '/sessions/new');
  await searchFor(page, 'machine', '東京喰種');
  await shown(page, 'filter-slot').tap();
  await expect(results(page)).toHaveText([/L 東京喰種/]);
  await shown(page, 'filter-slot').tap();
  await shown(page, 'filter-maker').tap();
  await page.getByRole('radio', { name: 'ビスティ' }).tap();
  await expect(results(page).filter({ hasNotText: 'ビスティ' })).toHaveCount(0);
  await results(page).first().tap();

  await expect(shown(page, 'pick-machine')).toContainText('e東京喰種');
  await expect(page.getByRole('radio', { name: 'Pachinko', exact: true })).toBeChecked();
});

test('stores are browsed by prefecture; recent and favourite ones come first', async ({ page }) => {
  await openApp(page);
  await logSession(page, { investYen: 1000, outUnits: 0, store: 'マルハン小牧店' });
  await shown(page, 'add-session').tap();
  await shown(page, 'pick-store').tap();
  await page.getByRole('button', { name: 'Osaka' }).tap();
  await expect(results(page).first()).toContainText('大阪府');
  await shown(page, 'search-input').fill('まるはん');
  const favourite = (await results(page).nth(2).textContent())!;

  await shown(page, 'search-star').nth(2).tap();
  await expect(page.getByRole('button', { name: /from favourites/ })).toBeVisible();
  await shown(page, 'leave-screen').last().tap();
  await searchFor(page, 'store', 'maruhan');

  await expect(results(page).nth(0)).toContainText('マルハン小牧店');
  await expect(results(page).nth(1)).toHaveText(favourite);
});

test('what finds nothing can be added as a private store, and renamed', async ({ page }) => {
  await openApp(page, '/sessions/new');
  await searchFor(page, 'store', '<b>ぬぬ.*');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await shown(page, 'search-add').tap();
  await shown(page, 'place-save').tap();
  await expect(shown(page, 'pick-store')).toContainText('<b>ぬぬ.*');

  await shown(page, 'pick-store').tap();
  await shown(page, 'search-edit').tap();
  await shown(page, 'place-name').fill('近所の店');
  await shown(page, 'place-save').tap();
  await expect(results(page)).toHaveText([/近所の店.*Private/]);
  await shown(page, 'leave-screen').last().tap();
  await expect(shown(page, 'pick-store')).toContainText('近所の店');
});

test('the first screen shows without the lists, and a failed one can be retried', async ({
  page,
}) => {
  const lists = /\/(machines|stores)-\w+\.js/;

  await page.route(lists, (route) => route.abort());
  await openApp(page);
  await shown(page, 'add-session').tap();
  await searchFor(page, 'machine', '吉宗');
  await expect(shown(page, 'retry')).toBeVisible();
  await page.unroute(lists);
  await shown(page, 'retry').tap();

  await expect(results(page).first()).toContainText('吉宗');
});
