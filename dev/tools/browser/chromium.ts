import type { LaunchOptions } from '@playwright/test';
import { requireProgram } from '../prerequisites';

const USUAL_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Chromium reads one such list only, so this replaces Playwright's. */
const DISABLED_FEATURES = [
  // Each new window would load its address bar's pop-ups, as web pages in processes of their own.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  // These ask Google's servers.
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // Playwright relies on their absence.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'PaintHolding',
];

interface Extras {
  /** Programs to take before Chromium itself. */
  preferred?: string[];
  disabledFeatures?: string[];
  args?: string[];
}

/** How Playwright starts the installed Chromium, without its background traffic. */
export function systemChromium(extras: Extras = {}): LaunchOptions {
  const { preferred = [], disabledFeatures = [], args = [] } = extras;
  const chosen = process.env.CHROMIUM_PATH;
  return {
    executablePath: requireProgram(
      chosen ? [chosen] : [...preferred, ...USUAL_NAMES],
      'Chromium is missing: install it, or set CHROMIUM_PATH to where it is.',
    ),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--no-first-run',
      '--disable-gpu',
      `--disable-features=${[...DISABLED_FEATURES, ...disabledFeatures].join()}`,
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ...args,
    ],
  };
}
