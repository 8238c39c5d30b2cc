import { expect, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { HOUR_MS } from '../server/test/support/test-server';
import { pick, saveEditor, shown } from './support/app';
import {
  createGroup,
  formGroup,
  issueCode,
  joinGroup,
  openGroup,
  openNewSession,
  openTab,
  submitCode,
  submitGroup,
  test,
} from './support/groups';

const { splits } = JSON.parse(
  readFileSync(new URL('../core/src/testing/fixtures/money.json', import.meta.url), 'utf8')
) as { splits: { totalYen: number; people: number; splits: number[] }[] };

const signedYen = (yen: number) => `${yen < 0 ? '-' : '+'}¥${Math.abs(yen).toLocaleString('en')}`;
const destination = (page: Page, name: string) =>
  shown(page, 'share-group').filter({ hasText: name });

test('check 6: a second member sees a record with a button named R.B/2 within 10 s', async ({
  player,
}) => {
  const [{ page }, ben] = [await player('Aki'), await player('Ben')];

  await createGroup(page, '朝一組');
  await joinGroup(ben.page, (await issueCode(page)).toLowerCase());
  await expect(shown(page, 'member-row')).toHaveCount(2);

  await page.goto('/machines');
  await pick(page, 'machine', 'マイジャグラーV');
  await shown(page, 'setup-add-buttons').tap();
  await shown(page, 'setup-name').fill('R.B/2');
  await shown(page, 'setup-save').tap();
  await expect(page.getByTestId('sheet')).toBeHidden();
  await page.goto('/sessions/new');
  await pick(page, 'machine', 'マイジャグラーV');
  await destination(page, '朝一組').tap();
  await saveEditor(page);

  await openTab(page, 'count');
  await shown(page, 'start-counting').tap();
  const key = shown(page, 'counter-button').filter({ hasText: 'R.B/2' });
  await key.tap();
  await expect(key.getByTestId('counter-value')).toHaveText('1');
  await shown(page, 'finish-counting').tap();
  await shown(page, 'invest-yen').fill('10000');
  await shown(page, 'out-units').fill('600');
  await expect(destination(page, '朝一組')).toBeChecked();
  await expect(shown(ben.page, 'group-record')).toHaveCount(0);
  await shown(page, 'save-session').tap();

  await expect(shown(ben.page, 'group-record')).toContainText('+¥2,000', { timeout: 10_000 });
  await expect(shown(ben.page, 'day-total')).toHaveText('+¥2,000');
  await shown(ben.page, 'group-record').tap();
  await expect(shown(ben.page, 'tally-summary')).toContainText(/R\.B\/2\s*1/);
});

test('check 7: a code issued 25 hours ago has expired, and joins nobody', async ({
  player,
  server,
}) => {
  const [aki, { page, api }] = [await player('Aki'), await player('Ben')];

  await createGroup(aki.page, '朝一組');
  server.clock.advance(-25 * HOUR_MS);
  await shown(aki.page, 'issue-code').tap();
  const code = await shown(aki.page, 'invite-code')
    .innerText()
    .finally(() => server.clock.advance(25 * HOUR_MS));
  await expect(shown(aki.page, 'invite-countdown')).toContainText('23:59:');

  await submitCode(page, code);
  await expect(shown(page, 'field-error')).toHaveText('Code expired');
  await shown(page, 'join-code').fill('ZZZZ2222');
  await shown(page, 'submit-join').tap();
  await expect(shown(page, 'field-error')).toHaveText('Code not found');
  expect(await api.ok('GET /groups')).toEqual({ groups: [] });
});

test('check 8: another’s record is read-only in a standard group, and editable in joint mode', async ({
  player,
  server,
}) => {
  const [aki, ben] = [await player('Aki'), await player('Ben')];

  await server.grantPlan(aki.api.id, 'permGroup');
  await formGroup('朝一組', aki, ben);
  await openNewSession(aki.page, 10_000, 600);
  await saveEditor(aki.page);

  await openGroup(ben.page, '朝一組');
  await shown(ben.page, 'group-record').tap();
  await expect(shown(ben.page, 'record-read-only')).toBeVisible();
  await expect(shown(ben.page, 'session-balance')).toHaveText('+¥2,000');
  await expect(shown(ben.page, 'save-session')).toBeHidden();

  await openGroup(aki.page, '朝一組');
  await shown(aki.page, 'group-settings').tap();
  await shown(aki.page, 'group-mode-joint').tap();
  await shown(aki.page, 'submit-group').tap();

  await shown(ben.page, 'out-units').fill('700');
  await saveEditor(ben.page);
  await expect(shown(ben.page, 'group-record')).toContainText('+¥4,000');

  await openTab(aki.page, 'ledger');
  await expect(shown(aki.page, 'ledger-total')).toHaveText('+¥4,000');
  await openTab(aki.page, 'groups');
  await shown(aki.page, 'open-feed').tap();
  await expect(shown(aki.page, 'feed-row')).toContainText(ben.name);
  await expect(shown(aki.page, 'feed-row')).toContainText('+¥2,000 → +¥4,000');
});

test('check 9: both groups start ticked, and unticking one shares to the other only', async ({
  player,
}) => {
  const [aki, ben] = [await player('Aki'), await player('Ben')];

  await formGroup('朝一組', aki, ben);
  await formGroup('夜組', ben, aki);
  await openNewSession(aki.page, 10_000, 600);
  await expect(destination(aki.page, '朝一組')).toBeChecked();
  await expect(destination(aki.page, '夜組')).toBeChecked();
  await destination(aki.page, '朝一組').tap();
  await saveEditor(aki.page);
  await expect(shown(aki.page, 'share-sent')).toBeVisible();

  await openGroup(ben.page, '朝一組');
  await expect(ben.page.getByText('No records on this day.')).toBeVisible();
  await openGroup(ben.page, '夜組');
  await expect(shown(ben.page, 'group-record')).toHaveCount(1);

  await shown(aki.page, 'session-row').tap();
  await expect(destination(aki.page, '朝一組')).not.toBeChecked();
  await shown(aki.page, 'delete-session').tap();
  await shown(aki.page, 'answer-delete').tap();
  await expect(shown(ben.page, 'group-record')).toHaveCount(0);
});

for (const { totalYen, people, splits: expected } of splits) {
  test(`check 10: ${signedYen(totalYen)} among ${people} splits with its sign`, async ({
    player,
  }) => {
    const starter = await player('Aki');
    const others = [];

    for (const name of ['Ben', 'Cho'].slice(0, people - 1)) others.push(await player(name));
    await formGroup('朝一組', starter, ...others);

    // Each of the others wins ¥2,000, and the starter's cash makes up the total.
    await openNewSession(starter.page, 50_000, 0);
    await shown(starter.page, 'fold-more').tap();
    await shown(starter.page, 'return-yen').fill(String(50_000 + totalYen - 2000 * others.length));
    await shown(starter.page, 'joint-start').tap();
    await shown(starter.page, 'save-session').tap();
    await expect(shown(starter.page, 'field-error')).toContainText('one more participant');
    for (const { name } of others) {
      await shown(starter.page, 'joint-participant').filter({ hasText: name }).tap();
    }
    await saveEditor(starter.page);

    for (const { page } of others) {
      await openNewSession(page, 10_000, 600);
      await page.getByRole('radio', { name: `With ${starter.name}` }).tap();
      await saveEditor(page);
      await expect(shown(page, 'ledger-total')).toHaveText('+¥2,000');
    }

    await shown(starter.page, 'session-row').tap();
    await openGroup(others[0]!.page, '朝一組');
    for (const { page } of [starter, others[0]!]) {
      await expect(shown(page, 'joint-total')).toHaveText(signedYen(totalYen));
      await expect(shown(page, 'split-amount')).toHaveText(expected.map(signedYen));
    }
  });
}

test('an owner assigns an admin, removes a member, transfers and leaves', async ({
  player,
  server,
}) => {
  const [aki, ben, cho] = [await player('Aki'), await player('Ben'), await player('Cho')];
  const member = (page: Page, name: string) => shown(page, 'member-row').filter({ hasText: name });
  const confirm = async (page: Page, testId: string) => {
    await shown(page, testId).tap();
    await shown(page, 'answer-confirm').tap();
    await expect(page.getByTestId('sheet')).toBeHidden();
  };

  await server.grantPlan(aki.api.id, 'permGroup', 3);
  await formGroup('朝一組', aki, ben, cho);
  await openNewSession(cho.page, 10_000, 600);
  await saveEditor(cho.page);
  await openGroup(ben.page, '朝一組');
  await expect(shown(ben.page, 'issue-code')).toBeHidden();
  await openGroup(aki.page, '朝一組');
  await expect(shown(aki.page, 'group-lapse')).toBeVisible();

  await member(aki.page, ben.name).tap();
  await shown(aki.page, 'toggle-admin').tap();
  await expect(member(ben.page, ben.name)).toContainText('Admin');
  await expect(shown(ben.page, 'issue-code')).toBeVisible();
  await expect(shown(ben.page, 'group-record')).toHaveCount(1);

  await member(aki.page, cho.name).tap();
  await confirm(aki.page, 'remove-member');
  await expect(shown(ben.page, 'group-record')).toHaveCount(0);
  await expect(shown(cho.page, 'share-sent')).toBeHidden();
  await expect(shown(cho.page, 'ledger-total')).toHaveText('+¥2,000');

  await member(aki.page, ben.name).tap();
  await confirm(aki.page, 'transfer-group');
  await expect(shown(ben.page, 'who-edits')).toContainText('Every member can edit');
  await shown(aki.page, 'group-settings').tap();
  await confirm(aki.page, 'leave-group');
  await expect(aki.page.getByText('No groups yet')).toBeVisible();

  await expect(shown(ben.page, 'member-row')).toHaveCount(1);
  await shown(ben.page, 'group-settings').tap();
  await confirm(ben.page, 'delete-group');
  await expect(ben.page.getByText('No groups yet')).toBeVisible();
});

test('a third group on the free plan opens Plans', async ({ player }) => {
  const aki = await player('Aki');

  await formGroup('朝一組', aki);
  await formGroup('夜組', aki);
  await submitGroup(aki.page, '週末組');
  await expect(aki.page).toHaveURL(/upgrade/);
});

test('a private session stays unticked when it is counted again', async ({ player }) => {
  const aki = await player('Aki');
  const { page } = aki;

  await formGroup('朝一組', aki);
  await openTab(page, 'count');
  await shown(page, 'start-counting').tap();
  await shown(page, 'counter-button').first().tap();
  await shown(page, 'finish-counting').tap();
  await destination(page, '朝一組').tap();
  await saveEditor(page);

  await shown(page, 'session-row').tap();
  await shown(page, 'count-again').tap();
  await shown(page, 'finish-counting').tap();
  await expect(destination(page, '朝一組')).not.toBeChecked();
  await saveEditor(page);
  expect((await aki.api.ok('GET /changes')).sessions).toEqual([]);
});
