import { HOUR } from '@/domain/durations';
import { carriedOver, type Edit } from '@/domain/events/carryOver';
import { isOver } from '@/domain/events/event';
import type { EventPost } from '@/domain/events/eventPost';
import { isSeriesDate, listing, type SeriesDate } from '@/domain/events/seriesDates';
import type { PostInput } from '@/domain/posts/calls';
import { SERIES_LIMITS, type RepeatInput } from '@/domain/series/calls';
import { daysOfSeries } from '@/domain/series/series';
import { movedToDay } from '@/domain/time/wallClock';
import type { ResidentContext } from '../core/callable';
import { posts } from '../core/collections';
import { consumeRateLimit } from '../core/rateLimit';
import { discardPictures } from '../pictures/pictures';
import { buildPost } from '../postBase/buildPost';
import type { SaveContext } from '../postBase/postArea';
import { followEventEdit } from './followEdit';
import { readLaterDates } from './readDates';
import { refreshSeriesCards } from './seriesCards';

/** Writes the other dates that a save concerns. They commit with the post: all or none. */
export async function followSeriesSave(post: EventPost, context: SaveContext): Promise<void> {
  const { before, input } = context;
  if (!isSeriesDate(post)) return;
  if (!before && input.repeat) addLaterDates(post, input.repeat, context);
  if (isSeriesDate(before) && input.andFollowing) {
    await editLaterDates({ before, after: post }, context);
  }
  refreshSeriesCards(context.tx, post);
}

function addLaterDates(first: SeriesDate, repeat: RepeatInput, { tx }: SaveContext): void {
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

async function editLaterDates(edit: Edit, context: SaveContext): Promise<void> {
  const { tx, now } = context;
  const later = await readLaterDates(tx, edit.after);
  const droppedUrls = new Set<string>();
  for (const before of later.filter(({ event }) => !isOver(event, now))) {
    const dateContext = { ...context, before, input: carriedOver(edit, before) };
    const date = buildPost<EventPost>(dateContext);
    tx.set(posts().doc(date.id), date);
    followEventEdit(date, dateContext);
    before.imageUrls
      .filter((url) => !date.imageUrls.includes(url))
      .forEach((url) => droppedUrls.add(url));
  }
  discardPictures(tx, [...droppedUrls]);
}

/** A series is dozens of posts, so it has a tighter limit than a post. */
export async function limitNewSeries(
  { repeat }: PostInput,
  { user, now }: ResidentContext,
): Promise<void> {
  if (!repeat) return;
  await consumeRateLimit(
    [{ key: `series/${user.id}`, limit: SERIES_LIMITS.hourly, period: HOUR }],
    now,
  );
}
