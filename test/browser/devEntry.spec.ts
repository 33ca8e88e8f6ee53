import AxeBuilder from '@axe-core/playwright';

import { DEMO_LOGINS } from '@/dev/demo/logins';

import { control, expect, shown, tap, test } from './support/test';

test('the dev panel shows the newest code and the test logins, below the form', async ({
  page,
}) => {
  // Other tests send SMS at the same time, so the real inbox has no fixed newest one.
  await page.route('**/devInbox', (route) =>
    route.fulfill({ json: [{ to: '+41790000001', message: 'Your code: 123456', at: 0 }] }),
  );
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  await tap(page, 'I already have an account');
  const panel = page.getByRole('complementary');
  await tap(panel, 'Test logins');

  await expect(shown(panel, '123456')).toBeVisible();
  await expect(shown(panel, DEMO_LOGINS[0].phone)).toBeVisible();
  await control(page, 'Mobile number', 'textbox').click({ trial: true });
  await control(page, 'Send code').click({ trial: true });
  const { violations } = await new AxeBuilder({ page }).include('[role=complementary]').analyze();
  expect(violations).toEqual([]);
});
