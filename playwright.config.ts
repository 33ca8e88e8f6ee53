import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { systemChromium } from './dev/tools/browser/chromium';

const launchOptions = systemChromium({
  // Chromium without its windows, which cost time though nobody sees them.
  preferred: ['chromium-headless-shell'],
  // These would compile a script while it arrives, although the process has compiled it before.
  disabledFeatures: ['ScriptStreaming', 'BackgroundResourceFetch'],
  args: [
    // A new tab joins the process that has compiled the app already.
    '--renderer-process-limit=1',
    '--disable-site-isolation-trials',
    // That process needs no copy of the compiled app in the browser's cache.
    '--v8-cache-options=none',
    // A page lives for seconds, too briefly for the optimising compilers to pay.
    '--js-flags=--no-maglev --no-turbofan --no-flush-bytecode --initial-old-space-size=400',
  ],
});

/** These wait for no job, so a whole run has them beside the server's tests. */
const EARLY = /(screens|kit|newerData|onboarding|start|update)\.spec/;

const project = (name: string) => ({ name, outputDir: `sandboxes/test-results/${name}` });

/** Run through `npm test -- browser`, which builds the app and starts its backend. */
export default defineConfig({
  testDir: 'test/browser',
  tsconfig: 'tsconfig.json',
  fullyParallel: true,
  // A test often waits. More than six would only queue for the one process that serves the functions.
  workers: Math.min(availableParallelism() + 2, 6),
  projects: [
    { ...project('early'), testMatch: EARLY },
    { ...project('main'), testIgnore: EARLY },
  ],
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
