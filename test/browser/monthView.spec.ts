import { HOUR } from '@/domain/durations';
import { dayOf, monthOf } from '@/domain/time/days';
import { signIn } from '@/dev/tools/browser/signIn';
import { publishEvent } from '../support/events';
import { expect, tap, test } from './support/test';

/** Runs in the page. On a phone, each of these calls goes into native code. */
function countDateTimeFormats() {
  window.dateTimeFormats = 0;
  Intl.DateTimeFormat = class extends Intl.DateTimeFormat {
    constructor(...options) {
      super(...options);
      window.dateTimeFormats += 1;
      for (const method of ['format', 'formatToParts', 'resolvedOptions']) {
        const native = this[method].bind(this);
        const value = (date) => ++window.dateTimeFormats && native(date);
        Object.defineProperty(this, method, { value });
      }
    }
  };
}

test('a start and two month views make fewer than 100 calls of Intl.DateTimeFormat', async ({
  village,
  page,
}) => {
  const anna = await village.resident('Anna');
  for (const day of [0, 6, 13, 20, 27]) {
    await publishEvent(anna, { startsAt: dayOf(monthOf(Date.now(), 1), day) + 12 * HOUR });
  }
  await page.addInitScript(countDateTimeFormats);
  await signIn(page, anna.phone);

  await tap(page, 'Events', 'tab');
  await tap(page, 'Month', 'tab');
  await tap(page, 'Next month');
  const marked = page.getByRole('button', { name: '1 event' });
  await expect(marked).toHaveText(['1', '7', '14', '21', '28']);

  const calls = await page.evaluate(() => window.dateTimeFormats);
  expect(calls).toBeGreaterThan(0);
  expect(calls).toBeLessThan(100);
});
