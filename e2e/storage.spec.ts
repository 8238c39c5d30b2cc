import { expect, test, type Page } from '@playwright/test';

import { logSession, openApp, saveEditor, shown } from './support/app';
import { fillEditor } from './support/editor';

/** Rewrites the stored chunk of sessions, as a failing disk might. */
const garbleSessions = (page: Page, from: string, to: string) =>
  page.evaluate(
    ([before, after]) =>
      new Promise((resolve) => {
        indexedDB.open('pachinko-ledger').onsuccess = (event) => {
          const transaction = (event.target as IDBOpenDBRequest).result.transaction(
            'values',
            'readwrite'
          );
          const request = transaction
            .objectStore('values')
            .openCursor(IDBKeyRange.bound('ledger/sessions/', 'ledger/sessions0'));

          request.onsuccess = () =>
            request.result!.update(request.result!.value.replace(before, after));
          transaction.oncomplete = resolve;
        };
      }),
    [from, to]
  );

test('two tabs keep each other’s saves, even when neither hears of the other', async ({
  page,
  context,
}) => {
  await context.addInitScript(() => (BroadcastChannel.prototype.postMessage = () => undefined));
  await openApp(page, '/sessions/new');
  const other = await context.newPage();

  await other.goto('/sessions/new');
  await fillEditor(page, { 'invest-yen': 1000 });
  await fillEditor(other, { 'invest-yen': 20_000 });
  await Promise.all([saveEditor(page), saveEditor(other)]);
  await page.reload();
  await expect(shown(page, 'ledger-total')).toHaveText('-¥21,000');
});

test('a save in one tab shows in the other', async ({ page, context }) => {
  await openApp(page);
  const other = await context.newPage();

  await other.goto('/ledger');
  await expect(other.getByText('No sessions yet')).toBeVisible();
  await logSession(page, { investYen: 1000, outUnits: 0 });
  await expect(shown(other, 'ledger-total')).toHaveText('-¥1,000');
});

test('a full disk is reported, keeps the form and loses nothing', async ({
  page,
  context,
  baseURL,
}) => {
  const devtools = await context.newCDPSession(page);
  const setQuota = (quotaSize?: number) =>
    devtools.send('Storage.overrideQuotaForOrigin', { origin: baseURL!, quotaSize });

  await openApp(page);
  await logSession(page, { investYen: 1000, outUnits: 0 });
  await setQuota(1);
  // Chromium asks about its quota again only after half a minute.
  await page.waitForTimeout(31_000);
  await shown(page, 'add-session').tap();
  await fillEditor(page, { 'invest-yen': 5000 });
  await shown(page, 'save-session').tap();
  await expect(shown(page, 'save-failure')).toContainText('Could not save');
  await expect(shown(page, 'invest-yen')).toHaveValue('5000');

  await setQuota();
  await saveEditor(page);
  await page.reload();
  await expect(shown(page, 'ledger-total')).toHaveText('-¥6,000');
});

test('a corrupt record is reported and costs no other session', async ({ page }) => {
  await openApp(page);
  for (const investYen of [1000, 2000, 4000]) await logSession(page, { investYen, outUnits: 0 });
  await garbleSessions(page, '"investYen":2000', '"investY');
  await page.reload();

  await expect(shown(page, 'dialog')).toContainText('Some records could not be read');
  await shown(page, 'answer-cancel').tap();
  await expect(shown(page, 'ledger-total')).toHaveText('-¥5,000');
});

test('a kill during a save leaves the old ledger or the new one', async ({ page }) => {
  await openApp(page);
  let saved = 0;

  for (const delay of [0, 1, 2, 4, 8, 16]) {
    await page.goto('/sessions/new');
    await fillEditor(page, { 'invest-yen': 1000 });
    await Promise.all([
      page.waitForEvent('load'),
      shown(page, 'save-session').evaluate((button: HTMLElement, ms) => {
        button.click();
        setTimeout(() => location.assign('/ledger'), ms);
      }, delay),
    ]);
    await expect(shown(page, 'ledger-total')).toBeVisible();
    const rows = await shown(page, 'session-row').count();

    expect([saved, saved + 1]).toContain(rows);
    await expect(shown(page, 'dialog')).toBeHidden();
    saved = rows;
  }
  await expect(shown(page, 'ledger-total')).toHaveText(`-¥${saved},000`);
});
