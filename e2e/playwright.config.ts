import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { findChromium } from '../dev/chromium/findChromium';
import { CONTEXT_OPTIONS, OUTPUT_DIRECTORY, PREVIEW_URL } from './harness/environment';

// Playwright empties outputDir at the start, so each run has its own. Workers inherit the variable.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  outputDir: path.join(OUTPUT_DIRECTORY, 'test-results', process.env.E2E_RUN_ID),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...CONTEXT_OPTIONS,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testMatch: 'flows/*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts', use: { deviceScaleFactor: 2 } },
    { name: 'accessibility', testMatch: 'accessibility.spec.ts' },
  ],
  webServer: {
    command: 'npm run dev',
    cwd: path.join(__dirname, '..'),
    url: `${PREVIEW_URL}/status`,
    reuseExistingServer: true,
    timeout: 180_000,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
