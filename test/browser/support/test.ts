import { devServices } from '@/dev/functions/services';
import { signIn } from '@/dev/tools/browser/signIn';

import { foundVillage } from '../../support/village';
import './outbox';
import { test as base } from './phones';

export { expect } from '@playwright/test';

/** `village` is a region of the test's own, and `phoneOf(resident)` a browser signed in as them. */
export const test = base.extend({
  village: async ({}, provide) => provide(await foundVillage(devServices)),
  phoneOf: ({ newPhone }, provide) =>
    provide(async (resident, options) => {
      const page = await newPhone(options);
      await signIn(page, resident.phone);
      return page;
    }),
});

/** Screens further down the stack stay in the page, so these look only at what can be seen. */
export const shown = (scope, text) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });

export const control = (scope, name, role = 'button') =>
  scope.getByRole(role, { name, exact: true });

export const tap = (scope, name, role) => control(scope, name, role).click();

export const fill = (scope, name, text) => control(scope, name, 'textbox').fill(text);

export const card = (page, title) => page.getByRole('article').filter({ hasText: title });
