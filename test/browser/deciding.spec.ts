import { admit, foundGroup } from '../support/groups';
import { chooseDate, chooseType, openMoreOptions } from './support/composer';
import { card, control, expect, fill, shown, tap, test } from './support/test';

let ruedi, heidi;

test.beforeEach(async ({ village, phoneOf }) => {
  const [president, member] = [await village.resident('Ruedi'), await village.resident('Heidi')];
  const band = await foundGroup(president, { name: 'Band' });
  await admit(president, band.id, member);
  ruedi = await phoneOf(president, { at: `/group/${band.id}?tab=forum` });
  heidi = await phoneOf(member);
  await tap(ruedi, 'Write in the forum');
});

test('a band finds a date, which becomes an event', async () => {
  await chooseType(ruedi, 'Find a date');
  await fill(ruedi, 'Title', 'Fondue');
  await fill(ruedi, 'Place', 'Hut');
  await chooseDate(ruedi, 3, 'Date 1');
  await tap(ruedi, 'Publish');
  await expect(shown(ruedi, 'Please offer at least two dates.')).toBeVisible();
  await chooseDate(ruedi, 5, 'Date 2');
  await ruedi.getByLabel('Date 2: time').fill('18:30');
  await tap(ruedi, 'Publish');

  await tap(heidi, 'Say when you can');
  await tap(control(heidi, /19:00/, 'radiogroup'), 'No', 'radio');
  await tap(control(heidi, /18:30/, 'radiogroup'), 'If need be', 'radio');

  await tap(ruedi, 'Fondue', 'link');
  await tap(ruedi, 'Who can when');
  const row = control(ruedi, 'Heidi Muster', 'group');
  await expect(control(row, /18:30 · If need be/, 'img')).toBeVisible();
  await tap(ruedi, 'Back');
  await tap(ruedi, /^Settle on .*18:30/);
  await tap(ruedi, 'Create the event');
  await expect(control(ruedi, 'Event', 'heading')).toBeVisible();

  await tap(heidi, 'Open the event');
  await expect(control(heidi, 'Accept', 'radio')).toBeVisible();
});

test('a pinned poll says beforehand that it shows names, and takes several answers', async () => {
  await chooseType(ruedi, 'Poll');
  await fill(ruedi, 'Question', 'Who brings what?');
  await fill(ruedi, 'Answer 1', 'Salad');
  await fill(ruedi, 'Answer 2', 'Cake');
  await openMoreOptions(ruedi);
  for (const option of ['Several answers', 'Show names']) await tap(ruedi, option, 'switch');
  await tap(ruedi, 'Publish');

  await expect(card(heidi, 'Who brings')).toContainText('Others see your name with your vote.');
  for (const answer of [/^Salad/, /^Cake/]) await tap(heidi, answer, 'checkbox');
  await tap(ruedi, 'Who brings what?', 'link');
  await tap(ruedi, 'Post options');
  await tap(ruedi, 'Pin to the top of the forum');
  await tap(ruedi, 'Back');
  await tap(control(ruedi, 'Pinned', 'group'), 'Who brings what?');
  await tap(ruedi, 'Who voted');
  await expect(shown(ruedi, 'Salad · Cake')).toBeVisible();
  await tap(heidi, 'Salad · 100%', 'checkbox');
  await expect(shown(ruedi, 'Cake')).toBeVisible();
});
