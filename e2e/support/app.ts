import { expect, type Page } from '@playwright/test';

/** Screens under the top one stay in the page, so a test id alone can match twice. */
export const shown = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true });

/** A fresh install, through the first-launch screens, to `url`. */
export const openApp = async (page: Page, url = '/ledger') => {
  await page.goto(url);
  await shown(page, 'disclaimer-accept').tap();
  await shown(page, 'continue-signed-out').tap();
  await expect(page.getByTestId('continue-signed-out')).toBeHidden();
};

/** Chooses the first result for `query` in the store or machine picker. */
export const pick = async (page: Page, list: 'store' | 'machine', query: string) => {
  await shown(page, `pick-${list}`).tap();
  await shown(page, 'search-input').fill(query);
  await shown(page, 'search-result').filter({ hasText: query }).first().tap();
  await expect(shown(page, 'search-input')).toBeHidden();
};

export const saveEditor = async (page: Page) => {
  await shown(page, 'save-session').tap();
  await expect(shown(page, 'save-session')).toBeHidden();
  // The address follows a moment later, and a reload before then would reopen the editor.
  await expect(page).not.toHaveURL(/\/sessions\//);
};

/** From the Ledger, logs a session and returns to the Ledger. */
export const logSession = async (
  page: Page,
  session: { investYen: number; outUnits: number; store?: string; machine?: string }
) => {
  await shown(page, 'add-session').tap();
  if (session.store) await pick(page, 'store', session.store);
  if (session.machine) await pick(page, 'machine', session.machine);
  await shown(page, 'invest-yen').fill(String(session.investYen));
  await shown(page, 'out-units').fill(String(session.outUnits));
  await saveEditor(page);
};
