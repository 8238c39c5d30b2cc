import { expect } from '@playwright/test';

import { saveEditor, shown } from './support/app';
import { formGroup, openGroup, openNewSession, openTab, submitName, test } from './support/groups';

const API = /\/(auth|me|groups|changes|entitlements|joint-plays|sessions\/[^/]+\/share)/;

test('with the server out of reach, a launch stays signed in, and a share fails and is retried', async ({
  player,
}) => {
  const [aki, ben] = [await player('Aki'), await player('Ben')];
  const { page } = aki;

  await formGroup('朝一組', aki, ben);
  await page.route(API, (route) => route.abort());
  await page.routeWebSocket(/socket/, (socket) => socket.close());
  await page.clock.install();
  await page.reload();
  await expect(page.getByText('Could not reach the server')).toBeVisible();
  await expect(shown(page, 'group-row')).toHaveCount(1);

  await openNewSession(page, 10_000, 600);
  await saveEditor(page);
  await expect(shown(page, 'share-queued')).toBeVisible();
  await expect(async () => {
    await page.clock.fastForward('05:00');
    await expect(shown(page, 'share-failed')).toBeVisible({ timeout: 500 });
  }).toPass();
  await page.reload();
  await expect(shown(page, 'share-failed')).toContainText('Could not reach the server');
  await openTab(page, 'groups');
  await expect(page.getByText('Could not reach the server').last()).toBeVisible();
  await openTab(page, 'ledger');

  await page.unroute(API);
  await shown(page, 'share-retry').tap();
  await expect(shown(page, 'share-sent')).toBeVisible();
  await openGroup(ben.page, '朝一組');
  await expect(shown(ben.page, 'group-record')).toHaveCount(1);
});

test('an edit made with no signal loses to a newer one, with a toast', async ({ player }) => {
  const [aki, ben] = [await player('Aki'), await player('Ben')];

  await formGroup('朝一組', aki, ben);
  await openNewSession(aki.page, 10_000, 600);
  await saveEditor(aki.page);
  await expect(shown(aki.page, 'share-sent')).toBeVisible();

  await aki.page.context().setOffline(true);
  await shown(aki.page, 'session-row').tap();
  await shown(aki.page, 'out-units').fill('650');
  await saveEditor(aki.page);
  await openGroup(ben.page, '朝一組');
  await shown(ben.page, 'group-record').tap();
  await shown(ben.page, 'out-units').fill('700');
  await saveEditor(ben.page);
  await aki.page.context().setOffline(false);

  await expect(shown(aki.page, 'toast')).toContainText('A newer edit was saved first');
  await expect(shown(aki.page, 'ledger-total')).toHaveText('+¥4,000');
});

test('a 401 returns to Sign-in, keeps the ledger, and sends the queue afterwards', async ({
  player,
  server,
}) => {
  const aki = await player('Aki');
  const { page } = aki;
  const signedCall = page.waitForRequest(/\/entitlements/);

  await formGroup('朝一組', aki);
  const { authorization } = await (await signedCall).allHeaders();
  await page.route(/\/share$/, (route) => route.abort());
  await openNewSession(page, 10_000, 600);
  await saveEditor(page);
  await fetch(`${server.url}/auth/sign-out`, { method: 'POST', headers: { authorization } });

  await shown(page, 'stay-signed-out').tap();
  await expect(shown(page, 'ledger-total')).toHaveText('+¥2,000');
  await expect(shown(page, 'share-paused')).toBeVisible();

  await page.unroute(/\/share$/);
  await openTab(page, 'settings');
  await shown(page, 'open-sign-in').tap();
  await submitName(page, aki.name);
  await openTab(page, 'ledger');
  await expect(shown(page, 'share-sent')).toBeVisible();
});

test('a new phone recovers shared sessions, and deleting the account keeps each ledger', async ({
  player,
}) => {
  const aki = await player('Aki');

  await formGroup('朝一組', aki);
  await openNewSession(aki.page, 10_000, 600);
  await saveEditor(aki.page);
  const { page } = await player('Aki', aki);
  await openTab(page, 'ledger');
  await expect(shown(page, 'ledger-total')).toHaveText('+¥2,000');

  await openTab(page, 'settings');
  await shown(page, 'account-name').tap();
  await submitName(page, 'あき');
  await openTab(aki.page, 'settings');
  await expect(shown(aki.page, 'account-name')).toContainText('あき');
  await shown(aki.page, 'sign-out').tap();
  await shown(aki.page, 'answer-confirm').tap();
  await expect(shown(aki.page, 'open-sign-in')).toBeVisible();

  await shown(page, 'delete-account').tap();
  await shown(page, 'answer-confirm').tap();
  await expect(shown(page, 'toast')).toContainText('Your account was deleted');
  await expect(shown(page, 'stay-signed-out')).toBeHidden();
  await openTab(page, 'ledger');
  await expect(shown(page, 'ledger-total')).toHaveText('+¥2,000');
  await expect(shown(page, 'share-sent')).toBeHidden();
  expect(await aki.api.outcome('GET /me')).toBe('unauthorized');
});

test('two tabs of one browser share a session once, and both show a friend’s edit', async ({
  player,
}) => {
  const [aki, ben] = [await player('Aki'), await player('Ben')];

  await formGroup('朝一組', aki, ben);
  const otherTab = await aki.page.context().newPage();
  await otherTab.goto('/ledger');
  await openNewSession(aki.page, 10_000, 600);
  await saveEditor(aki.page);
  await openGroup(ben.page, '朝一組');
  await shown(ben.page, 'group-record').tap();
  await shown(ben.page, 'out-units').fill('700');
  await saveEditor(ben.page);

  for (const page of [aki.page, otherTab]) {
    await expect(shown(page, 'ledger-total')).toHaveText('+¥4,000');
    await expect(shown(page, 'share-sent')).toHaveCount(1);
  }
});
