import type { Page, Route } from '@playwright/test';
import { originOf } from '@/dev/addresses';
import { networkOf } from '@/dev/tools/browser/phone';

const APP_FILES = `${originOf('app')}/**`;

/** A phone has the app installed, so a reload has to work without a network. */
async function serveAsInstalled(route: Route) {
  const file = await fetch(route.request().url());
  await route.fulfill({
    contentType: file.headers.get('Content-Type'),
    body: Buffer.from(await file.arrayBuffer()),
  });
}

/** With `noticed: false` the device still believes that it is online, as on a dead Wi-Fi. */
export async function cutConnection(page: Page, { noticed = true } = {}) {
  networkOf(page).cut();
  if (!noticed) return;
  await page.context().route(APP_FILES, serveAsInstalled);
  await page.context().setOffline(true);
}

export async function restoreConnection(page: Page) {
  networkOf(page).restore();
  await page.context().setOffline(false);
}

/** Firebase, and the screens after the first. */
export const LATER_SCRIPTS = /\/(?!index-|de-|en-|fr-|it-)[^/]+\.js$/;
