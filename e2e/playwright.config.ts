import { defineConfig } from '@playwright/test';
import path from 'node:path';

import { findChromiumPath } from '~dev/chromium';
import { ROOT_DIRECTORY } from '~dev/stack/paths';

// Workers load this file too, and inherit the value of the main process.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  outputDir: path.join(ROOT_DIRECTORY, 'test-results', process.env.E2E_RUN_ID),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Each worker runs a server and a browser.
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: { executablePath: findChromiumPath() },
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'faults', testDir: 'faults' },
    { name: 'connector', testDir: 'connector' },
    { name: 'contract', testDir: 'contract' },
    { name: 'cli', testDir: 'cli' },
    {
      name: 'acceptance',
      testDir: 'acceptance',
      // A second worker would export the app a second time.
      workers: 1,
    },
  ],
});
