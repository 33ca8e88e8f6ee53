import { getFirestore } from 'firebase-admin/firestore';
import { devServices } from '@/dev/functions/services';
import { signIn } from '@/dev/tools/browser/signIn';
import { posts } from '@/functions/src/core/collections';

import { foundVillage } from '../../support/village';
import './outbox';
import { test as base } from './phones';

export { expect } from '@playwright/test';

/** At each write of a post, the emulator makes every open list scan all posts, and all else waits. */
async function removePosts({ balsthal, matzendorf }) {
  const own = posts().where('municipalityId', 'in', [balsthal.id, matzendorf.id]);
  const batch = getFirestore().batch();
  (await own.select().get()).forEach(({ ref }) => batch.delete(ref));
  await batch.commit();
}

/**
 * `village` is a region of the test's own, and `phoneOf(resident)` a browser signed in as them. It
 * opens the feed, or the address `at`.
 */
export const test = base.extend({
  village: async ({}, provide) => {
    const village = await foundVillage(devServices);
    await provide(village);
    await removePosts(village);
  },
  phoneOf: ({ newPhone }, provide) =>
    provide(async (resident, { at, ...options } = {}) => {
      const page = await newPhone(options);
      await signIn(page, resident.phone, at);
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
