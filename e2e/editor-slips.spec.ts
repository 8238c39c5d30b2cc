import { expect, test, type Page } from '@playwright/test';

import { openApp, pick, saveEditor, shown } from './support/app';
import { startCounting } from './support/counter';
import { enterRates, fillEditor, moveToNextMachine, setRates } from './support/editor';

const STORE = '有楽町UNO';

const winAndMove = async (page: Page, outUnits = 800) => {
  await openApp(page, '/sessions/new');
  await fillEditor(page, { 'invest-yen': 10_000, 'out-units': outUnits });
  await moveToNextMachine(page);
};

test('a double tap on Next machine moves once, to a screen that explains itself', async ({
  page,
}) => {
  await openApp(page, '/sessions/new');
  await fillEditor(page, { 'invest-yen': 10_000, 'out-units': 800 });
  await shown(page, 'move-session').dblclick({ delay: 150 });
  await expect(page.getByRole('heading', { name: 'Next machine' })).toBeVisible();
  await expect(shown(page, 'move-notice')).toContainText('800 medals');
  await fillEditor(page, { 'out-units': 600 });
  await expect(shown(page, 'move-notice')).toContainText('2 machines together+¥2,000');
});

test('a move that was closed is offered to the next new session, once', async ({ page }) => {
  await winAndMove(page);
  await shown(page, 'leave-screen').tap();
  await shown(page, 'add-session').tap();
  await shown(page, 'continue-move').tap();
  await expect(shown(page, 'carried-in')).toHaveValue('800');
  await fillEditor(page, { 'out-units': 600 });
  await saveEditor(page);
  await expect(shown(page, 'ledger-total')).toHaveText('+¥2,000');

  await shown(page, 'add-session').tap();
  await expect(shown(page, 'save-session')).toBeVisible();
  await expect(shown(page, 'continue-move')).toBeHidden();
});

test('the units carried follow the units out until they are typed', async ({ page }) => {
  await winAndMove(page);
  await saveEditor(page);
  await shown(page, 'session-row').last().tap();
  await shown(page, 'out-units').fill('');
  await shown(page, 'out-units').pressSequentially('1000');
  await expect(shown(page, 'carried-out')).toHaveValue('1000');
  await fillEditor(page, { deposit: 100 });
  await expect(shown(page, 'carried-out')).toHaveValue('900');
  await fillEditor(page, { 'return-yen': 2000 });
  await expect(shown(page, 'carried-out')).toHaveValue('800');

  await fillEditor(page, { 'carried-out': 700, 'return-yen': '', 'out-units': 1100 });
  await expect(shown(page, 'session-balance')).toHaveText('+¥12,000');
  await expect(shown(page, 'carried-out')).toHaveValue('700');
});

test('a move with nothing in hand goes to pachinko without changing the slot session', async ({
  page,
}) => {
  await winAndMove(page, 0);
  await shown(page, 'game-type-pachinko').tap();
  await fillEditor(page, { 'invest-yen': 1000, 'out-units': 500 });
  await saveEditor(page);
  await expect(shown(page, 'ledger-total')).toHaveText('-¥9,000');
  await expect(shown(page, 'session-row')).toContainText(['Pachinko', 'Slot']);
});

test('rates typed before the store is chosen stay, and become the store’s', async ({ page }) => {
  await openApp(page, '/sessions/new');
  await setRates(page, { exchange: '56' });
  await pick(page, 'store', STORE);
  await fillEditor(page, { 'invest-yen': 10_000, 'out-units': 560 });
  await saveEditor(page);
  await expect(shown(page, 'ledger-total')).toHaveText('¥0');
  await shown(page, 'add-session').tap();
  await expect(shown(page, 'pick-rates')).toContainText('56/¥1,000');
});

test('a saved session keeps its yen through a slip on the game type and a change of store', async ({
  page,
}) => {
  await openApp(page, '/sessions/new');
  await pick(page, 'machine', '新ハナビ');
  await setRates(page, { corner: 'slot:5', exchange: '224' });
  await fillEditor(page, { 'invest-yen': 1000, 'out-units': 448 });
  await saveEditor(page);
  await shown(page, 'session-row').tap();
  await pick(page, 'store', STORE);
  await shown(page, 'game-type-pachinko').tap();
  await shown(page, 'game-type-slot').tap();
  await pick(page, 'store', 'エスパス');
  await expect(shown(page, 'pick-machine')).toContainText('新ハナビ');
  await expect(shown(page, 'session-balance')).toHaveText('+¥1,000');
});

test('renaming the chosen store keeps the corner', async ({ page }) => {
  await openApp(page, '/sessions/new');
  await shown(page, 'pick-store').tap();
  await shown(page, 'search-input').fill('角のホール');
  await shown(page, 'search-add').tap();
  await shown(page, 'place-save').tap();
  await setRates(page, { corner: 'slot:5', exchange: '224' });
  await shown(page, 'pick-store').tap();
  await shown(page, 'search-edit').first().tap();
  await shown(page, 'place-name').fill('角の会館');
  await shown(page, 'place-save').tap();
  await expect(shown(page, 'pick-store')).toContainText('角の会館');
  await expect(shown(page, 'pick-rates')).toContainText('224/¥1,000');
});

test('games cannot be typed in the editor while they are being counted', async ({ page }) => {
  await startCounting(page);
  await shown(page, 'edit-counted-session').tap();
  await fillEditor(page, { cabinet: 777 });
  await expect(shown(page, 'games')).not.toBeEditable();
});

test.describe('in Japanese', () => {
  test.use({ locale: 'ja-JP' });

  test('56 typed for 5.6 asks first', async ({ page }) => {
    await openApp(page, '/sessions/new');
    await shown(page, 'pick-rates').tap();
    await enterRates(page, { exchange: '56' });
    await expect(shown(page, 'dialog')).toContainText('1.79円');
  });
});
