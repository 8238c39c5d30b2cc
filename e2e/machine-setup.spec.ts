import { expect, test, type Page } from '@playwright/test';

import { expectAccessible } from './support/accessibility';
import { openApp, pick, saveEditor, shown } from './support/app';

const MACHINE = 'マイジャグラーV';

const row = (page: Page, list: string, name: string) =>
  shown(page, `setup-${list}`).filter({ hasText: name });

const saveSheet = async (page: Page, name?: string) => {
  if (name !== undefined) await shown(page, 'setup-name').fill(name);
  await shown(page, 'setup-save').tap();
  await expect(page.getByTestId('sheet')).toBeHidden();
};

const add = async (page: Page, list: string, name: string) => {
  await shown(page, `setup-add-${list}`).tap();
  await saveSheet(page, name);
};

const openSetup = async (page: Page, machine = MACHINE) => {
  await page.goto('/machines');
  await pick(page, 'machine', machine);
  await expect(shown(page, 'setup-machine')).toHaveText(machine);
};

const remove = async (page: Page, list: string, name: string) => {
  await row(page, list, name).tap();
  await shown(page, 'setup-delete').tap();
  await shown(page, 'answer-delete').tap();
  await expect(row(page, list, name)).toHaveCount(0);
};

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openSetup(page);
});

test('a past session is intact after its button and memo field are renamed, then deleted', async ({
  page,
}) => {
  await add(page, 'buttons', 'R.B/2');
  await add(page, 'memoFields', '終了画面');

  await page.goto('/sessions/new');
  await pick(page, 'machine', MACHINE);
  await saveEditor(page);
  await page.goto('/count');
  await shown(page, 'start-counting').tap();
  const key = shown(page, 'counter-button').filter({ hasText: 'R.B/2' });

  for (const count of ['1', '2', '3']) {
    await key.tap();
    await expect(key.getByTestId('counter-value')).toHaveText(count);
  }
  await shown(page, 'finish-counting').tap();
  await shown(page, 'memo-value').fill('虹');
  await saveEditor(page);

  const expectIntact = async () => {
    await page.goto('/ledger');
    await shown(page, 'session-row').first().tap();
    await expect(page.getByLabel('終了画面')).toHaveValue('虹');
    await expect(shown(page, 'tally-summary')).toContainText(/R\.B\/2\s*3/);
  };

  await openSetup(page);
  await row(page, 'buttons', 'R.B/2').tap();
  await saveSheet(page, '__proto__');
  await row(page, 'memoFields', '終了画面').tap();
  await shown(page, 'setup-type-number').tap();
  await saveSheet(page, '$a🍒');
  await expectIntact();

  await openSetup(page);
  await remove(page, 'buttons', '__proto__');
  await remove(page, 'memoFields', '$a🍒');
  await expectIntact();
});

test('bad input gets a message at its field, and typed text is not dropped unasked', async ({
  page,
}) => {
  const errors = shown(page, 'field-error');

  await shown(page, 'setup-add-buttons').tap();
  await page.getByRole('checkbox', { name: 'Normal' }).tap();
  await shown(page, 'setup-save').tap();
  await expect(errors).toHaveText(['Fill this in.', 'Choose at least one state.']);
  await shown(page, 'setup-name').fill('🍒'.repeat(17));
  await expect(errors.first()).toHaveText('The limit is 16 characters.');
  await expectAccessible(page);

  await page.getByTestId('sheet').getByTestId('leave-screen').tap();
  await shown(page, 'answer-cancel').tap();
  await page.getByRole('checkbox', { name: 'Normal' }).tap();
  await saveSheet(page, '🍒'.repeat(16));

  for (let n = 2; n <= 8; n++) await add(page, 'states', `State ${n}`);
  await expect(shown(page, 'setup-full')).toContainText('The limit is 8.');
  await expect(shown(page, 'setup-add-states')).toHaveCount(0);
});

test('order, states, combined rates and lock screen buttons are kept, and can be copied', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'Move ぶどう down' }).tap();
  await add(page, 'states', 'Bonus');
  await shown(page, 'setup-add-combinedRates').tap();
  for (const name of ['単独REG', 'チェリーREG']) await page.getByRole('checkbox', { name }).tap();
  await saveSheet(page, 'REG合算');
  await row(page, 'card', 'Bonus').tap();
  for (const name of ['チェリーREG', 'ぶどう']) await page.getByRole('checkbox', { name }).tap();
  await saveSheet(page);

  await openSetup(page, 'ミスタージャグラー');
  await shown(page, 'setup-copy').tap();
  await shown(page, 'setup-summary').filter({ hasText: MACHINE }).last().tap();
  await shown(page, 'answer-replace').tap();
  await expect(page.getByTestId('sheet')).toBeHidden();
  await page.reload();

  await expect(shown(page, 'setup-machine')).toHaveText('ミスタージャグラー');
  await expect(shown(page, 'setup-buttons').nth(1)).toContainText('ぶどう');
  await expect(row(page, 'combinedRates', 'REG合算')).toContainText('単独REG + チェリーREG');
  await expect(row(page, 'card', 'Bonus')).toContainText('チェリーREG, ぶどう');
});

test('a link to no known machine says so', async ({ page }) => {
  await page.goto('/machines/unknown?gameType=medal');

  await expect(page.getByText('This machine could not be found.')).toBeVisible();
});
