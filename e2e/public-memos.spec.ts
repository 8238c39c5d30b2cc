import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { memoBody } from '../server/test/support/scenes';
import { openApp, pick, saveEditor, shown } from './support/app';
import { test } from './support/groups';

// The tests of a worker share a server, so each has a machine of its own.
const openSetup = async (page: Page, machine: string) => {
  await page.goto(new URL('/machines', page.url()).href);
  await pick(page, 'machine', machine);
  await expect(shown(page, 'setup-machine')).toContainText(machine);

  return new URL(page.url()).pathname.split('/').at(-1)!;
};

const addButton = async (page: Page, name: string) => {
  await shown(page, 'setup-add-buttons').tap();
  await shown(page, 'setup-name').fill(name);
  await shown(page, 'setup-save').tap();
  await expect(page.getByTestId('sheet')).toBeHidden();
};

const browse = async (page: Page, machine: string) => {
  await openSetup(page, machine);
  await shown(page, 'browse-memos').tap();
};

const countTo = async (page: Page, name: string, counts: number[]) => {
  const key = shown(page, 'counter-button').filter({ hasText: name });

  for (const count of counts) {
    await key.tap();
    await expect(key.getByTestId('counter-value')).toHaveText(String(count));
  }
};

/** Count starts with the machine last played. */
const startCountingOn = async (page: Page, machine: string) => {
  await page.goto('/sessions/new');
  await pick(page, 'machine', machine);
  await saveEditor(page);
  await page.goto('/count');
  await shown(page, 'start-counting').tap();
};

test('one player publishes R.B/2, another imports it and counts, and three reports hide it', async ({
  player,
}) => {
  const machine = 'マイジャグラーV';
  const { page: author } = await player('Ken');
  const machineId = await openSetup(author, machine);
  await addButton(author, 'R.B/2');
  await shown(author, 'publish-memo').tap();
  await expect(shown(author, 'memo-preview')).toContainText('R.B/2');

  const sending = author.waitForRequest(
    (request) => request.method() === 'POST' && request.url().endsWith('/templates')
  );
  await shown(author, 'memo-publish').tap();
  const names = ['ぶどう', 'チェリー', '単独BIG', '単独REG', 'チェリーBIG', 'チェリーREG', 'R.B/2'];
  expect((await sending).postDataJSON()).toEqual({
    machineId,
    states: ['通常'],
    buttons: names.map((name) => ({ name, stateIndexes: [0] })),
    memoFields: [],
  });
  await expect(shown(author, 'memo-status')).toContainText('Your memo is public');

  const { page } = await player('Mai');
  await openSetup(page, machine);
  await addButton(page, 'Mine');
  await shown(page, 'browse-memos').tap();
  await shown(page, 'memo-row').filter({ hasText: '0 downloads' }).tap();
  await shown(page, 'memo-add').tap();
  await expect(shown(page, 'setup-buttons')).toContainText([
    ...names.slice(0, -1),
    'Mine',
    'R.B/2',
  ]);
  await shown(page, 'browse-memos').tap();
  await expect(shown(page, 'memo-row')).toContainText('1 download ');
  await startCountingOn(page, machine);
  await countTo(page, 'R.B/2', [1, 2, 3]);

  for (const reporter of [page, (await player('Sho')).page, (await player('Yui')).page]) {
    await browse(reporter, machine);
    await shown(reporter, 'memo-row').tap();
    await shown(reporter, 'memo-report').tap();
    await shown(reporter, 'answer-confirm').tap();
    await expect(reporter.getByTestId('sheet')).toBeHidden();
    if (reporter === page) await expect(shown(page, 'memo-row')).toContainText('Reported');
  }

  await page.reload();
  await expect(page.getByText('no public memos for this machine')).toBeVisible();
  await author.reload();
  await expect(shown(author, 'memo-status')).toContainText('Reports have hidden');
  await page.goto('/count');
  await countTo(page, 'R.B/2', [4]);
});

test('replacing asks first, names what goes, and leaves past counts as they were', async ({
  player,
  server,
}) => {
  const machine = 'ファンキージャグラー2';
  const { page } = await player('Mai');
  await startCountingOn(page, machine);
  await countTo(page, 'ぶどう', [1, 2]);
  await shown(page, 'finish-counting').tap();
  await saveEditor(page);

  const machineId = await openSetup(page, machine);
  const name = '<b>{{names}}</b>';
  const buttons = [name, ...Array.from({ length: 23 }, (_, n) => `b${n}`)].map((name) => ({
    name,
    stateIndexes: [0],
  }));
  await (await server.signIn()).ok('POST /templates', memoBody({ machineId, buttons }));
  await shown(page, 'browse-memos').tap();
  await shown(page, 'memo-row').tap();
  await expect(shown(page, 'memo-preview')).toContainText(name);
  await expect(shown(page, 'import-hint')).toContainText('a machine holds 24 buttons');
  await expect(shown(page, 'memo-add')).toBeDisabled();

  await page.context().setOffline(true);
  await shown(page, 'memo-replace').tap();
  await expect(shown(page, 'dialog')).toContainText(/This removes: ぶどう.*ボーナス合算/);
  await shown(page, 'answer-replace').tap();
  await expect(shown(page, 'setup-buttons')).toHaveCount(24);
  await page.context().setOffline(false);

  await page.goto('/ledger');
  await shown(page, 'session-row').first().tap();
  await expect(shown(page, 'tally-summary')).toContainText(/ぶどう\s*2/);
});

test('signed out, a player pages through memos and imports one, but cannot publish', async ({
  page,
  server,
}) => {
  await openApp(page, `${server.url}/ledger`);
  const machineId = await openSetup(page, 'ゴーゴージャグラー3');
  for (let n = 0; n < 23; n++)
    await (await server.signIn()).ok('POST /templates', memoBody({ machineId }));

  await page.route('**/templates?*offset=20', (route) => route.abort());
  await shown(page, 'browse-memos').tap();
  await expect(shown(page, 'memo-row')).toHaveCount(20);
  await shown(page, 'more-memos').tap();
  await expect(page.getByText('Could not reach the server')).toBeVisible();
  await page.unrouteAll();
  await shown(page, 'retry').tap();
  await expect(shown(page, 'memo-row')).toHaveCount(23);
  await expect(shown(page, 'more-memos')).toBeHidden();

  await shown(page, 'memo-row').last().tap();
  await expect(shown(page, 'memo-report')).toContainText('Sign in to report');
  await shown(page, 'memo-add').tap();
  await expect(shown(page, 'setup-memoFields')).toContainText('$a');
  await shown(page, 'publish-memo').tap();
  await expect(shown(page, 'prompt-sign-in')).toBeVisible();
  await expect(shown(page, 'memo-publish')).toBeHidden();
  expect(
    (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations
  ).toEqual([]);
});

test('a failed publish says so, a memo can be withdrawn, and one with odds is not sent', async ({
  player,
  server,
}) => {
  const { page } = await player('Ken');
  const machineId = await openSetup(page, 'ミスタージャグラー');
  const listed = async () =>
    (await server.signedOut.ok(`GET /templates?machine=${machineId}`)).templates;

  await shown(page, 'publish-memo').tap();
  await page.route('**/templates', (route) => route.abort());
  await shown(page, 'memo-publish').tap();
  await expect(page.getByText('Could not reach the server')).toBeVisible();
  await page.unrouteAll();
  await shown(page, 'memo-publish').tap();
  await expect(shown(page, 'memo-status')).toBeVisible();
  expect(await listed()).toHaveLength(1);

  await shown(page, 'memo-unpublish').tap();
  await shown(page, 'answer-confirm').tap();
  await expect(shown(page, 'memo-status')).toBeHidden();
  expect(await listed()).toEqual([]);

  await shown(page, 'leave-screen').tap();
  await addButton(page, 'ぶどう 1/5.66');
  await shown(page, 'publish-memo').tap();
  await expect(shown(page, 'memo-refused')).toContainText('ぶどう 1/5.66');
  await expect(shown(page, 'memo-publish')).toBeDisabled();
});
