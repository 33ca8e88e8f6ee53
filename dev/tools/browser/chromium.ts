import type { LaunchOptions } from '@playwright/test';
import { requireProgram } from '../prerequisites';

const USUAL_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** How Playwright starts the installed Chromium, without its background traffic. */
export function systemChromium(): LaunchOptions {
  const chosen = process.env.CHROMIUM_PATH;
  return {
    executablePath: requireProgram(
      chosen ? [chosen] : USUAL_NAMES,
      'Chromium is missing: install it, or set CHROMIUM_PATH to where it is.',
    ),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--no-first-run',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  };
}
