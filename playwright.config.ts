import { defineConfig } from '@playwright/test';
import { systemChromium } from './dev/tools/browser/chromium';

/** Run through `npm test -- browser`, which builds the app and starts its backend. */
export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'sandboxes/test-results',
  tsconfig: 'tsconfig.json',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: systemChromium(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
