import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './e2e/support/browser';

const V8_FLAGS = [
  // A test ends before optimized code has paid for itself.
  '--disable-optimizing-compilers',
  // What one test has compiled serves the next.
  '--no-flush-bytecode',
  // Fewer collections, at the cost of memory.
  '--min-semi-space-size=32',
  '--initial-old-space-size=400',
];

export default defineConfig<{ crawled: boolean }>({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  // A retry would hide a fault that depends on timing, such as a double tap's.
  retries: 0,
  // A test waits for frames and timers, so two workers would leave two cores partly idle.
  workers: 3,
  expect: { timeout: 15_000 },
  reporter: [['list'], ['./e2e/crawl/reporter.ts']],
  use: {
    ...PHONE,
    launchOptions: launchOptions(
      // A test's tab joins the process that `WarmBrowser` keeps.
      '--process-per-site',
      `--js-flags=${V8_FLAGS.join(' ')}`,
    ),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts', timeout: 180_000 },
    { name: 'screenshots', testMatch: '*.shots.ts', timeout: 600_000 },
    { name: 'crawl', testMatch: '*.shots.ts', timeout: 1_800_000, use: { crawled: true } },
    { name: 'soak', testMatch: '*.soak.ts', timeout: 3_600_000 },
  ],
});
