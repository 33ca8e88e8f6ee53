import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

import { TIME_ZONE } from '@/domain/deployment';
import { DAY } from '@/domain/durations';

import { edit } from '../support/edits';
import { foundGroup } from '../support/groups';
import { datesOf, evening, publishSeries } from '../support/series';
import { chooseDate, chooseType, openMoreOptions } from './support/composer';
import { card, control, expect, fill, shown, tap, test } from './support/test';

const day = (daysAhead, pattern) =>
  format(new TZDate(evening(daysAhead).startsAt, TIME_ZONE), pattern);

test('a weekly event is one card, and each of its dates takes its own answers', async ({
  village,
  phoneOf,
}) => {
  const anna = await phoneOf(await village.resident('Anna'));
  await tap(anna, 'New post');
  await chooseType(anna, 'Event');
  await chooseDate(anna);
  await fill(anna, 'Title', 'Rehearsal');
  await fill(anna, 'Place', 'School');
  await openMoreOptions(anna);
  await expect(shown(anna, 'Every week')).toBeHidden();
  await tap(anna, 'Repeats', 'switch');

  const until = anna.getByLabel('Repeat until: date');
  await until.fill(day(400, 'yyyy-MM-dd'));
  await tap(anna, 'Publish');
  await expect(shown(anna, 'An event can repeat for up to a year.')).toBeVisible();
  await until.fill(day(15, 'yyyy-MM-dd'));
  await expect(shown(anna, `3 dates, the last on ${day(15, 'd MMM yyyy')}`)).toBeVisible();
  await tap(anna, 'Publish');

  await expect(card(anna, 'Rehearsal')).toContainText('Every week');
  await tap(anna, 'Accept');
  await tap(anna, 'Rehearsal', 'link');
  await tap(anna, 'Coming dates');
  const dates = anna.getByRole('button', { name: /19:00–21:00/ });
  await expect(dates).toHaveText([/You are going/, /School/, /School/]);
  await dates.last().click();
  await expect(control(anna, 'Accept', 'radio')).not.toBeChecked();
});

test('an organiser changes all later dates and calls one off, and the card moves on', async ({
  village,
  phoneOf,
}) => {
  const host = await village.resident('Ruedi');
  const series = await publishSeries(host);
  await edit(host, (await datesOf(series))[2], { event: { place: 'School' } });
  const ruedi = await phoneOf(host);

  await tap(ruedi, 'Rehearsal', 'link');
  await tap(ruedi, 'Post options');
  await tap(ruedi, 'Edit');
  await tap(ruedi, 'This and all later dates', 'radio');
  await fill(ruedi, 'Place', 'Church');
  await tap(ruedi, 'Save');
  await expect(shown(ruedi, '2 later dates change')).toBeVisible();
  await expect(shown(ruedi, 'Keeps: School Instead of: Church')).toBeVisible();
  await tap(ruedi, 'Save');
  await expect(shown(ruedi, 'Changes saved')).toBeVisible();
  await expect(shown(ruedi, 'Church')).toBeVisible();

  await tap(ruedi, 'Post options');
  await tap(ruedi, 'Call off this date');
  await expect(shown(ruedi, 'Call off this event?')).toBeVisible();
  await tap(ruedi, 'Call off this date');
  await tap(ruedi, 'Back');
  await expect(card(ruedi, 'Church')).toContainText(day(14, 'EEE d MMM'));

  await tap(ruedi, 'Rehearsal', 'link');
  await tap(ruedi, 'Post options');
  await tap(ruedi, 'Delete this and all later dates');
  await tap(ruedi, 'Delete the dates');
  await expect(card(ruedi, 'Church')).toContainText(day(7, 'EEE d MMM'));
  expect(await datesOf(series)).toHaveLength(1);
});

test('a season of a year is prolonged, and its past dates do not crowd out the new', async ({
  village,
  phoneOf,
}) => {
  const host = await village.resident('Ruedi');
  const repeat = { rhythm: 'weekly', until: evening(7).startsAt };
  const forMembers = { authorGroupId: (await foundGroup(host)).id, visibility: 'groups' };
  await publishSeries(host.ago(360 * DAY), evening(-357), { ...forMembers, repeat });
  const ruedi = await phoneOf(host);

  await tap(ruedi, 'Events', 'tab');
  await control(ruedi, 'Rehearsal', 'link').filter({ hasText: 'Members only' }).last().click();
  await tap(ruedi, 'Add more dates');
  await expect(shown(ruedi, `Last date so far: ${day(7, 'd MMM yyyy')}`)).toBeVisible();
  const until = ruedi.getByLabel('Repeat until: date');
  await until.fill(day(400, 'yyyy-MM-dd'));
  await tap(ruedi, 'Add the dates');
  await expect(shown(ruedi, 'An event can repeat for up to a year.')).toBeVisible();
  await until.fill(day(21, 'yyyy-MM-dd'));
  await expect(shown(ruedi, `2 new dates, the last on ${day(21, 'd MMM yyyy')}`)).toBeVisible();
  await tap(ruedi, 'Add the dates');
  await expect(shown(ruedi, '2 dates added')).toBeVisible();

  await tap(ruedi, 'Coming dates');
  const dates = ruedi.getByRole('button', { name: /20:00–22:00/ });
  await expect(dates.last()).toContainText(day(21, 'EEE d MMM'));
});
