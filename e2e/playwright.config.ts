import { defineConfig } from '@playwright/test';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { launchOptions, PHONE } from './support/chromium';

const port = process.env.PORT ?? '8790';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Some tests press with real timing, which a stalled machine can upset. A retry is reported.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, baseURL, launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
  webServer: {
    command: 'npm start',
    cwd: '..',
    url: `${baseURL}/health`,
    env: { PORT: port, DATA_DIR: join(tmpdir(), `pachinko-ledger-e2e-${process.pid}`) },
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  },
});
