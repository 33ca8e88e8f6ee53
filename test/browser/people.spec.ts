import { labelsFromTheTop } from '@/dev/tools/browser/rows';
import { blocks, profiles } from '@/functions/src/core/collections';

import { publish } from '../support/village';
import { cutConnection, restoreConnection } from './support/connection';
import { pickPhoto } from './support/photos';
import { answer, openSettings } from './support/settings';
import { card, control, expect, fill, shown, tap, test } from './support/test';

async function openNeighbours(page) {
  await tap(page, 'Village', 'tab');
  await tap(page, 'Neighbours');
}

test('acceptance 8: someone who opts out is absent from Neighbours', async ({
  village,
  phoneOf,
}) => {
  await village.resident('Max Nebenan', village.matzendorf);
  const anna = await phoneOf(await village.resident('Anna Arm'));
  const beat = await phoneOf(await village.resident('Beat Bader'));
  await openNeighbours(anna);
  await expect(control(anna, 'Beat Bader')).toBeVisible();
  await expect(control(anna, 'Max Nebenan')).toBeHidden();

  await openSettings(beat);
  await tap(beat, 'List me among the neighbours', 'switch');
  await expect(control(anna, 'Beat Bader')).toBeHidden();
  await anna.getByRole('searchbox').fill('bader');
  await expect(shown(anna, 'Nobody by that name')).toBeVisible();
});

test('names sort across pages, and are found however they are typed', async ({
  village,
  phoneOf,
}) => {
  const trees = ['Ahorn', 'Äsche', 'Eiche', 'Érable', 'Ölbaum', 'Zeder'].map(
    (tree) => `Ida ${tree}`,
  );
  const between = [...'abcdefghijklmnopqrstu'].map((letter) => `Ida Eng${letter}`);
  const names = [...trees, ...between, "Léa D'Exemple", 'Paul Pru\u0308fling'];
  const [first] = await Promise.all(names.map((name) => village.resident(name)));
  const page = await phoneOf(first, { viewport: { width: 390, height: 3200 } });
  await openNeighbours(page);

  await expect
    .poll(() => labelsFromTheTop(page.getByRole('button', { name: /^Ida / })))
    .toEqual([...trees.slice(0, 3), ...between, ...trees.slice(3)]);

  const rows = page.getByRole('button', { name: /^(Ida|Léa|Paul) / });
  for (const [typed, found] of [
    ["d'ex", "Léa D'Exemple"],
    ['prüf', 'Paul Prüfling'],
    ['d’ex', "Léa D'Exemple"],
    ['pruef', 'Paul Prüfling'],
    ['LEA', "Léa D'Exemple"],
    // The server is asked for every Ida, and this one is on their second page.
    ['ida z', 'Ida Zeder'],
  ]) {
    await page.getByRole('searchbox').fill(typed);
    await expect.poll(() => labelsFromTheTop(rows)).toEqual([found]);
  }
});

test('a new bio and photo show on the profile that a byline opens', async ({
  village,
  phoneOf,
}) => {
  const author = await village.resident('Anna');
  const { title } = await publish(author);
  const anna = await phoneOf(author);
  await openSettings(anna);

  await tap(anna, 'About me');
  await fill(anna, 'A few words about you', 'x'.repeat(301));
  await tap(anna, 'Save');
  await expect(control(anna, 'A few words about you', 'textbox')).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await fill(anna, 'A few words about you', 'I keep bees.');
  await tap(anna, 'Close');
  await answer(anna, 'Cancel');
  await tap(anna, 'Save');
  await expect(control(anna, 'Save')).toBeHidden();

  await cutConnection(anna);
  await pickPhoto(anna, 'Choose a photo');
  await expect(shown(anna, 'Your photo was not saved')).toBeVisible();
  await restoreConnection(anna);
  await tap(anna, 'Retry');
  await expect(control(anna, 'Change photo')).toBeEnabled();

  const beat = await phoneOf(await village.resident('Beat'));
  const photoUrl = (await profiles().doc(author.id).get()).get('photoUrl');
  await expect(card(beat, title).locator('img')).toHaveAttribute('src', photoUrl);
  await tap(beat, author.name, 'link');
  await expect(shown(beat, 'I keep bees.')).toBeVisible();
});

test('someone is blocked on their profile, and unblocked in the settings', async ({
  village,
  phoneOf,
}) => {
  const [anna, beat] = [await village.resident('Anna'), await village.resident('Beat')];
  const blockedIds = async () => (await blocks.of(anna.id).get()).docs.map(({ id }) => id);
  const page = await phoneOf(anna);
  await openNeighbours(page);
  await tap(page, beat.name);
  await tap(page, 'Profile options');
  await tap(page, 'Block');
  await expect(shown(page, 'Block Beat Muster?')).toBeVisible();
  await answer(page, 'Block');
  await expect(shown(page, 'You have blocked this person')).toBeVisible();
  await expect.poll(blockedIds).toEqual([beat.id]);

  await page.goto('/settings/blocked');
  await expect(control(page, beat.name)).toBeVisible();
  await tap(page, 'Unblock');
  await expect(shown(page, 'You have blocked nobody')).toBeVisible();
  await expect.poll(blockedIds).toEqual([]);
});

test('settings apply at once, and signing out warns of a draft', async ({ village, phoneOf }) => {
  const page = await phoneOf(await village.resident('Anna'));
  await openSettings(page);
  await tap(page, 'Who sees my posts');
  await tap(page, 'My municipality', 'radio');
  await expect(control(page, 'Who sees my posts')).toContainText('My municipality');
  await tap(page, 'Back');
  await tap(page, 'Feed', 'tab');
  await tap(page, 'New post');
  await expect(control(page, 'My municipality', 'radio')).toBeChecked();
  await fill(page, 'Title', 'Half a thought');
  await tap(page, 'Back');

  await openSettings(page);
  await tap(page, 'Sign out');
  await expect(page.getByText('1 draft has not been sent and will be deleted.')).toBeVisible();
  await answer(page, 'Cancel');

  await tap(page, 'Language');
  await tap(page, 'Français', 'radio');
  await expect(control(page, 'Se déconnecter')).toBeVisible();
});
