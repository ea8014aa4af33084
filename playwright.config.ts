import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './e2e/support/browser';

export default defineConfig<{ crawled: boolean }>({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  // A test that needs its retry is still listed as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  expect: { timeout: 15_000 },
  reporter: [['list'], ['./e2e/crawl/reporter.ts']],
  use: {
    ...PHONE,
    launchOptions: launchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts', timeout: 180_000 },
    { name: 'screenshots', testMatch: '*.shots.ts', timeout: 600_000 },
    // A retry would find its controls already pressed, and pass.
    {
      name: 'crawl',
      testMatch: '*.shots.ts',
      timeout: 1_800_000,
      retries: 0,
      use: { crawled: true },
    },
    { name: 'soak', testMatch: '*.soak.ts', timeout: 3_600_000 },
  ],
});
