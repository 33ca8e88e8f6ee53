import { chromium, type Browser } from '@playwright/test';
import { onExit } from '../script';
import { systemChromium } from './chromium';

/** A browser for a script. Playwright's own Ctrl-C handler would exit before the emulators stop. */
export async function launchBrowser(): Promise<Browser> {
  const browser = await chromium.launch({ ...systemChromium(), handleSIGINT: false });
  onExit(() => browser.close());
  return browser;
}
