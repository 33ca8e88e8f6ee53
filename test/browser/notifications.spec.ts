import { randomUUID } from 'node:crypto';

import { signIn } from '@/dev/tools/browser/signIn';
import { saveComment } from '@/functions/src/comments/saveComment';
import { users } from '@/functions/src/core/collections';
import { pushTokens } from '@/functions/src/notifications/pushTokens';

import { publish } from '../support/village';
import { cutConnection, restoreConnection } from './support/connection';
import { answer, openSettings, signOut } from './support/settings';
import { control, expect, shown, tap, test } from './support/test';

async function tokensOf(person) {
  const { docs } = await pushTokens().where('userId', '==', person.id).get();
  return docs.map((doc) => doc.get('token'));
}

/** Opens the list, which asks for the permission, and returns the phone's token. */
async function allowNotifications(page, person) {
  expect(await tokensOf(person)).toEqual([]);
  await tap(page, 'Notifications');
  await expect.poll(() => tokensOf(person)).toHaveLength(1);
  await tap(page, 'Back');
  return (await tokensOf(person))[0];
}

test('the bell counts what is new until the list is seen, and a row opens its post', async ({
  village,
  phoneOf,
}) => {
  const anna = await village.resident('Anna');
  const { id: postId } = await publish(anna);
  const page = await phoneOf(anna);
  for (const name of ['Beat', 'Cora']) {
    const neighbour = await village.resident(name);
    await neighbour.call(saveComment, { id: randomUUID(), postId, body: `Thanks from ${name}` });
  }

  await page.getByRole('button', { name: /^Notifications\D+2/ }).click();
  await expect(shown(page, 'New')).toHaveCount(2);
  await tap(page, 'Back');
  await tap(page, 'Notifications');
  const row = page.getByRole('link', { name: /^Beat Muster commented/ });
  await expect(row).toBeVisible();
  await expect(shown(page, 'New')).toHaveCount(0);
  await row.click();
  await expect(shown(page, 'Thanks from Beat')).toBeVisible();
});

test('a refused permission leaves a hint, and the switches and the list still work', async ({
  village,
  phoneOf,
}) => {
  const anna = await village.resident('Anna');
  const page = await phoneOf(anna);
  await page.evaluate(() => localStorage.setItem('tilia:notifications', 'refused'));
  await tap(page, 'Notifications');
  await expect(control(page, 'Open settings')).toBeVisible();

  await tap(page, 'Notification settings');
  await expect(control(page, 'Comments', 'switch')).toBeChecked();
  await expect(control(page, 'New posts', 'switch')).not.toBeChecked();
  await tap(page, 'New posts', 'switch');
  await expect
    .poll(async () => (await users().doc(anna.id).get()).data())
    .toMatchObject({ wantsLocalPosts: true });

  await tap(page, 'Back');
  await publish(await village.resident('Beat'));
  await expect(page.getByRole('link', { name: /. · The fountain/ })).toBeVisible();
  expect(await tokensOf(anna)).toEqual([]);
});

test('signing out takes the phone off the account, and the next person takes it on', async ({
  village,
  phoneOf,
}) => {
  const [anna, beat] = [await village.resident('Anna'), await village.resident('Beat')];
  const page = await phoneOf(anna);
  const token = await allowNotifications(page, anna);

  await signOut(page);
  await expect.poll(() => tokensOf(anna)).toEqual([]);
  await signIn(page, beat.phone);
  await expect.poll(() => tokensOf(beat)).toEqual([token]);
  expect(await tokensOf(anna)).toEqual([]);

  await test.step('also after signing out offline, once the connection returns', async () => {
    await openSettings(page);
    await cutConnection(page);
    await tap(page, 'Sign out');
    await answer(page, 'Sign out');
    await expect(control(page, 'I already have an account')).toBeVisible();
    await page.reload();
    await expect(control(page, 'I already have an account')).toBeVisible();
    expect(await tokensOf(beat)).toEqual([token]);
    await restoreConnection(page);
    await expect.poll(() => tokensOf(beat)).toEqual([]);
  });
});

test('a tap on a push opens its screen, also when it starts the app', async ({
  village,
  phoneOf,
}) => {
  const anna = await village.resident('Anna');
  const link = `/post/${(await publish(anna)).id}`;
  const page = await phoneOf(anna);
  const fromSystem = ([name, detail]) => dispatchEvent(new CustomEvent(name, { detail }));

  await page.evaluate(fromSystem, ['tilia:push', { title: 'Beat wrote', body: 'Hello', link }]);
  await expect(shown(page, 'Beat wrote · Hello')).toBeVisible();
  await page.evaluate(fromSystem, ['tilia:tap', link]);
  await expect(page).toHaveURL(link);
  await tap(page, 'Back');
  await expect(page).toHaveURL('/');

  await page.evaluate((tapped) => sessionStorage.setItem('tilia:startingTap', tapped), link);
  await page.reload();
  await expect(page).toHaveURL(link);
  await tap(page, 'Back');
  await expect(control(page, 'New post')).toBeVisible();
});
