import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { systemChromium } from './dev/tools/browser/chromium';

/** Each write costs the emulator more as its data grows, and late in a run these starve the others. */
const MOST_WRITES = ['search.spec.ts', 'series.spec.ts'];
/** It starts early, so that no worker is left alone with it at the end. */
const LONGEST = 'screens.spec.ts';

/** Run through `npm test -- browser`, which builds the app and starts its backend. */
export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'sandboxes/test-results',
  tsconfig: 'tsconfig.json',
  fullyParallel: true,
  // More would only queue for the one process that serves the functions.
  workers: Math.min(availableParallelism(), 6),
  projects: [
    { testMatch: MOST_WRITES },
    { testMatch: LONGEST },
    { testIgnore: [...MOST_WRITES, LONGEST] },
  ],
  forbidOnly: Boolean(process.env.CI),
  // docs/testing.md says why. A test that needs another try is printed as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: systemChromium(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
