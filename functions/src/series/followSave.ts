import { isOver } from '@/domain/events/event';
import { movedToDay } from '@/domain/events/wallClock';
import type { Post } from '@/domain/posts/post';
import type { RepeatInput } from '@/domain/series/calls';
import { carriedOver, type Edit } from '@/domain/series/carryOver';
import { isSeriesDate, listing, type SeriesDate } from '@/domain/series/dates';
import { daysOfSeries } from '@/domain/series/series';

import { posts } from '../core/collections';
import { followEventEdit } from '../events/followEdit';
import { discardPictures } from '../pictures/pictures';
import { buildPost } from '../posts/buildPost';
import type { Saving } from '../posts/saving';
import { readLaterDates } from './readDates';
import { reviewCards } from './reviewCards';

/** Writes the other dates that a save concerns. They commit with the post: all or none. */
export async function followSeriesSave(post: Post, saving: Saving): Promise<void> {
  const { before, input } = saving;
  if (!isSeriesDate(post)) return;
  if (!before && input.repeat) addLaterDates(post, input.repeat, saving);
  if (isSeriesDate(before) && input.andFollowing) {
    await editLaterDates({ before, after: post }, saving);
  }
  reviewCards(saving.tx, post);
}

function addLaterDates(first: SeriesDate, repeat: RepeatInput, { tx }: Saving): void {
  const [, ...laterDays] = daysOfSeries(first.event.startsAt, repeat);
  for (const [index, day] of laterDays.entries()) {
    const ref = posts().doc();
    tx.set(ref, {
      ...first,
      id: ref.id,
      ...listing(false),
      inHelp: false,
      event: { ...first.event, ...movedToDay(first.event, day) },
      series: { ...first.series, position: index + 1 },
    });
  }
}

async function editLaterDates(edit: Edit, saving: Saving): Promise<void> {
  const { tx, now } = saving;
  const later = await readLaterDates(tx, edit.after);
  const droppedUrls = new Set<string>();
  for (const before of later.filter(({ event }) => !isOver(event, now))) {
    const savingDate = { ...saving, before, input: carriedOver(edit, before) };
    const date = buildPost(savingDate);
    tx.set(posts().doc(date.id), date);
    followEventEdit(date, savingDate);
    before.imageUrls
      .filter((url) => !date.imageUrls.includes(url))
      .forEach((url) => droppedUrls.add(url));
  }
  discardPictures(tx, [...droppedUrls]);
}
