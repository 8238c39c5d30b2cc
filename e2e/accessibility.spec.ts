import { sampleSessions } from '@pachinko-ledger/core/testing/samples';
import { test } from '@playwright/test';

import { expectAccessible } from './support/accessibility';
import { shown } from './support/app';
import { openAppWith } from './support/seed';

// Each tour is a URL, then the test ids to tap. The page is checked after every step.
const TOURS = [
  ['/ledger', 'toggle-filter', 'unit-units', 'toggle-calendar'],
  ['/sessions/new', 'fold-stored', 'fold-more', 'pick-rates'],
  ['/sessions/new', 'pick-date'],
  ['/sessions/new', 'pick-store'],
  ['/sessions/new', 'pick-machine'],
  ['/count', 'start-counting', 'all-counts'],
  ['/analysis', 'sort-total'],
  ['/circles'],
  ['/settings', 'open-about'],
  ['/stores', 'store-row', 'corner-setBalance'],
  ['/machines'],
  ['/machines/sample?name=新ハナビ&gameType=slot', 'setup-add-buttons'],
  ['/settings/import'],
  ['/settings/backup'],
  ['/upgrade'],
  ['/sign-in'],
] as const;

const PHONES = [
  { locale: 'ja-JP', colorScheme: 'light', viewport: { width: 320, height: 568 } },
  { locale: 'en-US', colorScheme: 'dark', viewport: { width: 320, height: 568 } },
] as const;

for (const phone of PHONES) {
  test.describe(`${phone.locale}, ${phone.colorScheme}, on the smallest phone`, () => {
    test.use(phone);

    test('every screen has labels, contrast and 44 pt targets', async ({ page }) => {
      test.slow();
      await openAppWith(page, sampleSessions(30));

      for (const [url, ...steps] of TOURS) {
        await page.goto(url, { waitUntil: 'networkidle' });
        await expectAccessible(page);
        for (const testId of steps) {
          await shown(page, testId).first().tap();
          await expectAccessible(page);
        }
      }
    });
  });
}
