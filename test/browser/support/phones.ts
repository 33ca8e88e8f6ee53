import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { openPhone } from '@/dev/tools/browser/phone';

interface Phones {
  /** Opens a further person's browser, which shares nothing with `page`. */
  newPhone(options?: BrowserContextOptions): Promise<Page>;
}

/** Every page is a phone that reaches only this run's servers. An uncaught error fails the test. */
export const test = base.extend<Phones>({
  newPhone: async ({ browser }, provide) => {
    const pages: Page[] = [];
    const errors: Error[] = [];
    await provide(async (options) => {
      const page = await openPhone(browser, options);
      page.context().on('weberror', (thrown) => errors.push(thrown.error()));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(
      errors.map((error) => error.stack || error.message),
      'uncaught errors in the app',
    ).toEqual([]);
  },
  page: async ({ newPhone }, provide) => provide(await newPhone()),
  context: ({ page }, provide) => provide(page.context()),
});
