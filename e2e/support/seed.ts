import { writeCsv } from '@pachinko-ledger/core/rules/csv/export';
import { runAtOnce } from '@pachinko-ledger/core/rules/task';
import { buildTimeline } from '@pachinko-ledger/core/rules/timeline';
import type { Session } from '@pachinko-ledger/core/schemas/session';
import type { Page } from '@playwright/test';

import { openApp, shown } from './app';
import { importCsv } from './files';

/** A fresh install that imports `sessions` and ends on the Ledger. */
export const openAppWith = async (page: Page, sessions: Session[]) => {
  await openApp(page, '/settings/import');
  await importCsv(page, runAtOnce(writeCsv(buildTimeline(sessions))).join(''));
  await shown(page, 'import-open-ledger').tap();
};
