import { dequal } from 'dequal';
import { HOUR } from '@/domain/durations';
import { carryOver, type LaterDate } from '@/domain/events/carryOver';
import type { EventPost } from '@/domain/events/eventPost';
import { isSeriesDate, listing, type SeriesDate } from '@/domain/events/seriesDates';
import { dateInputOf, fieldsThatDiffer, includesField } from '@/domain/events/usual';
import { mayManage, mediaUrlsOf } from '@/domain/postBase/basePost';
import { baseInputOf } from '@/domain/postBase/input';
import type { PostInput } from '@/domain/posts/calls';
import { SERIES_LIMITS, type RepeatInput } from '@/domain/series/calls';
import { daysOfSeries } from '@/domain/series/series';
import { movedToDay } from '@/domain/time/wallClock';
import type { ResidentContext } from '../core/callable';
import { posts } from '../core/collections';
import { consumeRateLimit } from '../core/rateLimit';
import type { Transaction } from '../core/transaction';
import { discardPictures } from '../pictures/pictures';
import { buildPost } from '../postBase/buildPost';
import type { SaveContext } from '../postBase/postArea';
import { declineForAbsentMembers } from './absences';
import { followEventEdit } from './followEdit';
import { readDatesToChange } from './readDates';
import { refreshSeriesCards } from './seriesCards';

/** Writes the other dates that a save concerns. They commit with the post: all or none. */
export async function saveSeries(post: EventPost, context: SaveContext): Promise<void> {
  const { tx, before, input, now } = context;
  if (!isSeriesDate(post)) return;
  refreshSeriesCards(tx, post);
  if (!isSeriesDate(before)) {
    if (input.repeat) addLaterDates(post, input.repeat, context);
    return;
  }

  const edited = dateInputOf(before, { ...baseInputOf(post), event: input.event });
  const changed = fieldsThatDiffer(dateInputOf(before), edited);
  const ownFields = [...new Set([...before.series.ownFields, ...changed])];
  if (!input.andFollowing) return setOwnFields(tx, before, ownFields);

  const edit = { date: before, input: edited, following: input.following };
  const dates = await readDatesToChange(tx, post.series.id);
  const editable = dates.filter((date) => mayManage(context.user, date));
  const { fields, laterDates } = carryOver(edit, editable, now);
  setOwnFields(
    tx,
    before,
    ownFields.filter((name) => !includesField(fields, name)),
  );
  editLaterDates(laterDates, context);
}

function setOwnFields(tx: Transaction, { id, series }: SeriesDate, ownFields: string[]): void {
  if (dequal(series.ownFields, ownFields)) return;
  tx.update(posts().doc(id), { series: { ...series, ownFields } });
}

function addLaterDates(first: SeriesDate, repeat: RepeatInput, { tx }: SaveContext): void {
  const [, ...laterDays] = daysOfSeries(first.event.startsAt, repeat);
  for (const [index, day] of laterDays.entries()) {
    const ref = posts().doc();
    const date = {
      ...first,
      id: ref.id,
      ...listing(false),
      inHelp: false,
      event: { ...first.event, ...movedToDay(first.event, day) },
      series: { ...first.series, position: index + 1 },
    };
    tx.create(ref, date);
    declineForAbsentMembers(tx, date);
  }
}

function editLaterDates(laterDates: LaterDate[], context: SaveContext): void {
  const { tx } = context;
  const droppedUrls = new Set<string>();
  for (const { date: before, input, changes, ownFields } of laterDates) {
    if (!changes) {
      setOwnFields(tx, before, ownFields);
      continue;
    }
    const dateContext = { ...context, before, input: { ...input, type: before.type } };
    const date = { ...buildPost<EventPost>(dateContext), series: { ...before.series, ownFields } };
    tx.set(posts().doc(date.id), date);
    followEventEdit(date, dateContext);
    mediaUrlsOf(before)
      .filter((url) => !mediaUrlsOf(date).includes(url))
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
