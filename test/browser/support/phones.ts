import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { originOf } from '@/dev/addresses';
import { networkOf, openPhone } from '@/dev/tools/browser/phone';

interface Phones {
  /** Opens a further person's browser, which shares nothing with `page`. */
  newPhone(options?: BrowserContextOptions): Promise<Page>;
}

/** Left by this worker's earlier tests. In one of these, the app starts in less than half the time. */
const wipedPhones: Page[] = [];

/** Returns a new tab of the same browser, in which nothing of the test is left. */
async function wipe(page: Page) {
  const context = page.context();
  const usedTabs = context.pages();
  const tab = await context.newPage();
  await Promise.all(usedTabs.map((used) => used.close()));
  const devTools = await context.newCDPSession(tab);
  await Promise.all([
    devTools.send('Storage.clearDataForOrigin', { origin: originOf('app'), storageTypes: 'all' }),
    context.unrouteAll({ behavior: 'ignoreErrors' }),
    context.setOffline(false),
    context.clearPermissions(),
  ]);
  await devTools.detach();
  return tab;
}

/** Every page is a phone that reaches only this run's servers. An uncaught error fails the test. */
export const test = base.extend<Phones>({
  newPhone: async ({ browser }, provide, testInfo) => {
    const phones: { page: Page; isStandard: boolean }[] = [];
    const errors: Error[] = [];
    const noteError = (thrown) => errors.push(thrown.error());
    await provide(async (options = {}) => {
      const isStandard = Object.keys(options).length === 0;
      const page = (isStandard && wipedPhones.pop()) || (await openPhone(browser, options));
      page.context().on('weberror', noteError);
      phones.push({ page, isStandard });
      return page;
    });
    for (const { page, isStandard } of phones.reverse()) {
      if (!isStandard || testInfo.status !== 'passed') await page.context().close();
      else wipedPhones.push(await wipe(page));
      await networkOf(page).reset();
      page.context().off('weberror', noteError);
    }
    expect(
      errors.map((error) => error.stack || error.message),
      'uncaught errors in the app',
    ).toEqual([]);
  },
  page: async ({ newPhone }, provide) => provide(await newPhone()),
  context: ({ page }, provide) => provide(page.context()),
});
