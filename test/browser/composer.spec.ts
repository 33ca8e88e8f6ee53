import { setOfficial } from '@/functions/src/groups/setOfficial';
import { deletePost } from '@/functions/src/posts/deletePost';
import { foundGroup } from '../support/groups';
import { publish } from '../support/village';
import { chooseDate, chooseType, openMoreOptions } from './support/composer';
import { cutConnection, restoreConnection } from './support/connection';
import { pickPhoto } from './support/photos';
import { card, control, expect, fill, shown, tap, test } from './support/test';

let anna, page;

test.beforeEach(async ({ village, phoneOf }) => {
  anna = await village.resident('Anna');
  page = await phoneOf(anna);
});

test('a writer learns where their post is, also when a filter hides it', async () => {
  await tap(page, 'Poll', 'radio');
  await tap(page, 'New post');
  await chooseType(page, 'News');
  await fill(page, 'Title', 'Keys found');
  await tap(page, 'Back');
  await expect(shown(page, 'Kept as a draft, at the top of the list')).toBeVisible();

  await tap(page, 'Open');
  await tap(page, 'My municipality', 'radio');
  await expect(shown(page, 'For: My municipality')).toBeVisible();
  await tap(page, 'Publish');
  await expect(shown(page, 'Published')).toBeVisible();
  await tap(page, 'Show everything');
  await expect(card(page, 'Keys found')).toBeVisible();
});

test('a sold item is offered afresh, with its photo and price', async () => {
  await tap(page, 'Market', 'tab');
  await tap(page, 'New post');
  await fill(page, 'Title', 'Eggs');
  await fill(page, 'Price in CHF', '4.50');
  await pickPhoto(page, 'Take a photo');
  await control(page, 'Remove photo 1').waitFor();
  await tap(page, 'Publish');
  await tap(page, /^Eggs/, 'link');
  await tap(page, 'Sold', 'radio');

  await tap(page, 'Post options');
  await tap(page, 'Copy into a new post');
  await tap(page, 'Publish');
  await expect(control(page, 'Publish')).toBeHidden();
  await tap(page, 'Back');
  await expect(card(page, 'Eggs').filter({ hasNotText: 'Sold' })).toContainText('4.50');
  await expect(card(page, 'Eggs').locator('img')).toHaveCount(2);
});

test('one choice turns a clerk’s post into an alert by the council', async ({ village }) => {
  const council = await foundGroup(anna, { name: 'Council', kind: 'institution' });
  await setOfficial(council.id, village.balsthal.id);
  await tap(page, 'New post');
  await tap(page, 'My groups', 'radio');
  for (const type of ['Alert', 'Discussion']) await chooseType(page, type);
  await expect(shown(page, 'For: My groups')).toBeVisible();
  await chooseType(page, 'Alert');
  await expect(shown(page, /^Alerts everyone in Balsthal, until/)).toBeVisible();
  await expect(control(page, 'Members only', 'radio')).toBeHidden();
  await fill(page, 'Title', 'Burst water main');
  await tap(page, 'Publish');
  await expect(card(page, 'Burst water main')).toContainText(/Council.*Alert until/);
});

test('an event needs a chosen date, and a mistake among the options opens them', async () => {
  await tap(page, 'New post');
  await chooseType(page, 'Event');
  await expect(page.getByLabel('Starts: date')).toBeInViewport();
  await fill(page, 'Title', 'Lotto');
  await fill(page, 'Place', 'Hall');
  await openMoreOptions(page);
  await fill(page, 'Max participants', 'ten');
  await tap(page, 'More options');
  await expect(control(page, 'More options')).toContainText('Max participants: ten');

  await tap(page, 'Publish');
  await expect(shown(page, 'Please fill this in.')).toBeVisible();
  await chooseDate(page);
  await tap(page, 'Publish');
  await expect(shown(page, /^Enter a number from 1/)).toBeInViewport();
  await fill(page, 'Max participants', '10');
  await tap(page, 'Publish');
  await expect(card(page, 'Lotto')).toBeVisible();
});

test('the composer remembers a group and its readers, and a forum keeps its posts', async () => {
  const band = await foundGroup(anna, { name: 'Band' });
  await foundGroup(anna, { name: 'Choir' });
  await tap(page, 'New post');
  await fill(page, 'Title', 'New uniforms');
  for (const choice of ['Band', 'Members only']) await tap(page, choice, 'radio');
  await tap(page, 'Publish');
  await expect(card(page, 'New uniforms')).toBeVisible();

  await tap(page, 'New post');
  await expect(shown(page, 'From: Band · For: Members of Band')).toBeVisible();
  await tap(page, 'Choir', 'radio');
  await expect(shown(page, 'From: Choir · For: Whole region')).toBeVisible();

  await page.goto(`/compose?type=event&authorGroupId=${band.id}`);
  await expect(control(page, 'Members only', 'radio')).toBeChecked();

  await page.goto(`/compose?forumOf=${band.id}`);
  await expect(shown(page, 'For: Members of Band')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText([/Anna Muster/, /Band/]);
});

test('a comment whose post has gone comes back to its writer', async ({ village }) => {
  const nora = await village.resident('Nora');
  const post = await publish(nora, { title: 'Soon gone' });
  await tap(page, 'Soon gone', 'link');
  await cutConnection(page);
  await fill(page, 'Write a comment', 'Too late');
  await tap(page, 'Send');
  await tap(page, 'Back');
  await nora.call(deletePost, { postId: post.id });
  await restoreConnection(page);

  await expect(shown(page, 'Too late')).toBeVisible();
  await tap(page, 'Discard');
  await tap(page.getByRole('dialog'), 'Discard');
  await expect(shown(page, 'Too late')).toBeHidden();
});
