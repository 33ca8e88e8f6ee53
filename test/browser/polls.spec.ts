import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import sharp from 'sharp';

import { TIME_ZONE } from '@/domain/deployment';
import { DAY, HOUR } from '@/domain/durations';
import { castVote } from '@/functions/src/polls/castVote';

import { publish } from '../support/village';
import { chooseType } from './support/composer';
import { pickPhoto } from './support/photos';
import { card, control, expect, fill, shown, tap, test } from './support/test';

test('acceptance 3: a poll with a photo reaches a second person, who votes', async ({
  village,
  phoneOf,
}) => {
  const anna = await phoneOf(await village.resident('Anna'));
  const beat = await phoneOf(await village.resident('Beat'));

  await tap(anna, 'New post');
  await chooseType(anna, 'Poll');
  await fill(anna, 'Question', 'What does the square need?');
  await fill(anna, 'Answer 1', 'A bench');
  await tap(anna, 'Publish');
  await expect(shown(anna, 'A poll needs at least two answers.')).toBeVisible();
  await fill(anna, 'Answer 2', 'A fountain');
  await tap(anna, 'Add an answer');
  await fill(anna, 'Answer 3', 'A tree');
  const tomorrow = format(new TZDate(Date.now() + DAY, TIME_ZONE), 'yyyy-MM-dd');
  await anna.getByLabel('Closes: date').fill(tomorrow);
  await anna.getByLabel('Closes: time').fill('23:59');
  await pickPhoto(anna);
  await expect(control(anna, 'Remove photo 1')).toBeVisible();
  await tap(anna, 'Publish');

  await tap(beat, 'A fountain', 'radio');
  for (const page of [beat, anna]) {
    await expect(control(page, 'A fountain · 100%', 'radio')).toBeVisible();
    await expect(shown(page, '1 vote')).toBeVisible();
  }

  await test.step('the photo arrives shrunk, upright and without its position', async () => {
    const url = await card(beat, 'the square').locator('img').first().getAttribute('src');
    const uploaded = await sharp(await (await fetch(url)).arrayBuffer()).metadata();
    expect([uploaded.width, uploaded.height, uploaded.exif]).toEqual([1200, 1600, undefined]);
  });
});

test('acceptance 4: a closed poll rejects a vote and shows its final result', async ({
  village,
  phoneOf,
}) => {
  const anna = (await village.resident('Anna')).ago(DAY);
  const poll = { options: ['Friday', 'Saturday'], closesAt: Date.now() + HOUR };
  const { id } = await publish(anna, { type: 'poll', poll });
  await anna.call(castVote, { postId: id, optionId: '1' });
  // Only now, or the job that closes the poll could overtake the vote.
  await publish(anna, { id, type: 'poll', poll: { ...poll, closesAt: Date.now() - HOUR } });

  const beat = await phoneOf(await village.resident('Beat'));
  await tap(beat, 'Friday · 0%', 'radio');
  await expect(shown(beat, 'This poll has closed.')).toBeVisible();
  await expect(shown(beat, 'Final result')).toBeVisible();
  await expect(control(beat, 'Saturday · 100%', 'radio')).toBeVisible();
});
