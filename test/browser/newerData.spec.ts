import { originOf } from '@/dev/addresses';
import { posts } from '@/functions/src/core/collections';
import { publish } from '../support/village';
import { card, expect, shown, tap, test } from './support/test';

test('a post of a newer type shows its words, and a broken one costs only its row', async ({
  village,
  phoneOf,
}) => {
  const resident = await village.resident('Anna');
  await publish(resident, { title: 'Fountain' });
  const broken = await publish(resident);
  const newer = await publish(resident, { title: 'A lift to Olten', body: 'Two seats are free.' });
  await posts().doc(broken.id).update({ type: 'poll' });
  await posts()
    .doc(newer.id)
    .update({ type: 'rideShare', ride: { seats: 2 } });

  const anna = await phoneOf(resident);
  await expect(card(anna, 'A lift to Olten')).toContainText(/Two seats are free.*Update Tilia/);
  await expect(shown(anna, 'This entry cannot be shown.')).toBeVisible();
  await expect(card(anna, 'Fountain')).toBeVisible();

  await tap(anna, 'A lift to Olten', 'link');
  await tap(anna, 'Post options');
  await expect(shown(anna, 'Delete')).toBeVisible();
  await expect(shown(anna, 'Edit')).toBeHidden();
});

test('a screen that cannot be drawn has a way back to the feed', async ({ village, phoneOf }) => {
  const resident = await village.resident('Anna');
  await publish(resident, { title: 'Fountain' });
  const broken = await publish(resident);
  await posts().doc(broken.id).update('title', { en: 'Not a text' });

  const anna = await phoneOf(resident);
  await anna.goto(`${originOf('app')}/post/${broken.id}`);
  await expect(shown(anna, 'That did not work. Please try again.')).toBeVisible();
  await tap(anna, 'Back');
  await tap(anna, 'Fountain', 'link');
  await tap(anna, 'Post options');
  await expect(shown(anna, 'Edit')).toBeVisible();
});
