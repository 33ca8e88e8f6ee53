import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { typography } from '@/constants/theme';
import { TIME_ZONE } from '@/domain/deployment';
import { DAY, HOUR } from '@/domain/durations';
import { monthOf } from '@/domain/time/days';
import { markPresent } from '@/functions/src/attendance/rollCall';
import { copyPost } from '../support/copies';
import { answer, publishEvent } from '../support/events';
import { openMoreOptions } from './support/composer';
import { pushesTo } from './support/outbox';
import { card, control, expect, fill, shown, tap, test } from './support/test';

test('acceptance 5: when the only place is given up, the person waiting gets it', async ({
  village,
  phoneOf,
}) => {
  const [first, second] = [await village.resident('Anna'), await village.resident('Beat')];
  const { id } = await publishEvent(first, { maxParticipants: 1 });
  const [anna, beat] = await Promise.all([phoneOf(first), phoneOf(second)]);

  await tap(anna, 'Accept');
  await tap(beat, 'Card evening', 'link');
  await expect(shown(beat, '1 of 1 going')).toBeVisible();
  await tap(beat, 'Accept', 'radio');
  await expect(shown(beat, 'Waitlisted: no. 1')).toBeVisible();
  await expect(control(beat, 'On the waitlist', 'radio')).toBeChecked();
  await tap(beat, 'Who is coming');
  await expect(control(beat, 'Waitlist', 'group')).toContainText('Beat Muster');

  await expect(shown(anna, '1 of 1 going · 1 waiting')).toBeVisible();
  await tap(anna, 'Decline');
  await tap(anna, 'Give up my place');
  await expect(control(beat, 'Who is coming', 'group')).toContainText('Beat Muster');
  await expect(shown(beat, 'You are going')).toBeVisible();
  await expect
    .poll(() => pushesTo(second.id))
    .toMatchObject([
      {
        title: 'A place is free: you are going',
        body: expect.stringMatching(/^Card evening · .+ · Parish hall$/),
        link: `/post/${id}`,
      },
    ]);
});

test('a long word in a title stays whole on a small phone', async ({ village, phoneOf }) => {
  const anna = await village.resident('Anna');
  const { title } = await publishEvent(anna, {}, { title: 'Gemeindeversammlung' });
  const page = await phoneOf(anna);
  await page.setViewportSize({ width: 320, height: 568 });
  await tap(page, 'Events', 'tab');
  await expect(control(page, 'Month', 'tab')).toBeVisible();
  const oneLine = `${typography.small.lineHeight}px`;
  await expect(shown(card(page, title), title)).toHaveCSS('height', oneLine);
});

test('only the organiser sees who declined, and ticks arrive live', async ({
  village,
  phoneOf,
}) => {
  const people = [await village.resident('Anna'), await village.resident('Beat')];
  const { id: postId } = await publishEvent(people[0].ago(DAY), { startsAt: Date.now() });
  const [anna, beat] = await Promise.all(people.map((person) => phoneOf(person)));

  for (const page of [anna, beat]) await tap(page, 'Card evening', 'link');
  await tap(anna, 'Accept', 'radio');
  await expect(control(anna, 'Accepted', 'radio')).toBeChecked();
  await tap(beat, 'Decline', 'radio');
  await expect(control(beat, 'Declined', 'radio')).toBeChecked();

  for (const page of [beat, anna]) await tap(page, 'Who is coming');
  await tap(anna, 'Not coming 1', 'tab');
  await expect(shown(anna, 'Beat Muster')).toBeVisible();
  await expect(control(beat, 'Who is coming', 'group')).toContainText('Anna Muster');
  await expect(beat.getByRole('dialog')).not.toContainText('Beat Muster');

  await people[0].call(markPresent, { postId, people: [{ userId: people[1].id }], present: true });
  await expect(control(anna, 'Beat Muster was there', 'checkbox')).toBeChecked();
});

test('an Accept shows at once, and corrects itself if the last place has gone', async ({
  village,
  phoneOf,
}) => {
  const anna = await village.resident('Anna');
  const post = await publishEvent(anna, { maxParticipants: 1 });
  const beat = await phoneOf(await village.resident('Beat'));
  const held = [];
  await beat.route('**/answerEvent', (route) => held.push(route));

  await tap(beat, 'Accept');
  await expect(shown(beat, 'You are going')).toBeVisible();
  await answer(anna, post);
  await expect.poll(() => held.length).toBe(1);
  await held[0].continue();
  await expect(shown(beat, 'The last place has just gone. You are on the waitlist.')).toBeVisible();
  await expect(shown(beat, 'Waitlisted: no. 1')).toBeVisible();
});

test('an all-day event written abroad marks its three days, and can be called off', async ({
  village,
  phoneOf,
}) => {
  const anna = await phoneOf(await village.resident('Anna'), { timezoneId: 'America/Denver' });
  const month = format(new TZDate(monthOf(Date.now(), 1), TIME_ZONE), 'yyyy-MM');
  await tap(anna, 'Events', 'tab');
  await tap(anna, 'New event');
  await fill(anna, 'Title', 'Village fair');
  await fill(anna, 'Place', 'The square');
  await tap(anna, 'All day', 'switch');
  await anna.getByLabel('Starts: date').fill(`${month}-15`);
  await anna.getByLabel('Ends: date').fill(`${month}-14`);
  await tap(anna, 'Publish');
  await expect(shown(anna, 'The end cannot be before the start.')).toBeVisible();
  await anna.getByLabel('Ends: date').fill(`${month}-17`);
  await openMoreOptions(anna);
  await fill(anna, 'Max participants', '0');
  await expect(shown(anna, 'Enter a number from 1 to 5000, or leave this empty.')).toBeVisible();
  await fill(anna, 'Max participants', '40');
  await tap(anna, 'Publish');

  await tap(anna, 'Month', 'tab');
  await tap(anna, 'Next month');
  await expect(anna.getByRole('button', { name: '1 event' })).toHaveText(['15', '16', '17']);
  await anna.getByRole('button', { name: / 17 / }).click();
  await tap(anna, 'Village fair', 'link');
  await tap(anna, 'Post options');
  await tap(anna, 'Call off the event');
  await expect(shown(anna, 'Call off this event?')).toBeVisible();
  await expect(control(anna, 'No, keep it')).toBeVisible();
  await tap(anna, 'Call off the event');
  await expect(shown(anna, 'Cancelled')).toBeVisible();
});

test('the list has running events and no past ones, filters, and goes past its first page', async ({
  village,
  phoneOf,
}) => {
  const host = await village.resident('Anna');
  const [earlier, now] = [host.ago(5 * DAY), Date.now()];
  await publishEvent(earlier, { startsAt: now - 3 * HOUR }, { title: 'Just ended' });
  await publishEvent(
    earlier,
    { startsAt: now - 3 * DAY, endsAt: now + DAY },
    { title: 'Exhibition' },
  );
  const first = await publishEvent(host, { startsAt: now + 9 * DAY }, { title: 'Lesson 1' });
  const further = await copyPost(first, 21, ({ event }, at) => {
    const startsAt = now + (10 + at) * DAY;
    return { title: `Lesson ${at + 2}`, event: { ...event, startsAt, endsAt: startsAt + HOUR } };
  });
  for (const lesson of further) await answer(host, lesson);

  const anna = await phoneOf(host);
  const titles = anna.getByRole('article').getByRole('link');
  await tap(anna, 'Events', 'tab');
  await tap(anna, 'This week', 'radio');
  await expect(titles).toHaveText([/Exhibition/]);
  await tap(anna, 'Accepted', 'radio');
  await expect(titles.first()).toHaveAccessibleName('Lesson 2');
  await tap(anna, 'All', 'radio');
  await card(anna, 'Exhibition').hover();
  await expect(async () => {
    await anna.mouse.wheel(0, 3000);
    expect(await control(anna, 'Lesson 22', 'link').isVisible()).toBe(true);
  }).toPass();
});
