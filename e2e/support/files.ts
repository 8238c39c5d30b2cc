import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { shown } from './app';

/** Taps a button that opens the file chooser, and chooses a file holding `content`. */
export const chooseFile = async (page: Page, testId: string, content: string | Buffer) => {
  const chooser = page.waitForEvent('filechooser');

  await shown(page, testId).tap();
  await (
    await chooser
  ).setFiles({ name: 'ledger.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
};

/** Taps a button that downloads a file, and returns the file's text. */
export const download = async (page: Page, testId: string) => {
  const started = page.waitForEvent('download');

  await shown(page, testId).tap();
  return readFile(await (await started).path(), 'utf8');
};

/** From the Import screen, imports a file as its preview starts. */
export const importCsv = async (page: Page, content: string | Buffer) => {
  await chooseFile(page, 'import-choose', content);
  await shown(page, 'import-confirm').tap({ timeout: 60_000 });
  await expect(shown(page, 'import-done')).toBeVisible({ timeout: 60_000 });
};
