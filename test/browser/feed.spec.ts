import { MINUTE } from '@/domain/durations';

import { copyPost } from '../support/copies';
import { admit, foundGroup } from '../support/groups';
import { publish } from '../support/village';
import { card, control, expect, fill, shown, tap, test } from './support/test';

test('acceptance 9: a municipality that is turned off leaves the feed, but for one’s groups', async ({
  village,
  phoneOf,
}) => {
  const [max, member] = [
    await village.resident('Max', village.matzendorf),
    await village.resident('Anna'),
  ];
  const club = await foundGroup(max);
  await admit(max, club.id, member);
  await publish(max, { title: 'From next door' });
  await publish(max, { title: 'From her club', authorGroupId: club.id });
  await publish(await village.resident('Nora'), { title: 'From home' });
  const anna = await phoneOf(member);
  await expect(card(anna, 'From next door')).toBeVisible();

  await tap(anna, 'Village', 'tab');
  await tap(anna, /^My region/);
  await expect(control(anna, /^Balsthal/, 'switch')).toBeDisabled();
  await tap(anna, 'Only mine');
  await expect(control(anna, 'Matzendorf', 'switch')).not.toBeChecked();
  await tap(anna, 'All');
  await expect(control(anna, 'Matzendorf', 'switch')).toBeChecked();
  await tap(anna, 'Matzendorf', 'switch');
  await tap(anna, 'Back');
  await tap(anna, 'Feed', 'tab');

  await expect(card(anna, 'From home')).toBeVisible();
  await expect(card(anna, 'From her club')).toBeVisible();
  await expect(card(anna, 'From next door')).toBeHidden();
});

test('the feed pages to its end, and a new post does not move what is being read', async ({
  village,
  phoneOf,
}) => {
  const nora = await village.resident('Nora');
  const newest = await publish(nora.ago(MINUTE), { title: 'Note 1' });
  await copyPost(newest, 44, (_, at) => ({ title: `Note ${at + 2}` }));
  const anna = await phoneOf(await village.resident('Anna'));
  await tap(anna, 'Note 1', 'link');
  await expect(shown(anna, 'No comments yet')).toBeVisible();
  await expect(anna.getByText('Note 15'), 'a covered feed draws no more cards').toHaveCount(0);
  await tap(anna, 'Back');
  await shown(anna, 'Note 1').hover();

  const oldest = shown(anna, 'Note 45');
  await expect(async () => {
    await anna.mouse.wheel(0, 1500);
    await expect(oldest).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });

  await tap(anna, 'Note 45', 'link');
  await expect(shown(anna, 'No comments yet')).toBeVisible();
  await tap(anna, 'Back');

  await publish(nora, { title: 'Breaking news' });
  await expect(control(anna, '1 new post')).toBeVisible();
  await expect(oldest).toBeInViewport();
  await tap(anna, '1 new post');
  await expect(shown(anna, 'Breaking news')).toBeInViewport();
});

test('people thank and comment, and edit and delete what is theirs', async ({
  village,
  phoneOf,
}) => {
  const author = await village.resident('Anna');
  await publish(author, { title: 'Snow clearing', body: 'The plan: www.example.org/snow.' });
  const anna = await phoneOf(author);
  const beat = await phoneOf(await village.resident('Beat'));

  await tap(beat, 'Thanks', 'checkbox');
  await expect(control(beat, 'Thanks · 1', 'checkbox')).toBeChecked();
  await expect(control(anna, 'Thanks · 1', 'checkbox')).not.toBeChecked();

  await tap(beat, 'Comment');
  await expect(control(beat, 'www.example.org/snow', 'link')).toBeVisible();
  await fill(beat, 'Write a comment', 'Thank you');
  await tap(beat, 'Send');
  await tap(anna, '1 comment');
  await expect(shown(anna, 'Thank you')).toBeVisible();

  await tap(beat, 'Comment options');
  await tap(beat, 'Edit');
  await expect(control(beat, 'Write a comment', 'textbox')).toHaveValue('Thank you');
  await fill(beat, 'Write a comment', 'Thank you all');
  await tap(beat, 'Send');
  await expect(shown(anna, 'Thank you all')).toBeVisible();

  await tap(beat, 'Comment options');
  await tap(beat, 'Delete');
  await shown(beat, 'Delete this comment?').waitFor();
  await tap(beat, 'Delete');
  await expect(shown(anna, 'No comments yet')).toBeVisible();

  await tap(anna, 'Post options');
  await tap(anna, 'Edit');
  await fill(anna, 'Title', 'Snow clearing tonight');
  await tap(anna, 'Save');
  await expect(shown(beat, 'Snow clearing tonight')).toBeVisible();

  await tap(anna, 'Post options');
  await tap(anna, 'Delete');
  await shown(anna, 'Delete this post?').waitFor();
  await tap(anna, 'Delete');
  await expect(shown(beat, 'This is no longer available')).toBeVisible();
});
