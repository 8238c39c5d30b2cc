import { expect, test, type Page } from '@playwright/test';

import { pick, saveEditor, shown } from './support/app';
import { countOn, key, startCounting, tapKey } from './support/counter';

const chooseJuggler = async (page: Page) => {
  await shown(page, 'edit-counted-session').tap();
  await pick(page, 'machine', 'マイジャグラーV');
  await saveEditor(page);
  await expect(key(page)).toContainText('ぶどう');
};

test.beforeEach(({ page }) => startCounting(page));

test('Finish fills the editor, and the saved session keeps its counts', async ({ page }) => {
  await chooseJuggler(page);
  for (let step = 0; step < 3; step++) await shown(page, 'add-games-100').tap();
  await tapKey(page, 0, 6);
  await tapKey(page, 2, 1);
  await tapKey(page, 3, 1);
  await shown(page, 'add-cash').tap();
  await expect(shown(page, 'combined-rate')).toContainText('1/150.0');

  await shown(page, 'finish-counting').tap();
  await expect(shown(page, 'invest-yen')).toHaveValue(/^1,?000$/);
  await expect(shown(page, 'games')).toHaveValue('300');
  await expect(shown(page, 'start-time')).toHaveValue(/^\d\d:\d\d$/);
  await expect(shown(page, 'end-time')).toHaveValue(/^\d\d:\d\d$/);
  await shown(page, 'out-units').fill('100');
  await saveEditor(page);
  await expect(shown(page, 'ledger-total')).toHaveText('+¥1,000');

  await shown(page, 'tab-count').tap();
  await expect(shown(page, 'start-counting')).toBeVisible();
  await page.goto('/');
  await shown(page, 'session-row').tap();
  await expect(shown(page, 'tally-summary')).toContainText(/ぶどう\s*6\s*1\/50\.00/);
  await expect(shown(page, 'tally-summary')).toContainText(/ボーナス合算\s*2\s*1\/150\.0/);
});

test('backing out of Finish resumes the count, and no tap is doubled', async ({ page }) => {
  await tapKey(page, 0, 3);

  for (const count of ['4', '5']) {
    await shown(page, 'finish-counting').tap();
    await shown(page, 'leave-screen').tap();
    await expect(shown(page, 'undo')).toBeDisabled();
    await key(page).tap();
    await expect(countOn(page)).toHaveText(count);
  }
  await page.reload();
  await expect(countOn(page)).toHaveText('5');
});

test('counting again starts from the edited session, not from its old log', async ({ page }) => {
  await tapKey(page, 0, 3);
  await shown(page, 'finish-counting').tap();
  await shown(page, 'tally-count').tap();
  await shown(page, 'count-input').fill('40');
  await shown(page, 'entry-done').tap();
  await saveEditor(page);

  await shown(page, 'session-row').tap();
  await shown(page, 'count-again').tap();
  await expect(countOn(page)).toHaveText('40');
  await key(page).tap();
  await shown(page, 'finish-counting').tap();
  await saveEditor(page);

  await shown(page, 'tab-count').tap();
  await shown(page, 'count-session').tap();
  await expect(countOn(page)).toHaveText('41');
});

test('a count whose button is gone stays in the list under its name', async ({ page }) => {
  await tapKey(page, 0, 2);
  await chooseJuggler(page);
  await shown(page, 'all-counts').tap();

  await expect(shown(page, 'tally-summary')).toContainText(/ベル\s*2/);
});

test('deleting the session in progress leaves the counter ready for another', async ({ page }) => {
  await tapKey(page, 0, 2);
  await shown(page, 'edit-counted-session').tap();
  await shown(page, 'delete-session').tap();
  await shown(page, 'answer-delete').tap();
  await shown(page, 'start-counting').tap();

  await expect(countOn(page)).toHaveText('0');
});
