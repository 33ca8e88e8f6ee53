import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { systemChromium } from './dev/tools/browser/chromium';

// The headless shell is Chromium without its windows, which cost time though nobody sees them.
const { args = [], ...chromium } = systemChromium(['chromium-headless-shell']);

/** It starts first, so that no worker is left alone with it at the end. */
const LONGEST = 'screens.spec.ts';

/** Run through `npm test -- browser`, which builds the app and starts its backend. */
export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'sandboxes/test-results',
  tsconfig: 'tsconfig.json',
  fullyParallel: true,
  // A test often waits. More than six would only queue for the one process that serves the functions.
  workers: Math.min(availableParallelism() + 1, 6),
  projects: [{ testMatch: LONGEST }, { testIgnore: LONGEST }],
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    // A new tab then joins the process that has compiled the app already.
    launchOptions: {
      ...chromium,
      args: [...args, '--renderer-process-limit=1', '--disable-site-isolation-trials'],
    },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
