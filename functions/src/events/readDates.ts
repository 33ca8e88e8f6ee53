import { IMPORTED_DAYS } from '@/domain/calendarImport/limits';
import { CALENDAR_LIMITS } from '@/domain/calendars/calls';
import { isImported, type EventPost } from '@/domain/events/eventPost';
import { isSeriesDate, type SeriesDate } from '@/domain/events/seriesDates';
import { dayOf } from '@/domain/time/days';
import { posts } from '../core/collections';
import type { Transaction } from '../core/transaction';
import type { ChangeContext } from '../postBase/postArea';
import { importedSeriesOf, readImportedSeries } from './importedSeries';

export async function readDates(tx: Transaction, seriesId: string): Promise<SeriesDate[]> {
  const found = await tx.query(posts().where('series.id', '==', seriesId));
  const dates = found.map((doc) => doc.data()).filter(isSeriesDate);
  return dates.sort((one, other) => one.series.position - other.series.position);
}

/** Changes to a whole series take turns, so that none misses a date which another is adding. */
export async function readDatesToChange(tx: Transaction, seriesId: string): Promise<SeriesDate[]> {
  const dates = await readDates(tx, seriesId);
  if (dates[0]) tx.touch(posts().doc(dates[0].id));
  return dates;
}

/** The dates of the post's series, typed in or imported. */
export async function readWholeSeries(
  post: EventPost,
  { tx, now }: ChangeContext,
): Promise<EventPost[]> {
  if (post.series) return readDates(tx, post.series.id);
  if (!isImported(post)) return [];
  // A daily date, for as far as calendars look back and an import looks ahead.
  const { pastDays } = CALENDAR_LIMITS;
  const span = { since: dayOf(now, -pastDays), limit: pastDays + IMPORTED_DAYS };
  return readImportedSeries(tx, importedSeriesOf(post), span);
}
