import { DAY } from '@/domain/durations';
import { setOfficial } from '@/functions/src/groups/setOfficial';
import { giveAllClear } from '@/functions/src/news/alerts';
import { pushTokens } from '@/functions/src/notifications/pushTokens';
import { foundGroup } from '../support/groups';
import { publish } from '../support/village';
import { pushesTo, pushesToPhonesOf } from './support/outbox';
import { card, control, expect, fill, shown, tap, test } from './support/test';

test('a clerk alerts the municipality in two languages, and gives the all-clear', async ({
  village,
  phoneOf,
}) => {
  const clerk = await village.resident('Sandra');
  const resident = await village.resident('Luc', village.balsthal, { language: 'fr' });
  const council = await foundGroup(clerk, { name: 'Council', kind: 'institution' });
  await setOfficial(council.id, village.balsthal.id);
  const [sandra, luc] = [await phoneOf(clerk), await phoneOf(resident)];

  await tap(sandra, 'New post');
  await tap(sandra, 'Council', 'radio');
  await fill(sandra, 'Title', 'Burst water main');
  await tap(sandra, /^Send as an alert/, 'switch');
  await tap(sandra, 'Français', 'radio');
  await fill(sandra, 'Title · Français', 'Rupture de conduite');
  await tap(sandra, 'Publish');

  await expect(control(luc, 'Lire')).toBeVisible();
  await expect(shown(card(luc, 'Rupture de conduite'), 'Officiel')).toBeVisible();
  await expect
    .poll(() => pushesTo(resident.id))
    .toMatchObject([{ title: 'Alerte\u00a0: Rupture de conduite' }]);

  await tap(sandra, 'Read');
  await tap(sandra, 'Give the all-clear');
  await tap(sandra.getByRole('dialog'), 'Send');
  await expect(shown(luc, /^Fin d’alerte depuis/)).toBeVisible();
  await expect(control(luc, 'Lire')).toBeHidden();
});

async function alertIn(village) {
  const clerk = await village.resident('Sandra');
  const council = await foundGroup(clerk, { kind: 'institution' });
  await setOfficial(council.id, village.balsthal.id);
  const translation = { language: 'fr', title: 'Pas d’eau', body: '' };
  const alert = { endsAt: Date.now() + DAY, translation };
  const post = await publish(clerk, { title: 'No water', authorGroupId: council.id, alert });
  return { clerk, post };
}

test('a newcomer who only reads is asked once, and the clerk sees whom her alert reached', async ({
  village,
  phoneOf,
}) => {
  const [vreni, otto] = [await village.resident('Vreni'), await village.resident('Otto')];
  const [willing, wary] = await Promise.all([phoneOf(vreni), phoneOf(otto)]);
  const phonesOf = async ({ id }) => (await pushTokens().where('userId', '==', id).get()).size;
  await tap(willing, 'Allow notifications');
  await expect.poll(() => phonesOf(vreni)).toBe(1);
  await tap(wary, 'Not now');

  const sandra = await phoneOf((await alertIn(village)).clerk);
  await tap(sandra, 'Read');
  await expect(shown(sandra, '3 residents · 1 phone')).toBeVisible();
  expect(await pushesToPhonesOf(vreni.id)).toEqual(['Alert: No water']);
  expect(await pushesToPhonesOf(otto.id)).toEqual([]);

  await wary.reload();
  await expect(shown(wary, 'This phone does not tell you of alerts')).toBeVisible();
  await expect(control(wary, 'Not now')).toBeHidden();
  await tap(wary, 'Turn on');
  await expect.poll(() => phonesOf(otto)).toBe(1);
  await expect(control(wary, 'Turn on')).toBeHidden();
});

test('a clerk who corrects one language is reminded of the other', async ({ village, phoneOf }) => {
  const page = await phoneOf((await alertIn(village)).clerk);
  const reminder = shown(page, /^You have changed only one language/);
  await expect(shown(page, 'Alert · No water')).toBeVisible();
  await tap(page, 'Read');
  await tap(page, 'Post options');
  await tap(page, 'Edit');
  await fill(page, 'Title', 'Boil your water');
  await expect(reminder).toBeVisible();
  await fill(page, 'Title · Français', 'Faites bouillir l’eau');
  await expect(reminder).toBeHidden();
});

test('after the all-clear an alert has no end to change', async ({ village, phoneOf }) => {
  const { clerk, post } = await alertIn(village);
  await clerk.call(giveAllClear, { postId: post.id });
  const page = await phoneOf(clerk);
  await tap(page, post.title, 'link');
  await tap(page, 'Post options');
  await tap(page, 'Edit');
  await expect(shown(page, /send a new alert/)).toBeVisible();
  await expect(shown(page, 'In force until')).toBeHidden();
});

test('the reader of a translation can read the original', async ({ village, phoneOf }) => {
  const { post } = await alertIn(village);
  const page = await phoneOf(await village.resident('Luc', village.balsthal, { language: 'fr' }));
  await tap(page, 'Lire');
  await tap(page, 'Lire l’original');
  await expect(shown(page, post.title)).toBeVisible();
});

test('an alert can be deleted only after its all-clear', async ({ village, phoneOf }) => {
  const page = await phoneOf((await alertIn(village)).clerk);
  await tap(page, 'Read');
  await tap(page, 'Post options');
  await expect(control(page, 'Edit')).toBeVisible();
  await expect(control(page, 'Delete')).toBeHidden();
  await tap(page.getByRole('dialog'), 'Give the all-clear');
  await tap(page.getByRole('dialog'), 'Send');
  await tap(page, 'Post options');
  await expect(control(page, 'Delete')).toBeVisible();
});
