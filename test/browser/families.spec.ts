import { readFileSync } from 'node:fs';
import { openScreen } from '@/dev/tools/browser/screens';
import { invitation } from '@/functions/src/groups/invitations';
import { foundBand } from '../support/band';
import { answer, publishEvent, signUpsOf } from '../support/events';
import { acceptAsGuest } from './support/guests';
import { pushesTo } from './support/outbox';
import { control, expect, fill, shown, tap, test } from './support/test';

test('a guest goes from an invitation to answering for a child, and the president sees who is missing', async ({
  page,
  village,
  phoneOf,
}) => {
  const { ruedi, beat, groupId, asBand } = await foundBand(village.resident);
  const post = await publishEvent(ruedi, { maxParticipants: 10 }, asBand);
  const { code } = await ruedi.call(invitation, { groupId, joinMode: 'open' });

  await page.goto(`/invitation/${code}`);
  await acceptAsGuest(page, 'Mirjam', 'Wyss');

  await tap(page, 'Members', 'tab');
  await tap(page, 'Enrol a child');
  await tap(page, 'Add a person');
  await fill(page, 'First name', 'Noah');
  await tap(page, 'Save');
  await tap(page, 'Back');
  await tap(page, 'Agenda', 'tab');
  await tap(page, /^Accept/);
  const question = page.getByRole('dialog');
  await expect(control(question, 'Noah', 'switch')).toBeChecked();
  await tap(question, 'Me', 'switch');
  await tap(question, 'Accept');
  await expect.poll(async () => (await signUpsOf(post)).acceptedIds).toHaveLength(1);
  await expect(shown(page, 'Accepted for Noah')).toBeVisible();
  await tap(page, 'Portrait', 'tab');
  await tap(page, 'Leave group');
  await expect(question).toContainText('This also takes Noah out of the group.');

  const president = await phoneOf(ruedi, { at: `/post/${post.id}` });
  await expect(shown(president, '1 of 10 going')).toBeVisible();
  await tap(president, 'Who is coming');
  await expect(control(president, 'Noah')).toContainText('In the care of Mirjam Wyss');
  await tap(president, 'Not answered 4', 'tab');
  await tap(president, 'Remind them');
  await expect
    .poll(async () => (await pushesTo(beat.id))[0]?.title)
    .toBe('Are you coming? Your answer is missing');
  await answer(beat, post, false);
  await expect(control(president, 'Not answered 3', 'tab')).toBeVisible();

  await tap(president, 'For Excel, or to print');
  const [file] = await Promise.all([
    president.waitForEvent('download'),
    tap(president, 'Participants · File for Excel'),
  ]);
  expect(readFileSync(await file.path(), 'utf8')).toMatch(
    /^\uFEFF"Name";.*"Noah";"Mirjam Wyss";"Coming"/s,
  );

  await openScreen(president, `/group/${groupId}/members`);
  await expect(shown(president, /With Noah/)).toBeVisible();
  await tap(president, 'Manage Mirjam Wyss');
  await tap(president, 'Remove from the group');
  await expect(shown(president, /This also takes Noah out of the group/)).toBeVisible();
});
