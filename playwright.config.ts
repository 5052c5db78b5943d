import { defineConfig } from '@playwright/test';
import { PREVIEW_URL } from './dev/addresses';
import { chromiumOptions } from './dev/stack/prerequisites';

/** A function's first call starts a process, which a busy machine is slow to do. */
const PATIENCE = 75_000;

export default defineConfig({
  testDir: 'e2e',
  timeout: 5 * PATIENCE,
  expect: { timeout: PATIENCE, toPass: { timeout: PATIENCE } },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Dubai',
    actionTimeout: PATIENCE,
    launchOptions: chromiumOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
});
