import { expect, type Page } from '@playwright/test';

import { shown } from './app';

/** Types into the editor's fields by test id, opening a fold where one hides the field. */
export const fillEditor = async (page: Page, values: Record<string, string | number>) => {
  await expect(shown(page, 'save-session')).toBeVisible();
  for (const [testId, value] of Object.entries(values)) {
    if (!(await shown(page, testId).isVisible())) {
      await shown(
        page,
        ['invest-stored', 'deposit'].includes(testId) ? 'fold-stored' : 'fold-more'
      ).tap();
    }
    await shown(page, testId).fill(String(value));
  }
};

/** In the open rates sheet, types the amounts in the style that the sheet shows. */
export const enterRates = async (
  page: Page,
  rates: { corner?: string; lend?: string; exchange?: string }
) => {
  if (rates.corner) await shown(page, `corner-${rates.corner}`).tap();
  if (rates.lend) await shown(page, 'lend-amount').fill(rates.lend);
  if (rates.exchange) await shown(page, 'exchange-amount').fill(rates.exchange);
  await shown(page, 'save-rates').tap();
};

export const setRates = async (page: Page, rates: Parameters<typeof enterRates>[1]) => {
  await shown(page, 'pick-rates').tap();
  await enterRates(page, rates);
  await expect(shown(page, 'save-rates')).toBeHidden();
};

export const enterStoredUnits = async (page: Page, units: number) => {
  await shown(page, 'stored-units').fill(String(units));
  await shown(page, 'save-stored').tap();
  await expect(shown(page, 'save-stored')).toBeHidden();
};

/** From the editor of a session with a store whose card is empty. */
export const openCard = async (page: Page, units: number) => {
  await shown(page, 'fold-stored').tap();
  await shown(page, 'set-balance').tap();
  await enterStoredUnits(page, units);
};

export const openStoreScreen = async (page: Page) => {
  await page.goto('/stores');
  await shown(page, 'store-row').first().tap();
};

/** A day, as YYYY-MM-DD, of the month before the present one in Japan. */
export const dayOfLastMonth = (day: number) => {
  const now = new Date(Date.now() + 9 * 3_600_000);

  return new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() - 1, day))
    .toISOString()
    .slice(0, 10);
};

/** In an editor whose date is in the present month or the last. */
export const pickDate = async (page: Page, date: string) => {
  await shown(page, 'pick-date').tap();
  const sheet = shown(page, 'sheet');

  await expect(sheet.getByTestId(/^day-/).first()).toBeVisible();
  if (!(await sheet.getByTestId(`day-${date}`).isVisible()))
    await sheet.getByTestId('calendar-previousMonth').tap();
  await sheet.getByTestId(`day-${date}`).tap();
  await expect(sheet).toBeHidden();
};

export const moveToNextMachine = async (page: Page) => {
  await shown(page, 'move-session').tap();
  await expect(shown(page, 'move-session')).toBeDisabled();
};
