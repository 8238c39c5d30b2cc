import { expect, test } from '@playwright/test';

import money from '../core/src/testing/fixtures/money.json' with { type: 'json' };
import { logSession, openApp, pick, saveEditor, shown } from './support/app';
import {
  enterRates,
  enterStoredUnits,
  fillEditor,
  openCard,
  openStoreScreen,
  setRates,
} from './support/editor';

const STORE = '有楽町UNO';

test('check 2: at 56 for ¥1,000, 560 medals for ¥10,000 is ¥0 with a gap of ¥1,200', async ({
  page,
}) => {
  await openApp(page, '/sessions/new');
  await pick(page, 'store', STORE);
  await setRates(page, { exchange: '56' });
  await fillEditor(page, { 'invest-yen': 10_000, 'out-units': 560 });
  await expect(shown(page, 'session-balance')).toHaveText('¥0');
  await expect(shown(page, 'session-gap')).toHaveText('Gap ¥1,200');

  await saveEditor(page);
  await expect(shown(page, 'ledger-total')).toHaveText('¥0');
  await expect(shown(page, 'session-row')).toContainText('¥1,200');
});

test('check 3: with 300 stored, 400 is refused and 200 leaves 100', async ({ page, context }) => {
  await openApp(page, '/sessions/new');
  await pick(page, 'store', STORE);
  await openCard(page, 300);
  await fillEditor(page, { 'invest-stored': 400 });
  await shown(page, 'save-session').tap();
  await expect(shown(page, 'field-error')).toContainText('100 short');
  await expect(shown(page, 'correct-balance')).toBeVisible();

  const other = await context.newPage();

  await other.goto('/ledger');
  await expect(other.getByText('No sessions yet')).toBeVisible();
  await other.close();

  await fillEditor(page, { 'invest-stored': 200 });
  await saveEditor(page);
  await openStoreScreen(page);
  await expect(shown(page, 'stored-balance').first()).toHaveText('100 medals');
});

test('a repeat session takes four taps from the Ledger', async ({ page }) => {
  await openApp(page);
  await logSession(page, { store: STORE, machine: '新ハナビ', investYen: 1000, outUnits: 0 });

  await shown(page, 'add-session').tap();
  await shown(page, 'invest-yen').tap();
  await page.keyboard.type('10000');
  await shown(page, 'out-units').tap();
  await page.keyboard.type('600');
  await shown(page, 'save-session').tap();

  await expect(shown(page, 'ledger-total')).toHaveText('+¥1,000');
  await expect(
    shown(page, 'session-row').filter({ hasText: '新ハナビ' }).filter({ hasText: STORE })
  ).toHaveCount(2);
});

test('a double tap on Save makes one session', async ({ page }) => {
  await openApp(page, '/sessions/new');
  await fillEditor(page, { 'invest-yen': 1000 });
  await shown(page, 'save-session').dblclick();
  await expect(shown(page, 'save-session')).toBeHidden();
  await page.goto('/ledger');
  await expect(shown(page, 'session-row')).toHaveCount(1);
});

test('a bad rate is refused at its field, and an odd one asks first', async ({ page }) => {
  await openApp(page, '/sessions/new');
  await shown(page, 'pick-rates').tap();
  await enterRates(page, { exchange: '0' });
  await expect(shown(page, 'field-error')).toHaveText('A rate must be above zero.');
  await enterRates(page, { exchange: '5.6' });
  await expect(shown(page, 'field-error')).toContainText('more than twice the lend price');
  await enterRates(page, { exchange: '46' });
  await shown(page, 'answer-use').tap();
  await expect(shown(page, 'pick-rates')).toContainText('46/¥1,000 exchange');
});

test('a store’s new rate changes no past session until it is corrected', async ({ page }) => {
  await openApp(page);
  await logSession(page, { store: STORE, investYen: 10_000, outUnits: 560 });
  await openStoreScreen(page);
  await shown(page, 'edit-rates').first().tap();
  await enterRates(page, { exchange: '56' });
  await shown(page, 'corner-correct').tap();
  await expect(shown(page, 'correction-preview')).toHaveText(/change: 1.*\+¥1,200.*¥0$/);
  await page.goto('/ledger');
  await expect(shown(page, 'ledger-total')).toHaveText('+¥1,200');

  await openStoreScreen(page);
  await shown(page, 'corner-correct').tap();
  await shown(page, 'apply-correction').tap();
  await expect(shown(page, 'corner-correct')).toBeHidden();
  await page.goto('/ledger');
  await expect(shown(page, 'ledger-total')).toHaveText('¥0');
});

test('editing one side of a move asks about the other', async ({ page }) => {
  await openApp(page, '/sessions/new');
  await fillEditor(page, { 'invest-yen': 10_000, 'out-units': 800 });
  await shown(page, 'move-session').tap();
  await expect(shown(page, 'carried-in')).toHaveValue('800');
  await fillEditor(page, { 'carried-in': 850, 'out-units': 1000 });
  await shown(page, 'save-session').tap();
  await expect(shown(page, 'dialog')).toContainText('+¥6,000 → +¥7,000');
  await shown(page, 'answer-follow').tap();
  await expect(shown(page, 'ledger-total')).toHaveText('+¥10,000');

  await shown(page, 'session-row').first().tap();
  await shown(page, 'delete-session').tap();
  await shown(page, 'answer-keep').tap();
  await expect(shown(page, 'ledger-total')).toHaveText('+¥7,000');
});

test.describe('in Japanese', () => {
  test.use({ locale: 'ja-JP' });

  test('a real day at two corners shows +¥12,589 with 1,400 medals stored', async ({ page }) => {
    const { openingStored, sessions, expected } = money.realDay;
    const [first, second, third] = sessions;
    const signed = (yen: number) => `+¥${yen.toLocaleString('ja')}`;

    await openApp(page, '/sessions/new');
    await pick(page, 'store', STORE);
    await setRates(page, { lend: '４６', exchange: '5.6' });
    await openCard(page, 100);
    await fillEditor(page, {
      'invest-yen': first!.investYen,
      'invest-stored': first!.investStored!,
      'out-units': first!.outUnits,
    });
    await shown(page, 'move-session').tap();
    await shown(page, 'correct-balance').tap();
    await enterStoredUnits(page, openingStored);
    await expect(shown(page, 'session-balance')).toHaveText(signed(first!.expected.balanceYen));
    await shown(page, 'move-session').tap();

    await expect(shown(page, 'carried-in')).toHaveValue(String(second!.carriedIn));
    await fillEditor(page, {
      'invest-yen': second!.investYen,
      'out-units': second!.outUnits,
      deposit: second!.deposit!,
    });
    await expect(shown(page, 'session-net')).toHaveText(`差枚 +${second!.expected.netUnits}枚`);
    await saveEditor(page);

    await shown(page, 'add-session').tap();
    await setRates(page, { corner: 'slot:5', lend: '184', exchange: '22.4' });
    await fillEditor(page, { 'invest-yen': third!.investYen, 'out-units': third!.outUnits });
    await saveEditor(page);

    await page.reload();
    await expect(shown(page, 'ledger-total')).toHaveText(signed(expected.dayYen));
    await openStoreScreen(page);
    await expect(shown(page, 'stored-balance').first()).toHaveText(
      `${expected.storedAfter.toLocaleString('ja')}枚`
    );
  });
});
